// Picks the stack by sign-in state, and lists every screen.

import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { useAppSelector } from '../hooks/useStore';
import { NotificationSettingsScreen } from '../screens/alerts/NotificationSettingsScreen';
import { EnterCodeScreen } from '../screens/auth/EnterCodeScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { BindScreen } from '../screens/bind/BindScreen';
import { ControlSheet } from '../screens/control/ControlSheet';
import { FindScreen } from '../screens/find/FindScreen';
import { GeofenceEditorScreen } from '../screens/geofences/GeofenceEditorScreen';
import { GeofencesScreen } from '../screens/geofences/GeofencesScreen';
import { SwitchVehicleSheet } from '../screens/home/SwitchVehicleSheet';
import { ProfileScreen } from '../screens/me/ProfileScreen';
import { SecurityScreen } from '../screens/security/SecurityScreen';
import { BatterySwapScreen } from '../screens/swap/BatterySwapScreen';
import { RidingDataScreen } from '../screens/trips/RidingDataScreen';
import { TripScreen } from '../screens/trips/TripScreen';
import { MyVehiclesScreen } from '../screens/vehicles/MyVehiclesScreen';
import { RenameVehicleScreen } from '../screens/vehicles/RenameVehicleScreen';
import { ShareVehicleScreen } from '../screens/vehicles/ShareVehicleScreen';
import { VehicleSettingsScreen } from '../screens/vehicles/VehicleSettingsScreen';
import { selectSignedIn } from '../store/session';
import { useColors } from '../theme/useColors';
import { Tabs } from './Tabs';
import type { Routes } from './types';
import { withVehicle } from './withVehicle';

const Stack = createNativeStackNavigator<Routes>();
type RootStack = typeof Stack;

// Types every `useNavigation()`.
declare module '@react-navigation/core' {
  interface RootNavigator extends RootStack {}
}

const Controls = withVehicle<'Controls'>(ControlSheet);
const Find = withVehicle<'Find'>(FindScreen);
const Geofences = withVehicle<'Geofences'>(GeofencesScreen);
const GeofenceEditor = withVehicle<'GeofenceEditor'>(GeofenceEditorScreen);
const Security = withVehicle<'Security'>(SecurityScreen);
const VehicleSettings = withVehicle<'VehicleSettings'>(VehicleSettingsScreen);
const RenameVehicle = withVehicle<'RenameVehicle'>(RenameVehicleScreen);
const ShareVehicle = withVehicle<'ShareVehicle'>(ShareVehicleScreen);

export function RootNavigator() {
  const { t } = useTranslation();
  const theme = useNavigationTheme();
  const started = useAppSelector(state => state.session.started);
  const signedIn = useAppSelector(selectSignedIn);
  if (!started) return null;

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator
        screenOptions={({ route }) => ({
          title: t(`titles.${route.name}`),
          headerShadowVisible: false,
          headerBackButtonDisplayMode: 'minimal',
          headerStyle: { backgroundColor: theme.colors.background },
        })}
      >
        {signedIn ? (
          <>
            <Stack.Group screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Tabs" component={Tabs} />
              <Stack.Screen name="Find" component={Find} />
              <Stack.Screen name="GeofenceEditor" component={GeofenceEditor} />
              <Stack.Screen name="Trip" component={TripScreen} />
            </Stack.Group>
            <Stack.Screen name="Bind" component={BindScreen} />
            <Stack.Screen name="Geofences" component={Geofences} />
            <Stack.Screen name="Security" component={Security} />
            <Stack.Screen name="BatterySwap" component={BatterySwapScreen} />
            <Stack.Screen name="Profile" component={ProfileScreen} />
            <Stack.Screen name="MyVehicles" component={MyVehiclesScreen} />
            <Stack.Screen name="VehicleSettings" component={VehicleSettings} />
            <Stack.Screen name="RenameVehicle" component={RenameVehicle} />
            <Stack.Screen name="ShareVehicle" component={ShareVehicle} />
            <Stack.Screen name="RidingData" component={RidingDataScreen} />
            <Stack.Screen
              name="NotificationSettings"
              component={NotificationSettingsScreen}
            />
            <Stack.Group
              screenOptions={{
                headerShown: false,
                presentation: 'transparentModal',
                animation: 'fade',
              }}
            >
              <Stack.Screen name="Controls" component={Controls} />
              <Stack.Screen
                name="SwitchVehicle"
                component={SwitchVehicleSheet}
              />
            </Stack.Group>
          </>
        ) : (
          <>
            <Stack.Screen
              name="SignIn"
              component={SignInScreen}
              options={{ headerShown: false }}
            />
            <Stack.Screen name="EnterCode" component={EnterCodeScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function useNavigationTheme(): Theme {
  const colors = useColors();
  return {
    ...(useColorScheme() === 'dark' ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.accent,
      background: colors.ground,
      card: colors.card,
      text: colors.text,
      border: colors.hairline,
      notification: colors.danger,
    },
  };
}
