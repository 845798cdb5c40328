import { setImmediate } from 'node:timers/promises';
import type { Child } from '@tracker/core/contract/children';
import { childBody } from '@tracker/core/contract/course';
import type { Db, Row } from '../../platform/db/tables';
import { groupBy } from '../../platform/group-by';
import { mapPaced } from '../../platform/paced';
import { FileRefusal, type RowFault } from '../../platform/spreadsheets/faults';
import { checkEnrolments, EnrolmentRefusal, trackOf, type Enrolment } from '../children/save-children';
import type { CheckedEnrolment } from '../children/store-enrolments';
import { rowChecker, type CheckedRow } from './check-row';
import { lookalikeFaults } from './lookalikes';
import type { Roster } from './read-roster';

type Classes = Row<'classes'>[];
type Enrolled = Child & { classes: Classes };

export interface RosterChange {
  before: Enrolled | undefined;
  after: Enrolled;
  /** The classes in the child's own rows. */
  listed: Classes;
  /** False if the nickname was kept or generated. */
  isNicknameGiven: boolean;
}

export interface RosterOutcome {
  /** One for each of the file's rows, in its order. */
  children: Child[];
  /** One for each child. */
  changes: RosterChange[];
  /** Members of the file's classes whom it does not list. They are left as they are. */
  unlisted: Enrolled[];
  /** What saving it stores. */
  enrolments: CheckedEnrolment[];
}

async function loadEnrolled(db: Db, classes: Classes): Promise<Map<string, Enrolled>> {
  const classById = new Map(classes.map((each) => [each.id, each]));
  // SQLite answers without a turn of the event loop, and each of these reads is long.
  await setImmediate();
  const children = await db
    .selectFrom('children')
    .select(['id', 'firstName', 'nickname', 'yearLevel', 'track'])
    .execute();
  await setImmediate();
  const enrolled = new Map<string, Enrolled>();
  await mapPaced(children, (child) => enrolled.set(child.id, { ...child, classes: [] }));
  await setImmediate();
  const spells = await db
    .selectFrom('memberships')
    .select(['childId', 'classId'])
    .where('leftAt', 'is', null)
    .execute();
  await setImmediate();
  for (const { childId, classId } of spells) {
    const inClass = classById.get(classId);
    if (inClass) enrolled.get(childId)?.classes.push(inClass);
  }
  return enrolled;
}

/** A second row for a child may only add a class. */
function clashWith(earlier: readonly CheckedRow[], row: CheckedRow): string | undefined {
  for (const other of earlier) {
    const also = `Student ID ${row.id} is also in row ${other.row}`;
    if (other.firstName !== row.firstName || other.yearLevel !== row.yearLevel) {
      return `${also}, with another first name or year`;
    }
    if (other.nickname && row.nickname && other.nickname !== row.nickname) return `${also}, with another nickname`;
    if (other.inClass === row.inClass) return `${also}, with the same class`;
  }
  return undefined;
}

async function soundRows(roster: Roster, classes: Classes, faults: RowFault[]): Promise<CheckedRow[]> {
  const check = rowChecker(classes);
  const seen = new Map<string, CheckedRow[]>();
  const sound = await mapPaced(roster.rows, (cells) => {
    const checked = check(cells);
    if (Array.isArray(checked)) {
      faults.push(...checked.map((cause) => ({ row: cells.row, cause })));
      return [];
    }
    const earlier = seen.get(checked.id) ?? [];
    const cause = clashWith(earlier, checked);
    if (cause) faults.push({ row: cells.row, cause });
    else seen.set(checked.id, [...earlier, checked]);
    return cause ? [] : [checked];
  });
  return sound.flat();
}

/** A row moves a child within its class's course. Their classes in other courses stay. */
function enrolmentOf(
  first: CheckedRow,
  rows: CheckedRow[],
  before: Enrolled | undefined,
): Enrolment & { classes: Classes; listed: Classes } {
  const listed = rows.map(({ inClass }) => inClass);
  const kept = (before?.classes ?? []).filter(({ courseId }) => listed.every((each) => each.courseId !== courseId));
  const classes = [...listed, ...kept];
  const { id, firstName, yearLevel } = first;
  return {
    id,
    firstName,
    nickname: rows.find(({ nickname }) => nickname)?.nickname,
    yearLevel,
    track: trackOf(yearLevel, before),
    classIds: classes.map((each) => each.id),
    classes,
    listed,
  };
}

/** What a roster would create and update, by student ID. It only reads. One faulty row refuses the whole roster. */
export async function planRoster(db: Db, roster: Roster): Promise<RosterOutcome> {
  const classes = await db.selectFrom('classes').selectAll().execute();
  const enrolled = await loadEnrolled(db, classes);
  const faults = [...roster.faults];
  const rows = await soundRows(roster, classes, faults);
  const rowsByChild = groupBy(rows, ({ id }) => id);
  const absent = [...enrolled.values()].filter(({ id }) => !rowsByChild.has(id));
  faults.push(...(await lookalikeFaults(rows, enrolled)));

  const firstRows = rows.filter((row) => rowsByChild.get(row.id)?.[0] === row);
  const enrolments = await mapPaced(firstRows, (first) => {
    const own = rowsByChild.get(first.id) ?? [];
    const { row, id } = first;
    const enrolment = enrolmentOf(first, own, enrolled.get(id));
    const tooMany = enrolment.classIds.length > 1 && childBody.shape.classIds.safeParse(enrolment.classIds).error;
    if (tooMany) faults.push({ row, cause: `a child's rows ${tooMany.issues[0]?.message}` });
    return { ...enrolment, row };
  });

  // Checked even when rows are faulty, so that the nicknames' faults are told at the same time.
  const checked = await checkEnrolments(db, enrolments).catch((error: unknown) => {
    if (!(error instanceof EnrolmentRefusal)) throw error;
    for (const { position, refusal } of error.faults) {
      const { message } = refusal.field === 'nickname' ? refusal.about('Nickname') : refusal;
      faults.push({ row: enrolments[position]?.row ?? 0, cause: message });
    }
    return [];
  });
  if (faults.length > 0) throw new FileRefusal(faults);

  const savedById = new Map(checked.map(({ child }) => [child.id, child]));
  const listedClasses = new Set(rows.map(({ inClass }) => inClass));
  return {
    children: rows.flatMap(({ id }) => savedById.get(id) ?? []),
    changes: await mapPaced(checked, ({ child }, position) => ({
      before: enrolled.get(child.id),
      after: { ...child, classes: enrolments[position]?.classes ?? [] },
      listed: enrolments[position]?.listed ?? [],
      isNicknameGiven: Boolean(enrolments[position]?.nickname),
    })),
    unlisted: absent.filter((child) => child.classes.some((each) => listedClasses.has(each))),
    enrolments: checked,
  };
}
