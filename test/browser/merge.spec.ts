import { aFriend, aShop, aStaffMember, anEncounter } from '../support/wireRecords';
import { expect, test, type Phone } from './support';
import { bookOf, friendsOf, screenOf, someone, writeHiddenMemo } from './support/exchange';

/** From a list, as far as the Merge screen. */
async function startMerge(phone: Phone, source: RegExp, target: RegExp) {
  const screen = screenOf(phone);
  await screen.tap(source);
  await screen.tap('More');
  await screen.tap('Merge with…');
  await screen.tap(target);
  return screen;
}

test('acceptance 8: a merge leaves one friend with both drinks and both encounters', async ({
  openPhone,
}) => {
  const shop = aShop();
  const target = aFriend({ nickname: '岳さん', reading: 'がく', drinks: ['ビール'] });
  const source = aFriend({ nickname: 'ガク', drinks: ['ビール', '焼酎'] });
  const encounters = [
    anEncounter(target, shop, { note: '山の話' }),
    anEncounter(source, shop, { date: '2026-02-01', note: '転職の話' }),
  ];
  const phone = await openPhone({
    records: { shops: [shop], friends: [target, source], encounters },
  });

  const screen = await startMerge(phone, /^ガク/, /^岳さん/);
  await screen.shows('2 encounters');
  await phone.expectAccessible();
  await screen.tap('Merge into 岳さん');
  await expect(phone.page.getByRole('heading', { name: '岳さん' })).toBeVisible();
  for (const words of ['ビール', '焼酎', '山の話', '転職の話'])
    await expect(screen.text(words)).toHaveCount(1);
  await screen.tap('Back');
  await screen.shows('岳さん');
  await screen.lacks('ガク');

  await expect
    .poll(() => friendsOf(phone.account))
    .toMatchObject([{ id: target.id, drinks: ['ビール', '焼酎'] }]);
  expect((await bookOf(phone.account)).visitsOf(target.id)).toHaveLength(2);
});

test('likely targets come first, the rest can be searched, and each conflict is chosen', async ({
  openPhone,
}) => {
  const source = aFriend({ nickname: 'ケン', appearance: '長身', memo: '阪神ファン' });
  const target = aFriend({ nickname: 'けんちゃん', appearance: '丸メガネ', memo: '左利き' });
  const phone = await openPhone({
    records: { friends: [aFriend({ nickname: 'あい' }), source, target] },
  });
  const screen = screenOf(phone);
  await screen.tap(/^ケン/);
  await screen.tap('More');
  await screen.tap('Merge with…');
  await screen.shows('Likely the same');
  await expect(screen.text(/^(けんちゃん|あい|ケン)$/)).toHaveText(['けんちゃん', 'あい']);
  await phone.expectAccessible();
  await phone.page.getByRole('searchbox').fill('めがね');
  await screen.lacks('あい');

  await screen.tap(/^けんちゃん/);
  await phone.page.getByRole('radio', { name: '丸メガネ' }).tap();
  await screen.tap('Swap which one stays');
  await screen.tap('Merge into ケン');
  await expect
    .poll(() => friendsOf(phone.account))
    .toMatchObject([
      { nickname: 'あい' },
      { id: source.id, nickname: 'ケン', appearance: '丸メガネ', memo: '阪神ファン\n左利き' },
    ]);
});

test('15 + 15 drinks and two long memos are trimmed by the user, hidden ones behind the lock', async ({
  openPhone,
}) => {
  const fifteen = (kind: string) => Array.from({ length: 15 }, (_, index) => `${kind}${index}`);
  const target = aFriend({ nickname: 'あい', drinks: fifteen('日本酒'), memo: '山'.repeat(1500) });
  const source = aFriend({ nickname: 'かな', drinks: fifteen('焼酎'), memo: '海'.repeat(1500) });
  const phone = await openPhone({ records: { friends: [target, source] } });
  await writeHiddenMemo(phone, 'あい', '秘'.repeat(1500));
  await writeHiddenMemo(phone, 'かな', '密'.repeat(1500));

  const screen = await startMerge(phone, /^かな/, /^あい/);
  const merge = screen.button('Merge into あい');
  await screen.shows('Trim first: Favourite drinks, Memo, Hidden memo');
  await expect(merge).toBeDisabled();
  await phone.expectAccessible();
  for (const drink of fifteen('焼酎').slice(4)) await screen.tap(`Remove ${drink}`);
  await screen.tap('Add 焼酎4');
  await expect(screen.field('Memo')).toHaveValue(`${target.memo}\n${source.memo}`);
  await screen.field('Memo').fill('山と海');
  await expect(merge).toBeDisabled();

  expect(await phone.page.content()).not.toContain('秘秘');
  await screen.tap('Show hidden memo');
  await screen.shows('Together they are too long. Cut 1,001 characters to merge.');
  await screen.field('Hidden memo').fill('秘と密');
  await screen.tap('Back');
  await screen.tap('Keep editing');
  await merge.tap();

  await expect
    .poll(() => friendsOf(phone.account))
    .toMatchObject([{ drinks: [...target.drinks, ...source.drinks.slice(0, 5)], memo: '山と海' }]);
  await screen.tap('Show hidden memo');
  await screen.shows('秘と密');
  expect(JSON.stringify(await phone.traffic())).not.toContain('秘');
});

test('two different links can’t be merged, and merging one keeps the exchange', async ({
  openPhone,
  server,
}) => {
  const account = await server.createAccount();
  const friends = [aFriend({ nickname: 'さと' })];
  for (const nickname of ['あい', 'かな']) {
    const { id } = await account.api.exchanges.create(
      (await someone(server, { nickname })).profile.shareId,
    );
    friends.push(aFriend({ nickname, linkedProfileId: id }));
  }
  const phone = await openPhone({ account, records: { friends } });

  const screen = await startMerge(phone, /^あい/, /^かな/);
  await screen.shows(/^Each is linked to a different Najimi user/);
  await phone.expectAccessible();
  await screen.tap('Close');
  await screen.tap(/^さと/);
  await screen.shows(/link kept$/);
  await screen.tap('Merge into さと');
  await screen.shows('Synced');
  await expect.poll(() => friendsOf(account)).toHaveLength(2);
  expect((await account.api.exchanges.linked()).linkedIds).toHaveLength(2);
  await expect(screen.tab('Exchange, 1')).toHaveCount(0);
});

test('merging shops brings the staff and the people met there', async ({ openPhone }) => {
  const target = aShop({ name: '酒場ABC', address: '新宿3-5-2' });
  const source = aShop({ name: 'ABC本店', phone: '03-0000-0123' });
  const friend = aFriend();
  const phone = await openPhone({
    records: {
      shops: [target, source],
      friends: [friend],
      staff: [aStaffMember(source)],
      encounters: [anEncounter(friend, source)],
    },
  });
  await screenOf(phone).tab('Shops').tap();
  const screen = await startMerge(phone, /^ABC本店/, /^酒場ABC/);
  await screen.shows('1 encounter · 1 staff');
  await screen.tap('Merge into 酒場ABC');
  for (const words of ['大将', 'がく', '03-0000-0123', '新宿3-5-2']) await screen.shows(words);
  await expect
    .poll(async () => (await bookOf(phone.account)).shops())
    .toMatchObject([{ id: target.id }]);
});

test('Possible duplicates leads into Merge, and remembers "not the same" on every phone', async ({
  openPhone,
}) => {
  const friends = [aFriend({ nickname: 'けん' }), aFriend({ nickname: 'けんちゃん' })];
  const shops = [
    aShop({ name: 'あかり', phone: '03-0000-0123' }),
    aShop({ name: 'Bar 灯', phone: '0300000123' }),
  ];
  const phone = await openPhone({ records: { friends, shops } });
  const screen = screenOf(phone);
  await screen.tab('Me').tap();
  await screen.tap('Possible duplicates 2 pairs to check');
  await screen.shows('Same phone number');
  await phone.expectAccessible();
  await screen.tap('Not the same: けん and けんちゃん');
  await screen.lacks('けんちゃん');
  await screen.tap('Undo');
  await screen.tap('Not the same: けん and けんちゃん');
  await screen.lacks('けんちゃん');
  await screen.tap('Merge…: あかり and Bar 灯');
  await screen.tap('Merge into あかり');
  await screen.shows('No duplicates found');

  await expect.poll(async () => (await bookOf(phone.account)).shops()).toHaveLength(1);
  const second = screenOf(await openPhone({ account: phone.account }));
  await second.shows('けんちゃん');
  await second.tab('Me').tap();
  await expect(second.button('Possible duplicates None found')).toBeVisible();
});

test('Recently deleted restores a friend merged by mistake, and a shop with its staff', async ({
  openPhone,
}) => {
  const daysAgo = (days: number) => new Date(Date.now() - days * 86_400_000).toISOString();
  const shop = aShop({ deletedAt: daysAgo(29.5) });
  const kana = aFriend({ nickname: 'かな' });
  const phone = await openPhone({
    records: {
      shops: [shop, aShop({ name: '昔の店', deletedAt: daysAgo(31) })],
      staff: [aStaffMember(shop)],
      friends: [aFriend({ nickname: 'あい' }), kana],
      encounters: [anEncounter(kana, shop, { note: '猫の話' })],
    },
  });
  await writeHiddenMemo(phone, 'かな', '元カレの話は禁句');
  const screen = await startMerge(phone, /^かな/, /^あい/);
  await screen.tap('Merge into あい');

  await screen.tab('Me').tap();
  await screen.tap('Recently deleted 2 can be restored');
  await screen.shows('1 day left');
  await phone.expectAccessible();
  await screen.tap('Restore 酒場ABC');
  await screen.tap('Open');
  await screen.shows('大将');
  await screen.tap('Back');

  await screen.tap('Restore かな');
  await screen.tap('Restore');
  await screen.shows('Nothing to restore');
  await screen.tap('Open');
  await screen.shows('猫の話');
  await screen.tap('Show hidden memo');
  await screen.shows('元カレの話は禁句');
});

test('a double tap on "Not the same" leaves the next pair alone', async ({ openPhone }) => {
  const friends = ['あい', 'アイ', 'かな', 'カナ'].map((nickname) => aFriend({ nickname }));
  const phone = await openPhone({ time: new Date(), records: { friends } });
  const screen = screenOf(phone);
  await screen.tab('Me').tap();
  await screen.tap(/^Possible duplicates/);
  const notTheSame = screen.button(/^Not the same: (あい|アイ)/);
  await notTheSame.tap({ trial: true });
  const { x, y } = (await notTheSame.boundingBox())!;

  // With the clock stopped, the second tap is a quick one however slow the machine is.
  await phone.page.clock.pauseAt(Date.now() + 60_000);
  await phone.page.touchscreen.tap(x + 20, y + 20);
  await screen.lacks('あい');
  await phone.page.touchscreen.tap(x + 20, y + 20);
  await phone.page.clock.resume();
  await screen.tap('Back');
  await expect(screen.button('Possible duplicates 1 pair to check')).toBeVisible();
});
