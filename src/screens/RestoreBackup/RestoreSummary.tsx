import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { faFileLines } from '@fortawesome/free-solid-svg-icons/faFileLines';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { layoutStyles } from '../../components/layoutStyles';
import { Notice } from '../../components/Notice';
import { SectionTitle } from '../../components/Titles';
import { FREE_VISIT_LIMIT } from '../../constants/limits.constants';
import { SPACING } from '../../constants/theme.constants';
import { useEntitlement } from '../../contexts/EntitlementContext';
import { formatFullDate, toCalendarDate } from '../../domain/dates';
import { formatCount, joinCaption } from '../../domain/text';
import type { MergeCounts } from '../../export/backup/planMerge';
import type { CheckedBackup } from './hooks/useBackupCheck';
import { MergeCountsCard } from './MergeCountsCard';

function describePlaceChanges({ added, replaced }: MergeCounts): string {
  return joinCaption([
    added > 0 ? `${formatCount(added, 'place')} to add` : null,
    replaced > 0 ? `${formatCount(replaced, 'place')} to update` : null,
  ]);
}

/** Shows what the file holds, and what restoring it will do. */
export function RestoreSummary({ backup }: { backup: CheckedBackup }) {
  const { isPro } = useEntitlement();
  const { fileName, exportedAt, log, summary } = backup;
  const placeChanges = describePlaceChanges(summary.places);
  return (
    <>
      <Card style={styles.file}>
        <IconTile icon={faFileLines} size={44} />
        <View style={layoutStyles.fill}>
          <AppText variant="title">
            {formatFullDate(toCalendarDate(new Date(exportedAt)))}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {joinCaption([
              formatCount(log.places.length, 'place'),
              formatCount(log.visits.length, 'visit'),
            ])}
          </AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={2}>
            {fileName}
          </AppText>
        </View>
      </Card>
      <SectionTitle>What will change</SectionTitle>
      <MergeCountsCard visitCounts={summary.visits} stage="planned" />
      {!isPro && (
        <Notice
          icon={faCircleInfo}
          title="You’re on the free plan."
          message={`Restored visits count towards its limit of ${FREE_VISIT_LIMIT}. All stay editable.`}
        />
      )}
      <Notice
        icon={faClockRotateLeft}
        title="Deleted visits return"
        message="if they’re in this backup. Visits that aren’t in it stay as they are."
      />
      {placeChanges !== '' && (
        <Notice icon={faLocationDot} message={placeChanges} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  file: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginTop: SPACING.sm,
  },
});
