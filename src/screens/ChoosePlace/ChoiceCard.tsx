import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../constants/theme.constants';

interface ChoiceCardProps {
  icon: IconDefinition;
  label: string;
  hint: string;
  onPress: () => void;
}

export function ChoiceCard({ icon, label, hint, onPress }: ChoiceCardProps) {
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={hint}
      onPress={onPress}
      style={styles.button}
    >
      <Card style={styles.card}>
        <IconTile icon={icon} size={44} />
        <AppText
          variant="title"
          maxFontSizeMultiplier={1.5}
          style={styles.label}
        >
          {label}
        </AppText>
        <AppText
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={1.5}
        >
          {hint}
        </AppText>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  card: { flexGrow: 1 },
  label: { marginTop: SPACING.md },
});
