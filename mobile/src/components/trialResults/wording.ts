import type { Band, ComparedResult, TrialPaper, TrialResult } from '@tracker/core/contract/leaderboard';
import { FEWEST_COMPARED } from '@tracker/core/rules/bands';
import { counted } from '@tracker/core/rules/counted';

import { subjectLooks } from '@/constants/subjects';

/** As the Department names them, from the lowest. */
export const BAND_NAMES: Record<Band, string> = {
  lower_50: 'Lower 50%',
  next_25: 'Next 25%',
  next_15: 'Next 15%',
  top_10: 'Top 10%',
};

/** How many are higher, which stays true however many are level. */
const FEWER_THAN = { top_10: '1 in 10', next_15: 'a quarter', next_25: 'half' };

const resultsOf = ({ sat }: TrialResult): string => counted(sat, 'result');

/** Percentage points above the median, exact to the tenth; null where either is missing. */
const leadOf = ({ percent, median }: ComparedResult): number | null =>
  percent === null || median === null ? null : Math.round((percent - median) * 10) / 10;

/** "4.5 points above the median". */
export function leadText(result: ComparedResult): string | undefined {
  const lead = leadOf(result);
  if (lead === null) return undefined;
  return lead === 0
    ? 'Right on the median'
    : `${counted(Math.abs(lead), 'point')} ${lead > 0 ? 'above' : 'below'} the median`;
}

/** By its subject, unless the trial has two of those. */
function nameOf(paper: TrialPaper, { papers }: TrialResult): string {
  const isAlone = papers.filter(({ subject }) => subject === paper.subject).length === 1;
  return isAlone ? subjectLooks[paper.subject].shortLabel : paper.title;
}

function namesOf(papers: readonly TrialPaper[], trial: TrialResult): string {
  const names = papers.map((paper) => nameOf(paper, trial));
  return names.length > 1 ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}` : names.join('');
}

/** The papers that went best and worst beside their medians, which allows for one being harder than another. */
export function extremesOf(trial: TrialResult): { strongest: string; weakest: string } | undefined {
  const compared = trial.papers.filter(({ band }) => band !== null);
  const leads = compared.map((paper) => leadOf(paper) ?? 0);
  if (new Set(leads).size < 2) return undefined;
  const papersAt = (lead: number): string =>
    namesOf(
      compared.filter((_, slot) => leads[slot] === lead),
      trial,
    );
  return { strongest: papersAt(Math.max(...leads)), weakest: papersAt(Math.min(...leads)) };
}

/** The lower half is given whatever is true and hopeful first, and then told plainly. */
function lowerHalfText(trial: TrialResult, firstName: string): string {
  const atOrAbove = trial.papers.filter((paper) => (leadOf(paper) ?? -1) >= 0);
  const hope =
    atOrAbove.length > 0
      ? `${firstName} reached the median in ${namesOf(atOrAbove, trial)}.`
      : 'A trial is practice, and this one shows where there are marks to gain.';
  return `${hope} The combined result is below the median this time, as about half of this college’s ${resultsOf(trial)} are.`;
}

export interface Verdict {
  /** Stands in for the combined result where there is none. */
  title: string;
  message: string;
}

function unfinishedVerdict(trial: TrialResult, firstName: string): Verdict {
  const sat = trial.papers.filter(({ attemptId }) => attemptId !== null);
  if (sat.length === 0) {
    return { title: 'Not sat', message: `${firstName} didn’t sit this trial, so there is no result to compare.` };
  }
  if (sat.length < trial.papers.length) {
    const message = `That takes all ${trial.papers.length} papers, and ${firstName} sat ${sat.length}.`;
    return { title: 'No combined result', message };
  }
  const unmarked = namesOf(
    sat.filter(({ percent }) => percent === null),
    trial,
  );
  return {
    title: 'Awaiting a mark',
    message: `The combined result will follow once the marker has finished ${unmarked}.`,
  };
}

/** The answer to "is that good?", or why there is none. */
export function verdictOf(trial: TrialResult, firstName: string): Verdict {
  const { percent, band, sat, awaiting } = trial;
  if (percent === null) return unfinishedVerdict(trial, firstName);
  const title = `${percent}%`;
  const seen = trial.papers.filter(({ satBefore }) => satBefore);
  if (seen.length > 0) {
    return {
      title,
      message: `${firstName} had sat ${namesOf(seen, trial)} before, so this result has no band or rank.`,
    };
  }
  if (band === null) {
    const has = `${sat}${awaiting > 0 ? ' so far' : ''}`;
    return { title, message: `A band takes ${FEWEST_COMPARED} combined results, and this trial has ${has}.` };
  }
  if (band === 'lower_50') return { title, message: lowerHalfText(trial, firstName) };
  const message = `Of this college’s ${resultsOf(trial)}, fewer than ${FEWER_THAN[band]} are higher than ${firstName}’s.`;
  return { title, message };
}
