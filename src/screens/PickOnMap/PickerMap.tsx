import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { Keyboard, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { layoutStyles } from '../../components/layoutStyles';
import { MapOfflineNotice } from '../../components/MapOfflineNotice';
import {
  FLOATING_SHADOW,
  RADII,
  SPACING,
} from '../../constants/theme.constants';
import { useServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../contexts/ThemeContext';
import type { Coordinates, MapRegion } from '../../domain/types';
import type { MapMarker } from '../../services/map.service';
import { usePickerCamera } from './hooks/usePickerCamera';
import type { LookupStatus } from './hooks/usePinSuggestions';
import { PickerHint } from './PickerHint';

/** The map continues under the rounded corners of the form. */
const FORM_OVERLAP = RADII.card;
const MAP_PADDING = { top: 0, bottom: FORM_OVERLAP };

interface PickerMapProps {
  initialRegion: MapRegion;
  pin: Coordinates | null;
  lookupStatus: LookupStatus;
  onDropPin: (pin: Coordinates, name?: string) => void;
}

export function PickerMap({
  initialRegion,
  pin,
  lookupStatus,
  onDropPin,
}: PickerMapProps) {
  const { MapView, haptics } = useServices();
  const { colors, colorScheme } = useTheme();
  const camera = usePickerCamera(initialRegion, pin !== null);
  const markers: MapMarker[] = pin
    ? [
        {
          id: 'pin',
          kind: 'pin',
          coordinates: pin,
          accessibilityLabel: 'Dropped pin',
        },
      ]
    : [];

  function dropPin(coordinates: Coordinates, name?: string) {
    camera.cancelCentering();
    Keyboard.dismiss();
    haptics.playFeedback('impact');
    onDropPin(coordinates, name);
  }

  return (
    <View style={styles.container}>
      <MapView
        {...camera.mapProps}
        accessibilityLabel="Map"
        colorScheme={colorScheme}
        isInteractive
        padding={MAP_PADDING}
        markers={markers}
        onPress={dropPin}
        onPinDragEnd={dropPin}
      />
      <View style={[layoutStyles.column, styles.notices]}>
        <PickerHint
          locationStatus={camera.locationStatus}
          lookupStatus={lookupStatus}
          hasPin={pin !== null}
        />
        <MapOfflineNotice
          isFloating
          message="You can still drop a pin and type the name."
        />
      </View>
      <View style={[styles.buttons, { backgroundColor: colors.elevated }]}>
        {camera.locationStatus !== 'denied' && (
          <IconButton
            icon={faLocationArrow}
            color="accent"
            label="Show my location"
            isDisabled={camera.locationStatus === 'locating'}
            onPress={camera.locateDevice}
          />
        )}
        <IconButton
          icon={faLocationDot}
          color="accent"
          label="Drop a pin in the middle"
          onPress={() => dropPin(camera.getCenter())}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    justifyContent: 'space-between',
    minHeight: 3 * FORM_OVERLAP,
    marginBottom: -FORM_OVERLAP,
    overflow: 'hidden',
  },
  notices: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    pointerEvents: 'none',
  },
  // Raised above the provider's attribution, which sits along the bottom edge.
  buttons: {
    alignSelf: 'flex-end',
    marginRight: SPACING.lg,
    marginBottom: FORM_OVERLAP + SPACING.xxl,
    borderRadius: RADII.full,
    boxShadow: FLOATING_SHADOW,
  },
});
