import { randomUUID } from 'node:crypto';
import { courseBody } from '@tracker/core/contract/course';
import { saveCourse } from '../../../catalogue/college/save-class';
import { findById } from '../../../platform/db/find';
import { field, selectField } from '../../../platform/html/fields';
import { CHOOSE, parseTyped } from '../../../platform/html/form';
import type { Routes } from '../../../platform/http/routes';
import { addRemoval } from '../parts/confirm';
import { addForm, formCard } from '../parts/form';
import { platformId } from '../parts/pieces';
import { optionsOf, TRACKS } from '../parts/words';
import { assertNameFree } from './names';
import { listCourses } from './queries';

const LIST = '/desk/classes';

export const coursePages: Routes = (app, { store }) => {
  addForm(app, {
    urls: ['/desk/add-course', '/desk/courses/:id'],
    load: async ({ params }) => (params.id ? findById(store.db, 'courses', params.id) : undefined),
    values: (course) => course,
    draw: (course, form) => ({
      title: course?.name ?? 'Add a course',
      section: 'Classes',
      lead: 'A course holds papers, and the classes that sit them.',
      body: [
        formCard(
          form,
          { submit: 'Save course', cancel: LIST, remove: course && `/desk/courses/${course.id}/remove` },
          field({ name: 'name', label: 'Name', hint: 'Such as Selective Trials.' }, form),
          selectField({ name: 'track', label: 'Test' }, optionsOf(TRACKS), form),
        ),
        course && platformId(course.id),
      ],
    }),
    async submit(course, typed) {
      const body = parseTyped(courseBody, typed, { track: CHOOSE });
      const id = course?.id ?? randomUUID();
      await store.write(async (write) => {
        const taken = (await listCourses(write.db)).map(({ name }) => name);
        assertNameFree({ field: 'name', name: body.name, was: course?.name }, taken, 'Another course has this name.');
        await saveCourse(write, id, body);
      });
      if (course) return { to: LIST, note: `${body.name} is saved.` };
      return { to: `/desk/add-class?course=${id}`, note: `${body.name} is saved. Now give it a class.` };
    },
  });

  addRemoval(
    app,
    store,
    {
      table: 'courses',
      url: '/desk/courses',
      list: LIST,
      section: 'Classes',
      consequence: 'It has no classes or papers.',
    },
    async (id) => (await findById(store.db, 'courses', id)).name,
  );
};
