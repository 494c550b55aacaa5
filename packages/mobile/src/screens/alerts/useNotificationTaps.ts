// Opens the alert behind a tapped notification, also the tap that started the app.

import { useEffect } from 'react';
import { useDevice } from '../../hooks/useRuntime';
import { alertIn } from '../../services/alerts/notification';
import { useOpenAlert } from './useOpenAlert';

export function useNotificationTaps(): void {
  const { notifier } = useDevice();
  const open = useOpenAlert();

  useEffect(
    () =>
      notifier.onOpen(data => {
        const alert = alertIn(data);
        if (alert) open(alert);
      }),
    [notifier, open]
  );
}
