import type OpenLayersMap from 'ol/Map';
import {
  MAP_PALETTES,
  MARKER_IMAGE_SIZES,
} from '../../../src/constants/map.constants';
import type { MapViewProps } from '../../../src/services/map.service';
import { STREET_ZOOM } from './baseMap';
import { MARKER_IMAGE_URLS } from './markerImages';
import { toPosition } from './projection';

/** Draws the visible region of `map` at `size`, with its markers. */
export async function takeMapSnapshot(
  map: OpenLayersMap,
  { markers, colorScheme }: Pick<MapViewProps, 'markers' | 'colorScheme'>,
  size: { width: number; height: number },
): Promise<string> {
  const markerImage = new Image();
  markerImage.src = MARKER_IMAGE_URLS.place[colorScheme];
  await markerImage.decode();
  await new Promise(resolve => {
    map.once('rendercomplete', resolve);
    map.render();
  });

  const canvas = Object.assign(document.createElement('canvas'), size);
  const context = canvas.getContext('2d')!;
  const [viewWidth = 1] = map.getSize() ?? [];
  const scale = size.width / viewWidth;
  const palette = MAP_PALETTES[colorScheme];
  const zoom = map.getView().getZoom() ?? 0;
  context.fillStyle = zoom > STREET_ZOOM ? palette.land : palette.water;
  context.fillRect(0, 0, size.width, size.height);
  context.scale(scale, scale);

  for (const layerCanvas of map.getViewport()!.querySelectorAll('canvas')) {
    const { a, b, c, d, e, f } = new DOMMatrix(layerCanvas.style.transform);
    context.save();
    context.transform(a, b, c, d, e, f);
    context.drawImage(layerCanvas, 0, 0);
    context.restore();
  }
  const { width, height } = MARKER_IMAGE_SIZES.place;
  for (const { coordinates } of markers) {
    const [x = 0, y = 0] = map.getPixelFromCoordinate(
      toPosition(map, coordinates),
    );
    context.drawImage(
      markerImage,
      x - width / 2,
      y - height / 2,
      width,
      height,
    );
  }
  return canvas.toDataURL('image/png');
}
