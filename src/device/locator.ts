import type { Position } from '../../domain/geo';

/** `approximate` is a grant, but too rough to tell what is within 500 m. */
export type LocationAccess = 'precise' | 'approximate' | 'denied';

export interface Locator {
  /** Prompts if the user hasn't been asked yet. */
  requestAccess(): Promise<LocationAccess>;
  /** A fix from the last few minutes, at once. Never prompts and never rejects. */
  recent(): Promise<Position | undefined>;
  /** A fresh fix. Rejects if location is off, and in a basement may never settle. */
  current(): Promise<Position>;
}
