import { hash, randomUUID } from 'node:crypto';
import { dayInput } from '@tracker/core/contract/common';
import { LIMITS } from '@tracker/core/contract/limits';
import { trialBody, type TrialBody } from '@tracker/core/contract/trials';
import { SUBJECT_NAMES } from '@tracker/core/rules/subject-names';
import { sydneyInstant, sydneyWallTime } from '@tracker/core/rules/sydney';
import { iso } from '@tracker/core/rules/time';
import { listTrialClassIds, paperIdsOf, type Trial } from '../../../catalogue/trials/queries';
import { findById, missing } from '../../../platform/db/find';
import type { Db } from '../../../platform/db/tables';
import { field, hidden, selectField, tickField } from '../../../platform/html/fields';
import { parseTyped, type FormState, type Typed } from '../../../platform/html/form';
import { html, type Content } from '../../../platform/html/html';
import { invalid } from '../../../platform/http/refusal';
import type { Routes } from '../../../platform/http/routes';
import { writeAndFollowUp } from '../../../sitting/attempts/follow-ups';
import { removeTrial, saveTrial } from '../../../sitting/trials/save-trial';
import { NO_CLASS } from '../college/classes';
import { everyClassOptions, isRunning, listClasses, type ClassInCourse } from '../college/queries';
import { listPapers, type ListedPaper } from '../papers/queries';
import { addRemoval } from '../parts/confirm';
import { acceptanceField, assertAccepted } from '../parts/consequences';
import { addForm, formCard } from '../parts/form';
import { button, emptyCard, link, platformId } from '../parts/pieces';
import { assertFresh, seenValues, type Fact } from '../parts/stale';
import { childCount, instantText } from '../parts/words';
import { rollUrl, SET_TRIAL, TRIALS } from './queries';

const PAPER_FIELDS = Array.from({ length: LIMITS.papersPerTrial }, (_each, slot) =>
  slot ? `paper${slot + 1}` : 'paperIds',
);
const TIMES = ['opensAt', 'closesAt', 'releaseAt'] as const;
const A_TIME = 'must be a real day and time';
const WORDING = { classIds: 'must have at least one ticked' };
const NO_PAPER = emptyCard('There is no paper to set yet.', button('/desk/add-paper', 'Upload a paper'));

const planOf = async (db: Db, trial: Trial): Promise<TrialBody> => ({
  ...{ title: trial.title, classIds: await listTrialClassIds(db, trial.id), paperIds: paperIdsOf(trial) },
  ...{ opensAt: iso(trial.opensAt), closesAt: iso(trial.closesAt), releaseAt: iso(trial.releaseAt) },
  reminders: trial.reminders === 1,
});

const factsOf = ({ title, classIds, paperIds, opensAt, closesAt, releaseAt, reminders }: TrialBody): Fact[] => [
  { says: `It is now called ${title}.` },
  { says: 'Its classes have changed.', detail: classIds.toSorted() },
  { says: 'Its papers have changed.', detail: paperIds },
  { says: `It now starts ${instantText(Date.parse(opensAt))}.` },
  { says: `It now closes ${instantText(Date.parse(closesAt))}.` },
  { says: `Its results are now due ${instantText(Date.parse(releaseAt ?? closesAt))}.` },
  { says: `Reminders are now ${reminders ? 'allowed' : 'off'}.` },
];

const paperValues = (paperIds: readonly string[]): Typed =>
  Object.fromEntries(PAPER_FIELDS.map((name, slot) => [name, paperIds[slot]]));

function valuesOf(plan: TrialBody): Typed {
  const shown = TIMES.filter((name) => name !== 'releaseAt' || plan.releaseAt !== plan.closesAt);
  return {
    ...{ title: plan.title, classIds: plan.classIds, reminders: plan.reminders && 'on', ...seenValues(factsOf(plan)) },
    ...paperValues(plan.paperIds),
    ...Object.fromEntries(shown.map((name) => [name, sydneyWallTime(Date.parse(plan[name] ?? ''))])),
  };
}

/** The desk deals in minutes. Seconds that the course API gave are kept while their minute is. */
function instantTyped(typed: Typed, name: (typeof TIMES)[number], stored: Trial | undefined): string | undefined {
  const wallTime = String(typed[name] ?? '');
  if (!wallTime && name === 'releaseAt') return undefined;
  if (stored && sydneyWallTime(stored[name]) === wallTime) return iso(stored[name]);
  const [, day, time] = /^(.+)T(\d\d:\d\d)$/.exec(wallTime) ?? [];
  const instant = day && dayInput.safeParse(day).success ? sydneyInstant(day, time) : NaN;
  // Sydney's clocks skip an hour each October.
  return Number.isNaN(instant) || sydneyWallTime(instant) !== wallTime ? '' : iso(instant);
}

function parsePlan(typed: Typed, stored: Trial | undefined): TrialBody {
  const times = Object.fromEntries(TIMES.map((name) => [name, instantTyped(typed, name, stored)]));
  const mistyped = Object.fromEntries(TIMES.flatMap((name) => (times[name] === '' ? [[name, A_TIME]] : [])));
  const paperIds = PAPER_FIELDS.map((name) => typed[name]).filter(Boolean);
  const plan = {
    ...times,
    title: typed.title,
    classIds: [typed.classIds ?? []].flat(),
    paperIds,
    reminders: typed.reminders === 'on',
  };
  return parseTyped(trialBody, plan, { ...WORDING, ...mistyped });
}

function fieldsOf(classes: ClassInCourse[], papers: ListedPaper[], form: FormState): Content {
  const options = papers.map(({ id: value, title, subject, allowedSeconds, courseName }) => ({
    value,
    label: `${title} · ${SUBJECT_NAMES[subject]} · ${Math.round(allowedSeconds / 60)} min · ${courseName}`,
  }));
  const timeField = (name: string, label: string, hint: string): Content =>
    field({ name, label, hint, type: 'datetime-local' }, form);
  return [
    field({ name: 'title', label: 'Name', hint: 'Parents and children see it.' }, form),
    PAPER_FIELDS.map((name, slot) =>
      selectField(
        { name, label: slot ? `Then paper ${slot + 1}` : 'Papers', blank: slot ? 'None' : 'Choose the first…' },
        options,
        form,
      ),
    ),
    tickField({ name: 'classIds', label: 'Classes', type: 'checkbox' }, everyClassOptions(classes), form),
    html`<div class="pair">
      ${timeField('opensAt', 'Start', 'Sydney time. No paper opens earlier.')}
      ${timeField('closesAt', 'Closing time', 'The last moment to start the first paper.')}
    </div>`,
    timeField(
      'releaseAt',
      'Results',
      'Optional. Left empty, they come after the closing time, once everyone has finished.',
    ),
    tickField(
      { name: 'reminders', label: 'Reminders', type: 'checkbox', hint: 'Untick this for a supervised room.' },
      [{ value: 'on', label: "Parents may send a message to their child's screen" }],
      form,
    ),
  ];
}

/** A second click finds the trial that the first one set. A form that is gone back to and changed sets another. */
const newTrialId = (typed: Typed, plan: TrialBody): string =>
  hash('sha256', JSON.stringify([typed.id || randomUUID(), plan])).slice(0, 32);

/** Such a class is not offered, but the page may be older than its retirement. */
async function assertNoneRetired(db: Db, classIds: readonly string[], kept: readonly string[] = []): Promise<void> {
  const retired = (await listClasses(db)).find(
    (each) => !isRunning(each) && classIds.includes(each.id) && !kept.includes(each.id),
  );
  if (retired) throw invalid(`${retired.name} is retired.`).about('classIds');
}

async function earlierSittingsOf(db: Db, paperId: string): Promise<string | false> {
  const { title } = await findById(db, 'papers', paperId);
  const { sitters } = await db
    .selectFrom('attempts')
    .select(({ fn }) => fn.countAll<number>().as('sitters'))
    .where((eb) => eb.and({ paperId, isFirst: 1 }))
    .executeTakeFirstOrThrow();
  return (
    sitters > 0 &&
    `${childCount(sitters)} sat ${title} before. Their parents cannot open its questions from the start until the release, and any who sit this trial get no band or rank.`
  );
}

export const trialFormPages: Routes = (app, { store }) => {
  const { db } = store;

  addForm(app, {
    urls: [SET_TRIAL, `${TRIALS}/:id/edit`],
    async load({ params, query }) {
      const stored = params.id ? await findById(db, 'trials', params.id) : undefined;
      const [classes, papers, plan] = await Promise.all([
        listClasses(db),
        listPapers(db),
        stored && planOf(db, stored),
      ]);
      const chosenIds = query.paper?.split(' ') ?? [];
      const chosen = papers.find((paper) => paper.id === chosenIds[0]);
      const courseId = (stored ?? chosen)?.courseId;
      const fits = (each: { courseId: string }): boolean => each.courseId === (courseId ?? each.courseId);
      const usable = papers.filter(
        (paper) => fits(paper) && (paper.kind !== 'challenge' || plan?.paperIds.includes(paper.id)),
      );
      return {
        ...{ stored, plan, chosen, chosenIds },
        classes: classes.filter((each) => (fits(each) && isRunning(each)) || plan?.classIds.includes(each.id)),
        papers: usable.sort((a, b) => Number(b.kind === 'trial') - Number(a.kind === 'trial')),
      };
    },
    values: ({ plan, chosenIds }) =>
      plan ? valuesOf(plan) : { id: randomUUID(), ...paperValues(chosenIds), reminders: 'on' },
    draw({ stored, chosen, classes, papers }, form) {
      const lack = !stored && (classes.length === 0 ? NO_CLASS : papers.length === 0 && NO_PAPER);
      const buttons = stored
        ? { submit: 'Save', cancel: rollUrl(stored.id), remove: `${rollUrl(stored.id)}/remove` }
        : { submit: 'Set the trial', cancel: TRIALS };
      return {
        title: stored ? `Change ${stored.title}` : 'Set a trial',
        section: 'Trials',
        lead: html`Each paper is sat once, and is handed in when its time is up.
        ${chosen && link(`/desk/set-homework?paper=${chosen.id}`, 'Set this paper as ordinary homework instead')}`,
        body: lack || [
          formCard(
            form,
            buttons,
            hidden('id', String(form.values.id ?? '')),
            fieldsOf(classes, papers, form),
            acceptanceField(form),
          ),
          stored && platformId(stored.id),
        ],
      };
    },
    async submit({ stored }, typed) {
      const plan = parsePlan(typed, stored);
      const trialId = stored?.id ?? newTrialId(typed, plan);
      const opensAt = await writeAndFollowUp(store, async (write) => {
        const current = await write.db.selectFrom('trials').selectAll().where('id', '=', trialId).executeTakeFirst();
        if (current && !stored) return current.opensAt;
        if (stored && !current) throw missing('trials', trialId);
        const before = current && (await planOf(write.db, current));
        if (before) assertFresh(typed, factsOf(before), factsOf(plan));
        // The course API, which loads history, has neither of these checks.
        await assertNoneRetired(write.db, plan.classIds, before?.classIds);
        const closesAt = Date.parse(plan.closesAt);
        if (closesAt !== current?.closesAt && closesAt < write.now)
          throw invalid('That time has passed.').about('closesAt');
        await saveTrial(write, trialId, plan);
        const added = plan.paperIds.filter((paperId) => !before?.paperIds.includes(paperId));
        assertAccepted(typed, await Promise.all(added.map((paperId) => earlierSittingsOf(write.db, paperId))));
        return Date.parse(plan.opensAt);
      });
      return { to: rollUrl(trialId), note: `The trial is set for ${instantText(opensAt)}.` };
    },
  });

  const consequence = "It will leave every child's work. No child has started it, and its papers stay.";
  addRemoval(
    app,
    store,
    { table: 'trials', url: TRIALS, list: TRIALS, section: 'Trials', consequence, remove: removeTrial },
    async (trialId) => (await findById(db, 'trials', trialId)).title,
  );
};
