import { useRef } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { TEXT_LIMITS } from '../constants/limits.constants';
import { SPACING } from '../constants/theme.constants';
import { useFontScale } from '../hooks/useFontScale';
import type { PlaceForm } from '../hooks/usePlaceForm';
import { getVisibleError } from '../utils/formErrors';
import { TextField } from './TextField';

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.3;

interface PlaceFieldsProps {
  form: PlaceForm;
  /** Puts the address and the locality side by side, unless the text is large. */
  isCompact?: boolean;
  isNameFocused?: boolean;
}

export function PlaceFields({
  form,
  isCompact = false,
  isNameFocused = false,
}: PlaceFieldsProps) {
  const fontScale = useFontScale();
  const isSideBySide = isCompact && fontScale <= MAX_SIDE_BY_SIDE_FONT_SCALE;
  const addressRef = useRef<TextInput>(null);
  const localityRef = useRef<TextInput>(null);

  function getFieldProps(field: 'name' | 'address' | 'locality') {
    const value = form.values[field];
    return {
      value,
      error: getVisibleError(form.errors[field], value, form.submitCount),
      onChangeText: (text: string) => form.setFieldValue(field, text),
      autoCapitalize: 'words' as const,
      autoCorrect: false,
    };
  }

  return (
    <View style={isCompact ? styles.compactFields : styles.fields}>
      <TextField
        {...getFieldProps('name')}
        label="Name"
        lengthLimit={TEXT_LIMITS.placeName}
        autoFocus={isNameFocused}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => addressRef.current?.focus()}
      />
      <View style={isSideBySide ? styles.row : styles.fields}>
        <TextField
          {...getFieldProps('address')}
          ref={addressRef}
          label="Address"
          placeholder="Optional"
          lengthLimit={TEXT_LIMITS.address}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => localityRef.current?.focus()}
          containerStyle={isSideBySide && styles.address}
        />
        <TextField
          {...getFieldProps('locality')}
          ref={localityRef}
          label="Town or city"
          placeholder="Optional"
          lengthLimit={TEXT_LIMITS.locality}
          enterKeyHint="done"
          containerStyle={isSideBySide && styles.locality}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.lg },
  compactFields: { gap: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.md },
  address: { flex: 3 },
  locality: { flex: 2 },
});
