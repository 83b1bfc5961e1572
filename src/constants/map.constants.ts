import type { ColorScheme } from './theme.constants';

const LIGHT_MAP_PALETTE = {
  land: '#F1EDE4',
  water: '#BFDDEC',
  park: '#D4E7C6',
  street: '#FFFFFF',
  boundary: '#D6CFC2',
  markerOutline: '#FFFFFF',
};

export type MapPalette = typeof LIGHT_MAP_PALETTE;

export const MAP_PALETTES: Record<ColorScheme, MapPalette> = {
  light: LIGHT_MAP_PALETTE,
  dark: {
    land: '#24211E',
    water: '#14242F',
    park: '#213023',
    street: '#3A3631',
    boundary: '#48433D',
    markerOutline: '#0C0B0A',
  },
};

/** The sizes, in points, of the images in src/assets/markers. */
export const MARKER_IMAGE_SIZES = {
  place: { width: 32, height: 32 },
  pin: { width: 44, height: 52 },
} as const;

export const POSITION_TIMEOUT_MS = 10_000;
export const GEOCODER_TIMEOUT_MS = 8_000;
