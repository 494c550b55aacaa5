export function MyVehiclesScreen() {
  return null;
}
