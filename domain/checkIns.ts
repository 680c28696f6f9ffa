import { millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';
import { idSchema } from './fields';
import { nightOf } from './night';

export const checkInSchema = z.object({
  /** Milliseconds since 1970. */
  time: z.number(),
  /** Undefined for a check-out. */
  shopId: idSchema.optional(),
});
export type CheckIn = z.infer<typeof checkInSchema>;

/** People check in some time after arriving, so a night's first check-in also covers this long before it. */
const ARRIVAL_MARGIN_MS = millisecondsInHour;

/** The shop where the user was at `time`, given `checkIns` from oldest to newest. */
export function findShopIdAt(checkIns: readonly CheckIn[], time: number): string | undefined {
  const night = nightOf(time);
  const precedingCheckIns = checkIns
    .filter((checkIn) => nightOf(checkIn.time) === night)
    .filter((checkIn, index) => checkIn.time <= time + (index === 0 ? ARRIVAL_MARGIN_MS : 0));
  return precedingCheckIns.at(-1)?.shopId;
}
