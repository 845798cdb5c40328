import type { Live, LivePaper, LiveQuestion } from '@tracker/core/contract/live';
import { counted } from '@tracker/core/rules/counted';
import { secondOnClock } from '@tracker/core/rules/paper-clock';
import { clockText, SECOND } from '@tracker/core/rules/time';
import { isSlow } from '@tracker/core/rules/typical-times';

/** One writing task has a word count where other papers have a strip. */
export const isSingleWritingTask = (paper: LivePaper): boolean =>
  paper.subject === 'writing' && paper.questionCount === 1;

export function progressText({ paper, answered, wordCount }: Pick<Live, 'paper' | 'answered' | 'wordCount'>): string {
  return isSingleWritingTask(paper) ? counted(wordCount, 'word') : `${answered} of ${paper.questionCount} answered`;
}

/** "10 of 30 answered, 2:40 behind". */
export function paceText(live: Live): string {
  if (isSingleWritingTask(live.paper)) return `${progressText(live)} so far`;
  if (live.pace === 'on_pace') return `${progressText(live)}, keeping to time`;
  return `${progressText(live)}, ${clockText(Math.abs(live.elapsedSeconds - live.expectedSeconds))} ${live.pace}`;
}

/** "24:00 left", or "2:00 over". */
export function remainingText({ paper, elapsedSeconds }: Live): string {
  const left = paper.allowedSeconds - elapsedSeconds;
  return `${clockText(Math.abs(left))} ${left < 0 ? 'over' : 'left'}`;
}

/** How long the present idle stretch has run; null while the child is working. */
export function idleSecondsNow({ idleFrom, serverNow, clockZeroAt, elapsedSeconds }: Live): number | null {
  if (Date.parse(serverNow) < Date.parse(idleFrom)) return null;
  return elapsedSeconds - secondOnClock(Date.parse(clockZeroAt), Date.parse(idleFrom));
}

export function secondsSinceWork({ serverNow, lastWorkAt }: Live): number {
  return secondOnClock(Date.parse(lastWorkAt), Date.parse(serverNow));
}

export function reminderWaitSeconds({ nextReminderAt, serverNow }: Live): number {
  return nextReminderAt ? Math.max(0, Math.ceil((Date.parse(nextReminderAt) - Date.parse(serverNow)) / SECOND)) : 0;
}

/** What a cell shows by colour or mark, in words. */
export function questionFacts(question: LiveQuestion, paper: LivePaper): string[] {
  const { status, answered, flagged, visits } = question;
  if (status === 'unseen') return ['not seen yet'];
  return [
    status === 'current' && 'current',
    answered ? 'answered' : status === 'skipped' ? 'skipped' : 'not answered',
    flagged && 'flagged',
    counted(visits, 'visit'),
    isSlow(paper, question) && 'slow',
  ].filter((fact) => fact !== false);
}

/** Once a paper has ended, no question is current. */
export function withoutCurrent(question: LiveQuestion): LiveQuestion {
  if (question.status !== 'current') return question;
  return { ...question, status: question.flagged ? 'flagged' : question.answered ? 'answered' : 'skipped' };
}
