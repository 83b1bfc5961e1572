import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { StyleSheet, Text, View } from 'react-native';
import {
  FLOATING_SHADOW,
  PALETTES,
  RADII,
  SPACING,
  TYPOGRAPHY,
  type ColorScheme,
} from '../../../src/constants/theme.constants';
import type { MapMarker } from '../../../src/services/map.service';

interface MarkerCalloutProps {
  callout: NonNullable<MapMarker['callout']>;
  colorScheme: ColorScheme;
}

export function MarkerCallout({ callout, colorScheme }: MarkerCalloutProps) {
  const palette = PALETTES[colorScheme];
  return (
    <View style={[styles.card, { backgroundColor: palette.elevated }]}>
      <View style={styles.text}>
        <Text
          numberOfLines={2}
          style={[TYPOGRAPHY.title, { color: palette.text }]}
        >
          {callout.title}
        </Text>
        <Text style={[TYPOGRAPHY.caption, { color: palette.textMuted }]}>
          {callout.description}
        </Text>
      </View>
      <FontAwesomeIcon
        icon={faChevronRight}
        size={13}
        color={palette.textMuted}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    maxWidth: 260,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.button,
    boxShadow: FLOATING_SHADOW,
  },
  text: { flexShrink: 1 },
});
