import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** Renders nothing without a `message`. Screen readers announce each new message. */
export function ErrorMessage({ message }: { message: string | undefined }) {
  useAnnouncement(message);

  if (!message) {
    return null;
  }
  return (
    <View role="alert" accessible style={styles.row}>
      <Icon icon={faCircleExclamation} size={14} color="error" />
      <AppText variant="caption" color="error" style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
