import { aFriend, aShop, aStaffMember, anEncounter } from '../support/wireRecords';
import { expect, test } from './support';
import { button, expectTopDown, heading, row, shown } from './support/people';

test('acceptance 3: ういすきー finds the friend tagged ウイスキー and no one else', async ({
  openPhone,
}) => {
  const friends = [
    aFriend({ nickname: '岳さん', keywords: ['ウイスキー'] }),
    aFriend({ nickname: 'ちはる', keywords: ['wine'] }),
  ];
  const phone = await openPhone({ records: { friends } });
  const { page } = phone;
  await page.getByRole('searchbox').fill('ういすきー');
  await expect(row(page, '岳さん')).toContainText('Keyword: ウイスキー');
  await expect(row(page, 'ちはる')).toBeHidden();
  await phone.expectAccessible();

  await page.getByRole('searchbox').fill('wine');
  await expect(row(page, 'ちはる')).toContainText('Keyword: wine');
  await expect(row(page, '岳さん')).toBeHidden();

  await page.getByRole('searchbox').fill('%(\\');
  await expect(shown(page, 'No one matches')).toBeVisible();
  await button(page, 'Clear search').tap();
  await expectTopDown(page, ['ちはる', '岳さん']);
});

test('romaji finds しんじ at every keystroke', async ({ openPhone }) => {
  const { page } = await openPhone({
    records: { friends: [aFriend({ nickname: '慎二', reading: 'しんじ' })] },
  });
  const matched = { s: 'し', shin: 'しん', sh: 'し', sin: 'しん', si: 'し', shinji: 'しんじ' };
  for (const [typed, kana] of Object.entries(matched)) {
    await page.getByRole('searchbox').fill(typed);
    await expect(row(page, '慎二').getByText(kana, { exact: true })).toBeVisible();
  }
});

test('shops, notes and staff are searched too, after the main fields', async ({ openPhone }) => {
  const shop = aShop({ name: '酒場ABC' });
  const friends = [
    aFriend({ nickname: 'あい' }),
    aFriend({ nickname: 'がく', drinks: ['ハイボール'], hobbies: ['釣り'] }),
    aFriend({ nickname: 'さき', drinks: ['ハイボール'] }),
  ];
  const { page } = await openPhone({
    records: {
      friends,
      shops: [shop],
      staff: [aStaffMember(shop, { name: '源さん', memo: '釣りの話が長い' })],
      encounters: [
        anEncounter(friends[0], shop, { note: '釣りに誘われた' }),
        anEncounter(friends[1], shop),
      ],
    },
  });
  await page.getByRole('searchbox').fill('abc ハイボール');
  await expect(row(page, 'がく')).toContainText(/Shop: 酒場ABC.*Drink: ハイボール/);
  await expect(shown(page, '1 person')).toBeVisible();

  await page.getByRole('searchbox').fill('釣り');
  await expectTopDown(page, [
    'がく',
    'Hobby: 釣り',
    'あい',
    'Note: 釣りに誘われた',
    'Staff',
    '源さん',
    'Memo: 釣りの話が長い',
  ]);
  await row(page, '源さん').tap();
  await expect(heading(page, '酒場ABC')).toBeVisible();
});
