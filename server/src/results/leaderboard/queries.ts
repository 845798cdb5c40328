import type { Spell } from '@tracker/core/rules/board-membership';
import { endOfSydneyDay, sydneyInstant } from '@tracker/core/rules/sydney';
import type { TermDays } from '@tracker/core/rules/terms';
import type { Db, Row } from '../../platform/db/tables';
import { selectSubmitted, type SummaryRow } from '../reports/attempt-summaries';
import type { Scope } from './totals';

export type OwnSpell = Spell & { name: string; courseId: string; courseName: string; membersStamp: string | undefined };
export type MemberSpell = Spell & { childId: string; nickname: string; marksStamp: string | undefined };
export type Submission = SummaryRow & Pick<Row<'attempts'>, 'isFirst' | 'state'> & { unreleasedTrialId: string | null };
export type MarkedWork = { courseId: string; submittedAt: number };

export const listOwnSpells = (db: Db, childId: string): Promise<OwnSpell[]> =>
  db
    .selectFrom('memberships')
    .innerJoin('classes', 'classes.id', 'memberships.classId')
    .innerJoin('courses', 'courses.id', 'classes.courseId')
    .select(['classId', 'joinedAt', 'leftAt', 'classes.name', 'courseId', 'courses.name as courseName', 'membersStamp'])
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

export const listMarkedWorkBefore = (db: Db, childId: string, instant: number): Promise<MarkedWork[]> =>
  db
    .selectFrom('attempts')
    .innerJoin('papers', 'papers.id', 'attempts.paperId')
    .select(['courseId', 'submittedAt'])
    .where('childId', '=', childId)
    .where('submittedAt', '<', instant)
    .where('isFirst', '=', 1)
    .where('score', 'is not', null)
    .$narrowType<{ submittedAt: number }>()
    .execute();

/** Newest first. */
export const listSubmissions = (db: Db, childId: string, { courseId, term }: Scope): Promise<Submission[]> =>
  selectSubmitted(db, childId)
    .select(['isFirst', 'state'])
    .select(({ selectFrom }) =>
      selectFrom('trials')
        .select('trials.id')
        .whereRef('trials.id', '=', 'attempts.trialId')
        .where('releasedAt', 'is', null)
        .as('unreleasedTrialId'),
    )
    .where('courseId', '=', courseId)
    .where('submittedAt', '>=', sydneyInstant(term.startsOn))
    .where('submittedAt', '<', endOfSydneyDay(term.endsOn))
    .execute();

/** The papers that had their one chance to count by the end of this term. */
export async function listSpentPapers(db: Db, childId: string, term: TermDays): Promise<Set<string>> {
  const firsts = await db
    .selectFrom('attempts')
    .select('paperId')
    .where('childId', '=', childId)
    .where('submittedAt', '<', endOfSydneyDay(term.endsOn))
    .execute();
  return new Set(firsts.map(({ paperId }) => paperId));
}
