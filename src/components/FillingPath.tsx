import { useEffect } from 'react';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Path, type PathProps } from 'react-native-svg';
import { MOTION_DURATION_MS } from '../constants/theme.constants';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface FillingPathProps extends PathProps {
  /** At least the length of the path. */
  maxLength: number;
}

/** Draws its stroke from start to end on mount. `withTiming` honours Reduce Motion. */
export function FillingPath({ maxLength, ...pathProps }: FillingPathProps) {
  const hiddenLength = useSharedValue(maxLength);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: hiddenLength.get(),
  }));

  useEffect(() => {
    hiddenLength.set(withTiming(0, { duration: MOTION_DURATION_MS * 2 }));
  }, [hiddenLength]);

  return (
    <AnimatedPath
      {...pathProps}
      strokeDasharray={[maxLength, maxLength]}
      animatedProps={animatedProps}
    />
  );
}
