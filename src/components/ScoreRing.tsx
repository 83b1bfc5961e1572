import { View } from 'react-native';
import { describeScores, formatOverallScore } from '../domain/scores';
import type { Scores } from '../domain/types';
import { AppText } from './AppText';
import { RingArcs } from './RingArcs';

const SIZES = {
  small: { diameter: 44, variant: 'captionStrong' },
  medium: { diameter: 48, variant: 'bodyStrong' },
  large: { diameter: 84, variant: 'heading' },
} as const;

interface ScoreRingProps {
  scores: Scores | null;
  size?: keyof typeof SIZES;
}

export function ScoreRing({ scores, size = 'medium' }: ScoreRingProps) {
  const { diameter, variant } = SIZES[size];
  return (
    <View accessible role="img" aria-label={describeScores(scores)}>
      <RingArcs
        scores={scores}
        diameter={diameter}
        isAnimated={size === 'large'}
      >
        <AppText variant={variant} allowFontScaling={false}>
          {formatOverallScore(scores)}
        </AppText>
      </RingArcs>
    </View>
  );
}
