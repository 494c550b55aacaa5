// Words that several areas share.

export const common = {
  back: 'Back',
  backToHome: 'Back to Home',
  cancel: 'Cancel',
  close: 'Close',
  dismiss: 'Dismiss',
  loading: 'Loading',
  openSettings: 'Open settings',
  recentre: 'Recentre the map',
  retry: 'Try again',
  save: 'Save',
  tooLong: 'Use {{max}} characters or fewer.',
  loadFailed: 'Couldn’t load this',
  noAnswer: 'Can’t reach Kickstand. Check your connection and try again.',
  unexpected: 'Something went wrong. Please try again.',
  phoneOffline: 'You’re offline – showing last known state',
  serverUnreachable: 'Can’t reach Kickstand – showing last known state',
  discard: {
    title: 'Discard your changes?',
    message: 'What you entered here has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
  },
  crash: {
    title: 'Something went wrong',
    text: 'This screen couldn’t be shown. Your vehicle is not affected.',
  },
  vehicleGone: {
    title: 'This vehicle is no longer on your account',
    text: 'It was unbound, or is not shared with you any more.',
  },
  mapCredit: {
    openstreetmap: '© OpenStreetMap contributors',
    sample: 'Made-up sample campus',
  },
};
