import {
  getHolidays,
  type StateCode,
} from '@brazilian-utils/brazilian-utils/get-holidays';
import { lightFormat } from 'date-fns/lightFormat';
import type { Holiday } from './api/closures';
import { addDays, type Day } from './days';

/** A state's holidays, national ones included, in the year that starts today. */
export function comingHolidays(today: Day, uf?: string): Holiday[] {
  const year = Number(today.slice(0, 4));
  const stateCode = uf as StateCode | undefined;
  return (
    [year, year + 1]
      .flatMap((each) => getHolidays({ year: each, stateCode }))
      // The library's dates are midnights in the process's own zone.
      .map(({ date, name }) => ({
        date: lightFormat(date, 'yyyy-MM-dd'),
        name,
      }))
      .filter(({ date }) => today <= date && date < addDays(today, 365))
      .filter(({ date }, index, all) => date !== all[index - 1]?.date)
  );
}
