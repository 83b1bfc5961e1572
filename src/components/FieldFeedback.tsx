import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme.constants';
import { cleanText, countCodePoints, formatInteger } from '../domain/text';
import { AppText } from './AppText';
import { ErrorMessage } from './ErrorMessage';

const COUNTER_THRESHOLD_RATIO = 0.75;

interface FieldFeedbackProps {
  text: string;
  lengthLimit?: number;
  error: string | undefined;
}

/** A field's error, and its character count once `text` nears `lengthLimit`. */
export function FieldFeedback({
  text,
  lengthLimit = Infinity,
  error,
}: FieldFeedbackProps) {
  const length = countCodePoints(cleanText(text));
  const isNearLimit = length >= lengthLimit * COUNTER_THRESHOLD_RATIO;
  if (!error && !isNearLimit) {
    return null;
  }
  return (
    <View style={styles.row}>
      <View style={styles.error}>
        <ErrorMessage message={error} />
      </View>
      {isNearLimit && (
        <AppText
          variant="caption"
          color={length > lengthLimit ? 'error' : 'textMuted'}
        >
          {formatInteger(length)} / {formatInteger(lengthLimit)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm, paddingVertical: SPACING.xs },
  error: { flex: 1 },
});
