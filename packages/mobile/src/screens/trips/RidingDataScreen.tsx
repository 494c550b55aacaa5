export function RidingDataScreen() {
  return null;
}
