import type { ChildStamps } from '@tracker/core/contract/notices';
import { sql } from 'kysely';
import { batched } from '../../platform/db/batched';
import type { Topic } from '../../platform/db/changes';
import { selectInChunks } from '../../platform/db/chunks';
import { prepared } from '../../platform/db/prepared';
import type { Db } from '../../platform/db/tables';
import { groupBy } from '../../platform/group-by';
import { digest } from '../../platform/secrets';

/** Enough of a family's state to tell whether a parent's screens have anything to fetch. */
export interface FamilyStamps {
  stamp: string;
  children: ChildStamps[];
  /** 0 with no notice. */
  latestNoticeId: number;
  /** The earliest of the notices that are waiting to be mailed. */
  unmailedId: number | null;
  /** Where a change to any of this is announced, but for the events of an open paper. */
  topics: Topic[];
}

const LATEST_NOTICE = sql<number | null>`(select id from notices
  where "parentId" = links."parentId" and "childId" = links."childId" and "isWithdrawn" = 0 order by id desc limit 1)`;
const UNMAILED_NOTICE = sql<number | null>`case when "byEmail" = 1 then (select min(id) from notices
  where "parentId" = links."parentId" and "mailDueAt" is not null) end`;

const STAMP_LENGTH = 12;
const stampOf = (facts: unknown): string => digest(JSON.stringify(facts)).slice(0, STAMP_LENGTH);

/** The part of a family's stamp that the events of an open paper leave alone. */
export const withoutSittings = (stamp: string): string => stamp.slice(0, STAMP_LENGTH);

/** A row for each class of each linked child. */
const readFamilies = prepared((db, { parentIds }: { parentIds: readonly string[] }) =>
  db
    .selectFrom('links')
    .innerJoin('parents', 'parents.id', 'links.parentId')
    .innerJoin('children', 'children.id', 'links.childId')
    .leftJoin('memberships', (join) => join.onRef('memberships.childId', '=', 'links.childId').on('leftAt', 'is', null))
    .leftJoin('classes', 'classes.id', 'memberships.classId')
    .select([
      'links.parentId',
      'links.childId',
      'firstName',
      'nickname',
      'yearLevel',
      'track',
      'marksStamp',
      'classId',
      'workStamp',
    ])
    .select([LATEST_NOTICE.as('latestNoticeId'), UNMAILED_NOTICE.as('unmailedId')])
    .where('links.parentId', 'in', parentIds)
    .orderBy('links.childId')
    .orderBy('classId'),
);

const readUnsubmitted = prepared((db, { childIds }: { childIds: string[] }) =>
  db
    .selectFrom('attempts')
    .select(['id', 'childId', 'state', 'revision'])
    .where('childId', 'in', childIds)
    .where('submittedAt', 'is', null)
    .orderBy('id'),
);

async function readStamps(db: Db, parentIds: readonly string[]): Promise<FamilyStamps[]> {
  const rows = await readFamilies(db, { parentIds });
  const unsubmitted = await selectInChunks(
    rows.map(({ childId }) => childId),
    (childIds) => readUnsubmitted(db, { childIds }),
  );
  const attemptsOf = groupBy(unsubmitted, ({ childId }) => childId);
  const rowsOf = groupBy(rows, ({ parentId }) => parentId);

  return parentIds.map((parentId) => {
    const family = rowsOf.get(parentId) ?? [];
    const children = [...groupBy(family, (row) => row.childId)].map(([childId, own]) => {
      const attempts = attemptsOf.get(childId) ?? [];
      const details = stampOf([own[0]?.firstName, own[0]?.nickname, own[0]?.yearLevel, own[0]?.track]);
      const work = own.map((row) => [row.marksStamp, row.classId, row.workStamp]);
      const records = stampOf([details, work, attempts.map(({ id, state }) => [id, state])]);
      return { childId, sittings: stampOf(attempts), records, details };
    });
    return {
      stamp: stampOf(children.map(({ childId, records }) => [childId, records])) + stampOf(children),
      children,
      latestNoticeId: Math.max(0, ...family.map((row) => row.latestNoticeId ?? 0)),
      unmailedId: family[0]?.unmailedId ?? null,
      topics: [
        `parent/${parentId}`,
        ...children.map(({ childId }): Topic => `child/${childId}`),
        ...family.flatMap(({ classId }): Topic[] => (classId ? [`class/${classId}`] : [])),
      ],
    };
  });
}

/** Polls that arrive or wake together share its two queries. */
export const createFamilyStamps = (db: Db): ((parentId: string) => Promise<FamilyStamps>) =>
  batched((parentIds: readonly string[]) => readStamps(db, parentIds));
