import { counted } from '@tracker/core/rules/counted';
import { listKnownRenames, type KnownRename, type Rename } from '../../../people/roster/renames';
import type { Db } from '../../../platform/db/tables';
import type { Consequences } from '../parts/consequences';

function consequenceOf({ id, was, becomes, parents, attempts }: KnownRename): string {
  const family =
    parents > 0 ? `The ${counted(parents, 'parent')} linked to ${was}` : `Anyone who links with ${was}'s slip`;
  const papers = attempts > 0 ? `${was}'s ${counted(attempts, 'paper')}, and ` : '';
  return `Student ID ${id} is ${was}, and would become ${becomes}. ${family} would see ${papers}all new work under this ID, as ${becomes}'s. If ${becomes} is another child, cancel and use another ID.`;
}

export const renameConsequences = async (db: Db, renames: readonly Rename[]): Promise<Consequences> =>
  (await listKnownRenames(db, renames)).map(consequenceOf);
