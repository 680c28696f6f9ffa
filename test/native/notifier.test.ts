import { startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { planReminders, reminderSettingsSchema } from '../../domain/reminders';
import { createNotifier } from '../../src/device/expo/notifier';

jest.mock('expo-intent-launcher', () => ({
  ...jest.requireActual('expo-intent-launcher'),
  startActivityAsync: jest.fn(),
}));

jest.mock('expo-notifications', () => {
  const actual = jest.requireActual('expo-notifications');
  const pending = new Map();
  return {
    ...actual,
    getAllScheduledNotificationsAsync: async () => [...pending.values()],
    scheduleNotificationAsync: jest.fn(async (request) => {
      // The library's own checks of a trigger still run.
      await actual.scheduleNotificationAsync(request);
      pending.set(request.identifier, JSON.parse(JSON.stringify(request)));
    }),
    cancelScheduledNotificationAsync: jest.fn(async (id) => pending.delete(id)),
    cancelAllScheduledNotificationsAsync: async () => pending.clear(),
    dismissAllNotificationsAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    getNotificationChannelAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
    getLastNotificationResponse: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
  };
});

const isAndroid = Platform.OS === 'android';
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };

const born = (month, day, nickname = 'がく') => ({
  id: `${month}/${day}`,
  nickname,
  birthday: { month, day },
});
const scheduled = () =>
  Notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request);
const pending = Notifications.getAllScheduledNotificationsAsync;
const firstCall = (mock) => mock.mock.invocationCallOrder[0];
const setClock = (tokyoTime) =>
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(`${tokyoTime}+09:00`));

let notifier;

function plan(people, settings = {}) {
  return planReminders({
    people,
    settings: reminderSettingsSchema.parse(settings),
    now: Date.now(),
    capacity: notifier.capacity,
    word: ({ today }) => ({ title: 'Birthday', body: today.join() }),
  });
}

function schedule(people, settings) {
  jest.clearAllMocks();
  return notifier.schedule(plan(people, settings), 'Birthdays');
}

beforeEach(async () => {
  setClock('2027-01-07T20:00');
  await Notifications.cancelAllScheduledNotificationsAsync();
  notifier = createNotifier();
});

describe('scheduling', () => {
  test('December 31 and January 1 repeat yearly, with months counted from 0', async () => {
    await schedule([born(1, 1), born(12, 31, 'ゆみ')], { time: '08:05' });

    const trigger = { type: 'yearly', hour: 8, minute: 5, channelId: 'birthdays' };
    expect(scheduled()).toEqual([
      {
        identifier: 'birthdays-12-31',
        content: {
          title: 'Birthday',
          body: 'ゆみ',
          sound: true,
          data: { at: Date.parse('2027-12-31T08:05+09:00'), yearly: true, friendId: '12/31' },
        },
        trigger: { ...trigger, month: 11, day: 31 },
      },
      expect.objectContaining({ trigger: { ...trigger, month: 0, day: 1 } }),
    ]);
  });

  test('February 29 gets a computed date each year', async () => {
    const dated = (instant) => [
      { trigger: { type: 'date', date: Date.parse(instant), channelId: 'birthdays' } },
    ];
    await schedule([born(2, 29)]);
    expect(await pending()).toMatchObject(dated('2027-02-28T09:00+09:00'));

    setClock('2027-03-01T12:00');
    await schedule([born(2, 29)]);
    expect(await pending()).toMatchObject(dated('2028-02-29T09:00+09:00'));
  });

  test('only what changed is touched, and cancelling comes first', async () => {
    await schedule([born(3, 1), born(4, 1), born(5, 1)]);
    await schedule([born(3, 1), born(4, 1, 'renamed'), born(6, 1)]);

    expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([
      ['birthdays-05-01'],
    ]);
    expect(scheduled().map(({ identifier }) => identifier)).toEqual([
      'birthdays-04-01',
      'birthdays-06-01',
    ]);
    expect(firstCall(Notifications.cancelScheduledNotificationAsync)).toBeLessThan(
      firstCall(Notifications.scheduleNotificationAsync),
    );
  });

  test('300 birthdays stay within the platform’s cap', async () => {
    await schedule(
      Array.from({ length: 300 }, (_, n) => born((n % 12) + 1, Math.floor(n / 12) + 1)),
    );

    expect(await pending()).toHaveLength(isAndroid ? 300 : 64);
    expect(scheduled()[0].identifier).toBe('birthdays-01-08');
  });

  test('a restart sets Android’s alarms again, and leaves those of iOS alone', async () => {
    await schedule([born(3, 1)]);
    notifier = createNotifier();
    await schedule([born(3, 1)]);

    expect(scheduled()).toHaveLength(isAndroid ? 1 : 0);
  });

  test('a reminder whose moment passes during planning doesn’t hold up the rest', async () => {
    setClock('2027-02-28T08:59:59');
    const reminders = plan([born(2, 29), born(3, 1)]);
    setClock('2027-02-28T09:00:01');
    await notifier.schedule(reminders, 'Birthdays');

    expect(await pending()).toMatchObject([{ identifier: 'birthdays-03-01' }]);
  });

  test('clearing leaves no name pending or on the lock screen', async () => {
    await schedule([born(3, 1)]);
    await notifier.clear();

    expect(await pending()).toEqual([]);
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  });

  test('a reminder shows while the app is open', async () => {
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
    expect(await handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
    });
  });
});

describe('permission', () => {
  test.each([
    [GRANTED, 'granted'],
    [{ status: 'undetermined', granted: false, canAskAgain: true }, 'unasked'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'unasked'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
    [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
  ])('%j reads as %s, without a prompt', async (permission, access) => {
    Notifications.getPermissionsAsync.mockResolvedValueOnce(permission);
    expect(await notifier.access()).toBe(access);
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('is asked for alerts and sound', async () => {
    Notifications.getPermissionsAsync.mockResolvedValueOnce(GRANTED);
    expect(await notifier.requestAccess('Birthdays')).toBe('granted');
    expect(Notifications.requestPermissionsAsync.mock.calls).toEqual([
      [{ ios: { allowAlert: true, allowSound: true } }],
    ]);
  });
});

describe('a tap', () => {
  async function responseFor(people) {
    await schedule(people);
    return { notification: { request: (await pending())[0] } };
  }

  test('opens the friend while the app runs', async () => {
    const response = await responseFor([born(3, 1)]);
    const open = jest.fn();
    const stop = notifier.onOpen(open);
    const { lastCall, results } = Notifications.addNotificationResponseReceivedListener.mock;
    lastCall[0](response);
    stop();

    expect(open.mock.calls).toEqual([['3/1']]);
    expect(results[0].value.remove).toHaveBeenCalledTimes(1);
  });

  test('opens the friend from a cold start, once', async () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce(await responseFor([born(3, 1)]));
    const open = jest.fn();
    notifier.onOpen(open);

    expect(open.mock.calls).toEqual([['3/1']]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });
});

if (isAndroid) {
  test('the channel exists before the prompt', async () => {
    Notifications.getPermissionsAsync.mockResolvedValueOnce(GRANTED);
    await notifier.requestAccess('誕生日');

    expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual([
      ['birthdays', { name: '誕生日', importance: Notifications.AndroidImportance.HIGH }],
    ]);
    expect(firstCall(Notifications.setNotificationChannelAsync)).toBeLessThan(
      firstCall(Notifications.requestPermissionsAsync),
    );
  });

  test('a channel that the user turned off counts as denied', async () => {
    Notifications.getPermissionsAsync.mockResolvedValueOnce(GRANTED);
    Notifications.getNotificationChannelAsync.mockResolvedValueOnce({
      importance: Notifications.AndroidImportance.NONE,
    });
    expect(await notifier.access()).toBe('denied');
  });

  test('opening the app doesn’t drop a reminder that is running late', async () => {
    await schedule([born(1, 8)]);
    setClock('2027-01-08T09:10');
    notifier = createNotifier();
    await schedule([born(1, 8)]);
    expect(scheduled()).toEqual([]);
    expect(await pending()).toHaveLength(1);

    await schedule([born(1, 8)], { time: '09:11' });
    expect(await pending()).toMatchObject([{ trigger: { hour: 9, minute: 11 } }]);
  });

  test('the exact-alarm setting is offered from Android 12, and alarms are set again after it', async () => {
    const version = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(30);
    expect(createNotifier().openExactAlarmSettings).toBeUndefined();

    version.mockReturnValue(31);
    notifier = createNotifier();
    await schedule([born(3, 1)]);
    await notifier.openExactAlarmSettings();
    expect(startActivityAsync.mock.calls).toEqual([
      ['android.settings.REQUEST_SCHEDULE_EXACT_ALARM', { data: 'package:app.najimi.mobile' }],
    ]);

    await schedule([born(3, 1)]);
    expect(scheduled()).toHaveLength(1);
  });
} else {
  test('there is no channel and no exact-alarm setting', async () => {
    await schedule([born(3, 1)]);
    expect(Notifications.setNotificationChannelAsync).not.toHaveBeenCalled();
    expect(notifier.openExactAlarmSettings).toBeUndefined();
  });
}
