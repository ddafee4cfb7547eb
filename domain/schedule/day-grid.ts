import type { AgendaColumn } from '../api/agenda';
import type { Appointment } from '../api/appointments';
import { DAY_MIN, minutesOf } from '../days';
import { limits } from '../limits';
import { intersect, overlaps, subtract, type Span } from './hours';
import { obstacle, type Obstacle } from './workday';

// In this file a span counts minutes from the day's own midnight.

type Visit = Pick<Appointment, 'barberId' | 'time' | 'durationMin' | 'status'>;
type Column = Omit<AgendaColumn, 'name' | 'photo'>;

export const HOUR_MIN = 60;
export const ROW_MIN = 30;
const USUAL_DAY = { start: 9 * HOUR_MIN, end: 18 * HOUR_MIN };

export function spanOf({
  time,
  durationMin,
}: Pick<Visit, 'time' | 'durationMin'>): Span {
  return { start: minutesOf(time), end: minutesOf(time) + durationMin };
}

/** Whole hours around all work and visits, and one more for a late walk-in. */
export function gridHours(columns: Column[], visits: Visit[]): Span {
  const open = columns.flatMap((column) => column.open);
  const spans = [
    ...(open.length > 0 ? open : [USUAL_DAY]),
    ...visits.map(spanOf),
  ];
  const first = Math.min(...spans.map(({ start }) => start));
  const last = Math.max(...spans.map(({ end }) => end));
  return {
    start: first - (first % HOUR_MIN),
    end: Math.min(DAY_MIN, (Math.ceil(last / HOUR_MIN) + 1) * HOUR_MIN),
  };
}

export function gridRows({ start, end }: Span): Span[] {
  return Array.from({ length: (end - start) / ROW_MIN }, (_, row) => ({
    start: start + row * ROW_MIN,
    end: start + (row + 1) * ROW_MIN,
  }));
}

export interface EmptySlot extends Span {
  /** False in a break, and before or after the working hours. */
  working: boolean;
}

/** What one barber's visits and time off leave of each row. A no-show leaves its time. */
export function emptySlots(
  column: Column,
  visits: Visit[],
  hours: Span,
): EmptySlot[] {
  const filled = visits
    .filter(({ status }) => status === 'booked' || status === 'completed')
    .map(spanOf);
  const empty = subtract(gridRows(hours), [...filled, ...column.timeOff]);
  return [
    ...intersect(empty, column.open).map((span) => ({
      ...span,
      working: true,
    })),
    ...subtract(empty, column.open).map((span) => ({
      ...span,
      working: false,
    })),
  ]
    .filter(({ start, end }) => end - start >= limits.slotStepMin)
    .sort((a, b) => a.start - b.start);
}

export interface Block<Item> extends Span {
  visit: Item;
  /** Blocks that share a time stand side by side: this is lane `lane` of `lanes`. */
  lane: number;
  lanes: number;
}

/** Lays out one barber's visits, given by start. Only closed ones can lie under others. */
export function blocks<Item extends Visit>(visits: Item[]): Block<Item>[] {
  const groups: Block<Item>[][] = [];
  for (const visit of visits.filter(({ status }) => status !== 'cancelled')) {
    const block = { ...spanOf(visit), visit, lane: 0, lanes: 1 };
    const group = groups.at(-1) ?? [];
    const beside = group.filter((other) => overlaps(other, block));
    while (beside.some(({ lane }) => lane === block.lane)) block.lane++;
    if (beside.length > 0) group.push(block);
    else groups.push([block]);
  }
  return groups.flatMap((group) => {
    const lanes = Math.max(...group.map(({ lane }) => lane)) + 1;
    return group.map((block) => ({ ...block, lanes }));
  });
}

/** What keeps a column's barber from doing these services at this time, if anything. */
export function columnObstacle(
  column: Column,
  dayVisits: Visit[],
  span: Span,
  serviceIds: string[],
): Obstacle | null {
  const visits = dayVisits
    .filter(
      ({ barberId, status }) =>
        barberId === column.barberId && status === 'booked',
    )
    .map(spanOf);
  const barber = { ...column, id: column.barberId, hours: null, visits };
  return obstacle({ ...barber, barber, closure: false }, span, serviceIds);
}

/**
 * Where a walk-in is first offered: the earliest free half hour from `notBefore`
 * on, or with nobody free, that minute with the first barber.
 */
export function soonestSeat(
  columns: Column[],
  visits: Visit[],
  notBefore: number,
): { barberId: string; start: number } | undefined {
  const active = columns.filter((column) => column.active);
  const step = limits.slotStepMin;
  const opens = gridHours(active, []).start;
  for (
    let start = Math.max(notBefore, opens);
    start < DAY_MIN;
    start += step - (start % step)
  ) {
    const span = { start, end: start + ROW_MIN };
    const free = active.find(
      (column) => !columnObstacle(column, visits, span, []),
    );
    if (free) return { barberId: free.barberId, start };
  }
  return (
    active[0] && {
      barberId: active[0].barberId,
      start: Math.max(notBefore, opens),
    }
  );
}
