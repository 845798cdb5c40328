import { mondayOf } from '@tracker/core/rules/days';
import { sydneyDay } from '@tracker/core/rules/sydney';
import { groupBy } from '../../../platform/group-by';
import { selectField } from '../../../platform/html/fields';
import { formState } from '../../../platform/html/form';
import { html, type Content } from '../../../platform/html/html';
import type { Routes } from '../../../platform/http/routes';
import { everyClassOptions, listClasses } from '../college/queries';
import { addPage } from '../parts/layout';
import { badge, button, card, emptyCard, filterForm, link, paged, ROWS_PER_PAGE, table } from '../parts/pieces';
import { dayText, KINDS, WORK_TYPES } from '../parts/words';
import { ownClasses, TUTORS_TOO } from '../staff-access';
import { LIST } from './fields';
import { homeworkOf, withDueDay, WORK_COLUMNS, type Work } from './queries';

type Listed = Work & { retiredAt?: number | null };

const addressOf = (path: string, classId: string | undefined, query: Record<string, string> = {}): string =>
  `/desk/${path}?${new URLSearchParams({ ...query, ...(classId && { class: classId }) })}`;

const dayCard = (day: string, work: readonly Listed[], classId: string | undefined): Content =>
  card(
    undefined,
    html`<div class="head">
      <h2>Due ${dayText(day)}</h2>
      ${work.some(({ retiredAt }) => !retiredAt) && button(addressOf('move-homework', classId, { day }), 'Move this day', 'secondary')}
    </div>`,
    table(work, {
      Paper: ({ id, title }) => link(`${LIST}/${id}`, title),
      Class: ({ className, retiredAt }) => [className, retiredAt ? [' ', badge('Retired', 'neutral')] : undefined],
      Kind: ({ kind }) => KINDS[kind],
      'Set as': ({ type }) => badge(WORK_TYPES[type], type === 'new' ? 'info' : 'warning'),
    }),
  );

export const homeworkListPage: Routes = (app, { store: { db }, clock }) =>
  addPage(
    app,
    LIST,
    async ({ query, staff }) => {
      const isPast = query.due === 'past';
      const today = sydneyDay(clock());
      const found = homeworkOf(db, staff)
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
        .select([...WORK_COLUMNS, 'retiredAt'])
        .orderBy('dueDate', isPast ? 'desc' : 'asc')
        .orderBy('title')
        .orderBy('classes.name')
        .orderBy('assignments.id')
        .limit(ROWS_PER_PAGE)
        .offset(offset)
        .execute();
      const byDay = groupBy(items.map(withDueDay), ({ dueDate }) => dueDate);
      const days = [...byDay.keys()].sort();

      const form = formState(query);
      const classes = everyClassOptions(ownClasses(staff, await listClasses(db)));
      return {
        title: 'Homework',
        section: 'Homework',
        lead: 'The papers that are set for classes, the weekly challenge included. Trials are kept apart.',
        actions: [
          button(addressOf('set-homework', query.class), 'Set homework'),
          button(addressOf('repeat-homework', query.class), 'Repeat a week', 'secondary'),
        ],
        body: [
          filterForm(
            selectField({ name: 'class', label: 'Class', blank: 'All classes' }, classes, form),
            selectField(
              { name: 'due', label: 'Due', blank: 'Today or later' },
              [{ value: 'past', label: 'Before today' }],
              form,
            ),
          ),
          total > 0
            ? (isPast ? days.reverse() : days).map((day) => dayCard(day, byDay.get(day) ?? [], query.class))
            : emptyCard(isPast ? 'Nothing was due before today.' : 'Nothing is due. Set a paper for a class.'),
          pager,
        ],
      };
    },
    TUTORS_TOO,
  );
