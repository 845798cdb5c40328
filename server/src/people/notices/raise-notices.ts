import type { Prefs } from '@tracker/core/contract/accounts';
import type { NoticeType } from '@tracker/core/contract/notices';
import { SECOND } from '@tracker/core/rules/time';
import { sql } from 'kysely';
import { chunks, selectInChunks } from '../../platform/db/chunks';
import type { Write } from '../../platform/db/store';
import { groupBy } from '../../platform/group-by';
import { assignmentTopic } from './topic';

/** A visible app has this long to fetch a notice before it is mailed. */
const MAIL_AFTER = 10 * SECOND;

export const PREF_OF: Record<NoticeType, keyof Prefs> = {
  paper_started: 'paperStarted',
  stalled: 'stalled',
  challenge_deadline: 'challengeDeadline',
  challenge_report: 'challengeReport',
  result_ready: 'resultReady',
};

export interface Occasion {
  childId: string;
  paperId: string;
  attemptId?: string;
  assignmentId?: string;
  /** Makes the occasion the whole trial, which is told once whichever paper it names. */
  trialId?: string | null;
}

/** Tells each linked parent who wants this type, once per occasion however often it is raised. */
export async function raiseNotices(
  { db, now, changed }: Write,
  type: NoticeType,
  occasions: readonly Occasion[],
): Promise<void> {
  const links = await selectInChunks(
    occasions.map(({ childId }) => childId),
    (childIds) =>
      db
        .selectFrom('links')
        .innerJoin('parents', 'parents.id', 'links.parentId')
        .select(['parentId', 'childId', 'byEmail'])
        .where('childId', 'in', childIds)
        .where(PREF_OF[type], '=', 1)
        .execute(),
  );
  if (links.length === 0) return;

  // An id is a phone's cursor, so it must only rise. Starting from the time keeps that true after erasures.
  const latest = await db.selectFrom('notices').select('id').orderBy('id', 'desc').limit(1).executeTakeFirst();
  let id = Math.max(latest?.id ?? 0, now);
  const linksByChild = groupBy(links, (link) => link.childId);
  const rows = occasions.flatMap(({ childId, paperId, attemptId = null, assignmentId = null, trialId = null }) =>
    (linksByChild.get(childId) ?? []).map(({ parentId, byEmail }) => ({
      id: (id += 1),
      parentId,
      type,
      topic: trialId
        ? `trial ${trialId} ${childId}`
        : (attemptId ?? assignmentTopic(sql.val(childId), sql.val(assignmentId))),
      trialId,
      childId,
      paperId,
      attemptId,
      assignmentId,
      createdAt: now,
      mailDueAt: byEmail ? now + MAIL_AFTER : null,
    })),
  );
  for (const { parentId } of links) changed.add(`parent/${parentId}`);
  for (const chunk of chunks(rows)) {
    await db
      .insertInto('notices')
      .values(chunk)
      .onConflict((conflict) => conflict.columns(['parentId', 'type', 'topic']).doNothing())
      .execute();
  }
}

/** Takes back an attempt's notices of one type, and frees their topic so that it can be raised again. */
export async function withdrawNotices(
  { db }: Write,
  type: NoticeType,
  attempt: { id: string; childId: string },
): Promise<void> {
  await db
    .updateTable('notices')
    .set({ isWithdrawn: 1, mailDueAt: null, topic: sql`'withdrawn ' || id` })
    .where('parentId', 'in', db.selectFrom('links').select('parentId').where('childId', '=', attempt.childId))
    .where('type', '=', type)
    .where('topic', '=', attempt.id)
    .execute();
}
