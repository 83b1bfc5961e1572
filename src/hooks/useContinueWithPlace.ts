import { useNavigation } from '@react-navigation/native';
import { useDatabase } from '../contexts/DatabaseContext';
import { useServices } from '../contexts/ServicesContext';
import { listPlacesNamed } from '../db/repositories/place.repository';
import {
  findDuplicate,
  formatFullAddress,
  formatVisitCount,
  getCoordinates,
} from '../domain/places';
import { joinCaption } from '../domain/text';
import type { PlaceInput, VisitPlace } from '../domain/types';
import { useFailureAlert } from './useFailureAlert';

/**
 * Returns a function that opens the visit form for a newly entered place,
 * after offering an existing place that it duplicates.
 */
export function useContinueWithPlace(): (place: PlaceInput) => Promise<void> {
  const navigation = useNavigation();
  const database = useDatabase();
  const { alerts } = useServices();
  const showFailureAlert = useFailureAlert();

  async function resolvePlace(place: PlaceInput): Promise<VisitPlace | null> {
    const duplicate = findDuplicate(
      place,
      await listPlacesNamed(database, place.name),
    );
    if (!duplicate) {
      return { kind: 'new', place };
    }
    const caption = joinCaption([
      formatFullAddress(duplicate),
      formatVisitCount(duplicate.visitCount),
    ]);
    const actionId = await alerts.showAlert({
      title: 'Use existing place?',
      message: `${duplicate.name} is already in your log.\n${caption}`,
      actions: [
        { id: 'new', label: 'Add as new' },
        { id: 'existing', label: 'Use existing' },
      ],
      dismissLabel: 'Cancel',
    });
    if (actionId === 'existing') {
      const pin = getCoordinates(place) ?? undefined;
      return { kind: 'existing', placeId: duplicate.id, pin };
    }
    return actionId === 'new' ? { kind: 'new', place } : null;
  }

  return async input => {
    try {
      const place = await resolvePlace(input);
      if (place) {
        navigation.navigate('NewVisit', { place });
      }
    } catch {
      showFailureAlert('Couldn’t check your places');
    }
  };
}
