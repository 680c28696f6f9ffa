import { aFriend, aShop, aStaffMember, anEncounter } from '../support/wireRecords';
import { expect, test, type Phone } from './support';
import { bookOf } from './support/exchange';
import { expectTopDown } from './support/people';
import { doubleTap, openShop } from './support/shops';

const EVENING = '2026-06-07T21:00:00+09:00';
const NIGHT = '2026-06-07';

const abc = aShop({ name: '酒場ABC', address: '東京都新宿区新宿3-5-2', phone: '03-0000-0123' });
const kiri = aShop({ name: 'スナック 霧' });
const gaku = aFriend({ nickname: '岳さん', appearance: '丸メガネ' });
const kaori = aFriend({ nickname: 'カオリ', birthday: { month: 12, day: 1 } });
const ken = aFriend({ nickname: '健ちゃん', birthday: { month: 6, day: 8 } });
const records = {
  shops: [abc, kiri],
  friends: [gaku, kaori, ken],
  staff: [aStaffMember(abc, { name: '源さん' })],
  encounters: [
    anEncounter(gaku, abc, { date: '2026-01-10', note: '転職した' }),
    anEncounter(gaku, abc, { date: '2026-02-10', note: '槍ヶ岳に行く' }),
    anEncounter(ken, abc, { date: '2026-03-01' }),
    anEncounter(kaori, abc, { date: '2026-04-01' }),
  ],
};

/** Waits until the server has these encounters with 健ちゃん, besides the one that he starts with. */
const expectLogged = ({ account }: Phone, newestFirst: Record<string, unknown>[]) =>
  expect
    .poll(async () => (await bookOf(account)).visitsOf(ken.id).map(({ encounter }) => encounter))
    .toMatchObject([...newestFirst, { date: '2026-03-01' }]);

test('a regular is met again in 2 taps from launch, checked in and offline', async ({
  openPhone,
}) => {
  const phone = await openPhone({ records, time: EVENING });
  const screen = await openShop(phone, '酒場ABC');
  await screen.tap("I'm here");
  await screen.shows('You are here tonight');
  await phone.goOffline();
  await phone.relaunch();

  await screen.tap(/^Tonight at 酒場ABC/);
  await expect(screen.button('Met again: 健ちゃん')).toBeInViewport();
  await screen.tap('Met again: 健ちゃん');
  await expect(screen.button('Met tonight: 健ちゃん')).toBeVisible();
  expect(phone.taps).toBe(2);

  await phone.goOnline();
  await phone.relaunch();
  await expectLogged(phone, [{ shopId: abc.id, date: NIGHT }]);
});

test('regulars are listed by how often and how lately, and stay put under the thumb', async ({
  openPhone,
}) => {
  const phone = await openPhone({ records, time: EVENING });
  const screen = await openShop(phone, '酒場ABC');
  const asOpened = [
    '岳さん',
    '“槍ヶ岳に行く”',
    'カオリ',
    '健ちゃん',
    'Birthday tomorrow',
    '源さん',
  ];
  await expectTopDown(phone.page, asOpened);
  await screen.shows(/丸メガネ/);
  await expect(screen.text(/^Birthday/)).toHaveCount(1);

  await screen.tap('Met again: 健ちゃん');
  await screen.shows('Met');
  await expectTopDown(phone.page, asOpened);
  await phone.expectAccessible();

  await screen.tap(/^岳さん/);
  await screen.shows('Add encounter');
  await screen.tap('Back');
  await expectTopDown(phone.page, ['健ちゃん', '岳さん', 'カオリ']);
});

test('Met again can be undone, given a note, and taken back later', async ({ openPhone }) => {
  const phone = await openPhone({ records, time: EVENING });
  const screen = await openShop(phone, '酒場ABC');
  const aMomentLater = () => phone.page.clock.fastForward(1000);
  await screen.tap('Met again: 健ちゃん');
  await screen.tap('Undo');
  await aMomentLater();

  await screen.tap('Met again: 健ちゃん');
  await screen.tap('Add a note');
  await screen.field('Note').fill('犬を飼い始めた');
  await screen.tap('Save');
  await screen.shows('“犬を飼い始めた”');
  await expectLogged(phone, [{ date: NIGHT, note: '犬を飼い始めた' }]);

  await aMomentLater();
  await screen.tap('Met tonight: 健ちゃん');
  await screen.tap('Remove tonight’s encounter');
  await expect(screen.button('Met again: 健ちゃん')).toBeVisible();
  await expectLogged(phone, []);
});

for (const apartMs of [0, 150]) {
  test(`a double tap, ${apartMs} ms apart, checks in once and meets once`, async ({
    openPhone,
  }) => {
    const phone = await openPhone({ records, time: EVENING });
    const screen = await openShop(phone, '酒場ABC');
    await doubleTap(screen.button("I'm here"), apartMs);
    await screen.shows('You are here tonight');
    await doubleTap(screen.button('Met again: 健ちゃん'), apartMs);
    await expectLogged(phone, [{ date: NIGHT }]);
    await screen.lacks('Remove tonight’s encounter');
  });
}

test('a toast covers neither the footer nor the second half of a double tap', async ({
  openPhone,
}) => {
  const phone = await openPhone({ records, time: EVENING });
  const screen = await openShop(phone, '酒場ABC');
  const middleOf = async (name: string) => {
    const { y, height } = (await screen.button(name).boundingBox())!;
    return y + height / 2;
  };
  await screen.tap('Met again: 岳さん');
  const undo = await middleOf('Undo');
  expect((await middleOf("I'm here")) - undo).toBeGreaterThan(48);

  // On a phone of this height, Undo comes up exactly over his button.
  const height = Math.round(844 - undo + (await middleOf('Met again: 健ちゃん')));
  await phone.page.setViewportSize({ width: 390, height });
  await phone.page.clock.fastForward(10_000);
  await screen.lacks('Undo');
  await doubleTap(screen.button('Met again: 健ちゃん'), 200);
  await expectLogged(phone, [{ date: NIGHT }]);
  await expect(screen.button('Met tonight: 健ちゃん')).toBeVisible();
});

test('01:30 belongs to the night before, and the night ends at 05:00', async ({ openPhone }) => {
  const phone = await openPhone({ records, time: '2026-06-08T01:30:00+09:00' });
  const screen = await openShop(phone, '酒場ABC');
  await screen.tap("I'm here");
  await screen.tap('Met again: 健ちゃん');
  await expectLogged(phone, [{ date: NIGHT }]);

  await phone.page.clock.fastForward('03:25:00');
  await screen.shows('You are here tonight');
  await phone.page.clock.fastForward('05:00');
  await screen.lacks('You are here tonight');
  await screen.tap('Met again: 健ちゃん');
  await expectLogged(phone, [{ date: '2026-06-08' }, { date: NIGHT }]);
});

test('moving on changes tonight’s shop, and calling it a night ends it', async ({ openPhone }) => {
  const phone = await openPhone({ records, time: EVENING });
  await phone.goOffline();
  const screen = await openShop(phone, '酒場ABC');
  await screen.tap("I'm here");
  await phone.page.clock.fastForward(1000);
  await screen.tap('Move on');
  await screen.tap(/^On to the next place/);
  await screen.shows('Recent shops');
  await screen.tap(/^スナック 霧/);

  await screen.tap('New face');
  await screen.shows('Met tonight at スナック 霧');
  await screen.tap('Back');
  await screen.tab('People').tap();
  await screen.tap(/^Tonight at スナック 霧/);
  await screen.tap('Move on');
  await screen.tap(/^Call it a night/);
  await expect(screen.button("I'm here")).toBeVisible();
  await screen.tap('Back');
  await expect(screen.button(/^Tonight at/)).toHaveCount(0);
});

test('a shop with a thousand regulars draws a few and its staff, and finds the rest', async ({
  openPhone,
}) => {
  const crowd = Array.from({ length: 997 }, (_, n) => aFriend({ nickname: `客${n}` }));
  const phone = await openPhone({
    time: EVENING,
    records: {
      ...records,
      friends: [...records.friends, ...crowd],
      encounters: [
        ...records.encounters,
        ...crowd.map((friend) => anEncounter(friend, abc, { date: '2026-05-01' })),
      ],
    },
  });
  const screen = await openShop(phone, '酒場ABC');
  await screen.shows('源さん');
  await expect(screen.button(/^Met again/)).toHaveCount(6);

  await screen.tap(/^All 1,000 people/);
  await screen.shows('1,000 people · 酒場ABC');
  await phone.expectAccessible();
  await screen.search('健');
  await screen.tap('Met again: 健ちゃん');
  await screen.tap('Back');
  await screen.shows('源さん');
  await expect(screen.button('Met tonight: 健ちゃん')).toBeVisible();
});
