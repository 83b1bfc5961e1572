import { MAX_SCORE } from '../../constants/limits.constants';
import { PALETTES, SCORE_COLORS } from '../../constants/theme.constants';
import {
  DISH_BAR_HEIGHT,
  describeMonthChart,
  layoutDishBar,
  layoutMonthChart,
  type ChartLabel,
  type ChartRectangle,
  type ChartSize,
} from '../../domain/charts';
import { createArcPath } from '../../domain/scoreRing';
import {
  SCORE_LABELS,
  SCORE_NAMES,
  describeScores,
  formatOverallScore,
} from '../../domain/scores';
import type { ScoreName, Scores } from '../../domain/types';
import { html, type Markup } from './html';

const RING_SIZE = { diameter: 100, strokeWidth: 8 };
const MONTH_CHART_SIZE = { width: 660, height: 112 };
const DISH_BAR_SIZE = { width: 330, height: DISH_BAR_HEIGHT };

function getScoreColor(scoreName: ScoreName): string {
  return PALETTES.light[SCORE_COLORS[scoreName]];
}

function renderSvg(size: ChartSize, label: string, shapes: Markup[]): Markup {
  const viewBox = `0 0 ${size.width} ${size.height}`;
  return html`<svg viewBox="${viewBox}" role="img" aria-label="${label}">
    ${shapes}
  </svg>`;
}

function renderRectangle(
  { x, y, rx, width, height }: ChartRectangle,
  color: string,
  opacity = 1,
): Markup {
  return html`<rect
    x="${x}"
    y="${y}"
    rx="${rx}"
    width="${width}"
    height="${height}"
    fill="${color}"
    fill-opacity="${opacity}"
  />`;
}

function renderLabel({ x, y, text }: ChartLabel): Markup {
  return html`<text x="${x}" y="${y}">${text}</text>`;
}

function renderArc(scoreName: ScoreName, score: number, color: string): Markup {
  return html`<path
    d="${createArcPath(scoreName, score, RING_SIZE)}"
    fill="none"
    stroke="${color}"
    stroke-width="${RING_SIZE.strokeWidth}"
    stroke-linecap="round"
  />`;
}

export function renderScoreRing(scores: Scores | null): Markup {
  const { diameter } = RING_SIZE;
  const tracks = SCORE_NAMES.map(name =>
    renderArc(name, MAX_SCORE, PALETTES.light.border),
  );
  // A zero-length arc would still draw its round cap.
  const fills = SCORE_NAMES.flatMap(name =>
    scores?.[name] ? renderArc(name, scores[name], getScoreColor(name)) : [],
  );
  const overallScore = renderLabel({
    x: diameter / 2,
    y: diameter * 0.6,
    text: formatOverallScore(scores),
  });
  return renderSvg(
    { width: diameter, height: diameter },
    describeScores(scores),
    [...tracks, ...fills, overallScore],
  );
}

export function renderMonthChart(visitCounts: number[]): Markup {
  const shapes = layoutMonthChart(visitCounts, MONTH_CHART_SIZE).flatMap(
    ({ rectangle, color, opacity, labels }) => [
      renderRectangle(rectangle, PALETTES.light[color], opacity),
      ...labels.map(renderLabel),
    ],
  );
  return renderSvg(MONTH_CHART_SIZE, describeMonthChart(visitCounts), shapes);
}

export function renderDishBar(scores: Scores): Markup {
  const shapes = layoutDishBar(scores, DISH_BAR_SIZE.width).flatMap(
    ({ scoreName, rectangle, label }) => [
      renderRectangle(rectangle, getScoreColor(scoreName)),
      renderLabel(label),
    ],
  );
  return renderSvg(DISH_BAR_SIZE, describeScores(scores), shapes);
}

export function renderLegendKey(scoreName: ScoreName): Markup {
  return html`<span class="legend-key">
    <i style="background: ${getScoreColor(scoreName)}"></i>
    ${SCORE_LABELS[scoreName]}
  </span>`;
}
