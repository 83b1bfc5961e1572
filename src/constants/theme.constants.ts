import type { ScoreName } from '../domain/types';

export type ColorScheme = 'light' | 'dark';

const LIGHT_PALETTE = {
  background: '#FFFFFF',
  surface: '#F6F4F1',
  /** Cards that float above a map or a list. */
  elevated: '#FFFFFF',
  text: '#1A1613',
  textMuted: '#6A635B',
  border: '#E7E3DD',
  accent: '#C43E0C',
  onAccent: '#FFFFFF',
  accentSoft: '#FDEFE8',
  error: '#B3122E',
  scoreFood: '#E8502E',
  scoreVibe: '#6A5AE0',
  scoreValue: '#0B9477',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

const DARK_PALETTE: Palette = {
  background: '#0C0B0A',
  surface: '#1C1A18',
  elevated: '#262320',
  text: '#FAF8F5',
  textMuted: '#ABA49B',
  border: '#322F2B',
  accent: '#FF7A57',
  onAccent: '#1A1613',
  accentSoft: '#33190F',
  error: '#FF6B81',
  scoreFood: '#FF7A57',
  scoreVibe: '#9D91FF',
  scoreValue: '#35CFA9',
};

export const PALETTES: Record<ColorScheme, Palette> = {
  light: LIGHT_PALETTE,
  dark: DARK_PALETTE,
};

/** For shapes only: these colours do not reach a text contrast of 4.5. */
export const SCORE_COLORS: Record<ScoreName, ColorName> = {
  food: 'scoreFood',
  vibe: 'scoreVibe',
  value: 'scoreValue',
};

/** Each value is both the PostScript name (iOS) and the file name (Android). */
export const FONTS = {
  display: 'Fraunces-SemiBold',
  semiBold: 'Inter-SemiBold',
  regular: 'Inter-Regular',
} as const;

/** Text under 20 pt uses Inter, because a small Fraunces 3 reads as 5. */
export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.display, fontSize: 34, lineHeight: 40 },
  heading: { fontFamily: FONTS.display, fontSize: 26, lineHeight: 32 },
  section: { fontFamily: FONTS.display, fontSize: 20, lineHeight: 26 },
  title: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  paragraph: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: FONTS.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
} as const;

export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const RADII = { field: 12, button: 16, card: 20, full: 999 } as const;

export const FLOATING_SHADOW = '0 4px 16px rgba(0, 0, 0, 0.18)';
export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;
export const MAX_FONT_SCALE = 2;
export const MOTION_DURATION_MS = 220;
/** A read that finishes sooner shows no loading state. */
export const LOADING_DELAY_MS = 200;
