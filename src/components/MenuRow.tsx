import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme.constants';
import { useTheme } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface MenuRowProps {
  icon: IconDefinition;
  label: string;
  detail?: string;
  onPress: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

/** A row of a `<Card hasRows>`. */
export function MenuRow({
  icon,
  label,
  detail,
  onPress,
  isDestructive = false,
  isDisabled = false,
  isBusy = false,
}: MenuRowProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={styles.row}
    >
      <IconTile icon={icon} />
      <View style={styles.text}>
        <AppText color={isDestructive ? 'error' : 'text'}>{label}</AppText>
        {detail !== undefined && (
          <AppText variant="caption" color="textMuted">
            {detail}
          </AppText>
        )}
      </View>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        <Icon icon={faChevronRight} size={12} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 58,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
