import { getRandomValues, randomUUID } from 'expo-crypto';
import type { Random } from '../random';

export const random: Random = {
  uuid: () => randomUUID(),
  // Not `getRandomBytes`, which may fall back on `Math.random` in a development build.
  bytes: (count) => getRandomValues(new Uint8Array(count)),
};
