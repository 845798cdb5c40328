import { counted } from '@tracker/core/rules/counted';
import { resultOf } from '@tracker/core/rules/marking';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Db, Row, Tables } from '../../../platform/db/tables';
import { html, type Content } from '../../../platform/html/html';
import type { Routes } from '../../../platform/http/routes';
import { addPage, sendDone, type View } from '../parts/layout';
import { badge, button, card, emptyCard, link, paged, pageOf, ROWS_PER_PAGE, table } from '../parts/pieces';
import { instantText } from '../parts/words';
import { deskRoute, EVERY_ROLE, type DeskAsked, type Staff } from '../staff-access';
import { claimNextScript, readClaims } from './claims';
import { isMarker, selectMarked, selectWaiting, TUTORS_LATEST } from './queries';

export const QUEUE = '/desk/marking';
const NEXT = '/desk/mark-next';

export const postButton = (url: string, label: string, look = ''): Content =>
  html`<form method="post" action="${url}"><button class="${look}">${label}</button></form>`;

export const nextButton = postButton(NEXT, 'Mark the next');

type Script = Pick<Row<'attempts'>, 'id' | 'childId' | 'state' | 'submittedAt' | 'score' | 'outOf'> &
  Pick<Row<'children'>, 'firstName' | 'nickname'> &
  Pick<Row<'papers'>, 'title' | 'maxScore' | 'passPercent'>;

/** A page's ids are found first, from an index alone, so that only its own attempts are read. */
async function scriptTable(
  db: Db,
  staff: Staff,
  page: readonly { id: string }[],
  markCell: (script: Script) => Content,
): Promise<Content> {
  const ids = page.map(({ id }) => id);
  const scripts = await db
    .selectFrom('attempts')
    .innerJoin('papers', 'papers.id', 'attempts.paperId')
    .innerJoin('children', 'children.id', 'attempts.childId')
    .select(['attempts.id', 'childId', 'state', 'submittedAt', 'score', 'outOf', 'firstName', 'nickname'])
    .select(['title', 'maxScore', 'passPercent'])
    .where('attempts.id', 'in', ids)
    .execute();
  scripts.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
  return card(
    undefined,
    table(scripts, {
      Child: ({ firstName, nickname, childId }) => (isMarker(staff) ? nickname : `${firstName} (${childId})`),
      Paper: ({ title }) => title,
      'Handed in': ({ submittedAt }) => instantText(submittedAt ?? 0),
      Mark: markCell,
    }),
  );
}

/** A tutor's list is short but costly to filter, so it is read once and not counted first. */
async function pageOfIds<Table extends keyof Tables>(
  ordered: SelectQueryBuilder<Tables, Table, { id: string }>,
  { staff, query }: DeskAsked,
): Promise<{ total: number; items: { id: string }[]; pager: Content }> {
  if (staff.role === 'tutor') {
    const all = await ordered.execute();
    return { total: all.length, ...pageOf(all, query) };
  }
  const counting = ordered
    .clearSelect()
    .clearOrderBy()
    .select(sql<number>`count(*)`.as('total'));
  const { total } = await counting.executeTakeFirstOrThrow();
  const { offset, pager } = paged(total, query);
  return { total, pager, items: await ordered.limit(ROWS_PER_PAGE).offset(offset).execute() };
}

async function waitingView(db: Db, now: number, asked: DeskAsked): Promise<View> {
  const { staff } = asked;
  const { total, items, pager } = await pageOfIds(selectWaiting(db, staff), asked);
  const claims = await readClaims(db, now, asked);
  const markCell = ({ id }: Script): Content => {
    const claim = claims.get(id);
    if (!claim || claim.isMine) return link(`${QUEUE}/${id}`, claim ? 'Carry on' : 'Mark');
    return link(`${QUEUE}/${id}`, badge(`With ${claim.name}`, 'neutral'));
  };
  return {
    title: 'Marking',
    section: 'Marking',
    lead: total > 0 && `${counted(total, 'paper')} waiting, oldest first.`,
    actions: [total > 0 && nextButton, button(`${QUEUE}?show=marked`, 'See marked writing', 'secondary')],
    body:
      items.length > 0
        ? [await scriptTable(db, staff, items, markCell), pager]
        : emptyCard('Nothing to mark. Writing appears here when it is handed in.'),
  };
}

async function markedView(db: Db, asked: DeskAsked): Promise<View> {
  const { staff } = asked;
  const latestFirst = selectMarked(db, staff)
    .select('attemptId as id')
    .orderBy('markedAt', 'desc')
    .orderBy('attemptId', 'desc');
  const { total, items, pager } = await pageOfIds(latestFirst, asked);
  const markCell = (script: Script): Content => {
    const { score, maxScore } = resultOf(script);
    const unscored = script.state === 'held' ? 'Marked, awaiting release' : 'Partly marked';
    return link(`${QUEUE}/${script.id}`, score === null ? unscored : `${score} of ${maxScore}`);
  };
  return {
    title: isMarker(staff) ? 'Writing that you marked' : 'Marked writing',
    section: 'Marking',
    lead: total > 0 && [
      'The latest mark is first. Open one to correct it.',
      staff.role === 'tutor' && ` At most ${TUTORS_LATEST} are listed; the office has them all.`,
    ],
    actions: button(QUEUE, 'See the queue', 'secondary'),
    body: items.length > 0 ? [await scriptTable(db, staff, items, markCell), pager] : emptyCard('None yet.'),
  };
}

export const queuePage: Routes = (app, { store, clock }) => {
  const { db } = store;
  addPage(
    app,
    QUEUE,
    (asked) => (asked.query.show === 'marked' ? markedView(db, asked) : waitingView(db, clock(), asked)),
    EVERY_ROLE,
  );

  app.post(NEXT, deskRoute(EVERY_ROLE), async (request, reply) => {
    const id = await store.write((write) => claimNextScript(write, request));
    if (id) return reply.redirect(`${QUEUE}/${id}`, 303);
    return sendDone(reply, { to: QUEUE, note: 'There is no other script for you just now.' });
  });
};
