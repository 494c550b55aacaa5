// Every route, and what it is opened with.

import type { AlertEvent, Geofence, Trip } from '@kickstand/shared';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Home: undefined;
  Alerts: undefined;
  Me: undefined;
};

export type VehicleRoutes = {
  Controls: { vehicleId: string };
  Find: { vehicleId: string; alert?: AlertEvent };
  Geofences: { vehicleId: string };
  GeofenceEditor: { vehicleId: string; fence?: Geofence };
  Security: { vehicleId: string };
  VehicleSettings: { vehicleId: string };
  RenameVehicle: { vehicleId: string };
  ShareVehicle: { vehicleId: string };
};

export type Routes = VehicleRoutes & {
  SignIn: undefined;
  EnterCode: { contact: string };
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Bind: undefined;
  SwitchVehicle: undefined;
  BatterySwap: undefined;
  Profile: undefined;
  MyVehicles: undefined;
  RidingData: undefined;
  Trip: { trip: Trip };
  NotificationSettings: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;
