import { formatShareId, qrText } from '../../domain/shareCode';
import { DEFAULT_LIMITS } from '../../server/limits/limits';
import { tablesHolding } from '../support/database';
import { aFriend } from '../support/wireRecords';
import { expect, test } from './support';
import { friendsOf, openExchange, someone, screenOf, writeHiddenMemo } from './support/exchange';

test('acceptance 6: B scans A’s QR, and gets neither the hidden hobbies nor the hidden memo', async ({
  openPhone,
  server,
  camera,
}) => {
  const [HOBBY, SECRET] = ['地方競馬めぐり', '三万円貸している'];
  const phoneA = await openPhone({ records: { friends: [aFriend({ nickname: 'ゆうじ' })] } });
  const a = screenOf(phoneA);
  await writeHiddenMemo(phoneA, 'ゆうじ', SECRET);

  await a.tab('Me').tap();
  const hobbies = phoneA.page.getByRole('switch', { name: 'Hobbies' });
  await phoneA.page.getByRole('switch', { name: 'Favourite drinks' }).tap();
  await hobbies.tap();
  await expect(hobbies).toBeChecked();
  await hobbies.tap();
  await expect(hobbies).not.toBeChecked();
  await a.tap('Edit');
  await a.field('Nickname').fill('はる');
  await a.field('Favourite drinks').fill('日本酒');
  await a.field('Hobbies').fill(HOBBY);
  await a.tap('Save');
  await expect.poll(() => phoneA.account.api.profile.get()).toMatchObject({ nickname: 'はる' });
  await a.tab('Exchange').tap();
  await a.tap(/^Show my QR/);
  await expect(phoneA.page.getByRole('img', { name: 'My QR code' })).toBeVisible();

  const phoneB = await openPhone({ account: await someone(server, { nickname: 'みさき' }) });
  const b = await openExchange(phoneB);
  await camera.pointAt(await phoneA.page.screenshot());
  await b.tap(/^Scan QR/);
  await b.shows('They will see your nickname.');
  await b.shows('日本酒');
  await phoneB.expectAccessible();
  await b.tap('Add');
  await b.shows('Synced');
  await b.shows('日本酒');
  await b.lacks('Hobbies');
  await expect
    .poll(() => friendsOf(phoneB.account))
    .toMatchObject([{ nickname: 'はる', drinks: ['日本酒'], hobbies: [] }]);

  await expect(a.tab('Exchange, 1')).toBeVisible();
  await phoneA.expectAccessible();
  await a.tap('Add みさき');
  await expect.poll(() => friendsOf(phoneA.account)).toHaveLength(2);

  const everythingButA = JSON.stringify([
    await phoneA.traffic(),
    await phoneB.traffic(),
    await phoneB.storage(),
  ]);
  expect(everythingButA).toContain('日本酒');
  expect(await tablesHolding(server.db, '日本酒')).toContain('profiles');
  for (const words of [HOBBY, SECRET]) {
    expect(JSON.stringify(await phoneA.storage())).toContain(words);
    expect(everythingButA).not.toContain(words);
    expect(await tablesHolding(server.db, words)).toEqual([]);
  }
});

test('acceptance 7: A’s new nickname reaches B on refresh, and B’s memo is unchanged', async ({
  openPhone,
  server,
}) => {
  const haru = await someone(server, { nickname: 'はる' });
  const phoneB = await openPhone();
  const b = await openExchange(phoneB);
  await b.enterId(haru.profile.shareId);
  await b.tap('Add');
  await b.tap('Edit');
  await b.field('Memo').fill('カウンターの端にいた');
  await b.tap('Save');

  const a = screenOf(await openPhone({ account: haru }));
  await a.tab('Me').tap();
  await a.tap('Edit');
  await a.field('Nickname').fill('はるちゃん');
  await a.tap('Save');
  await expect.poll(() => haru.api.profile.get()).toMatchObject({ nickname: 'はるちゃん' });

  await b.tab('People').tap();
  await b.shows('はる');
  await b.tap('Refresh');
  await b.tap(/^はるちゃん/);
  await b.shows('カウンターの端にいた');
  await b.shows('Synced');
  await expect
    .poll(() => friendsOf(phoneB.account))
    .toMatchObject([{ nickname: 'はるちゃん', memo: 'カウンターの端にいた' }]);
});

test('someone without a nickname is asked for one in Exchange', async ({ openPhone }) => {
  const phone = await openPhone();
  const screen = await openExchange(phone);
  await screen.tap('Save');
  await screen.shows('This can’t be empty.');
  await phone.expectAccessible();
  await screen.field('Nickname').fill('はる');
  await screen.tap('Save');
  await screen.lacks('What do people call you?');
  await screen.shows('Nickname, reading');
  await expect
    .poll(() => phone.account.api.profile.get())
    .toMatchObject({ nickname: 'はる', reading: 'はる' });
});

test('a field hidden with no signal leaves the preview at once, and the server on reconnecting', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone({
    account: await someone(server, { nickname: 'はる', hobbies: ['盆栽いじり'] }),
  });
  const screen = await openExchange(phone);
  await phone.goOffline();
  await screen.tap(/^What others see/);
  await screen.shows('盆栽いじり');
  await phone.page.getByRole('switch', { name: 'Hobbies' }).tap();
  await screen.lacks('盆栽いじり');
  await screen.shows(/^Your changes haven’t been sent yet/);
  await phone.expectAccessible();

  await phone.goOnline();
  await expect.poll(() => tablesHolding(server.db, '盆栽いじり')).toEqual([]);
  await screen.lacks(/^Your changes haven’t been sent yet/);
  await screen.tap('Edit');
  await screen.shows('盆栽いじり');
  await phone.expectAccessible();
});

test('a URL, a Wi-Fi code, an unknown code and my own each get their own message', async ({
  openPhone,
  camera,
}) => {
  const phone = await openPhone();
  const screen = await openExchange(phone);
  for (const [code, message] of [
    ['https://example.com/app:profile:K7QM3XWD', 'Not a code from this app'],
    ['WIFI:S:izakaya;T:WPA;P:kanpai;;', 'Not a code from this app'],
    [qrText('profile', 'K7QM3XWD'), 'Code not found'],
    [qrText('profile', phone.account.profile.shareId), 'This is your own code'],
  ]) {
    await camera.pointAtQr(code);
    await screen.tap(/^Scan QR/);
    await screen.shows(message);
    await phone.expectAccessible();
    await screen.tap('Back');
  }
  await screen.lacks('Saved codes');
});

test('a denied camera falls back to ID entry, which forgives case, width and hyphens', async ({
  openPhone,
  server,
}) => {
  const id = formatShareId((await someone(server, { nickname: 'はる' })).profile.shareId);
  const fullWidth = id
    .replace(/\w/g, (char) => String.fromCharCode(char.charCodeAt(0) + 0xfee0))
    .replace(' ', '　');
  const phone = await openPhone({ cameraDenied: true });
  const screen = await openExchange(phone);
  await screen.tap(/^Scan QR/);
  await screen.shows(/^Najimi isn’t allowed to use the camera/);
  await screen.field('ID').fill('k7qm');
  await screen.tap('Find');
  await screen.shows(/^An ID has 8 letters and digits/);
  await phone.expectAccessible();

  for (const typed of [id.toLowerCase().replace(' ', '-'), fullWidth]) {
    await screen.field('ID').fill(typed);
    await screen.tap('Find');
    await screen.shows('はる');
    await screen.tap('Back');
  }
  expect((await phone.account.api.exchanges.linked()).linkedIds).toEqual([]);
});

test('one scan and a double tap add one friend, and another scan says so', async ({
  openPhone,
  server,
  camera,
}) => {
  const haru = await someone(server, { nickname: 'はる' });
  const phone = await openPhone();
  const screen = await openExchange(phone);
  await camera.pointAtQr(qrText('profile', haru.profile.shareId));
  await screen.tap(/^Scan QR/);
  await screen.button('Add').dblclick();
  await screen.shows('Synced');
  await screen.tap('Back');

  await screen.tap(/^Scan QR/);
  await screen.shows('You have already added はる.');
  await phone.expectAccessible();
  await screen.tap('Open はる');
  await screen.shows('Synced');
  await expect.poll(() => friendsOf(phone.account)).toHaveLength(1);
});

test('the preview asks what to call someone who shows no nickname', async ({
  openPhone,
  server,
}) => {
  const shy = await someone(server, { drinks: ['梅酒'] });
  const phone = await openPhone();
  const screen = await openExchange(phone);
  await screen.enterId(shy.profile.shareId);
  await screen.tap('Add');
  await screen.shows('This can’t be empty.');
  expect((await shy.api.exchanges.linked()).linkedIds).toEqual([]);
  await screen.field('Nickname').fill('梅酒の人');
  await screen.tap('Add');
  await expect
    .poll(() => friendsOf(phone.account))
    .toMatchObject([{ nickname: '梅酒の人', drinks: ['梅酒'] }]);
});

test('Merge into existing shows their keywords, and keeps mine under You noted', async ({
  openPhone,
  server,
}) => {
  const ken = await someone(server, { nickname: 'ケン', keywords: ['関西出身'] });
  const phone = await openPhone({
    records: { friends: [aFriend({ nickname: 'けんちゃん', keywords: ['声が大きい'] })] },
  });
  const screen = await openExchange(phone);
  await screen.enterId(ken.profile.shareId);
  await screen.tap('Merge into existing: けんちゃん');
  await screen.tap('Merge');
  await screen.shows('You noted: 声が大きい');
  await screen.shows('関西出身');
  await expect.poll(() => friendsOf(phone.account)).toMatchObject([{ nickname: 'ケン' }]);
});

test('two people called けんちゃん stay two', async ({ openPhone, server }) => {
  const ken = await someone(server, { nickname: 'けんちゃん' });
  const phone = await openPhone({ records: { friends: [aFriend({ nickname: 'けんちゃん' })] } });
  const screen = await openExchange(phone);
  await screen.enterId(ken.profile.shareId);
  await screen.shows('Someone you know?');
  await screen.tap('Add');
  await expect.poll(() => friendsOf(phone.account)).toHaveLength(2);
});

test('someone under Added you can be merged into a friend found by search', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone({
    records: { friends: [aFriend({ nickname: '帽子の人' }), aFriend({ nickname: 'がく' })] },
  });
  await (
    await someone(server, { nickname: 'ゆうじ' })
  ).api.exchanges.create(phone.account.profile.shareId);
  const screen = await openExchange(phone);
  await expect(screen.tab('Exchange, 1')).toBeVisible();
  await phone.expectAccessible();
  await screen.tap(/^ゆうじ/);
  await expect(screen.button('Remove')).toBeVisible();
  await phone.expectAccessible();
  await screen.tap('Back');

  await screen.tap('Merge into existing');
  await phone.page.getByRole('dialog').getByRole('searchbox').fill('帽子');
  await phone.expectAccessible();
  await screen.tap(/^帽子の人/);
  await screen.tap('Merge');
  await screen.lacks('Added you');
  await expect
    .poll(() => friendsOf(phone.account))
    .toMatchObject([{ nickname: 'がく' }, { nickname: 'ゆうじ' }]);
});

test('after A removes B, A’s ID gives B "Code not found", and B keeps the record', async ({
  openPhone,
  server,
}) => {
  const haru = await someone(server, { nickname: 'はる' });
  const phoneB = await openPhone({ account: await someone(server, { nickname: 'ゆうじ' }) });
  const b = await openExchange(phoneB);
  await b.enterId(haru.profile.shareId);
  await b.tap('Add');
  await b.shows('Synced');

  const phoneA = await openPhone({ account: haru });
  const a = await openExchange(phoneA);
  await phoneA.goOffline();
  await a.tap('Remove ゆうじ');
  await a.tap('Remove');
  await a.shows(/^No connection/);
  await phoneA.goOnline();
  await a.tap('Remove ゆうじ');
  await a.tap('Remove');
  await a.lacks('Added you');

  await b.tap('Back');
  await b.enterId(haru.profile.shareId);
  await b.shows('Code not found');
  await phoneB.relaunch();
  await b.shows('はる');
  await b.lacks('Synced');
});

test('the code of a friend whom I unlinked links the same record again', async ({
  openPhone,
  server,
}) => {
  const haru = await someone(server, { nickname: 'はる' });
  const phone = await openPhone();
  const screen = await openExchange(phone);
  await screen.enterId(haru.profile.shareId);
  await screen.tap('Add');
  await screen.tap('More');
  await screen.tap('Unlink');
  await screen.shows('Unlink はる?');
  await screen.tap('Unlink');
  await screen.lacks('Synced');
  expect((await haru.api.exchanges.linked()).linkedIds).toEqual([]);

  await screen.tap('Back');
  await screen.enterId(haru.profile.shareId);
  await screen.shows(/^You exchanged before/);
  await screen.tap('Merge into existing');
  await screen.shows('Synced');
  await expect.poll(() => friendsOf(phone.account)).toHaveLength(1);
});

test('my ID can be copied, and changing it makes the old one useless, even from an open preview', async ({
  openPhone,
  server,
}) => {
  const haru = await someone(server, { nickname: 'はる' });
  const b = await openExchange(await openPhone());
  await b.enterId(haru.profile.shareId);
  await b.shows('はる');

  const phoneA = await openPhone({ account: haru });
  const a = await openExchange(phoneA);
  await a.tap(/^Show my ID/);
  await phoneA.expectAccessible();
  await a.tap('Copy ID');
  await expect.poll(() => phoneA.clipboard()).toBe(haru.profile.shareId);
  await a.tap(/^Change my ID/);
  await a.tap('Change my ID');
  await a.shows('You have a new ID');
  const { shareId } = await haru.api.profile.get();
  await a.shows(formatShareId(shareId));

  await b.tap('Add');
  await b.shows('Code not found');
});

test('guessing IDs is stopped with a plain message', async ({ openPhone }) => {
  const phone = await openPhone();
  for (let guess = 0; guess < DEFAULT_LIMITS.unknownIdsPerAccount.count; guess++) {
    await expect(phone.account.api.profile.find('K7QM3XWD')).rejects.toThrow('Code not found');
  }
  const screen = await openExchange(phone);
  await screen.enterId('K7QM3XWE');
  await screen.shows(/^Too many tries/);
});
