import type { Day } from '../days';
import { fold } from '../typed/text';

/** The owner enters a `manual` expense; the others follow from a payout or an advance. */
export const expenseKinds = ['manual', 'payout', 'advance'] as const;

/** A category is the owner's own text; these are offered before any is typed. */
export const usualCategories = [
  'Aluguel',
  'Produtos',
  'Energia',
  'Água',
  'Internet',
  'Manutenção',
  'Divulgação',
  'Impostos',
];

export const linkedCategories = { payout: 'Comissões', advance: 'Vales' };

// "Vale" means an advance, except in the names of transport and meal vouchers.
const BARBER_PAY_CATEGORY =
  /^(vales?|adiantamentos?|comissao|comissoes)\b(?! (transporte|refeicao|alimentacao))/;

/** Entered as a manual expense, an advance or payout would be subtracted from the result twice. */
export const isBarberPayCategory = (category: string): boolean =>
  BARBER_PAY_CATEGORY.test(fold(category));

/** That day in the month of `day`, or some months on. A shorter month gives its last. */
export function onDayOfMonth(day: Day, dayOfMonth: number, monthsOn = 0): Day {
  const date = new Date(day);
  date.setUTCMonth(date.getUTCMonth() + monthsOn + 1, 0);
  date.setUTCDate(Math.min(dayOfMonth, date.getUTCDate()));
  return date.toISOString().slice(0, 10);
}

export interface Monthly {
  /** Kept apart from `nextDate`, so that the 31st comes back after February. */
  dayOfMonth: number;
  nextDate: Day;
}

/** The schedule that follows an expense first paid on `date`. */
export function monthlyAfter(date: Day): Monthly {
  const dayOfMonth = new Date(date).getUTCDate();
  return { dayOfMonth, nextDate: onDayOfMonth(date, dayOfMonth, 1) };
}

/** The dates that have come by `today`, and the first that has not. */
export function dueDates(
  { dayOfMonth, nextDate }: Monthly,
  today: Day,
): { due: Day[]; nextDate: Day } {
  const due: Day[] = [];
  let date = nextDate;
  while (date <= today) {
    due.push(date);
    date = onDayOfMonth(date, dayOfMonth, 1);
  }
  return { due, nextDate: date };
}
