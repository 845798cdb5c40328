import type { Db } from '../../../platform/db/tables';
import { conflict } from '../../../platform/http/refusal';
import { isSameName } from '../parts/words';
import { isRunning, listClasses } from './queries';

/**
 * The desk tells records apart by name, as a roster does, so it gives no name twice. That also makes a form
 * that is sent twice harmless. A name that the course API doubled may stay.
 */
export function assertNameFree(
  { field, name, was }: { field: string; name: string; was: string | undefined },
  taken: readonly string[],
  advice: string,
): void {
  if (was !== undefined && isSameName(was, name)) return;
  if (taken.some((other) => isSameName(other, name))) throw conflict('name_taken', advice).about(field);
}

/** A retired class gives up its name, so that next year's can have it. */
export async function assertClassNameFree(db: Db, id: string, name: string, was?: string): Promise<void> {
  const taken = (await listClasses(db)).filter((each) => each.id !== id && isRunning(each)).map((each) => each.name);
  assertNameFree(
    { field: 'name', name, was },
    taken,
    'Another class has this name, so a roster could not tell them apart.',
  );
}
