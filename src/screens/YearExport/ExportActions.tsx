import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faMapLocationDot } from '@fortawesome/free-solid-svg-icons/faMapLocationDot';
import { faPrint } from '@fortawesome/free-solid-svg-icons/faPrint';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { SPACING } from '../../constants/theme.constants';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ExportProgress, ExportTarget } from './hooks/useYearExport';

const STEP_LABELS: Record<ExportProgress['step'], string> = {
  snapshot: 'Capturing the map…',
  pdf: 'Laying out the pages…',
};

const MAP_OMITTED_TITLE = 'This PDF has no map.';

interface ExportActionsProps {
  progress: ExportProgress | null;
  /** True after an export whose snapshot was unavailable. */
  isMapOmitted: boolean;
  isDisabled: boolean;
  onExport: (target: ExportTarget) => void;
}

export function ExportActions({
  progress,
  isMapOmitted,
  isDisabled,
  onExport,
}: ExportActionsProps) {
  useAnnouncement(progress && STEP_LABELS[progress.step]);
  useAnnouncement(isMapOmitted ? MAP_OMITTED_TITLE : null);
  return (
    <>
      {isMapOmitted && (
        <Notice
          icon={faMapLocationDot}
          title={MAP_OMITTED_TITLE}
          message="Check your connection, then export again to include it."
        />
      )}
      {progress && (
        <AppText role="status" variant="caption" color="textMuted" isCentered>
          {STEP_LABELS[progress.step]}
        </AppText>
      )}
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          icon={faPrint}
          label="Print"
          isBusy={progress?.target === 'print'}
          isDisabled={isDisabled || progress?.target === 'share'}
          onPress={() => onExport('print')}
          style={styles.print}
        />
        <Button
          icon={faArrowUpFromBracket}
          label="Export PDF"
          isBusy={progress?.target === 'share'}
          isDisabled={isDisabled || progress?.target === 'print'}
          onPress={() => onExport('share')}
          style={styles.share}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  print: { flexGrow: 1, paddingHorizontal: SPACING.lg },
  share: { flexGrow: 3, paddingHorizontal: SPACING.lg },
});
