// The Security screen.

export const security = {
  waiting: {
    title: 'Waiting for the vehicle',
    text: 'Your settings are saved, and reach it as soon as it has a signal.',
  },
  applied: 'The vehicle has these settings.',
  autoArm: {
    title: 'Auto-arm on lock',
    detail: 'The alarm arms each time the vehicle is locked.',
    value: 'Always on',
  },
  sensitivity: {
    title: 'Alarm sensitivity',
    choices: { low: 'Low', medium: 'Medium', high: 'High' },
    hints: {
      low: 'Only a hard shake sets it off. For a crowded rack.',
      medium: 'A push or a lift sets it off. Right for most places.',
      high: 'A light touch sets it off. For a quiet spot at night.',
    },
  },
  lost: {
    section: 'Lost or stolen',
    title: 'Report lost',
    effects:
      'The vehicle reports its position every 30 seconds, remote unlock is blocked, and all its riders are alerted when it moves. You can still unlock it over Bluetooth.',
    ask: 'Report this vehicle lost?',
    find: 'See where it is',
    found: {
      title: 'Have you got it back?',
      message: 'Remote unlock will work again for all its riders.',
      confirmLabel: 'Turn off',
    },
  },
};
