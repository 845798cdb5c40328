import type { ChildTrial } from '@tracker/core/contract/trials';
import { iso, isoOrNull } from '@tracker/core/rules/time';
import { turnsAt, type PaperTurn } from '@tracker/core/rules/trial';
import { expressionBuilder, type Expression, type SqlBool } from 'kysely';
import { inSlots, type Trial } from '../../catalogue/trials/queries';
import { selectInChunks } from '../../platform/db/chunks';
import type { Db, Row, Tables } from '../../platform/db/tables';
import { groupBy } from '../../platform/group-by';
import { ownSecondsOf } from '../attempts/save-attempt';

/** One paper of a trial, as it stands for one child. */
export type TrialTurn = PaperTurn & {
  trial: Trial;
  position: number;
  extraMinutes: number;
  attempt: Pick<Row<'attempts'>, 'id' | 'ownSeconds'> | undefined;
};

/** For a `where` on assignments: those of the unreleased trials in which the child has started a paper. */
export function isOfBegunTrial(childId: string): Expression<SqlBool> {
  const eb = expressionBuilder<Tables, 'assignments'>();
  const begun = eb
    .selectFrom('trials')
    .innerJoin('attempts as begun', 'begun.trialId', 'trials.id')
    .select('trials.id')
    .where('releasedAt', 'is', null)
    .where('begun.childId', '=', childId);
  return eb('assignments.trialId', 'in', begun);
}

/** By trial, a turn for each of its papers. */
export async function readTurns(
  db: Db,
  childId: string,
  trialIds: readonly string[],
  now: number,
): Promise<Map<string, TrialTurn[]>> {
  const [trials, attempts] = await Promise.all([
    selectInChunks(trialIds, (ids) =>
      db
        .selectFrom('trials')
        .leftJoin('trialSeats', (join) => join.onRef('trialId', '=', 'trials.id').on('childId', '=', childId))
        .selectAll('trials')
        .select(['extraMinutes', 'startBy'])
        .where('id', 'in', ids)
        .execute(),
    ),
    selectInChunks(trialIds, (ids) =>
      db
        .selectFrom('attempts')
        .select(['id', 'trialId', 'trialPosition', 'submittedAt', 'cutOffAt', 'handedInBy', 'ownSeconds'])
        .where('trialId', 'in', ids)
        .where('childId', '=', childId)
        .execute(),
    ),
  ]);
  const attemptsAt = groupBy(attempts, ({ trialId }) => trialId);
  return new Map(
    trials.map(({ extraMinutes, startBy, ...trial }) => {
      const sat = inSlots(trial, attemptsAt.get(trial.id) ?? []);
      const turns = turnsAt(trial, sat, startBy ?? null, now).map((turn, slot) => ({
        ...{ ...turn, trial, position: slot + 1, extraMinutes: extraMinutes ?? 0, attempt: sat[slot] },
      }));
      return [trial.id, turns];
    }),
  );
}

type TrialTask = Pick<Row<'papers'>, 'title' | 'subject' | 'questionCount' | 'allowedSeconds'> & {
  assignmentId: string;
  paperId: string;
  turn?: TrialTurn;
};

/** With the child's extra time, for a trial's paper. */
export const allowedFor = (task: Pick<TrialTask, 'allowedSeconds' | 'turn'>): number =>
  task.turn?.attempt?.ownSeconds ?? ownSecondsOf(task, task.turn?.extraMinutes);

/** The trials among a child's tasks, by start. */
export function describeTrials(tasks: readonly TrialTask[]): ChildTrial[] {
  const papers = tasks.flatMap((task) => (task.turn ? { task, ...task.turn } : []));
  papers.sort((a, b) => a.trial.opensAt - b.trial.opensAt || a.position - b.position);
  return [...groupBy(papers, ({ trial }) => trial.id).values()].map((own) => {
    const [{ trial, extraMinutes }] = own as [(typeof own)[number]];
    return {
      ...{ id: trial.id, title: trial.title, opensAt: iso(trial.opensAt), closesAt: iso(trial.closesAt) },
      ...{ releaseAt: iso(trial.releaseAt), releasedAt: isoOrNull(trial.releasedAt), extraMinutes },
      papers: own.map(({ task, attempt, status, startBy }) => ({
        ...{ assignmentId: task.assignmentId, paperId: task.paperId, title: task.title, subject: task.subject },
        ...{ questionCount: task.questionCount, allowedSeconds: allowedFor(task) },
        ...{ attemptId: attempt?.id ?? null, status, startBy: isoOrNull(startBy) },
      })),
    };
  });
}
