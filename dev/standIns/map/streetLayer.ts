import { range } from 'es-toolkit/math';
import { getCenter, type Extent } from 'ol/extent';
import ImageLayer from 'ol/layer/Image';
import ImageCanvasSource from 'ol/source/ImageCanvas';
import type { MapPalette } from '../../../src/constants/map.constants';

/** The side of the repeating cell, in the units of the paths below. */
const CELL_SIZE = 1000;
const MIN_CELL_PIXELS = 500;
/** The cell is rescaled by this factor as the map zooms. */
const DETAIL_STEP = 4;
const ROTATION_RADIANS = -0.25;

function createGridPath(columns: number[], rows: number[]): Path2D {
  return new Path2D(
    [
      ...columns.map(x => `M${x} 0v${CELL_SIZE}`),
      ...rows.map(y => `M0 ${y}h${CELL_SIZE}`),
    ].join(''),
  );
}

const MAIN_STREETS = createGridPath([120, 450, 760], [90, 400, 830]);
const SIDE_STREETS = createGridPath(
  [30, 200, 290, 360, 540, 610, 690, 850, 940],
  [10, 170, 240, 330, 480, 560, 650, 740, 920],
);
const PARKS = new Path2D(
  'M540 170h150v160h-150zM200 830h160v90h-160zM850 400h90v80h-90z',
);
const RIVER = new Path2D('M0 640C180 640 300 740 500 740S820 640 1000 640');

function drawCell(context: CanvasRenderingContext2D, palette: MapPalette) {
  function strokePath(path: Path2D, color: string, width: number) {
    context.strokeStyle = color;
    context.lineWidth = width;
    context.stroke(path);
  }
  context.lineCap = 'square';
  context.fillStyle = palette.park;
  context.fill(PARKS);
  strokePath(SIDE_STREETS, palette.street, 2.5);
  strokePath(RIVER, palette.water, 34);
  strokePath(MAIN_STREETS, palette.street, 7);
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
    .rotate((-ROTATION_RADIANS * 180) / Math.PI)
    .transformPoint({ x: easting / cellMeters, y: -northing / cellMeters });
  const radius = Math.hypot(width, height) / 2 / cellPixels;

  context.translate(width / 2, height / 2);
  context.rotate(ROTATION_RADIANS);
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
