import { sydneyDay } from '@tracker/core/rules/sydney';
import type { Db, Row } from '../../../platform/db/tables';
import type { Option } from '../../../platform/html/fields';
import { dayText, inOrder } from '../parts/words';

export type ClassInCourse = Row<'classes'> & { courseName: string };

export const listCourses = async (db: Db): Promise<Row<'courses'>[]> =>
  (await db.selectFrom('courses').selectAll().execute()).sort((a, b) => inOrder(a.name, b.name));

export async function listClasses(db: Db): Promise<ClassInCourse[]> {
  const classes = await db
    .selectFrom('classes')
    .innerJoin('courses', 'courses.id', 'classes.courseId')
    .selectAll('classes')
    .select('courses.name as courseName')
    .execute();
  return classes.sort((a, b) => inOrder(a.courseName, b.courseName) || inOrder(a.name, b.name));
}

export const courseOptions = (courses: readonly Row<'courses'>[]): Option[] =>
  courses.map(({ id, name }) => ({ value: id, label: name }));

export const isRunning = ({ retiredAt }: Row<'classes'>): boolean => !retiredAt;

const optionOf = ({ id, name, courseName, retiredAt }: ClassInCourse): Option => ({
  value: id,
  label: `${name} · ${courseName}${retiredAt ? ` · retired ${dayText(sydneyDay(retiredAt))}` : ''}`,
});

/** For new work and children, which a retired class does not take. */
export const classOptions = (classes: readonly ClassInCourse[]): Option[] => classes.filter(isRunning).map(optionOf);

/** For looking back. Retired classes come last. */
export const everyClassOptions = (classes: readonly ClassInCourse[]): Option[] => [
  ...classOptions(classes),
  ...classes.filter((each) => !isRunning(each)).map(optionOf),
];

export interface Headcount {
  children: number;
  withLink: number;
  withParent: number;
}

/** Each class's present members, by its id. */
export async function countMembers(db: Db): Promise<(classId: string) => Headcount> {
  const rows = await db
    .selectFrom('memberships')
    .innerJoin('children', 'children.id', 'memberships.childId')
    .select(({ fn, exists, selectFrom }) => [
      'classId',
      fn.countAll<number>().as('children'),
      fn.count<number>('studentTokenHash').as('withLink'),
      fn
        .countAll<number>()
        .filterWhere(exists(selectFrom('links').select('parentId').whereRef('links.childId', '=', 'children.id')))
        .as('withParent'),
    ])
    .where('leftAt', 'is', null)
    .groupBy('classId')
    .execute();
  const byClass = new Map(rows.map((row) => [row.classId, row]));
  return (classId) => byClass.get(classId) ?? { children: 0, withLink: 0, withParent: 0 };
}
