import { notFound, type Refusal } from '../http/refusal';
import type { Db, Tables } from './tables';

const NOUNS = {
  terms: 'term',
  courses: 'course',
  classes: 'class',
  children: 'child',
  papers: 'paper',
  images: 'image',
  trials: 'trial',
  assignments: 'assignment',
  attempts: 'attempt',
  staff: 'member of staff',
  deletionRequests: 'deletion request',
} as const;

export const missing = (table: keyof typeof NOUNS, id: string): Refusal => notFound(`${NOUNS[table]} "${id}"`);

/** For the course, which may see everything. A parent's lookups go through `people/access.ts`. */
export async function findById<Name extends keyof typeof NOUNS>(
  db: Db,
  table: Name,
  id: string,
): Promise<Tables[Name]> {
  const row = await db
    .selectFrom(table as 'courses')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (!row) throw missing(table, id);
  return row as Tables[Name];
}
