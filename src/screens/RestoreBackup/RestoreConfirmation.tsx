import { Button } from '../../components/Button';
import { ErrorMessage } from '../../components/ErrorMessage';
import { ScrollScreen } from '../../components/ScrollScreen';
import type { CheckedBackup } from './hooks/useBackupCheck';
import { useRestore } from './hooks/useRestore';
import { ProgressBar } from './ProgressBar';
import { RestoreResult } from './RestoreResult';
import { RestoreSummary } from './RestoreSummary';

const FAILURE_MESSAGE =
  'The restore didn’t finish, and your log hasn’t changed. Check that your phone has free storage, then try again.';

/** Asks the user to confirm `backup`, then restores it and reports the result. */
export function RestoreConfirmation({ backup }: { backup: CheckedBackup }) {
  const { startRestore, isRestoring, fraction, result, hasFailed } = useRestore(
    backup.log,
  );

  if (result) {
    return <RestoreResult summary={result} />;
  }
  const footer = isRestoring ? (
    <ProgressBar label="Restoring. Keep the app open." fraction={fraction} />
  ) : (
    <>
      <ErrorMessage message={hasFailed ? FAILURE_MESSAGE : undefined} />
      <Button label="Restore" onPress={startRestore} />
    </>
  );
  return (
    <ScrollScreen footer={footer}>
      <RestoreSummary backup={backup} />
    </ScrollScreen>
  );
}
