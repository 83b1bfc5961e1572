import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PlaceRow } from '../../components/PlaceRow';
import { QueryView } from '../../components/QueryView';
import { RowList } from '../../components/RowList';
import type { ScreenProps } from '../../navigation/types';
import { useMapPlaces } from './hooks/useMapPlaces';

/** Lists places so close together that no zoom level separates their pins. */
export function ClusterPlacesScreen({
  navigation,
  route,
}: ScreenProps<'ClusterPlaces'>) {
  const query = useMapPlaces(route.params.year);
  const placeIds = new Set(route.params.placeIds);

  return (
    <QueryView query={query}>
      {({ places }) => (
        <RowList
          data={places.filter(place => placeIds.has(place.id))}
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
              message="These places are no longer on this map."
            >
              <Button label="Back to map" onPress={navigation.goBack} />
            </EmptyState>
          }
        />
      )}
    </QueryView>
  );
}
