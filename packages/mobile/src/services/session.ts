// Signing in and out, and picking a session up again when the app starts.

import type { Cancel, SignedIn } from '@kickstand/shared';
import { restored, signedIn, signedOut } from '../store/actions';
import { selectSignedIn } from '../store/session';
import { authApi } from './api/auth';
import { api } from './api/base';
import { watch, type Core } from './core';
import { loadSavedState } from './savedState';

const TOKEN = 'session';

export async function restoreSession(core: Core): Promise<void> {
  const { keychain } = core.device;
  const [saved, token] = await Promise.all([
    loadSavedState(core),
    // An unreadable keychain leads to Sign-in, not to a blank screen.
    keychain.get(TOKEN).catch(() => null),
  ]);
  // On iOS the keychain outlives a reinstall. A token with no profile beside it
  // is such a leftover.
  core.store.dispatch(restored({ saved, token: saved.profile ? token : null }));
}

export async function beginSession(
  { device, store }: Core,
  session: SignedIn
): Promise<void> {
  await device.keychain.clear();
  await device.keychain.set(TOKEN, session.token);
  store.dispatch(signedIn(session));
}

/** Works offline too: the phone forgets the token either way. */
export async function endSession({ store }: Core): Promise<void> {
  await store.dispatch(authApi.endpoints.signOut.initiate());
  store.dispatch(signedOut({ byServer: false }));
}

/** However a session ends, it leaves no token, key or server answer behind. */
export function cleanUpAfterSessions(core: Core): Cancel {
  let hadSession = false;
  return watch(core, selectSignedIn, hasSession => {
    if (hadSession) {
      void core.device.keychain.clear();
      core.store.dispatch(api.util.resetApiState());
    }
    hadSession = hasSession;
  });
}
