import type { TermBody } from '@tracker/core/contract/course';
import { endOfSydneyDay } from '@tracker/core/rules/sydney';
import { isUnchanged } from '../../platform/db/is-unchanged';
import type { Write } from '../../platform/db/store';
import { upsert } from '../../platform/db/upsert';
import { conflict } from '../../platform/http/refusal';
import { restampAllWork } from './restamp-work';

export async function saveTerm(write: Write, id: string, term: TermBody): Promise<void> {
  const { db } = write;
  const stored = await db.selectFrom('terms').selectAll().where('id', '=', id).executeTakeFirst();
  if (isUnchanged(stored, term)) return;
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
  if (stored) {
    // Children who finished a class during the term are recorded as leaving at its end, which keeps their last board.
    await db
      .updateTable('memberships')
      .set({ leftAt: endOfSydneyDay(term.endsOn) })
      .where('leftAt', '=', endOfSydneyDay(stored.endsOn))
      .execute();
  }
  await restampAllWork(write);
}
