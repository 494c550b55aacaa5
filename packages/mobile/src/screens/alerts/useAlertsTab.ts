import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';

export function useAlertsTab(): BottomTabNavigationOptions {
  return {};
}
