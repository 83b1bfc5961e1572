import type { Companion, YearInsights } from '../../domain/insights';
import { SCORE_NAMES, formatScore } from '../../domain/scores';
import { countCodePoints, formatInteger } from '../../domain/text';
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

function renderCount(count: number, singular: string, plural: string): Markup {
  return html`<div class="figure">
    <div class="figure-value">${formatInteger(count)}</div>
    <div class="muted">${count === 1 ? singular : plural}</div>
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

/** `map` is the map image, a sentence in its place, or null. */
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
      ${renderCount(insights.visitCount, 'visit', 'visits')}
      ${renderCount(insights.placeCount, 'place', 'places')}
      ${renderCount(insights.newPlaceCount, 'new place', 'new places')}
      ${renderCount(insights.dishCount, 'dish', 'dishes')}
      ${insights.topCompanion && renderCompanion(insights.topCompanion)}
    </div>
    <div class="months">${renderMonthChart(insights.monthlyVisitCounts)}</div>
  </section>`;
}
