/** Holds the one secret that the app has: the editor's tokens. */
export interface Keychain {
  read(): Promise<string | null>;
  write(secret: string): Promise<unknown>;
  erase(): Promise<unknown>;
}
