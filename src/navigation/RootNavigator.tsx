import { NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { TYPOGRAPHY } from '../constants/theme.constants';
import { useTheme } from '../contexts/ThemeContext';
import { AddPlaceScreen } from '../screens/AddPlaceScreen';
import { ChoosePlaceScreen } from '../screens/ChoosePlace/ChoosePlaceScreen';
import { DeleteAllDataScreen } from '../screens/DeleteAllDataScreen';
import { EditPlaceScreen } from '../screens/EditPlace/EditPlaceScreen';
import { PrivacyScreen } from '../screens/Legal/PrivacyScreen';
import { TermsScreen } from '../screens/Legal/TermsScreen';
import { ClusterPlacesScreen } from '../screens/Map/ClusterPlacesScreen';
import { UnpinnedPlacesScreen } from '../screens/Map/UnpinnedPlacesScreen';
import { MergePlaceScreen } from '../screens/MergePlaceScreen';
import { MoveVisitScreen } from '../screens/MoveVisitScreen';
import { PaywallScreen } from '../screens/Paywall/PaywallScreen';
import { PickOnMapScreen } from '../screens/PickOnMap/PickOnMapScreen';
import { PlaceDetailScreen } from '../screens/PlaceDetail/PlaceDetailScreen';
import { PlaceDishesScreen } from '../screens/PlaceDishesScreen';
import { RestoreBackupScreen } from '../screens/RestoreBackup/RestoreBackupScreen';
import { VisitDetailScreen } from '../screens/VisitDetail/VisitDetailScreen';
import { EditVisitScreen } from '../screens/VisitForm/EditVisitScreen';
import { NewVisitScreen } from '../screens/VisitForm/NewVisitScreen';
import { YearExportScreen } from '../screens/YearExport/YearExportScreen';
import { createNavigationTheme } from './navigationTheme';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** A card that enters like a sheet. On iOS, cards cannot be pushed above a real modal. */
const SHEET_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  headerBackVisible: false,
};

export function RootNavigator() {
  const theme = useTheme();
  return (
    <NavigationContainer
      theme={createNavigationTheme(theme)}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{
          // From iOS 26 a drag anywhere goes back by default, which competes with sliders and maps.
          fullScreenGestureEnabled: false,
          headerBackButtonDisplayMode: 'minimal',

          headerShadowVisible: false,
          headerTintColor: theme.colors.accent,
          headerTitleAlign: 'center',
          headerTitleStyle: {
            color: theme.colors.text,
            fontSize: TYPOGRAPHY.title.fontSize,
          },
        }}
      >
        <Stack.Screen
          name="Tabs"
          component={TabNavigator}
          options={{ headerShown: false, title: 'Platenote' }}
        />
        <Stack.Screen
          name="PlaceDetail"
          component={PlaceDetailScreen}
          options={{ title: '' }}
        />
        <Stack.Screen
          name="PlaceDishes"
          component={PlaceDishesScreen}
          options={{ title: 'Dishes' }}
        />
        <Stack.Screen
          name="EditPlace"
          component={EditPlaceScreen}
          options={{ title: 'Edit place' }}
        />
        <Stack.Screen
          name="MergePlace"
          component={MergePlaceScreen}
          options={{ title: 'Merge place' }}
        />
        <Stack.Screen
          name="VisitDetail"
          component={VisitDetailScreen}
          options={{ title: '' }}
        />
        <Stack.Screen
          name="EditVisit"
          component={EditVisitScreen}
          options={{ title: 'Edit visit' }}
        />
        <Stack.Screen
          name="MoveVisit"
          component={MoveVisitScreen}
          options={{ title: 'Move visit' }}
        />
        <Stack.Screen
          name="ChoosePlace"
          component={ChoosePlaceScreen}
          options={{ title: 'New visit', ...SHEET_OPTIONS }}
        />
        <Stack.Screen
          name="AddPlace"
          component={AddPlaceScreen}
          options={{ title: 'Add a place' }}
        />
        <Stack.Screen
          name="NewVisit"
          component={NewVisitScreen}
          options={{ title: 'New visit' }}
        />
        <Stack.Screen
          name="PickOnMap"
          component={PickOnMapScreen}
          options={{ title: 'Pick on map' }}
        />
        <Stack.Screen
          name="UnpinnedPlaces"
          component={UnpinnedPlacesScreen}
          options={{ title: 'Not on map' }}
        />
        <Stack.Screen
          name="ClusterPlaces"
          component={ClusterPlacesScreen}
          options={{ title: 'Places here' }}
        />
        <Stack.Screen
          name="YearExport"
          component={YearExportScreen}
          options={{ title: 'Export year' }}
        />
        <Stack.Screen
          name="Paywall"
          component={PaywallScreen}
          options={{ title: '', ...SHEET_OPTIONS }}
        />
        <Stack.Screen
          name="Privacy"
          component={PrivacyScreen}
          options={{ title: 'Privacy' }}
        />
        <Stack.Screen
          name="Terms"
          component={TermsScreen}
          options={{ title: 'Terms' }}
        />
        <Stack.Screen
          name="DeleteAllData"
          component={DeleteAllDataScreen}
          options={{ title: 'Delete all data' }}
        />
        <Stack.Screen
          name="RestoreBackup"
          component={RestoreBackupScreen}
          options={{ title: 'Restore a backup' }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
