import { assignmentType, dayInput } from '@tracker/core/contract/common';
import { addDays, daysBetween, mondayOf } from '@tracker/core/rules/days';
import { sydneyDay } from '@tracker/core/rules/sydney';
import { z } from 'zod';
import type { Db } from '../../../platform/db/tables';
import { field, hidden, selectField, tickField } from '../../../platform/html/fields';
import { formState, parseTyped } from '../../../platform/html/form';
import { invalid } from '../../../platform/http/refusal';
import type { Routes } from '../../../platform/http/routes';
import { acceptanceField } from '../parts/consequences';
import { addForm, formCard } from '../parts/form';
import { button, emptyCard, filterForm } from '../parts/pieces';
import { dayText, optionsOf, WORK_TYPES } from '../parts/words';
import { TUTORS_TOO } from '../staff-access';
import { daysShifted } from './days';
import { chosenFrom, classCount, everythingIn, LIST, setNote, typedChoice, WORDING, workChoiceFields } from './fields';
import { allWork, listWeeks, listWorkDue, type Work } from './queries';
import { setWork } from './set-work';

const typedRepeat = typedChoice.extend({ dueDate: dayInput, type: z.union([assignmentType, z.literal('same')]) });
const TYPES = optionsOf({ same: 'As it was set', revision: WORK_TYPES.revision });
const WEEKDAY = new Intl.DateTimeFormat('en-AU', { weekday: 'long', timeZone: 'UTC' });

function describe(work: readonly Work[]): string {
  const days = [...new Set(work.map(({ dueDate }) => dueDate))].sort();
  return `${days.map((day) => WEEKDAY.format(Date.parse(day))).join(', ')} · ${classCount(work)}`;
}

/** A paper or a class may have changed course since. */
async function assertInOwnCourses(db: Db, work: readonly Work[]): Promise<void> {
  const strays = await allWork(db)
    .select('assignments.id')
    .whereRef('papers.courseId', '!=', 'classes.courseId')
    .execute();
  const strayIds = new Set(strays.map(({ id }) => id));
  const stray = work.find(({ id }) => strayIds.has(id));
  if (stray)
    throw invalid(
      `${stray.title} is not in ${stray.className}'s course, so it would not count on its leaderboard.`,
    ).about('paperId');
}

export const repeatPage: Routes = (app, { store, clock }) =>
  addForm(app, {
    urls: ['/desk/repeat-homework'],
    roles: TUTORS_TOO,
    async load({ query, staff }) {
      const weeks = await listWeeks(store.db, staff);
      const thisWeek = mondayOf(sydneyDay(clock()));
      const asked = dayInput.safeParse(query.week).data;
      const week = asked ? mondayOf(asked) : (weeks.find((monday) => monday <= thisWeek) ?? weeks.at(-1) ?? thisWeek);
      const work = await listWorkDue(store.db, staff, week, addDays(week, 6));
      return {
        staff,
        weeks,
        week,
        work,
        classId: query.class,
        nextWeek: addDays(week > thisWeek ? week : thisWeek, 7),
      };
    },
    values: ({ work, classId, nextWeek }) => ({ ...everythingIn(work, classId), dueDate: nextWeek, type: 'same' }),
    draw: ({ weeks, week, work, classId }, form) => ({
      title: `Repeat the week of ${dayText(week)}`,
      section: 'Homework',
      lead: "Each class gets the same papers again, on the same weekdays. Only a child's first attempt at a paper counts on a leaderboard.",
      body: [
        weeks.some((monday) => monday !== week) &&
          filterForm(
            selectField(
              { name: 'week', label: 'Week to repeat' },
              weeks.map((monday) => ({ value: monday, label: dayText(monday) })),
              formState({ week }),
            ),
            classId && hidden('class', classId),
          ),
        work.length === 0
          ? emptyCard('No homework is due that week.', button('/desk/set-homework', 'Set homework'))
          : formCard(
              form,
              { submit: 'Set again', cancel: LIST },
              // The week on offer changes at midnight on Sunday, and a page may have been opened before.
              hidden('week', week),
              workChoiceFields(work, form, describe),
              tickField({ name: 'type', label: 'Set as', type: 'radio' }, TYPES, form),
              field({ name: 'dueDate', label: 'New week', type: 'date', hint: 'Choose any day of it.' }, form),
              acceptanceField(form),
            ),
      ],
    }),
    async submit({ staff, week: offered }, typed) {
      const repeat = parseTyped(typedRepeat, typed, WORDING);
      const week = mondayOf(dayInput.safeParse(typed.week).data ?? offered);
      return store.write(async (write) => {
        const chosen = chosenFrom(await listWorkDue(write.db, staff, week, addDays(week, 6)), repeat);
        await assertInOwnCourses(write.db, chosen);
        const wanted = chosen.map((work) => ({
          ...work,
          ...daysShifted(work, daysBetween(week, mondayOf(repeat.dueDate))),
          type: repeat.type === 'same' ? work.type : repeat.type,
        }));
        return { to: LIST, note: setNote(await setWork(write, typed, wanted), wanted.length) };
      });
    },
  });
