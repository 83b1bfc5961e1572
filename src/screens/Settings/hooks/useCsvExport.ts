import { useMutation } from '@tanstack/react-query';
import { useDatabase } from '../../../contexts/DatabaseContext';
import { useServices } from '../../../contexts/ServicesContext';
import { readLog } from '../../../db/repositories/log.repository';
import { createCsvFile } from '../../../export/csv/createCsvFile';
import { useFailureAlert } from '../../../hooks/useFailureAlert';
import { useSingleFlight } from '../../../hooks/useSingleFlight';

export function useCsvExport() {
  const database = useDatabase();
  const { files, sharing } = useServices();
  const showFailureAlert = useFailureAlert();
  const { mutateAsync: shareCsv, isPending } = useMutation({
    async mutationFn() {
      const file = createCsvFile(await readLog(database), new Date());
      await sharing.shareFile(await files.writeCacheFile(file), file.mimeType);
    },
  });

  const exportCsv = useSingleFlight(() =>
    shareCsv().catch(() => showFailureAlert('Couldn’t export the spreadsheet')),
  );

  return { exportCsv, isExporting: isPending };
}
