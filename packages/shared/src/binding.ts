// What a frame number and a binding code must look like.

export const VIN_LENGTH = 17;
export const BINDING_CODE_LENGTH = 8;

export type VinProblem = 'characters' | 'ambiguousLetter' | 'length';

/** Undoes what typing and pasting add: case, width, spaces and dashes. */
export function cleanCode(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(/[\s\-\u200b\u2010-\u2015\u2212]/g, '')
    .toUpperCase();
}

export function findVinProblem(vin: string): VinProblem | null {
  if (/[^A-Z0-9]/.test(vin)) return 'characters';
  if (/[IOQ]/.test(vin)) return 'ambiguousLetter';
  return vin.length === VIN_LENGTH ? null : 'length';
}

export function isBindingCode(code: string): boolean {
  return code.length === BINDING_CODE_LENGTH && /^\d+$/.test(code);
}
