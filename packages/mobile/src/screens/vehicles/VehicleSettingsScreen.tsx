export function VehicleSettingsScreen() {
  return null;
}
