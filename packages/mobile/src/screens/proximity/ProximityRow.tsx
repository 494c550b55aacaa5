import type { Vehicle } from '@kickstand/shared';

export function ProximityRow(_props: { vehicle: Vehicle }) {
  return null;
}
