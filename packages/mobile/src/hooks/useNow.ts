// The time by the server's clock, ticking, so that ages keep advancing and are
// right when the phone's own clock is wrong.

import { every } from '@kickstand/shared';
import { useEffect, useState } from 'react';
import { selectClockOffset } from '../store/clock';
import { useDevice } from './useRuntime';
import { useAppSelector } from './useStore';

export function useNow(tickMs = 5000): number {
  const { clock } = useDevice();
  const offsetMs = useAppSelector(selectClockOffset);
  const [phoneNow, setPhoneNow] = useState(clock.now);

  useEffect(
    () => every(clock, tickMs, () => setPhoneNow(clock.now())),
    [clock, tickMs]
  );
  return phoneNow + offsetMs;
}
