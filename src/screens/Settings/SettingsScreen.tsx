import { faFileLines } from '@fortawesome/free-solid-svg-icons/faFileLines';
import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { MenuRow } from '../../components/MenuRow';
import { OfflineLapseNotice } from '../../components/OfflineLapseNotice';
import { TabScreen } from '../../components/TabScreen';
import { GroupTitle, ScreenTitle } from '../../components/Titles';
import { SPACING } from '../../constants/theme.constants';
import { useServices } from '../../contexts/ServicesContext';
import { BackupRows } from './BackupRows';
import { PlanCard } from './PlanCard';
import { PurchasesCard } from './PurchasesCard';

export function SettingsScreen() {
  const navigation = useNavigation();
  const { appVersion } = useServices();
  return (
    <TabScreen>
      <ScreenTitle>Settings</ScreenTitle>
      <PlanCard />
      <OfflineLapseNotice />
      <PurchasesCard />

      <GroupTitle>Your data</GroupTitle>
      <Card hasRows>
        <BackupRows />
        <Divider />
        <MenuRow
          icon={faTrashCan}
          label="Delete all data"
          isDestructive
          onPress={() => navigation.navigate('DeleteAllData')}
        />
      </Card>

      <GroupTitle>Privacy</GroupTitle>
      <Card hasRows>
        <AppText color="textMuted" style={styles.statement}>
          <AppText variant="bodyStrong">Your log stays on this phone.</AppText>{' '}
          No account, no analytics, no ads. Location is used only when you pick
          a place on the map, and your position is never saved. The log is left
          out of iCloud and Google backups, so save a backup of your own.
        </AppText>
        <Divider />
        <MenuRow
          icon={faShieldHalved}
          label="Privacy statement"
          onPress={() => navigation.navigate('Privacy')}
        />
        <Divider />
        <MenuRow
          icon={faFileLines}
          label="Terms of use"
          onPress={() => navigation.navigate('Terms')}
        />
      </Card>

      <AppText variant="caption" color="textMuted" isCentered>
        Platenote {appVersion}
      </AppText>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  statement: { paddingVertical: SPACING.lg },
});
