import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SPACING } from '../../constants/theme.constants';
import { useAnnouncement } from '../../hooks/useAnnouncement';

interface UndoRowProps {
  dishName: string;
  onUndo: () => void;
}

export function UndoRow({ dishName, onUndo }: UndoRowProps) {
  const message = `Removed ${dishName.trim() || 'dish'}`;
  useAnnouncement(message);
  return (
    <Card role="status" style={styles.row}>
      <AppText color="textMuted" numberOfLines={1} style={styles.text}>
        {message}
      </AppText>
      <Button label="Undo" variant="plain" isCompact onPress={onUndo} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    paddingRight: 0,
  },
  text: { flex: 1 },
});
