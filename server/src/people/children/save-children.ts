import type { Child } from '@tracker/core/contract/children';
import type { Track, YearLevel } from '@tracker/core/contract/common';
import type { ChildBody } from '@tracker/core/contract/course';
import { selectInChunks } from '../../platform/db/chunks';
import type { Write } from '../../platform/db/store';
import type { Row } from '../../platform/db/tables';
import { upsert } from '../../platform/db/upsert';
import { groupBy } from '../../platform/group-by';
import { conflict, notFound, Refusal } from '../../platform/http/refusal';
import { chooseNicknames } from './nicknames';
import { restampMembers } from './restamp-members';

export type Enrolment = ChildBody & { id: string };
type Spells = Map<string, Row<'memberships'>[]>;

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

async function saveMemberships({ db, now }: Write, children: readonly Enrolment[], spells: Spells): Promise<void> {
  const joined: Row<'memberships'>[] = [];
  const left: Row<'memberships'>[] = [];
  for (const { id, classIds } of children) {
    const own = spells.get(id) ?? [];
    const current = own.filter(({ leftAt }) => leftAt === null);
    left.push(...current.filter(({ classId }) => !classIds.includes(classId)));
    for (const classId of new Set(classIds)) {
      if (current.some((spell) => spell.classId === classId)) continue;
      // A spell that `finishClass` let run to the term's end is taken up again, so that no two overlap.
      const lingering = own.find((spell) => spell.classId === classId && (spell.leftAt ?? now) > now);
      joined.push({ childId: id, classId, joinedAt: lingering?.joinedAt ?? now, leftAt: null });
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

/** Creates or updates children with distinct ids, all or none. Each leaves any class that is not listed. */
export async function saveChildren(write: Write, children: readonly Enrolment[]): Promise<Child[]> {
  const { db } = write;
  const ids = children.map(({ id }) => id);
  const classes = new Map((await db.selectFrom('classes').selectAll().execute()).map((each) => [each.id, each]));
  const stored = await selectInChunks(ids, (chunk) =>
    db.selectFrom('children').select(['id', 'nickname', 'formerNickname']).where('id', 'in', chunk).execute(),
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
    children.map((child) => ({
      ...child,
      stored: storedById.get(child.id),
      classIds: [...child.classIds, ...(spells.get(child.id) ?? []).map(({ classId }) => classId)],
    })),
  );

  const saved: Child[] = [];
  const faults: { position: number; refusal: Refusal }[] = [];
  children.forEach(({ id, firstName, yearLevel, track, classIds }, position) => {
    const nickname = classFault(classIds, classes) ?? nicknames[position] ?? '';
    if (nickname instanceof Refusal) faults.push({ position, refusal: nickname });
    else saved.push({ id, firstName, nickname, yearLevel, track });
  });
  const [firstFault, ...otherFaults] = faults;
  if (firstFault) throw new EnrolmentRefusal([firstFault, ...otherFaults]);

  const rows = saved.map((child) => ({ ...child, studentTokenHash: null }));
  await upsert(db, 'children', rows, { updated: ['firstName', 'nickname', 'yearLevel', 'track'] });
  await saveMemberships(write, children, spells);
  await restampMembers(write, ids);
  for (const { id } of stored) write.changed.add(`child/${id}`);
  return saved;
}
