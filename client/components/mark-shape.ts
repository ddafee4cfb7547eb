/**
 * The mark on a 96-unit square: a plumb bob on its line, parted by one clean
 * cut. The app's icons are rendered from the same outlines.
 */
export const MARK_SIDE = 96;

export const markShape = {
  top: [
    'M46.5 3.5a1.5 1.5 0 0 1 3 0V18h-3z',
    'M42.5 17h11a2.5 2.5 0 0 1 2.5 2.5V25H40v-5.5a2.5 2.5 0 0 1 2.5-2.5z',
    'M37.5 28h21q2 0 3.3 1.5L69.4 39.3 27.9 56.4 23.2 47.2q-1.2-2.2.5-4.2l10.5-13.5q1.3-1.5 3.3-1.5z',
  ].join(''),
  point: 'M72.3 43q1.7 2 .5 4.2L49.3 93.2q-1.3 2-2.6 0L30 60.5z',
} as const;
