import { useNavigation } from '@react-navigation/native';
import { useDatabase } from '../contexts/DatabaseContext';
import { useServices } from '../contexts/ServicesContext';
import {
  getDraft,
  type DraftSummary,
} from '../db/repositories/draft.repository';
import { useDeleteDraft } from './useDraft';
import { useFailureAlert } from './useFailureAlert';
import { useSingleFlight } from './useSingleFlight';
import { useVisitGate } from './useVisitGate';

/** The only ways into a new visit. Both run the free-plan gate first. */
export function useStartVisit() {
  const navigation = useNavigation();
  const database = useDatabase();
  const { alerts } = useServices();
  const ensureVisitAllowed = useVisitGate();
  const { mutateAsync: deleteDraft } = useDeleteDraft();
  const showFailureAlert = useFailureAlert();

  function openDraft({ place, placeName }: DraftSummary) {
    if (placeName === null) {
      navigation.navigate('ChoosePlace', { isDraftPlaceDeleted: true });
    } else {
      navigation.navigate('NewVisit', { place });
    }
  }

  function openNewVisit(placeId: string | undefined) {
    if (placeId === undefined) {
      navigation.navigate('ChoosePlace');
    } else {
      navigation.navigate('NewVisit', { place: { kind: 'existing', placeId } });
    }
  }

  async function openDraftOrNewVisit(placeId: string | undefined) {
    const draft = await getDraft(database);
    if (!draft) {
      openNewVisit(placeId);
      return;
    }
    const actionId = await alerts.showAlert({
      title: 'Resume your unfinished visit?',
      message: draft.placeName
        ? `You haven’t saved your visit to ${draft.placeName}.`
        : 'You haven’t saved your last visit.',
      actions: [
        { id: 'discard', label: 'Discard', isDestructive: true },
        { id: 'resume', label: 'Resume' },
      ],
      dismissLabel: 'Cancel',
    });
    if (actionId === 'resume') {
      openDraft(draft);
    } else if (actionId === 'discard') {
      await deleteDraft();
      openNewVisit(placeId);
    }
  }

  const runGated = useSingleFlight(async (open: () => void | Promise<void>) => {
    try {
      if (await ensureVisitAllowed()) {
        await open();
      }
    } catch {
      showFailureAlert('Couldn’t start a visit');
    }
  });

  return {
    startVisit: (placeId?: string) =>
      runGated(() => openDraftOrNewVisit(placeId)),
    resumeDraft: (draft: DraftSummary) => runGated(() => openDraft(draft)),
  };
}
