import type { Trait } from '../../domain/fields';
import { countWritten } from '../../domain/hiddenMemo';
import { hasUnsent, privateFields } from '../../domain/myProfile';
import type { Storage } from '../device/storage';
import { openAccount, type Account, type StoreServices } from './account';
import { THIS_PHONE } from './settings';
import { eraseShelf, ownersAmong } from './storage/shelf';
import { SYNC_PROGRESS } from './syncProgress';

/** An account's copy on this phone, and what of it exists nowhere else. */
export interface Copy {
  userId: string;
  /** The profile's nickname, if it has one. */
  nickname?: string;
  people: number;
  shops: number;
  unsentChanges: number;
  hiddenMemos: number;
  /** Half-written forms, and scanned codes that are yet to be added. */
  unfinished: number;
  privateFields: Trait[];
}

export async function describeCopy({
  userId,
  notebook,
  profile,
  hiddenMemos,
  drafts,
  keptCodes,
}: Account): Promise<Copy> {
  await notebook.complete();
  const { book, unsent } = notebook.getState();
  const mine = profile.getState();
  return {
    userId,
    nickname: mine.values.nickname,
    people: book.people().length,
    shops: book.shops().length,
    unsentChanges: unsent + Number(hasUnsent(mine)),
    hiddenMemos: countWritten(hiddenMemos.getState().memos),
    unfinished: drafts.list().length + keptCodes.getState().codes.length,
    privateFields: privateFields(mine),
  };
}

/** The copies that signed-out accounts have left on this phone. */
export async function listCopies(services: StoreServices): Promise<Copy[]> {
  const keys = await services.storage.keys();
  const userIds = ownersAmong(keys).filter((owner) => owner !== THIS_PHONE);
  return Promise.all(
    userIds.map((userId) =>
      openAccount(services, keys, { userId, onUnauthorized: () => undefined }).then(describeCopy),
    ),
  );
}

/** The cursor goes first: if it outlived an erase cut short, the erased records would never return. */
export function eraseCopy(storage: Storage, userId: string): Promise<void> {
  return eraseShelf(storage, userId, SYNC_PROGRESS);
}
