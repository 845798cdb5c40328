import { counted } from '@tracker/core/rules/counted';
import { ROLL_STATUSES, type RollStatus } from '@tracker/core/rules/roll';
import type { Trial } from '../../../catalogue/trials/queries';
import { groupBy } from '../../../platform/group-by';
import { field, selectField } from '../../../platform/html/fields';
import { formState, type Asked } from '../../../platform/html/form';
import { html, type Content } from '../../../platform/html/html';
import type { Routes } from '../../../platform/http/routes';
import { describeSeats } from '../../../sitting/trials/describe-seats';
import { readRoll, type RollEntry } from '../../../sitting/trials/read-roll';
import { closeTrial } from '../../../sitting/trials/release';
import { addConfirmation } from '../parts/confirm';
import { addPage } from '../parts/layout';
import { button, card, emptyCard, filterForm, link, pageOf, table } from '../parts/pieces';
import { selfUpdating } from '../parts/self-updating';
import { childCount, instantText, number, searchFor } from '../parts/words';
import { isOffice, TUTORS_TOO } from '../staff-access';
import { readAskedTrial, rollUrl, seatUrl, stageBadge, TRIALS } from './queries';
import { notesOf, progressText, statusBadge, statusName, timeText } from './wording';

/** The rest have a tile only while someone has them. */
const ALWAYS_TILED: RollStatus[] = ['lost', 'not_started', 'idle', 'working', 'finished'];

/** Within a status the order stays by name, so that rows do not move under a tutor's finger. */
const byNeed = (a: RollEntry, b: RollEntry): number =>
  ROLL_STATUSES.indexOf(a.status) - ROLL_STATUSES.indexOf(b.status);

function stageText(trial: Trial, now: number): string {
  const { opensAt, closesAt, releaseAt, closedAt, releasedAt } = trial;
  if (releasedAt !== null) return `Results were released ${instantText(releasedAt)}.`;
  if (closedAt !== null) return 'No more papers can be started. Results go out as soon as no one is sitting.';
  const results =
    now < releaseAt
      ? `Results: ${releaseAt === closesAt ? 'after that' : `from ${timeText(releaseAt, now)}`}, once everyone has finished.`
      : 'Results go out once no one is sitting or between papers, and half an hour after any hand-in with no word from the page.';
  return `${now < opensAt ? 'Starts' : 'Started'} ${instantText(opensAt)}. Closing time: ${timeText(closesAt, opensAt)}. ${results}`;
}

function statusTiles(entries: readonly RollEntry[], query: Asked['query']): Content {
  const byStatus = groupBy(entries, ({ status }) => status);
  const tiled = ROLL_STATUSES.filter(
    (status) => byStatus.has(status) || ALWAYS_TILED.includes(status) || status === query.status,
  );
  return html`<nav class="tiles compact" aria-label="Show only">
    ${tiled.map((status) => {
      const isChosen = status === query.status;
      const to = new URLSearchParams({ class: query.class ?? '', status: isChosen ? '' : status });
      return html`<a class="card" href="?${String(to)}" aria-current="${String(isChosen)}">
        <strong>${number(byStatus.get(status)?.length ?? 0)}</strong> ${statusName(status)}
      </a>`;
    })}
  </nav>`;
}

function releaseWarning(entries: readonly RollEntry[]): string {
  const count = (isCounted: (entry: RollEntry) => boolean): number => entries.filter(isCounted).length;
  const sitting = count(({ isSitting }) => isSitting);
  const shutOut = count(({ hasPapersAhead }) => hasPapersAhead);
  const unheard = count(({ takesLateAnswers }) => takesLateAnswers);
  return [
    'Parents will see every mark, answer and explanation, and no more papers can be started. This cannot be undone.',
    shutOut > 0 && `${childCount(shutOut)} will lose a paper that is not yet started.`,
    sitting > 0 && `It will wait for the ${counted(sitting, 'paper')} being sat now.`,
    unheard > 0 &&
      `${childCount(unheard)} may still have answers on a device; the roll will offer to count any that come.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export const rollPages: Routes = (app, { store, clock }) => {
  const { db } = store;

  addPage(
    app,
    `${TRIALS}/:id`,
    async (asked) => {
      const { query, staff } = asked;
      const { trial, classes, papers } = await readAskedTrial(db, asked);
      const [now, url] = [clock(), rollUrl(trial.id)];
      const chosen = classes.find(({ id }) => id === query.class);
      const classIds = chosen ? [chosen.id] : isOffice(staff) ? undefined : classes.map(({ id }) => id);
      const entries = await readRoll(db, trial, now, { classIds });
      const matches = searchFor(query.search);
      const wanted = entries.filter(
        (entry) => entry.status === (query.status || entry.status) && matches(entry.firstName, entry.childId),
      );
      const { items, pager } = pageOf(wanted.sort(byNeed), query);
      const names = new Map(classes.map(({ id, name }) => [id, name]));
      const list = table(await describeSeats(db, trial, items, now), {
        Child: ({ childId, firstName }) =>
          html`${link(seatUrl(trial.id, childId), firstName)} <small class="muted">${childId}</small>`,
        ...(!chosen && classes.length > 1 && { Class: ({ classId }) => names.get(classId) }),
        Status: ({ status }) => statusBadge(status),
        Progress: (entry) => progressText(entry, papers, now),
        Notes: (entry) => notesOf(entry, trial, now),
      });
      const filters = formState(query);
      const classOptions = classes.map(({ id, name }) => ({ value: id, label: name }));
      const mayRelease = isOffice(staff) && trial.closedAt === null && now >= trial.opensAt;
      return {
        title: trial.title,
        section: 'Trials',
        lead: `${papers.map(({ title }) => title).join(', then ')}.`,
        actions: [
          button(`${url}/codes${chosen ? `?class=${chosen.id}` : ''}`, 'Sign-in codes', 'secondary'),
          isOffice(staff) && button(`${url}/edit`, 'Change', 'secondary'),
        ],
        body: [
          filterForm(
            classes.length > 1 &&
              selectField({ name: 'class', label: 'Class', blank: 'All classes' }, classOptions, filters),
            field({ name: 'search', label: 'First name or student ID', type: 'search' }, filters),
          ),
          selfUpdating(
            html`<div class="stage">
              <p>${stageBadge(trial, now)} ${stageText(trial, now)}</p>
              ${mayRelease && button(`${url}/release`, 'Release results', 'secondary')}
            </div>`,
            statusTiles(entries, query),
            items.length > 0
              ? [card(undefined, list), pager]
              : emptyCard('No child matches.', button(url, 'Show everyone', 'secondary')),
          ),
        ],
      };
    },
    TUTORS_TOO,
  );

  addConfirmation(app, store, { url: `${TRIALS}/:id/release`, section: 'Trials' }, async (asked) => {
    const { trial } = await readAskedTrial(db, asked);
    return {
      title: `Release the results of ${trial.title}?`,
      consequence:
        trial.closedAt === null ? releaseWarning(await readRoll(db, trial, clock())) : stageText(trial, clock()),
      verb: 'Release results',
      cancel: rollUrl(trial.id),
      // The next sweep does the rest, while the roll shows how far it has got.
      act: (write) => closeTrial(write, trial.id, asked.staff),
      done: { to: rollUrl(trial.id), note: 'The trial is closed for its release.' },
    };
  });
};
