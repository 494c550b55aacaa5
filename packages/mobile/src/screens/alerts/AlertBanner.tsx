import type { AlertEvent } from '@kickstand/shared';

export function AlertBanner(_props: { alert: AlertEvent }) {
  return null;
}
