import { nicknameKey } from '@tracker/core/rules/nickname';
import { selectInChunks } from '../../platform/db/chunks';
import type { Db } from '../../platform/db/tables';
import { conflict } from '../../platform/http/refusal';
import type { RosterChange } from './plan-roster';

export interface Rename {
  id: string;
  was: string;
  becomes: string;
}

/** With what would pass to the new name. */
export type KnownRename = Rename & { parents: number; attempts: number };

const RENAMES_IN_MESSAGE = 20;

const lettersOf = (name: string): string => nicknameKey(name).replace(/[^\p{L}\p{N}]/gu, '');

export const renamesIn = (changes: readonly RosterChange[]): Rename[] =>
  changes.flatMap(({ before, after }) =>
    before ? { id: after.id, was: before.firstName, becomes: after.firstName } : [],
  );

/**
 * The renames that may put one child in another's place: more than case, accents or punctuation changes, and the ID
 * already has a parent, a paper, or a slip that a family may hold.
 */
export async function listKnownRenames(db: Db, renames: readonly Rename[]): Promise<KnownRename[]> {
  const changed = renames.filter(({ was, becomes }) => was !== becomes && lettersOf(was) !== lettersOf(becomes));
  const rows = await selectInChunks(
    changed.map(({ id }) => id),
    (ids) =>
      db
        .selectFrom('children')
        .select(['id', 'studentTokenHash'])
        .select(({ selectFrom, fn }) => {
          const count = fn.countAll<number>().as('count');
          return [
            selectFrom('links').select(count).whereRef('childId', '=', 'children.id').as('parents'),
            selectFrom('attempts').select(count).whereRef('childId', '=', 'children.id').as('attempts'),
            selectFrom('linkCodes').select(count).whereRef('childId', '=', 'children.id').as('codes'),
          ];
        })
        .where('id', 'in', ids)
        .execute(),
  );
  const byId = new Map(rows.map((row) => [row.id, row]));
  return changed.flatMap((rename) => {
    const { parents, attempts, codes, studentTokenHash } = byId.get(rename.id) ?? {};
    const isKnown = parents || attempts || codes || studentTokenHash;
    return isKnown ? { ...rename, parents: parents ?? 0, attempts: attempts ?? 0 } : [];
  });
}

/** "Sam" and "Samuel". */
function isLongerOrShorter({ was, becomes }: Rename): boolean {
  const [a, b] = [lettersOf(was), lettersOf(becomes)];
  return a.startsWith(b) || b.startsWith(a);
}

/** A program has no preview to read, so it is stopped only where a parent would be shown a plainly different name. */
export async function assertRenamesMeant(
  db: Db,
  renames: readonly Rename[],
  meantIds: readonly string[],
): Promise<void> {
  const unmeant = (await listKnownRenames(db, renames)).filter(
    (rename) => rename.parents > 0 && !isLongerOrShorter(rename) && !meantIds.includes(rename.id),
  );
  if (unmeant.length === 0) return;
  const unshown = unmeant.length - RENAMES_IN_MESSAGE;
  const lines = [
    'Nothing was saved.',
    ...unmeant
      .slice(0, RENAMES_IN_MESSAGE)
      .map(
        ({ id, was, becomes }) => `Student ID ${id} is ${was}, who has a parent linked, but the file has ${becomes}.`,
      ),
    ...(unshown > 0 ? [`And ${unshown} more.`] : []),
    'Give another child an ID of their own. If it is the same child, list the ID in "rename".',
  ];
  throw conflict('child_renamed', lines.join('\n'));
}
