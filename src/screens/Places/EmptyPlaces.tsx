import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { TabScreen } from '../../components/TabScreen';
import { ScreenTitle } from '../../components/Titles';
import { SPACING } from '../../constants/theme.constants';
import { useStartRestore } from '../../hooks/useStartRestore';
import { useStartVisit } from '../../hooks/useStartVisit';
import { DraftBanner } from './DraftBanner';

export function EmptyPlaces() {
  const { startVisit } = useStartVisit();
  const startRestore = useStartRestore();
  return (
    <TabScreen>
      <ScreenTitle>Places</ScreenTitle>
      <DraftBanner />
      <EmptyState
        title="No places yet"
        message="Log where you ate and score each dish for food, vibe and value."
      >
        <Button label="New visit" icon={faPlus} onPress={startVisit} />
        <View style={styles.privacy}>
          <Icon icon={faLock} size={11} />
          <AppText
            variant="caption"
            color="textMuted"
            style={styles.privacyText}
          >
            Your log stays on this phone
          </AppText>
        </View>
      </EmptyState>
      <Button
        label="Restore a backup"
        variant="plain"
        isCompact
        onPress={startRestore}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  privacy: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: SPACING.md,
  },
  privacyText: { flexShrink: 1 },
});
