import { faFileCircleExclamation } from '@fortawesome/free-solid-svg-icons/faFileCircleExclamation';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScrollScreen } from '../../components/ScrollScreen';
import { BackupError } from '../../export/backup/BackupError';
import {
  describeProblem,
  type ProblemDescription,
} from '../../export/backup/describeProblem';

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

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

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
