import type { Child } from '@tracker/core/contract/children';
import type { Track, YearLevel } from '@tracker/core/contract/common';
import type { ChildBody } from '@tracker/core/contract/course';
import { selectInChunks } from '../../platform/db/chunks';
import { isUnchanged } from '../../platform/db/is-unchanged';
import type { Write } from '../../platform/db/store';
import type { Db, Row } from '../../platform/db/tables';
import { upsert } from '../../platform/db/upsert';
import { groupBy } from '../../platform/group-by';
import { conflict, notFound, Refusal } from '../../platform/http/refusal';
import { mapPaced } from '../../platform/paced';
import { chooseNicknames } from './nicknames';
import { restampMembers } from './restamp-members';

export type Enrolment = ChildBody & { id: string };

/** A child who has passed every check, with what is stored of their classes. */
export interface CheckedEnrolment {
  child: Child;
  classIds: string[];
  spells: Row<'memberships'>[];
  isNew: boolean;
  isChanged: boolean;
}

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

async function saveMemberships({ db, now }: Write, enrolments: readonly CheckedEnrolment[]): Promise<void> {
  const joined: Row<'memberships'>[] = [];
  const left: Row<'memberships'>[] = [];
  for (const { child, classIds, spells: own } of enrolments) {
    const current = own.filter(({ leftAt }) => leftAt === null);
    left.push(...current.filter(({ classId }) => !classIds.includes(classId)));
    for (const classId of new Set(classIds)) {
      if (current.some((spell) => spell.classId === classId)) continue;
      // A spell that `finishClass` let run to the term's end is taken up again, so that no two overlap.
      const lingering = own.find((spell) => spell.classId === classId && (spell.leftAt ?? now) > now);
      joined.push({ childId: child.id, classId, joinedAt: lingering?.joinedAt ?? now, leftAt: null });
    }
  }
  const rows = [...left.map((spell) => ({ ...spell, leftAt: now })), ...joined];
  await upsert(db, 'memberships', rows);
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

/** No child or class may have changed since the check. Each child leaves any class that is not listed. */
export async function storeEnrolments(write: Write, enrolments: readonly CheckedEnrolment[]): Promise<void> {
  const changed = enrolments.filter(({ isChanged }) => isChanged);
  const rows = changed.map(({ child }) => ({ ...child, studentTokenHash: null }));
  await upsert(write.db, 'children', rows, { updated: ['firstName', 'nickname', 'yearLevel', 'track'] });
  await saveMemberships(write, changed);
  await restampMembers(
    write,
    rows.map(({ id }) => id),
  );
  for (const { child, isNew } of changed) if (!isNew) write.changed.add(`child/${child.id}`);
}

/** Creates or updates children with distinct ids, all or none. */
export async function saveChildren(write: Write, children: readonly Enrolment[]): Promise<void> {
  await storeEnrolments(write, await checkEnrolments(write.db, children));
}
