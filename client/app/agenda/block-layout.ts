import type { Appointment } from '@aprumo/domain/api/appointments';
import { blocks, type Block } from '@aprumo/domain/schedule/day-grid';
import { overlaps, type Span } from '@aprumo/domain/schedule/hours';
import { LABEL_LINE_MIN } from './grid-scale';

export const COLLAPSED_WIDTH = 24;
/** A narrower block has no room for an initial beside its status icon. */
const MIN_LABELLED_WIDTH = 36;

export interface BlockLayout extends Span {
  visit: Appointment;
  left: number;
  width: number;
  /** Only the status icon is drawn. */
  collapsed: boolean;
}

/** Blocks are at least one label line tall, so consecutive shorter visits get separate lanes. */
function assignLanes(visits: Appointment[]): Block<Appointment>[] {
  const paddedVisits = visits.map((visit) => ({
    ...visit,
    durationMin: Math.max(visit.durationMin, LABEL_LINE_MIN),
    original: visit,
  }));
  return blocks(paddedVisits).map((block) => ({
    ...block,
    visit: block.visit.original,
  }));
}

/**
 * Positions one barber's `visits`, sorted by start, across a column. A no-show
 * collapses to the left edge while its time is bookable or shared, so that the
 * visit which replaces it stays legible. `nowMinute` counts from the day's midnight.
 */
export function layoutBlocks(
  visits: Appointment[],
  columnWidth: number,
  nowMinute: number,
): BlockLayout[] {
  const attended = assignLanes(
    visits.filter(({ status }) => status !== 'no_show'),
  );
  const noShows = assignLanes(
    visits.filter(({ status }) => status === 'no_show'),
  );

  const noShowLayouts = noShows.map(({ lane, lanes, ...block }) => {
    const collapsed =
      block.end > nowMinute ||
      lanes > 1 ||
      attended.some((other) => overlaps(other, block));
    const width = collapsed ? COLLAPSED_WIDTH : columnWidth;
    return { ...block, left: lane * width, width, collapsed };
  });
  const attendedLayouts = attended.map(({ lane, lanes, ...block }) => {
    const noShowRightEdges = noShowLayouts
      .filter((noShow) => overlaps(noShow, block))
      .map(({ left, width }) => left + width);
    const inset = Math.max(0, ...noShowRightEdges);
    const width = (columnWidth - inset) / lanes;
    const collapsed = width < MIN_LABELLED_WIDTH;
    return { ...block, left: inset + lane * width, width, collapsed };
  });
  // Screen readers follow this order.
  return [...noShowLayouts, ...attendedLayouts].sort(
    (a, b) => a.start - b.start,
  );
}
