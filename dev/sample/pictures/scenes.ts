import sharp from 'sharp';
import {
  bottle,
  box,
  brush,
  chair,
  comb,
  lamp,
  moustache,
  plant,
  pole,
  put,
  razor,
  repeat,
  scissors,
  type Palette,
} from './props';

export type Scene = (palette: Palette) => string;

const GLASS = '#DCE9EE';

const bricks = ({ wall }: Palette): string =>
  box(0, 0, 1200, 800, wall) +
  repeat(220, (i) => {
    const row = Math.floor(i / 11);
    return box(
      (i % 11) * 120 - (row % 2) * 60,
      row * 40,
      115,
      35,
      '#FFF',
      3,
      0.03 + ((i * 7) % 5) / 70,
    );
  });

const glint = `<path d="M-60 20 20-70h26L-60 50ZM-30 70 60-30v14L-18 70Z" fill="#FFF" opacity=".55"/>`;

export const interior: Scene = (p) =>
  bricks(p) +
  repeat(60, (i) =>
    box(
      (i % 15) * 80,
      640 + Math.floor(i / 15) * 40,
      80,
      40,
      i % 2 ? '#E7E2D8' : p.deep,
    ),
  ) +
  box(0, 480, 1200, 160, p.deep) +
  box(0, 460, 1200, 26, p.wood) +
  repeat(3, (i) =>
    put(
      240 + i * 360,
      270,
      `<circle r="118" fill="${GLASS}" stroke="${p.wood}" stroke-width="14"/>${glint}`,
    ),
  ) +
  repeat(
    4,
    (i) =>
      put(60 + i * 360, 40, lamp(p)) +
      put(38 + i * 360, 460, bottle(p.accent)) +
      put(84 + i * 360, 460, bottle(p.light), 0.8),
  ) +
  repeat(3, (i) => put(240 + i * 360, 740, chair(p), 0.9));

export const storefront: Scene = (p) =>
  bricks(p) +
  box(190, 110, 820, 620, p.deep, 8) +
  box(0, 720, 1200, 80, '#8B8F97') +
  put(600, 178, moustache(p.light), 0.7) +
  repeat(2, (i) => box(270 + i * 480, 178, 180, 6, p.light, 3)) +
  box(230, 290, 480, 370, p.light, 6) +
  repeat(2, (i) => put(355 + i * 230, 646, chair(p), 0.6)) +
  box(760, 290, 210, 430, p.wood, 6) +
  box(788, 330, 154, 250, GLASS, 4) +
  put(865, 470, glint) +
  box(776, 590, 10, 60, p.light, 5) +
  repeat(
    12,
    (i) =>
      `<path d="M${168 + i * 72} 250h72v70a36 36 0 0 1-72 0Z" fill="${i % 2 ? '#FAF7F0' : p.accent}"/>`,
  ) +
  put(1090, 340, pole()) +
  put(105, 740, plant(p));

const counter = ({ deep, wall }: Palette): string =>
  box(0, 0, 1200, 800, deep) +
  `<circle cx="600" cy="400" r="350" fill="${wall}" opacity=".55"/>`;

export const tools: Scene = (p) =>
  box(0, 0, 1200, 800, p.wood) +
  repeat(6, (i) => box(0, i * 140, 1200, 4, '#000', 0, 0.15)) +
  box(110, 110, 980, 580, p.deep, 28) +
  put(260, 400, comb(p.light)) +
  put(470, 420, scissors(), 1.15) +
  put(680, 390, razor(p.accent), 1.05) +
  put(920, 430, brush(p.accent), 1.3);

export const haircut: Scene = (p) =>
  counter(p) +
  put(510, 420, scissors(), 1.4, -12) +
  put(730, 400, comb(p.light), 1.3, 12);

export const shave: Scene = (p) =>
  counter(p) +
  put(470, 390, razor(p.light), 1.3, -10) +
  put(730, 430, brush(p.accent), 1.5, 10);

export const grooming: Scene = (p) =>
  counter(p) +
  put(600, 290, moustache(p.light), 1.8) +
  put(580, 520, scissors(), 1.2, 90);

export function paint(scene: Scene, palette: Palette): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800">${scene(palette)}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();
}

export const palettes = {
  brick: {
    wall: '#8A4B38',
    deep: '#22262E',
    accent: '#B3312C',
    wood: '#B98552',
    light: '#FBE3B0',
  },
  forest: {
    wall: '#3E6656',
    deep: '#182B25',
    accent: '#B5713A',
    wood: '#C9A36B',
    light: '#F8EBC8',
  },
  navy: {
    wall: '#3B5378',
    deep: '#141F33',
    accent: '#C2412F',
    wood: '#C49A63',
    light: '#FCE9BD',
  },
  sand: {
    wall: '#C9B08B',
    deep: '#3A2E28',
    accent: '#1F7A74',
    wood: '#8A5A35',
    light: '#FFF3D6',
  },
  slate: {
    wall: '#565C66',
    deep: '#1A1C21',
    accent: '#D19A2B',
    wood: '#9B6B42',
    light: '#F6E7C4',
  },
  wine: {
    wall: '#74384A',
    deep: '#27141C',
    accent: '#2F5D8A',
    wood: '#C08D5A',
    light: '#FBE6CB',
  },
} satisfies Record<string, Palette>;
