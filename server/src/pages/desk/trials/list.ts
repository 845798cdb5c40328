import { counted } from '@tracker/core/rules/counted';
import { sydneyDay } from '@tracker/core/rules/sydney';
import { paperIdsOf, type Trial } from '../../../catalogue/trials/queries';
import type { Db } from '../../../platform/db/tables';
import { html, type Content } from '../../../platform/html/html';
import type { Routes } from '../../../platform/http/routes';
import { addPage } from '../parts/layout';
import { button, card, emptyCard, link, pageOf, table } from '../parts/pieces';
import { instantText } from '../parts/words';
import { inOwnClasses, isOffice, TUTORS_TOO, type Staff } from '../staff-access';
import { rollUrl, SET_TRIAL, stageBadge, TRIALS } from './queries';

const listOwnTrials = (db: Db, staff: Staff): Promise<(Trial & { courseName: string })[]> =>
  db
    .selectFrom('trials')
    .innerJoin('courses', 'courses.id', 'trials.courseId')
    .selectAll('trials')
    .select('courses.name as courseName')
    .where(
      'trials.id',
      'in',
      db
        .selectFrom('assignments')
        .select('trialId')
        .$narrowType<{ trialId: string }>()
        .where('trialId', 'is not', null)
        .where(inOwnClasses(staff, 'classId')),
    )
    .orderBy('opensAt', 'desc')
    .orderBy('trials.id')
    .execute();

/** For the desk's first page: the way to the roll, from a trial's day until its release. */
export async function trialsInProgress(db: Db, staff: Staff, now: number): Promise<Content> {
  const trials = (await listOwnTrials(db, staff)).filter(
    ({ opensAt, releasedAt }) => releasedAt === null && sydneyDay(opensAt) <= sydneyDay(now),
  );
  return trials.map((trial) =>
    card(
      trial.title,
      html`<p>
        ${stageBadge(trial, now)} ${trial.courseName}. ${now < trial.opensAt ? 'Starts' : 'Started'}
        ${instantText(trial.opensAt)}.
      </p>`,
      button(rollUrl(trial.id), 'Open the roll'),
    ),
  );
}

export const trialListPage: Routes = (app, { store, clock }) =>
  addPage(
    app,
    TRIALS,
    async ({ staff, query }) => {
      const { items, pager } = pageOf(await listOwnTrials(store.db, staff), query);
      const setOne = isOffice(staff) && button(SET_TRIAL, 'Set a trial');
      const list = table(items, {
        Trial: ({ id, title }) => link(rollUrl(id), title),
        Course: ({ courseName }) => courseName,
        Starts: ({ opensAt }) => instantText(opensAt),
        Papers: (trial) => counted(paperIdsOf(trial).length, 'paper'),
        Stage: (trial) => stageBadge(trial, clock()),
      });
      return {
        title: 'Trials',
        section: 'Trials',
        lead: 'Up to four papers, sat in order against the clock. No parent or child sees a mark until the results are released.',
        actions: items.length > 0 && setOne,
        body: items.length > 0 ? [card(undefined, list), pager] : emptyCard('No trial has been set.', setOne),
      };
    },
    TUTORS_TOO,
  );
