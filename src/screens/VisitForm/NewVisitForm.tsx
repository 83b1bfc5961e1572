import { StackActions, useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit/predicate';
import { useMemo, useState } from 'react';
import { FreeVisitsNotice } from '../../components/FreeVisitsNotice';
import { useServices } from '../../contexts/ServicesContext';
import type { VisitInput, VisitPlace } from '../../domain/types';
import {
  createVisitFormValues,
  omitUntouchedDishes,
  type VisitFormValues,
} from '../../domain/visitForm';
import { useFailureAlert } from '../../hooks/useFailureAlert';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useVisitGate } from '../../hooks/useVisitGate';
import { useCreateVisit } from '../../hooks/useVisits';
import { closeNewVisitFlow } from '../../navigation/closeNewVisitFlow';
import { useDraftAutosave } from './hooks/useDraftAutosave';
import { useVisitForm } from './hooks/useVisitForm';
import { VisitForm } from './VisitForm';

interface NewVisitFormProps {
  place: VisitPlace;
  placeName: string;
  draftValues: VisitFormValues | null;
}

export function NewVisitForm({
  place,
  placeName,
  draftValues,
}: NewVisitFormProps) {
  const navigation = useNavigation();
  const { alerts, haptics } = useServices();
  const ensureVisitAllowed = useVisitGate();
  const showFailureAlert = useFailureAlert();
  const { mutateAsync: createVisit } = useCreateVisit(place);

  const [blankValues] = useState(createVisitFormValues);
  const form = useVisitForm({
    initialValues: draftValues ?? blankValues,
    savedDate: null,
    onSave: saveVisit,
  });
  const { values } = form;
  const draft = useMemo(
    () =>
      isEqual(omitUntouchedDishes(values), blankValues)
        ? null
        : { place, values },
    [blankValues, place, values],
  );
  const { runFinalWrite, keepDraft, discardDraft } = useDraftAutosave(draft);
  const leaveScreen = useLeaveGuard(draft !== null, confirmLeaving);

  async function saveVisit(input: VisitInput) {
    if (await ensureVisitAllowed()) {
      const visitId = await runFinalWrite(() => createVisit(input));
      haptics.playFeedback('success');
      leaveScreen(() => navigation.dispatch(closeNewVisitFlow(visitId)));
    }
  }

  async function confirmLeaving(continueLeaving: () => void) {
    const actionId = await alerts.showAlert({
      title: 'Leave this visit?',
      message:
        'It hasn’t been saved. You can keep it as a draft and finish it later.',
      actions: [
        { id: 'discard', label: 'Discard', isDestructive: true },
        { id: 'keep', label: 'Keep draft' },
      ],
      dismissLabel: 'Keep editing',
    });
    if (actionId === 'discard') {
      await leaveAfter(discardDraft, continueLeaving);
    } else if (actionId === 'keep') {
      await leaveAfter(keepDraft, () =>
        navigation.dispatch(closeNewVisitFlow(null)),
      );
    }
  }

  /** The form for the next chosen place starts from the stored draft. */
  function changePlace() {
    leaveAfter(keepDraft, () =>
      navigation.dispatch(StackActions.popTo('ChoosePlace')),
    );
  }

  async function leaveAfter(
    writeDraft: () => Promise<void>,
    navigate: () => void,
  ) {
    try {
      await writeDraft();
      leaveScreen(navigate);
    } catch {
      showFailureAlert('Couldn’t update your draft');
    }
  }

  return (
    <VisitForm
      form={form}
      placeName={placeName}
      placeId={place.kind === 'existing' ? place.placeId : null}
      onChangePlace={changePlace}
    >
      <FreeVisitsNotice />
    </VisitForm>
  );
}
