import type { Child } from '@tracker/core/contract/children';
import type { Track, YearLevel } from '@tracker/core/contract/common';
import type { ChildBody } from '@tracker/core/contract/course';
import { selectInChunks } from '../../platform/db/chunks';
import { isUnchanged } from '../../platform/db/is-unchanged';
import type { Write } from '../../platform/db/store';
import type { Db, Row } from '../../platform/db/tables';
import { groupBy } from '../../platform/group-by';
import { conflict, notFound, Refusal } from '../../platform/http/refusal';
import { mapPaced } from '../../platform/paced';
import { chooseNicknames } from './nicknames';
import { CHILDREN_PER_WRITE, finishEnrolmentsNow, storeEnrolments, type CheckedEnrolment } from './store-enrolments';

export type Enrolment = ChildBody & { id: string };

/** Where only the year is given, the track follows it, unless the child already has that year. */
export function trackOf(yearLevel: YearLevel, stored: Pick<Child, 'yearLevel' | 'track'> | undefined): Track {
  if (stored?.yearLevel === yearLevel) return stored.track;
  return yearLevel <= 4 ? 'oc' : 'selective';
}

/** Every faulty child of one save, by position; the message is the first one's. */
export class EnrolmentRefusal extends Refusal {
  constructor(readonly faults: [{ position: number; refusal: Refusal }, ...{ position: number; refusal: Refusal }[]]) {
    const { status, code, reason, field } = faults[0].refusal;
    super(status, code, reason, undefined, field);
  }
}

function classFault(classIds: readonly string[], classes: ReadonlyMap<string, Row<'classes'>>): Refusal | undefined {
  const unknown = classIds.find((id) => !classes.has(id));
  if (unknown) return notFound(`class "${unknown}"`);
  const retired = classIds.map((id) => classes.get(id)).find((each) => each?.retiredAt);
  return retired && conflict('class_retired', `The class "${retired.name}" is retired`).about('classIds');
}

/** Checks children with distinct ids, and gives each a nickname. It only reads. */
export async function checkEnrolments(db: Db, children: readonly Enrolment[]): Promise<CheckedEnrolment[]> {
  const ids = children.map(({ id }) => id);
  const classes = new Map((await db.selectFrom('classes').selectAll().execute()).map((each) => [each.id, each]));
  const stored = await selectInChunks(ids, (chunk) =>
    db
      .selectFrom('children')
      .select(['id', 'firstName', 'nickname', 'yearLevel', 'track', 'formerNickname'])
      .where('id', 'in', chunk)
      .execute(),
  );
  const storedById = new Map(stored.map((child) => [child.id, child]));
  const spells = groupBy(
    await selectInChunks(ids, (chunk) =>
      db.selectFrom('memberships').selectAll().where('childId', 'in', chunk).execute(),
    ),
    ({ childId }) => childId,
  );
  const nicknames = await chooseNicknames(
    db,
    await mapPaced(children, (child) => ({
      ...child,
      stored: storedById.get(child.id),
      classIds: [...child.classIds, ...(spells.get(child.id) ?? []).map(({ classId }) => classId)],
    })),
  );

  const checked: CheckedEnrolment[] = [];
  const faults: { position: number; refusal: Refusal }[] = [];
  await mapPaced(children, ({ id, firstName, yearLevel, track, classIds }, position) => {
    const nickname = classFault(classIds, classes) ?? nicknames[position] ?? '';
    if (nickname instanceof Refusal) return void faults.push({ position, refusal: nickname });
    const child = { id, firstName, nickname, yearLevel, track };
    const own = spells.get(id) ?? [];
    const current = own.flatMap(({ classId, leftAt }) => (leftAt === null ? classId : []));
    const keepsClasses =
      current.every((each) => classIds.includes(each)) && classIds.every((each) => current.includes(each));
    const isChanged = !keepsClasses || !isUnchanged<Child>(storedById.get(id), child);
    checked.push({ child, classIds, spells: own, isNew: !storedById.has(id), isChanged });
  });
  const [firstFault, ...otherFaults] = faults;
  if (firstFault) throw new EnrolmentRefusal([firstFault, ...otherFaults]);
  return checked;
}

/** Creates or updates children with distinct ids, all or none. Each leaves any class that is not listed. */
export async function saveChildren(write: Write, children: readonly Enrolment[]): Promise<void> {
  await finishEnrolmentsNow(write);
  await storeEnrolments(write, await checkEnrolments(write.db, children));
  if (children.length > CHILDREN_PER_WRITE) await finishEnrolmentsNow(write);
}
