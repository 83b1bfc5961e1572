import { useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit/predicate';
import { DeletedState } from '../../components/DeletedState';
import { QueryView } from '../../components/QueryView';
import { useServices } from '../../contexts/ServicesContext';
import type { Place, VisitInput, VisitWithDishes } from '../../domain/types';
import { omitUntouchedDishes, toVisitFormValues } from '../../domain/visitForm';
import { useDiscardGuard } from '../../hooks/useLeaveGuard';
import { useUpdateVisit } from '../../hooks/useVisits';
import type { ScreenProps } from '../../navigation/types';
import { useInitialVisit } from './hooks/useInitialValues';
import { useVisitForm } from './hooks/useVisitForm';
import { VisitForm } from './VisitForm';

export function EditVisitScreen({ route }: ScreenProps<'EditVisit'>) {
  const { visitId, chosenPlace } = route.params;
  const query = useInitialVisit(visitId);
  return (
    <QueryView query={query}>
      {visit =>
        visit === null ? (
          <DeletedState recordName="visit" />
        ) : (
          <EditVisitForm
            visit={visit}
            place={chosenPlace ?? { id: visit.placeId, name: visit.placeName }}
          />
        )
      }
    </QueryView>
  );
}

interface EditVisitFormProps {
  visit: VisitWithDishes;
  place: Pick<Place, 'id' | 'name'>;
}

function EditVisitForm({ visit, place }: EditVisitFormProps) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { mutateAsync: updateVisit } = useUpdateVisit(visit.id, place.id);
  const initialValues = toVisitFormValues(visit);
  const form = useVisitForm({
    initialValues,
    savedDate: visit.date,
    onSave: saveVisit,
  });
  const leaveScreen = useDiscardGuard(
    place.id !== visit.placeId ||
      !isEqual(omitUntouchedDishes(form.values), initialValues),
  );

  async function saveVisit(input: VisitInput) {
    await updateVisit(input);
    haptics.playFeedback('success');
    leaveScreen(navigation.goBack);
  }

  return (
    <VisitForm
      form={form}
      placeName={place.name}
      placeId={place.id}
      onChangePlace={() =>
        navigation.navigate('MoveVisit', {
          visitId: visit.id,
          placeId: place.id,
        })
      }
    />
  );
}
