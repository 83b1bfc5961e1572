import { MAX_SCORE } from '../constants/limits.constants';
import { SCORE_NAMES } from './scores';
import type { ScoreName } from './types';

const ARC_DEGREES = 102;
const SECTOR_DEGREES = 120;

export interface RingSize {
  diameter: number;
  strokeWidth: number;
}

/**
 * Returns the SVG path of the arc for `scoreName`, filled to `score`, inside a
 * square of side `diameter`. The arcs run clockwise from the top.
 */
export function createArcPath(
  scoreName: ScoreName,
  score: number,
  { diameter, strokeWidth }: RingSize,
): string {
  const center = diameter / 2;
  const radius = center - strokeWidth / 2;
  const startDegrees =
    SCORE_NAMES.indexOf(scoreName) * SECTOR_DEGREES +
    (SECTOR_DEGREES - ARC_DEGREES) / 2;
  const endDegrees = startDegrees + (ARC_DEGREES * score) / MAX_SCORE;

  function formatPoint(degrees: number): string {
    const radians = (degrees * Math.PI) / 180;
    const x = center + radius * Math.sin(radians);
    const y = center - radius * Math.cos(radians);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  }

  return `M ${formatPoint(startDegrees)} A ${radius} ${radius} 0 0 1 ${formatPoint(endDegrees)}`;
}
