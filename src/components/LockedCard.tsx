import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { FLOATING_SHADOW, SPACING } from '../constants/theme.constants';
import type { PaywallReason } from '../navigation/types';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './IconTile';

interface LockedCardProps {
  title: string;
  message: string;
  reason: PaywallReason;
}

/** Floats above the preview of a Pro screen. The caller positions it. */
export function LockedCard({ title, message, reason }: LockedCardProps) {
  const navigation = useNavigation();
  return (
    <Card color="elevated" style={styles.card}>
      <View style={styles.icon}>
        <IconTile icon={faLock} size={56} />
      </View>
      <View style={styles.text}>
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        <AppText color="textMuted" isCentered>
          {message}
        </AppText>
      </View>
      <Button
        label="Upgrade"
        onPress={() => navigation.navigate('Paywall', { reason })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '100%',
    maxWidth: 360,
    alignSelf: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
    boxShadow: FLOATING_SHADOW,
  },
  icon: { alignItems: 'center' },
  text: { gap: SPACING.sm },
});
