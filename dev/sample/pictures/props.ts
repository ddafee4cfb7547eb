export interface Palette {
  wall: string;
  deep: string;
  accent: string;
  wood: string;
  light: string;
}

const STEEL = '#CBD5E1';
const SHADE = '#94A3B8';

export const repeat = (
  count: number,
  draw: (index: number) => string,
): string => Array.from({ length: count }, (_, index) => draw(index)).join('');

export const put = (
  x: number,
  y: number,
  drawing: string,
  scale = 1,
  turn = 0,
): string =>
  `<g transform="translate(${x} ${y}) scale(${scale}) rotate(${turn})">${drawing}</g>`;

export const box = (
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
  opacity = 1,
): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}" opacity="${opacity}"/>`;

export const chair = ({ accent, deep }: Palette): string =>
  `<ellipse cy="6" rx="130" ry="18" opacity=".25"/><ellipse rx="95" ry="16" fill="${STEEL}"/>` +
  box(-16, -110, 32, 110, SHADE) +
  box(-7, -370, 14, 50, SHADE) +
  box(-48, -400, 96, 42, accent, 20) +
  box(-88, -335, 176, 200, accent, 34) +
  repeat(3, (i) => box(-46 + i * 44, -315, 4, 140, '#000', 2, 0.2)) +
  box(-104, -160, 208, 56, accent, 24) +
  box(-104, -160, 208, 56, '#000', 24, 0.18) +
  repeat(
    2,
    (i) =>
      box(-122 + i * 232, -205, 12, 85, STEEL, 6) +
      box(-142 + i * 232, -222, 52, 24, deep, 12),
  ) +
  box(-62, -58, 124, 14, STEEL, 7);

export const lamp = ({ deep, light }: Palette): string =>
  `<path d="M-44 120-150 520h300L44 120Z" fill="${light}" opacity=".1"/><circle cy="122" r="17" fill="${light}"/>` +
  `<path d="M-2-200h4V72a50 50 0 0 1 48 50H-50A50 50 0 0 1-2 72Z" fill="${deep}"/>`;

export const pole = (): string =>
  box(-26, 0, 52, 250, '#FFF') +
  repeat(
    5,
    (i) =>
      `<path d="M-26 ${34 + i * 46}l52-30v24l-52 30Z" fill="${i % 2 ? '#1D4ED8' : '#DC2626'}"/>`,
  ) +
  `<circle cy="-34" r="24" fill="#FEF3C7"/>` +
  box(-34, -18, 68, 24, STEEL, 8) +
  box(-34, 244, 68, 26, STEEL, 8);

export const plant = ({ wood }: Palette): string =>
  repeat(7, (i) =>
    put(
      0,
      -70,
      `<path d="M0 0Q-34-100 0-190 34-100 0 0Z" fill="${i % 2 ? '#3F7D58' : '#2F6246'}"/>`,
      1 - Math.abs(i - 3) / 12,
      (i - 3) * 15,
    ),
  ) + `<path d="M-46-80h92L34 0h-68Z" fill="${wood}"/>`;

export const bottle = (fill: string): string =>
  box(-8, -74, 16, 20, '#1F2937', 3) +
  box(-18, -58, 36, 58, fill, 8) +
  box(-18, -40, 36, 22, '#FFF', 0, 0.8);

export const scissors = (fill = STEEL): string =>
  repeat(2, (i) =>
    put(
      0,
      0,
      `<path d="M-11 20 0-210 11 20 5 95H-5Z" fill="${fill}"/><ellipse cy="130" rx="28" ry="36" fill="none" stroke="${fill}" stroke-width="13"/>`,
      1,
      i ? 17 : -17,
    ),
  ) + `<circle r="7" fill="${SHADE}"/>`;

export const comb = (fill: string): string =>
  box(-36, -190, 28, 380, fill, 12) +
  repeat(25, (i) => box(-20, -190 + i * 15.5, 60, 8, fill, 4));

export const razor = (fill: string): string =>
  put(
    0,
    0,
    `<path d="M-7 20V-200h38q12 0 12 12v118L7-50v70Z" fill="${STEEL}"/>`,
    1,
    24,
  ) +
  `<path d="M-14-8Q-40 110-8 220q22 12 26-10Q0 110 14-8 0-22-14-8Z" fill="${fill}"/><circle r="5" fill="${SHADE}"/>`;

export const brush = (fill: string): string =>
  `<path d="M-34 0Q-100-150 0-160 100-150 34 0Z" fill="#F5E6C8"/>` +
  box(-38, -4, 76, 22, STEEL, 6) +
  `<path d="M-36 18h72q-16 40 8 86 4 18-14 18h-60q-18 0-14-18 24-46 8-86Z" fill="${fill}"/>`;

export const moustache = (fill: string): string =>
  repeat(
    2,
    (i) =>
      `<path transform="scale(${i ? -1 : 1} 1)" d="M0-14C40-70 90 10 150-20 140 50 40 60 0 16Z" fill="${fill}"/>`,
  );
