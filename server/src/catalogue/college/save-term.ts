import type { TermBody } from '@tracker/core/contract/course';
import { isUnchanged } from '../../platform/db/is-unchanged';
import type { Write } from '../../platform/db/store';
import { upsert } from '../../platform/db/upsert';
import { conflict } from '../../platform/http/refusal';
import { restampAllWork } from './restamp-work';

export async function saveTerm(write: Write, id: string, term: TermBody): Promise<void> {
  const { db } = write;
  if (isUnchanged(await db.selectFrom('terms').selectAll().where('id', '=', id).executeTakeFirst(), term)) return;
  const other = await db
    .selectFrom('terms')
    .selectAll()
    .where('id', '!=', id)
    .where('startsOn', '<=', term.endsOn)
    .where('endsOn', '>=', term.startsOn)
    .executeTakeFirst();
  if (other)
    throw conflict('terms_overlap', `These days overlap ${other.label} (${other.startsOn} to ${other.endsOn})`);
  await upsert(db, 'terms', [{ id, ...term }]);
  await restampAllWork(write);
}
