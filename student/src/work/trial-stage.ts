import type { ChildTrial, TrialPaper } from '@tracker/core/contract/trials';
import { counted } from '@tracker/core/rules/counted';
import { clockText, DAY, SECOND } from '@tracker/core/rules/time';
import { canStart, statusAt, type PaperTurn } from '@tracker/core/rules/trial';
import { momentText } from '../words';

export type PaperState = 'later' | 'waiting' | 'ready' | 'sitting' | 'done' | 'missed';

/** Where the child is in a trial, in their words. */
export interface TrialStage {
  kind: Exclude<PaperState, 'later'>;
  headline: string;
  detail: string;
  countdown?: { label: string; text: string };
  states: PaperState[];
}

function stateOf({ status, startBy }: TrialPaper, opensAt: number, now: number): PaperState {
  const turn: PaperTurn = { status, startBy: startBy === null ? null : Date.parse(startBy) };
  const current = statusAt(turn, now);
  if (current !== 'next') return current;
  return canStart({ opensAt }, turn, now) ? 'ready' : 'waiting';
}

function countdownTo(instant: string, label: string, now: number): TrialStage['countdown'] {
  const left = Date.parse(instant) - now;
  return left < DAY ? { label, text: clockText(Math.ceil(left / SECOND)) } : undefined;
}

function resultsText({ releaseAt, releasedAt }: ChildTrial, now: number): string {
  if (releasedAt) return 'The results have been released to parents.';
  const when =
    now < Date.parse(releaseAt) ? `are planned for ${momentText(releaseAt)}` : 'come once everyone has finished';
  return `Results ${when}. They go to your parent’s app.`;
}

export const extraTimeText = ({ extraMinutes }: ChildTrial): string =>
  extraMinutes > 0 ? `Your extra time: ${counted(extraMinutes, 'minute')} a paper.` : '';

export function stageAt(trial: ChildTrial, now: number): TrialStage {
  const { papers, opensAt } = trial;
  const states = papers.map((paper) => stateOf(paper, Date.parse(opensAt), now));
  const slot = states.lastIndexOf('done') + 1;
  const [kind, startBy] = [states[slot], papers[slot]?.startBy ?? opensAt];
  const paper = papers.length > 1 ? `Paper ${slot + 1} of ${papers.length}` : 'Your paper';

  if (kind === undefined || trial.releasedAt) {
    const headline = kind ? 'This trial is over.' : 'You have finished the trial.';
    return { states, kind: 'done', headline, detail: resultsText(trial, now) };
  }
  if (kind === 'waiting') {
    const [headline, countdown] = [`Starts at ${momentText(opensAt)}.`, countdownTo(opensAt, 'Starts in', now)];
    return { states, kind, headline, detail: 'The Start button turns on by itself.', countdown };
  }
  if (kind === 'ready') {
    const countdown = countdownTo(startBy, 'Time left to start', now);
    const rule = 'Once you start, the timer does not stop.';
    const detail = countdown ? rule : `Start it by ${momentText(startBy)}. ${rule}`;
    return { states, kind, headline: `${paper} is ready.`, detail, countdown };
  }
  if (kind === 'missed') {
    const detail = 'Ask your tutor. If they allow it, it opens here by itself.';
    return { states, kind, headline: `${paper} was not started in time.`, detail };
  }
  return { states, kind: 'sitting', headline: `${paper} has started.`, detail: 'Its timer does not stop.' };
}
