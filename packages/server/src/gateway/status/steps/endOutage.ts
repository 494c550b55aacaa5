// Lets the next outage alert. Only a fresh status ends one: a backlog trickling
// in over a poor signal does not.

import { isOnline } from '@kickstand/shared';
import type { Step } from '../step';

export const endOutage: Step = ({ clock }, { at, memory }) => {
  if (isOnline(at, clock.now())) delete memory.offlineAlerted;
};
