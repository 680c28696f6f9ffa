import { expect, test } from 'vitest';
import type { Trait, Traits } from '../../domain/fields';
import { getEditableValues, notedTraits } from '../../domain/published';
import { tablesHolding } from '../support/database';
import { GOOD_SIGNAL, signedInPhone, type Phone } from '../support/phone';
import {
  editProfile,
  holdReply,
  mergeFriends,
  nicknames,
  server,
  syncAll,
  twoPhones,
} from './setting';

async function publish(phone: Phone, values: Partial<Traits>) {
  await editProfile(phone, values);
  for (const field of Object.keys(values))
    await phone.account.profile.setVisible(field as Trait, true);
  await phone.sync();
  return phone;
}

const userWith = async (values: Partial<Traits>) => publish(await signedInPhone(server), values);

async function add({ account: { links } }: Phone, other: Phone, intoId?: string) {
  return links.befriend(await links.exchange(other.account.profile.getState().shareId!), {
    intoId,
  });
}

const onServer = (phone: Phone) => phone.account.online((api) => api.profile.get());

test('a new nickname and a memo edited offline on another phone both survive', async () => {
  const a = await userWith({ nickname: 'はる' });
  const [b1, b2] = await twoPhones();
  const id = await add(b1, a);
  await syncAll(b1, b2);

  await publish(a, { nickname: 'はるちゃん' });
  await b1.sync();
  await b2.editFriend(id, { memo: '転職した' });
  await syncAll(b2, b1);
  for (const { book } of [b1, b2])
    expect(book.people()).toMatchObject([{ nickname: 'はるちゃん', memo: '転職した' }]);
  expect(notedTraits(b1.book.person(id)!.friend)).toEqual({});
});

test('published keywords show, and the typed ones stay noted and searchable', async () => {
  const a = await userWith({ nickname: 'はる', keywords: ['猫'] });
  const b = await signedInPhone(server);
  const id = await add(b, a, await b.addFriend({ nickname: 'はる', keywords: ['常連'] }));

  expect(b.book.people()).toMatchObject([{ keywords: ['猫'] }]);
  expect(notedTraits(b.book.person(id)!.friend)).toEqual({ keywords: ['常連'] });
  expect(b.book.findPeople('常連')).toHaveLength(1);
});

test('my edit to a followed field holds until the profile next changes', async () => {
  const a = await userWith({ nickname: 'はる' });
  const b = await signedInPhone(server);
  await b.editFriend(await add(b, a), { nickname: '春さん' });
  await b.sync();
  expect(nicknames(b)).toEqual(['春さん']);

  await publish(a, { nickname: 'ハル' });
  await b.sync();
  expect(nicknames(b)).toEqual(['ハル']);
});

test('hidden hobbies stay with those who had them, and a stale phone doesn’t publish them again', async () => {
  const [a1, a2] = await twoPhones();
  await publish(a1, { nickname: 'はる', hobbies: ['盆栽'] });
  await a2.sync();
  const b = await signedInPhone(server);
  await add(b, a1);

  [a1, a2].forEach(({ sent }) => sent.splice(0));
  await a1.account.profile.setVisible('hobbies', false);
  await a1.sync();
  await editProfile(a2, { nickname: 'ハル' });
  await syncAll(a2, a1, b);

  expect(JSON.stringify([a1.sent, a2.sent, await onServer(a1)])).not.toContain('盆栽');
  expect(b.book.people()).toMatchObject([{ nickname: 'ハル', hobbies: ['盆栽'] }]);
  for (const { account } of [a1, a2]) {
    expect(account.profile.getState()).toMatchObject({
      values: { hobbies: ['盆栽'] },
      visibleFields: ['nickname', 'reading'],
    });
  }
});

test('a "show" whose reply was lost doesn’t undo a later "hide" on another phone', async () => {
  const [a1, a2] = await twoPhones();
  a1.network = async ({ method }, deliver) => {
    const reply = await deliver();
    return method === 'PUT' ? Promise.reject(new Error('Lost')) : reply;
  };
  await expect(publish(a1, { hobbies: ['競艇'] })).rejects.toThrow('offline');
  await a2.sync();
  await a2.account.profile.setVisible('hobbies', false);
  a1.network = GOOD_SIGNAL;
  await syncAll(a2, a1);
  expect(await tablesHolding(server.db, '競艇')).toEqual([]);
});

test('a "show" that reaches the server after it was switched off again publishes nothing', async () => {
  const a = await signedInPhone(server);
  let deliverLate = async () => ({ status: 0 });
  a.network = ({ method }, deliver) => {
    deliverLate = deliver;
    return method === 'PUT' ? Promise.reject(new Error('Timed out')) : deliver();
  };
  await expect(publish(a, { hobbies: ['競輪'] })).rejects.toThrow('offline');
  a.network = GOOD_SIGNAL;
  await a.account.profile.setVisible('hobbies', false);
  await a.sync();

  expect((await deliverLate()).status).toBe(409);
  expect(await tablesHolding(server.db, '競輪')).toEqual([]);
});

test('a "hide" made while an outdated profile is on its way still reaches the server', async () => {
  const [a1, a2] = await twoPhones();
  await a1.account.profile.setVisible('hobbies', true);
  const heldReply = holdReply(a1, '/profile');
  const pendingSync = a1.sync();
  const releaseReply = await heldReply;
  await publish(a2, { hobbies: ['麻雀'] });
  await a1.account.profile.setVisible('hobbies', false);
  releaseReply();
  await pendingSync;

  await a1.sync();
  expect(await tablesHolding(server.db, '麻雀')).toEqual([]);
});

test('showing a field on a phone that lacks it neither blanks nor publishes another phone’s private value', async () => {
  const [a1, a2] = await twoPhones();
  await editProfile(a1, { hobbies: ['写経'] });
  await a1.sync();
  await a2.account.profile.setVisible('hobbies', true);
  await syncAll(a2, a1);
  expect(a1.account.profile.getState().values.hobbies).toEqual(['写経']);
  expect(await tablesHolding(server.db, '写経')).toEqual([]);
});

test('a birthday cleared on one phone isn’t published again by the other', async () => {
  const [a1, a2] = await twoPhones();
  await publish(a1, { birthday: { month: 2, day: 29 } });
  await a2.sync();
  await editProfile(a1, { birthday: undefined });
  await a1.sync();
  await publish(a2, { nickname: 'はる' });
  expect((await onServer(a1)).birthday).toBeUndefined();
});

test('adding someone twice makes one friend, and two people with one name stay two', async () => {
  const [ken, otherKen] = [
    await userWith({ nickname: 'けんちゃん' }),
    await userWith({ nickname: 'けんちゃん' }),
  ];
  const b = await signedInPhone(server);
  const [first, again] = await Promise.all([add(b, ken), add(b, ken)]);
  const second = await add(b, otherKen);

  expect(again).toBe(first);
  await expect(mergeFriends(b, second, first)).rejects.toThrow('Two different links');
  expect(nicknames(b)).toEqual(['けんちゃん', 'けんちゃん']);
});

test('merging a linked friend keeps the exchange, and restoring them takes it back', async () => {
  const a = await userWith({ nickname: 'はる' });
  const b = await signedInPhone(server);
  const [linked, typed] = [await add(b, a), await b.addFriend({ nickname: '春さん' })];
  await mergeFriends(b, linked, typed);
  await publish(a, { nickname: 'ハル' });
  await b.sync();
  expect(b.book.people()).toMatchObject([{ id: typed, nickname: 'ハル' }]);

  await b.account.records.restore('friends', linked);
  await b.sync();
  expect([linked, typed].map((id) => b.book.person(id)!.nickname)).toEqual(['ハル', '春さん']);
});

test('merging a linked friend into a namesake keeps what I had noted', async () => {
  const a = await userWith({ nickname: 'がく' });
  const b = await signedInPhone(server);
  const sourceId = await add(b, a, await b.addFriend({ nickname: '山のメガネさん' }));
  const targetId = await b.addFriend({ nickname: 'がく' });
  await mergeFriends(b, sourceId, targetId);
  expect(notedTraits(b.book.person(targetId)!.friend)).toEqual({ nickname: '山のメガネさん' });
});

test('the form opens with my noted appearance beside the published one', async () => {
  const a = await userWith({ nickname: 'はる', appearance: '背が高い' });
  const b = await signedInPhone(server);
  const id = await add(b, a, await b.addFriend({ appearance: '赤いメガネ' }));
  expect(getEditableValues(b.book.person(id)!.friend).appearance).toBe('背が高い / 赤いメガネ');
});

test('the form opens with my noted drinks even if they pass the limit with the published ones', async () => {
  const createDrinks = (prefix: string) => Array.from({ length: 11 }, (_, index) => prefix + index);
  const a = await userWith({ nickname: 'はる', drinks: createDrinks('焼酎') });
  const b = await signedInPhone(server);
  const id = await add(b, a, await b.addFriend({ drinks: createDrinks('ワイン') }));
  expect(getEditableValues(b.book.person(id)!.friend).drinks).toHaveLength(22);
});

test('when the other side unlinks, the friend stays as they stand', async () => {
  const a = await userWith({ nickname: 'はる' });
  const b = await signedInPhone(server);
  await add(b, a);
  await a.account.links.end((await onServer(b)).id);
  await publish(a, { nickname: 'ハル' });
  await b.sync();
  expect([nicknames(b), b.account.links.getState().profiles.size]).toEqual([['はる'], 0]);
});
