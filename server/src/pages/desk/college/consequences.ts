import type { TermBody } from '@tracker/core/contract/course';
import { counted } from '@tracker/core/rules/counted';
import { addDays } from '@tracker/core/rules/days';
import { endOfSydneyDay, sydneyDay, sydneyInstant } from '@tracker/core/rules/sydney';
import type { TermDays } from '@tracker/core/rules/terms';
import type { SelectQueryBuilder } from 'kysely';
import { findById } from '../../../platform/db/find';
import type { Write } from '../../../platform/db/store';
import type { Db, Row, Tables } from '../../../platform/db/tables';
import type { Consequences } from '../parts/consequences';
import { dayText } from '../parts/words';

/** The attempts that leaderboards add up. */
export const boardResults = (db: Db): SelectQueryBuilder<Tables, 'attempts', { count: number }> =>
  db
    .selectFrom('attempts')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('isFirst', '=', 1)
    .where('score', 'is not', null);

export async function courseChangeConsequences(
  { db, now }: Write,
  stored: Row<'classes'>,
  courseId: string,
): Promise<Consequences> {
  if (stored.courseId === courseId) return [];
  const [from, to] = [await findById(db, 'courses', stored.courseId), await findById(db, 'courses', courseId)];
  const papersOf = (course: Row<'courses'>): SelectQueryBuilder<Tables, 'papers', { id: string }> =>
    db.selectFrom('papers').select('id').where('courseId', '=', course.id);
  const resultsIn = (course: Row<'courses'>): Promise<{ count: number }> =>
    boardResults(db)
      .where('childId', 'in', db.selectFrom('memberships').select('childId').where('classId', '=', stored.id))
      .where('paperId', 'in', papersOf(course))
      .executeTakeFirstOrThrow();
  const [lost, gained] = [await resultsIn(from), await resultsIn(to)];
  const ahead = await db
    .selectFrom('assignments')
    .select('id')
    .where('classId', '=', stored.id)
    .where('dueDate', '>=', sydneyDay(now))
    .where('paperId', 'in', papersOf(from))
    .execute();
  const boards = `${stored.name}'s leaderboards, past terms too,`;
  return [
    lost.count > 0 &&
      `${boards} would no longer count its children's ${counted(lost.count, 'result')} in ${from.name}. To move children up and keep those boards, cancel, add a class to ${to.name} and upload the roster.`,
    gained.count > 0 && `${boards} would count its children's ${counted(gained.count, 'result')} in ${to.name}.`,
    ahead.length > 0 &&
      `${counted(ahead.length, 'paper')} from ${from.name} would stay set for ${stored.name}, and count for nothing on its leaderboard.`,
  ];
}

/** The days of `term` that are not in `other`. */
function daysOutside(term: TermDays, other: TermDays): TermDays[] {
  const [before, after] = [addDays(other.startsOn, -1), addDays(other.endsOn, 1)];
  return [
    { startsOn: term.startsOn, endsOn: term.endsOn < before ? term.endsOn : before },
    { startsOn: term.startsOn > after ? term.startsOn : after, endsOn: term.endsOn },
  ].filter(({ startsOn, endsOn }) => startsOn <= endsOn);
}

export async function termChangeConsequences(db: Db, stored: Row<'terms'>, term: TermBody): Promise<Consequences> {
  const changes = [
    ...daysOutside(stored, term).map((days) => ({ ...days, verb: 'leave' })),
    ...daysOutside(term, stored).map((days) => ({ ...days, verb: 'join' })),
  ];
  return Promise.all(
    changes.map(async ({ startsOn, endsOn, verb }) => {
      const { count } = await boardResults(db)
        // Attempts are indexed by child and then time.
        .where('childId', 'in', db.selectFrom('children').select('id'))
        .where('submittedAt', '>=', sydneyInstant(startsOn))
        .where('submittedAt', '<', endOfSydneyDay(endsOn))
        .executeTakeFirstOrThrow();
      const days = `from ${dayText(startsOn)} to ${dayText(endsOn)}`;
      return (
        count > 0 &&
        `${counted(count, 'result')} ${days} would ${verb} the leaderboards and Progress of ${stored.label}.`
      );
    }),
  );
}
