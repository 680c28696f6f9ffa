/** Asks for the phone's biometrics or passcode. Where none is set, it passes at once. */
export type Unlock = (prompt: string) => Promise<boolean>;
