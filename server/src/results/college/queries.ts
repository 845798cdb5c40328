import type { SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from '../../platform/db/tables';

/**
 * The attempts that are some classes' results, or with no list the whole college's. A class's are its children's
 * attempts at its own work, and at any paper of its course that they began before leaving it.
 */
export function attemptsOf(db: Db, classIds?: readonly string[]): SelectQueryBuilder<Tables, 'attempts', object> {
  const all = db.selectFrom('attempts');
  if (!classIds) return all;
  if (classIds.length === 0) return all.where((eb) => eb.lit(false));
  // The first condition follows from the second, but lets both engines start from the children.
  return all
    .where('attempts.childId', 'in', db.selectFrom('memberships').select('childId').where('classId', 'in', classIds))
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('memberships as spell')
          .innerJoin('classes', 'classes.id', 'spell.classId')
          .innerJoin('papers as sat', (join) => join.onRef('sat.id', '=', 'attempts.paperId'))
          .leftJoin('assignments as work', (join) => join.onRef('work.id', '=', 'attempts.assignmentId'))
          .select('spell.classId')
          .whereRef('spell.childId', '=', 'attempts.childId')
          .where('spell.classId', 'in', classIds)
          .where((eb) =>
            eb.or([
              eb('work.classId', '=', eb.ref('spell.classId')),
              eb.and([
                eb('sat.courseId', '=', eb.ref('classes.courseId')),
                eb('spell.leftAt', 'is', null).or('spell.leftAt', '>', eb.ref('attempts.startedAt')),
              ]),
            ]),
          ),
      ),
    );
}
