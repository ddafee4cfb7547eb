import AsyncStorage from '@react-native-async-storage/async-storage';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { randomUUID } from 'expo-crypto';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import type { PushData, PushPermission, PushService } from '../services/push';
import { device } from '../locales/pt-br/device';

const CHANNEL = 'appointments';
const SYNC_TASK = 'sync-notices';
const TOKEN_KEY = 'aprumo.installation';
const REMINDER = 'reminder';

interface Reminder {
  identifier: string;
  appointmentId: string;
  at: Date;
}

/** Read from the identifiers, since iOS reports a date trigger as an interval. */
async function reminders(): Promise<Reminder[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.flatMap(({ identifier }) => {
    const [kind, appointmentId, at] = identifier.split(':');
    return kind === REMINDER && appointmentId
      ? { identifier, appointmentId, at: new Date(Number(at)) }
      : [];
  });
}

function verdict({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'unasked' : 'denied';
}

/** With no vendor there is no device token, so the installation names itself. */
async function installationToken(): Promise<string> {
  const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? randomUUID();
  await AsyncStorage.setItem(TOKEN_KEY, token);
  return token;
}

export function createLocalPush(): PushService {
  // Without a handler nothing shows while the app is open.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async permission() {
      return verdict(await Notifications.getPermissionsAsync());
    },

    async register() {
      // Android prompts only once a channel exists.
      await Notifications.setNotificationChannelAsync(CHANNEL, {
        name: device.notificationChannel,
        importance: Notifications.AndroidImportance.HIGH,
      });
      const { granted } = await Notifications.requestPermissionsAsync();
      return granted ? installationToken() : null;
    },

    async schedule(appointmentId, at, message) {
      if (at.getTime() <= Date.now()) return;
      await Notifications.scheduleNotificationAsync({
        identifier: [REMINDER, appointmentId, at.getTime()].join(':'),
        content: { ...message, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: at,
          channelId: CHANNEL,
        },
      });
    },

    async cancel(appointmentId) {
      for (const reminder of await reminders()) {
        if (reminder.appointmentId !== appointmentId) continue;
        await Notifications.cancelScheduledNotificationAsync(
          reminder.identifier,
        );
      }
    },

    scheduled: reminders,

    async clear() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },

    async show(noticeId, message) {
      await Notifications.scheduleNotificationAsync({
        identifier: `notice:${noticeId}`,
        content: { ...message, sound: true },
        trigger: { channelId: CHANNEL },
      });
    },

    onOpen(listener) {
      function open(response: Notifications.NotificationResponse | null): void {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.content.data as PushData);
      }
      open(Notifications.getLastNotificationResponse());
      const taps = Notifications.addNotificationResponseReceivedListener(open);
      return () => taps.remove();
    },

    async syncInBackground(sync) {
      defineTask(SYNC_TASK, () =>
        sync().then(
          () => BackgroundTaskResult.Success,
          () => BackgroundTaskResult.Failed,
        ),
      );
      await registerTaskAsync(SYNC_TASK, { minimumInterval: 15 });
    },
  };
}
