import { useServices } from '../../../contexts/ServicesContext';
import {
  getBackupStatus,
  recordBackup,
} from '../../../db/repositories/backup.repository';
import { readLog } from '../../../db/repositories/log.repository';
import { formatCount } from '../../../domain/text';
import { BackupError } from '../../../export/backup/BackupError';
import { createBackupFile } from '../../../export/backup/createBackupFile';
import { MAX_BACKUP_MEGABYTES } from '../../../export/backup/format';
import { useLogMutation, useLogQuery } from '../../../hooks/useLogQuery';
import { useSingleFlight } from '../../../hooks/useSingleFlight';
import type { PickedDirectory } from '../../../services/file.service';

export function useBackupStatus() {
  return useLogQuery(['backupStatus'], getBackupStatus);
}

function describeFailure(error: unknown): string {
  return error instanceof BackupError
    ? `Your log is over the ${MAX_BACKUP_MEGABYTES} MB that a backup can hold. You can still export it as a spreadsheet.`
    : 'Choose another folder, or check that there’s enough free storage, then try again.';
}

export function useSaveBackup() {
  const { alerts, files, haptics } = useServices();
  const { mutateAsync: writeBackup, isPending } = useLogMutation(
    async (database, directory: PickedDirectory) => {
      // Taken before the read, so that any later edit counts as newer than the backup.
      const exportedAt = new Date();
      const log = await readLog(database);
      const fileName = await directory.createFile(
        createBackupFile(log, exportedAt),
      );
      await recordBackup(database, exportedAt.toISOString());
      return { fileName, visitCount: log.visits.length };
    },
  );

  const saveBackup = useSingleFlight(async () => {
    try {
      const directory = await files.pickDirectory();
      if (!directory) {
        return;
      }
      const { fileName, visitCount } = await writeBackup(directory);
      haptics.playFeedback('success');
      alerts.showAlert({
        title: 'Backup saved',
        message: `${fileName} holds ${formatCount(visitCount, 'visit')}. Keep a copy somewhere other than this phone.`,
        dismissLabel: 'OK',
      });
    } catch (error) {
      alerts.showAlert({
        title: 'Couldn’t save the backup',
        message: describeFailure(error),
        dismissLabel: 'OK',
      });
    }
  });

  return { saveBackup, isSaving: isPending };
}
