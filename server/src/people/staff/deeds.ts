import type { Write } from '../../platform/db/store';
import type { DeedKind } from '../../platform/db/tables';
import type { Staff } from './staff-member';

export type Doer = Pick<Staff, 'id' | 'name'>;

export const COURSE_API: Doer = { id: null, name: 'Course API' };

export interface Deed {
  kind: DeedKind;
  /** What it was done to, such as a paper's title. It outlasts an erasure, so it never names a child or a parent. */
  what?: string;
  /** These two are named on the record's page for as long as they are stored, and no longer. */
  childId?: string;
  parentId?: string;
}

/** Adds to the office's record of who did what. Inside the deed's own write, so that neither stands without the other. */
export async function recordDeed({ db, now }: Write, doer: Doer, deed: Deed): Promise<void> {
  const { kind, what = '', childId = null, parentId = null } = deed;
  const last = await db.selectFrom('deeds').select('id').orderBy('id', 'desc').limit(1).executeTakeFirst();
  await db
    .insertInto('deeds')
    .values({ id: (last?.id ?? 0) + 1, at: now, doer: doer.name, kind, what, childId, parentId })
    .execute();
}
