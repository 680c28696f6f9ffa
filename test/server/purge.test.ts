import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { isPurged } from '../../domain/purge';
import { edit, type Patch } from '../../domain/reconcile';
import type { AnyRecord, Changes, Kind, RecordOf } from '../../domain/records';
import { silentLog } from '../../server/log';
import { purgeOnce } from '../../server/purge';
import { readAllTables, tablesHolding } from '../support/database';
import { newEmail, startTestServer, type TestServer, type TestUser } from '../support/server';
import {
  MADE_AT,
  aFriend,
  aShop,
  aStaffMember,
  anEncounter,
  minutesLater,
  pullAll,
} from '../support/wireRecords';
import { midWrite, untilWaitingForLocks } from './stall';

let server: TestServer;
let user: TestUser;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  await server.db.$client.query('delete from users');
  user = await server.newSession();
});
afterAll(() => server.close());

const push = (changes: Changes) => user.api.records.sync({ cursor: null, changes });
const runPurge = () => purgeOnce({ ...server, log: silentLog });
const restored = <K extends Kind>(kind: K, record: RecordOf[K]) =>
  edit(kind, record, { deletedAt: undefined } as Patch<K>, minutesLater(2));
/** By the phone's account, long ago. */
const deleted = <K extends Kind>(kind: K, record: RecordOf[K], marks: Patch<K> = {}) =>
  edit(kind, record, { deletedAt: MADE_AT, ...marks }, minutesLater(1));
const ids = (...records: AnyRecord[]) => records.map(({ id }) => id).sort();

async function purgedAfter(days: number) {
  server.clock.advance({ days });
  await runPurge();
  return ids(...[...(await pullAll(user.api)).pulled.values()].filter(isPurged));
}

describe('the purge of deleted contents', () => {
  test('erases a friend and their encounters 30 days after the server heard, and phones pull that', async () => {
    const [friend, other, shop] = [
      aFriend({ nickname: '秘密の人', memo: '秘密' }),
      aFriend(),
      aShop(),
    ];
    const encounter = anEncounter(friend, shop, { note: '秘密の話' });
    const { cursor } = await push({
      friends: [deleted('friends', friend), other],
      shops: [shop],
      encounters: [encounter, anEncounter(other, shop)],
    });
    expect(await purgedAfter(29)).toEqual([]);
    expect(await purgedAfter(1)).toEqual(ids(friend, encounter));
    expect(await tablesHolding(server.db, '秘密')).toEqual([]);

    const after = await pullAll(user.api, cursor);
    expect(ids(...after.pulled.values())).toEqual(ids(friend, encounter));
    expect(after.pulled.get(friend.id)).toMatchObject({ deletedAt: MADE_AT });
    const latest = await push({ shops: [aShop()] });
    await purgedAfter(1);
    expect((await pullAll(user.api, latest.cursor)).pulled.size).toBe(0);
  });

  test('erases a deleted shop’s staff, and its encounters only if the user dropped them', async () => {
    const [friend, keeping, dropping] = [aFriend(), aShop(), aShop()];
    const [staff, dropped] = [aStaffMember(keeping), anEncounter(friend, dropping)];
    await push({
      friends: [friend],
      shops: [deleted('shops', keeping), deleted('shops', dropping, { dropsEncounters: true })],
      staff: [staff],
      encounters: [anEncounter(friend, keeping), dropped],
    });
    expect(await purgedAfter(30)).toEqual(ids(keeping, dropping, staff, dropped));
  });

  test('keeps a merged friend’s pointer and encounters', async () => {
    const [source, target, shop] = [aFriend(), aFriend(), aShop()];
    await push({
      friends: [target, deleted('friends', source, { mergedInto: target.id })],
      shops: [shop],
      encounters: [anEncounter(source, shop)],
    });
    expect(await purgedAfter(30)).toEqual(ids(source));
    expect((await pullAll(user.api)).pulled.get(source.id)).toMatchObject({
      mergedInto: target.id,
    });
  });

  test('spares a record that is marked deleted but still shown', async () => {
    const [low, high] = [aFriend(), aFriend()].sort((a, b) => (a.id < b.id ? -1 : 1));
    const [source, target] = [aFriend(), aFriend()];
    await push({
      friends: [
        deleted('friends', low!, { mergedInto: high!.id }),
        deleted('friends', high!, { mergedInto: low!.id }),
        deleted('friends', source, { mergedInto: target.id }),
        deleted('friends', target),
      ],
    });
    expect(await purgedAfter(30)).toEqual(ids(high!, target));
    await push({ shops: [aShop()] });
    expect(await purgedAfter(30)).toEqual(ids(high!, target));
  });

  test('counts each deletion from its own day, and a second deletion afresh', async () => {
    const [once, twice, back] = [aFriend(), aFriend(), aFriend()].map((friend) =>
      deleted('friends', friend),
    );
    await push({ friends: [once!, twice!, back!] });
    server.clock.advance({ days: 20 });
    await push({
      friends: [
        edit('friends', once!, { memo: 'a late edit' }, minutesLater(5)),
        deleted('friends', restored('friends', twice!), { deletedAt: '2026-01-02T00:00:00.000Z' }),
        restored('friends', back!),
      ],
    });
    expect(await purgedAfter(10)).toEqual(ids(once!));
    expect(await purgedAfter(20)).toEqual(ids(once!, twice!));
  });

  test('erases again what an old phone sends for a long-deleted friend', async () => {
    const friend = aFriend({ memo: '秘密' });
    await push({ friends: [deleted('friends', friend)] });
    await purgedAfter(30);
    for (const changes of [
      { friends: [friend] },
      { encounters: [anEncounter(friend, aShop(), { note: '秘密' })] },
    ]) {
      await push(changes);
      expect(await tablesHolding(server.db, '秘密')).toEqual(['records']);
      await runPurge();
      expect(await tablesHolding(server.db, '秘密')).toEqual([]);
    }
  });

  test('loses nothing to a restore that arrives while it runs, beside a second instance', async () => {
    const friend = deleted('friends', aFriend({ memo: '大事' }));
    await push({ friends: [friend] });
    server.clock.advance({ days: 30 });
    let restoring: Promise<unknown> | undefined;
    await midWrite(server.db, runPurge, async () => {
      await runPurge();
      restoring = push({ friends: [restored('friends', friend)] });
      await untilWaitingForLocks(server.db, 2);
    });
    await restoring;
    expect(await purgedAfter(1)).toEqual([]);
    expect((await pullAll(user.api)).pulled.get(friend.id)).toEqual(restored('friends', friend));
  });

  test('leaves alone an account whose restore is being written', async () => {
    const friend = deleted('friends', aFriend());
    await push({ friends: [friend], encounters: [anEncounter(friend, aShop())] });
    server.clock.advance({ days: 30 });
    await midWrite(server.db, () => push({ friends: [restored('friends', friend)] }), runPurge);
    expect(await purgedAfter(1)).toEqual([]);
  });
});

test('expired codes, sessions, shares, links and counters are purged, and live ones stay', async () => {
  const filledTables = async () => {
    await runPurge();
    return Object.entries(await readAllTables(server.db)).flatMap(([name, rows]) =>
      rows.length > 0 ? [name] : [],
    );
  };
  await server.connect().auth.requestCode({ email: newEmail() });
  await user.api.account.exportLink();
  const { shareId } = await user.api.shopShares.create(aShop());
  expect(await filledTables()).toEqual(
    expect.arrayContaining([
      'export_links',
      'rate_counters',
      'sessions',
      'shop_shares',
      'sign_in_codes',
    ]),
  );
  server.clock.advance({ days: 181 });
  expect(await filledTables()).toEqual(['profiles', 'share_ids', 'users']);
  expect(await tablesHolding(server.db, shareId)).toEqual([]);
});
