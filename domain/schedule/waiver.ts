import { covers, overlaps, type Span } from './hours';
import { absence, type Absence, type Workday } from './workday';

/** The absences that staff confirmed when booking a visit. They raise no flag. */
export interface Waiver {
  closure: boolean;
  timeOff: Span[];
  outsideHours: boolean;
  /** The barber had no working hours at all on that weekday. */
  closedWeekday: boolean;
}

/** Returns null if the barber works for the whole of `span`. */
export function createWaiver(workday: Workday, span: Span): Waiver | null {
  if (!absence(workday, span)) return null;
  return {
    closure: workday.closure,
    timeOff: workday.timeOff.filter((entry) => overlaps(entry, span)),
    outsideHours: !workday.open.some((open) => covers(open, span)),
    closedWeekday: workday.open.length === 0,
  };
}

/** Returns the first absence during `span` that `waiver` does not cover. */
export function findUnwaivedAbsence(
  workday: Workday,
  span: Span,
  waiver: Waiver | null,
): Absence | null {
  if (!waiver) return absence(workday, span);
  const hoursAreWaived =
    workday.open.length === 0 ? waiver.closedWeekday : waiver.outsideHours;
  const waivedWorkday = {
    ...workday,
    closure: workday.closure && !waiver.closure,
    timeOff: workday.timeOff.filter(
      (entry) => !waiver.timeOff.some((waived) => covers(waived, entry)),
    ),
    open: hoursAreWaived ? [span] : workday.open,
  };
  return absence(waivedWorkday, span);
}
