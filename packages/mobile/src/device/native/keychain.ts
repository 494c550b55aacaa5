// Keeps each secret as its own item in the Keychain or under a Keystore key.

import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Keychain } from '../keychain';

export const keychain: Keychain = {
  async get(name) {
    const item = await getGenericPassword({ service: name });
    return item ? item.password : null;
  },
  async set(name, secret) {
    await setGenericPassword(name, secret, {
      service: name,
      // Readable on a locked phone with no prompt, and never in a backup.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async remove(name) {
    await resetGenericPassword({ service: name });
  },
  async clear() {
    const names = await getAllGenericPasswordServices();
    await Promise.all(names.map(keychain.remove));
  },
};
