import { DeletedState } from '../../components/DeletedState';
import { QueryView } from '../../components/QueryView';
import { useInitialPlace } from '../../hooks/usePlaces';
import type { ScreenProps } from '../../navigation/types';
import { EditPlaceForm } from './EditPlaceForm';

export function EditPlaceScreen({ route }: ScreenProps<'EditPlace'>) {
  const { placeId, pickedPlace } = route.params;
  const query = useInitialPlace(placeId);
  return (
    <QueryView query={query}>
      {place =>
        place === null ? (
          <DeletedState recordName="place" />
        ) : (
          <EditPlaceForm place={place} pickedPlace={pickedPlace} />
        )
      }
    </QueryView>
  );
}
