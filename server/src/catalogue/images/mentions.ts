import { sql } from 'kysely';
import type { Db } from '../../platform/db/tables';
import type { VersionOf } from '../papers/queries';

/** Every stored text that may show an image, or this one. It is a quick search, and may find more than are shown. */
export function listMentions(db: Db, id = ''): Promise<(VersionOf & { text: string })[]> {
  const words = sql<string>`"stemMd" || ' ' || choices || ' ' || "explanationMd"`;
  const pattern = `%![%${id}%`;
  return db
    .selectFrom('questions')
    .select(['paperId', 'version', words.as('text')])
    .where(words, 'like', pattern)
    .unionAll(
      db
        .selectFrom('paperVersions')
        .select(['paperId', 'version', 'passages as text'])
        .where('passages', 'like', pattern),
    )
    .execute();
}
