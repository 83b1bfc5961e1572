import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { SPACING } from '../../constants/theme.constants';
import { PAPER_SIZES, type PaperSize } from '../../export/yearDocument/paper';

interface PaperSizePickerProps {
  paperSize: PaperSize;
  isDisabled: boolean;
  onSelect: (paperSize: PaperSize) => void;
}

export function PaperSizePicker({
  paperSize,
  isDisabled,
  onSelect,
}: PaperSizePickerProps) {
  return (
    <View role="radiogroup" aria-label="Paper size" style={styles.row}>
      <AppText variant="title" style={styles.label}>
        Paper size
      </AppText>
      {PAPER_SIZES.map(option => (
        <Chip
          key={option}
          role="radio"
          aria-checked={option === paperSize}
          label={option}
          tone={option === paperSize ? 'selected' : 'neutral'}
          disabled={isDisabled}
          onPress={() => onSelect(option)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
});
