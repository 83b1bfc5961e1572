import { StyleSheet, Text, View } from 'react-native';
import { MAP_PALETTES } from '../constants/map.constants';
import {
  MIN_TOUCH_SIZE,
  PALETTES,
  RADII,
  SPACING,
  TYPOGRAPHY,
  type ColorScheme,
} from '../constants/theme.constants';
import type { MapMarker } from '../services/map.service';

const BADGE_SIZE = 38;

interface MarkerBadgeProps {
  marker: MapMarker;
  colorScheme: ColorScheme;
}

/** Draws a `score` or `cluster` marker. Its size is fixed, like the map's labels. */
export function MarkerBadge({ marker, colorScheme }: MarkerBadgeProps) {
  const palette = PALETTES[colorScheme];
  const [backgroundColor, color] =
    marker.kind === 'cluster'
      ? [palette.text, palette.background]
      : [palette.accent, palette.onAccent];
  const borderColor = MAP_PALETTES[colorScheme].markerOutline;

  return (
    <View collapsable={false} style={styles.touchTarget}>
      <View style={[styles.badge, { backgroundColor, borderColor }]}>
        <Text allowFontScaling={false} style={[styles.text, { color }]}>
          {marker.text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  touchTarget: { padding: (MIN_TOUCH_SIZE - BADGE_SIZE) / 2 },
  badge: {
    minWidth: BADGE_SIZE,
    height: BADGE_SIZE,
    paddingHorizontal: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    borderWidth: 2,
    boxShadow: '0 1px 2px rgba(0, 0, 0, 0.3)',
  },
  text: TYPOGRAPHY.captionStrong,
});
