import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { APP_ID } from '../../../domain/appIdentity';
import type { NotificationAccess, Notifier } from '../notifier';
import { CHANNEL_ID, applySchedule, dataOf } from './notificationSchedule';
import { withSystemPrompt } from './systemPrompt';

const isAndroid = Platform.OS === 'android';

/** iOS keeps 64 pending notifications. Android throws past 500 alarms, ours or a library's. */
const CAPACITY = isAndroid ? 400 : 64;

function accessOf({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationAccess {
  if (status === 'granted') return 'granted';
  // Android 13 and later say `denied` before the first prompt too.
  return canAskAgain && !granted ? 'unasked' : 'denied';
}

async function access(): Promise<NotificationAccess> {
  const permission = accessOf(await Notifications.getPermissionsAsync());
  if (!isAndroid || permission !== 'granted') return permission;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE ? 'denied' : 'granted';
}

/** Android shows no permission prompt until a channel exists. Setting it again renames it. */
async function setChannel(name: string): Promise<void> {
  if (!isAndroid) return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export function createNotifier(): Notifier {
  // Android's list of pending notifications outlives their alarms, which a force stop or a change
  // to the exact-alarm setting cancels. So the first plan of each run sets every alarm again.
  let renew = isAndroid;

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  async function openExactAlarmSettings(): Promise<void> {
    await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
      data: `package:${APP_ID}`,
    });
    renew = true;
  }

  return {
    capacity: CAPACITY,
    access,
    async requestAccess(channelName) {
      await setChannel(channelName);
      await withSystemPrompt(() =>
        Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
      );
      return access();
    },
    async schedule(reminders, channelName) {
      const renewing = renew;
      await setChannel(channelName);
      await applySchedule(reminders, renewing);
      if (renewing) renew = false;
    },
    async clear() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    onOpen(listener) {
      const open = ({ notification }: Notifications.NotificationResponse): void => {
        Notifications.clearLastNotificationResponse();
        listener(dataOf(notification.request)?.friendId);
      };
      const subscription = Notifications.addNotificationResponseReceivedListener(open);
      const earlier = Notifications.getLastNotificationResponse();
      if (earlier) open(earlier);
      return () => subscription.remove();
    },
    // The setting came with Android 12.
    ...(Platform.OS === 'android' && Platform.Version >= 31 && { openExactAlarmSettings }),
  };
}
