// Whether the app is on screen.

import type { Cancel } from '@kickstand/shared';

export interface Lifecycle {
  isForeground: () => boolean;
  onChange: (listener: (foreground: boolean) => void) => Cancel;
}
