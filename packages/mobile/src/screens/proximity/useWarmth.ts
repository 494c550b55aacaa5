// The vehicle's signal while this screen is in view. It never asks for
// permission: without it there is simply no meter.

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { usePermission } from '../../hooks/usePermission';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppSelector } from '../../hooks/useStore';
import { cancelAll } from '../../services/core';
import { watchWarmth, type Warmth } from '../../services/proximity/warmth';

export function useWarmth(vehicleId: string): Warmth | null {
  const { device, scanner } = useRuntime();
  const allowed = usePermission('bluetooth').state === 'granted';
  const foreground = useAppSelector(({ phone }) => phone.foreground);
  const listening = useIsFocused() && foreground && allowed;
  const [warmth, setWarmth] = useState<Warmth | null>(null);

  useEffect(() => {
    if (!listening) return;
    return cancelAll(
      watchWarmth(device.clock, scanner, vehicleId, setWarmth),
      () => setWarmth(null)
    );
  }, [listening, device, scanner, vehicleId]);

  return warmth;
}
