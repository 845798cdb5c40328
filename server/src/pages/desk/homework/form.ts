import { assignmentType } from '@tracker/core/contract/common';
import { missing } from '../../../platform/db/find';
import type { Db } from '../../../platform/db/tables';
import { parseTyped } from '../../../platform/html/form';
import type { Routes } from '../../../platform/http/routes';
import { addRemoval } from '../parts/confirm';
import { acceptanceField } from '../parts/consequences';
import { addForm, formCard } from '../parts/form';
import { platformId } from '../parts/pieces';
import { assertFresh, seenValues, type Fact } from '../parts/stale';
import { dayText, WORK_TYPES } from '../parts/words';
import { TUTORS_TOO, type Staff } from '../staff-access';
import { dayOrBlank, daysTyped, typedDays } from './days';
import { LIST, whenFields, WORDING } from './fields';
import { movePage } from './move';
import { homeworkOf, withDueDay, WORK_COLUMNS, type Work } from './queries';
import { repeatPage } from './repeat';
import { setHomeworkPage } from './set';
import { changeWork } from './set-work';

const typedEdit = typedDays.extend({ type: assignmentType });

async function findWork(db: Db, staff: Staff, id: string): Promise<Work> {
  const found = await homeworkOf(db, staff).select(WORK_COLUMNS).where('assignments.id', '=', id).executeTakeFirst();
  if (!found) throw missing('assignments', id);
  return withDueDay(found);
}

const nameOf = ({ title, className }: Work): string => `${title} for ${className}`;

const edgeFact = (edge: string, instant: number | null): Fact => ({
  says: instant === null ? `It now has no ${edge} day.` : `Its ${edge} day is now ${dayText(dayOrBlank(instant))}.`,
});

const factsOf = ({ dueDate, type, opensAt, closesAt }: Work): Fact[] => [
  { says: `It is now due on ${dayText(dueDate)}.` },
  { says: `It is now set as ${WORK_TYPES[type].toLowerCase()}.` },
  edgeFact('opening', opensAt),
  edgeFact('closing', closesAt),
];

const editPages: Routes = (app, { store }) => {
  addForm(app, {
    urls: [`${LIST}/:id`],
    roles: TUTORS_TOO,
    load: async ({ params, staff }) => ({ staff, work: await findWork(store.db, staff, params.id ?? '') }),
    values: ({ work }) => ({
      ...work,
      opensAt: dayOrBlank(work.opensAt),
      closesAt: dayOrBlank(work.closesAt),
      ...seenValues(factsOf(work)),
    }),
    draw: ({ work }, form) => ({
      title: nameOf(work),
      section: 'Homework',
      body: [
        formCard(
          form,
          { submit: 'Save', cancel: LIST, remove: `${LIST}/${work.id}/remove` },
          whenFields(form),
          acceptanceField(form),
        ),
        platformId(work.id),
      ],
    }),
    async submit({ staff, work }, typed) {
      const { type, ...days } = parseTyped(typedEdit, typed, WORDING);
      return store.write(async (write) => {
        const before = await findWork(write.db, staff, work.id);
        const after = { ...before, type, ...daysTyped(before.kind, days, before) };
        assertFresh(typed, factsOf(before), factsOf(after));
        await changeWork(write, typed, [{ before, after }]);
        return { to: LIST, note: `The work is saved, and due on ${dayText(after.dueDate)}.` };
      });
    },
  });

  const consequence = "It will leave this class's homework. No child has started it, and the paper itself stays.";
  addRemoval(
    app,
    store,
    { table: 'assignments', url: LIST, list: LIST, section: 'Homework', consequence, roles: TUTORS_TOO },
    async (id, staff) => nameOf(await findWork(store.db, staff, id)),
  );
};

export const homeworkFormPages: Routes = async (app, services) => {
  for (const addPages of [setHomeworkPage, editPages, movePage, repeatPage]) await addPages(app, services);
};
