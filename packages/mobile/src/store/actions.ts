// Events that concern several slices.

import type { SignedIn } from '@kickstand/shared';
import { createAction } from '@reduxjs/toolkit';

/** The app has started, and read what the last run saved. */
export const restored = createAction<{ saved: object; token: string | null }>(
  'restored'
);

export const signedIn = createAction<SignedIn>('signedIn');

/** `byServer` means that the session ended without the person asking. */
export const signedOut = createAction<{ byServer: boolean }>('signedOut');
