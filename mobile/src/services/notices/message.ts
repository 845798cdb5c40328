import type { Notice } from '@tracker/core/contract/notices';
import { HOUR } from '@tracker/core/rules/time';

/** A notice in the words that a parent sees, with what a tap needs. It travels inside a system notification. */
export interface NoticeMessage extends Pick<Notice, 'id' | 'type' | 'childId' | 'attemptId'> {
  title: string;
  body: string;
}

type Wordable = Pick<Notice, 'id' | 'type' | 'childId' | 'attemptId' | 'childFirstName' | 'paperTitle'>;

/** From Saturday's reminder to Sunday night's close. */
const DEADLINE_NOTICE_LIFE = 31 * HOUR;

export function toMessage({ id, type, childId, attemptId, childFirstName: name, paperTitle }: Wordable): NoticeMessage {
  const [title, body] = (
    {
      paper_started: [`${name} has started a paper`, `Watch ${paperTitle} live.`],
      stalled: [`${name}’s paper has stalled`, `No activity for five minutes on ${paperTitle}.`],
      // It may have been scheduled days ago, so it must stay true if the paper is already in.
      challenge_deadline: [`${name}’s weekly challenge closes on Sunday`, `Tap to check that ${paperTitle} is in.`],
      challenge_report: [`${name}’s challenge report is ready`, `${paperTitle} has been marked.`],
    } as const
  )[type];
  return { id, type, childId, attemptId, title, body };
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
