import type { ComparedResult, Leaderboard, TrialResult } from '@tracker/core/contract/leaderboard';
import { combinedOf, fieldOf, type Field } from '@tracker/core/rules/bands';
import { standingOf } from '@tracker/core/rules/ranking';
import type { TrialChoice } from './choose-trial';
import type { TrialField, TrialFields } from './trial-fields';

export interface TrialReader {
  trialFields: TrialFields;
}

const fromTenths = (tenths: number | null): number | null => (tenths === null ? null : tenths / 10);

function ownResult(
  { papers, sittings, comparison }: TrialField,
  childId: string,
): ComparedResult & Pick<TrialResult, 'papers' | 'awaiting'> {
  const own = sittings.map((paper) => paper.get(childId));
  const isCompared = !own.some((sitting) => sitting?.satBefore);
  const compare = (tenths: number | null, { sat, median, bandOf }: Field = fieldOf([])): ComparedResult => ({
    sat,
    percent: fromTenths(tenths),
    median: fromTenths(median),
    band: isCompared && tenths !== null ? bandOf(tenths) : null,
  });
  return {
    ...compare(combinedOf(own), comparison.combined),
    awaiting: comparison.awaiting,
    papers: papers.map(({ title, subject }, slot) => {
      const { attemptId = null, tenths = null, satBefore = false } = own[slot] ?? {};
      return { title, subject, attemptId, satBefore, ...compare(tenths, comparison.papers[slot]) };
    }),
  };
}

/** Classmates' ids end here: the reply is given only rows, and figures of the whole field. */
export async function readTrialBoard(
  { trialFields }: TrialReader,
  childId: string,
  { trial, inClass }: TrialChoice,
): Promise<Pick<Leaderboard, 'classId' | 'termId' | 'trial' | 'rows' | 'standing'>> {
  const { id, title, heldOn, classIds, termId } = trial;
  const field = await trialFields.ofTrial(trial);
  const board = inClass && (await trialFields.ofClass(trial, field, inClass));
  const nickname = board?.nicknames.get(childId);
  const withOwnMarked = <Each extends { nickname: string }>(all: readonly Each[] = []): Each[] =>
    all.map((each) => (each.nickname === nickname ? { ...each, isOwnChild: true } : each));
  return {
    classId: inClass?.classId ?? null,
    termId,
    trial: { id, title, heldOn, classIds, ...ownResult(field, childId) },
    rows: withOwnMarked(board?.rows),
    standing: standingOf(withOwnMarked(board?.entrants), [], true),
  };
}
