// Words that the phone's system shows on the app's behalf.

export const system = {
  channels: {
    theft: 'Theft alerts',
    reminders: 'Reminders',
    unlocks: 'Automatic unlocks',
    background: 'Running in the background',
  },
  background: {
    alerts: 'Watching for alerts',
    proximity: 'Ready to unlock as you walk up',
    both: 'Watching for alerts, and ready to unlock',
  },
};
