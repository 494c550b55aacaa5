// Byte helpers that need neither Buffer nor TextEncoder.

export function fromHex(hex: string): Uint8Array {
  return Uint8Array.from(hex.match(/../g) ?? [], pair => parseInt(pair, 16));
}

export function toHex(bytes: Uint8Array): string {
  return Array.from(bytes, byte => byte.toString(16).padStart(2, '0')).join('');
}

export function fromAscii(text: string): number[] {
  return Array.from(text, character => character.charCodeAt(0));
}

/** Big-endian, like every number in the protocol. */
export function fromUint(value: number, byteCount: number): Uint8Array {
  return fromHex(value.toString(16).padStart(2 * byteCount, '0'));
}

export function toUint(bytes: Uint8Array): number {
  return bytes.reduce((value, byte) => value * 256 + byte, 0);
}

/** Takes as long wherever the first difference is. */
export function sameBytes(a: Uint8Array, b: Uint8Array): boolean {
  const difference = a.reduce((bits, byte, i) => bits | (byte ^ b[i]), 0);
  return a.length === b.length && difference === 0;
}
