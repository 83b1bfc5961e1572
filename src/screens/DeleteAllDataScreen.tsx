import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { Divider } from '../components/Divider';
import { ErrorMessage } from '../components/ErrorMessage';
import { FormScreen } from '../components/FormScreen';
import { TextField } from '../components/TextField';
import { ScreenTitle } from '../components/Titles';
import { SPACING } from '../constants/theme.constants';
import { useServices } from '../contexts/ServicesContext';
import { formatCount, normalizeText } from '../domain/text';
import { useDeleteAllData } from '../hooks/useDeleteAllData';
import { useLogCounts } from '../hooks/useLog';
import type { ScreenProps } from '../navigation/types';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAllDataScreen({
  navigation,
}: ScreenProps<'DeleteAllData'>) {
  const { haptics } = useServices();
  const { data: counts } = useLogCounts();
  const deletion = useDeleteAllData();
  const [typedText, setTypedText] = useState('');

  const isConfirmed =
    normalizeText(typedText) === normalizeText(CONFIRMATION_WORD);
  const logSummary = counts
    ? `${formatCount(counts.placeCount, 'place')} and ${formatCount(counts.visitCount, 'visit')}`
    : 'Your places and visits';

  function handleDeleted() {
    haptics.playFeedback('success');
    // Remounts the tabs, which hold search text and a map region in their state.
    navigation.reset({ routes: [{ name: 'Tabs' }] });
  }

  return (
    <FormScreen
      footer={
        <>
          <TextField
            label={`Type ${CONFIRMATION_WORD} to confirm`}
            value={typedText}
            onChangeText={setTypedText}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
          />
          <ErrorMessage
            message={
              deletion.isError
                ? 'Couldn’t finish deleting. Check that your phone has free storage, then try again.'
                : undefined
            }
          />
          <Button
            label="Delete all data"
            variant="destructive"
            isDisabled={!isConfirmed}
            isBusy={deletion.isPending}
            onPress={() =>
              deletion.mutate(undefined, { onSuccess: handleDeleted })
            }
          />
        </>
      }
    >
      <ScreenTitle>Erase your log?</ScreenTitle>
      <AppText color="textMuted">
        This can’t be undone. To keep a copy, go back and choose “Save a backup”
        first.
      </AppText>
      <Card hasRows>
        <Consequence
          title="Erased"
          text={`${logSummary}, with every dish and note. Also any unfinished visit, the last map view and the app’s temporary copies of exports.`}
        />
        <Divider />
        <Consequence
          title="Kept"
          text="Your plan and the count of free visits you’ve used, so deleting doesn’t give any back. Files you saved elsewhere stay where they are."
        />
      </Card>
    </FormScreen>
  );
}

function Consequence({ title, text }: { title: string; text: string }) {
  return (
    <View style={styles.consequence}>
      <AppText variant="title">{title}</AppText>
      <AppText color="textMuted">{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  consequence: { gap: SPACING.xs, paddingVertical: SPACING.lg },
});
