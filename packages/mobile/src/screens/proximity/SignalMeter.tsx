import type { Vehicle } from '@kickstand/shared';

export function SignalMeter(_props: { vehicle: Vehicle }) {
  return null;
}
