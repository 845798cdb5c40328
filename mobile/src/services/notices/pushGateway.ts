import type { NoticesReply } from '@tracker/core/contract/notices';

import { serverNow } from '../serverClock';
import { askForNotices, onFamilyNews } from './familyPoll';
import { deadlineId, readCursor, withLedger, writeLedger } from './ledger';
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

/** No vendor issues one; it tells the server that this parent's phone raises its own notices. */
const LOCAL_TOKEN = 'local';

/**
 * Hands on what is news in a reply. The tray gets each notice once, though the poll, the background task and other
 * tabs may all have been sent it.
 */
const raise = (reply: NoticesReply, after?: number, handler?: (message: NoticeMessage) => void): Promise<void> =>
  withLedger(async (ledger) => {
    const raisedUpTo = ledger.cursor ?? -1;
    if (reply.cursor > raisedUpTo) await writeLedger({ ...ledger, cursor: reply.cursor });

    const news = reply.notifications.filter((notice) =>
      isNews(notice, Date.parse(reply.serverNow), after === undefined),
    );
    const allowed = news.length > 0 && (await systemNotices.permission()) === 'granted';
    for (const notice of news) {
      const isScheduled =
        notice.type === 'challenge_deadline' && deadlineId(notice.childId, notice.assignmentId) in ledger.scheduled;
      if (allowed && isScheduled) continue;
      const message = toMessage(notice);
      handler?.(message);
      // The in-app banner does not depend on the system taking its copy.
      if (allowed && Number(notice.id) > raisedUpTo) await systemNotices.show(message).catch(() => undefined);
    }
  });

/** Raises the notices that the server has stored since the last call, for an app that is not on the screen. */
export async function collectNotices(): Promise<void> {
  const after = await readCursor();
  await raise(await askForNotices({ after, visible: false }), after);
}

export const pushGateway: PushGateway = {
  async register() {
    const known = await systemNotices.permission();
    const permission = known === 'denied' ? known : await systemNotices.requestPermission();
    return permission === 'granted' ? LOCAL_TOKEN : null;
  },

  onReceive: (handler) => onFamilyNews((reply, after) => raise(reply, after, handler)),

  openSettings: systemNotices.openSettings,
};

/** After a sign-out nothing about the children stays in the tray, or turns up on Saturday. */
export const withdrawNotices = (parentId: string): Promise<void> =>
  withLedger(async (ledger) => {
    await systemNotices.clear();
    const alreadyShown = Object.entries(ledger.scheduled).filter(([, at]) => at <= serverNow());
    await writeLedger({ ...ledger, scheduled: Object.fromEntries(alreadyShown) });
  }, parentId);
