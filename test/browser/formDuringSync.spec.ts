import { edit } from '../../domain/reconcile';
import type { Changes } from '../../domain/records';
import { aFriend, aShop } from '../support/wireRecords';
import { expect, test, type Phone } from './support';
import { button, field, row, shown } from './support/people';

/** Uploads `changes` as another phone, then syncs `phone` until its storage contains `text`. */
async function receiveChanges(phone: Phone, changes: Changes, text: string) {
  await phone.account.seed(changes);
  await phone.setForeground(false);
  await phone.setForeground(true);
  await phone.waitUntilStored(text);
}

test('saving a friend who was merged away meanwhile replaces nothing of the one that stays', async ({
  openPhone,
}) => {
  const source = aFriend({ nickname: 'ガク', memo: 'Xのメモ' });
  const target = aFriend({ nickname: '岳さん', memo: 'Yのメモ', drinks: ['泡盛'] });
  const phone = await openPhone({ records: { friends: [source, target] } });
  const { page } = phone;
  async function startEditing(nickname: string, hiddenMemo: string) {
    await row(page, nickname).tap();
    await button(page, 'Edit').tap();
    await expect(field(page, 'Nickname')).toBeVisible();
    await button(page, 'Show hidden memo').tap();
    await field(page, 'Hidden memo').fill(hiddenMemo);
  }
  await startEditing('岳さん', 'Yの秘密');
  await button(page, 'Save').tap();
  await expect(button(page, 'Edit')).toBeVisible();
  await button(page, 'Back').tap();

  await startEditing('ガク', 'Xの秘密');
  await field(page, 'Memo').fill('Xのメモ\nあとから');
  await field(page, 'Favourite drinks').fill('ワイン');
  const friends = [
    edit('friends', target, { memo: 'Yのメモ\nXのメモ' }, Date.now()),
    edit(
      'friends',
      source,
      { deletedAt: new Date().toISOString(), mergedInto: target.id },
      Date.now(),
    ),
  ];
  await receiveChanges(phone, { friends }, 'mergedInto');
  await button(page, 'Save').tap();

  await expect(button(page, 'Edit')).toBeVisible();
  await button(page, 'Show hidden memo').tap();
  for (const text of ['Xのメモ あとから Yのメモ', 'ワイン', '泡盛', 'Xの秘密 Yの秘密'])
    await expect(shown(page, text)).toBeVisible();
});

test('lines that arrive under an open form and don’t fit are shown for trimming', async ({
  openPhone,
}) => {
  const shop = aShop({ name: '酒場ABC' });
  const phone = await openPhone({ records: { shops: [shop] } });
  const { page } = phone;
  const [typed, received] = ['あ'.repeat(1500), 'い'.repeat(1500)];
  await page.getByRole('tab', { name: 'Shops' }).tap();
  await row(page, '酒場ABC').tap();
  await button(page, 'More').tap();
  await button(page, 'Edit').tap();
  await field(page, 'Memo').fill(typed);
  await receiveChanges(
    phone,
    { shops: [edit('shops', shop, { memo: received }, Date.now())] },
    received,
  );
  await button(page, 'Save').tap();
  await expect(field(page, 'Memo')).toHaveValue(`${typed}\n${received}`);

  await field(page, 'Memo').fill('現金のみ');
  await button(page, 'Save').tap();
  await expect(button(page, 'More')).toBeVisible();
  await expect(shown(page, '現金のみ')).toBeVisible();
});

test('a resumed draft of a memo has the lines that another phone added since', async ({
  openPhone,
}) => {
  const friend = aFriend({ memo: '消す行\n残す行' });
  const phone = await openPhone({ records: { friends: [friend] } });
  const { page } = phone;
  await row(page, 'がく').tap();
  await button(page, 'Edit').tap();
  await field(page, 'Memo').fill('残す行\n書きかけ');
  const since = { memo: '消す行\n残す行\n別の電話から' };
  await receiveChanges(
    phone,
    { friends: [edit('friends', friend, since, Date.now())] },
    '別の電話から',
  );
  await phone.waitUntilStored('書きかけ');
  await phone.relaunch();

  await button(page, 'Continue').tap();
  await expect(field(page, 'Memo')).toHaveValue('残す行\n書きかけ\n別の電話から');
});
