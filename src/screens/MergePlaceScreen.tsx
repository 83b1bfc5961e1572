import { AppText } from '../components/AppText';
import { DeletedState } from '../components/DeletedState';
import { PlacePicker } from '../components/PlacePicker';
import { QueryView } from '../components/QueryView';
import { ScreenTitle } from '../components/Titles';
import { formatCount } from '../domain/text';
import type { PlaceSummary } from '../domain/types';
import { useConfirmation } from '../hooks/useConfirmation';
import { useFailureAlert } from '../hooks/useFailureAlert';
import { useInitialPlace, useMergePlace } from '../hooks/usePlaces';
import type { ScreenProps } from '../navigation/types';

export function MergePlaceScreen({
  navigation,
  route,
}: ScreenProps<'MergePlace'>) {
  const { placeId } = route.params;
  const query = useInitialPlace(placeId);
  const { mutate: mergeInto } = useMergePlace(placeId);
  const requestConfirmation = useConfirmation();
  const showFailureAlert = useFailureAlert();

  function openPlace(targetId: string) {
    navigation.popToTop();
    navigation.navigate('PlaceDetail', { placeId: targetId });
  }

  async function confirmMerge(source: PlaceSummary, target: PlaceSummary) {
    const visitCount = formatCount(
      source.visitCount + target.visitCount,
      'visit',
    );
    const isConfirmed = await requestConfirmation({
      title: `Merge into ${target.name}?`,
      message: `${target.name} will have ${visitCount}, and ${source.name} will be removed. This can’t be undone.`,
      confirmLabel: 'Merge',
    });
    if (isConfirmed) {
      mergeInto(target.id, {
        onSuccess: () => openPlace(target.id),
        onError: () => showFailureAlert('Couldn’t merge these places'),
      });
    }
  }

  return (
    <QueryView query={query}>
      {source =>
        source === null ? (
          <DeletedState recordName="place" />
        ) : (
          <PlacePicker
            excludedPlaceId={placeId}
            emptyMessage="You have no other place to merge into."
            onSelect={target => confirmMerge(source, target)}
            header={
              <>
                <ScreenTitle>Which place stays?</ScreenTitle>
                <AppText color="textMuted">
                  Every visit to {source.name} moves to the place you choose.
                </AppText>
              </>
            }
          />
        )
      }
    </QueryView>
  );
}
