import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { edit } from '../../domain/reconcile';
import type { Changes } from '../../domain/records';
import { backUp } from '../support/backup';
import { startTestServer, type TestServer, type TestUser } from '../support/server';
import { aFriend, aShop, anEncounter, minutesLater, pullAll } from '../support/wireRecords';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ limits: { pullRecords: 4, pullBytes: 5000 } });
});
afterAll(() => server.close());

const sync = ({ api }: TestUser, cursor: string | null, changes: Changes = {}) =>
  api.records.sync({ cursor, changes });
const someFriends = (count: number, memo = '') =>
  Array.from({ length: count }, () => aFriend({ memo }));

describe('paged pulls', () => {
  test('friends and shops come before the encounters that were sent with them', async () => {
    const user = await server.newSession();
    const [friends, shop] = [someFriends(3), aShop()];
    const first = await sync(user, null, {
      encounters: friends.map((friend) => anEncounter(friend, shop)),
      shops: [shop],
      friends,
    });
    expect(first).toMatchObject({
      more: true,
      changes: { friends, shops: [shop], encounters: [] },
    });
    expect(await sync(user, first.cursor)).toMatchObject({
      more: false,
      changes: { encounters: { length: 3 } },
    });
  });

  test('a page ends at its byte limit, yet always holds a record', async () => {
    const user = await server.newSession();
    await sync(user, null, { friends: someFriends(3, 'あ'.repeat(2000)) });
    expect(await pullAll(user.api)).toMatchObject({
      pulled: { size: 3 },
      pageCursors: { length: 3 },
    });
  });

  test('records edited between two pages all arrive in their newest form', async () => {
    const user = await server.newSession();
    const friends = someFriends(10);
    const first = await sync(user, null, { friends });
    const edited = [friends[0]!, friends[5]!].map((friend) =>
      edit('friends', friend, { memo: 'new' }, minutesLater(1)),
    );
    await sync(user, null, { friends: edited });
    const { pulled } = await pullAll(user.api, first.cursor);
    expect(pulled.size).toBe(7);
    expect(edited.map(({ id }) => pulled.get(id))).toEqual(edited);
  });
});

describe('a database restored from backup', () => {
  test('resets a phone whose push it has lost, and no phone that is merely behind', async () => {
    const user = await server.newSession();
    const [kept, lost] = [aFriend(), aFriend()];
    const yesterday = await sync(user, null, { friends: [kept] });
    const restore = await backUp(server.db);
    const today = await sync(user, yesterday.cursor, { friends: [lost] });
    await restore();

    expect(await sync(user, today.cursor, { shops: [aShop()] })).toMatchObject({
      reset: true,
      cursor: null,
    });
    await sync(user, null, { friends: [kept, lost] });
    expect(await sync(user, yesterday.cursor)).toMatchObject({
      reset: false,
      changes: { friends: [lost], shops: [] },
    });
  });

  test('resets it even when another phone has since raised the version past the lost one', async () => {
    const user = await server.newSession();
    const restore = await backUp(server.db);
    const lost = await sync(user, null, { friends: someFriends(1) });
    await restore();
    for (let cursor = '0'; parseInt(cursor) <= parseInt(lost.cursor!);) {
      cursor = (await sync(user, null, { friends: someFriends(1) })).cursor!;
    }
    expect((await sync(user, lost.cursor)).reset).toBe(true);
  });

  test('resets a phone that pushed while it was still pulling older pages', async () => {
    const user = await server.newSession();
    await sync(user, null, { friends: someFriends(10) });
    const restore = await backUp(server.db);
    const midway = await sync(user, null, { shops: [aShop()] });
    expect(midway).toMatchObject({ more: true, changes: { shops: [] } });
    await restore();
    expect((await sync(user, midway.cursor)).reset).toBe(true);
  });
});
