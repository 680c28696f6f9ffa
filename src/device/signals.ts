import type { Cancel } from './clock';

/** Changes in the phone's state. A listener hears of changes only, not of the state it starts in. */
export interface Signals {
  onConnection(listener: (connected: boolean) => void): Cancel;
  /** A system prompt over the app, such as Face ID's, doesn't count as leaving it. */
  onForeground(listener: (inForeground: boolean) => void): Cancel;
}
