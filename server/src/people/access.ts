import type { Child } from '@tracker/core/contract/children';
import { sql } from 'kysely';
import { ownVersion } from '../catalogue/papers/queries';
import { batched } from '../platform/db/batched';
import { prepared } from '../platform/db/prepared';
import type { Db, Row, TrialSitting } from '../platform/db/tables';
import { together } from '../platform/db/together';
import { groupBy } from '../platform/group-by';
import { notFound } from '../platform/http/refusal';
import type { Routes } from '../platform/http/routes';
import type { Services } from '../platform/services';

export type LinkedAttempt = Omit<
  Row<'attempts'>,
  'activeSeconds' | 'idleSeconds' | 'isFirst' | 'hasStalled' | 'eventCount' | 'assignmentId' | keyof TrialSitting
> &
  Pick<TrialSitting, 'trialId' | 'trialPosition' | 'cutOffAt'> &
  Omit<Row<'papers'>, 'id' | 'courseId' | 'version'> &
  Required<Pick<Row<'attempts'>, 'heardAt'>> &
  Pick<Row<'paperVersions'>, 'layout'> & {
    /** The snapshot of the child's first submission of this paper, if they have made one. */
    firstActivity: string | null;
  };

export type AttemptRevision = Pick<Row<'attempts'>, 'childId' | 'revision'>;

/** The only way from a parent to a child's records. Another family's answers exactly as a missing one does. */
export interface Access {
  children(parentId: string): Promise<Child[]>;
  child(parentId: string, childId: string): Promise<Child>;
  /** The attempt with its paper's facts. */
  attempt(parentId: string, attemptId: string): Promise<LinkedAttempt>;
  /** Only enough to tell whether the attempt has changed. */
  revision(parentId: string, attemptId: string): Promise<AttemptRevision>;
}

export interface ParentServices extends Services {
  access: Access;
}

/** Routes through which a parent reaches a child's records. */
export type ParentRoutes = Routes<ParentServices>;

/** What a `LinkedAttempt` holds, from attempts joined to papers and their versions. */
export const ATTEMPT_COLUMNS = [
  'attempts.id',
  'attempts.childId',
  'attempts.paperId',
  'attempts.version',
  'state',
  'startedAt',
  'lastWorkAt',
  'submittedAt',
  'score',
  'lastReminderAt',
  sql<number | null>`"heardAt"`.as('heardAt'),
  'revision',
  'activity',
  'title',
  'subject',
  'kind',
  'attempts.trialId',
  'attempts.trialPosition',
  'cutOffAt',
  sql<number>`coalesce("ownSeconds", "allowedSeconds")`.as('allowedSeconds'),
  'passPercent',
  'questionCount',
  'maxScore',
  'layout',
  'timings',
  sql<string | null>`(select activity from attempts as sat
    where sat."paperId" = attempts."paperId" and sat."childId" = attempts."childId" and sat."isFirst" = 1)`.as(
    'firstActivity',
  ),
] as const;

const readAttempts = prepared((db, { ids }: { ids: string[] }) =>
  db
    .selectFrom('attempts')
    .innerJoin('papers', 'papers.id', 'attempts.paperId')
    .innerJoin('paperVersions', ownVersion)
    .innerJoin('links', 'links.childId', 'attempts.childId')
    .select([...ATTEMPT_COLUMNS, 'links.parentId'])
    .where('attempts.id', 'in', ids),
);

const readRevisions = prepared((db, { ids }: { ids: string[] }) =>
  db
    .selectFrom('attempts')
    .innerJoin('links', 'links.childId', 'attempts.childId')
    .select(['id', 'attempts.childId', 'revision', 'parentId'])
    .where('id', 'in', ids),
);

const readChildren = prepared((db, { parentIds }: { parentIds: string[] }) =>
  db
    .selectFrom('links')
    .innerJoin('children', 'children.id', 'links.childId')
    .select(['parentId', 'id', 'firstName', 'nickname', 'yearLevel', 'track'])
    .where('parentId', 'in', parentIds)
    .orderBy('linkedAt')
    .orderBy('id'),
);

const listChildren = together(async (db, parentIds) =>
  groupBy(await readChildren(db, { parentIds }), ({ parentId }) => parentId),
);

/** `read` gives a row for each linked parent of each attempt. Calls that arrive together share it. */
function linkedFinder<Found extends { id: string; parentId: string }>(
  read: (attemptIds: string[]) => Promise<Found[]>,
): (parentId: string, attemptId: string) => Promise<Found> {
  const find = batched<{ parentId: string; attemptId: string }, Found>(async (asks) => {
    const rowsOf = groupBy(await read(asks.map((ask) => ask.attemptId)), ({ id }) => id);
    return asks.map(
      ({ parentId, attemptId }) =>
        rowsOf.get(attemptId)?.find((row) => row.parentId === parentId) ?? notFound('such attempt'),
    );
  });
  return (parentId, attemptId) => find({ parentId, attemptId });
}

export function createAccess(db: Db): Access {
  const children = (parentId: string): Promise<Child[]> => listChildren(db, parentId);

  return {
    children,
    async child(parentId, childId) {
      const child = (await children(parentId)).find(({ id }) => id === childId);
      if (!child) throw notFound('such child');
      return child;
    },
    attempt: linkedFinder((ids) => readAttempts(db, { ids })),
    revision: linkedFinder((ids) => readRevisions(db, { ids })),
  };
}
