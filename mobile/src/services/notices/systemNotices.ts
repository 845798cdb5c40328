import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { NoticeMessage } from './message';

/** `unsupported` is a browser that has no notifications. */
export type NoticePermission = 'granted' | 'denied' | 'undetermined' | 'unsupported';

const CHANNEL = 'papers';
const HAS_ASKED = 'tracker.noticesAsked';

const contentOf = (message: NoticeMessage, scheduled: boolean): Notifications.NotificationContentInput => ({
  title: message.title,
  body: message.body,
  data: { message, scheduled },
});

async function permission(): Promise<NoticePermission> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status !== Notifications.PermissionStatus.DENIED) return status;
  // Android 13 and later reports a fresh install exactly as it does a first refusal.
  return canAskAgain && (await AsyncStorage.getItem(HAS_ASKED)) === null ? 'undetermined' : 'denied';
}

// With the app open, a polled notice already has its in-app banner; a scheduled one has none.
Notifications.setNotificationHandler({
  handleNotification: async ({ request }) => {
    const scheduled = request.content.data?.scheduled === true;
    return { shouldShowBanner: scheduled, shouldShowList: true, shouldPlaySound: scheduled, shouldSetBadge: false };
  },
});

/** The system's own notifications, raised by this phone and never by a vendor. */
export const systemNotices = {
  canSchedule: true as boolean,

  permission,

  async requestPermission(): Promise<NoticePermission> {
    // Android asks nothing until a channel exists.
    if (Platform.OS === 'android') {
      const importance = Notifications.AndroidImportance.HIGH;
      await Notifications.setNotificationChannelAsync(CHANNEL, { name: 'Papers and challenges', importance });
    }
    await Notifications.requestPermissionsAsync();
    await AsyncStorage.setItem(HAS_ASKED, 'true');
    return permission();
  },

  /** False where there is no page to open. */
  async openSettings(): Promise<boolean> {
    await Linking.openSettings();
    return true;
  },

  async show(message: NoticeMessage): Promise<void> {
    const trigger = Platform.OS === 'android' ? { channelId: CHANNEL } : null;
    await Notifications.scheduleNotificationAsync({
      identifier: message.id,
      content: contentOf(message, false),
      trigger,
    });
  },

  /** `at` is by the phone's clock. */
  async schedule(message: NoticeMessage, at: number): Promise<void> {
    await Notifications.scheduleNotificationAsync({
      identifier: message.id,
      content: contentOf(message, true),
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
    });
  },

  cancel: (id: string): Promise<void> => Notifications.cancelScheduledNotificationAsync(id),

  /** Takes a notice that was shown out of the tray. */
  dismiss: (id: string): Promise<void> => Notifications.dismissNotificationAsync(id),

  async clear(): Promise<void> {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  /** Also hears of the tap that launched the app. */
  onOpen(handler: (message: NoticeMessage) => void): () => void {
    const open = (response: Notifications.NotificationResponse | null): void => {
      const message = response?.notification.request.content.data?.message as NoticeMessage | undefined;
      if (!message) return;
      Notifications.clearLastNotificationResponse();
      handler(message);
    };
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
