import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADII, SPACING, type ColorName } from '../constants/theme.constants';
import { useTheme } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldFeedback } from './FieldFeedback';

interface TextFieldProps extends AppTextInputProps {
  label: string;
  /** For a field that a section title or its position already names. */
  isLabelHidden?: boolean;
  value: string;
  /** In code points. Longer text is kept, and reported through `error`. */
  lengthLimit?: number;
  error?: string;
  fillColor?: ColorName;
  containerStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isLabelHidden = false,
  lengthLimit,
  error,
  fillColor = 'surface',
  containerStyle,
  style,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useTheme();
  return (
    <View style={containerStyle}>
      {!isLabelHidden && (
        <AppText
          variant="overline"
          color="textMuted"
          aria-hidden
          style={styles.label}
        >
          {label}
        </AppText>
      )}
      <AppTextInput
        aria-label={label}
        {...inputProps}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          {
            backgroundColor: colors[fillColor],
            borderColor: colors[error ? 'error' : fillColor],
          },
          style,
        ]}
      />
      <FieldFeedback
        text={inputProps.value}
        lengthLimit={lengthLimit}
        error={error}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { marginBottom: SPACING.sm },
  input: { paddingHorizontal: 13, borderWidth: 1, borderRadius: RADII.field },
  multiline: {
    minHeight: 104,
    paddingVertical: SPACING.md,
    textAlignVertical: 'top',
  },
});
