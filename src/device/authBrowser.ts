/** The system browser, for signing in with another provider. */
export interface AuthBrowser {
  /** Where the server sends the browser back to. */
  returnUrl: string;
  /** The address that the browser came back with, or nothing if the user closed it. */
  open(url: string): Promise<string | undefined>;
}
