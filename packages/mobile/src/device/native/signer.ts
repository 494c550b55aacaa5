// Cryptography by OpenSSL, through react-native-quick-crypto.

import { createHmac, randomUUID } from 'react-native-quick-crypto';
import type { Signer } from '../signer';

export const signer: Signer = {
  hmacSha256: (key, message) =>
    Uint8Array.from(createHmac('sha256', key).update(message).digest()),
  randomUuid: () => randomUUID(),
};
