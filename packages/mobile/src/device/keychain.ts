// Secrets, kept in the Keychain or Keystore and readable in a pocket.

export interface Keychain {
  get: (name: string) => Promise<string | null>;
  set: (name: string, secret: string) => Promise<void>;
  remove: (name: string) => Promise<void>;
  /** Removes every secret, also those that outlived a reinstall. */
  clear: () => Promise<void>;
}
