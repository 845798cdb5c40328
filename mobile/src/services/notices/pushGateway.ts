import { focusManager, onlineManager } from '@tanstack/react-query';
import type { NoticesReply } from '@tracker/core/contract/notices';
import { SECOND } from '@tracker/core/rules/time';

import { api } from '../http';
import { deadlineId, withLedger, writeLedger } from './ledger';
import { isNews, toMessage, type NoticeMessage } from './message';
import { systemNotices } from './systemNotices';

/** The seam at which a push vendor would go in. */
export interface PushGateway {
  /** Asks for permission if it has never been asked. Null when it is refused. */
  register(): Promise<string | null>;
  /** Returns a function that stops listening. */
  onReceive(handler: (message: NoticeMessage) => void): () => void;
  /** False where there is no page to open, as in a browser. */
  openSettings(): Promise<boolean>;
}

const POLL_MS = 2 * SECOND;
/** No vendor issues one; it tells the server that this parent's phone raises its own notices. */
const LOCAL_TOKEN = 'local';

const handlers = new Set<(message: NoticeMessage) => void>();

/** Raises, once each, the notices that the server has stored since the last call. */
export const collectNotices = (): Promise<void> =>
  withLedger(async (ledger) => {
    const params = { after: ledger.cursor ?? undefined };
    const { serverNow, cursor, notifications } = await api.get<NoticesReply>('/notifications', { params });
    if (cursor === ledger.cursor) return;
    await writeLedger({ ...ledger, cursor });

    const allowed = (await systemNotices.permission()) === 'granted';
    for (const notice of notifications) {
      const alreadyScheduled =
        allowed &&
        notice.type === 'challenge_deadline' &&
        deadlineId(notice.childId, notice.assignmentId) in ledger.scheduled;
      if (alreadyScheduled || !isNews(notice, Date.parse(serverNow), ledger.cursor === null)) continue;
      const message = toMessage(notice);
      handlers.forEach((handler) => handler(message));
      // The in-app banner does not depend on the system taking its copy.
      if (allowed) await systemNotices.show(message).catch(() => undefined);
    }
  });

/** A hidden browser tab polls only if it can raise a notice that will be seen. */
const canDeliver = async (): Promise<boolean> =>
  onlineManager.isOnline() && (focusManager.isFocused() || (await systemNotices.permission()) === 'granted');

export const pushGateway: PushGateway = {
  async register() {
    const known = await systemNotices.permission();
    const permission = known === 'denied' ? known : await systemNotices.requestPermission();
    return permission === 'granted' ? LOCAL_TOKEN : null;
  },

  onReceive(handler) {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const poll = async (): Promise<void> => {
      // A failed poll loses nothing: the next one asks from the same cursor.
      if (await canDeliver()) await collectNotices().catch(() => undefined);
      if (handlers.has(handler)) timer = setTimeout(poll, POLL_MS);
    };
    handlers.add(handler);
    void poll();
    return () => {
      handlers.delete(handler);
      clearTimeout(timer);
    };
  },

  openSettings: systemNotices.openSettings,
};

/** After a sign-out nothing about the children stays in the tray, or turns up on Saturday. */
export const withdrawNotices = (parentId: string): Promise<void> =>
  withLedger(async (ledger) => {
    await systemNotices.clear();
    await writeLedger({ ...ledger, scheduled: {} });
  }, parentId);
