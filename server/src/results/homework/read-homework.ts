import type { HomeworkItem, HomeworkReply } from '@tracker/core/contract/homework';
import { addDays } from '@tracker/core/rules/days';
import { isLate, isMissed, NEWLY_MISSED_FOR, statusAt } from '@tracker/core/rules/homework';
import { resultOf } from '@tracker/core/rules/marking';
import { endOfSydneyDay, sydneyOffsets } from '@tracker/core/rules/sydney';
import { DAY, iso, isoOrNull } from '@tracker/core/rules/time';
import { listTerms } from '../../catalogue/college/queries';
import { placeIn } from '../../catalogue/trials/queries';
import type { Db, Row } from '../../platform/db/tables';
import { allowedFor } from '../../sitting/work/child-trials';
import { listTasks, type Task } from '../../sitting/work/list-tasks';
import { factsOf, lapsesAtOf } from '../../sitting/work/task-facts';
import { choosePage, type Page } from './choose-page';
import { outstandingFrom } from './outstanding';
import { readPreviousPercents } from './previous-results';

const titles = new Intl.Collator('en-AU', { numeric: true });
const inTrialOrder = ({ turn: a }: Task, { turn: b }: Task): number =>
  a && b
    ? a.trial.opensAt - b.trial.opensAt || titles.compare(a.trial.id, b.trial.id) || a.position - b.position
    : Number(!a) - Number(!b);
const inDayOrder = (a: Task, b: Task): number =>
  inTrialOrder(a, b) ||
  Number(a.type === 'revision') - Number(b.type === 'revision') ||
  titles.compare(a.title, b.title);

/** Reading a little of the term before nearly always shows that there is earlier work, with no second query. */
const DAYS_OF_OVERLAP = 21;

async function readFirstPage(db: Db, childId: string, terms: Row<'terms'>[], now: number): Promise<Page> {
  const from = await outstandingFrom(db, childId, terms, now - NEWLY_MISSED_FOR);
  const dueFrom = from && addDays(from, -DAYS_OF_OVERLAP);
  const recent = await listTasks(db, childId, now, { dueFrom });
  const page = choosePage(recent, terms, now);
  if (page.earlier || !dueFrom) return page;
  const older = await listTasks(db, childId, now, { dueTo: addDays(dueFrom, -1) });
  return choosePage([...older, ...recent], terms, now);
}

export async function readHomework(db: Db, childId: string, now: number, before?: string): Promise<HomeworkReply> {
  const terms = await listTerms(db);
  const { days, earlier } = before
    ? choosePage(await listTasks(db, childId, now, { dueTo: addDays(before, -1) }), terms, now, before)
    : await readFirstPage(db, childId, terms, now);
  const shown = days.flatMap(([, due]) => due);
  const previousPercents = await readPreviousPercents(db, childId, shown);

  const describe = (task: Task): HomeworkItem => {
    const { assignmentId, title, subject, kind, type, questionCount, attempt, turn } = task;
    const facts = factsOf(task, terms);
    return {
      assignmentId,
      title,
      subject,
      kind,
      type,
      questionCount,
      allowedSeconds: allowedFor(task),
      trial: turn ? { ...placeIn(turn.trial, turn.position), isReleased: turn.trial.releasedAt !== null } : null,
      opensAt: isoOrNull(task.opensAt),
      closesAt: isoOrNull(task.closesAt),
      status: statusAt(facts, now),
      missed: isMissed(facts, now),
      late: isLate(task),
      attemptId: attempt?.id ?? null,
      attemptState: attempt?.state ?? null,
      ...resultOf({
        score: attempt?.score ?? null,
        outOf: attempt?.outOf,
        maxScore: task.maxScore,
        passPercent: task.passPercent,
      }),
      previousPercent: previousPercents.get(task) ?? null,
    };
  };

  const windowEdges = shown.flatMap(({ opensAt, closesAt }) => [opensAt ?? now, closesAt ?? now]);
  return {
    serverNow: iso(now),
    sydneyOffsets: sydneyOffsets([now, now + 365 * DAY, ...windowEdges]),
    days: days.map(([date, due]) => ({
      date,
      dueAt: iso(endOfSydneyDay(date)),
      lapsesAt: isoOrNull(lapsesAtOf(terms, date)),
      items: due.sort(inDayOrder).map(describe),
    })),
    earlier,
  };
}
