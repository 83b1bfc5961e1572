import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PlaceRow } from '../../components/PlaceRow';
import { QueryView } from '../../components/QueryView';
import { RowList } from '../../components/RowList';
import { SPACING } from '../../constants/theme.constants';
import { useAddPin } from '../../hooks/useAddPin';
import type { ScreenProps } from '../../navigation/types';
import { useUnpinnedPlaces } from './hooks/useMapPlaces';

export function UnpinnedPlacesScreen({
  navigation,
  route: {
    params: { year },
  },
}: ScreenProps<'UnpinnedPlaces'>) {
  const query = useUnpinnedPlaces(year);
  const addPin = useAddPin();
  const yearText = year === null ? '' : ` from ${year}`;

  return (
    <QueryView query={query}>
      {places =>
        places.length === 0 ? (
          <EmptyState
            icon={faCheck}
            title="All on the map"
            message={`Every place${yearText} has a pin.`}
          >
            <Button label="Back to map" onPress={navigation.goBack} />
          </EmptyState>
        ) : (
          <RowList
            data={places}
            keyExtractor={place => place.id}
            header={
              <AppText color="textMuted" style={styles.introduction}>
                Choose a place{yearText} to give it a pin.
              </AppText>
            }
            renderRow={place => (
              <PlaceRow
                place={place}
                onPress={() => addPin(place)}
                trailing={
                  <AppText variant="captionStrong" color="accent">
                    Add pin
                  </AppText>
                }
              />
            )}
          />
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingVertical: SPACING.sm },
});
