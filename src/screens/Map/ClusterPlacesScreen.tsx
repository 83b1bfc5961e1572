import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PlaceRow } from '../../components/PlaceRow';
import { QueryView } from '../../components/QueryView';
import { RowList } from '../../components/RowList';
import type { ScreenProps } from '../../navigation/types';
import { useYearSummaries } from './hooks/useMapPlaces';

/** Lists places so close together that no zoom level separates their pins. */
export function ClusterPlacesScreen({
  navigation,
  route,
}: ScreenProps<'ClusterPlaces'>) {
  const query = useYearSummaries(route.params.year, route.params.placeIds);

  return (
    <QueryView query={query}>
      {places => (
        <RowList
          data={places}
          keyExtractor={place => place.id}
          renderRow={place => (
            <PlaceRow
              place={place}
              onPress={() =>
                navigation.navigate('PlaceDetail', { placeId: place.id })
              }
            />
          )}
          ListEmptyComponent={
            <EmptyState
              icon={faLocationDot}
              title="No places here"
              message="These places have been deleted."
            >
              <Button label="Back to map" onPress={navigation.goBack} />
            </EmptyState>
          }
        />
      )}
    </QueryView>
  );
}
