import { counted } from '@tracker/core/rules/counted';
import { SUBJECT_NAMES } from '@tracker/core/rules/subject-names';
import { field, selectField } from '../../../platform/html/fields';
import { formState } from '../../../platform/html/form';
import type { Routes } from '../../../platform/http/routes';
import { courseOptions, listCourses } from '../college/queries';
import { addPage } from '../parts/layout';
import { button, card, emptyCard, filterForm, link, pageOf, table } from '../parts/pieces';
import { KINDS, optionsOf, searchFor } from '../parts/words';
import { analysisUrl } from '../results/addresses';
import { listPapers } from './queries';

export const paperListPage: Routes = (app, { store: { db } }) =>
  addPage(app, '/desk/papers', async ({ query }) => {
    const all = await listPapers(db);
    const matches = searchFor(query.search);
    const found = all.filter(
      ({ title, courseId, subject }) =>
        matches(title) && courseId === (query.course || courseId) && subject === (query.subject || subject),
    );
    const { items, pager } = pageOf(found, query);
    const form = formState(query);
    const filters = filterForm(
      field({ name: 'search', label: 'Title', type: 'search' }, form),
      selectField(
        { name: 'course', label: 'Course', blank: 'All courses' },
        courseOptions(await listCourses(db)),
        form,
      ),
      selectField({ name: 'subject', label: 'Subject', blank: 'All subjects' }, optionsOf(SUBJECT_NAMES), form),
    );
    const list = table(items, {
      Title: ({ id, title }) => link(`/desk/papers/${id}`, title),
      Course: ({ courseName }) => courseName,
      Subject: ({ subject }) => SUBJECT_NAMES[subject],
      Kind: ({ kind }) => KINDS[kind],
      Questions: ({ questionCount }) => questionCount,
      Results: ({ id }) => link(analysisUrl(id), 'By question'),
    });
    return {
      title: 'Papers',
      section: 'Papers',
      lead: all.length > 0 && counted(found.length, 'paper'),
      actions: button('/desk/add-paper', 'Upload a paper'),
      body:
        all.length === 0
          ? emptyCard('No papers yet. Upload a spreadsheet with a row for each question.')
          : [filters, found.length > 0 ? card(undefined, list) : emptyCard('No paper matches.'), pager],
    };
  });
