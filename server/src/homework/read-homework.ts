import type { HomeworkItem, HomeworkReply } from '@tracker/core/contract/homework';
import { addDays } from '@tracker/core/rules/days';
import { statusAt } from '@tracker/core/rules/homework';
import { resultOf } from '@tracker/core/rules/marking';
import { endOfSydneyDay, sydneyOffsets } from '@tracker/core/rules/sydney';
import { DAY, iso, isoOrNull } from '@tracker/core/rules/time';
import { listTerms } from '../college/queries';
import type { Db } from '../db/tables';
import { choosePage } from './choose-page';
import { listTasks, type Task } from './list-tasks';
import { readPreviousPercents } from './previous-results';
import { factsOf, lapsesAtOf } from './task-facts';

const titles = new Intl.Collator('en-AU', { numeric: true });
const inDayOrder = (a: Task, b: Task): number =>
  Number(a.type === 'revision') - Number(b.type === 'revision') || titles.compare(a.title, b.title);

export async function readHomework(db: Db, childId: string, now: number, before?: string): Promise<HomeworkReply> {
  const [terms, tasks] = await Promise.all([
    listTerms(db),
    listTasks(db, childId, now, { dueTo: before && addDays(before, -1) }),
  ]);
  const { days, earlier } = choosePage(tasks, terms, now, before);
  const shown = days.flatMap(([, due]) => due);
  const previousPercents = await readPreviousPercents(db, childId, shown);

  const describe = (task: Task): HomeworkItem => {
    const { assignmentId, title, subject, kind, type, questionCount, allowedSeconds, attempt } = task;
    return {
      assignmentId,
      title,
      subject,
      kind,
      type,
      questionCount,
      allowedSeconds,
      opensAt: isoOrNull(task.opensAt),
      closesAt: isoOrNull(task.closesAt),
      status: statusAt(factsOf(task, terms), now),
      late: (attempt?.submittedAt ?? 0) >= task.dueAt,
      attemptId: attempt?.id ?? null,
      attemptState: attempt?.state ?? null,
      ...resultOf({ score: attempt?.score ?? null, maxScore: task.maxScore, passPercent: task.passPercent }),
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
