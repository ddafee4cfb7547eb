import type { DayHours } from '../schedule/hours';
import { breakFits, closesAfterOpening } from '../schedule/week';
import { readForm, type ReadForm } from './form';
import { parseEndTime, parseTime } from './time';

export interface TypedHours {
  opens: string;
  closes: string;
  hasBreak: boolean;
  breakStarts: string;
  breakEnds: string;
}

/** An open day's hours as typed, held to the rules that the API holds them to. */
export function parseDayHours(
  weekday: number,
  typed: TypedHours,
): ReadForm<DayHours> {
  const day = readForm((field) => ({
    weekday,
    closed: false,
    opens: field('opens', parseTime(typed.opens)),
    closes: field('closes', parseEndTime(typed.closes)),
    ...(typed.hasBreak && {
      breakStarts: field('breakStarts', parseTime(typed.breakStarts)),
      breakEnds: field('breakEnds', parseTime(typed.breakEnds)),
    }),
  }));
  if (day.ok && !closesAfterOpening(day.value)) {
    return {
      ok: false,
      problems: { closes: { code: 'closes_before_opening' } },
    };
  }
  if (day.ok && !breakFits(day.value)) {
    return { ok: false, problems: { break: { code: 'break_outside_hours' } } };
  }
  return day;
}
