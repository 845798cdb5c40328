import type { NoticesReply } from '@tracker/core/contract/notices';
import { stateAt } from '@tracker/core/rules/activity';
import { iso } from '@tracker/core/rules/time';
import type { Db } from '../../platform/db/tables';

const PAGE = 100;

/** The notices after a cursor, or with none the latest; oldest first either way. */
export async function readNotices(
  db: Db,
  parentId: string,
  after: number | undefined,
  now: number,
): Promise<NoticesReply> {
  const rows = await db
    .selectFrom('notices')
    // Through the link, so that an unlinked parent loses the child's notices too.
    .innerJoin('links', (join) =>
      join.onRef('links.parentId', '=', 'notices.parentId').onRef('links.childId', '=', 'notices.childId'),
    )
    .innerJoin('children', 'children.id', 'notices.childId')
    .innerJoin('papers', 'papers.id', 'notices.paperId')
    .leftJoin('attempts', 'attempts.id', 'notices.attemptId')
    .select(['notices.id', 'type', 'notices.childId', 'attemptId', 'notices.assignmentId', 'createdAt'])
    .select(['firstName as childFirstName', 'title as paperTitle', 'state', 'lastWorkAt'])
    .where('notices.parentId', '=', parentId)
    .where('notices.id', '>', after ?? 0)
    .orderBy('notices.id', after === undefined ? 'desc' : 'asc')
    .limit(PAGE)
    .execute();
  rows.sort((a, b) => a.id - b.id);
  return {
    serverNow: iso(now),
    cursor: rows.at(-1)?.id ?? after ?? 0,
    notifications: rows.map(({ id, createdAt, state, lastWorkAt, ...notice }) => ({
      id: String(id),
      createdAt: iso(createdAt),
      attemptState: state && stateAt({ state, lastWorkAt: lastWorkAt ?? now }, now),
      ...notice,
    })),
  };
}
