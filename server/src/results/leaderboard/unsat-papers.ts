import type { BoardTerm, UnsatPaper } from '@tracker/core/contract/leaderboard';
import { isFinished } from '@tracker/core/rules/activity';
import { addDays } from '@tracker/core/rules/days';
import { isOutstanding } from '@tracker/core/rules/homework';
import { fromHundredths } from '@tracker/core/rules/marking';
import { hasOpened } from '@tracker/core/rules/opening-hours';
import type { Db } from '../../platform/db/tables';
import { groupBy } from '../../platform/group-by';
import { listTasks, type Task } from '../../sitting/work/list-tasks';
import { factsOf } from '../../sitting/work/task-facts';
import type { History } from './choose-board';
import { listSpentPapers } from './queries';

/** Where a paper is set more than once, the task that is first here speaks for it. */
const MOST_HOPEFUL: UnsatPaper['status'][] = ['in_progress', 'open', 'sat_later', 'missed'];

/**
 * The child's homework that could have added to this term's score and has not, a paper once. A paper that they had
 * already submitted is left out, since revising it adds nothing.
 */
export async function listUnsatPapers(
  { db, now }: { db: Db; now: number },
  childId: string,
  { terms, spells }: History,
  { term, courseId }: { term: BoardTerm; courseId: string },
): Promise<UnsatPaper[]> {
  if (term.state === 'upcoming') return [];
  // Holiday work can still be sat in the term that follows, and then counts in it.
  const termBefore = terms.findLast(({ endsOn }) => endsOn < term.startsOn);
  const [tasks, spent] = await Promise.all([
    listTasks(db, childId, now, { dueFrom: termBefore && addDays(termBefore.endsOn, 1), dueTo: term.endsOn }),
    listSpentPapers(db, childId, term),
  ]);
  const classIds = new Set(spells.filter((spell) => spell.courseId === courseId).map(({ classId }) => classId));

  const statusOf = (task: Task): UnsatPaper['status'] | undefined => {
    if (spent.has(task.paperId) || !classIds.has(task.classId) || !hasOpened(task, now)) return undefined;
    if (term.state === 'running' && isOutstanding(factsOf(task, terms), now)) {
      return task.attempt ? 'in_progress' : 'open';
    }
    if (task.dueDate < term.startsOn) return undefined;
    return task.attempt && isFinished(task.attempt.state) ? 'sat_later' : 'missed';
  };
  return [...groupBy(tasks, ({ paperId }) => paperId).values()].flatMap((ofPaper) => {
    const statuses = ofPaper.map(statusOf);
    const status = MOST_HOPEFUL.find((each) => statuses.includes(each));
    const task = ofPaper[statuses.indexOf(status)];
    if (!status || !task) return [];
    const { assignmentId, title, subject, dueDate, maxScore, attempt } = task;
    const attemptId = status === 'missed' ? null : (attempt?.id ?? null);
    return { assignmentId, title, subject, dueDate, maxScore: fromHundredths(maxScore), status, attemptId };
  });
}
