import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faFileImport } from '@fortawesome/free-solid-svg-icons/faFileImport';
import { faTable } from '@fortawesome/free-solid-svg-icons/faTable';
import { Divider } from '../../components/Divider';
import { MenuRow } from '../../components/MenuRow';
import { useToday } from '../../contexts/TodayContext';
import type { BackupStatus } from '../../db/repositories/backup.repository';
import { formatRelativeDate, toCalendarDate } from '../../domain/dates';
import { formatCount, joinCaption } from '../../domain/text';
import type { CalendarDate } from '../../domain/types';
import { useLogCounts } from '../../hooks/useLog';
import { useStartRestore } from '../../hooks/useStartRestore';
import { useBackupStatus, useSaveBackup } from './hooks/useBackup';
import { useCsvExport } from './hooks/useCsvExport';

function describeBackupStatus(
  status: BackupStatus | null,
  today: CalendarDate,
): string {
  if (!status) {
    return 'No backup saved yet';
  }
  const { savedAt, newerVisitCount, hasRestoredSince } = status;
  const day = formatRelativeDate(
    toCalendarDate(new Date(savedAt)),
    today,
  ).replace(/^(Today|Yesterday)$/, word => word.toLowerCase());
  return joinCaption([
    `Last saved ${day}`,
    newerVisitCount > 0 ? formatCount(newerVisitCount, 'newer visit') : null,
    hasRestoredSince ? 'changed by a restore since' : null,
  ]);
}

function SaveBackupRow() {
  const isLogEmpty = useLogCounts().data?.placeCount === 0;
  const today = useToday();
  const status = useBackupStatus().data;
  const { saveBackup, isSaving } = useSaveBackup();

  function getDetail() {
    if (isSaving) {
      return 'Saving…';
    }
    if (isLogEmpty) {
      return 'Nothing to save yet';
    }
    return status === undefined
      ? undefined
      : describeBackupStatus(status, today);
  }

  return (
    <MenuRow
      icon={faArrowUpFromBracket}
      label="Save a backup"
      detail={getDetail()}
      onPress={saveBackup}
      isDisabled={isLogEmpty}
      isBusy={isSaving}
    />
  );
}

function ExportCsvRow() {
  const hasNoVisits = useLogCounts().data?.visitCount === 0;
  const { exportCsv, isExporting } = useCsvExport();
  return (
    <MenuRow
      icon={faTable}
      label="Export as a spreadsheet"
      detail={hasNoVisits ? 'No visits to export yet' : undefined}
      onPress={exportCsv}
      isDisabled={hasNoVisits}
      isBusy={isExporting}
    />
  );
}

/** Three rows of a `<Card hasRows>`. */
export function BackupRows() {
  const startRestore = useStartRestore();
  return (
    <>
      <SaveBackupRow />
      <Divider />
      <MenuRow
        icon={faFileImport}
        label="Restore a backup"
        onPress={startRestore}
      />
      <Divider />
      <ExportCsvRow />
    </>
  );
}
