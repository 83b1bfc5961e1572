import { partition } from 'es-toolkit/array';
import type { YearInsights } from '../../domain/insights';
import { getCoordinates } from '../../domain/places';
import type { PlaceSummary } from '../../domain/types';
import type { PdfRequest } from '../../services/print.service';
import { renderCover } from './cover';
import { html, type Markup } from './html';
import { PAGE_LAYOUTS, type PaperSize } from './paper';
import { STYLE_SHEET } from './styles';
import { renderDishChart, renderPlaceTable } from './tables';

/** The size of the map snapshot, in points. Its ratio leaves room for the figures on Letter. */
export const MAP_IMAGE_SIZE = { width: 680, height: 510 };

export interface YearDocumentContent {
  insights: YearInsights;
  /** Every place visited in the year, in table order. */
  places: PlaceSummary[];
  /** A data URI, or null if no snapshot was taken. */
  mapImageUri: string | null;
}

function renderMap(
  { insights: { year }, mapImageUri }: YearDocumentContent,
  hasPins: boolean,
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

export function createYearDocument(
  content: YearDocumentContent,
  paperSize: PaperSize,
): PdfRequest {
  const { insights, places, mapImageUri } = content;
  const title = `Platenote ${insights.year}`;
  const [pinnedPlaces, unpinnedPlaces] = partition(
    places,
    place => getCoordinates(place) !== null,
  );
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
        ${renderCover(insights, renderMap(content, pinnedPlaces.length > 0))}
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
