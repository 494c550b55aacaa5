// Where the phone is.

import type { Cancel, LatLng } from '@kickstand/shared';

export type LocationProblem = 'denied' | 'noFix';

export interface Location {
  /** Keeps watching after `noFix`, so a later fix still arrives. */
  watch: (
    onFix: (position: LatLng) => void,
    onProblem: (problem: LocationProblem) => void
  ) => Cancel;
}
