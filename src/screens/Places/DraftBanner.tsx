import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { SPACING } from '../../constants/theme.constants';
import { useToday } from '../../contexts/TodayContext';
import { formatRelativeDate } from '../../domain/dates';
import { joinCaption } from '../../domain/text';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useDeleteDraft, useDraft } from '../../hooks/useDraft';
import { useFailureAlert } from '../../hooks/useFailureAlert';
import { useFontScale } from '../../hooks/useFontScale';
import { useStartVisit } from '../../hooks/useStartVisit';

/** With less room than this, the buttons wrap below the text. */
const MIN_TEXT_WIDTH = 120;

/** Offers the unsaved visit, if there is one. */
export function DraftBanner() {
  const { data: draft } = useDraft();
  const { resumeDraft } = useStartVisit();
  const { mutate: deleteDraft } = useDeleteDraft();
  const requestConfirmation = useConfirmation();
  const showFailureAlert = useFailureAlert();
  const today = useToday();
  const fontScale = useFontScale();

  async function confirmDiscarding() {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this visit?',
      message: 'It hasn’t been saved. This can’t be undone.',
      confirmLabel: 'Discard',
    });
    if (isConfirmed) {
      deleteDraft(undefined, {
        onError: () => showFailureAlert('Couldn’t discard this visit'),
      });
    }
  }

  if (!draft) {
    return null;
  }
  return (
    <Card color="accentSoft" style={styles.banner}>
      <View style={[styles.text, { minWidth: MIN_TEXT_WIDTH * fontScale }]}>
        <AppText variant="title">Unfinished visit</AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={2}>
          {joinCaption([
            draft.placeName,
            formatRelativeDate(draft.values.date, today),
          ])}
        </AppText>
      </View>
      <Button label="Resume" isCompact onPress={() => resumeDraft(draft)} />
      <IconButton
        icon={faXmark}
        size={16}
        label="Discard unfinished visit"
        onPress={confirmDiscarding}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.sm,
    alignItems: 'center',

    paddingVertical: SPACING.md,
    paddingRight: 0,
  },
  text: { flex: 1, marginRight: SPACING.sm },
});
