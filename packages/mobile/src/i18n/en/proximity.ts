// Proximity unlock on Home, and the signal meter on Find.

export const proximity = {
  title: 'Proximity unlock',
  explanation: {
    title: 'Unlock as you walk up?',
    message:
      'Stand by your vehicle for 3 seconds, phone in pocket, and it unlocks. If you don’t ride off, it locks again in 2 minutes. This uses Bluetooth in the background, and notifies you each time.',
    confirmLabel: 'Turn on',
    cancelLabel: 'Not now',
  },
  status: {
    off: 'Unlocks as you walk up',
    looking: 'Looking for your vehicle',
    closer: 'Getting closer',
    unlocking: 'Unlocking…',
    unlocked: 'Resting while unlocked',
    pausedByMe: 'Paused until {{time}} after your lock',
    paused: 'Paused until {{time}} after the last lock',
    mustLeave: 'Waiting for you to walk away',
    tie: 'Two vehicles are equally near. Step closer to one.',
    retrying: 'Couldn’t unlock. Trying again shortly.',
    ownerOnly: 'Reported lost, so only the owner can unlock',
  },
  radio: {
    off: 'Bluetooth is off. Switch it on in quick settings.',
    unauthorized: 'Bluetooth permission needed',
    unsupported: 'This phone has no Bluetooth',
  },
  allow: 'Allow Bluetooth',
  unlocked: {
    title: '{{name}} unlocked',
    body: 'It opened as you walked up, and locks again in 2 minutes unless you ride off.',
  },
  meter: {
    title: 'Bluetooth signal',
    beside: 'Right beside you',
    close: 'A few steps away',
    near: 'Nearby',
    far: 'Just in range',
    warmer: 'Warmer',
    colder: 'Colder',
  },
};
