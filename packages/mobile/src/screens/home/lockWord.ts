// Names a vehicle's lock state. A vehicle never heard from is not "unlocked".

import type { Vehicle } from '@kickstand/shared';

export function lockWord({ locked, statusAt }: Vehicle) {
  if (locked) return 'locked';
  return statusAt ? 'unlocked' : 'lockUnknown';
}
