// Marks an alert read and shows it on the map.

import type { AlertEvent } from '@kickstand/shared';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useMarkReadMutation } from '../../services/api/alerts';

export function useOpenAlert(): (alert: AlertEvent) => void {
  const navigation = useNavigation();
  const [markRead] = useMarkReadMutation();

  return useCallback(
    alert => {
      if (!alert.read) void markRead(alert.id);
      navigation.navigate('Find', { vehicleId: alert.vehicleId, alert });
    },
    [markRead, navigation]
  );
}
