import { expect, test } from 'vitest';
import { edit } from '../../domain/reconcile';
import type { Changes } from '../../domain/records';
import type { TestUser } from '../support/server';
import {
  MADE_AT,
  aFriend,
  aShop,
  aStaffMember,
  anEncounter,
  minutesLater,
  pullAll,
} from '../support/wireRecords';
import { describeContract, twoUsers } from './backends';

const NOTHING = { friends: [], shops: [], staff: [], encounters: [] };
const push = ({ api }: TestUser, changes: Changes, cursor: string | null = null) =>
  api.records.sync({ cursor, changes });

describeContract('sync', (backend) => {
  test('records of every kind reach a second phone, in whatever order they were sent', async () => {
    const user = await backend.signIn();
    const [friend, shop] = [
      aFriend({ memo: 'a "quote", a \\ and\n{𠮷} NULL %' }),
      aShop({ lat: 35.69, lng: 139.7 }),
    ];
    const children = { staff: [aStaffMember(shop)], encounters: [anEncounter(friend, shop)] };
    await push(user, children);
    await push(user, { friends: [friend], shops: [shop] });
    expect(await push(await backend.signIn(user.email), {})).toEqual({
      changes: { friends: [friend], shops: [shop], ...children },
      cursor: expect.any(String),
      more: false,
      reset: false,
      rejected: [],
      serverTime: expect.any(String),
    });
  });

  test('a cursor brings only what has changed since, even a year on', async () => {
    const user = await backend.signIn();
    const { cursor } = await push(user, { friends: [aFriend()] });
    const shops = [aShop(), aShop(), aShop()];
    for (const shop of shops) {
      backend.clock.advance({ days: 130 });
      await push(user, { shops: [shop] });
    }
    expect((await push(user, {}, cursor)).changes).toEqual({ ...NOTHING, shops });
  });

  test('a repeated push changes nothing', async () => {
    const user = await backend.signIn();
    const changes = { friends: [aFriend()] };
    const { cursor } = await push(user, changes);
    expect(await push(user, changes, cursor)).toMatchObject({ cursor, changes: NOTHING });
  });

  test('edits to different fields both survive, and on the same field the newest wins', async () => {
    const user = await backend.signIn();
    const friend = aFriend();
    await push(user, {
      friends: [edit('friends', friend, { nickname: '新', drinks: ['ビール'] }, minutesLater(2))],
    });
    const { changes } = await push(user, {
      friends: [edit('friends', friend, { nickname: '旧', memo: '阪神' }, minutesLater(1))],
    });
    expect(changes.friends).toMatchObject([{ nickname: '新', drinks: ['ビール'], memo: '阪神' }]);
  });

  test('two versions of a record in one push are combined', async () => {
    const friend = aFriend();
    const friends = [
      edit('friends', friend, { memo: '阪神' }, minutesLater(2)),
      edit('friends', friend, { reading: 'がく' }, minutesLater(1)),
    ];
    const { changes } = await push(await backend.signIn(), { friends });
    expect(changes.friends).toMatchObject([{ memo: '阪神', reading: 'がく' }]);
  });

  test('a phone whose version loses outright is given the winner', async () => {
    const user = await backend.signIn();
    const friend = aFriend();
    const winner = edit('friends', friend, { nickname: '新' }, minutesLater(1));
    const { cursor } = await push(user, { friends: [winner] });
    expect(await push(user, { friends: [friend] }, cursor)).toMatchObject({
      cursor,
      changes: { friends: [winner] },
    });
    expect((await push(user, { friends: [friend] })).changes.friends).toEqual([winner]);
  });

  test('a later edit doesn’t bring a deleted record back', async () => {
    const user = await backend.signIn();
    const friend = aFriend();
    await push(user, {
      friends: [edit('friends', friend, { deletedAt: MADE_AT }, minutesLater(1))],
    });
    const { changes } = await push(user, {
      friends: [edit('friends', friend, { memo: 'late' }, minutesLater(2))],
    });
    expect(changes.friends).toMatchObject([{ deletedAt: MADE_AT, memo: 'late' }]);
  });

  test('a bad record is named with its cause and holds up nothing else', async () => {
    const [good, bad] = [aFriend(), aFriend({ reading: '山田' })];
    const reply = await push(await backend.signIn(), { friends: [bad, good] });
    expect(reply.rejected).toEqual([
      { kind: 'friends', id: bad.id, code: 'invalid_record', message: 'reading: kanaOnly' },
    ]);
    expect(reply.changes.friends).toEqual([good]);
  });

  test.each(['', 'nonsense', '12345.12345', '0.7', '1e3.1', '9'.repeat(99), '\0'])(
    'the cursor %j is answered with a reset, and nothing is applied',
    async (cursor) => {
      const user = await backend.signIn();
      expect(await push(user, { friends: [aFriend()] }, cursor)).toMatchObject({
        reset: true,
        cursor: null,
        more: false,
      });
      expect((await pullAll(user.api)).pulled.size).toBe(0);
    },
  );

  test('two accounts may use the same record id and never see each other’s', async () => {
    const [a, b] = await twoUsers(backend);
    const mine = aFriend({ memo: 'private' });
    const { cursor } = await push(a, { friends: [mine] });
    const theirs = aFriend({
      id: mine.id,
      nickname: 'other',
      updatedAt: '2030-01-01T00:00:00.000Z',
    });
    expect((await push(b, { friends: [theirs] })).changes.friends).toEqual([theirs]);
    expect((await push(b, {}, cursor)).reset).toBe(true);
    expect((await push(a, {})).changes.friends).toEqual([mine]);
  });
});
