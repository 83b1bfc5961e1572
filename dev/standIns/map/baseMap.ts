import { defaults as createDefaultInteractions } from 'ol/interaction/defaults';
import OpenLayersMap from 'ol/Map';
import View from 'ol/View';
import { MAP_PALETTES } from '../../../src/constants/map.constants';
import type { ColorScheme } from '../../../src/constants/theme.constants';
import { createOutlineLayer } from './outlineLayer';
import { createStreetLayer } from './streetLayer';

/** The zoom level above which the street grid replaces the outlines. */
export const STREET_ZOOM = 9;
const MAX_ZOOM = 21;
const MIN_PIXEL_RATIO = 2;

export function createBaseMap(isInteractive: boolean): OpenLayersMap {
  return new OpenLayersMap({
    controls: [],
    interactions: isInteractive ? createDefaultInteractions() : [],
    // Snapshots copy the canvas, and are printed larger than the view.
    pixelRatio: Math.max(devicePixelRatio, MIN_PIXEL_RATIO),
    view: new View({
      enableRotation: false,
      multiWorld: true,
      maxZoom: MAX_ZOOM,
    }),
  });
}

export function createBaseLayers(colorScheme: ColorScheme) {
  const palette = MAP_PALETTES[colorScheme];
  return [
    createOutlineLayer(palette, STREET_ZOOM),
    createStreetLayer(palette, STREET_ZOOM),
  ];
}
