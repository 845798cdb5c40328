import { assignmentBody, classBody, courseBody, termBody } from '@tracker/core/contract/course';
import { putRoute } from '../../platform/http/put-route';
import type { Routes } from '../../platform/http/routes';
import { saveAssignment } from './save-assignment';
import { saveClass, saveCourse } from './save-class';
import { saveTerm } from './save-term';

export const collegeRoutes: Routes = (app, { store }) => {
  putRoute(app, store, { url: '/course/terms/:id', summary: 'Save a term', body: termBody }, saveTerm);
  putRoute(app, store, { url: '/course/courses/:id', summary: 'Save a course', body: courseBody }, saveCourse);
  putRoute(app, store, { url: '/course/classes/:id', summary: 'Save a class', body: classBody }, saveClass);
  putRoute(
    app,
    store,
    { url: '/course/assignments/:id', summary: 'Set a paper for a class', body: assignmentBody },
    saveAssignment,
  );
};
