import type { UtcOffset } from '@tracker/core/contract/homework';
import type { ChildTrial, TrialPlace } from '@tracker/core/contract/trials';
import type { TrialStage } from '@tracker/core/rules/trial-stage';
import { wallClock } from '@tracker/core/rules/wall-clock';

import { nearMomentText, unbroken } from '@/components/homework/wording';
import { timeOfDay } from '@/services/timeOfDay';

const UNBROKEN_SPACE = '\u00a0';

/** Puts an instant into words that can follow "by", "from" or "until". */
export type TellTime = (instant: string) => string;

const withWholeTime = (text: string): string => text.replace(/ [ap]m$/, unbroken);

export const phoneTime =
  (now: number): TellTime =>
  (instant) =>
    withWholeTime(timeOfDay(Date.parse(instant), now));

/** "9:00 am (Sydney)", with the day in front when it is not today there. */
export const sydneyTime =
  (offsets: readonly UtcOffset[], now: number): TellTime =>
  (instant) =>
    `${withWholeTime(nearMomentText(wallClock(offsets, Date.parse(instant)), wallClock(offsets, now).day))} (Sydney)`;

type Place = Pick<TrialPlace, 'position' | 'paperCount'>;

/** "Paper 2 of 4". */
export const placeText = ({ position, paperCount }: Place): string =>
  paperCount > 1 ? `Paper ${position} of ${paperCount}` : 'Trial paper';

/** The same, within a sentence. */
export const placeInText = (place: Place): string =>
  `${place.paperCount > 1 ? '' : 'the '}${placeText(place).toLowerCase()}`;

export const AWAITING_RESULTS = 'Awaiting results';

/** The planned time promises nothing: the office may release sooner, and a release waits for everyone. */
export function resultsText(releaseAt: string | null, now: number, tell: TellTime): string {
  if (releaseAt === null || now >= Date.parse(releaseAt)) return 'Results follow once everyone has finished.';
  return `Results are expected from ${tell(releaseAt)}.`;
}

export interface StageWords {
  title: string;
  note?: string;
}

function handedInText({ papers }: ChildTrial): string {
  const count = papers.filter(({ status }) => status === 'done').length;
  if (count < papers.length) return `${count} of ${papers.length} papers ${count > 1 ? 'were' : 'was'} sat`;
  return count > 1 ? 'Every paper is in' : 'The paper is in';
}

interface Telling {
  name: string;
  now: number;
  tell: TellTime;
  /** False when the child may have moved on since the stage was heard of. */
  isCurrent: boolean;
}

/** What a trial's card leads with. */
export function stageWords(trial: ChildTrial, stage: TrialStage, { name, now, tell, isCurrent }: Telling): StageWords {
  const lastHeard = (title: string): StageWords => ({ title, note: 'As of the last update.' });
  switch (stage.name) {
    case 'coming':
      if (isCurrent) return { title: `Starts ${tell(trial.opensAt)}` };
      return { title: `Was set for ${tell(trial.opensAt)}`, note: 'This phone has no news of it since then.' };
    case 'open':
      if (!isCurrent) return lastHeard(`${name} hadn’t started`);
      return {
        title: `${name} hasn’t started yet`,
        note: `It can be started until ${tell(stage.paper.startBy ?? trial.closesAt)}.`,
      };
    case 'sitting': {
      const place = placeInText({ position: stage.position, paperCount: trial.papers.length }).replaceAll(
        ' ',
        UNBROKEN_SPACE,
      );
      return isCurrent ? { title: `${name} is on ${place}` } : lastHeard(`${name} was on ${place}`);
    }
    case 'between':
      if (!isCurrent) return lastHeard(`${name} was between papers`);
      return {
        title: `${name} is between papers`,
        note: `Paper ${stage.position} must be started by ${tell(stage.paper.startBy ?? trial.closesAt)}.`,
      };
    case 'missed':
      if (!isCurrent) return lastHeard(`${name} hadn’t started when it closed`);
      return { title: `${name} didn’t start before it closed`, note: 'If that’s a surprise, ask the college.' };
    case 'awaiting_results':
      return { title: handedInText(trial), note: resultsText(trial.releaseAt, now, tell) };
    case 'released':
      return { title: `${name}’s results are out` };
  }
}
