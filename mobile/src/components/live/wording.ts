import type { Live, LivePaper, LiveQuestion } from '@tracker/core/contract/live';
import { counted } from '@tracker/core/rules/counted';
import { isAllWriting } from '@tracker/core/rules/pace';
import { clockText, SECOND } from '@tracker/core/rules/time';
import { isSlow } from '@tracker/core/rules/typical-times';

import { isLost, type Figures } from './silence';

/** One writing task has a word count where other papers have a strip. */
export const isSingleWritingTask = (paper: LivePaper): boolean => isAllWriting(paper) && paper.questionCount === 1;

export function progressText({ paper, answered, wordCount }: Pick<Live, 'paper' | 'answered' | 'wordCount'>): string {
  return isAllWriting(paper) ? counted(wordCount, 'word') : `${answered} of ${paper.questionCount} answered`;
}

export const isOver = ({ paper, elapsedSeconds }: Figures): boolean => elapsedSeconds > paper.allowedSeconds;

/** A trial's paper never runs over: its clock stops at the child's own time, and it is handed in. */
export const isCutOff = ({ cutOffAt, paper, elapsedSeconds }: Figures): boolean =>
  cutOffAt !== null && elapsedSeconds >= paper.allowedSeconds;

/** Pace means nothing for writing, after time, or while answers may be waiting on a device that is out of reach. */
export const hasPace = (live: Figures): boolean =>
  live.state === 'in_progress' && !isAllWriting(live.paper) && !isOver(live) && !isCutOff(live) && !isLost(live);

/** "10 of 30 answered, 2:40 behind". An early gap would only alarm, and one made by rushing is no credit. */
export function paceText(live: Figures): string {
  const { pace, outlook, elapsedSeconds, expectedSeconds } = live;
  const isTelling = hasPace(live) && pace !== 'on_pace' && outlook?.status !== 'too_early' && !outlook?.isRushing;
  return progressText(live) + (isTelling ? `, ${clockText(Math.abs(elapsedSeconds - expectedSeconds))} ${pace}` : '');
}

export const stallText = (name: string, minutes: number): string => `No activity from ${name} for ${minutes} minutes`;

/** "24:00 left", or "2:00 over". */
export function remainingText({ paper, elapsedSeconds }: Figures): string {
  const left = paper.allowedSeconds - elapsedSeconds;
  return `${clockText(Math.abs(left))} ${left < 0 ? 'over' : 'left'}`;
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
