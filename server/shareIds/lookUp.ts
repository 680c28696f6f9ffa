import { parseTypedId } from '../../domain/shareCode';
import type { Services } from '../context';
import { notFound } from '../http/errors';
import { refund, spend } from '../limits/rates';

export interface Asker {
  userId: string;
  address: string;
}

/** Finds what a typed ID names, or throws a 404. Misses are limited, so IDs can't be guessed. */
export async function lookUpShareId<T>(
  services: Services,
  { userId, address }: Asker,
  typed: string,
  find: (shareId: string) => Promise<T | undefined>,
): Promise<T> {
  await spend(services, 'unknownIdsPerAccount', { userId });
  await spend(services, 'unknownIdsPerAddress', address);
  const shareId = parseTypedId(typed);
  const found = shareId && (await find(shareId));
  if (!found) throw notFound('Code not found');
  await refund(services, 'unknownIdsPerAccount', { userId });
  await refund(services, 'unknownIdsPerAddress', address);
  return found;
}
