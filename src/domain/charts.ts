import { MAX_SCORE } from '../constants/limits.constants';
import { createDateFormatter } from './dates';
import { formatScore, SCORE_NAMES } from './scores';
import { formatCount, formatInteger } from './text';
import type { ScoreName, Scores } from './types';

// Chart geometry for both react-native-svg and the year document's inline SVG.

export interface ChartSize {
  width: number;
  height: number;
}

export interface ChartRectangle extends ChartSize {
  x: number;
  y: number;
  rx: number;
}

/** `y` is the text baseline. */
export interface ChartLabel {
  x: number;
  y: number;
  text: string;
}

export interface MonthBar {
  rectangle: ChartRectangle;
  color: 'accent' | 'border';
  opacity: number;
  /** Centred on `x`. The count is omitted for a month without visits. */
  labels: ChartLabel[];
}

export interface DishBarSegment {
  scoreName: ScoreName;
  rectangle: ChartRectangle;
  /** Starts at `x`. */
  label: ChartLabel;
}

export const CHART_FONT_SIZE = 11;

const LABEL_ROW_HEIGHT = 18;
const LABEL_OFFSET = 5;

const MONTH_BAR_RATIO = 0.76;
const MONTH_BAR_RADIUS = 5;
const MIN_MONTH_BAR_HEIGHT = 3;
const OFF_PEAK_OPACITY = 0.45;

const SEGMENT_HEIGHT = 10;
const SEGMENT_RADIUS = 3;
const SEGMENT_GAP = 2;
const SEGMENT_LABEL_WIDTH = 28;

export const DISH_BAR_HEIGHT = SEGMENT_HEIGHT + LABEL_ROW_HEIGHT;

// The bars are Gregorian months, whichever calendar the locale defaults to.
const formatMonthInitial = createDateFormatter({
  month: 'narrow',
  calendar: 'gregory',
});
const formatMonthName = createDateFormatter({
  month: 'long',
  calendar: 'gregory',
});

function getDateInMonth(monthIndex: number): string {
  return `2000-${String(monthIndex + 1).padStart(2, '0')}-15`;
}

/** Returns a bar for each of `visitCounts`, which start at January. */
export function layoutMonthChart(
  visitCounts: number[],
  { width, height }: ChartSize,
): MonthBar[] {
  const peakCount = Math.max(...visitCounts, 1);
  const slotWidth = width / (visitCounts.length - 1 + MONTH_BAR_RATIO);
  const barWidth = slotWidth * MONTH_BAR_RATIO;
  const axisY = height - LABEL_ROW_HEIGHT;
  const maxBarHeight = axisY - LABEL_ROW_HEIGHT;

  return visitCounts.map((visitCount, monthIndex) => {
    const barHeight = Math.max(
      (maxBarHeight * visitCount) / peakCount,
      MIN_MONTH_BAR_HEIGHT,
    );
    const x = monthIndex * slotWidth;
    const y = axisY - barHeight;
    const rx = Math.min(MONTH_BAR_RADIUS, barHeight / 2);
    const rectangle = { x, y, rx, width: barWidth, height: barHeight };
    const monthLabel = {
      x: x + barWidth / 2,
      y: axisY + LABEL_OFFSET + CHART_FONT_SIZE,
      text: formatMonthInitial(getDateInMonth(monthIndex)),
    };
    if (visitCount === 0) {
      return { rectangle, color: 'border', opacity: 1, labels: [monthLabel] };
    }
    const countLabel = {
      x: monthLabel.x,
      y: y - LABEL_OFFSET,
      text: formatInteger(visitCount),
    };
    return {
      rectangle,
      color: 'accent',
      opacity: visitCount === peakCount ? 1 : OFF_PEAK_OPACITY,
      labels: [countLabel, monthLabel],
    };
  });
}

/** Returns the text that a screen reader speaks for the month chart. */
export function describeMonthChart(visitCounts: number[]): string {
  const months = visitCounts.flatMap((visitCount, monthIndex) =>
    visitCount === 0
      ? []
      : `${formatMonthName(getDateInMonth(monthIndex))} ${formatCount(visitCount, 'visit')}`,
  );
  return `Visits per month: ${months.join(', ')}`;
}

/** Stacks the three scores from the left. Three maximum scores fill `width`. */
export function layoutDishBar(scores: Scores, width: number): DishBarSegment[] {
  const gapsWidth = SEGMENT_GAP * (SCORE_NAMES.length - 1);
  const pointWidth = (width - gapsWidth) / (SCORE_NAMES.length * MAX_SCORE);
  const segments: DishBarSegment[] = [];
  let x = 0;
  let labelX = 0;
  for (const scoreName of SCORE_NAMES) {
    const segmentWidth = scores[scoreName] * pointWidth;
    segments.push({
      scoreName,
      rectangle: {
        x,
        y: 0,
        rx: SEGMENT_RADIUS,
        width: segmentWidth,
        height: SEGMENT_HEIGHT,
      },
      label: {
        x: labelX,
        y: DISH_BAR_HEIGHT - LABEL_OFFSET,
        text: formatScore(scores[scoreName]),
      },
    });
    x += segmentWidth + SEGMENT_GAP;
    // A low score's segment is narrower than its label.
    labelX = Math.max(x, labelX + SEGMENT_LABEL_WIDTH);
  }
  return segments;
}
