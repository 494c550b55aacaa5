// Cryptography.

export interface Signer {
  hmacSha256: (key: Uint8Array, message: Uint8Array) => Uint8Array;
  randomUuid: () => string;
}
