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
    land: '#1A1816',
    water: '#122634',
    park: '#1B2A1E',
    street: '#302C28',
    boundary: '#423D37',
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

const PATTERN_SIZE = 1000;

function createGridPath(columns: number[], rows: number[]): string {
  return [
    ...columns.map(x => `M${x} 0v${PATTERN_SIZE}`),
    ...rows.map(y => `M0 ${y}h${PATTERN_SIZE}`),
  ].join('');
}

/** An invented, repeating street plan, as SVG path data in a square of `size`. */
export const STREET_PATTERN = {
  size: PATTERN_SIZE,
  rotationDegrees: -14,
  parks: 'M540 170h150v160h-150zM200 830h160v90h-160zM850 400h90v80h-90z',
  strokes: [
    {
      color: 'street',
      width: 2.5,
      path: createGridPath(
        [30, 200, 290, 360, 540, 610, 690, 850, 940],
        [10, 170, 240, 330, 480, 560, 650, 740, 920],
      ),
    },
    {
      color: 'water',
      width: 34,
      path: 'M0 640C180 640 300 740 500 740S820 640 1000 640',
    },
    {
      color: 'street',
      width: 7,
      path: createGridPath([120, 450, 760], [90, 400, 830]),
    },
  ],
} as const;
