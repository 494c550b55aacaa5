// How secrets are stored: tokens and codes hashed, vehicle keys encrypted.

import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hash,
  randomBytes,
} from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;

export function hmac(key: Uint8Array, message: Uint8Array | string): Buffer {
  return createHmac('sha256', key).update(message).digest();
}

export function hashToken(token: string): string {
  return hash('sha256', token);
}

/** Keyed, since a plain hash of a few digits is undone by trying them all. */
export function hashCode(
  secretKey: Buffer,
  owner: string,
  code: string
): string {
  return hmac(secretKey, `${owner}\n${code}`).toString('hex');
}

export function fingerprintOf(secretKey: Buffer): string {
  return hmac(secretKey, 'fingerprint').toString('hex');
}

export function encryptKey(secretKey: Buffer, key: Buffer): string {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(CIPHER, secretKey, iv);
  const body = Buffer.concat([cipher.update(key), cipher.final()]);
  return [iv, body, cipher.getAuthTag()]
    .map(part => part.toString('hex'))
    .join('.');
}

export function decryptKey(secretKey: Buffer, stored: string): Buffer {
  const [iv, body, tag] = stored
    .split('.')
    .map(part => Buffer.from(part, 'hex'));
  const decipher = createDecipheriv(CIPHER, secretKey, iv).setAuthTag(tag);
  return Buffer.concat([decipher.update(body), decipher.final()]);
}
