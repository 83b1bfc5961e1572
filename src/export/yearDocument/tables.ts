import { formatDishCaption } from '../../domain/insights';
import { formatPlaceArea, formatVisitCount } from '../../domain/places';
import { SCORE_NAMES, formatOverallScore } from '../../domain/scores';
import type { PlaceSummary, RankedDish } from '../../domain/types';
import { renderDishBar, renderLegendKey } from './charts';
import { html, renderUserText, type Markup } from './html';

function renderHeading(title: string, legend: string | Markup[]): Markup {
  return html`<div class="heading">
    <h2>${title}</h2>
    <div class="muted">${legend}</div>
  </div>`;
}

/** Rows are blocks, because WebKit can split a `<tr>` across pages. */
function renderTable(
  title: string,
  legend: string | Markup[],
  rowCells: Markup[],
): Markup {
  const rows = rowCells.map(cells => html`<div role="row">${cells}</div>`);
  return html`<section>
    ${renderHeading(title, legend)}
    <div role="table" aria-label="${title}">${rows}</div>
  </section>`;
}

function renderDishCells(dish: RankedDish, index: number): Markup {
  return html`<div role="cell" class="rank">${index + 1}</div>
    <div role="cell" class="dish">
      <div class="name">${renderUserText(dish.name)}</div>
      <div class="muted">${renderUserText(formatDishCaption(dish))}</div>
    </div>
    <div role="cell" class="bar">${renderDishBar(dish.scores)}</div>
    <div role="cell" class="score">${formatOverallScore(dish.scores)}</div>`;
}

function renderPlaceCells(place: PlaceSummary): Markup {
  return html`<div role="cell" class="place name">
      ${renderUserText(place.name)}
    </div>
    <div role="cell" class="area muted">
      ${renderUserText(formatPlaceArea(place))}
    </div>
    <div role="cell" class="visits muted">
      ${formatVisitCount(place.visitCount)}
    </div>
    <div role="cell" class="score">${formatOverallScore(place.scores)}</div>`;
}

export function renderDishChart(year: number, dishes: RankedDish[]): Markup {
  const title = `Best dishes of ${year}`;
  if (dishes.length === 0) {
    return html`<section>
      ${renderHeading(title, '')}
      <p class="muted">No dishes were scored in ${year}.</p>
    </section>`;
  }
  const legend = SCORE_NAMES.map(renderLegendKey);
  return renderTable(title, legend, dishes.map(renderDishCells));
}

/** Returns null when `places` is empty. */
export function renderPlaceTable(
  title: string,
  places: PlaceSummary[],
): Markup | null {
  return places.length === 0
    ? null
    : renderTable(title, 'Average score', places.map(renderPlaceCells));
}
