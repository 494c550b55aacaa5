// Cryptography in plain JavaScript, for Node and the browser alike.

import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import type { Signer } from '../../packages/mobile/src/device/signer';

export const signer: Signer = {
  hmacSha256: (key, message) => hmac(sha256, key, message),
  randomUuid: () => crypto.randomUUID(),
};
