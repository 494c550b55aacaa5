export function GeofenceEditorScreen() {
  return null;
}
