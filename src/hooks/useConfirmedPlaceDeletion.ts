import { formatCount } from '../domain/text';
import type { PlaceSummary } from '../domain/types';
import { useConfirmation } from './useConfirmation';
import { useFailureAlert } from './useFailureAlert';
import { useDeletePlace } from './usePlaces';

/** Returns a function that asks for confirmation, deletes `place` and then calls `onDeleted`. */
export function useConfirmedPlaceDeletion(onDeleted?: () => void) {
  const requestConfirmation = useConfirmation();
  const showFailureAlert = useFailureAlert();
  const { mutate: deletePlace } = useDeletePlace();

  return async (place: PlaceSummary) => {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${place.name}?`,
      message:
        place.visitCount === 0
          ? 'This can’t be undone.'
          : `Its ${formatCount(place.visitCount, 'visit')} will be deleted too. This can’t be undone.`,
      confirmLabel: 'Delete',
    });
    if (isConfirmed) {
      deletePlace(place.id, {
        onSuccess: onDeleted,
        onError: () => showFailureAlert('Couldn’t delete this place'),
      });
    }
  };
}
