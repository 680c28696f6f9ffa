import fc from 'fast-check';

/** What happens to one request. A `late` or `repeated` one reaches the server at a later step. */
const NETWORK_FAULTS = [
  'dropped',
  'replyLost',
  'late',
  'repeated',
  'requestHeld',
  'replyHeld',
] as const;
export type NetworkFault = (typeof NETWORK_FAULTS)[number];

const WEIGHTS = {
  sync: 14,
  deliver: 4,
  addFriend: 3,
  addShop: 1,
  addStaff: 1,
  meet: 3,
  edit: 7,
  hiddenMemo: 3,
  remove: 3,
  restore: 2,
  merge: 4,
  editProfile: 2,
  switchField: 4,
  exchange: 2,
  unlink: 1,
  signOut: 1,
  relaunch: 2,
};
export type Action = keyof typeof WEIGHTS;

export const PHONES = 3;
const DAY = 86_400_000;

/** Without bias, since small numbers are no edge case here: they would only mean the same phone. */
const below = (limit: number) => fc.noBias(fc.nat(limit - 1));
const sometimes = <T>(value: fc.Arbitrary<T>, oneIn: number) =>
  fc.oneof({ arbitrary: fc.constant(undefined), weight: oneIn - 1 }, value);

const steps = fc.record({
  phone: below(PHONES),
  action: fc.oneof(
    ...Object.entries(WEIGHTS).map(([action, weight]) => ({
      arbitrary: fc.constant(action as Action),
      weight,
    })),
  ),
  /** Seeds what the action picks: which record, which field, which ids. */
  seed: below(2 ** 30),
  /** No time at all between steps makes stamps tie. */
  afterMs: fc.constantFrom(0, 0, 1, 1000, 60_000),
  /** The fault, if any, for each of the step's requests in order. */
  networkFaults: fc.array(sometimes(fc.constantFrom(...NETWORK_FAULTS), 3), { maxLength: 4 }),
  killAfterWrites: sometimes(below(6), 6),
});

export const histories = fc.record({
  skews: fc.array(fc.constantFrom(0, DAY, -DAY), { minLength: PHONES, maxLength: PHONES }),
  steps: fc.noBias(fc.array(steps, { maxLength: 80, size: 'max' })),
});

export type History = typeof histories extends fc.Arbitrary<infer T> ? T : never;
export type Step = History['steps'][number];
