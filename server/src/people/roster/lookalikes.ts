import type { Child } from '@tracker/core/contract/children';
import { nicknameKey } from '@tracker/core/rules/nickname';
import { mapPaced } from '../../platform/paced';
import type { RowFault } from '../../platform/spreadsheets/faults';
import type { CheckedRow } from './check-row';

type Named = Pick<Child, 'id' | 'firstName'> & { row?: number };

/**
 * Shared by ids that differ only in zeros or case, under the same first name. Excel drops an id's leading zeros
 * when it opens a CSV file, which would enrol every child a second time.
 */
const keyOf = ({ id, firstName }: Named): string =>
  `${id.toLowerCase().replace(/^0+|\.0$/g, '')} ${nicknameKey(firstName)}`;

export function lookalikeOf(child: Named, others: readonly Named[]): Named | undefined {
  const key = keyOf(child);
  return others.find((other) => keyOf(other) === key);
}

/** The new ids that look like an enrolled child's or an earlier row's. */
export async function lookalikeFaults(
  rows: readonly CheckedRow[],
  enrolled: ReadonlyMap<string, Named>,
): Promise<RowFault[]> {
  const newcomers = rows.filter(({ id }) => !enrolled.has(id));
  if (newcomers.length === 0) return [];
  const settled: Named[] = [...enrolled.values(), ...rows.filter(({ id }) => enrolled.has(id))];
  const known = new Map(await mapPaced(settled, (child) => [keyOf(child), child] as const));
  const faults = await mapPaced(newcomers, (child) => {
    const key = keyOf(child);
    const twin = known.get(key) ?? child;
    known.set(key, twin);
    if (twin.id === child.id) return [];
    const likeness = `Student ID ${child.id} looks like ${twin.id}${twin.row ? ` in row ${twin.row}` : ''}`;
    const remedy = twin.row ? 'Give each child one ID' : `Type it as ${twin.id}`;
    return { row: child.row, cause: `${likeness}, who has the same first name. ${remedy}` };
  });
  return faults.flat();
}
