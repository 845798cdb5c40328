import { assignmentTimes } from '@tracker/core/rules/assignment-window';
import { mondayOf } from '@tracker/core/rules/days';
import { sydneyDay } from '@tracker/core/rules/sydney';
import { selectField } from '../../../platform/html/fields';
import { formState } from '../../../platform/html/form';
import type { Routes } from '../../../platform/http/routes';
import { classOptions, listClasses } from '../college/queries';
import { addPage } from '../parts/layout';
import { badge, button, card, emptyCard, filterForm, link, paged, ROWS_PER_PAGE, table } from '../parts/pieces';
import { dayText, KINDS, WORK_TYPES } from '../parts/words';

export const homeworkListPage: Routes = (app, { store: { db }, clock }) =>
  addPage(app, '/desk/homework', async ({ query }) => {
    const isPast = query.due === 'past';
    const today = sydneyDay(clock());
    const found = db
      .selectFrom('assignments')
      .innerJoin('papers', 'papers.id', 'assignments.paperId')
      .where((eb) => {
        // A challenge is due on Sunday, whichever day of its week the course API stored.
        const isAhead = eb('dueDate', '>=', today).or(
          eb('kind', '=', 'challenge').and('dueDate', '>=', mondayOf(today)),
        );
        return isPast ? eb.not(isAhead) : isAhead;
      })
      .$if(Boolean(query.class), (all) => all.where('classId', '=', query.class ?? ''));
    const { total } = await found.select(({ fn }) => fn.countAll<number>().as('total')).executeTakeFirstOrThrow();
    const { offset, pager } = paged(total, query);
    const items = await found
      .innerJoin('classes', 'classes.id', 'assignments.classId')
      .select(['assignments.id', 'dueDate', 'opensAt', 'closesAt', 'type', 'title', 'kind', 'classes.name'])
      .orderBy('dueDate', isPast ? 'desc' : 'asc')
      .orderBy('classes.name')
      .orderBy('assignments.id')
      .limit(ROWS_PER_PAGE)
      .offset(offset)
      .execute();

    const form = formState(query);
    const list = table(items, {
      Paper: ({ id, title }) => link(`/desk/homework/${id}`, title),
      Class: ({ name }) => name,
      Due: (item) => dayText(assignmentTimes(item).dueDate),
      Kind: ({ kind }) => KINDS[kind],
      'Set as': ({ type }) => badge(WORK_TYPES[type], type === 'new' ? 'info' : 'warning'),
    });
    return {
      title: 'Homework',
      section: 'Homework',
      lead: 'Every paper that is set for a class, the weekly challenge included.',
      actions: button(`/desk/set-homework?${new URLSearchParams({ class: query.class ?? '' })}`, 'Set homework'),
      body: [
        filterForm(
          selectField(
            { name: 'class', label: 'Class', blank: 'All classes' },
            classOptions(await listClasses(db)),
            form,
          ),
          selectField(
            { name: 'due', label: 'Due', blank: 'Today or later' },
            [{ value: 'past', label: 'Before today' }],
            form,
          ),
        ),
        total > 0
          ? card(undefined, list)
          : emptyCard(isPast ? 'Nothing was due before today.' : 'Nothing is due. Set a paper for a class.'),
        pager,
      ],
    };
  });
