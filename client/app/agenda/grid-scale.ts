import type { Span } from '@aprumo/domain/schedule/hours';

/** How far the agenda follows large system text. Its list follows all the way. */
export const TEXT_GROWTH = 1.3;

/** The height of a block with a one-line label, in minutes of the grid. */
export const LABEL_LINE_MIN = 13;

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
  /** The position of `span` in a column, clamped to `hours`. */
  getBounds: (span: Span) => { top: number; height: number };
}

export function createGridScale(
  hours: Span,
  columnCount: number,
  width: number,
  fontScale: number,
): GridScale {
  const zoom = Math.min(Math.max(fontScale, 1), TEXT_GROWTH);
  const hoursWidth = HOURS_WIDTH * zoom;
  const equalWidth = (width - hoursWidth) / columnCount;
  const getTop = (minute: number): number =>
    (Math.min(Math.max(minute, hours.start), hours.end) - hours.start) *
    MINUTE_HEIGHT *
    zoom;
  return {
    hours,
    hoursWidth,
    columnWidth:
      equalWidth >= NARROWEST_COLUMN * zoom
        ? equalWidth
        : SCROLLING_COLUMN * zoom,
    getBounds: ({ start, end }) => ({
      top: getTop(start),
      height: getTop(end) - getTop(start),
    }),
  };
}
