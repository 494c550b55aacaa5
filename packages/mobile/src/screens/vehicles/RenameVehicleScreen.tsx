export function RenameVehicleScreen() {
  return null;
}
