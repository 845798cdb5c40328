import type { Prefs } from '@tracker/core/contract/accounts';
import { noticePath, noticeWords } from '@tracker/core/rules/notice-words';
import { sydneyTimeText } from '@tracker/core/rules/sydney';
import { HOUR } from '@tracker/core/rules/time';
import type { Write } from '../../platform/db/store';
import type { Row } from '../../platform/db/tables';
import { Refusal } from '../../platform/http/refusal';
import { oneLine } from '../../platform/one-line';
import type { Services } from '../../platform/services';
import { takeTurn } from '../accounts/throttle';
import { findToken, issueToken } from '../accounts/tokens';
import { drainMail, type MailQueue } from '../mail/drain';
import { describeNotice, selectNotices } from './queries';
import { PREF_OF } from './raise-notices';

const MAILS_PER_HOUR = 20;

export interface Fetched {
  parentId: string;
  upTo: number;
}

type Waiting = Pick<Row<'parents'>, 'email' | keyof Prefs> & {
  id: number;
  parentId: string;
  createdAt: number;
  tries: number;
};

const NOTICE_MAIL: MailQueue<Waiting> = {
  listDue: (db, now, limit) =>
    db
      .selectFrom('notices')
      .innerJoin('parents', 'parents.id', 'notices.parentId')
      .select(['notices.id', 'parentId', 'notices.createdAt', 'email', 'byEmail', ...Object.values(PREF_OF)])
      .select(({ eb }) => eb.ref('mailTries').$castTo<number>().as('tries'))
      .where('mailDueAt', '<=', now)
      .orderBy('mailDueAt')
      .limit(limit)
      .execute(),

  async compose(write, waiting, publicUrl) {
    const { id, parentId, byEmail, tries } = waiting;
    const row = await selectNotices(write.db).where('notices.id', '=', id).executeTakeFirst();
    const notice = row && describeNotice(row, write.now);
    if (!notice?.isCurrent || !byEmail || !waiting[PREF_OF[notice.type]]) return undefined;
    if (tries === 0 && (await takeTurn(write, `notice mail ${parentId}`, MAILS_PER_HOUR, HOUR)) > 0) return undefined;

    const { title, body } = noticeWords(notice, (instant) => `${sydneyTimeText(instant)} Sydney time`);
    const stop = `${publicUrl}/unsubscribe?token=${await issueToken(write, 'unsubscribe', parentId)}`;
    return {
      subject: oneLine(title),
      text: `${oneLine(title)}. ${oneLine(body)}\n\n${publicUrl}/app${noticePath(notice)}\n\nYou turned on notices by e-mail in Test Tracker. To stop them:\n${stop}\n`,
      headers: {
        'List-Unsubscribe': `<${stop}>`,
        'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
        'Auto-Submitted': 'auto-generated',
      },
    };
  },

  postpone: ({ db }, { id }, { dueAt, tries }) =>
    db
      .updateTable('notices')
      .set({ mailDueAt: dueAt, mailTries: tries })
      .where('id', '=', id)
      // The app may have fetched it while it was being tried.
      .where('mailDueAt', 'is not', null)
      .execute(),
  remove: ({ db }, { id }) => db.updateTable('notices').set({ mailDueAt: null }).where('id', '=', id).execute(),
};

/** Mails, once, each notice that no visible app has fetched and that is still true. */
export const mailNotices = (services: Services): Promise<void> => drainMail(services, NOTICE_MAIL);

export async function cancelMail({ db }: Write, fetches: readonly Fetched[]): Promise<void> {
  for (const { parentId, upTo } of fetches) {
    await db
      .updateTable('notices')
      .set({ mailDueAt: null })
      .where('parentId', '=', parentId)
      .where('id', '<=', upTo)
      .where('mailDueAt', 'is not', null)
      .execute();
  }
}

/** Whose an unsubscribe token is. A dead one is refused. */
export async function findSubscriber(reading: Pick<Write, 'db' | 'now'>, token: string): Promise<string> {
  const found = await findToken(reading, 'unsubscribe', token);
  if (!found)
    throw new Refusal(401, 'link_expired', 'This link has expired. Turn e-mail off in the app, under Settings.');
  return found.parentId;
}

/** The token is not spent, since a mail program and then its owner may both use it. */
export async function unsubscribe(write: Write, token: string): Promise<void> {
  const parentId = await findSubscriber(write, token);
  await write.db.updateTable('parents').set({ byEmail: 0 }).where('id', '=', parentId).execute();
}
