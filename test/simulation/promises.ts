import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { recentlyDeleted } from '../../domain/deletion';
import { fieldOf } from '../../domain/reconcile';
import { CARRIED_FIELDS } from '../../domain/records';
import type { Phone } from '../support/phone';
import { onScreen } from './userActions';
import type { Handset, World, Written } from './world';

function requireAgreement([first, ...others]: Phone[]) {
  for (const phone of [first, ...others])
    assert.equal(phone.account.notebook.getState().unsent, 0, 'a queue is jammed');
  for (const { book, account } of others) {
    assert.deepEqual(
      book.tables.records,
      first.book.tables.records,
      'phones hold different records',
    );
    assert.deepEqual(onScreen(book), onScreen(first.book), 'phones show different records');
    const [ours, theirs] = [account, first.account].map(({ profile }) => profile.getState());
    assert.deepEqual(ours.visibleFields, theirs.visibleFields, 'phones disagree on what is public');
    assert.equal(ours.values.nickname, theirs.values.nickname, 'phones disagree on the profile');
  }
}

function requireEveryEdit({ book }: Phone, written: Written[]) {
  const targets = written.filter(({ field }) => field === 'mergedInto').map(({ value }) => value);
  const carriedFields = Object.values(CARRIED_FIELDS).flat();
  for (const { kind, id, field, value, stamp } of written) {
    const record = book.tables.records[kind].get(id);
    assert.ok(record, `a saved record of ${kind} is lost`);
    const final = fieldOf(record, field);
    assert.ok(final.stamp >= stamp, `${field} lost ${JSON.stringify(value)} to an older edit`);
    // These also change when a linked profile does, which is no edit of the user's.
    if (['linkedProfileId', 'lastSyncedAt', 'published'].includes(field)) continue;
    // These also change when a late edit is passed on to a merge's target.
    if (field === 'carried' || (targets.includes(id) && carriedFields.includes(field))) continue;
    const isFinal = (other: Written) =>
      other.id === id &&
      other.field === field &&
      other.stamp === final.stamp &&
      isDeepStrictEqual(other.value, final.value);
    assert.ok(written.some(isFinal), `${field} holds what nobody wrote`);
  }
}

/** If the only memo edit concurrent with a merge is on its source, the target contains that edit. */
function requireMergedMemos({ book }: Phone, written: Written[]) {
  const merges = written.filter(({ field, value }) => field === 'mergedInto' && value);
  for (const { id: sourceId, value: targetId, stepId } of merges) {
    const ids = [sourceId, targetId];
    const isOnlyMerge = merges.every(
      (other) => other.stepId === stepId || !(ids.includes(other.id) || ids.includes(other.value)),
    );
    const memoEdits = written.filter(
      (other) =>
        other.field === 'memo' &&
        other.stepId !== stepId &&
        ids.includes(other.id) &&
        ['edit', 'merge'].includes(other.action),
    );
    const target = book.person(sourceId) ?? book.shop(sourceId);
    if (!target || !isOnlyMerge || memoEdits.length !== 1 || memoEdits[0].id !== sourceId) continue;
    const expected = memoEdits[0].value as string;
    assert.ok(target.memo.includes(expected), `the merge target's memo lacks "${expected}"`);
  }
}

function requireDeletedGone({ book }: Phone, written: Written[]) {
  const marks = written.filter(({ field }) => field === 'deletedAt');
  const shown = onScreen(book);
  for (const { kind, id, stamp } of marks.filter(({ action }) => action === 'remove')) {
    const overruled = marks.some(
      (mark) => mark.id === id && mark.stamp >= stamp && ['restore', 'merge'].includes(mark.action),
    );
    assert.ok(
      overruled || !shown[kind].some((record) => record.id === id),
      `a deleted record of ${kind} is back`,
    );
  }
}

/** Once the user has restored all that they deleted, everything must be on some screen, once. */
async function requireNoOrphans({ phone, secrets, account }: Handset) {
  const { records } = phone.book.tables;
  for (const { kind, id } of recentlyDeleted(phone.book, phone.account.now())) {
    if (!records[kind].get(id)!.mergedInto) await phone.account.records.restore(kind, id);
  }
  const shown = onScreen(phone.book);
  for (const kind of ['staff', 'encounters'] as const) {
    const undeleted = [...records[kind].values()].filter(({ deletedAt }) => !deletedAt);
    const [seen, expected] = [shown[kind], undeleted].map((list) =>
      list.map(({ id }) => id).sort(),
    );
    assert.deepEqual(seen, expected, `${kind} are orphaned`);
  }
  const readable = [...shown.friends, ...shown.shops, ...records.staff.values()]
    .map(({ id }) => phone.account.hiddenMemos.read(id))
    .join();
  for (const secret of secrets.get(account)!)
    assert.ok(readable.includes(secret), 'a hidden memo is orphaned');
}

/** Lets the network recover and the phones sync, then checks what Najimi promises. */
export async function requirePromisesKept({ handsets, accounts, privacy }: World) {
  for (const { network } of handsets)
    while (network.pendingDeliveries.length > 0) await network.pendingDeliveries.shift()!();

  for (const [account, { written }] of accounts.entries()) {
    const holders = handsets.filter(({ secrets }) => secrets.has(account));
    for (const handset of holders.filter((holder) => holder.account !== account)) {
      await handset.phone.stores.session.signOut();
      await handset.signIn(account);
    }
    const phones = holders.map(({ phone }) => phone);
    for (const phone of [...phones, ...phones.slice(0, -1)]) {
      await phone.sync();
      // Following a linked profile is an edit too.
      if (phone.account.notebook.getState().unsent > 0) await phone.sync();
    }
    // One of them works everything out afresh, against which the others' remembered views are held.
    await phones[0].relaunch();

    requireAgreement(phones);
    requireEveryEdit(phones[0], written);
    requireMergedMemos(phones[0], written);
    requireDeletedGone(phones[0], written);
    const { visible, mustEndHidden } = privacy.owners[account];
    assert.deepEqual(
      visible.filter((field) => mustEndHidden.has(field)),
      [],
      'a hidden field is public',
    );
    for (const handset of holders) await requireNoOrphans(handset);
  }
  assert.deepEqual(privacy.leaks, [], privacy.leaks[0]);
}
