// Where the phone is, while the app is on screen. Asks for permission once.

import type { LatLng } from '@kickstand/shared';
import { useEffect, useState } from 'react';
import type { LocationProblem } from '../../device/location';
import { usePermission } from '../../hooks/usePermission';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppSelector } from '../../hooks/useStore';
import { requestPermission } from '../../services/permissions';

export type PhonePosition = LatLng | LocationProblem | 'locating';

export function usePhonePosition(): PhonePosition {
  const runtime = useRuntime();
  const granted = usePermission('location').state === 'granted';
  const foreground = useAppSelector(state => state.phone.foreground);
  const [asked, setAsked] = useState(false);
  const [position, setPosition] = useState<PhonePosition>('locating');

  useEffect(() => {
    void requestPermission(runtime, 'location').then(() => setAsked(true));
  }, [runtime]);

  useEffect(() => {
    if (granted && foreground) {
      return runtime.device.location.watch(setPosition, setPosition);
    }
  }, [granted, foreground, runtime]);

  return asked && !granted ? 'denied' : position;
}
