import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SPACING } from '../../constants/theme.constants';
import { formatRelativeDate } from '../../domain/dates';
import { joinCaption } from '../../domain/text';
import { useDraft } from '../../hooks/useDraft';
import { useStartVisit } from '../../hooks/useStartVisit';

/** Offers the unsaved visit, if there is one. */
export function DraftBanner() {
  const { data: draft } = useDraft();
  const { resumeDraft } = useStartVisit();
  if (!draft) {
    return null;
  }
  return (
    <Card color="accentSoft" style={styles.banner}>
      <View style={styles.text}>
        <AppText variant="title">Unfinished visit</AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={2}>
          {joinCaption([
            draft.placeName,
            formatRelativeDate(draft.values.date),
          ])}
        </AppText>
      </View>
      <Button label="Resume" isCompact onPress={() => resumeDraft(draft)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingRight: SPACING.md,
  },
  text: { flex: 1 },
});
