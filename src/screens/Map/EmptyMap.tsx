import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faMapLocationDot } from '@fortawesome/free-solid-svg-icons/faMapLocationDot';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FLOATING_SHADOW } from '../../constants/theme.constants';
import type { MapPlaces } from '../../domain/clusters';
import { useVisitYears } from '../../hooks/useLog';
import { MapBackdrop } from './MapBackdrop';

interface EmptyMapProps extends MapPlaces {
  onSelectYear: (year: number) => void;
}

/** Replaces the map when none of `places` has a pin. */
export function EmptyMap({ year, places, onSelectYear }: EmptyMapProps) {
  const navigation = useNavigation();
  const latestYear = useVisitYears().data?.[0];

  return (
    <MapBackdrop>
      <Card color="elevated" style={styles.card}>
        {places.length > 0 ? (
          <EmptyState
            icon={faLocationDot}
            title="No pins yet"
            message="Drop a pin for each place to see it here."
          >
            <Button
              label="Add pins"
              variant="secondary"
              onPress={() => navigation.navigate('UnpinnedPlaces', { year })}
            />
          </EmptyState>
        ) : (
          <EmptyState
            icon={faMapLocationDot}
            title={year === null ? 'No visits yet' : 'No visits in this year'}
            message="Log a visit to pin its place here."
          >
            {latestYear !== undefined && (
              <Button
                label={`See ${latestYear}`}
                variant="secondary"
                onPress={() => onSelectYear(latestYear)}
              />
            )}
          </EmptyState>
        )}
      </Card>
    </MapBackdrop>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '100%',
    maxWidth: 400,
    padding: 0,
    boxShadow: FLOATING_SHADOW,
  },
});
