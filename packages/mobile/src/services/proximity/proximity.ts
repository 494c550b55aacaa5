import type { Cancel } from '@kickstand/shared';
import type { Scanner } from '../bluetooth/scanner';
import type { Control } from '../control/control';
import type { Core } from '../core';

export function startProximity(
  _core: Core,
  _scanner: Scanner,
  _control: Control
): Cancel {
  return () => {};
}
