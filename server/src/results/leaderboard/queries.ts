import type { Spell } from '@tracker/core/rules/board-membership';
import { endOfSydneyDay, sydneyInstant } from '@tracker/core/rules/sydney';
import type { TermDays } from '@tracker/core/rules/terms';
import type { Db, Row } from '../../platform/db/tables';
import { selectSubmitted, type SummaryRow } from '../reports/attempt-summaries';

export type OwnSpell = Spell & { name: string; courseId: string; courseName: string };
export type MemberSpell = Spell & { childId: string; nickname: string; marksStamp: string | undefined };
export type Submission = SummaryRow & Pick<Row<'attempts'>, 'isFirst'>;
export type MarkedWork = { courseId: string; submittedAt: number };

export const listOwnSpells = (db: Db, childId: string): Promise<OwnSpell[]> =>
  db
    .selectFrom('memberships')
    .innerJoin('classes', 'classes.id', 'memberships.classId')
    .innerJoin('courses', 'courses.id', 'classes.courseId')
    .select(['classId', 'joinedAt', 'leftAt', 'classes.name', 'courseId', 'courses.name as courseName'])
    .where('childId', '=', childId)
    .orderBy('joinedAt')
    .orderBy('classId')
    .execute();

/** Every spell, in any class of the course, of the children who were ever in this class. */
export const listMemberSpells = (db: Db, classId: string, courseId: string): Promise<MemberSpell[]> =>
  db
    .selectFrom('children')
    .innerJoin('memberships', 'memberships.childId', 'children.id')
    .innerJoin('classes', 'classes.id', 'memberships.classId')
    .select(['childId', 'nickname', 'marksStamp', 'classId', 'joinedAt', 'leftAt'])
    .where('children.id', 'in', db.selectFrom('memberships').select('childId').where('classId', '=', classId))
    .where('courseId', '=', courseId)
    .execute();

/** The marked work from before the child last joined a class: only that can decide which boards they are on. */
export const listWorkBeforeJoining = (db: Db, childId: string): Promise<MarkedWork[]> =>
  db
    .selectFrom('attempts')
    .innerJoin('papers', 'papers.id', 'attempts.paperId')
    .select(['courseId', 'submittedAt'])
    .where('childId', '=', childId)
    .where(
      'submittedAt',
      '<',
      db.selectFrom('memberships').select(db.fn.max<number>('joinedAt').as('latest')).where('childId', '=', childId),
    )
    .where('isFirst', '=', 1)
    .where('score', 'is not', null)
    .$narrowType<{ submittedAt: number }>()
    .execute();

/** Newest first. */
export const listSubmissions = (db: Db, childId: string, courseId: string, term: TermDays): Promise<Submission[]> =>
  selectSubmitted(db, childId)
    .select('isFirst')
    .where('courseId', '=', courseId)
    .where('submittedAt', '>=', sydneyInstant(term.startsOn))
    .where('submittedAt', '<', endOfSydneyDay(term.endsOn))
    .execute();
