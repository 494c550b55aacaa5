// Alerts, their notifications and the settings for them.

export const alerts = {
  types: {
    vibration: {
      title: 'Shaken while locked',
      advice: 'Tap to check on it.',
      setting: 'Shaken while locked',
    },
    fence_exit: {
      title: 'Left “{{fence}}”',
      advice: 'Tap to see where it is.',
      setting: 'Left a geofence',
    },
    fence_enter: {
      title: 'Entered “{{fence}}”',
      advice: 'Tap to see where it is.',
      setting: 'Entered a geofence',
    },
    lost_moved: {
      title: 'Moved while lost',
      advice: 'Tap to see where it is.',
      setting: 'Moved while lost',
    },
    left_unlocked: {
      title: 'Left unlocked',
      advice: 'Tap to find and lock it.',
      setting: 'Left unlocked',
    },
    low_battery: {
      title: 'Battery low',
      advice: 'Charge or swap it soon.',
      setting: 'Battery low',
    },
    offline: {
      title: 'Offline for a day',
      advice: 'Tap to see where it was last.',
      setting: 'Offline for a day',
    },
  },
  notificationBody: '{{vehicle}} · {{time}}. {{advice}}',
  place: {
    away: '{{distance}} {{direction}} of where it is now',
    here: 'Near where it is now',
    unknown: 'Position unknown',
  },
  compass: [
    'north',
    'north-east',
    'east',
    'south-east',
    'south',
    'south-west',
    'west',
    'north-west',
  ],
  unread: 'Unread',
  tabWithUnread: 'Alerts, {{badge}} unread',
  markAllRead: 'Mark all read',
  empty: {
    title: 'All quiet',
    text: 'You’ll see it here if a vehicle is shaken, crosses a geofence, runs low on battery or is left unlocked.',
  },
  notificationsOff: {
    title: 'Notifications are off',
    text: 'Turn them on to hear at once if someone moves your vehicle.',
    allow: 'Turn on notifications',
  },
  settings: {
    theft: {
      title: 'Theft alerts',
      footnote:
        'If none of your phones shows one within a minute, it is sent to the number or e-mail you sign in with.',
    },
    reminders: {
      title: 'Reminders',
      footnote:
        'What you switch off still appears under Alerts. A vehicle shared with you notifies you only if you leave it unlocked, or it moves while lost.',
    },
  },
};
