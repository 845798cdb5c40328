import type { BoardTrial, LeaderboardQuery } from '@tracker/core/contract/leaderboard';
import { boardClassIds } from '@tracker/core/rules/board-membership';
import { endOfSydneyDay, sydneyDay } from '@tracker/core/rules/sydney';
import { paperIdsOf } from '../../catalogue/trials/queries';
import type { Db, Row } from '../../platform/db/tables';
import { groupBy } from '../../platform/group-by';
import { notFound } from '../../platform/http/refusal';
import type { History } from './choose-board';
import type { OwnSpell } from './queries';

type ReleasedTrial = Pick<Row<'trials'>, 'id' | 'title' | 'courseId' | 'paperIds' | 'opensAt' | 'closesAt'> & {
  classId: string;
  /** Of any of the child's own papers in it. */
  attemptId: string | null;
};

export interface ReadableTrial extends BoardTrial {
  paperIds: string[];
  termId: string | null;
  /** Its boards have the members of this instant. */
  endsAt: number;
  /** The child sat it or is on one of its boards. Otherwise it is from before they joined, and is not offered. */
  isOwn: boolean;
  /** Those whose board the parent may read, the child's own first. */
  classes: OwnSpell[];
}

export interface TrialChoice {
  trial: ReadableTrial;
  /** Absent for a child who sat the trial and has since left its classes. */
  inClass: OwnSpell | undefined;
}

/** A row for each released trial and each class of it that the child was ever in, newest first. */
export const listReleasedTrials = (db: Db, childId: string): Promise<ReleasedTrial[]> =>
  db
    .selectFrom('trials')
    .innerJoin('assignments', 'assignments.trialId', 'trials.id')
    .select(['trials.id', 'title', 'courseId', 'paperIds', 'trials.opensAt', 'trials.closesAt', 'classId'])
    .select(({ selectFrom }) =>
      selectFrom('attempts')
        .select('attempts.id')
        .whereRef('attempts.trialId', '=', 'trials.id')
        .where('childId', '=', childId)
        .limit(1)
        .as('attemptId'),
    )
    .where('releasedAt', 'is not', null)
    .where('assignments.trialPosition', '=', 1)
    .where('classId', 'in', db.selectFrom('memberships').select('classId').where('childId', '=', childId))
    .orderBy('trials.opensAt', 'desc')
    .orderBy('trials.id')
    .execute();

/** A trial's boards have its term's members. One in the holidays has no term, so it has those of its own close. */
function describeTrial({ terms, spells }: History, trial: ReleasedTrial, setFor: string[]): ReadableTrial {
  const { id, title, courseId, opensAt, closesAt, attemptId } = trial;
  const heldOn = sydneyDay(opensAt);
  const term = terms.find(({ startsOn, endsOn }) => startsOn <= heldOn && heldOn <= endsOn);
  const endsAt = term ? endOfSydneyDay(term.endsOn) : closesAt;
  const inCourse = spells.filter((spell) => spell.courseId === courseId);
  const wasSet = (classId: string): boolean => setFor.includes(classId);
  const own = boardClassIds(inCourse, endsAt, attemptId !== null).filter(wasSet);
  const present = spells.filter(({ leftAt }) => leftAt === null).map(({ classId }) => classId);
  const readable = [...new Set([...own, ...present.filter(wasSet)])];
  return {
    ...{ id, title, heldOn, paperIds: paperIdsOf(trial), termId: term?.id ?? null, endsAt },
    isOwn: attemptId !== null || own.length > 0,
    classIds: own.length > 0 ? own : readable,
    classes: readable.flatMap((classId) => spells.find((spell) => spell.classId === classId) ?? []),
  };
}

/** A parent may read a trial that the child sat or is on a board of, and any of a class that the child is in now. */
export const describeTrials = (history: History, released: readonly ReleasedTrial[]): ReadableTrial[] =>
  [...groupBy(released, ({ id }) => id).values()]
    .flatMap((rows) =>
      rows[0]
        ? describeTrial(
            history,
            rows[0],
            rows.map(({ classId }) => classId),
          )
        : [],
    )
    .filter(({ isOwn, classes }) => isOwn || classes.length > 0);

/** A trial that is unreleased, or was never set for the child, answers as a missing one does. */
export function chooseTrial(trials: readonly ReadableTrial[], query: LeaderboardQuery): TrialChoice {
  const trial = trials.find(({ id }) => id === query.trial);
  if (!trial) throw notFound('such trial');
  const inClass = trial.classes.find(({ classId }) => classId === (query.class ?? classId));
  if (query.class !== undefined && !inClass) throw notFound('such class');
  return { trial, inClass };
}
