import { clamp } from 'es-toolkit/math';
import { useRef } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { MAX_SCORE, MIN_SCORE } from '../../src/constants/limits.constants';
import { MIN_TOUCH_SIZE, RADII } from '../../src/constants/theme.constants';
import type { ScoreSliderProps } from '../../src/services/controls.service';
import { createKeyboardProps } from './keyboardProps';

const THUMB_SIZE = 26;
const TRACK_HEIGHT = 6;
const SCORE_RANGE = MAX_SCORE - MIN_SCORE;

export function ScoreSlider({
  accessibilityLabel,
  value,
  fillColor,
  trackColor,
  onValueChange,
}: ScoreSliderProps) {
  const widthRef = useRef(0);

  function changeScore(position: number) {
    const score = clamp(Math.round(position), MIN_SCORE, MAX_SCORE);
    if (score !== value) {
      onValueChange(score);
    }
  }

  function followPointer({ nativeEvent }: GestureResponderEvent) {
    const fraction =
      (nativeEvent.locationX - THUMB_SIZE / 2) /
      (widthRef.current - THUMB_SIZE);
    changeScore(MIN_SCORE + fraction * SCORE_RANGE);
  }

  return (
    <View
      accessible
      role="slider"
      tabIndex={0}
      aria-label={accessibilityLabel}
      aria-valuemin={MIN_SCORE}
      aria-valuemax={MAX_SCORE}
      aria-valuenow={value}
      style={styles.slider}
      onLayout={({ nativeEvent }) => {
        widthRef.current = nativeEvent.layout.width;
      }}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={followPointer}
      onResponderMove={followPointer}
      {...createKeyboardProps({
        ArrowRight: () => changeScore(value + 1),
        ArrowUp: () => changeScore(value + 1),
        ArrowLeft: () => changeScore(value - 1),
        ArrowDown: () => changeScore(value - 1),
        Home: () => changeScore(MIN_SCORE),
        End: () => changeScore(MAX_SCORE),
      })}
    >
      <View
        style={[
          styles.track,
          { flex: value - MIN_SCORE, backgroundColor: fillColor },
          styles.filledTrack,
        ]}
      />
      <View style={styles.thumb} />
      <View
        style={[
          styles.track,
          { flex: MAX_SCORE - value, backgroundColor: trackColor },
          styles.emptyTrack,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: {
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.field,
    cursor: 'pointer',
    userSelect: 'none',
  },
  track: { height: TRACK_HEIGHT, borderRadius: RADII.full },
  // Each part of the track extends under the thumb.
  filledTrack: { marginRight: -THUMB_SIZE / 2, paddingRight: THUMB_SIZE / 2 },
  emptyTrack: { marginLeft: -THUMB_SIZE / 2, paddingLeft: THUMB_SIZE / 2 },
  thumb: {
    zIndex: 1,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.full,
    backgroundColor: 'white',
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.3)',
  },
});
