import type { ChildTrial } from '@tracker/core/contract/trials';
import { counted } from '@tracker/core/rules/counted';
import type { OtherVersion } from './saving/reconcile';
import type { Sitting } from './saving/sitting';

/** What the child is told of a paper that they can no longer work on. */
export interface Ending {
  attemptId: string;
  trialId: string | null;
  title: string;
  text: string;
  /** Writing that was not handed in. */
  otherVersions: OtherVersion[];
}

type Words = [title: string, text: string];

export const voided = ({ attemptId, trialId }: Pick<Ending, 'attemptId' | 'trialId'>): Ending => ({
  attemptId,
  trialId,
  title: 'Your tutor cancelled that start',
  text: 'The answers that you gave in it do not count.',
  otherVersions: [],
});

export const NOT_FOUND: Words = ['Paper not found', 'This is not one of your papers.'];

function causeOf({ sheet, cutOff }: Sitting): string | undefined {
  if (sheet.handedInBy === 'tutor') return 'Your tutor handed in your paper';
  return cutOff.isReached ? 'Time is up' : undefined;
}

function wordsFor(sitting: Sitting): Words {
  const { sheet, saveState, answersRefused, isOver, hasUnsentAnswers } = sitting;
  const cause = causeOf(sitting);
  if (sitting.isRemoved) return NOT_FOUND;
  if (sheet.submitted && isOver && saveState === 'saved') {
    const missed = `${counted(answersRefused, 'change')} made on this screen could not be counted. Please tell your teacher.`;
    const done = `${cause ? '' : 'Well done. '}“${sheet.paper.title}” has been handed in.`;
    return [cause ?? 'Paper submitted', answersRefused > 0 ? missed : done];
  }
  if (saveState === 'saving') return [cause ?? 'Handing in…', 'This only takes a moment.'];
  const title = cause ?? 'Not handed in yet';
  if (saveState === 'refused') return [title, 'Your answers are kept here. Please tell your teacher.'];
  if (saveState === 'saved' || (cause && !hasUnsentAnswers)) {
    return [
      cause ?? 'Handing in…',
      'Your answers on this screen have been sent. Keep this page open: it moves on by itself.',
    ];
  }
  const waiting = cause ? 'last answers' : 'paper';
  return [title, `There is no connection. Keep this page open, and your ${waiting} will be sent when it is back.`];
}

/** Says "handed in" only once the server has said so. */
export function endingOf(sitting: Sitting): Ending {
  const { attemptId, otherVersions } = sitting;
  const { trialId } = sitting.sheet;
  if (sitting.isRemoved && trialId) return voided({ attemptId, trialId });
  const [title, text] = wordsFor(sitting);
  return { attemptId, trialId, title, text, otherVersions };
}

/** A tutor may void a paper after it has been handed in. */
export function stillTrue(ending: Ending | undefined, trials: readonly ChildTrial[]): Ending | undefined {
  const papers = trials.find(({ id }) => id === ending?.trialId)?.papers;
  return ending && papers?.every(({ attemptId }) => attemptId !== ending.attemptId) ? voided(ending) : ending;
}
