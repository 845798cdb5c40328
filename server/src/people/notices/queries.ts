import type { Notice } from '@tracker/core/contract/notices';
import { STALLED_AFTER, stateAt } from '@tracker/core/rules/activity';
import { challengeWeek, hasClosed } from '@tracker/core/rules/assignment-window';
import { contactAt } from '@tracker/core/rules/contact';
import { sydneyDay } from '@tracker/core/rules/sydney';
import { iso, isoOrNull } from '@tracker/core/rules/time';
import { sql, type InferResult } from 'kysely';
import { prepared } from '../../platform/db/prepared';
import type { Db } from '../../platform/db/tables';

const PAGE = 100;

/** Any submission of the paper since the reminder, or one for its very assignment. */
const IS_HANDED_IN = sql<number | null>`(select 1 from attempts as sat
  where notices.type = 'challenge_deadline' and sat."paperId" = notices."paperId" and sat."childId" = notices."childId"
    and sat."submittedAt" is not null
    and (sat."submittedAt" >= notices."createdAt" or sat."assignmentId" = notices."assignmentId")
  limit 1)`;

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- only Kysely can spell the type of a join
export const selectNotices = (db: Db) =>
  db
    .selectFrom('notices')
    // Through the link, so that an unlinked parent loses the child's notices too.
    .innerJoin('links', (join) =>
      join.onRef('links.parentId', '=', 'notices.parentId').onRef('links.childId', '=', 'notices.childId'),
    )
    .innerJoin('children', 'children.id', 'notices.childId')
    .innerJoin('papers', 'papers.id', 'notices.paperId')
    .leftJoin('attempts', 'attempts.id', 'notices.attemptId')
    .leftJoin('assignments', 'assignments.id', 'notices.assignmentId')
    .leftJoin('trials', 'trials.id', 'notices.trialId')
    .select(['notices.id', 'notices.type', 'notices.childId', 'attemptId', 'notices.assignmentId', 'notices.createdAt'])
    .select([
      'firstName',
      'papers.title',
      'notices.trialId',
      'trials.title as trialTitle',
      'cutOffAt',
      'state',
      'lastWorkAt',
      'heardAt',
      'assignments.closesAt',
      'mailDueAt',
      IS_HANDED_IN.as('isHandedIn'),
    ])
    .where('isWithdrawn', '=', 0);

export type NoticeRow = InferResult<ReturnType<typeof selectNotices>>[number];

function isCurrent(row: NoticeRow, state: Notice['attemptState'], now: number): boolean {
  const { type, createdAt, lastWorkAt, closesAt } = row;
  if (type === 'paper_started') return state === 'in_progress';
  if (type === 'stalled') return state === 'in_progress' && (lastWorkAt ?? 0) <= createdAt - STALLED_AFTER;
  if (type !== 'challenge_deadline') return row.trialId !== null || state === 'marked';
  const lastSecond = Math.min(closesAt ?? Infinity, challengeWeek(sydneyDay(createdAt)).closesAt);
  return !row.isHandedIn && !hasClosed({ opensAt: null, closesAt: lastSecond }, now);
}

export function describeNotice(row: NoticeRow, now: number): Notice {
  const { type, childId, attemptId, assignmentId, cutOffAt, trialId, trialTitle, heardAt = null } = row;
  const state = row.state && stateAt({ state: row.state, lastWorkAt: row.lastWorkAt ?? now, cutOffAt }, now);
  return {
    ...{
      id: String(row.id),
      type,
      childId,
      attemptId,
      assignmentId,
      childFirstName: row.firstName,
      paperTitle: row.title,
    },
    createdAt: iso(row.createdAt),
    trial: trialId && trialTitle ? { id: trialId, title: trialTitle } : null,
    attemptState: state,
    isCurrent: isCurrent(row, state, now),
    unheardSince: state && contactAt({ state, heardAt }, now) === 'lost' ? isoOrNull(heardAt) : null,
  };
}

const readPage = prepared((db, { parentId, after }: { parentId: string; after: number | undefined }) =>
  selectNotices(db)
    .where('notices.parentId', '=', parentId)
    .where('notices.id', '>', after ?? 0)
    .orderBy('notices.id', after === undefined ? 'desc' : 'asc')
    .limit(sql.lit(PAGE)),
);

/** The notices after a cursor, or with none the latest; oldest first either way. */
export async function listNotices(db: Db, parentId: string, after: number | undefined): Promise<NoticeRow[]> {
  const rows = await readPage(db, { parentId, after });
  return rows.sort((a, b) => a.id - b.id);
}
