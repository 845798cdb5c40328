import type { ChildTrial } from '@tracker/core/contract/trials';
import { iso, isoOrNull } from '@tracker/core/rules/time';
import { turnsAt, type PaperTurn } from '@tracker/core/rules/trial';
import { inSlots, type Trial } from '../../catalogue/trials/queries';
import { selectInChunks } from '../../platform/db/chunks';
import { prepared } from '../../platform/db/prepared';
import type { Db, Row } from '../../platform/db/tables';
import { groupBy } from '../../platform/group-by';
import { ownSecondsOf } from '../attempts/save-attempt';

/** One paper of a trial, as it stands for one child. */
export type TrialTurn = PaperTurn & {
  trial: Trial;
  position: number;
  extraMinutes: number;
  attempt: Pick<Row<'attempts'>, 'id' | 'ownSeconds'> | undefined;
};

type Asked = { childIds: readonly string[]; trialIds: readonly string[] };

const readTrials = prepared((db, { childIds, trialIds }: Asked) =>
  db
    .selectFrom('trials')
    .leftJoin('trialSeats', (join) => join.onRef('trialId', '=', 'trials.id').on('childId', 'in', childIds))
    .selectAll('trials')
    .select(['childId', 'extraMinutes', 'startBy'])
    .where('id', 'in', trialIds),
);

const readTrialAttempts = prepared((db, { childIds, trialIds }: Asked) =>
  db
    .selectFrom('attempts')
    .select(['id', 'childId', 'trialId', 'trialPosition', 'submittedAt', 'cutOffAt', 'handedInBy', 'ownSeconds'])
    .where('trialId', 'in', trialIds)
    .where('childId', 'in', childIds),
);

/** Returns what gives any of these children's turn at each paper of any of these trials. */
export async function readTurns(
  db: Db,
  { childIds, trialIds }: Asked,
  now: number,
): Promise<(childId: string, trialId: string) => TrialTurn[]> {
  const [seats, attempts] = await Promise.all([
    selectInChunks(trialIds, (ids) => readTrials(db, { childIds, trialIds: ids })),
    selectInChunks(trialIds, (ids) => readTrialAttempts(db, { childIds, trialIds: ids })),
  ]);
  const trials = new Map<string, Trial>(seats.map((row) => [row.id, row]));
  const seatOf = new Map(seats.map((row) => [`${row.childId} ${row.id}`, row]));
  const attemptsOf = groupBy(attempts, ({ childId, trialId }) => `${childId} ${trialId}`);
  return (childId, trialId) => {
    const trial = trials.get(trialId);
    if (!trial) return [];
    const seat = seatOf.get(`${childId} ${trialId}`);
    const sat = inSlots(trial, attemptsOf.get(`${childId} ${trialId}`) ?? []);
    return turnsAt(trial, sat, seat?.startBy ?? null, now).map((turn, slot) =>
      Object.assign(turn, { trial, position: slot + 1, extraMinutes: seat?.extraMinutes ?? 0, attempt: sat[slot] }),
    );
  };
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
      id: trial.id,
      title: trial.title,
      opensAt: iso(trial.opensAt),
      closesAt: iso(trial.closesAt),
      releaseAt: iso(trial.releaseAt),
      releasedAt: isoOrNull(trial.releasedAt),
      extraMinutes,
      papers: own.map(({ task, attempt, status, startBy }) => ({
        assignmentId: task.assignmentId,
        paperId: task.paperId,
        title: task.title,
        subject: task.subject,
        questionCount: task.questionCount,
        allowedSeconds: allowedFor(task),
        attemptId: attempt?.id ?? null,
        status,
        startBy: isoOrNull(startBy),
      })),
    };
  });
}
