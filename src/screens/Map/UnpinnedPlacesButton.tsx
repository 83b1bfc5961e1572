import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import {
  FLOATING_SHADOW,
  MIN_TOUCH_SIZE,
  RADII,
  SPACING,
} from '../../constants/theme.constants';
import { useTheme } from '../../contexts/ThemeContext';
import type { MapPlaces } from '../../domain/clusters';
import { getCoordinates } from '../../domain/places';
import { formatCount } from '../../domain/text';

/** Renders nothing if all `places` have a pin. */
export function UnpinnedPlacesButton({ year, places }: MapPlaces) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const placeCount = places.filter(place => !getCoordinates(place)).length;

  if (placeCount === 0) {
    return null;
  }
  return (
    <Touchable
      onPress={() => navigation.navigate('UnpinnedPlaces', { year })}
      style={[styles.button, { backgroundColor: colors.elevated }]}
    >
      <AppText
        variant="captionStrong"
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {formatCount(placeCount, 'place')} not on map
      </AppText>
      <Icon icon={faChevronRight} size={11} color="text" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.full,
    boxShadow: FLOATING_SHADOW,
  },
  label: { flexShrink: 1 },
});
