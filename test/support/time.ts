import { addDays } from '@aprumo/domain/days';

// Test shops are in Manaus (UTC−4), so a slip into Brasília time or UTC shows.

/** A Monday. */
export const TODAY = '2027-03-01';
export const TOMORROW = addDays(TODAY, 1);

/** The instant of a time on a Manaus wall. */
export const at = (time, day = TODAY) =>
  new Date(`${day}T${time}-04:00`).toISOString();

export const NOW = at('07:00');
