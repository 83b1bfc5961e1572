import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme.constants';
import { AppText } from './AppText';
import { BrandMark } from './BrandMark';
import { IconTile } from './IconTile';

interface EmptyStateProps extends PropsWithChildren {
  /** Defaults to the brand mark. */
  icon?: IconDefinition;
  title: string;
  message: string;
}

/** An empty, error or no-results state. `children` are its actions. */
export function EmptyState({
  icon,
  title,
  message,
  children,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      {icon ? <IconTile icon={icon} size={56} /> : <BrandMark diameter={132} />}
      <View style={styles.text}>
        <AppText
          role="heading"
          variant={icon ? 'section' : 'heading'}
          isCentered
        >
          {title}
        </AppText>
        <AppText color="textMuted" isCentered>
          {message}
        </AppText>
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl - SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  text: { width: '100%', maxWidth: 300, gap: SPACING.sm },
  actions: { maxWidth: '100%', alignItems: 'center', gap: SPACING.sm },
});
