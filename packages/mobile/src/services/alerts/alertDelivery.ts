import type { Cancel } from '@kickstand/shared';
import type { Core } from '../core';

export function startAlertDelivery(_core: Core): Cancel {
  return () => {};
}
