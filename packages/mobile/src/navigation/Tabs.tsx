// The three tabs.

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Bell from 'lucide-react-native/icons/bell';
import Moped from 'lucide-react-native/icons/moped';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { Icon } from '../components/Icon';
import { AlertsScreen } from '../screens/alerts/AlertsScreen';
import { useAlertsTab } from '../screens/alerts/useAlertsTab';
import { useNotificationTaps } from '../screens/alerts/useNotificationTaps';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MeScreen } from '../screens/me/MeScreen';
import { useColors } from '../theme/useColors';
import type { TabRoutes } from './types';

const Tab = createBottomTabNavigator<TabRoutes>();
const ICONS = { Home: Moped, Alerts: Bell, Me: UserRound };

export function Tabs() {
  const { t } = useTranslation();
  const colors = useColors();
  const alertsTab = useAlertsTab();
  useNotificationTaps();

  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        title: t(`titles.${route.name}`),
        headerShown: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarIcon: ({ focused }) => (
          <Icon
            shape={ICONS[route.name]}
            color={focused ? 'accent' : 'muted'}
          />
        ),
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Alerts" component={AlertsScreen} options={alertsTab} />
      <Tab.Screen name="Me" component={MeScreen} />
    </Tab.Navigator>
  );
}
