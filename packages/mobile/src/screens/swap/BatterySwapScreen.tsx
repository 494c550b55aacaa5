export function BatterySwapScreen() {
  return null;
}
