import { minutesInDay, minutesInHour } from 'date-fns/constants';

/** At most `count` in a window that opens with the first. */
export interface Rate {
  count: number;
  minutes: number;
}

/** Those per network address allow for a whole bar behind one. */
const RATES = {
  requestsPerAccount: { count: 600, minutes: 1 },
  guestRequestsPerAddress: { count: 300, minutes: 1 },
  codesPerEmail: { count: 10, minutes: minutesInHour },
  codesPerAddress: { count: 200, minutes: minutesInHour },
  wrongCodesPerEmail: { count: 10, minutes: minutesInHour },
  dailyWrongCodesPerEmail: { count: 30, minutes: minutesInDay },
  unknownIdsPerAccount: { count: 40, minutes: 15 },
  unknownIdsPerAddress: { count: 400, minutes: 15 },
  newIdsPerAccount: { count: 300, minutes: minutesInDay },
  exportsPerAccount: { count: 20, minutes: minutesInHour },
} satisfies Record<string, Rate>;

const KB = 1024;
const MB = 1024 * KB;

const SIZES = {
  bodyBytes: 64 * KB,
  syncBodyBytes: 4 * MB,
  nesting: 16,
  pushRecords: 2000,
  pullRecords: 2000,
  pullBytes: 1 * MB,
  accountRecords: 200_000,
  accountBytes: 100 * MB,
};

export type RateName = keyof typeof RATES;
export const RATE_NAMES = Object.keys(RATES) as RateName[];

export type Limits = Record<RateName, Rate> & typeof SIZES;

/** docs/api.md lists each of these. */
export const DEFAULT_LIMITS: Limits = { ...RATES, ...SIZES };
