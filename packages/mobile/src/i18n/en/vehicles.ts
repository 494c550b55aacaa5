// My vehicles, and sharing them.

export const vehicles = {
  bindAnother: 'Bind another vehicle',
  roles: { owner: 'Yours', rider: 'Shared with you' },
  nickname: 'Nickname',
  model: 'Model',
  frameNumber: 'Frame number',
  riders: {
    title: 'Shared with',
    rights:
      'Riders can lock, unlock and find it, and see its status and alerts.',
    share: 'Share with someone',
    contact: 'Their phone number or e-mail',
    shareHint:
      'The vehicle appears for them when they sign in to Kickstand with it.',
    shareButton: 'Share',
    remove: 'Remove',
    transfer: 'Make owner',
    confirmRemove: {
      title: 'Remove {{contact}}?',
      message:
        'They lose the vehicle at once. Their Bluetooth key stops working as soon as it has a signal, or you use Bluetooth on it.',
      confirmLabel: 'Remove',
    },
    confirmTransfer: {
      title: 'Make {{contact}} the owner?',
      message: 'You stay on as a rider. Only they can give it back.',
      confirmLabel: 'Transfer',
    },
  },
  part: {
    owner: {
      label: 'Unbind vehicle',
      footnote:
        'An owner can’t just leave. To pass it on with its settings, share it and make that rider the owner.',
      confirm: {
        title: 'Unbind “{{name}}”?',
        message:
          'Its riders, geofences, alerts and keys are removed, and anyone with its binding code can bind it. You keep your trips.',
        confirmLabel: 'Unbind',
      },
    },
    rider: {
      label: 'Leave vehicle',
      footnote: 'You keep your trips.',
      confirm: {
        title: 'Leave “{{name}}”?',
        message: 'You can’t use it again until its owner shares it with you.',
        confirmLabel: 'Leave',
      },
    },
  },
};
