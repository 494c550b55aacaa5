// The Me tab and the profile.

export const me = {
  editProfile: '{{name}}, edit profile',
  name: 'Name',
  nameHint: 'People who share a vehicle with you see this.',
  signOutOthers: {
    title: 'Sign out other phones',
    detail: 'If you’ve lost one',
    done: 'Your other phones are signed out.',
    confirm: {
      title: 'Sign out other phones?',
      message:
        'They lose your account at once. Their Bluetooth keys stop working as soon as each vehicle has a signal, or you use Bluetooth on it from this phone.',
      confirmLabel: 'Sign them out',
    },
  },
  signOut: {
    title: 'Sign out',
    busy: 'Signing out…',
    confirm: {
      title: 'Sign out?',
      message:
        'This phone will get no more alerts, and won’t unlock your vehicles until you sign in again.',
      confirmLabel: 'Sign out',
    },
  },
};
