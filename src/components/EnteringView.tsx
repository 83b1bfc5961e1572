import { useEffect, type PropsWithChildren } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { MOTION_DURATION_MS, SPACING } from '../constants/theme.constants';

interface EnteringViewProps extends PropsWithChildren {
  /** Read on mount only. */
  isAnimated: boolean;
}

/**
 * Fades and slides `children` in. Unlike a layout animation, it lays them out
 * at once, so an input among them can take focus.
 */
export function EnteringView({ isAnimated, children }: EnteringViewProps) {
  const progress = useSharedValue(isAnimated ? 0 : 1);
  const style = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * SPACING.md }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: MOTION_DURATION_MS }));
  }, [progress]);

  return <Animated.View style={style}>{children}</Animated.View>;
}
