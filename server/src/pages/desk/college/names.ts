import { conflict } from '../../../platform/http/refusal';
import { isSameName } from '../parts/words';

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
