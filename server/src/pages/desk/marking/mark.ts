import { marksBody, writingMark, type MarksBody } from '@tracker/core/contract/attempts';
import type { QuestionBody } from '@tracker/core/contract/course';
import { fromHundredths } from '@tracker/core/rules/marking';
import { z, type ZodType } from 'zod';
import { readPaperText } from '../../../catalogue/papers/queries';
import { findById } from '../../../platform/db/find';
import type { Db } from '../../../platform/db/tables';
import { field, hidden, textField } from '../../../platform/html/fields';
import { parseTyped, typedNumber, typedText, type FormState, type Typed } from '../../../platform/html/form';
import { html, type Content } from '../../../platform/html/html';
import { notFound } from '../../../platform/http/refusal';
import type { Routes } from '../../../platform/http/routes';
import { activityOf, readDrafts } from '../../../sitting/attempts/queries';
import { saveMarks } from '../../../sitting/attempts/save-marks';
import { richText } from '../papers/question-card';
import { addForm, formCard } from '../parts/form';
import { callout } from '../parts/pieces';
import { assertFresh, seenValues, type Fact } from '../parts/stale';
import { instantText } from '../parts/words';
import { oldestUnmarked, QUEUE } from './queue';

type Task = QuestionBody & { index: number; writing: string };
type Mark = MarksBody['marks'][number];

const taskFields = ({ index, stemMd, marks, writing, voided }: Task, form: FormState): Content => [
  html`<h2>Question ${index}</h2>
    <div class="rich muted">${richText(stemMd)}</div>
    <div class="key field"><p class="script">${writing.trim() || html`<em>Nothing was written.</em>`}</p></div>`,
  voided
    ? callout('This task is voided, so it needs no mark.', 'neutral')
    : [
        html`<div class="short">
          ${field({ name: `score${index}`, label: `Mark out of ${marks}`, type: 'number' }, form)}
        </div>`,
        textField({ name: `feedback${index}`, label: 'Feedback', hint: 'Parents read this in the report.' }, form),
      ],
];

/** Each mark goes through the contract's own rules, under the name of its field so that its fault is shown there. */
function parseMarks(tasks: readonly Task[], typed: Typed): MarksBody {
  const shape: Record<string, ZodType> = {};
  const values: Typed = {};
  const wording: Record<string, string> = {};
  for (const { index, marks } of tasks) {
    shape[`score${index}`] = writingMark.shape.score.max(marks);
    shape[`feedback${index}`] = writingMark.shape.feedbackMd.trim().min(1, 'must not be empty');
    values[`score${index}`] = typedNumber(typed[`score${index}`]);
    values[`feedback${index}`] = typedText(typed[`feedback${index}`]);
    wording[`score${index}`] = `Give a mark from 0 to ${marks}, with at most two decimal places.`;
  }
  const parsed = parseTyped(z.object(shape), values, wording);
  return marksBody.parse({
    marks: tasks.map(({ index }) => ({
      questionIndex: index,
      score: parsed[`score${index}`],
      feedbackMd: parsed[`feedback${index}`],
    })),
  });
}

async function listMarks(db: Db, attemptId: string): Promise<Mark[]> {
  const rows = await db.selectFrom('writingMarks').selectAll().where('attemptId', '=', attemptId).execute();
  return rows.map((row) => ({ ...row, score: fromHundredths(row.score) }));
}

const factsOf = (tasks: readonly Task[], marks: readonly Mark[]): Fact[] =>
  tasks.flatMap(({ index, marks: outOf }) => {
    const mark = marks.find(({ questionIndex }) => questionIndex === index);
    return [
      { says: `Question ${index} is now out of ${outOf}.` },
      ...(mark
        ? [{ says: `Question ${index} now has the mark ${mark.score}, with the feedback “${mark.feedbackMd}”` }]
        : []),
    ];
  });

const isCounted = ({ voided }: Task): boolean => !voided;

/** A page that was opened unmarked stays a step in the queue, also at a second click that finds it marked. */
const isCorrection = (isMarked: boolean, typed: Typed): boolean => isMarked && !typed.fromQueue;

export const markPage: Routes = (app, { store }) => {
  const { db } = store;
  addForm(app, {
    urls: [`${QUEUE}/:id`],
    async load({ params: { id = '' } }) {
      const attempt = await findById(db, 'attempts', id);
      const { title } = await findById(db, 'papers', attempt.paperId);
      const { questions } = await readPaperText(db, attempt);
      const drafts = await readDrafts(db, id, activityOf(attempt));
      const tasks = questions
        .map((question, slot) => ({ ...question, index: slot + 1, writing: drafts.get(slot + 1) ?? '' }))
        .filter(({ correctKey }) => correctKey === null);
      if (attempt.submittedAt === null || tasks.length === 0) throw notFound('writing to mark here');
      const given = await listMarks(db, id);
      const child = await findById(db, 'children', attempt.childId);
      return { id, title, tasks, given, child, submittedAt: attempt.submittedAt, isMarked: attempt.state === 'marked' };
    },
    values: ({ tasks, given, isMarked }) => ({
      ...Object.fromEntries(
        given.flatMap(({ questionIndex, score, feedbackMd }) => [
          [`score${questionIndex}`, score],
          [`feedback${questionIndex}`, feedbackMd],
        ]),
      ),
      ...seenValues(factsOf(tasks.filter(isCounted), given)),
      fromQueue: !isMarked,
    }),
    draw: ({ title, tasks, child, submittedAt, isMarked }, form) => ({
      title: `${child.firstName}: ${title}`,
      section: 'Marking',
      lead: `Student ID ${child.id} · handed in ${instantText(submittedAt)}`,
      body: tasks.some(isCounted)
        ? formCard(
            form,
            {
              submit: isCorrection(isMarked, form.values) ? 'Save correction' : 'Save and open the next',
              cancel: QUEUE,
            },
            Boolean(form.values.fromQueue) && hidden('fromQueue', 'yes'),
            tasks.map((task) => taskFields(task, form)),
          )
        : html`<div class="card form">${tasks.map((task) => taskFields(task, form))}</div>`,
    }),
    async submit({ id, tasks, isMarked }, typed) {
      const counted = tasks.filter(isCounted);
      if (counted.length === 0) throw notFound('writing to mark here');
      const body = parseMarks(counted, typed);
      await store.write(async (write) => {
        const now = factsOf(counted, await listMarks(write.db, id));
        assertFresh(typed, now, factsOf(counted, body.marks));
        await saveMarks(write, id, body);
      });
      if (isCorrection(isMarked, typed)) return { to: `${QUEUE}?show=marked`, note: 'The correction is saved.' };
      const next = await oldestUnmarked(db);
      return next
        ? { to: `${QUEUE}/${next.id}`, note: 'The mark is saved. Here is the next.' }
        : { to: QUEUE, note: 'The mark is saved.' };
    },
  });
};
