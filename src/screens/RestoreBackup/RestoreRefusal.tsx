import { faFileCircleExclamation } from '@fortawesome/free-solid-svg-icons/faFileCircleExclamation';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScrollScreen } from '../../components/ScrollScreen';
import { BackupError } from '../../export/backup/BackupError';
import {
  describeProblem,
  type ProblemDescription,
} from '../../export/backup/describeProblem';
import { useAnnouncement } from '../../hooks/useAnnouncement';

const UNEXPECTED_PROBLEM: ProblemDescription = {
  title: 'Couldn’t check this backup',
  message: 'Choose the file again, or restart Platenote.',
};

interface RestoreRefusalProps {
  error: Error;
  onChooseFile: () => void;
}

export function RestoreRefusal({ error, onChooseFile }: RestoreRefusalProps) {
  const { title, message } =
    error instanceof BackupError
      ? describeProblem(error.problem)
      : UNEXPECTED_PROBLEM;

  useAnnouncement(title);

  return (
    <ScrollScreen
      footer={<Button label="Choose another file" onPress={onChooseFile} />}
    >
      <EmptyState
        icon={faFileCircleExclamation}
        title={title}
        message={message}
      >
        <AppText variant="bodyStrong" isCentered>
          Your log hasn’t changed.
        </AppText>
      </EmptyState>
    </ScrollScreen>
  );
}
