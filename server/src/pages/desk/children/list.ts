import { field, selectField } from '../../../platform/html/fields';
import { formState } from '../../../platform/html/form';
import type { Routes } from '../../../platform/http/routes';
import { classOptions, listClasses } from '../college/queries';
import { addPage } from '../parts/layout';
import { badge, button, card, emptyCard, filterForm, link, pageOf, table } from '../parts/pieces';
import { childCount, searchFor } from '../parts/words';
import { byFirstName, classNames, loadClassesOf, membersOf } from './queries';
import { replacedNicknamesNote } from './replaced-nicknames';

export const childListPage: Routes = (app, { store: { db } }) =>
  addPage(app, '/desk/children', async ({ query }) => {
    const inClass = await db
      .selectFrom('children')
      .select(({ selectFrom, fn }) => [
        'id',
        'firstName',
        'nickname',
        'yearLevel',
        selectFrom('links')
          .select(fn.countAll<number>().as('count'))
          .whereRef('childId', '=', 'children.id')
          .as('parents'),
      ])
      .$if(Boolean(query.class), (children) => children.where('id', 'in', membersOf(db, query.class ?? '')))
      .execute();
    // Searched here, because neither engine matches "zoe" to "Zoë".
    const matches = searchFor(query.search);
    const found = inClass
      .filter((child) => matches(child.firstName, child.nickname, child.id) && !(query.parents && child.parents))
      .sort(byFirstName);
    const { items, pager } = pageOf(found, query);
    const classesOf = await loadClassesOf(
      db,
      items.map(({ id }) => id),
    );

    const form = formState(query);
    const filters = filterForm(
      field({ name: 'search', label: 'Name or ID', type: 'search' }, form),
      selectField({ name: 'class', label: 'Class', blank: 'All classes' }, classOptions(await listClasses(db)), form),
      selectField(
        { name: 'parents', label: 'Parents', blank: 'Linked or not' },
        [{ value: 'none', label: 'None linked' }],
        form,
      ),
    );
    const list = table(items, {
      'First name': ({ id, firstName }) => link(`/desk/children/${id}`, firstName),
      'Student ID': ({ id }) => id,
      Nickname: ({ nickname }) => nickname,
      Year: ({ yearLevel }) => yearLevel,
      Class: ({ id }) => classNames(classesOf(id)),
      Parents: ({ parents }) => (parents ? badge(`${parents} linked`, 'success') : badge('None', 'neutral')),
    });
    const isEmptyCollege = inClass.length === 0 && !query.class;
    return {
      title: 'Children',
      section: 'Children',
      lead: !isEmptyCollege && childCount(found.length),
      actions: [button('/desk/roster', 'Upload a roster'), button('/desk/add-child', 'Add a child', 'secondary')],
      body: isEmptyCollege
        ? emptyCard('No children yet. Upload your roster to add them all at once.')
        : [
            await replacedNicknamesNote(db),
            filters,
            found.length > 0 ? card(undefined, list) : emptyCard('No child matches.'),
            pager,
          ],
    };
  });
