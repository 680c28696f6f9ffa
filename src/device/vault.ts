/** Holds one secret, the session, in the phone's keychain. */
export interface Vault {
  read(): Promise<string | undefined>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}
