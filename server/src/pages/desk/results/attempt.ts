import type { ReportQuestion } from '@tracker/core/contract/report';
import { stateAt } from '@tracker/core/rules/activity';
import { resultOf } from '@tracker/core/rules/marking';
import { clockText } from '@tracker/core/rules/time';
import { ownVersion, readPaperText, selectQuestions } from '../../../catalogue/papers/queries';
import { ATTEMPT_COLUMNS } from '../../../people/access';
import { findById, missing } from '../../../platform/db/find';
import { html, type Content } from '../../../platform/html/html';
import type { Routes } from '../../../platform/http/routes';
import { attemptsOf } from '../../../results/college/queries';
import { readAnswers } from '../../../results/reports/read-answers';
import { questionCards } from '../papers/question-card';
import { addPage } from '../parts/layout';
import { button, link } from '../parts/pieces';
import { instantText } from '../parts/words';
import { maySeeChild, TUTORS_TOO } from '../staff-access';
import { attemptUrl, historyUrl } from './addresses';
import { reachOf } from './reach';
import { resultText } from './words';

function wrongOnes(answers: readonly ReportQuestion[]): Content {
  const wrong = answers.filter(({ correct }) => correct === false);
  return (
    wrong.length > 0 &&
    html`<p class="jumps">Wrong or blank: ${wrong.map(({ index }) => link(`#question-${index}`, index))}</p>`
  );
}

export const attemptPage: Routes = (app, { store: { db }, clock }) =>
  addPage(
    app,
    attemptUrl(':id'),
    async ({ params: { id = '' }, staff }) => {
      const attempt = await attemptsOf(db, reachOf(staff))
        .innerJoin('papers', 'papers.id', 'attempts.paperId')
        .innerJoin('paperVersions', ownVersion)
        .select([...ATTEMPT_COLUMNS, 'outOf', 'activeSeconds', 'idleSeconds'])
        .where('attempts.id', '=', id)
        .executeTakeFirst();
      if (!attempt) throw missing('attempts', id);
      const { childId, title, startedAt, submittedAt, activeSeconds, idleSeconds, allowedSeconds } = attempt;
      const { firstName } = await findById(db, 'children', childId);
      const questions = await selectQuestions(db, attempt).selectAll().execute();
      const answers = questions.map(await readAnswers(db, attempt));

      const when = submittedAt === null ? `started ${instantText(startedAt)}` : `handed in ${instantText(submittedAt)}`;
      const times =
        submittedAt === null
          ? 'Not handed in. These are the answers so far, unmarked.'
          : `${clockText(activeSeconds)} working and ${clockText(idleSeconds)} idle, of ${clockText(allowedSeconds)} allowed.`;
      return {
        title: `${firstName}: ${title}`,
        section: 'Results',
        lead: `Student ID ${childId} · ${when}`,
        actions: (await maySeeChild(db, staff, childId)) && button(historyUrl(childId), 'All attempts', 'secondary'),
        body: [
          html`<section class="card form">
            <h2>${resultText(stateAt(attempt, clock()), resultOf(attempt))}</h2>
            <p>${times}</p>
            ${wrongOnes(answers)}
          </section>`,
          await questionCards(await readPaperText(db, attempt), { answers }),
        ],
      };
    },
    TUTORS_TOO,
  );
