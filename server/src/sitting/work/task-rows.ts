import type { PaperKind } from '@tracker/core/contract/common';
import { sql, type SelectQueryBuilder } from 'kysely';
import { prepared } from '../../platform/db/prepared';
import type { Db, Tables } from '../../platform/db/tables';

export const PAPER_COLUMNS = [
  'title',
  'subject',
  'kind',
  'questionCount',
  'allowedSeconds',
  'maxScore',
  'passPercent',
] as const;

const ASSIGNMENT_COLUMNS = [
  ...(['assignments.id as assignmentId', 'paperId', 'assignments.classId', 'type', 'dueDate'] as const),
  ...(['opensAt', 'closesAt', 'createdAt', ...PAPER_COLUMNS] as const),
  ...(['assignments.trialId', 'assignments.trialPosition'] as const),
];

/** Spares reading these children's whole histories. */
export type WorkFilter = {
  childIds: readonly string[];
  kind?: PaperKind;
  paperIds?: readonly string[];
  dueFrom?: string;
  dueTo?: string;
  /** Due from this day on, being sat, or kept open past `openPast`. */
  currentFrom?: string;
  openPast?: number;
  /** Not finished by this child. */
  unfinishedBy?: string;
  trialId?: string;
  unreleasedAt?: number;
};

type WorkQuery = SelectQueryBuilder<Tables, 'assignments' | 'papers', object>;

function selectTrials(
  db: Db,
  { trialId, unreleasedAt }: WorkFilter,
): SelectQueryBuilder<Tables, 'trials', { id: string }> | undefined {
  const trials = db.selectFrom('trials').select('id');
  if (trialId) return trials.where('id', '=', trialId);
  if (unreleasedAt) return trials.where((eb) => eb('releasedAt', 'is', null).or('releasedAt', '>', unreleasedAt));
  return undefined;
}

function selectWork(db: Db, filter: WorkFilter): WorkQuery {
  const { childIds, kind, paperIds, dueFrom, dueTo, currentFrom, openPast, unfinishedBy } = filter;
  const attempted = db.selectFrom('attempts').select('assignmentId');
  const trials = selectTrials(db, filter);
  let query: WorkQuery = db.selectFrom('assignments').innerJoin('papers', 'papers.id', 'assignments.paperId');
  if (kind) query = query.where('kind', '=', kind);
  if (paperIds) query = query.where('papers.id', 'in', paperIds);
  if (trials) query = query.where('assignments.trialId', 'in', trials);
  if (dueFrom) query = query.where('dueDate', '>=', dueFrom);
  if (dueTo) query = query.where('dueDate', '<=', dueTo);
  if (currentFrom && openPast) {
    query = query.where((eb) =>
      eb('dueDate', '>=', currentFrom)
        .or('closesAt', '>', openPast)
        .or('assignments.id', 'in', attempted.where('childId', 'in', childIds).where('submittedAt', 'is', null)),
    );
  }
  if (!unfinishedBy) return query;
  const finished = attempted
    .where('childId', '=', unfinishedBy)
    .where('assignmentId', 'is not', null)
    .where('submittedAt', 'is not', null);
  return query.where('assignments.id', 'not in', finished);
}

export const readSpells = prepared((db, { childIds }: Pick<WorkFilter, 'childIds'>) =>
  db
    .selectFrom('memberships')
    .innerJoin('classes', 'classes.id', 'memberships.classId')
    .select(['childId', 'classId', 'joinedAt', 'leftAt', 'workStamp'])
    .where('childId', 'in', childIds),
);

export const readAssignments = prepared((db, filter: WorkFilter & { classIds?: string[]; ids?: string[] }) => {
  const { classIds, ids } = filter;
  let query = selectWork(db, filter);
  if (classIds) query = query.where('classId', 'in', classIds);
  if (ids) query = query.where('assignments.id', 'in', ids);
  return query.select(ASSIGNMENT_COLUMNS);
});

/** A trial that is begun can be finished after leaving its class. */
export const readKeptAssignments = prepared((db, filter: WorkFilter) =>
  selectWork(db, filter)
    .innerJoin('memberships', 'memberships.classId', 'assignments.classId')
    .select([...ASSIGNMENT_COLUMNS, 'childId'])
    .distinct()
    .where('childId', 'in', filter.childIds)
    .where('leftAt', 'is not', null)
    .where('assignments.trialId', 'is not', null)
    .where('assignments.trialId', 'in', (eb) =>
      eb
        .selectFrom('trials')
        .innerJoin('attempts as begun', 'begun.trialId', 'trials.id')
        .select('trials.id')
        .where('releasedAt', 'is', null)
        .whereRef('begun.childId', '=', 'memberships.childId'),
    ),
);

/** The last sign of work in a paper that could be abandoned. Only then is the row read, since the index lacks it. */
const LAST_WORK_IF_OPEN = sql<
  number | null
>`case when "submittedAt" is null then (select "lastWorkAt" from attempts as whole
  where whole.id = attempts.id and whole."cutOffAt" is null) end`.as('lastWorkAt');

export const readAttempts = prepared((db, filter: WorkFilter) => {
  const { childIds, paperIds, kind, dueFrom, dueTo, currentFrom, unfinishedBy } = filter;
  const trials = selectTrials(db, filter);
  let query = db
    .selectFrom('attempts')
    .select(['id', 'assignmentId', 'state', 'startedAt', 'submittedAt', 'score', 'outOf', 'childId'])
    .select(LAST_WORK_IF_OPEN)
    .where('childId', 'in', childIds);
  // An attempt has its assignment's paper and trial.
  if (paperIds) query = query.where('paperId', 'in', paperIds);
  if (trials) query = query.where('trialId', 'in', trials);
  if (!(kind ?? dueFrom ?? dueTo ?? currentFrom ?? unfinishedBy)) return query;
  // Given a join or an `exists`, PostgreSQL reads every assignment in the college.
  const own = selectWork(db, filter)
    .select('type')
    .where('assignments.id', '=', sql.ref<string>('attempts.assignmentId'));
  return query.where(own, 'is not', null);
});

type Span = { classIds: string[]; from: string; to: string; childId?: string; leftIds?: string[] };

/** The papers that more than one of these classes set. Of a class that the child has left, only attempted work counts. */
export const readSharedPapers = prepared((db, { classIds, from, to, childId, leftIds }: Span) => {
  let query = db.selectFrom('assignments').select('paperId').where('classId', 'in', classIds);
  if (childId && leftIds) {
    const attempted = db.selectFrom('attempts').select('assignmentId').where('childId', '=', childId);
    query = query.where((eb) => eb('classId', 'not in', leftIds).or('id', 'in', attempted));
  }
  return query
    .where('dueDate', '>=', from)
    .where('dueDate', '<=', to)
    .groupBy(['paperId', 'type'])
    .having(({ fn }) => fn.count('classId').distinct(), '>', 1);
});
