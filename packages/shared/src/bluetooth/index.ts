// The Bluetooth protocol between a phone and a module, as pure functions.
// docs/module-protocol.md describes it byte by byte.

export * from './advertisement';
export { fromHex, toHex } from './bytes';
export * from './challenge';
export * from './command';
export * from './gatt';
export * from './key';
export type { LockState } from './lockState';
export * from './reply';
export type { Exchange } from './tag';
