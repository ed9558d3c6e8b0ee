/** The one item that outlives "Delete all saved data" and a reinstall. Either call may throw. */
export interface Keychain {
  /** Null only if nothing was ever written. */
  read(): string | null;
  write(text: string): void;
}
