import type { Outlook } from '@tracker/core/contract/live';
import { counted } from '@tracker/core/rules/counted';
import { isDone } from '@tracker/core/rules/outlook';
import { isAllWriting } from '@tracker/core/rules/pace';

import { isLost, lostText, type Figures } from './silence';
import { isCutOff, isOver, progressText, remainingText } from './wording';

export interface Headline {
  title: string;
  note?: string;
}

function forecastText({ status, finishSeconds, questionsLeft }: Outlook, allowedSeconds: number): string {
  if (status === 'short_of_time') return `May run short: about ${counted(questionsLeft, 'question')} left at time up`;
  // A child is on course until the finish is well past the allowed time, so there may be none to spare.
  const spareMinutes = Math.floor((allowedSeconds - (finishSeconds ?? allowedSeconds)) / 60);
  if (spareMinutes < 1) return 'Likely to need all of the time';
  return `Likely to finish with about ${counted(spareMinutes, 'minute')} to spare`;
}

/** What Live and Today's banner lead with while a paper is being sat. */
export function headlineOf(live: Figures, name: string): Headline {
  const { paper, outlook, questions } = live;
  if (isCutOff(live)) return { title: 'Time is up', note: 'Nothing after this moment counts.' };
  if (isLost(live)) {
    return { title: lostText(live, name), note: `${name} may still be working. This catches up when it reconnects.` };
  }
  if (isAllWriting(paper) || !outlook) return { title: `${remainingText(live)}, ${progressText(live)} so far` };

  if (isOver(live)) {
    const blank = paper.questionCount - live.answered;
    return {
      title: `Time is up, with ${blank > 0 ? `${counted(blank, 'question')} unanswered` : 'every question answered'}`,
    };
  }
  const toDo = questions.filter((question) => !isDone(paper, question)).length;
  if (outlook.isRushing) {
    const isShort = outlook.status === 'short_of_time' && toDo > 0;
    const note = isShort ? forecastText(outlook, paper.allowedSeconds) : 'Five or more in a row took very little time';
    return { title: 'Answering very quickly', note: `${note}.` };
  }
  if (toDo === 0) return { title: 'Every question is answered', note: 'The paper isn’t handed in yet.' };
  if (outlook.status === 'too_early')
    return { title: 'Early in the paper', note: 'It’s too soon to estimate a finish.' };
  const mayBeCutShort = live.cutOffAt !== null && (outlook.finishSeconds ?? 0) > paper.allowedSeconds;
  return {
    title: forecastText(outlook, paper.allowedSeconds),
    note: mayBeCutShort ? 'A trial paper is handed in at time up, finished or not.' : undefined,
  };
}
