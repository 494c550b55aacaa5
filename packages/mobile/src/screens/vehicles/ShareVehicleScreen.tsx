export function ShareVehicleScreen() {
  return null;
}
