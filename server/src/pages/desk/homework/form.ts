import { findById } from '../../../platform/db/find';
import { field, selectField, tickField } from '../../../platform/html/fields';
import { A_DAY, CHOOSE, parseTyped, type FormState } from '../../../platform/html/form';
import { html, type Content } from '../../../platform/html/html';
import type { Routes } from '../../../platform/http/routes';
import { NO_CLASS } from '../college/classes';
import { classOptions, listClasses, type ClassInCourse } from '../college/queries';
import { listPapers, type ListedPaper } from '../papers/queries';
import { addRemoval } from '../parts/confirm';
import { addForm, formCard } from '../parts/form';
import { button, emptyCard, platformId } from '../parts/pieces';
import { dayText, KINDS, optionsOf, WORK_TYPES } from '../parts/words';
import { dayOrBlank, setWork, typedWork } from './set-work';

const LIST = '/desk/homework';
const WORDING = { paperId: CHOOSE, classId: CHOOSE, type: CHOOSE, dueDate: A_DAY, opensAt: A_DAY, closesAt: A_DAY };
const NO_PAPER = emptyCard('There is no paper to set yet.', button('/desk/add-paper', 'Upload a paper'));

const whatFields = (classes: ClassInCourse[], papers: ListedPaper[], form: FormState): Content => [
  selectField({ name: 'classId', label: 'Class' }, classOptions(classes), form),
  selectField(
    { name: 'paperId', label: 'Paper' },
    papers.map(({ id, title, kind, courseName }) => ({
      value: id,
      label: `${title} · ${KINDS[kind]} · ${courseName}`,
    })),
    form,
  ),
];

const whenFields = (form: FormState): Content => [
  tickField({ name: 'type', label: 'Set as', type: 'radio' }, optionsOf(WORK_TYPES), form),
  field(
    {
      name: 'dueDate',
      label: 'Due day',
      type: 'date',
      hint: 'A weekly challenge runs from Monday to Sunday: choose any day of its week.',
    },
    form,
  ),
  html`<div class="pair">
    ${field({ name: 'opensAt', label: 'Opening day', type: 'date', hint: 'Optional. It cannot be started earlier.' }, form)}
    ${field({ name: 'closesAt', label: 'Closing day', type: 'date', hint: 'Optional. It cannot be started later.' }, form)}
  </div>`,
];

export const homeworkFormPages: Routes = (app, { store }) => {
  const { db } = store;

  addForm(app, {
    urls: ['/desk/set-homework', `${LIST}/:id`],
    async load({ params, query }) {
      const stored = params.id ? await findById(db, 'assignments', params.id) : undefined;
      const [classes, papers] = await Promise.all([listClasses(db), listPapers(db)]);
      const inClass = classes.find(({ id }) => id === (stored?.classId ?? query.class));
      const paper = papers.find(({ id }) => id === (stored?.paperId ?? query.paper));
      const courseId = (inClass ?? paper)?.courseId;
      const fits = (each: { courseId: string }): boolean => each.courseId === (courseId ?? each.courseId);
      return { stored, inClass, paper, classes: classes.filter(fits), papers: papers.filter(fits) };
    },
    values: ({ stored, inClass, paper }) =>
      stored
        ? { ...stored, opensAt: dayOrBlank(stored.opensAt), closesAt: dayOrBlank(stored.closesAt) }
        : { classId: inClass?.id, paperId: paper?.id, type: 'new' },
    draw({ stored, inClass, paper, classes, papers }, form) {
      const missing = !stored && (classes.length === 0 ? NO_CLASS : papers.length === 0 && NO_PAPER);
      const buttons = {
        submit: stored ? 'Save' : 'Set homework',
        cancel: LIST,
        remove: stored && `${LIST}/${stored.id}/remove`,
      };
      return {
        title: stored ? `${paper?.title} for ${inClass?.name}` : 'Set homework',
        section: 'Homework',
        lead: !stored && 'To set the weekly challenge, choose a paper of that kind.',
        body: missing || [
          formCard(form, buttons, !stored && whatFields(classes, papers, form), whenFields(form)),
          stored && platformId(stored.id),
        ],
      };
    },
    async submit({ stored }, typed) {
      const what = stored && { paperId: stored.paperId, classId: stored.classId };
      const parsed = parseTyped(typedWork, { ...typed, ...what }, WORDING);
      const { dueDate } = await store.write((write) => setWork(write, parsed, stored));
      return { to: LIST, note: `The work is set, and due on ${dayText(dueDate)}.` };
    },
  });

  const consequence = "It will leave this class's homework. No child has started it, and the paper itself stays.";
  addRemoval(
    app,
    store,
    { table: 'assignments', url: LIST, list: LIST, section: 'Homework', consequence },
    async (id) => {
      const { paperId, classId } = await findById(db, 'assignments', id);
      return `${(await findById(db, 'papers', paperId)).title} for ${(await findById(db, 'classes', classId)).name}`;
    },
  );
};
