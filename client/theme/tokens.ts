export const colors = {
  heading: '#111827',
  body: '#374151',
  secondary: '#6B7280',
  /** For decoration only: too faint to read. */
  faint: '#9CA3AF',
  inverse: '#FFFFFF',
  inverseSoft: 'rgba(255, 255, 255, 0.9)',
  money: '#047857',
  surface: '#FFFFFF',
  page: '#F9FAFB',
  fill: '#F3F4F6',
  border: '#E5E7EB',
  controlBorder: '#D1D5DB',
  /** Behind sheets and dialogs, and under text on a photo. */
  scrim: 'rgba(17, 24, 39, 0.6)',
  /** A pale pane on a gradient. */
  glass: 'rgba(255, 255, 255, 0.14)',
  clear: 'transparent',
} as const;

export interface Palette {
  /** Readable on white and on the tint, and under white text. */
  main: string;
  tint: string;
  border: string;
}

export const palettes = {
  customer: { main: '#2563EB', tint: '#EFF6FF', border: '#BFDBFE' },
  shop: { main: '#047857', tint: '#F0FDF4', border: '#BBF7D0' },
  warning: { main: '#B45309', tint: '#FEF3C7', border: '#FDE68A' },
  danger: { main: '#B91C1C', tint: '#FEF2F2', border: '#FECACA' },
  completed: { main: '#4F46E5', tint: '#EEF2FF', border: '#C7D2FE' },
  neutral: { main: colors.body, tint: colors.fill, border: colors.border },
} as const satisfies Record<string, Palette>;

/** Drawn diagonally, from the top left. */
export const gradients = {
  navy: ['#0C0C1D', '#0F3460'],
  customer: ['#1E3A8A', '#2563EB'],
  shop: ['#064E3B', '#047857'],
} as const;

export const space = {
  none: 0,
  xxs: 2,
  xs: 4,
  sm: 8,
  /** Between cards. */
  md: 12,
  /** Inside a card. */
  lg: 16,
  gutter: 20,
  /** Between sections. */
  xl: 24,
  xxl: 32,
} as const;
export type Space = keyof typeof space;

export const radii = { sm: 8, md: 12, lg: 16, pill: 999 } as const;

export const sizes = {
  /** The least that a thumb needs. */
  touch: 44,
  control: 52,
  /** The widest that content grows in a wide window. */
  column: 560,
  dialog: 400,
} as const;

export const shadows = {
  card: '0 1px 3px rgba(17, 24, 39, 0.05)',
  raised: '0 8px 24px rgba(17, 24, 39, 0.18)',
} as const;
