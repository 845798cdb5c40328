import type { Notice } from '../contract/notices';
import { noWordText } from './contact';

export type Wordable = Pick<Notice, 'type' | 'childFirstName' | 'paperTitle' | 'unheardSince'> &
  Partial<Pick<Notice, 'trial'>>;

/** A notice as a parent reads it, in the app or in mail. It holds a first name and a title, and never a score. */
export function noticeWords(notice: Wordable, timeText: (instant: number) => string): { title: string; body: string } {
  const { type, childFirstName: name, paperTitle, unheardSince, trial } = notice;
  switch (type) {
    case 'paper_started':
      if (trial) return { title: `${name} has started a trial`, body: `Watch ${trial.title} live.` };
      return { title: `${name} has started a paper`, body: `Watch ${paperTitle} live.` };
    case 'stalled':
      return unheardSince
        ? {
            title: noWordText(name, timeText(Date.parse(unheardSince))),
            body: `${name} may still be working on ${paperTitle}.`,
          }
        : { title: `${name}’s paper has stalled`, body: `No activity for five minutes on ${paperTitle}.` };
    // It may have been scheduled days ago, so it must stay true if the paper is already in.
    case 'challenge_deadline':
      return { title: `${name}’s weekly challenge closes on Sunday`, body: `Tap to check that ${paperTitle} is in.` };
    case 'challenge_report':
      return { title: `${name}’s challenge report is ready`, body: `${paperTitle} has been marked.` };
    case 'result_ready':
      if (trial) return { title: `${name}’s trial results are out`, body: `See how ${trial.title} went.` };
      return { title: `${name}’s result is ready`, body: `${paperTitle} has been marked.` };
  }
}

/** It is scheduled days ahead, and the trial may be moved while the phone is out of reach, so it promises nothing. */
export const trialReminderWords = (
  name: string,
  trialTitle: string,
  start: string,
): { title: string; body: string } => ({
  title: `Reminder: ${name}’s trial`,
  body: `${trialTitle}, set for ${start} (Sydney). Tap for the latest.`,
});

/** What a tap needs. A `trial_reminder` is the phone's own, and the server never raises one. */
export interface Destination extends Pick<Notice, 'childId' | 'attemptId'>, Pick<Wordable, 'trial'> {
  type: Notice['type'] | 'trial_reminder';
}

/** The app's screen that a notice leads to. Outside the tabs it names the child, since they may be showing a sibling. */
export function noticePath(notice: Destination): string {
  const { type, childId, attemptId, trial } = notice;
  if (type === 'trial_reminder') return '/';
  if (trial && type === 'result_ready') return `/trial/${trial.id}?child=${childId}`;
  if (attemptId === null) return `/challenge?child=${childId}`;
  return `/${type === 'paper_started' || type === 'stalled' ? 'live' : 'report'}/${attemptId}`;
}
