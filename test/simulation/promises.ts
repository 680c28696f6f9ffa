import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { livingHome } from '../../domain/alive';
import { recentlyDeleted } from '../../domain/deletion';
import { fieldOf } from '../../domain/reconcile';
import { CARRIED_FIELDS, type Friend, type Shop } from '../../domain/records';
import type { Phone } from '../support/phone';
import { onScreen } from './userActions';
import type { Handset, World, Written } from './world';

const wordsIn = (value: unknown) => JSON.stringify(value)?.match(/w\d+\./g) ?? [];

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

/** A merged record's memo is on the one that stays, unless an edit there that missed it won. */
function requireMergedWords({ book }: Phone, written: Written[]) {
  for (const kind of ['friends', 'shops'] as const) {
    const table: ReadonlyMap<string, Friend | Shop> = book.tables.records[kind];
    for (const { id, memo } of table.values()) {
      const home = livingHome(table, id);
      if (!home) continue;
      const hasRival = written.some(
        (other) =>
          (other.field === 'memo' && other.id === home.id && other.action === 'edit') ||
          (other.field === 'mergedInto' && other.value === home.id && other.id !== id),
      );
      const missing = wordsIn(memo).filter((word) => !home.memo.includes(word));
      assert.ok(hasRival || missing.length === 0, 'a merge hides words that were saved');
    }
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
    while (network.heldBack.length > 0) await network.heldBack.shift()!();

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
    requireMergedWords(phones[0], written);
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
