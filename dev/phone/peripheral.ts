// A module as the stand-in radio meets it, in this process or in another.

type Awaitable<Value> = Value | Promise<Value>;

export interface Peripheral {
  btMac: string;
  /** Null while a phone is connected. */
  advertisement: () => Uint8Array | null;
  /** False while another phone is connected. */
  connect: () => Awaitable<boolean>;
  read: (characteristic: string) => Awaitable<Uint8Array>;
  write: (characteristic: string, value: Uint8Array) => Awaitable<void>;
  disconnect: () => void;
}
