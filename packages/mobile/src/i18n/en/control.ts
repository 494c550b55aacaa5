// Commands: their buttons, their outcomes and the record of them.

const CHECK_THE_VEHICLE =
  'The command may or may not have gone through. Check the vehicle, or send it again.';

export const control = {
  short: { lock: 'Lock', unlock: 'Unlock', honk: 'Horn', flash: 'Lights' },
  cloud: {
    title: 'Remote',
    hint: 'Works from anywhere while the vehicle has a signal.',
    lock: 'Remote lock',
    unlock: 'Remote unlock',
    honk: 'Sound horn',
    flash: 'Flash lights',
  },
  bluetooth: {
    title: 'Bluetooth',
    hint: 'Works within a few metres, with no internet.',
    lock: 'Bluetooth lock',
    unlock: 'Bluetooth unlock',
    honk: 'Bluetooth horn',
    flash: 'Bluetooth lights',
  },
  pending: {
    lock: 'Locking…',
    unlock: 'Unlocking…',
    honk: 'Sounding horn…',
    flash: 'Flashing lights…',
  },
  done: {
    lock: 'Locked and armed',
    unlock: 'Unlocked and ready to ride',
    honk: 'Horn sounded',
    flash: 'Lights flashed',
  },
  busy: 'Wait for this command to finish.',
  blockers: {
    phoneOffline: 'Remote control needs internet, and you’re offline.',
    serverUnreachable: 'Remote control is off until Kickstand can be reached.',
    vehicleOffline: 'Vehicle offline – showing last known state',
  },
  tryBluetooth: 'Try Bluetooth',
  problems: {
    lost: {
      title: 'Vehicle reported lost',
      text: 'Its owner can unlock it over Bluetooth, or turn off Report lost.',
    },
    refused: {
      title: 'The vehicle refused',
      text: 'Nothing has changed. Try again in a moment.',
    },
    timedOut: {
      title: 'Command timed out',
      text: 'The vehicle didn’t answer. If it obeyed anyway, its status will show it.',
    },
    connectionLost: {
      title: 'Connection lost – outcome unknown',
      text: 'The status will show what happened once you’re back online.',
    },
    neverSent: {
      title: 'The command was not sent',
      text: 'Nothing has changed. Send it again if you still want it.',
    },
    permissionDenied: {
      title: 'Bluetooth permission needed',
      text: 'Try again, and allow Kickstand to use Bluetooth.',
    },
    permissionBlocked: {
      title: 'Bluetooth is not allowed for Kickstand',
      text: 'Allow it in your phone’s settings, then try again.',
    },
    radioOff: {
      title: 'Bluetooth is off',
      text: 'Switch it on in your phone’s quick settings, then try again.',
    },
    noRadio: {
      title: 'This phone has no Bluetooth',
      text: 'Use the remote controls instead.',
    },
    noKey: {
      title: 'This phone has no key yet',
      text: 'Go online for a moment to fetch it. After that it works offline.',
    },
    outOfRange: {
      title: 'Vehicle out of range',
      text: 'Move within a few metres of it, then try again.',
    },
    connectFailed: {
      title: 'Couldn’t connect to the vehicle',
      text: 'Nothing has changed. Move closer and try again.',
    },
    moving: {
      title: 'Vehicle is moving',
      text: 'It won’t lock until it has stopped.',
    },
    ownerOnly: {
      title: 'Vehicle reported lost',
      text: 'Only its owner can unlock it now.',
    },
    keyOutOfDate: {
      title: 'Your key is out of date',
      text: 'Go online for a moment to fetch the new one, then try again.',
    },
    keyRefused: {
      title: 'The vehicle didn’t accept your key',
      text: 'Try again. If it keeps happening, sign out and back in.',
    },
    linkLost: {
      title: 'Bluetooth link lost – outcome unknown',
      text: CHECK_THE_VEHICLE,
    },
    unverified: {
      title: 'Reply not verified – outcome unknown',
      text: CHECK_THE_VEHICLE,
    },
  },
  activity: {
    title: 'Recent activity',
    empty: 'Nothing yet. Locks, unlocks and honks will be listed here.',
    unavailable: 'Earlier activity shows when you’re back online.',
    you: 'You',
    succeeded: {
      lock: '{{name}} locked it',
      unlock: '{{name}} unlocked it',
      honk: '{{name}} sounded the horn',
      flash: '{{name}} flashed the lights',
    },
    tried: {
      lock: '{{name}} tried to lock it',
      unlock: '{{name}} tried to unlock it',
      honk: '{{name}} tried the horn',
      flash: '{{name}} tried the lights',
    },
    proximity: 'By walking up',
    queued: 'Waiting to sync',
  },
};
