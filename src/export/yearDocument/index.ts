import { partition } from 'es-toolkit/array';
import type { YearContent } from '../../domain/insights';
import { getCoordinates } from '../../domain/places';
import type { PdfRequest } from '../../services/print.service';
import { renderCover } from './cover';
import { html, type Markup } from './html';
import { PAGE_LAYOUTS, type PaperSize } from './paper';
import { STYLE_SHEET } from './styles';
import { renderDishChart, renderPlaceTable } from './tables';

/** The size of the map snapshot, in points. Its ratio leaves room for the figures on Letter. */
export const MAP_IMAGE_SIZE = { width: 680, height: 510 };

function renderMap(
  year: number,
  hasPins: boolean,
  mapImageUri: string | null,
): Markup | null {
  if (!hasPins) {
    return html`<p class="map-note muted">
      There is no map for ${year}, because none of its places has a pin.
    </p>`;
  }
  return mapImageUri === null
    ? null
    : html`<img
        class="map"
        src="${mapImageUri}"
        alt="Map of where you ate in ${year}"
      />`;
}

/** `mapImageUri` is a data URI, or null if no snapshot was taken. */
export function createYearDocument(
  { insights, places }: YearContent,
  mapImageUri: string | null,
  paperSize: PaperSize,
): PdfRequest {
  const title = `Platenote ${insights.year}`;
  const [pinnedPlaces, unpinnedPlaces] = partition(
    places,
    place => getCoordinates(place) !== null,
  );
  const map = renderMap(insights.year, pinnedPlaces.length > 0, mapImageUri);
  const document = html`<!DOCTYPE html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <style>
          ${STYLE_SHEET}
        </style>
      </head>
      <body
        data-paper="${paperSize}"
        class="${mapImageUri === null ? '' : 'with-map'}"
      >
        ${renderCover(insights, map)}
        ${renderDishChart(insights.year, insights.topDishes)}
        ${renderPlaceTable('Where you ate', pinnedPlaces)}
        ${renderPlaceTable('Not on map', unpinnedPlaces)}
      </body>
    </html>`;
  return {
    html: document.source,
    fileName: `${title}.pdf`,
    page: PAGE_LAYOUTS[paperSize],
  };
}
