import { expect, test } from 'vitest';
import type { TestUser } from '../support/server';
import { describeContract, publish, twoUsers } from './backends';

const NOT_FOUND = { kind: 'notFound', code: 'not_found' };
const add = (me: TestUser, peer: TestUser) => me.api.exchanges.create(peer.profile.shareId);
const remove = (me: TestUser, peer: TestUser) => me.api.exchanges.end(peer.profile.id);
const linkedIds = async ({ api }: TestUser) => (await api.exchanges.linked()).linkedIds;

describeContract('exchanges', (backend) => {
  test('one scan links both sides, who see visible values only', async () => {
    const [a, b] = await twoUsers(backend);
    const { id, updatedAt } = await publish(a, { nickname: 'けん', hobbies: ['釣り'] });
    expect(await add(b, a)).toEqual({ id, updatedAt, nickname: 'けん' });
    expect((await b.api.exchanges.linked()).profiles).toEqual([
      { id, updatedAt, nickname: 'けん', linkedAt: expect.any(String) },
    ]);
    expect(await linkedIds(a)).toEqual([b.profile.id]);
  });

  test('scanning again, or each other at once, makes one link', async () => {
    const [a, b] = await twoUsers(backend);
    await Promise.all([add(a, b), add(b, a), add(a, b), add(b, a)]);
    const { profiles } = await a.api.exchanges.linked();
    backend.clock.advance({ minutes: 1 });
    await add(a, b);
    expect(profiles).toHaveLength(1);
    expect((await a.api.exchanges.linked()).profiles).toEqual(profiles);
  });

  test('my own code and an unknown one each get their own answer', async () => {
    const me = await backend.signIn();
    await expect(add(me, me)).rejects.toMatchObject({ kind: 'refused', code: 'own_code' });
    await expect(me.api.exchanges.create('AAAAAAAA')).rejects.toMatchObject(NOT_FOUND);
    await expect(me.api.exchanges.create('https://example.com')).rejects.toMatchObject(NOT_FOUND);
    expect(await linkedIds(me)).toEqual([]);
  });

  test('a refresh brings those who changed or were linked since the last one', async () => {
    const [[me, quiet], [renamed, newcomer]] = await Promise.all([
      twoUsers(backend),
      twoUsers(backend),
    ]);
    await add(me, quiet);
    await add(me, renamed);
    backend.clock.advance({ minutes: 5 });
    const { syncedAt } = await me.api.exchanges.linked();
    await publish(renamed, { nickname: '新' });
    await add(newcomer, me);
    const reply = await me.api.exchanges.linked(syncedAt);
    expect(reply.linkedIds).toHaveLength(3);
    expect(reply.profiles).toMatchObject([
      { id: renamed.profile.id, nickname: '新' },
      { id: newcomer.profile.id },
    ]);
  });

  test.each([{ seconds: -10 }, { hours: -1 }])(
    'a change isn’t missed when the clock moves by %j',
    async (step) => {
      const [a, b] = await twoUsers(backend);
      await add(b, a);
      backend.clock.advance({ hours: 2 });
      const { syncedAt } = await b.api.exchanges.linked();
      backend.clock.advance(step);
      await publish(a, { nickname: '新' });
      expect((await b.api.exchanges.linked(syncedAt)).profiles).toMatchObject([{ nickname: '新' }]);
    },
  );

  test('after A removes B, A’s ID is not found by B until A adds B', async () => {
    const [a, b] = await twoUsers(backend);
    await add(b, a);
    await remove(a, b);
    await remove(b, a);
    expect([await linkedIds(a), await linkedIds(b)]).toEqual([[], []]);
    await expect(b.api.profile.find(a.profile.shareId)).rejects.toMatchObject(NOT_FOUND);
    await expect(add(b, a)).rejects.toMatchObject(NOT_FOUND);
    expect((await add(await backend.signIn(), a)).id).toBe(a.profile.id);

    const { shareId } = await a.api.profile.changeShareId();
    await expect(b.api.profile.find(shareId)).rejects.toMatchObject(NOT_FOUND);
    await add(a, b);
    expect((await b.api.profile.find(shareId)).id).toBe(a.profile.id);
    expect(await linkedIds(b)).toEqual([a.profile.id]);
  });

  test('someone who keeps scanning while being removed stays removed', async () => {
    const [a, b] = await twoUsers(backend);
    await add(b, a);
    await Promise.allSettled([add(b, a), add(b, a), remove(a, b), add(b, a), add(b, a)]);
    expect([await linkedIds(a), await linkedIds(b)]).toEqual([[], []]);
  });

  test('a third person can’t end an exchange', async () => {
    const [a, b] = await twoUsers(backend);
    await add(a, b);
    await remove(await backend.signIn(), a);
    await remove(a, a);
    expect(await linkedIds(a)).toEqual([b.profile.id]);
  });
});
