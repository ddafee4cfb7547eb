import { createContext, use } from 'react';
import { colors, palettes, type Palette } from './tokens';

export type Accent = 'customer' | 'shop';

/** Blue for customers, green for the shop and its barbers. */
export const AccentContext = createContext<Accent>('customer');

export type Tone = 'accent' | 'success' | keyof typeof palettes;

/** The colour of a text or an icon. */
export type Ink =
  | Tone
  | 'heading'
  | 'body'
  | 'secondary'
  | 'faint'
  | 'money'
  | 'inverse'
  | 'inverseSoft';

function paletteOf(tone: Tone, accent: Accent): Palette {
  if (tone === 'accent') return palettes[accent];
  return palettes[tone === 'success' ? 'shop' : tone];
}

export function usePalette(tone: Tone = 'accent'): Palette {
  return paletteOf(tone, use(AccentContext));
}

const isTone = (ink: Ink): ink is Tone => !(ink in colors);

export function useInk(ink: Ink): string {
  const accent = use(AccentContext);
  return isTone(ink) ? paletteOf(ink, accent).main : colors[ink];
}
