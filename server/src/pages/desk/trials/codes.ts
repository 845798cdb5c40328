import type { Trial } from '../../../catalogue/trials/queries';
import { issueTrialCodes, passEndsAt } from '../../../people/children/trial-passes';
import { html, type Content, type Html } from '../../../platform/html/html';
import type { Routes } from '../../../platform/http/routes';
import type { Services } from '../../../platform/services';
import { readRoll } from '../../../sitting/trials/read-roll';
import { addPage } from '../parts/layout';
import { button, card, emptyCard, link, points, table } from '../parts/pieces';
import { TUTORS_TOO } from '../staff-access';
import { readAskedTrial, rollUrl, TRIALS } from './queries';

/** Shows each child's code, or is undefined once the trial's codes have stopped working. */
export async function codesFor(
  { store, config, clock }: Services,
  trial: Trial,
  childIds: string[],
): Promise<((childId: string) => Html) | undefined> {
  if (clock() >= passEndsAt(trial)) return undefined;
  const codes = await store.write((write) => issueTrialCodes(write, config.courseKey, trial.id, childIds));
  return (childId) => html`<code class="pass">${codes.get(childId)?.replace(/^.{4}/, '$& ')}</code>`;
}

export const codeUse = (publicUrl: string): Content =>
  html`At a college computer, a child opens <strong>${publicUrl}/sit</strong> and types their code. It opens this trial
    alone, on its day.`;

export const codesPage: Routes = (app, services) =>
  addPage(
    app,
    `${TRIALS}/:id/codes`,
    async (asked) => {
      const { store, clock, config } = services;
      const { trial, classes } = await readAskedTrial(store.db, asked);
      const frame = { section: 'Trials', lead: codeUse(config.publicUrl) } as const;
      const back = button(rollUrl(trial.id), 'Back to the roll', 'secondary');
      const chosen = classes.find(({ id }) => id === asked.query.class || classes.length === 1);
      if (!chosen) {
        const choices = points(classes.map(({ id, name }) => link(`${rollUrl(trial.id)}/codes?class=${id}`, name)));
        return { ...frame, title: `Codes for ${trial.title}`, actions: back, body: card('Choose a class', choices) };
      }
      const entries = await readRoll(store.db, trial, clock(), { classIds: [chosen.id] });
      const codeOf = await codesFor(
        services,
        trial,
        entries.map(({ childId }) => childId),
      );
      const list =
        codeOf &&
        table(entries, {
          Child: ({ firstName }) => firstName,
          'Student ID': ({ childId }) => childId,
          Code: ({ childId }) => codeOf(childId),
        });
      return {
        ...frame,
        title: `${chosen.name}'s codes for ${trial.title}`,
        actions: [list && html`<button data-print>Print</button>`, back],
        body: list ? card(undefined, list) : emptyCard("This trial's day is over, and its codes no longer work."),
      };
    },
    TUTORS_TOO,
  );
