import type { StoredProfile } from '../../domain/serving/profile';
import type { Entry } from '../../domain/serving/push';
import type { SharedShop } from '../../domain/wire/shopShare';
import type { Random } from '../../src/device/random';

export interface Account {
  id: string;
  email: string;
  profile: StoredProfile;
  /** Keyed by `recordKey`. */
  records: Map<string, Entry & { version: number }>;
  version: number;
  /** When each peer was linked. */
  links: Map<Account, Date>;
  blocked: Set<Account>;
  shopShares: Map<string, { shop: SharedShop; expiresAt: Date }>;
}

/** All that the in-memory API knows. */
export interface Memory {
  /** By email. */
  accounts: Map<string, Account>;
  /** By token. */
  sessions: Map<string, Account>;
  /** The unused code of each email. */
  codes: Map<string, string>;
  now(): number;
  random: Pick<Random, 'uuid'>;
  onCode?: (email: string, code: string) => void;
}

export function randomBelow(bound: number): number {
  return Math.floor(Math.random() * bound);
}
