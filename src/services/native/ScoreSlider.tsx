import Slider from '@react-native-community/slider';
import { clamp } from 'es-toolkit/math';
import { Platform, StyleSheet, View } from 'react-native';
import { MAX_SCORE, MIN_SCORE } from '../../constants/limits.constants';
import { MIN_TOUCH_SIZE } from '../../constants/theme.constants';
import type { ScoreSliderProps } from '../controls.service';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * The wrapper is the accessibility element: on iOS the library's own view
 * hides the UISlider from VoiceOver and does not forward its adjustments.
 */
export function ScoreSlider({
  accessibilityLabel,
  value,
  fillColor,
  trackColor,
  onValueChange,
}: ScoreSliderProps) {
  function changeScore(position: number) {
    const score = clamp(Math.round(position), MIN_SCORE, MAX_SCORE);
    if (score !== value) {
      onValueChange(score);
    }
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={accessibilityLabel}
      aria-valuetext={`${value} out of ${MAX_SCORE}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        changeScore(value + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
    >
      <Slider
        importantForAccessibility="no-hide-descendants"
        minimumValue={MIN_SCORE}
        maximumValue={MAX_SCORE}
        step={1}
        tapToSeek
        value={value}
        minimumTrackTintColor={fillColor}
        maximumTrackTintColor={trackColor}
        thumbTintColor={Platform.select({ android: fillColor })}
        onValueChange={changeScore}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: {
    height: MIN_TOUCH_SIZE,
    // The library applies this style to a parent of the native view. In a row,
    // Android's short SeekBar stretches to the full touch height.
    ...Platform.select({ android: { flexDirection: 'row' as const } }),
  },
});
