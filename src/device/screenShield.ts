import type { Cancel } from './clock';

/** Keeps the screen out of the phone's list of recent apps, until it is cancelled. */
export type ShieldScreen = () => Cancel;
