import type { Notice } from '@tracker/core/contract/notices';
import { noticeWords } from '@tracker/core/rules/notice-words';
import { HOUR } from '@tracker/core/rules/time';

import { timeOfDay } from '../timeOfDay';

/** A notice in the words that a parent sees, with what a tap needs. It travels inside a system notification. */
export interface NoticeMessage extends Pick<Notice, 'id' | 'type' | 'childId' | 'attemptId'> {
  title: string;
  body: string;
}

type Wordable = Pick<Notice, 'id' | 'type' | 'childId' | 'attemptId' | 'childFirstName' | 'paperTitle'>;

/** From Saturday's reminder to Sunday night's close. */
const DEADLINE_NOTICE_LIFE = 31 * HOUR;

export function toMessage(notice: Wordable): NoticeMessage {
  const { id, type, childId, attemptId } = notice;
  return {
    id,
    type,
    childId,
    attemptId,
    ...noticeWords({ unheardSince: null, ...notice }, (instant) => timeOfDay(instant, instant)),
  };
}

/** A phone's first poll brings the account's history, of which only what is still happening is news. */
export function isNews(notice: Notice, now: number, firstPoll: boolean): boolean {
  const age = now - Date.parse(notice.createdAt);
  switch (notice.type) {
    case 'paper_started':
    case 'stalled':
      return notice.attemptState === 'in_progress';
    case 'challenge_deadline':
      return age < DEADLINE_NOTICE_LIFE;
    case 'challenge_report':
      return !firstPoll || age < HOUR;
    default:
      return false;
  }
}
