// Saves parts of the store on the phone, so that the app opens at once and with
// no network. Changing a saved slice's shape needs a new FORMAT and a migration
// in `loadSavedState`.

import type { Cancel } from '@kickstand/shared';
import type { RootState } from '../store';
import { cancelAll, watch, type Core } from './core';

const FORMAT = 1;
const SAVED_SLICES = [
  'campus',
  'clock',
  'control',
  'garage',
  'profile',
  'proximity',
  'queue',
] as const;

type SavedState = Partial<Pick<RootState, (typeof SAVED_SLICES)[number]>>;

interface Envelope {
  format: number;
  state: unknown;
}

export async function loadSavedState({ device }: Core): Promise<SavedState> {
  const saved: Record<string, unknown> = {};
  // Settled, so that one unreadable slice costs none of the others.
  await Promise.allSettled(
    SAVED_SLICES.map(async name => {
      const text = await device.storage.getItem(name);
      if (text === null) return;
      const { format, state } = JSON.parse(text) as Envelope;
      if (format === FORMAT) saved[name] = state;
    })
  );
  return saved;
}

export function keepStateSaved(core: Core): Cancel {
  const atStart = core.store.getState();

  return cancelAll(
    ...SAVED_SLICES.map(name => {
      let written = atStart[name];
      return watch(
        core,
        root => root[name],
        state => {
          if (state === written) return;
          written = state;
          const envelope: Envelope = { format: FORMAT, state };
          void core.device.storage.setItem(name, JSON.stringify(envelope));
        }
      );
    })
  );
}
