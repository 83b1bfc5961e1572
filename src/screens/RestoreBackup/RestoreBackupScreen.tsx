import { hasChanges } from '../../export/backup/planMerge';
import { usePickFile } from '../../hooks/usePickFile';
import { useInitialBackupFile } from '../../hooks/useStartRestore';
import { CheckProgress } from './CheckProgress';
import { useBackupCheck } from './hooks/useBackupCheck';
import { RestoreConfirmation } from './RestoreConfirmation';
import { RestoreRefusal } from './RestoreRefusal';
import { RestoreResult } from './RestoreResult';

export function RestoreBackupScreen() {
  const initialFile = useInitialBackupFile();
  const { backup, error, fraction, checkFile } = useBackupCheck(initialFile);
  const chooseFile = usePickFile(checkFile);

  if (error) {
    return <RestoreRefusal error={error} onChooseFile={chooseFile} />;
  }
  if (!backup) {
    return <CheckProgress fraction={fraction} />;
  }
  return hasChanges(backup.summary) ? (
    <RestoreConfirmation backup={backup} />
  ) : (
    <RestoreResult summary={backup.summary} />
  );
}
