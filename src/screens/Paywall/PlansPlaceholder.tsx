import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { STORE_MESSAGES } from '../../constants/billing.constants';
import { SPACING } from '../../constants/theme.constants';
import { useTheme } from '../../contexts/ThemeContext';

const SLOW_NOTICE_DELAY_MS = 3000;

export function PlansLoading() {
  const { colors } = useTheme();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_NOTICE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Card style={styles.card}>
      <ActivityIndicator aria-label="Loading plans" color={colors.accent} />
      <AppText aria-live="polite" color="textMuted" isCentered>
        {isSlow
          ? 'The store is taking longer than usual…'
          : 'Getting prices from the store…'}
      </AppText>
    </Card>
  );
}

export function PlansUnreachable({ onRetry }: { onRetry: () => void }) {
  const { title, message } = STORE_MESSAGES.unreachable;
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="section" isCentered>
        {title}
      </AppText>
      <AppText color="textMuted" isCentered>
        {message}
      </AppText>
      <Button
        label="Try again"
        isCompact
        onPress={onRetry}
        style={styles.retry}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // As tall as three plans, so that nothing moves when they load.
  card: {
    minHeight: 208,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  retry: { marginTop: SPACING.sm },
});
