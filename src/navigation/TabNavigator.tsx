import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { faChartSimple } from '@fortawesome/free-solid-svg-icons/faChartSimple';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { faMapLocationDot } from '@fortawesome/free-solid-svg-icons/faMapLocationDot';
import { faUtensils } from '@fortawesome/free-solid-svg-icons/faUtensils';
import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { FONTS } from '../constants/theme.constants';
import { useServices } from '../contexts/ServicesContext';
import { useTheme } from '../contexts/ThemeContext';
import { InsightsScreen } from '../screens/Insights/InsightsScreen';
import { MapScreen } from '../screens/Map/MapScreen';
import { PlacesScreen } from '../screens/Places/PlacesScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import type { TabParamList } from './types';

const TAB_BAR_HEIGHT = 56;

const Tab = createBottomTabNavigator<TabParamList>();

function TabBarBackground() {
  const { Blur } = useServices();
  const { colorScheme } = useTheme();
  return <Blur colorScheme={colorScheme} />;
}

function renderTabBarBackground() {
  return <TabBarBackground />;
}

function createTabOptions(
  label: string,
  icon: IconDefinition,
): BottomTabNavigationOptions {
  return {
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ focused }) => (
      <Icon icon={icon} size={21} color={focused ? 'accent' : 'textMuted'} />
    ),
  };
}

export function TabNavigator() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarAllowFontScaling: false,
        tabBarBackground: renderTabBarBackground,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: [
          styles.tabBar,
          { height: TAB_BAR_HEIGHT + insets.bottom },
        ],
      }}
    >
      <Tab.Screen
        name="Places"
        component={PlacesScreen}
        options={createTabOptions('Places', faUtensils)}
      />
      <Tab.Screen
        name="Map"
        component={MapScreen}
        options={createTabOptions('Map', faMapLocationDot)}
      />
      <Tab.Screen
        name="Insights"
        component={InsightsScreen}
        options={createTabOptions('Insights', faChartSimple)}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions('Settings', faGear)}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  tabBar: { position: 'absolute', elevation: 0 },
  label: { fontFamily: FONTS.semiBold, fontSize: 11, lineHeight: 16 },
});
