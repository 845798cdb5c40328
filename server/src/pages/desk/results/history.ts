import { stateAt } from '@tracker/core/rules/activity';
import { counted } from '@tracker/core/rules/counted';
import { resultOf } from '@tracker/core/rules/marking';
import { SUBJECT_NAMES } from '@tracker/core/rules/subject-names';
import { sydneyDay } from '@tracker/core/rules/sydney';
import type { Routes } from '../../../platform/http/routes';
import { attemptsOf } from '../../../results/college/queries';
import { addPage } from '../parts/layout';
import { badge, button, card, emptyCard, link, paged, ROWS_PER_PAGE, table } from '../parts/pieces';
import { dayText } from '../parts/words';
import { findChild, isOffice, TUTORS_TOO } from '../staff-access';
import { attemptUrl, historyUrl } from './addresses';
import { reachOf } from './reach';
import { resultText } from './words';

export const historyPage: Routes = (app, { store: { db }, clock }) =>
  addPage(
    app,
    historyUrl(':id'),
    async ({ params, query, staff }) => {
      const { id, firstName } = await findChild(db, staff, params.id ?? '');
      const found = attemptsOf(db, reachOf(staff)).where('childId', '=', id);
      const { total } = await found.select(({ fn }) => fn.countAll<number>().as('total')).executeTakeFirstOrThrow();
      const { offset, pager } = paged(total, query);
      const items = await found
        .innerJoin('papers', 'papers.id', 'attempts.paperId')
        .selectAll('attempts')
        .select(['title', 'subject', 'maxScore', 'passPercent'])
        .orderBy('startedAt', 'desc')
        .orderBy('attempts.id', 'desc')
        .limit(ROWS_PER_PAGE)
        .offset(offset)
        .execute();

      const now = clock();
      const list = table(items, {
        Paper: (attempt) => link(attemptUrl(attempt.id), attempt.title),
        Subject: ({ subject }) => SUBJECT_NAMES[subject],
        Started: ({ startedAt }) => dayText(sydneyDay(startedAt)),
        Result: (attempt) => [
          resultText(stateAt(attempt, now), resultOf(attempt)),
          attempt.submittedAt !== null && !attempt.isFirst && [' ', badge('Retake', 'neutral')],
        ],
      });
      const where = isOffice(staff) ? '' : ' in your classes';
      return {
        title: `${firstName}'s results`,
        section: 'Results',
        lead: `Student ID ${id}${total > 0 ? ` · ${counted(total, 'attempt')}${where}, latest first` : ''}`,
        actions: isOffice(staff) && button(`/desk/children/${id}`, "Child's page", 'secondary'),
        body: total > 0 ? [card(undefined, list), pager] : emptyCard(`${firstName} has not started a paper${where}.`),
      };
    },
    TUTORS_TOO,
  );
