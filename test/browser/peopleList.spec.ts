import { SIZES, sampleAccount } from '../../dev/samples/account';
import { MADE_AT, aFriend, aShop, anEncounter } from '../support/wireRecords';
import { expect, test } from './support';
import {
  addFriend,
  button,
  expectHeaderAtTop,
  expectTopDown,
  field,
  heading,
  row,
  shown,
} from './support/people';

const EMPTY = 'No one yet. Add someone you met tonight.';

test('acceptance 1: after signing in on a fresh install, People and Shops are empty', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone({ signedIn: false });
  const { page } = phone;
  const email = `new.${phone.account.email}`;
  await field(page, 'Email').fill(email);
  await button(page, 'Email me a code').tap();
  await expect(field(page, 'Code')).toBeAttached();
  await field(page, 'Code').fill(server.inbox.latestCode(email)!);

  await expect(shown(page, EMPTY)).toBeVisible();
  await phone.expectAccessible();
  await page.getByRole('tab', { name: 'Shops' }).tap();
  await expect(shown(page, 'No shops saved.')).toBeVisible();
});

test('acceptance 2: がく is listed under か, and tapping か brings that header to the top', async ({
  openPhone,
}) => {
  const { page, account } = await openPhone();
  await addFriend(page, { Nickname: '岳さん', Reading: 'がく' });
  await button(page, 'Back').tap();
  await expectTopDown(page, ['か', '岳さん']);

  await account.seed({
    friends: Array.from({ length: 40 }, (_, n) => aFriend({ nickname: `あき${n}` })),
  });
  await button(page, 'Refresh').tap();
  await expect(shown(page, '41 familiar faces')).toBeVisible();
  await expect(heading(page, 'か')).not.toBeInViewport();
  await button(page, 'Jump to か').tap();
  await expectHeaderAtTop(page, 'か');
  await expect(row(page, '岳さん')).toBeInViewport();
});

test('names are filed by their first kana, in dictionary order, with the rest under Other', async ({
  openPhone,
}) => {
  const sections = {
    あ: ['ヴィッキー'],
    か: ['かく', 'がく', 'かけ', 'ヶ丘'],
    は: ['パンダ'],
    わ: ['をの', 'んど'],
    Other: ['7', 'Bob', '山田', '🍺'],
  };
  const friends = Object.values(sections)
    .flat()
    .map((nickname) => aFriend({ nickname }));
  const { page } = await openPhone({ records: { friends }, height: 1300 });
  await expectTopDown(page, Object.entries(sections).flat(2));
});

test('among 5,000 friends every header reaches the top, the last one too', async ({
  openPhone,
}) => {
  const { page } = await openPhone({ records: sampleAccount({ ...SIZES.large, encounters: 0 }) });
  await expect(shown(page, '5,000 familiar faces')).toBeVisible();
  for (const title of ['Other', ...'あわからさやたまなは', 'Other', 'わ']) {
    await button(page, `Jump to ${title}`).tap();
    await expectHeaderAtTop(page, title);
  }
});

test('a long list keeps its place, and draws only a screenful, while someone is added', async ({
  openPhone,
}) => {
  const { page } = await openPhone({ records: sampleAccount(SIZES.heavy) });
  await button(page, 'Jump to た').tap();
  await expectHeaderAtTop(page, 'た');
  await addFriend(page, { Nickname: 'Zoe' });
  expect(await page.locator('[role="button"]').count()).toBeLessThan(100);
  await button(page, 'Back').tap();
  await expect(shown(page, '501 familiar faces')).toBeVisible();
  await expectHeaderAtTop(page, 'た');

  await page.getByRole('tab', { name: 'People' }).tap();
  await expect(heading(page, 'あ')).toBeInViewport();
});

test('dragging along the index follows the thumb, and a row with no one leads to the next', async ({
  openPhone,
}) => {
  const friends = ['あい', 'さき', 'まり', 'Bob'].map((nickname) => aFriend({ nickname }));
  const { page } = await openPhone({ records: { friends } });
  await button(page, 'Jump to あ').hover();
  await page.mouse.down();
  for (const [over, top] of [
    ['さ', 'さ'],
    ['Other', 'Other'],
    ['な', 'ま'],
  ] as const) {
    await button(page, `Jump to ${over}`).hover();
    await expectHeaderAtTop(page, top);
  }
});

test('acceptance 9: a friend met at a shop is under it in By shop, and in its detail', async ({
  openPhone,
}) => {
  const phone = await openPhone({
    records: { friends: [aFriend({ nickname: '岳さん' })], shops: [aShop({ name: '酒場X' })] },
  });
  const { page } = phone;
  await row(page, '岳さん').tap();
  await button(page, 'Add encounter').tap();
  await button(page, /^Shop:/).tap();
  await row(page, '酒場X').tap();
  await button(page, 'Save').tap();
  await expect(shown(page, '1×')).toBeVisible();
  await button(page, 'Back').tap();

  await page.getByRole('radio', { name: 'By shop' }).tap();
  await expectTopDown(page, ['酒場X', '岳さん']);
  await phone.expectAccessible();

  await page.getByRole('tab', { name: 'Shops' }).tap();
  await row(page, '酒場X').tap();
  await expect(heading(page, '酒場X')).toBeVisible();
  await expect(row(page, '岳さん')).toBeVisible();
});

test('By shop leaves no one out', async ({ openPhone }) => {
  const friends = ['あい', 'かい', 'さき'].map((nickname) => aFriend({ nickname }));
  const shops = [aShop({ name: 'あかり' }), aShop({ name: 'とら' }), aShop({ deletedAt: MADE_AT })];
  const encounters = [
    anEncounter(friends[0], shops[0]),
    anEncounter(friends[0], shops[1]),
    anEncounter(friends[1], shops[2]),
  ];
  const { page } = await openPhone({ records: { friends, shops, encounters } });
  await page.getByRole('radio', { name: 'By shop' }).tap();
  await expectTopDown(page, [
    'あかり',
    'あい',
    'とら',
    'あい',
    'Unknown shop',
    'かい',
    'No encounters yet',
    'さき',
  ]);
});

test('a long By shop can be scrolled to its end', async ({ openPhone }) => {
  const records = sampleAccount(SIZES.heavy);
  records.friends.push(aFriend({ nickname: '🍺 last' }));
  const { page } = await openPhone({ records });
  await page.getByRole('radio', { name: 'By shop' }).tap();
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 200_000);
    await expect(row(page, '🍺 last')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
});

test('birthdays of the next two weeks are at the top, the soonest first', async ({ openPhone }) => {
  const friends = [
    aFriend({ nickname: 'あい', birthday: { month: 3, day: 1 } }),
    aFriend({ nickname: 'かい', birthday: { month: 2, day: 29, year: 1992 } }),
    aFriend({ nickname: 'さき', birthday: { month: 2, day: 26 } }),
  ];
  const phone = await openPhone({ records: { friends }, time: '2027-02-27T20:00+09:00' });
  const cards = button(phone.page, /Today|Tomorrow|In \d+ days/);
  await expect(cards).toHaveText([/かいTomorrow · turns 35/, /あいIn 2 days/]);
  await phone.expectAccessible();
  await cards.first().tap();
  await expect(shown(phone.page, 'Birthday tomorrow · turns 35')).toBeVisible();
});
