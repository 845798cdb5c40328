import type { Me } from '@tracker/core/contract/accounts';
import type { DeletionRequestsReply } from '@tracker/core/contract/course';
import { iso, isoOrNull } from '@tracker/core/rules/time';
import type { Db } from '../../platform/db/tables';
import { notFound } from '../../platform/http/refusal';

export async function readMe(db: Db, parentId: string): Promise<Me> {
  const calendar = db
    .selectFrom('tokens')
    .select('purpose')
    .where('parentId', '=', parentId)
    .where('purpose', '=', 'calendar')
    .limit(1);
  const parent = await db
    .selectFrom('parents')
    .leftJoin('deletionRequests', 'deletionRequests.parentId', 'parents.id')
    .selectAll('parents')
    .select('requestedAt')
    .select(calendar.as('calendar'))
    .where('parents.id', '=', parentId)
    .executeTakeFirstOrThrow(() => notFound('such account'));
  return {
    id: parent.id,
    email: parent.email,
    displayName: parent.displayName,
    tourSeen: parent.tourSeen === 1,
    prefs: {
      paperStarted: parent.paperStarted === 1,
      stalled: parent.stalled === 1,
      challengeDeadline: parent.challengeDeadline === 1,
      challengeReport: parent.challengeReport === 1,
      resultReady: parent.resultReady === 1,
      byEmail: parent.byEmail === 1,
    },
    emailChosen: parent.byEmail !== null,
    hasCalendar: parent.calendar !== null,
    deletionRequestedAt: isoOrNull(parent.requestedAt),
  };
}

/** Oldest first. A request keeps no address of its own, so a completed one shows none. */
export async function listDeletionRequests(db: Db): Promise<DeletionRequestsReply['requests']> {
  const rows = await db
    .selectFrom('deletionRequests')
    .leftJoin('parents', 'parents.id', 'deletionRequests.parentId')
    .select(['deletionRequests.id', 'email', 'requestedAt'])
    .orderBy('requestedAt')
    .execute();
  return rows.map((row) => ({ ...row, requestedAt: iso(row.requestedAt), status: row.email ? 'pending' : 'done' }));
}
