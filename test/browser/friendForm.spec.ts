import { edit } from '../../domain/reconcile';
import { aFriend, aShop, anEncounter } from '../support/wireRecords';
import { expect, test } from './support';
import { button, field, heading, pickDate, row, shown } from './support/people';

test('a reading with kanji gets a message beside it, and the form keeps its contents', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const { page } = phone;
  await button(page, 'Add friend').tap();
  await field(page, 'Nickname').fill('John');
  await field(page, 'Reading').fill('山田');
  await field(page, 'Memo').fill('阪神ファン');
  await button(page, 'Save').tap();
  await expect(page.getByRole('alert')).toHaveText('Use hiragana or katakana only.');
  await expect(page.getByRole('alert')).toBeInViewport();
  await expect(field(page, 'Memo')).toHaveValue('阪神ファン');
  await phone.expectAccessible();

  await field(page, 'Reading').fill('ジョン・スミス');
  await button(page, 'Save').tap();
  await expect(heading(page, 'John')).toBeVisible();
  await expect(shown(page, 'ジョン・スミス')).toBeVisible();
  await button(page, 'Edit').tap();
  await field(page, 'Reading').fill('さかばえーびーしー');
  await button(page, 'Save').tap();
  await expect(shown(page, 'さかばえーびーしー')).toBeVisible();
  await button(page, 'Back').tap();
  await expect(heading(page, 'さ')).toBeVisible();
});

test('40 × 𠮷 is a nickname; 41, or only spaces, is not', async ({ openPhone }) => {
  const { page } = await openPhone();
  await button(page, 'Add friend').tap();
  for (const [nickname, problem] of [
    [' \u3000 ', /can’t be empty/],
    ['𠮷'.repeat(41), /Too long/],
  ] as const) {
    await field(page, 'Nickname').fill(nickname);
    await button(page, 'Save').tap();
    await expect(page.getByRole('alert')).toHaveText(problem);
  }
  await field(page, 'Nickname').fill('𠮷'.repeat(40));
  await button(page, 'Save').tap();
  await expect(heading(page, '𠮷'.repeat(40))).toBeVisible();
});

test('the reading keeps the kana typed before conversion, until it is edited', async ({
  openPhone,
}) => {
  const { page, context } = await openPhone();
  const keyboard = await context.newCDPSession(page);
  await button(page, 'Add friend').tap();
  await expect(field(page, 'Nickname')).toBeFocused();
  for (const text of ['た', 'ち', 'た', 'たな', 'たなか', '棚下', '田中']) {
    await keyboard.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  }
  await page.keyboard.insertText('田中');
  await expect(field(page, 'Nickname')).toHaveValue('田中');
  await expect(field(page, 'Reading')).toHaveValue('たなか');
  await expect(shown(page, 'Kana only. Filed under た.')).toBeVisible();

  await field(page, 'Reading').fill('でんちゅう');
  await field(page, 'Nickname').fill('田中さん');
  await expect(field(page, 'Reading')).toHaveValue('でんちゅう');
});

test('a pasted list makes a chip of each, a respelling adds none, and the most used are offered', async ({
  openPhone,
}) => {
  const friends = [['泡盛'], ['ホッピー'], ['ホッピー']].map((drinks) => aFriend({ drinks }));
  const { page } = await openPhone({ records: { friends } });
  await button(page, 'Add friend').tap();
  await expect(button(page, /^Add /).first()).toHaveAccessibleName('Add ホッピー');
  await field(page, 'Nickname').fill('みさき');
  const drinks = field(page, 'Favourite drinks');
  await drinks.fill('ビール、焼酎,ワイン');
  await drinks.fill('びーる');
  await drinks.press('Enter');
  await expect(drinks).toHaveValue('');
  await expect(button(page, /^Remove /)).toHaveText([/ビール/, /焼酎/, /ワイン/]);

  await button(page, 'Add ホッピー').tap();
  await drinks.fill('梅酒');
  await button(page, 'Save').tap();
  await expect(heading(page, 'みさき')).toBeVisible();
  for (const drink of ['ビール', '焼酎', 'ワイン', 'ホッピー', '梅酒'])
    await expect(shown(page, drink)).toBeVisible();
});

test('February 29 saves without a year, February 30 isn’t offered, and a birthday can be cleared', async ({
  openPhone,
}) => {
  const phone = await openPhone({
    records: { friends: [aFriend()] },
    time: '2027-06-01T20:00+09:00',
  });
  const { page } = phone;
  const choice = (name: string) => page.getByRole('radio', { name, exact: true });
  await row(page, 'がく').tap();
  await button(page, 'Edit').tap();
  await button(page, /^Birthday:/).tap();
  await choice('Feb').tap();
  await expect(choice('30')).toBeHidden();
  await choice('29').tap();
  await phone.expectAccessible();
  await button(page, 'Done').tap();
  await button(page, 'Save').tap();
  await expect(heading(page, 'がく')).toBeVisible();
  await expect(shown(page, 'Feb 29')).toBeVisible();

  await button(page, 'Edit').tap();
  await button(page, 'Clear birthday').tap();
  await button(page, 'Save').tap();
  await expect(shown(page, 'What do you remember?')).toBeVisible();
});

test('a birthday and an encounter entered in Tokyo read the same in Los Angeles', async ({
  openPhone,
}) => {
  const [friend, shop] = [aFriend(), aShop()];
  const records = { friends: [friend], shops: [shop], encounters: [anEncounter(friend, shop)] };
  const tokyo = await openPhone({ records });
  const { page } = tokyo;
  await row(page, 'がく').tap();
  await row(page, '酒場ABC').tap();
  await button(page, /^Date:/).tap();
  await pickDate(page, '2025-03-01');
  await button(page, 'Save').tap();
  await button(page, 'Edit').tap();
  await button(page, /^Birthday:/).tap();
  await page.getByRole('switch', { name: 'I know the year' }).tap();
  await pickDate(page, '1990-01-01');
  await button(page, 'Save').tap();
  await expect
    .poll(async () =>
      (await tokyo.traffic()).some(
        ({ sent, status }) => status === 200 && sent.includes('"year":1990'),
      ),
    )
    .toBe(true);

  const losAngeles = await openPhone({ account: tokyo.account, timeZone: 'America/Los_Angeles' });
  await row(losAngeles.page, 'がく').last().tap();
  for (const phone of [tokyo, losAngeles]) {
    await expect(shown(phone.page, 'Jan 1, 1990')).toBeVisible();
    await expect(row(phone.page, '酒場ABC')).toContainText('Mar 1 2025');
  }
});

test('a double tap on Save makes one friend', async ({ openPhone }) => {
  const { page } = await openPhone();
  await button(page, 'Add friend').tap();
  await field(page, 'Nickname').fill('みさき');
  await button(page, 'Save').dblclick({ delay: 40 });
  await expect(heading(page, 'みさき')).toBeVisible();
  await button(page, 'Back').tap();
  await expect(shown(page, '1 familiar face')).toBeVisible();
});

test('a namesake is pointed out while typing, can be looked at, and stays a second person', async ({
  openPhone,
}) => {
  const phone = await openPhone({
    records: {
      friends: [aFriend({ nickname: '健ちゃん', reading: 'けんちゃん', appearance: '長身' })],
    },
  });
  const { page } = phone;
  await button(page, 'Add friend').tap();
  await field(page, 'Nickname').fill('ケンさん');
  await expect(heading(page, 'Met before?')).toBeVisible();
  await phone.expectAccessible();
  await row(page, '健ちゃん').tap();
  await expect(heading(page, '健ちゃん')).toBeVisible();
  await button(page, 'Back').tap();
  await button(page, 'Save').tap();
  await expect(heading(page, 'ケンさん')).toBeVisible();
  await button(page, 'Back').tap();
  await expect(shown(page, '2 familiar faces')).toBeVisible();
});

test('an edit that syncs in while the form is open isn’t undone by Save', async ({ openPhone }) => {
  const friend = aFriend();
  const phone = await openPhone({ records: { friends: [friend] } });
  const { page } = phone;
  await row(page, 'がく').tap();
  await button(page, 'Edit').tap();
  await field(page, 'Appearance').fill('丸メガネ');
  await phone.account.seed({
    friends: [edit('friends', friend, { memo: '山が好き' }, Date.now())],
  });
  await phone.setForeground(false);
  await phone.setForeground(true);
  await phone.waitUntilStored('山が好き');
  await button(page, 'Save').tap();
  await expect(shown(page, '丸メガネ')).toBeVisible();
  await expect(shown(page, '山が好き')).toBeVisible();
});
