import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { dayAt, timeAt } from '../../domain/day';
import { NO_TRAITS } from '../../domain/fields';
import { PLANNING_DELAY_MS } from '../../src/store/reminders';
import { friendInput, signedInPhone } from '../support/phone';
import { NO_RATE_LIMITS, newEmail, startTestServer } from '../support/server';

const MAY_5 = { month: 5, day: 5 };
const GAKU = { nickname: 'がく', birthday: MAY_5 };
const todayIs = (name) => `It’s ${name}’s birthday today.`;

let server;
beforeAll(async () => {
  server = await startTestServer({ limits: NO_RATE_LIMITS });
});
afterAll(() => server.close());

function fakeNotifier(answer) {
  const notifier = {
    capacity: 64,
    answer,
    permission: 'unasked',
    pending: [],
    access: async () => notifier.permission,
    requestAccess: vi.fn(async () => (notifier.permission = notifier.answer)),
    schedule: vi.fn(async (reminders) => (notifier.pending = reminders)),
    clear: vi.fn(async () => (notifier.pending = [])),
  };
  return notifier;
}

async function remindedPhone(answer = 'granted') {
  const email = newEmail();
  const notifier = fakeNotifier(answer);
  const phone = await signedInPhone(server, email, {
    services: { notifier, system: { languageTags: () => ['en-US'] } },
  });
  phone.stores.reminders.start();

  /** What is pending once planning has had its turn. */
  async function pending() {
    await phone.clock.advance(PLANNING_DELAY_MS);
    return notifier.pending;
  }
  const bodies = async () => (await pending()).map(({ body }) => body).sort();
  const obstacle = () => phone.stores.reminders.getState().obstacle;
  const choose = (choice) => phone.stores.reminders.choices.update(() => choice);
  return { phone, email, notifier, pending, bodies, obstacle, choose };
}

describe('reminders follow', () => {
  test('a friend who is added, renamed, deleted and restored, and a birthday taken off', async () => {
    const { phone, bodies } = await remindedPhone();
    const id = await phone.addFriend(GAKU);
    expect(await bodies()).toEqual([todayIs('がく')]);

    await phone.editFriend(id, { nickname: 'がっくん' });
    expect(await bodies()).toEqual([todayIs('がっくん')]);

    await phone.account.records.remove('friends', id);
    expect(await bodies()).toEqual([]);

    await phone.account.records.restore('friends', id);
    expect(await bodies()).toEqual([todayIs('がっくん')]);

    await phone.editFriend(id, { birthday: undefined });
    expect(await bodies()).toEqual([]);
  });

  test('a merge', async () => {
    const { phone, bodies, pending } = await remindedPhone();
    const targetId = await phone.addFriend(GAKU);
    const sourceId = await phone.addFriend({ ...GAKU, nickname: 'がくさん' });
    expect(await bodies()).toEqual(['がく and がくさん have birthdays today.']);

    await phone.account.records.mergeFriends({ targetId, sourceId, values: friendInput(GAKU) });
    expect(await pending()).toMatchObject([{ body: todayIs('がく'), friendId: targetId }]);
  });

  test('a birthday entered on another phone', async () => {
    const { phone, email, bodies } = await remindedPhone();
    expect(await bodies()).toEqual([]);
    const other = await signedInPhone(server, email);
    await other.addFriend(GAKU);
    await other.sync();
    await phone.sync();

    expect(await bodies()).toEqual([todayIs('がく')]);
  });

  test('a birthday that a linked friend makes public', async () => {
    const { phone, bodies } = await remindedPhone();
    const peer = await signedInPhone(server);
    await peer.account.profile.save({ ...NO_TRAITS, ...GAKU }, NO_TRAITS);
    await peer.sync();
    const { shareId } = await peer.account.online((api) => api.profile.get());
    await phone.account.links.befriend(await phone.account.links.exchange(shareId));
    expect(await bodies()).toEqual([]);

    await peer.account.profile.setVisible('birthday', true);
    await peer.sync();
    await phone.sync();
    expect(await bodies()).toEqual([todayIs('がく')]);
  });

  test('the time, the heads-up, the language and the switch', async () => {
    const { phone, pending, bodies, choose } = await remindedPhone();
    await phone.addFriend(GAKU);
    expect(timeAt((await pending())[0].at)).toBe('09:00');

    await choose({ time: '18:30' });
    expect(timeAt((await pending())[0].at)).toBe('18:30');

    await choose({ headsUpDays: 3 });
    expect(await bodies()).toEqual(['It’s がく’s birthday in 3 days.', todayIs('がく')]);

    await phone.stores.settings.update(() => ({ language: 'ja' }));
    expect(await bodies()).toEqual([
      '3日後は「がく」の誕生日です。',
      '今日は「がく」の誕生日です。',
    ]);

    await choose({ enabled: false });
    expect(await bodies()).toEqual([]);
  });

  test('the calendar: opening the app fills the slots that have fired', async () => {
    const { phone, notifier, pending } = await remindedPhone();
    notifier.capacity = 1;
    await phone.addFriend(GAKU);
    await phone.addFriend({ nickname: 'ゆみ', birthday: { month: 11, day: 5 } });
    await phone.sync();
    const [first] = await pending();
    expect(first.body).toContain('Open Najimi to keep your birthday reminders coming.');

    await phone.clock.advance(first.at - phone.clock.now());
    expect(await pending()).toEqual([first]);
    phone.signal('foreground', true);
    const [second] = await pending();
    expect([first, second].map(({ at }) => dayAt(at).slice(5)).sort()).toEqual(['05-05', '11-05']);
  });
});

test('a save doesn’t wait for planning, and one that changes no reminder causes no work', async () => {
  const { phone, notifier, pending } = await remindedPhone();
  const id = await phone.addFriend(GAKU);
  expect(notifier.schedule).not.toHaveBeenCalled();

  await pending();
  await phone.editFriend(id, { memo: '阪神ファン' });
  await pending();
  expect(notifier.schedule).toHaveBeenCalledTimes(1);
});

test('a birthday saved just before the phone is pocketed is still scheduled', async () => {
  const { phone, notifier } = await remindedPhone();
  notifier.permission = 'granted';
  await phone.addFriend(GAKU);
  phone.signal('foreground', false);

  await expect.poll(() => notifier.pending).toHaveLength(1);
});

test('a failure to schedule is shown, and trying again mends it', async () => {
  const { phone, notifier, pending, obstacle } = await remindedPhone();
  notifier.schedule.mockRejectedValueOnce(new Error('Maximum limit of concurrent alarms'));
  await phone.addFriend(GAKU);
  await pending();
  expect(obstacle()).toBe('failed');

  await phone.stores.reminders.retry();
  expect([obstacle(), notifier.pending.length]).toEqual([undefined, 1]);
});

describe('permission', () => {
  test('is asked when the first birthday exists, and no sooner', async () => {
    const { phone, notifier, pending, obstacle } = await remindedPhone();
    const id = await phone.addFriend({ nickname: 'がく' });
    await pending();
    expect(notifier.requestAccess).not.toHaveBeenCalled();
    expect(obstacle()).toBeUndefined();

    await phone.editFriend(id, { birthday: MAY_5 });
    await pending();
    expect(notifier.requestAccess).toHaveBeenCalledTimes(1);
  });

  test('once denied is shown, until it is granted in the phone’s settings', async () => {
    const { phone, notifier, pending, obstacle } = await remindedPhone('denied');
    await phone.addFriend(GAKU);
    await pending();
    expect(obstacle()).toBe('denied');

    notifier.permission = 'granted';
    phone.signal('foreground', true);
    expect(await pending()).toHaveLength(1);
    expect(obstacle()).toBeUndefined();
  });

  test('isn’t asked for again at each launch, though Android would allow it', async () => {
    const { phone, notifier, pending, obstacle } = await remindedPhone('unasked');
    await phone.addFriend(GAKU);
    await pending();
    await phone.relaunch();
    phone.stores.reminders.start();
    await pending();
    expect(notifier.requestAccess).toHaveBeenCalledTimes(1);
    expect(obstacle()).toBe('declined');

    notifier.answer = 'granted';
    await phone.stores.reminders.retry();
    expect([obstacle(), notifier.pending.length]).toEqual([undefined, 1]);
  });
});

describe('no reminder is left after', () => {
  test('signing out; they are back at that account’s next sign-in, and not at another’s', async () => {
    const { phone, email, notifier, pending } = await remindedPhone();
    await phone.addFriend(GAKU);
    expect(await pending()).toHaveLength(1);

    await phone.stores.session.signOut();
    await expect.poll(() => notifier.pending).toEqual([]);
    await phone.signIn(newEmail());
    expect(await pending()).toEqual([]);

    await phone.stores.session.signOut();
    await phone.signIn(email);
    expect(await pending()).toHaveLength(1);
  });

  test('a 401', async () => {
    const { phone, notifier, pending } = await remindedPhone();
    await phone.addFriend(GAKU);
    expect(await pending()).toHaveLength(1);

    await phone.account.online((api) => api.auth.signOut());
    await phone.account.sync.now();
    await expect.poll(() => notifier.pending).toEqual([]);
  });

  test('a sign-out that comes while they are being scheduled', async () => {
    const { phone, notifier, pending } = await remindedPhone();
    notifier.schedule.mockImplementationOnce(async (reminders) => {
      await phone.stores.session.signOut({ erase: true });
      notifier.pending = reminders;
    });
    await phone.addFriend(GAKU);
    await pending();

    expect(notifier.schedule).toHaveBeenCalledTimes(1);
    await expect.poll(() => notifier.pending).toEqual([]);
  });
});
