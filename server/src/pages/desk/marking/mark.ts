import { marksBody, writingMark, type MarksBody } from '@tracker/core/contract/attempts';
import { z, type ZodType } from 'zod';
import type { Write } from '../../../platform/db/store';
import type { Row } from '../../../platform/db/tables';
import { field, hidden, textField } from '../../../platform/html/fields';
import { parseTyped, typedNumber, typedText, type FormState, type Typed } from '../../../platform/html/form';
import { html, type Content } from '../../../platform/html/html';
import { conflict, notFound } from '../../../platform/http/refusal';
import type { Routes } from '../../../platform/http/routes';
import { saveMarks } from '../../../sitting/attempts/save-marks';
import { richText } from '../papers/question-card';
import { addForm, formCard } from '../parts/form';
import { deskAskedOf, type View } from '../parts/layout';
import { callout } from '../parts/pieces';
import { assertFresh, seenValues, type Fact } from '../parts/stale';
import { instantText } from '../parts/words';
import { deskRoute, EVERY_ROLE, type DeskAsked } from '../staff-access';
import { claimNextScript, putScriptBack, takeScript, type Claim } from './claims';
import { isClosedTo, listMarks, openScript, type Mark, type Script, type Task } from './open-script';
import { findScript, isMarker } from './queries';
import { nextButton, postButton, QUEUE } from './queue';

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

const factsOf = (tasks: readonly Task[], marks: readonly Mark[]): Fact[] =>
  tasks.flatMap(({ index, marks: outOf, writing }) => {
    const mark = marks.find(({ questionIndex }) => questionIndex === index);
    return [
      { says: `Question ${index} is now out of ${outOf}.` },
      { says: `The writing for question ${index} has changed: more of it arrived late.`, detail: writing },
      ...(mark
        ? [{ says: `Question ${index} now has the mark ${mark.score}, with the feedback “${mark.feedbackMd}”` }]
        : []),
    ];
  });

const isCounted = ({ voided }: Task): boolean => !voided;

/** A page that was opened unmarked stays a step in the queue, also at a second click that finds it marked. */
const isCorrection = (isMarked: boolean, typed: Typed): boolean => isMarked && !typed.fromQueue;

const markCard = (script: Script, form: FormState): Content =>
  formCard(
    form,
    {
      submit: isCorrection(script.isMarked, form.values) ? 'Save correction' : 'Save and open the next',
      cancel: script.isMarked ? `${QUEUE}?show=marked` : `${QUEUE}/${script.id}/put-back`,
      cancelPosts: !script.isMarked,
    },
    script.hasChanged &&
      callout(
        'This writing has changed since it was marked: more of it arrived late. Check the earlier mark, and save it again.',
        'warning',
      ),
    script.claim && callout(`${heldText(script.claim)} If you save, they will be shown your mark.`, 'warning'),
    Boolean(form.values.fromQueue) && hidden('fromQueue', 'yes'),
    script.tasks.map((task) => taskFields(task, form)),
  );

const heldText = ({ name, claimedAt }: Claim): string => `${name} has had this open since ${instantText(claimedAt)}.`;

const heldCard = (id: string, claim: Claim): Content =>
  html`<div class="card form">
    <p>${heldText(claim)} Take it over only if they have stopped.</p>
    <div class="actions">${nextButton} ${postButton(`${QUEUE}/${id}/take-over`, 'Take it over', 'secondary')}</div>
  </div>`;

const ALREADY_MARKED = 'Someone else has marked this script.';

function drawScript(script: Script, form: FormState): View {
  const { id, title, tasks, child, submittedAt, claim, asked } = script;
  if (script.isClosed) {
    const body = html`<div class="card form">
      <p>${ALREADY_MARKED} ${form.fault && 'Your mark is not saved. '}The office can correct it.</p>
      <div class="actions">${nextButton}</div>
    </div>`;
    return { title: 'Already marked', section: 'Marking', body };
  }
  const view: Omit<View, 'body'> = {
    title: `${isMarker(asked.staff) ? child.nickname : child.firstName}: ${title}`,
    section: 'Marking',
    lead: `${isMarker(asked.staff) ? 'Handed' : `Student ID ${child.id} · handed`} in ${instantText(submittedAt)}`,
  };
  // Someone who had begun before the script changed hands keeps their form.
  if (claim && form.values.isUntouched) return { ...view, body: heldCard(id, claim) };
  if (tasks.some(isCounted)) return { ...view, body: markCard(script, form) };
  return { ...view, body: html`<div class="card form">${tasks.map((task) => taskFields(task, form))}</div>` };
}

export const markPage: Routes = (app, { store }) => {
  addForm(app, {
    urls: [`${QUEUE}/:id`],
    roles: EVERY_ROLE,
    load: (asked) => openScript(store, asked),
    values: ({ tasks, given, isMarked }) => ({
      ...Object.fromEntries(
        given.flatMap(({ questionIndex, score, feedbackMd }) => [
          [`score${questionIndex}`, score],
          [`feedback${questionIndex}`, feedbackMd],
        ]),
      ),
      ...seenValues(factsOf(tasks.filter(isCounted), given)),
      fromQueue: !isMarked,
      isUntouched: true,
    }),
    draw: drawScript,
    async submit({ id, tasks, isMarked, asked }, typed) {
      const counted = tasks.filter(isCounted);
      if (counted.length === 0) throw notFound('writing to mark here');
      const body = parseMarks(counted, typed);
      return store.write(async (write) => {
        const { db } = write;
        if (await isClosedTo(db, asked.staff, await findScript(db, asked.staff, id))) {
          throw conflict('already_marked', ALREADY_MARKED);
        }
        assertFresh(typed, factsOf(counted, await listMarks(db, id)), factsOf(counted, body.marks));
        await saveMarks(write, id, body, asked.staff);
        if (isCorrection(isMarked, typed)) return { to: `${QUEUE}?show=marked`, note: 'The correction is saved.' };
        const next = await claimNextScript(write, asked);
        return next
          ? { to: `${QUEUE}/${next}`, note: 'The mark is saved. Here is the next.' }
          : { to: QUEUE, note: 'The mark is saved.' };
      });
    },
  });

  const addClaimButton = (
    path: string,
    act: (write: Write, asked: DeskAsked, script: Row<'attempts'>) => Promise<string>,
  ): void => {
    app.post(`${QUEUE}/:id/${path}`, deskRoute(EVERY_ROLE), async (request, reply) => {
      const asked = deskAskedOf(request);
      const to = await store.write(async (write) =>
        act(write, asked, await findScript(write.db, asked.staff, asked.params.id ?? '')),
      );
      return reply.redirect(to, 303);
    });
  };
  addClaimButton('take-over', async (write, asked, { id, state }) => {
    if (state === 'marking') await takeScript(write, asked, id);
    return `${QUEUE}/${id}`;
  });
  addClaimButton('put-back', async (write, asked, { id }) => {
    await putScriptBack(write, asked, id);
    return QUEUE;
  });
};
