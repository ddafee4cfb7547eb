import type { Span } from '@aprumo/domain/schedule/hours';

/** How far the agenda follows large system text. Its list follows all the way. */
export const TEXT_GROWTH = 1.3;

const MINUTE_HEIGHT = 1.9;
const HOURS_WIDTH = 44;
/** Four chairs fit the smallest phone at this width. */
const NARROWEST_COLUMN = 78;
/** Leaves part of a column in view, which shows that there are more. */
const SCROLLING_COLUMN = 90;

export interface GridScale {
  hours: Span;
  hoursWidth: number;
  columnWidth: number;
  /** Where a span lies in a column, cut to the grid's hours. */
  place: (span: Span) => { top: number; height: number };
}

export function gridScale(
  hours: Span,
  columns: number,
  width: number,
  fontScale: number,
): GridScale {
  const zoom = Math.min(Math.max(fontScale, 1), TEXT_GROWTH);
  const hoursWidth = HOURS_WIDTH * zoom;
  const share = (width - hoursWidth) / columns;
  const topOf = (minute: number): number =>
    (Math.min(Math.max(minute, hours.start), hours.end) - hours.start) *
    MINUTE_HEIGHT *
    zoom;
  return {
    hours,
    hoursWidth,
    columnWidth:
      share >= NARROWEST_COLUMN * zoom ? share : SCROLLING_COLUMN * zoom,
    place: ({ start, end }) => ({
      top: topOf(start),
      height: topOf(end) - topOf(start),
    }),
  };
}
