import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { MAX_SCORE } from '../constants/limits.constants';
import { SCORE_COLORS } from '../constants/theme.constants';
import { useTheme } from '../contexts/ThemeContext';
import { createArcPath } from '../domain/scoreRing';
import { SCORE_NAMES } from '../domain/scores';
import type { Scores } from '../domain/types';
import { FillingPath } from './FillingPath';

const STROKE_RATIO = 0.085;

interface RingArcsProps extends PropsWithChildren {
  scores: Scores | null;
  diameter: number;
  /** Fills the arcs on mount. */
  isAnimated?: boolean;
}

/** The three arcs, with `children` in the centre. */
export function RingArcs({
  scores,
  diameter,
  isAnimated = false,
  children,
}: RingArcsProps) {
  const { colors } = useTheme();
  const size = { diameter, strokeWidth: diameter * STROKE_RATIO };
  const stroke = {
    fill: 'none',
    strokeWidth: size.strokeWidth,
    strokeLinecap: 'round',
  } as const;
  const trackPath = SCORE_NAMES.map(name =>
    createArcPath(name, MAX_SCORE, size),
  ).join(' ');

  return (
    <View
      aria-hidden
      style={[styles.ring, { width: diameter, height: diameter }]}
    >
      <Svg width={diameter} height={diameter} style={StyleSheet.absoluteFill}>
        <Path {...stroke} d={trackPath} stroke={colors.border} />
        {scores &&
          SCORE_NAMES.filter(name => scores[name] > 0).map(name => {
            const arc = {
              ...stroke,
              d: createArcPath(name, scores[name], size),
              stroke: colors[SCORE_COLORS[name]],
            };
            return isAnimated ? (
              <FillingPath key={name} {...arc} maxLength={diameter} />
            ) : (
              <Path key={name} {...arc} />
            );
          })}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
