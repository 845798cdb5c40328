import { assignmentType } from '@tracker/core/contract/common';
import type { z } from 'zod';
import { missing } from '../../../platform/db/find';
import type { Db } from '../../../platform/db/tables';
import { tickField, type Option } from '../../../platform/html/fields';
import { parseTyped, type FormState, type Typed } from '../../../platform/html/form';
import { html, type Content } from '../../../platform/html/html';
import { invalid } from '../../../platform/http/refusal';
import type { Routes } from '../../../platform/http/routes';
import { NO_CLASS } from '../college/classes';
import { classOptions, isRunning, listClasses, type ClassInCourse } from '../college/queries';
import { listPapers, type ListedPaper } from '../papers/queries';
import { acceptanceField } from '../parts/consequences';
import { addForm, formCard } from '../parts/form';
import type { Done } from '../parts/layout';
import { button, callout, emptyCard, link } from '../parts/pieces';
import { KINDS } from '../parts/words';
import { isOffice, ownClasses, TUTORS_TOO, type DeskAsked, type Staff } from '../staff-access';
import { SET_TRIAL } from '../trials/queries';
import { daysTyped, typedDays } from './days';
import { choiceFields, LIST, setNote, typedChoice, whenFields, WORDING } from './fields';
import type { Work } from './queries';
import { setWork } from './set-work';

const typedSetting = typedChoice.extend({ ...typedDays.shape, type: assignmentType });

interface Offer {
  staff: Staff;
  classes: ClassInCourse[];
  papers: (ListedPaper & { isSet: boolean })[];
  /** What the address names starts ticked. */
  inClass: ClassInCourse | undefined;
  paper: ListedPaper | undefined;
}

async function loadOffer(db: Db, { query, staff }: DeskAsked): Promise<Offer> {
  const own = ownClasses(staff, await listClasses(db)).filter(isRunning);
  const taught = new Set(own.map(({ courseId }) => courseId));
  const all = await listPapers(db);
  const set = new Set(
    (await db.selectFrom('assignments').select('paperId').distinct().execute()).map((row) => row.paperId),
  );
  const inClass = own.find(({ id }) => id === query.class);
  const paper = all.find(({ id }) => id === query.paper);
  const courseId = (inClass ?? paper)?.courseId;
  const fits = (each: { courseId: string }): boolean => each.courseId === (courseId ?? each.courseId);
  // This week's papers are nearly always ones that have not been set, so they come first.
  const placeOf = ({ id }: ListedPaper): number => (id === paper?.id ? 0 : set.has(id) ? 2 : 1);
  const papers = all
    .filter((each) => taught.has(each.courseId) && fits(each))
    .sort((a, b) => placeOf(a) - placeOf(b))
    .map((each) => ({ ...each, isSet: set.has(each.id) }));
  return { staff, classes: own.filter(fits), papers, inClass, paper };
}

const paperOptions = ({ papers }: Offer): Option[] =>
  papers.map(({ id, title, kind, courseName, isSet }) => ({
    value: id,
    label: `${title} · ${KINDS[kind]} · ${courseName}${isSet ? ' · set before' : ''}`,
  }));

const isTrial = ({ kind }: ListedPaper): boolean => kind === 'trial';
const trialUrl = (...papers: ListedPaper[]): string =>
  `${SET_TRIAL}?${new URLSearchParams({ paper: papers.map(({ id }) => id).join(' ') })}`;

function trialField({ staff, papers }: Offer, form: FormState): Content {
  const hint = isOffice(staff)
    ? 'Otherwise a trial test leads on to Set a trial, and is sat under exam conditions.'
    : 'Only the office sets a trial under exam conditions.';
  const options = [{ value: 'yes', label: 'Set as ordinary homework, with answers shown as soon as it is handed in' }];
  return (
    papers.some(isTrial) &&
    tickField({ name: 'asHomework', label: 'Trial tests', type: 'checkbox', hint }, options, form)
  );
}

function trialAdvice({ staff, paper }: Offer): Content {
  if (!paper || !isTrial(paper) || !isOffice(staff)) return undefined;
  const advice = html`${paper.title} is a trial test. ${link(trialUrl(paper), 'Set it under exam conditions')}, or as
  ordinary homework below.`;
  return html`<div class="form">${callout(advice, 'info')}</div>`;
}

function lackOf({ staff, classes, papers }: Offer): Content {
  if (classes.length === 0)
    return isOffice(staff) ? NO_CLASS : emptyCard('You have no class to set this for. The office can give you one.');
  return (
    papers.length === 0 &&
    emptyCard('There is no paper to set yet.', isOffice(staff) && button('/desk/add-paper', 'Upload a paper'))
  );
}

/** Ordinary homework shows its key at once, so a trial test is never set that way unless that was asked for. */
function trialInstead({ staff, papers }: Offer, typed: Typed): Done | undefined {
  const ticked = papers.filter(({ id }) => [typed.paperId].flat().includes(id));
  const trial = ticked.find(isTrial);
  if (!trial || typed.asHomework === 'yes') return undefined;
  if (isOffice(staff) && ticked.every(isTrial)) {
    return { to: trialUrl(...ticked), note: 'Nothing is set yet. A trial test is set here, under exam conditions.' };
  }
  throw invalid(`${trial.title} is a trial test. Untick it, or choose below to set it as ordinary homework.`).about(
    'paperId',
  );
}

function pick<Item extends { id: string }>(table: 'classes' | 'papers', offered: readonly Item[], id: string): Item {
  const found = offered.find((each) => each.id === id);
  if (!found) throw missing(table, id);
  return found;
}

/** Each paper goes to the ticked classes of its own course, since it counts on no other's leaderboard. */
function workOf(offer: Offer, setting: z.infer<typeof typedSetting>): Omit<Work, 'id'>[] {
  const classes = setting.classId.map((id) => pick('classes', offer.classes, id));
  const papers = setting.paperId.map((id) => pick('papers', offer.papers, id));
  const strayPaper = papers.find(({ courseId }) => classes.every((each) => each.courseId !== courseId));
  if (strayPaper) {
    throw invalid(
      `${strayPaper.title} belongs to ${strayPaper.courseName}, and no class of that course is ticked.`,
    ).about('paperId');
  }
  const strayClass = classes.find(({ courseId }) => papers.every((each) => each.courseId !== courseId));
  if (strayClass) {
    throw invalid(`${strayClass.name} is in ${strayClass.courseName}, and no paper of that course is ticked.`).about(
      'classId',
    );
  }
  return papers.flatMap(({ id: paperId, title, kind, courseId }) => {
    const work = { paperId, title, kind, type: setting.type, ...daysTyped(kind, setting) };
    return classes
      .filter((each) => each.courseId === courseId)
      .map(({ id, name }) => ({ ...work, classId: id, className: name }));
  });
}

export const setHomeworkPage: Routes = (app, { store }) =>
  addForm(app, {
    urls: ['/desk/set-homework'],
    roles: TUTORS_TOO,
    load: (asked) => loadOffer(store.db, asked),
    values: ({ classes, papers, inClass, paper }) => ({
      classId: (classes.length === 1 ? classes[0] : inClass)?.id,
      paperId: (papers.length === 1 ? papers[0] : paper)?.id,
      type: 'new',
    }),
    draw: (offer, form) => ({
      title: 'Set homework',
      section: 'Homework',
      lead: 'Each paper is set for the ticked classes of its own course. To set the weekly challenge, tick a paper of that kind.',
      body: lackOf(offer) || [
        trialAdvice(offer),
        formCard(
          form,
          { submit: 'Set homework', cancel: LIST },
          choiceFields(classOptions(offer.classes), paperOptions(offer), form),
          trialField(offer, form),
          whenFields(form),
          acceptanceField(form),
        ),
      ],
    }),
    async submit(offer, typed) {
      const elsewhere = trialInstead(offer, typed);
      if (elsewhere) return elsewhere;
      const wanted = workOf(offer, parseTyped(typedSetting, typed, WORDING));
      const added = await store.write((write) => setWork(write, typed, wanted));
      return { to: LIST, note: setNote(added, wanted.length) };
    },
  });
