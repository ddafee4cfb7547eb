import { formatRound } from '@aprumo/domain/format/numbers';
import { axisMarks, type ChartPoint } from './chart';

export const AXIS_FONT_SIZE = 11;

const MARGIN = { left: 46, right: 12, top: 26, bottom: 38 };
const TICK_ROOM = 21;
const CHARACTER_WIDTH = 7;
const WIDEST_COLUMN = 32;

export interface ColumnLayout {
  plot: { left: number; top: number; width: number; height: number };
  /** The baseline of the ticks under the columns. */
  tickY: number;
  rules: { y: number; text: string }[];
  columns: {
    key: string;
    x: number;
    y: number;
    width: number;
    height: number;
    tick?: string;
  }[];
}

/** Where a column chart's parts go, on the screen and on paper alike. */
export function columnLayout(
  points: ChartPoint[],
  width: number,
  height: number,
): ColumnLayout {
  const { left, right, top, bottom } = MARGIN;
  const plot = {
    left,
    top,
    width: width - left - right,
    height: height - top - bottom,
  };
  const axis = axisMarks(points);
  const yOf = (value: number): number =>
    top + plot.height * (1 - value / axis.top);
  const pitch = plot.width / points.length;
  const columnWidth = Math.min(pitch * 0.7, WIDEST_COLUMN);
  const tickWidth = Math.max(
    TICK_ROOM,
    ...points.map(({ tick = '' }) => tick.length * CHARACTER_WIDTH + 4),
  );
  const tickEvery = Math.ceil(tickWidth / pitch);
  return {
    plot,
    tickY: yOf(0) + 16,
    rules: axis.marks.map((mark) => ({
      y: yOf(mark),
      text: formatRound(mark),
    })),
    columns: points.map(({ key, value, tick }, index) => ({
      key,
      x: left + pitch * (index + 0.5) - columnWidth / 2,
      y: yOf(value),
      width: columnWidth,
      height: yOf(0) - yOf(value),
      tick: index % tickEvery === 0 ? tick : undefined,
    })),
  };
}
