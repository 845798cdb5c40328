import type { Prefs } from '@tracker/core/contract/accounts';
import type { NoticeType } from '@tracker/core/contract/notices';
import { sql } from 'kysely';
import { chunks, selectInChunks } from '../../platform/db/chunks';
import type { Write } from '../../platform/db/store';
import { groupBy } from '../../platform/group-by';
import { assignmentTopic } from './topic';

const PREF_OF: Record<NoticeType, keyof Prefs> = {
  paper_started: 'paperStarted',
  stalled: 'stalled',
  challenge_deadline: 'challengeDeadline',
  challenge_report: 'challengeReport',
};

export interface Occasion {
  childId: string;
  paperId: string;
  attemptId?: string;
  assignmentId?: string;
}

/** Tells each linked parent who wants this type, once per occasion however often it is raised. */
export async function raiseNotices(
  { db, now }: Write,
  type: NoticeType,
  occasions: readonly Occasion[],
): Promise<void> {
  const links = await selectInChunks(
    occasions.map(({ childId }) => childId),
    (childIds) =>
      db
        .selectFrom('links')
        .innerJoin('parents', 'parents.id', 'links.parentId')
        .select(['parentId', 'childId'])
        .where('childId', 'in', childIds)
        .where(PREF_OF[type], '=', 1)
        .execute(),
  );
  if (links.length === 0) return;

  // An id is a phone's cursor, so it must only rise. Starting from the time keeps that true after erasures.
  const latest = await db.selectFrom('notices').select('id').orderBy('id', 'desc').limit(1).executeTakeFirst();
  let id = Math.max(latest?.id ?? 0, now);
  const linksByChild = groupBy(links, (link) => link.childId);
  const rows = occasions.flatMap(({ childId, paperId, attemptId = null, assignmentId = null }) =>
    (linksByChild.get(childId) ?? []).map(({ parentId }) => ({
      id: (id += 1),
      parentId,
      type,
      topic: attemptId ?? assignmentTopic(sql.val(childId), sql.val(assignmentId)),
      childId,
      paperId,
      attemptId,
      assignmentId,
      createdAt: now,
    })),
  );
  for (const chunk of chunks(rows)) {
    await db
      .insertInto('notices')
      .values(chunk)
      .onConflict((conflict) => conflict.columns(['parentId', 'type', 'topic']).doNothing())
      .execute();
  }
}
