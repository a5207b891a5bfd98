/** The look, by role. This module imports nothing, so a plain test can check its contrast. */

const light = {
  isDark: false,
  page: '#F7F8F6',
  card: '#FFFFFF',
  /** A sunken or pressed surface. */
  well: '#EDF0EC',
  line: '#DEE2DF',
  /** The outline of a control. */
  edge: '#858E88',
  ink: '#111412',
  inkSoft: '#4F5752',
  inkFaint: '#646D67',
  accent: '#AD5A33',
  onAccent: '#FFFFFF',
  accentInk: '#954B29',
  accentWash: '#F6EAE3',
  warningInk: '#745100',
  warningWash: '#FDF2D5',
  errorInk: '#A4261C',
  errorWash: '#FCE9E7',
  /** Controls that float over a map or a picture. */
  night: '#1B201D',
  onNight: '#F7F8F6',
  needle: '#F08A4F',
  here: '#1F66D0',
  shade: 'rgba(12, 14, 13, 0.5)',
  tints: { moss: '#3F6B45', ochre: '#80601A', slate: '#3B6087', plum: '#7A4E7E', stone: '#59625C' },
};

export type Palette = typeof light;
export type Tint = keyof Palette['tints'];
export type ColorName = Exclude<keyof Palette, 'isDark' | 'tints'>;

const dark: Palette = {
  isDark: true,
  page: '#0C0E0D',
  card: '#141715',
  well: '#212622',
  line: '#343A35',
  edge: '#6B746D',
  ink: '#F7F8F6',
  inkSoft: '#C1C8C2',
  inkFaint: '#9AA39C',
  accent: '#AD5A33',
  onAccent: '#FFFFFF',
  accentInk: '#E6A17D',
  accentWash: '#35211A',
  warningInk: '#E7BD62',
  warningWash: '#2D2510',
  errorInk: '#EB9D96',
  errorWash: '#361917',
  night: '#2B312D',
  onNight: '#F7F8F6',
  needle: '#F08A4F',
  here: '#6AA5FA',
  shade: 'rgba(0, 0, 0, 0.68)',
  tints: { moss: '#93C09A', ochre: '#D6B66E', slate: '#93B6DD', plum: '#CDA3D1', stone: '#AEB7B0' },
};

export const PALETTES = { light, dark };

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { small: 10, button: 14, card: 18, sheet: 28, pill: 999 } as const;
export const HEIGHT = { target: 44, control: 48, main: 56 } as const;
export const MOTION_MS = { quick: 120, calm: 280 } as const;

export const FIGURE_FONT = 'BarlowCondensed-SemiBold';

const figures = (fontSize: number) => ({
  fontFamily: FIGURE_FONT,
  fontVariant: ['tabular-nums' as const],
  fontSize,
  lineHeight: Math.round(fontSize * 1.2),
});

export const TYPE = {
  title: { fontSize: 28, lineHeight: 34, fontWeight: '800', letterSpacing: -0.4 },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 24 },
  support: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
  meta: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  figure: figures(24),
  sheetTitle: figures(28),
  display: figures(40),
  hero: figures(72),
} as const;
