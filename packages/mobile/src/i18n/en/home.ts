// The Home tab.

export const home = {
  empty: {
    title: 'No vehicle yet',
    text: 'Bind yours to lock, find and guard it. One that a friend shares appears here by itself.',
  },
  bind: 'Bind a vehicle',
  switchVehicle: '{{name}}, switch vehicle',
  online: 'Online',
  offline: 'Offline',
  updated: '{{state}} · Updated {{age}}',
  neverUpdated: 'Offline · Not heard from yet',
  locked: 'Locked',
  unlocked: 'Unlocked',
  lockUnknown: 'No status yet',
  armed: 'Armed',
  battery: 'Battery',
  range: 'Est. range',
  odometer: 'Odometer',
  lost: {
    title: 'Lost mode is on',
    text: 'Remote unlock is blocked, and everyone who rides it hears if it moves.',
  },
  tiles: {
    Find: 'Find',
    Geofences: 'Geofence',
    Security: 'Security',
    BatterySwap: 'Battery swap',
  },
  controlsDetail: 'Horn, lights, Bluetooth and activity',
};
