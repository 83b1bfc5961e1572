import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DeletedState } from '../../components/DeletedState';
import { HeaderActions, HeaderButton } from '../../components/HeaderActions';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { ScoreSummary } from '../../components/ScoreSummary';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SectionTitle } from '../../components/Titles';
import { calculateAverageScores } from '../../domain/scores';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useFailureAlert } from '../../hooks/useFailureAlert';
import { useDeleteVisit, useVisit } from '../../hooks/useVisits';
import type { ScreenProps } from '../../navigation/types';
import { DishScoreCard } from './DishScoreCard';
import { VisitHeading } from './VisitHeading';

export function VisitDetailScreen({
  navigation,
  route,
}: ScreenProps<'VisitDetail'>) {
  const { visitId } = route.params;
  const query = useVisit(visitId);
  const { mutate: deleteVisit } = useDeleteVisit();
  const requestConfirmation = useConfirmation();
  const showFailureAlert = useFailureAlert();

  function openEditor() {
    navigation.navigate('EditVisit', { visitId });
  }

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this visit?',
      message:
        'Its dishes and notes will be deleted too. This can’t be undone.',
      confirmLabel: 'Delete',
    });
    if (isConfirmed) {
      deleteVisit(visitId, {
        onSuccess: () => navigation.goBack(),
        onError: () => showFailureAlert('Couldn’t delete this visit'),
      });
    }
  }

  return (
    <QueryView query={query}>
      {visit =>
        visit === null ? (
          <DeletedState recordName="visit" />
        ) : (
          <ScrollScreen>
            <HeaderActions>
              <IconButton
                icon={faTrashCan}
                label="Delete visit"
                onPress={confirmDeletion}
              />
              <HeaderButton label="Edit" onPress={openEditor} />
            </HeaderActions>
            <VisitHeading visit={visit} />
            <Card>
              <ScoreSummary scores={calculateAverageScores(visit.dishes)} />
            </Card>
            {visit.notes !== null && (
              <>
                <SectionTitle>Notes</SectionTitle>
                <AppText variant="paragraph" selectable>
                  {visit.notes}
                </AppText>
              </>
            )}
            <SectionTitle>Dishes</SectionTitle>
            {visit.dishes.map(dish => (
              <DishScoreCard key={dish.id} dish={dish} />
            ))}
            {visit.dishes.length === 0 && (
              <>
                <AppText color="textMuted">
                  No dishes were scored, so this visit doesn’t affect your
                  averages.
                </AppText>
                <Button
                  label="Add dishes"
                  variant="secondary"
                  onPress={openEditor}
                />
              </>
            )}
          </ScrollScreen>
        )
      }
    </QueryView>
  );
}
