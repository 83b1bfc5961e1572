import { range } from 'es-toolkit/math';
import { getCenter, type Extent } from 'ol/extent';
import ImageLayer from 'ol/layer/Image';
import { toRadians } from 'ol/math';
import ImageCanvasSource from 'ol/source/ImageCanvas';
import {
  STREET_PATTERN,
  type MapPalette,
} from '../../../src/constants/map.constants';

const CELL_SIZE = STREET_PATTERN.size;
const MIN_CELL_PIXELS = 600;
/** The cell is rescaled by this factor as the map zooms. */
const DETAIL_STEP = 3;

function drawCell(context: CanvasRenderingContext2D, palette: MapPalette) {
  context.fillStyle = palette.park;
  context.fill(new Path2D(STREET_PATTERN.parks));
  context.lineCap = 'square';
  for (const { color, width, path } of STREET_PATTERN.strokes) {
    context.strokeStyle = palette[color];
    context.lineWidth = width;
    context.stroke(new Path2D(path));
  }
}

/** Returns the indexes of the cells within `radius` of `offset`, both in cells. */
function listCellIndexes(offset: number, radius: number): number[] {
  return range(Math.floor(offset - radius), Math.ceil(offset + radius));
}

function drawStreets(
  palette: MapPalette,
  extent: Extent,
  resolution: number,
  pixelRatio: number,
  [width = 0, height = 0]: number[],
): HTMLCanvasElement {
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  const context = canvas.getContext('2d')!;
  const cellMeters =
    DETAIL_STEP **
    Math.ceil(Math.log(MIN_CELL_PIXELS * resolution) / Math.log(DETAIL_STEP));
  const cellPixels = (cellMeters / resolution) * pixelRatio;
  const [easting = 0, northing = 0] = getCenter(extent);
  const center = new DOMMatrix()
    .rotate(-STREET_PATTERN.rotationDegrees)
    .transformPoint({ x: easting / cellMeters, y: -northing / cellMeters });
  const radius = Math.hypot(width, height) / 2 / cellPixels;

  context.translate(width / 2, height / 2);
  context.rotate(toRadians(STREET_PATTERN.rotationDegrees));
  context.scale(cellPixels / CELL_SIZE, cellPixels / CELL_SIZE);
  for (const column of listCellIndexes(center.x, radius)) {
    for (const row of listCellIndexes(center.y, radius)) {
      context.save();
      context.translate(
        (column - center.x) * CELL_SIZE,
        (row - center.y) * CELL_SIZE,
      );
      drawCell(context, palette);
      context.restore();
    }
  }
  return canvas;
}

/** An invented street grid for the zoom levels at which outlines show nothing. */
export function createStreetLayer(palette: MapPalette, minZoom: number) {
  return new ImageLayer({
    minZoom,
    background: palette.land,
    source: new ImageCanvasSource({
      ratio: 2,
      canvasFunction: (extent, resolution, pixelRatio, size) =>
        drawStreets(palette, extent, resolution, pixelRatio, size),
    }),
  });
}
