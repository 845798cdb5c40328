import { issueSlipsTo } from '../../../people/children/issue-slip';
import { findById } from '../../../platform/db/find';
import type { Write } from '../../../platform/db/store';
import type { Db, Row } from '../../../platform/db/tables';
import { conflict, invalid } from '../../../platform/http/refusal';
import { digest } from '../../../platform/secrets';
import { byFirstName, classNames, loadClassesOf, membersOf } from '../children/queries';
import type { Slip } from './slip';

/** `first`: children with no link. `codes`: everyone, and links stay. `replace`: everyone, and links do not. */
export type Reach = 'first' | 'codes' | 'replace';
export type Scope = { childId: string } | { classId: string };

export interface Batch {
  name: string;
  className: string;
  children: Row<'children'>[];
  /** Changes whenever one of these children's links does. */
  stamp: string;
}

async function loadScope(db: Db, scope: Scope): Promise<Omit<Batch, 'stamp'>> {
  if ('childId' in scope) {
    const child = await findById(db, 'children', scope.childId);
    return {
      name: child.firstName,
      className: classNames((await loadClassesOf(db, [child.id]))(child.id)),
      children: [child],
    };
  }
  const { id, name } = await findById(db, 'classes', scope.classId);
  const children = await db.selectFrom('children').selectAll().where('id', 'in', membersOf(db, id)).execute();
  return { name, className: name, children: children.sort(byFirstName) };
}

export async function loadBatch(db: Db, scope: Scope): Promise<Batch> {
  const batch = await loadScope(db, scope);
  return { ...batch, stamp: digest(batch.children.map(({ studentTokenHash }) => studentTokenHash).join()) };
}

/** Replacing needs the stamp that was shown with the question, so reloading a printed page cannot void it. */
export async function issueSlips(
  write: Write,
  scope: Scope,
  { reach, stamp, publicUrl }: { reach: Reach; stamp: unknown; publicUrl: string },
): Promise<Slip[]> {
  const batch = await loadBatch(write.db, scope);
  const replace = reach === 'replace';
  if (replace && stamp !== batch.stamp) {
    throw conflict('slips_changed', 'New slips were made a moment ago and still work, so these were not made again.');
  }
  const chosen = batch.children.filter(({ studentTokenHash }) => reach !== 'first' || studentTokenHash === null);
  if (chosen.length === 0)
    throw invalid('These slips have been made and cannot be shown again. If they were not printed, replace them.');
  const slips = await issueSlipsTo(write, chosen, { replace, publicUrl });
  return slips.map((slip) => ({ ...slip, className: batch.className }));
}
