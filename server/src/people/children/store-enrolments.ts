import type { Child } from '@tracker/core/contract/children';
import { chunks } from '../../platform/db/chunks';
import { inSteps } from '../../platform/db/in-steps';
import type { Write } from '../../platform/db/store';
import type { Db, Row } from '../../platform/db/tables';
import { upsert } from '../../platform/db/upsert';
import type { Services } from '../../platform/services';
import { restampMembers } from './restamp-members';

/** Few enough that an answer waiting its turn is not delayed. */
export const CHILDREN_PER_WRITE = 500;

/** A child who has passed every check, with what is stored of their classes. */
export interface CheckedEnrolment {
  child: Child;
  classIds: string[];
  spells: Row<'memberships'>[];
  isNew: boolean;
  isChanged: boolean;
}

/** It may wait in `enrolmentParts` as JSON, so a change to its shape needs a migration. */
interface Change extends Pick<CheckedEnrolment, 'child' | 'isNew'> {
  /** Only those that begin or end. */
  spells: Row<'memberships'>[];
}

function changeOf({ child, classIds, spells, isNew }: CheckedEnrolment, now: number): Change {
  const current = spells.filter(({ leftAt }) => leftAt === null);
  const left = current.filter(({ classId }) => !classIds.includes(classId)).map((spell) => ({ ...spell, leftAt: now }));
  const joined = [...new Set(classIds)]
    .filter((classId) => current.every((spell) => spell.classId !== classId))
    .map((classId) => {
      // A spell that `finishClass` let run to the term's end is taken up again, so that no two overlap.
      const lingering = spells.find((spell) => spell.classId === classId && (spell.leftAt ?? now) > now);
      return { childId: child.id, classId, joinedAt: lingering?.joinedAt ?? now, leftAt: null };
    });
  return { child, isNew, spells: [...left, ...joined] };
}

async function applyChanges(write: Write, changes: readonly Change[]): Promise<void> {
  const rows = changes.map(({ child }) => ({ ...child, studentTokenHash: null }));
  await upsert(write.db, 'children', rows, { updated: ['firstName', 'nickname', 'yearLevel', 'track'] });
  await upsert(
    write.db,
    'memberships',
    changes.flatMap(({ spells }) => spells),
  );
  await restampMembers(
    write,
    rows.map(({ id }) => id),
  );
  for (const { child, isNew } of changes) if (!isNew) write.changed.add(`child/${child.id}`);
}

const findPart = (db: Db): Promise<Row<'enrolmentParts'> | undefined> =>
  db.selectFrom('enrolmentParts').selectAll().orderBy('position').limit(1).executeTakeFirst();

/** A child who has been erased since the check stays erased, and a class that has been retired or removed takes no one. */
async function applyPart(write: Write, part: Row<'enrolmentParts'>): Promise<void> {
  const { db } = write;
  const changes: Change[] = JSON.parse(part.changes);
  const ids = changes.map(({ child }) => child.id);
  const idsOf = (rows: { id: string }[]): Set<string> => new Set(rows.map(({ id }) => id));
  const stored = idsOf(await db.selectFrom('children').select('id').where('id', 'in', ids).execute());
  const running = idsOf(await db.selectFrom('classes').select('id').where('retiredAt', 'is', null).execute());
  await applyChanges(
    write,
    changes
      .filter(({ child, isNew }) => isNew || stored.has(child.id))
      .map((change) => ({ ...change, spells: change.spells.filter(({ classId }) => running.has(classId)) })),
  );
  await db.deleteFrom('enrolmentParts').where('position', '=', part.position).execute();
}

/**
 * No child or class may have changed since the check, and no part may be waiting. The first few hundred changes are made in
 * this write. The rest are recorded with it, for `finishEnrolments` on any server.
 */
export async function storeEnrolments(write: Write, enrolments: readonly CheckedEnrolment[]): Promise<void> {
  const changes = enrolments.filter(({ isChanged }) => isChanged).map((each) => changeOf(each, write.now));
  const [first = [], ...later] = chunks(changes, CHILDREN_PER_WRITE);
  await applyChanges(write, first);
  await upsert(
    write.db,
    'enrolmentParts',
    later.map((part, position) => ({ position, changes: JSON.stringify(part) })),
  );
}

export const finishEnrolments = ({ store }: Pick<Services, 'store'>): Promise<void> =>
  inSteps(store, findPart, applyPart);

/** For a write that is about to check children against what is stored. */
export async function finishEnrolmentsNow(write: Write): Promise<void> {
  for (let part = await findPart(write.db); part; part = await findPart(write.db)) await applyPart(write, part);
}
