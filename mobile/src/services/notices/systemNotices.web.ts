import type { NoticeMessage } from './message';
import type { NoticePermission, systemNotices as phoneNotices } from './systemNotices';

const shown = new Set<Notification>();
const openHandlers = new Set<(message: NoticeMessage) => void>();

function permission(): NoticePermission {
  // Safari on an iPhone has no notifications outside an installed app.
  if (!('Notification' in window)) return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

/** A browser raises notices only while the page is open. It cannot schedule one, or open its own settings. */
export const systemNotices: typeof phoneNotices = {
  canSchedule: false,
  permission: async () => permission(),
  async requestPermission() {
    if (permission() === 'undetermined') await Notification.requestPermission();
    return permission();
  },
  openSettings: async () => false,
  async show(message) {
    const notice = new Notification(message.title, { body: message.body, tag: message.id });
    shown.add(notice);
    notice.onclose = () => shown.delete(notice);
    notice.onclick = () => {
      window.focus();
      notice.close();
      openHandlers.forEach((handler) => handler(message));
    };
  },
  schedule: async () => undefined,
  cancel: async () => undefined,
  dismiss: async (id) => [...shown].find(({ tag }) => tag === id)?.close(),
  clear: async () => shown.forEach((notice) => notice.close()),
  onOpen(handler) {
    openHandlers.add(handler);
    return () => void openHandlers.delete(handler);
  },
};
