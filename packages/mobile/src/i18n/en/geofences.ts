export const geofences = {};
