import { counted } from '@tracker/core/rules/counted';
import { resultOf } from '@tracker/core/rules/marking';
import type { Db } from '../../../platform/db/tables';
import type { Routes } from '../../../platform/http/routes';
import { addPage } from '../parts/layout';
import { button, card, emptyCard, link, paged, ROWS_PER_PAGE, table } from '../parts/pieces';
import { instantText } from '../parts/words';

export const QUEUE = '/desk/marking';

export const oldestUnmarked = (db: Db): Promise<{ id: string } | undefined> =>
  db
    .selectFrom('attempts')
    .select('id')
    .where('state', '=', 'marking')
    .orderBy('submittedAt')
    .orderBy('id')
    .limit(1)
    .executeTakeFirst();

export const queuePage: Routes = (app, { store: { db } }) =>
  addPage(app, QUEUE, async ({ query }) => {
    const showsMarked = query.show === 'marked';
    const found = db
      .selectFrom('attempts')
      .where('state', '=', showsMarked ? 'marked' : 'marking')
      .$if(showsMarked, (all) => all.where('attempts.id', 'in', db.selectFrom('writingMarks').select('attemptId')));
    const { total } = await found.select(({ fn }) => fn.countAll<number>().as('total')).executeTakeFirstOrThrow();
    const { offset, pager } = paged(total, query);
    const items = await found
      .innerJoin('papers', 'papers.id', 'attempts.paperId')
      .innerJoin('children', 'children.id', 'attempts.childId')
      .select([
        'attempts.id',
        'childId',
        'firstName',
        'title',
        'submittedAt',
        'score',
        'outOf',
        'maxScore',
        'passPercent',
      ])
      .orderBy('submittedAt', showsMarked ? 'desc' : 'asc')
      .orderBy('attempts.id')
      .limit(ROWS_PER_PAGE)
      .offset(offset)
      .execute();
    const list = table(items, {
      Child: ({ firstName, childId }) => `${firstName} (${childId})`,
      Paper: ({ title }) => title,
      'Handed in': ({ submittedAt }) => instantText(submittedAt ?? 0),
      Mark(attempt) {
        const { score, maxScore } = resultOf(attempt);
        return link(`${QUEUE}/${attempt.id}`, score === null ? 'Mark' : `${score} of ${maxScore}`);
      },
    });
    const none = showsMarked
      ? 'No writing has been marked yet.'
      : 'Nothing to mark. Writing appears here when it is handed in.';
    return {
      title: showsMarked ? 'Marked writing' : 'Marking',
      section: 'Marking',
      lead:
        total > 0 &&
        (showsMarked ? 'Newest first. Open one to correct it.' : `${counted(total, 'paper')} waiting, oldest first.`),
      actions: showsMarked
        ? button(QUEUE, 'See the queue', 'secondary')
        : button(`${QUEUE}?show=marked`, 'See marked writing', 'secondary'),
      body: total > 0 ? [card(undefined, list), pager] : emptyCard(none),
    };
  });
