import { randomUUID } from 'node:crypto';
import { classBody } from '@tracker/core/contract/course';
import { sydneyDay } from '@tracker/core/rules/sydney';
import { saveClass } from '../../../catalogue/college/save-class';
import { findById } from '../../../platform/db/find';
import type { Row } from '../../../platform/db/tables';
import { field, selectField } from '../../../platform/html/fields';
import { CHOOSE, parseTyped } from '../../../platform/html/form';
import { html, type Content } from '../../../platform/html/html';
import type { Routes } from '../../../platform/http/routes';
import { addRemoval } from '../parts/confirm';
import { acceptanceField, assertAccepted } from '../parts/consequences';
import { addForm, formCard } from '../parts/form';
import { addPage } from '../parts/layout';
import { button, card, emptyCard, link, platformId, table } from '../parts/pieces';
import { childCount, dayText, TRACKS } from '../parts/words';
import { courseChangeConsequences } from './consequences';
import { assertClassNameFree } from './names';
import {
  countMembers,
  courseOptions,
  isRunning,
  listClasses,
  listCourses,
  type ClassInCourse,
  type Headcount,
} from './queries';

const LIST = '/desk/classes';

export const NO_COURSE = emptyCard('There is no course yet.', button('/desk/add-course', 'Add a course'));
export const NO_CLASS = emptyCard('There is no class yet.', button('/desk/add-class', 'Add a class'));

const courseCard = (course: Row<'courses'>, classes: Row<'classes'>[], countOf: (id: string) => Headcount): Content =>
  card(
    course.name,
    html`<p class="muted">${TRACKS[course.track]}</p>`,
    classes.length > 0 &&
      table(classes, {
        Class: ({ id, name }) => link(`${LIST}/${id}`, name),
        Children: ({ id }) => link(`/desk/children?class=${id}`, childCount(countOf(id).children)),
        Homework: ({ id }) => link(`/desk/homework?class=${id}`, 'See homework'),
      }),
    html`<div class="actions">
      ${button(`/desk/add-class?course=${course.id}`, 'Add a class', 'secondary')}
      ${button(`/desk/courses/${course.id}`, 'Edit course', 'secondary')}
    </div>`,
  );

function retiredCard(classes: readonly ClassInCourse[]): Content {
  const retired = classes.flatMap(({ retiredAt, ...each }) => (retiredAt ? { ...each, retiredAt } : []));
  return (
    retired.length > 0 &&
    card(
      'Retired classes',
      table(retired, {
        Class: ({ id, name }) => link(`${LIST}/${id}`, name),
        Course: ({ courseName }) => courseName,
        Retired: ({ retiredAt }) => dayText(sydneyDay(retiredAt)),
        Homework: ({ id }) => link(`/desk/homework?class=${id}&due=past`, 'See homework'),
      }),
    )
  );
}

export const classPages: Routes = (app, { store }) => {
  const { db } = store;

  addPage(app, LIST, async () => {
    const [courses, classes, countOf] = await Promise.all([listCourses(db), listClasses(db), countMembers(db)]);
    const cards = courses.map((course) =>
      courseCard(
        course,
        classes.filter((each) => each.courseId === course.id && isRunning(each)),
        countOf,
      ),
    );
    return {
      title: 'Courses and classes',
      section: 'Classes',
      actions: courses.length > 0 && button('/desk/add-course', 'Add a course'),
      body: courses.length > 0 ? [cards, retiredCard(classes)] : NO_COURSE,
    };
  });

  addForm(app, {
    urls: ['/desk/add-class', `${LIST}/:id`],
    load: async ({ params, query }) => ({
      stored: params.id ? await findById(db, 'classes', params.id) : undefined,
      courses: await listCourses(db),
      courseId: query.course,
    }),
    values: ({ stored, courseId }) => stored ?? { courseId },
    draw: ({ stored, courses }, form) => ({
      title: stored?.name ?? 'Add a class',
      section: 'Classes',
      lead:
        stored?.retiredAt && `Retired on ${dayText(sydneyDay(stored.retiredAt))}. Its results and leaderboards stay.`,
      actions:
        stored &&
        (isRunning(stored)
          ? button(`${LIST}/${stored.id}/retire`, 'Retire class', 'secondary')
          : button(`${LIST}/${stored.id}/reopen`, 'Reopen class', 'secondary')),
      body:
        courses.length === 0
          ? NO_COURSE
          : [
              formCard(
                form,
                { submit: 'Save class', cancel: LIST, remove: stored && `${LIST}/${stored.id}/remove` },
                field({ name: 'name', label: 'Name', hint: "As it is written in your roster's Class column." }, form),
                selectField({ name: 'courseId', label: 'Course' }, courseOptions(courses), form),
                acceptanceField(form),
              ),
              stored && platformId(stored.id),
            ],
    }),
    async submit({ stored }, typed) {
      const body = parseTyped(classBody, typed, { courseId: CHOOSE });
      const id = stored?.id ?? randomUUID();
      await store.write(async (write) => {
        await assertClassNameFree(write.db, id, body.name, stored?.name);
        if (stored) assertAccepted(typed, await courseChangeConsequences(write, stored, body.courseId));
        await saveClass(write, id, body);
      });
      return { to: LIST, note: `${body.name} is saved.` };
    },
  });

  addRemoval(
    app,
    store,
    { table: 'classes', url: LIST, list: LIST, section: 'Classes', consequence: 'It has no children or homework.' },
    async (id) => (await findById(db, 'classes', id)).name,
  );
};
