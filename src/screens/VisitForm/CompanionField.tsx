import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faUserGroup } from '@fortawesome/free-solid-svg-icons/faUserGroup';
import { StyleSheet, View } from 'react-native';
import { AppTextInput } from '../../components/AppTextInput';
import { Chip, ChipRow } from '../../components/Chip';
import { FieldFeedback } from '../../components/FieldFeedback';
import { Icon } from '../../components/Icon';
import { TEXT_LIMITS } from '../../constants/limits.constants';
import { SPACING } from '../../constants/theme.constants';
import { appendCompanion, excludeCompanions } from '../../domain/companions';
import { useRecentCompanions } from '../../hooks/useVisits';

interface CompanionFieldProps {
  companion: string;
  error: string | undefined;
  onChange: (companion: string) => void;
}

export function CompanionField({
  companion,
  error,
  onChange,
}: CompanionFieldProps) {
  const { data: recentNames = [] } = useRecentCompanions();
  const suggestedNames = excludeCompanions(recentNames, companion);
  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <Icon icon={faUserGroup} />
        <AppTextInput
          aria-label="Companion"
          placeholder="Who with?"
          value={companion}
          onChangeText={onChange}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
          style={styles.input}
        />
      </View>
      <FieldFeedback
        text={companion}
        lengthLimit={TEXT_LIMITS.companion}
        error={error}
      />
      {suggestedNames.length > 0 && (
        <ChipRow>
          {suggestedNames.map(name => (
            <Chip
              key={name}
              label={name}
              aria-label={`Add ${name}`}
              icon={faPlus}
              tone="onCard"
              onPress={() =>
                onChange(appendCompanion(companion, name, recentNames))
              }
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingVertical: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  input: { flex: 1 },
});
