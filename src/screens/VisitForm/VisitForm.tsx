import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Divider } from '../../components/Divider';
import { ErrorMessage } from '../../components/ErrorMessage';
import { FormScreen } from '../../components/FormScreen';
import { TextField } from '../../components/TextField';
import { SectionTitle } from '../../components/Titles';
import { TEXT_LIMITS } from '../../constants/limits.constants';
import { SAVE_FAILURE_MESSAGE } from '../../constants/messages.constants';
import { SPACING } from '../../constants/theme.constants';
import { CompanionField } from './CompanionField';
import { DateField } from './DateField';
import { DishList } from './DishList';
import type { VisitFormState } from './hooks/useVisitForm';

interface VisitFormProps extends PropsWithChildren {
  form: VisitFormState;
  placeName: string;
  /** Null for a place that is not saved yet. */
  placeId: string | null;
  onChangePlace: () => void;
}

function getSubmitError(form: VisitFormState): string | undefined {
  if (form.submitCount > 0 && !form.isValid) {
    return 'Fix the marked fields to save this visit.';
  }
  return form.hasSaveFailed ? SAVE_FAILURE_MESSAGE : undefined;
}

export function VisitForm({
  form,
  placeName,
  placeId,
  onChangePlace,
  children,
}: VisitFormProps) {
  const { values, errors, setFieldValue } = form;
  return (
    <FormScreen
      footer={
        <>
          <ErrorMessage message={getSubmitError(form)} />
          <Button
            label="Save visit"
            isDisabled={errors.date !== undefined}
            isBusy={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <View style={styles.place}>
        <AppText role="heading" variant="heading" style={styles.placeName}>
          {placeName}
        </AppText>

        <Chip
          label="Change"
          aria-label="Change place"
          onPress={onChangePlace}
        />
      </View>
      <Card hasRows>
        <DateField
          date={values.date}
          error={errors.date}
          onChange={date => setFieldValue('date', date)}
        />
        <Divider />
        <CompanionField
          companion={values.companion}
          error={errors.companion}
          onChange={companion => setFieldValue('companion', companion)}
        />
      </Card>
      <SectionTitle>Dishes</SectionTitle>
      <DishList form={form} placeId={placeId} />
      <SectionTitle>Notes</SectionTitle>
      <TextField
        label="Notes"
        isLabelHidden
        multiline
        scrollEnabled={false}
        placeholder="Anything to remember next time?"
        value={values.notes}
        error={errors.notes}
        lengthLimit={TEXT_LIMITS.notes}
        onChangeText={notes => setFieldValue('notes', notes)}
      />
      {children}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  place: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  placeName: { flex: 1 },
});
