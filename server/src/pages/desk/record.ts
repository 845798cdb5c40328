import { sql } from 'kysely';
import type { DeedKind } from '../../platform/db/tables';
import { selectField } from '../../platform/html/fields';
import { formState } from '../../platform/html/form';
import type { Content } from '../../platform/html/html';
import type { Routes } from '../../platform/http/routes';
import { addPage } from './parts/layout';
import { card, emptyCard, filterForm, link, paged, ROWS_PER_PAGE, table } from './parts/pieces';
import { instantText, optionsOf } from './parts/words';

const DEEDS: Record<DeedKind, string> = {
  marked: 'Marked writing',
  corrected_key: 'Corrected a key',
  released: 'Released a trial',
  unlinked: 'Unlinked a parent',
  erased_child: 'Erased a child',
  erased_parent: "Erased a parent's account",
};

const isDeedKind = (kind = ''): kind is DeedKind => Object.hasOwn(DEEDS, kind);

interface Named {
  kind: DeedKind;
  what: string;
  childId: string | null;
  firstName: string | null;
  email: string | null;
}

function details({ kind, what, childId, firstName, email }: Named): Content {
  const child = childId ? link(`/desk/children/${childId}`, `${firstName} (${childId})`) : 'a child since erased';
  if (kind === 'marked') return [`${what}, for `, child];
  if (kind === 'unlinked') return [`${email ?? 'An account since erased'}, from `, child];
  return what || 'No name is kept';
}

export const recordPage: Routes = (app, { store: { db } }) =>
  addPage(app, '/desk/record', async ({ query }) => {
    const { kind } = query;
    const found = isDeedKind(kind) ? db.selectFrom('deeds').where('kind', '=', kind) : db.selectFrom('deeds');
    const { total } = await found.select(sql<number>`count(*)`.as('total')).executeTakeFirstOrThrow();
    const { offset, pager } = paged(total, query);
    const deeds = await db
      .selectFrom('deeds')
      .leftJoin('children', 'children.id', 'deeds.childId')
      .leftJoin('parents', 'parents.id', 'deeds.parentId')
      .select(['at', 'doer', 'kind', 'what', 'childId', 'firstName', 'email'])
      .where('deeds.id', 'in', found.select('id').orderBy('id', 'desc').limit(ROWS_PER_PAGE).offset(offset))
      .orderBy('deeds.id', 'desc')
      .execute();
    const list = table(deeds, {
      When: ({ at }) => instantText(at),
      Who: ({ doer }) => doer,
      Did: (deed) => DEEDS[deed.kind],
      Details: details,
    });
    return {
      title: 'Record',
      section: 'Record',
      lead: 'Who marked, corrected a key, released a trial, unlinked or erased. The latest is first.',
      body: [
        filterForm(selectField({ name: 'kind', label: 'Did', blank: 'Anything' }, optionsOf(DEEDS), formState(query))),
        total > 0 ? card(undefined, list) : emptyCard('Nothing is recorded yet.'),
        pager,
      ],
    };
  });
