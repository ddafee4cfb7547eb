import { Platform, type TextStyle } from 'react-native';

// A browser paints before the font arrives, and would fall back on a serif.
const family = (name: string): string =>
  Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name;

export const fonts = {
  regular: family('Inter_400Regular'),
  medium: family('Inter_500Medium'),
  semibold: family('Inter_600SemiBold'),
  bold: family('Inter_700Bold'),
};
export type Weight = keyof typeof fonts;

export const typography = {
  hero: {
    fontFamily: fonts.bold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.5,
  },
  title: {
    fontFamily: fonts.bold,
    fontSize: 24,
    lineHeight: 30,
    letterSpacing: -0.4,
  },
  figure: {
    fontFamily: fonts.bold,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.3,
  },
  section: {
    fontFamily: fonts.bold,
    fontSize: 18,
    lineHeight: 24,
    letterSpacing: -0.2,
  },
  card: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  lead: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;

/**
 * The limit on the system's font scale for each variant. Larger text grows less,
 * as in iOS's and Android's own scaling, so words fit a 360-point screen.
 */
export const maxFontScales: Record<TextVariant, number> = {
  hero: 1.25,
  title: 1.25,
  figure: 1.4,
  section: 1.4,
  card: 1.5,
  lead: 1.6,
  label: 1.6,
  body: 1.7,
  caption: 1.7,
};

/** The limit in bars and side-by-side controls, which have no room to wrap. */
export const COMPACT_MAX_FONT_SCALE = 1.3;
