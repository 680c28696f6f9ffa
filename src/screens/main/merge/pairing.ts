import type { Book } from '../../../../domain/book/book';
import type { FriendInput, ShopInput } from '../../../../domain/fields';
import {
  linksDiffer,
  planFriendMerge,
  planShopMerge,
  type MergeOption,
} from '../../../../domain/merge';
import type { Shop } from '../../../../domain/records';
import type { Account } from '../../../store/account';
import type { MergeParams } from './routes';

export interface Side {
  name: string;
  /** Missing for a shop that was passed on and isn't saved. */
  id?: string;
  encounters: number;
  staff: number;
}

export type Values = Partial<FriendInput & ShopInput>;

export interface Conflict {
  field: keyof Values;
  options: { side: MergeOption<Values>['side']; values: Values }[];
}

/** Everything that the Merge screen shows of two records, and the way to make them one. */
export interface Pairing<Input = Values> {
  target: Side;
  source: Side;
  plan: { values: Values; conflicts: Conflict[] };
  linked: boolean;
  /** `hiddenMemo` is given only if the user trimmed it. */
  merge(values: Input, hiddenMemo: string | undefined): Promise<void>;
}

export type Obstacle = 'gone' | 'twoLinks';
type Ids = MergeParams['Merge'];

export function shopSide(book: Book, { id, name }: Shop): Side {
  const encounters = book.regularsAt(id).reduce((sum, { times }) => sum + times, 0);
  return { id, name, encounters, staff: book.staffAt(id).length };
}

function pairFriends(
  { records, links }: Account,
  book: Book,
  ids: Ids,
): Pairing<FriendInput> | Obstacle {
  const [target, source] = [book.person(ids.targetId), book.person(ids.sourceId)];
  if (!target || !source || target === source) return 'gone';
  if (linksDiffer(target.friend, source.friend, links.hasEnded)) return 'twoLinks';
  const sideOf = ({ id, nickname }: typeof target): Side => ({
    id,
    name: nickname,
    encounters: book.visitsOf(id).length,
    staff: 0,
  });
  return {
    target: sideOf(target),
    source: sideOf(source),
    plan: planFriendMerge(target.friend, source.friend),
    linked: [target, source].some(({ friend }) =>
      links.getState().profiles.has(friend.linkedProfileId ?? ''),
    ),
    merge: (values, hiddenMemo) =>
      records.mergeFriends({ targetId: target.id, sourceId: source.id, values, hiddenMemo }),
  };
}

function pairShops({ records }: Account, book: Book, ids: Ids): Pairing<ShopInput> | Obstacle {
  const [target, source] = [book.shop(ids.targetId), book.shop(ids.sourceId)];
  if (!target || !source || target === source) return 'gone';
  return {
    target: shopSide(book, target),
    source: shopSide(book, source),
    plan: planShopMerge(target, source),
    linked: false,
    merge: (values, hiddenMemo) =>
      records.mergeShops({ targetId: target.id, sourceId: source.id, values, hiddenMemo }),
  };
}

export function pairUp(account: Account, book: Book, ids: Ids): Pairing | Obstacle {
  return ids.kind === 'friends' ? pairFriends(account, book, ids) : pairShops(account, book, ids);
}
