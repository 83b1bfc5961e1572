import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDatabase } from '../../../contexts/DatabaseContext';
import { previewRestore } from '../../../db/repositories/backup.repository';
import type { MergeSummary } from '../../../export/backup/planMerge';
import { readBackup, type Backup } from '../../../export/backup/readBackup';
import type { PickedFile } from '../../../services/file.service';
import { useProgress } from './useProgress';

export interface CheckedBackup extends Backup {
  fileName: string;
  summary: MergeSummary;
}

/** Validates `initialFile`, and each file passed to `checkFile`, and compares it with the log. */
export function useBackupCheck(initialFile: PickedFile) {
  const database = useDatabase();
  const { fraction, reportProgress } = useProgress();
  const { mutate, data, error } = useMutation({
    async mutationFn(file: PickedFile): Promise<CheckedBackup> {
      await reportProgress(0);
      const backup = await readBackup(file, reportProgress);
      const summary = await previewRestore(database, backup.log);
      return { ...backup, fileName: file.name, summary };
    },
  });

  useEffect(() => mutate(initialFile), [mutate, initialFile]);

  return { backup: data, error, fraction, checkFile: mutate };
}
