import {
  formatYearFigures,
  type Companion,
  type Figure,
  type YearInsights,
} from '../../domain/insights';
import { formatScore, SCORE_NAMES } from '../../domain/scores';
import { countCodePoints } from '../../domain/text';
import type { Scores } from '../../domain/types';
import { renderLegendKey, renderMonthChart, renderScoreRing } from './charts';
import { html, renderUserText, type Markup } from './html';

/** The longest name that fits its column in the display typeface. */
const MAX_DISPLAY_NAME_LENGTH = 9;

function renderAverages(scores: Scores | null): Markup {
  const rows = SCORE_NAMES.map(
    name =>
      html`<div>
        ${renderLegendKey(name)}
        <strong>${formatScore(scores && scores[name])}</strong>
      </div>`,
  );
  return html`<div class="averages">${rows}</div>`;
}

function renderFigure({ value, label }: Figure): Markup {
  return html`<div class="figure">
    <div class="figure-value">${value}</div>
    <div class="muted">${label}</div>
  </div>`;
}

function renderCompanion({ name }: Companion): Markup {
  const isShort = countCodePoints(name) <= MAX_DISPLAY_NAME_LENGTH;
  return html`<div class="figure companion">
    <div class="${isShort ? 'figure-value' : 'name'}">
      ${renderUserText(name)}
    </div>
    <div class="muted">most often with</div>
  </div>`;
}

/** `map` is the map image, a sentence that replaces it, or null. */
export function renderCover(
  insights: YearInsights,
  map: Markup | null,
): Markup {
  return html`<section class="cover">
    <header>
      <div class="title">
        <div class="overline">Platenote · A year at the table</div>
        <h1>${insights.year}</h1>
      </div>
      ${renderAverages(insights.scores)}
      <div class="ring">${renderScoreRing(insights.scores)}</div>
    </header>
    ${map}
    <div class="figures">
      ${Object.values(formatYearFigures(insights)).map(renderFigure)}
      ${insights.topCompanion && renderCompanion(insights.topCompanion)}
    </div>
    <div class="months">${renderMonthChart(insights.monthlyVisitCounts)}</div>
  </section>`;
}
