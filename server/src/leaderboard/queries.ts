import type { Spell } from '@tracker/core/rules/board-membership';
import type { Db, Row } from '../db/tables';
import { selectSubmitted, type SummaryRow } from '../reports/attempt-summaries';

export type OwnSpell = Spell & { name: string; courseId: string; courseName: string };
export type MemberSpell = Spell & { childId: string; nickname: string; marksStamp: string | undefined };
export type Submission = SummaryRow & Pick<Row<'attempts'>, 'isFirst'> & Pick<Row<'papers'>, 'courseId'>;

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

/** Newest first. */
export const listSubmissions = (db: Db, childId: string): Promise<Submission[]> =>
  selectSubmitted(db, childId).select(['isFirst', 'courseId']).execute();
