import { isAlive } from '../../domain/alive';
import { deletionEdit, restoreEdits } from '../../domain/deletion';
import { distinctionEdits } from '../../domain/duplicates';
import { changedFields, meetingEdits, type Edit, type Meeting } from '../../domain/edits';
import type { EncounterInput, FriendInput, ShopInput, StaffInput } from '../../domain/fields';
import { friendMergeEdits, joinMemos, shopMergeEdits, type HasEnded } from '../../domain/merge';
import { createDetachPatch, overridePublished } from '../../domain/published';
import type { Kind, MergeKind } from '../../domain/records';
import type { Random } from '../device/random';
import type { HiddenMemos } from './hiddenMemos';
import type { Notebook, Plan } from './notebook';

/** What a form hands over. Its `id` is fixed when it opens, so saving twice makes one record. */
export interface Submission<Input> {
  id: string;
  values: Input;
  /** What the form opened with, if it edits a record. Only fields that differ from it are saved. */
  before?: Input;
  /** Left out if the lock was never opened. */
  hiddenMemo?: string;
}

export interface MergeChoice<Input> {
  targetId: string;
  sourceId: string;
  values: Input;
  /** Left out unless the user trimmed it. */
  hiddenMemo?: string;
}

/** What the user can do to records. Each resolves once it is on disk, or rejects with nothing lost. */
export interface Records {
  saveFriend(submission: Submission<FriendInput>, meeting?: Meeting): Promise<void>;
  saveShop(submission: Submission<ShopInput>): Promise<void>;
  saveStaff(submission: Submission<StaffInput>): Promise<void>;
  saveEncounter(submission: Submission<EncounterInput>): Promise<void>;
  /** Logs an encounter, unless there is one at that shop on that night. */
  meet(friendId: string, meeting: Meeting): Promise<void>;
  remove(kind: Kind, id: string, options?: { dropEncounters: boolean }): Promise<void>;
  restore(kind: Kind, id: string): Promise<void>;
  mergeFriends(choice: MergeChoice<FriendInput>): Promise<void>;
  mergeShops(choice: MergeChoice<ShopInput>): Promise<void>;
  /** The friend stops following their profile. The exchange itself is unaffected. */
  detachProfile(friendId: string): Promise<void>;
  /** "Not the same", or with `false` its Undo. */
  tellApart(kind: MergeKind, ids: [string, string], distinct: boolean): Promise<void>;
}

interface Needs {
  notebook: Notebook;
  hiddenMemos: HiddenMemos;
  random: Random;
  hasEnded: HasEnded;
}

function edited<Input extends object>(
  { values, before }: Submission<Input>,
  table: ReadonlyMap<string, unknown>,
  id: string,
): Partial<Input> {
  return before && table.has(id) ? changedFields(before, values) : values;
}

function pairOf<T extends { id: string }>(
  find: (id: string) => T | undefined,
  choice: MergeChoice<unknown>,
): [T, T] {
  const [target, source] = [find(choice.targetId), find(choice.sourceId)];
  if (target?.id !== choice.targetId || source?.id !== choice.sourceId || target === source) {
    throw new RangeError('Only two living records can be merged');
  }
  return [target, source];
}

export function createRecords({ notebook, hiddenMemos, random, hasEnded }: Needs): Records {
  /** The record goes first, so that a hidden memo never exists without one. */
  async function save(id: string, hiddenMemo: string | undefined, plan: Plan): Promise<void> {
    await notebook.change((book, now) =>
      plan(book, now).filter(({ patch }) => Object.keys(patch).length > 0),
    );
    if (hiddenMemo !== undefined) await hiddenMemos.write(id, hiddenMemo);
  }

  const saveAs =
    (kind: Exclude<Kind, 'friends'>) =>
    (submission: Submission<ShopInput | StaffInput | EncounterInput>): Promise<void> => {
      const { id, hiddenMemo } = submission;
      return save(id, hiddenMemo, (book) => {
        const table = book.tables.records[kind];
        const patch = edited(submission, table, id);
        const edit = { kind, id, patch } as Edit;
        const hasChanges = Boolean(hiddenMemo) || Object.keys(patch).length > 0;
        // Recently deleted doesn't list staff or encounters. If another phone deleted one while
        // its form was open, saving a change restores it.
        const shouldRestore = kind !== 'shops' && hasChanges && table.get(id)?.deletedAt;
        return shouldRestore ? [edit, ...restoreEdits(book, kind, id)] : [edit];
      });
    };

  /** Hidden memos are joined on reading, so this writes one only if that would give another text. */
  function merge(
    { targetId, sourceId, hiddenMemo }: MergeChoice<unknown>,
    plan: Plan,
  ): Promise<void> {
    return save(
      targetId,
      hiddenMemo ?? joinMemos([targetId, sourceId].map(hiddenMemos.read)),
      plan,
    );
  }

  return {
    saveFriend(submission, meeting) {
      const { id, hiddenMemo } = submission;
      return save(id, hiddenMemo, (book) => {
        const { friends } = book.tables.records;
        const patch = overridePublished(
          friends.get(id)?.published,
          edited(submission, friends, id),
        );
        return [{ kind: 'friends', id, patch }, ...meetingEdits(book, id, meeting, random.uuid())];
      });
    },
    saveShop: saveAs('shops'),
    saveStaff: saveAs('staff'),
    saveEncounter: saveAs('encounters'),
    meet: (friendId, meeting) =>
      notebook.change((book) => meetingEdits(book, friendId, meeting, random.uuid())),
    remove: (kind, id, options) =>
      notebook.change((book, now) => {
        const { records } = book.tables;
        const record = records[kind].get(id);
        return record && isAlive(record, records)
          ? [deletionEdit(book, kind, id, now, options?.dropEncounters)]
          : [];
      }),
    restore: (kind, id) => notebook.change((book) => restoreEdits(book, kind, id)),
    detachProfile: (friendId) =>
      notebook.change((book) => {
        const friend = book.person(friendId)?.friend;
        return friend ? [{ kind: 'friends', id: friend.id, patch: createDetachPatch(friend) }] : [];
      }),
    tellApart: (kind, ids, distinct) =>
      notebook.change((book) => distinctionEdits(book, kind, ids, distinct)),
    mergeFriends: (choice) =>
      merge(choice, (book, now) => {
        const [target, source] = pairOf(book.person, choice);
        return friendMergeEdits(target.friend, source.friend, choice.values, hasEnded, now);
      }),
    mergeShops: (choice) =>
      merge(choice, (book, now) =>
        shopMergeEdits(...pairOf(book.shop, choice), choice.values, now),
      ),
  };
}
