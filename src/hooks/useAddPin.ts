import { useNavigation } from '@react-navigation/native';
import { pick } from 'es-toolkit/object';
import type { PlaceSummary } from '../domain/types';

/** Returns a function that opens Pick on map to give a saved place its pin. */
export function useAddPin(): (place: PlaceSummary) => void {
  const navigation = useNavigation();
  return place =>
    navigation.navigate('PickOnMap', {
      purpose: 'addPin',
      placeId: place.id,
      place: pick(place, [
        'name',
        'address',
        'locality',
        'latitude',
        'longitude',
      ]),
    });
}
