import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { FLOATING_SHADOW, RADII, SPACING } from '../constants/theme.constants';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';

interface NoticeProps {
  icon: IconDefinition;
  /** A short sentence, shown in bold before `message`. */
  title?: string;
  message: string;
  /** For a notice above a map. */
  isFloating?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Notice({
  icon,
  title,
  message,
  isFloating = false,
  style,
}: NoticeProps) {
  return (
    <Card
      role="status"
      color={isFloating ? 'elevated' : 'surface'}
      style={[styles.notice, isFloating && styles.floating, style]}
    >
      <Icon icon={icon} color="accent" />
      <AppText variant="caption" style={styles.text}>
        {title !== undefined && (
          <AppText variant="captionStrong">{title} </AppText>
        )}
        {message}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    borderRadius: RADII.button,
  },
  floating: { boxShadow: FLOATING_SHADOW },
  text: { flex: 1 },
});
