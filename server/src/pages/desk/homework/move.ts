import { dayInput } from '@tracker/core/contract/common';
import { sydneyDay } from '@tracker/core/rules/sydney';
import { parseTyped } from '../../../platform/html/form';
import { invalid } from '../../../platform/http/refusal';
import type { Routes } from '../../../platform/http/routes';
import { acceptanceField } from '../parts/consequences';
import { addForm, formCard } from '../parts/form';
import { button, emptyCard } from '../parts/pieces';
import { dayText } from '../parts/words';
import { TUTORS_TOO } from '../staff-access';
import { daysMoved } from './days';
import {
  amountOf,
  chosenFrom,
  classCount,
  dueField,
  everythingIn,
  LIST,
  typedChoice,
  WORDING,
  workChoiceFields,
} from './fields';
import { listWorkDue } from './queries';
import { changeWork } from './set-work';

const typedMove = typedChoice.extend({ dueDate: dayInput });

export const movePage: Routes = (app, { store, clock }) =>
  addForm(app, {
    urls: ['/desk/move-homework'],
    roles: TUTORS_TOO,
    async load({ query, staff }) {
      const day = dayInput.safeParse(query.day).data ?? sydneyDay(clock());
      return { staff, day, classId: query.class, work: await listWorkDue(store.db, staff, day, day) };
    },
    values: ({ work, classId }) => everythingIn(work, classId),
    draw: ({ day, work }, form) => ({
      title: `Move the work due on ${dayText(day)}`,
      section: 'Homework',
      lead:
        work.length > 0 &&
        'Parents see the new day at once. A closing day moves with it, and so does what counts as late.',
      body:
        work.length === 0
          ? emptyCard('Nothing is due that day. It may just have been moved.', button(LIST, 'See homework'))
          : formCard(
              form,
              { submit: 'Move due day', cancel: LIST },
              workChoiceFields(work, form, classCount),
              dueField('New due day', form),
              acceptanceField(form),
            ),
    }),
    async submit({ staff, day }, typed) {
      const move = parseTyped(typedMove, typed, WORDING);
      return store.write(async (write) => {
        const changes = chosenFrom(await listWorkDue(write.db, staff, day, day), move)
          .map((before) => ({ before, after: { ...before, ...daysMoved(before, move.dueDate) } }))
          .filter(({ after }) => after.dueDate !== day);
        if (changes.length === 0) throw invalid(`It would still be due on ${dayText(day)}.`).about('dueDate');
        await changeWork(write, typed, changes);
        return { to: LIST, note: `The work is moved: ${amountOf(changes.map(({ after }) => after))}.` };
      });
    },
  });
