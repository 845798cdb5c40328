import type { SelectQueryBuilder } from 'kysely';
import { selectInChunks } from '../../../platform/db/chunks';
import type { Db, Tables } from '../../../platform/db/tables';
import { groupBy } from '../../../platform/group-by';
import { inOrder } from '../parts/words';

export interface Guardian {
  id: string;
  displayName: string;
  email: string;
  linkedAt: number;
}

export const listGuardians = (db: Db, childId: string): Promise<Guardian[]> =>
  db
    .selectFrom('links')
    .innerJoin('parents', 'parents.id', 'links.parentId')
    .select(['id', 'displayName', 'email', 'linkedAt'])
    .where('childId', '=', childId)
    .orderBy('linkedAt')
    .execute();

/** The classes that each of some children is in now. */
export async function loadClassesOf(
  db: Db,
  childIds: string[],
): Promise<(childId: string) => { id: string; name: string }[]> {
  const spells = await selectInChunks(childIds, (ids) =>
    db
      .selectFrom('memberships')
      .innerJoin('classes', 'classes.id', 'memberships.classId')
      .select(['childId', 'classes.id', 'name'])
      .where('childId', 'in', ids)
      .where('leftAt', 'is', null)
      .orderBy('name')
      .execute(),
  );
  const byChild = groupBy(spells, ({ childId }) => childId);
  return (childId) => byChild.get(childId) ?? [];
}

export const classNames = (classes: readonly { name: string }[]): string =>
  classes.map(({ name }) => name).join(', ') || 'No class';

export const membersOf = (db: Db, classId: string): SelectQueryBuilder<Tables, 'memberships', { childId: string }> =>
  db.selectFrom('memberships').select('childId').where('classId', '=', classId).where('leftAt', 'is', null);

export const byFirstName = (a: { firstName: string; id: string }, b: typeof a): number =>
  inOrder(a.firstName, b.firstName) || inOrder(a.id, b.id);
