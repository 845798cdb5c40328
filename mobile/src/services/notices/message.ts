import type { Notice } from '@tracker/core/contract/notices';
import { noticeWords, type Destination, type Wordable } from '@tracker/core/rules/notice-words';
import { HOUR } from '@tracker/core/rules/time';

import { serverNow } from '../serverClock';
import { timeOfDay } from '../timeOfDay';

/** A notice in the words that a parent sees, with what a tap needs. It travels inside a system notification. */
export interface NoticeMessage extends Destination {
  id: string;
  title: string;
  body: string;
  /** A stall that is the device's silence, and may not be the child's. */
  isUnheard: boolean;
}

export function toMessage(notice: Wordable & Pick<Notice, 'id' | 'childId' | 'attemptId'>): NoticeMessage {
  const { id, type, childId, attemptId, trial } = notice;
  return {
    id,
    type,
    childId,
    attemptId,
    trial,
    isUnheard: type === 'stalled' && notice.unheardSince !== null,
    ...noticeWords(notice, (instant) => timeOfDay(instant, serverNow())),
  };
}

/** A phone's first poll brings the account's history, in which a result stays true long after it was news. */
export function isNews({ type, isCurrent, createdAt }: Notice, now: number, firstPoll: boolean): boolean {
  const isResult = type === 'challenge_report' || type === 'result_ready';
  return isCurrent && !(isResult && firstPoll && now - Date.parse(createdAt) >= HOUR);
}
