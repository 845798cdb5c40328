import type { Subject } from '@tracker/core/contract/common';
import type { Total } from '@tracker/core/rules/ranking';
import { endOfSydneyDay, sydneyInstant } from '@tracker/core/rules/sydney';
import { termWeekStarts, type TermDays } from '@tracker/core/rules/terms';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { selectInChunks } from '../../platform/db/chunks';
import type { Db } from '../../platform/db/tables';
import type { MemberSpell } from './queries';

type Member = Pick<MemberSpell, 'childId' | 'marksStamp'>;

/** Which papers a board counts. */
export interface Scope {
  courseId: string;
  term: TermDays;
  subject?: Subject;
}

/** By child, the running total at the end of each week of the term; empty with no marked work. */
export type Totals = (members: readonly Member[], scope: Scope) => Promise<Map<string, Total[]>>;

/** About 10 MB: a term's five boards for a college of 4,000. */
const REMEMBERED = 20_000;

async function sumWeeks(db: Db, childIds: string[], { courseId, term, subject }: Scope): Promise<Map<string, Total[]>> {
  const ofCourse = db.selectFrom('papers').select('id').where('courseId', '=', courseId);
  const papers = subject ? ofCourse.where('subject', '=', subject) : ofCourse;
  const endsAt = endOfSydneyDay(term.endsOn);
  const mondays = termWeekStarts(term).slice(1);
  const weekEnds = [...mondays.map((monday) => sydneyInstant(monday)), endsAt];
  const rows = await selectInChunks(childIds, (ids) =>
    db
      .selectFrom('attempts')
      .select('childId')
      .select(weekEnds.map((end, week) => sql<Total>`sum(score) filter (where "submittedAt" < ${end})`.as(`w${week}`)))
      .where('childId', 'in', ids)
      .where('submittedAt', '>=', sydneyInstant(term.startsOn))
      .where('submittedAt', '<', endsAt)
      .where('isFirst', '=', 1)
      // As an expression, the column cannot tempt either planner into walking every paper for every child.
      .where(sql`"paperId" || ''`, 'in', papers)
      .groupBy('childId')
      .execute(),
  );
  return new Map(rows.map((row) => [row.childId, weekEnds.map((_, week) => row[`w${week}`] ?? null)]));
}

/**
 * Summing a large class's term takes tens of milliseconds, so each child's totals are remembered with the stamp
 * that their marks had. The stamps are read afresh for every board, and only a child whose stamp has changed is
 * summed again: nothing is ever stale, whichever server made the change.
 */
export function createTotals(db: Db): Totals {
  const remembered = new LRUCache<string, { marksStamp: Member['marksStamp']; totals: Total[] }>({ max: REMEMBERED });
  return async (members, scope) => {
    const { courseId, term, subject = 'all' } = scope;
    const keyOf = (childId: string): string => `${courseId} ${term.startsOn} ${term.endsOn} ${subject} ${childId}`;
    const byChild = new Map<string, Total[]>();
    const changed: Member[] = [];
    for (const member of members) {
      const known = remembered.get(keyOf(member.childId));
      if (known && known.marksStamp === member.marksStamp) byChild.set(member.childId, known.totals);
      else changed.push(member);
    }
    const changedIds = changed.map(({ childId }) => childId);
    const sums = await sumWeeks(db, changedIds, scope);
    for (const { childId, marksStamp } of changed) {
      const totals = sums.get(childId) ?? [];
      remembered.set(keyOf(childId), { marksStamp, totals });
      byChild.set(childId, totals);
    }
    return byChild;
  };
}
