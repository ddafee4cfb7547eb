export interface ChartPoint {
  key: string;
  /** The point's name in full, and in short for an axis. */
  label: string;
  tick?: string;
  value: number;
  valueText: string;
  /** What a tap adds. */
  detail: string;
}

export interface Chart {
  title: string;
  /** What the values measure, and what the points are. */
  valueAxis: string;
  pointAxis: string;
  points: ChartPoint[];
}

const MOST_STEPS = 4;

/** Round whole marks from zero up to at least the largest value. */
export function axisMarks(points: ChartPoint[]): {
  marks: number[];
  top: number;
} {
  const largest = Math.max(1, ...points.map(({ value }) => value));
  const power = 10 ** Math.max(0, Math.floor(Math.log10(largest / MOST_STEPS)));
  const step =
    power *
    ([1, 2, 5].find((size) => size * power * MOST_STEPS >= largest) ?? 10);
  const steps = Math.ceil(largest / step);
  return {
    marks: Array.from({ length: steps + 1 }, (_, index) => index * step),
    top: steps * step,
  };
}
