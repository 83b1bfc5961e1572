import { DeletedState } from '../../components/DeletedState';
import { QueryView } from '../../components/QueryView';
import type { ScreenProps } from '../../navigation/types';
import { useInitialNewVisit } from './hooks/useInitialValues';
import { NewVisitForm } from './NewVisitForm';

export function NewVisitScreen({ route }: ScreenProps<'NewVisit'>) {
  const { place } = route.params;
  const query = useInitialNewVisit(place);
  return (
    <QueryView query={query}>
      {({ placeName, draftValues }) =>
        placeName === null ? (
          <DeletedState recordName="place" />
        ) : (
          <NewVisitForm
            place={place}
            placeName={placeName}
            draftValues={draftValues}
          />
        )
      }
    </QueryView>
  );
}
