import { noticePath } from '@tracker/core/rules/notice-words';

import type { NoticeMessage } from './message';
import type { NoticePermission, systemNotices as phoneNotices } from './systemNotices';

/** Safari on an iPhone has no notifications outside an installed app, and plain HTTP has no service worker. */
const isSupported = (): boolean => 'Notification' in window && 'serviceWorker' in navigator;

function permission(): NoticePermission {
  if (!isSupported()) return 'unsupported';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

/** Not `ready`, which never settles if the worker fails to install. */
const registration = async (): Promise<ServiceWorkerRegistration | undefined> =>
  isSupported() ? navigator.serviceWorker.getRegistration() : undefined;

async function closeShown(filter?: GetNotificationOptions): Promise<void> {
  const shown = await (await registration())?.getNotifications(filter);
  shown?.forEach((notice) => notice.close());
}

/**
 * A browser raises notices only while the page is open, and on a phone only through the service worker, which also
 * hears the tap. It cannot schedule one, or open its own settings.
 */
export const systemNotices: typeof phoneNotices = {
  canSchedule: false,
  permission: async () => permission(),
  async requestPermission() {
    if (permission() === 'undetermined') await Notification.requestPermission();
    return permission();
  },
  openSettings: async () => false,
  async show(message) {
    const data = { message, path: noticePath(message) };
    const options = { body: message.body, tag: message.id, icon: '/app/icons/icon-192.png', data };
    await (await registration())?.showNotification(message.title, options);
  },
  schedule: async () => undefined,
  cancel: async () => undefined,
  dismiss: (id) => closeShown({ tag: id }),
  clear: () => closeShown(),
  onOpen(handler) {
    if (!isSupported()) return () => undefined;
    const hear = ({ data }: MessageEvent<{ tapped?: NoticeMessage }>): void => data.tapped && handler(data.tapped);
    navigator.serviceWorker.addEventListener('message', hear);
    return () => navigator.serviceWorker.removeEventListener('message', hear);
  },
};
