import { faCircleXmark } from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { StyleSheet, View } from 'react-native';
import { TEXT_LIMITS } from '../constants/limits.constants';
import { RADII, SPACING } from '../constants/theme.constants';
import { useTheme } from '../contexts/ThemeContext';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.field, { backgroundColor: colors.surface }]}>
      <Icon icon={faMagnifyingGlass} size={15} />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={TEXT_LIMITS.searchText}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={faCircleXmark}
          size={16}
          label="Clear search"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: 14,
    borderRadius: RADII.field,
  },
  input: { flex: 1, marginRight: SPACING.sm },
});
