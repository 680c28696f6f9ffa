import type { LinkedProfile } from '../wire/exchange';
import { asPublic } from './profile';

/** Covers a change that committed just after the last reply, and instances whose clocks differ. */
const OVERLAP_MS = 30_000;

/** A profile is sent if it changed, or was linked, after this moment. */
export function newsCutoff(since: string | undefined, now: number): Date {
  const cutoff = since ? Date.parse(since) - OVERLAP_MS : 0;
  // A `since` in the future means that the server's clock was set back, so it proves nothing.
  return new Date(cutoff > now ? 0 : cutoff);
}

export function asLinked(profile: Parameters<typeof asPublic>[0], linkedAt: Date): LinkedProfile {
  return { ...asPublic(profile), linkedAt: linkedAt.toISOString() };
}
