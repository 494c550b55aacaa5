// The keychain and plain storage, over anything that keeps strings by name.

import type { Device } from '../../packages/mobile/src/device';

const SECRET = 'keychain/';
const PLAIN = 'storage/';

/** `disk` is a plain object in a test, and `localStorage` in the preview. */
export function createStores(
  disk: Partial<Record<string, string>>
): Pick<Device, 'keychain' | 'storage'> {
  const read = (key: string) => Promise.resolve(disk[key] ?? null);

  function write(key: string, value: string) {
    disk[key] = value;
    return Promise.resolve();
  }

  function erase(...keys: string[]) {
    for (const key of keys) delete disk[key];
    return Promise.resolve();
  }

  return {
    keychain: {
      get: name => read(SECRET + name),
      set: (name, secret) => write(SECRET + name, secret),
      remove: name => erase(SECRET + name),
      clear: () =>
        erase(...Object.keys(disk).filter(key => key.startsWith(SECRET))),
    },
    storage: {
      getItem: key => read(PLAIN + key),
      setItem: (key, value) => write(PLAIN + key, value),
      removeItem: key => erase(PLAIN + key),
    },
  };
}
