import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../constants/theme.constants';
import { useServices } from '../contexts/ServicesContext';
import { useTheme } from '../contexts/ThemeContext';
import { getCoordinates, getStreetRegion } from '../domain/places';
import type { PlaceSummary } from '../domain/types';
import { useAddPin } from '../hooks/useAddPin';
import { Card } from './Card';
import { MapOfflineNotice } from './MapOfflineNotice';
import { MenuRow } from './MenuRow';

/** Shows where `place` is, or offers to pin it. */
export function PlaceMiniMap({ place }: { place: PlaceSummary }) {
  const { MapView } = useServices();
  const { colors, colorScheme } = useTheme();
  const addPin = useAddPin();
  const pin = getCoordinates(place);

  if (!pin) {
    return (
      <Card hasRows>
        <MenuRow
          icon={faLocationDot}
          label="Add a pin"
          detail="This place isn’t on the map yet"
          onPress={() => addPin(place)}
        />
      </Card>
    );
  }
  return (
    <View style={styles.container}>
      <View style={[styles.map, { backgroundColor: colors.surface }]}>
        <MapView
          // The map reads `initialRegion` once, so a moved pin remounts it.
          key={`${pin.latitude},${pin.longitude}`}
          accessibilityLabel={`Map of ${place.name}`}
          colorScheme={colorScheme}
          initialRegion={getStreetRegion(pin)}
          isInteractive={false}
          markers={[
            {
              id: place.id,
              kind: 'place',
              coordinates: pin,
              accessibilityLabel: 'Pin',
            },
          ]}
        />
      </View>
      <MapOfflineNotice />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  map: { height: 132, borderRadius: RADII.card, overflow: 'hidden' },
});
