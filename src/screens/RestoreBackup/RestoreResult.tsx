import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScrollScreen } from '../../components/ScrollScreen';
import { formatCount } from '../../domain/text';
import { hasChanges, type MergeSummary } from '../../export/backup/planMerge';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { MergeCountsCard } from './MergeCountsCard';

function describeResult(summary: MergeSummary) {
  if (!hasChanges(summary)) {
    return {
      title: 'Nothing to restore',
      message: 'Your log already has everything in this backup.',
    };
  }
  const addedPlaceCount = summary.places.added;
  return {
    title: 'Backup restored',
    message:
      addedPlaceCount > 0
        ? `Your log is ready, with ${formatCount(addedPlaceCount, 'more place')}.`
        : 'Your log is ready.',
  };
}

export function RestoreResult({ summary }: { summary: MergeSummary }) {
  const navigation = useNavigation();
  const { title, message } = describeResult(summary);

  useAnnouncement(title);

  return (
    <ScrollScreen footer={<Button label="Done" onPress={navigation.goBack} />}>
      <EmptyState icon={faCheck} title={title} message={message} />
      <MergeCountsCard visitCounts={summary.visits} stage="completed" />
    </ScrollScreen>
  );
}
