import type { MarksBody } from '@tracker/core/contract/attempts';
import type { QuestionBody } from '@tracker/core/contract/course';
import { fromHundredths } from '@tracker/core/rules/marking';
import { readPaperText } from '../../../catalogue/papers/queries';
import { findById } from '../../../platform/db/find';
import type { Store } from '../../../platform/db/store';
import type { Db, Row } from '../../../platform/db/tables';
import { notFound } from '../../../platform/http/refusal';
import { activityOf, readDrafts, selectStandingMarks } from '../../../sitting/attempts/queries';
import type { DeskAsked, Staff } from '../staff-access';
import { claimScript, type Claim } from './claims';
import { findScript, isMarker, selectMarked } from './queries';

export type Task = QuestionBody & { index: number; writing: string };
export type Mark = MarksBody['marks'][number];

export interface Script {
  asked: DeskAsked;
  id: string;
  title: string;
  tasks: Task[];
  given: Mark[];
  child: Row<'children'>;
  submittedAt: number;
  isMarked: boolean;
  isClosed: boolean;
  /** Late words have come since `given` was. */
  hasChanged: boolean;
  /** Someone else's. */
  claim: Claim | undefined;
}

export async function listMarks(db: Db, attemptId: string): Promise<Mark[]> {
  const rows = await db.selectFrom('writingMarks').selectAll().where('attemptId', '=', attemptId).execute();
  return rows.map((row) => ({ ...row, score: fromHundredths(row.score) }));
}

/** A script that has left the queue is closed to every marker but the one who marked it. */
export async function isClosedTo(db: Db, staff: Staff, { id, state }: Row<'attempts'>): Promise<boolean> {
  if (!isMarker(staff) || state === 'marking') return false;
  return !(await selectMarked(db, staff).select('attemptId').where('attemptId', '=', id).executeTakeFirst());
}

/** Reads a script, and claims it if it is waiting and free. */
export async function openScript(store: Store, asked: DeskAsked): Promise<Script> {
  const { db } = store;
  const { id = '' } = asked.params;
  const { attempt, claim } = await store.write(async (write) => {
    const found = await findScript(write.db, asked.staff, id);
    return { attempt: found, claim: found.state === 'marking' ? await claimScript(write, asked, id) : undefined };
  });
  const { questions } = await readPaperText(db, attempt);
  const drafts = await readDrafts(db, id, activityOf(attempt));
  const tasks = questions
    .map((question, slot) => ({ ...question, index: slot + 1, writing: drafts.get(slot + 1) ?? '' }))
    .filter(({ correctKey }) => correctKey === null);
  if (attempt.submittedAt === null || tasks.length === 0) throw notFound('writing to mark here');
  const given = await listMarks(db, id);
  const standing = await selectStandingMarks(db).select('score').where('attemptId', '=', id).execute();
  return {
    asked,
    id,
    tasks,
    claim,
    title: (await findById(db, 'papers', attempt.paperId)).title,
    given,
    hasChanged: given.length > standing.length,
    child: await findById(db, 'children', attempt.childId),
    submittedAt: attempt.submittedAt,
    isMarked: attempt.state !== 'marking',
    isClosed: await isClosedTo(db, asked.staff, attempt),
  };
}
