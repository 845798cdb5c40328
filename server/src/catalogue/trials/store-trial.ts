import type { TrialBody, TrialReply } from '@tracker/core/contract/trials';
import { assignmentTimes, hasClosed } from '@tracker/core/rules/assignment-window';
import { sydneyDay } from '@tracker/core/rules/sydney';
import { findById } from '../../platform/db/find';
import { isUnchanged } from '../../platform/db/is-unchanged';
import type { Write } from '../../platform/db/store';
import { toFlag, type Db, type Row } from '../../platform/db/tables';
import { upsert } from '../../platform/db/upsert';
import { conflict, invalid } from '../../platform/http/refusal';
import { digest } from '../../platform/secrets';
import { restampWork } from '../college/restamp-work';
import { findSealingTrial, listTrialClassIds, type Trial } from './queries';

type Columns = Omit<Trial, 'closedAt' | 'unsealedAt' | 'releasedAt' | 'toldAt'>;

/** The same at every save, so that a repeated sync is given the same ids. */
const assignmentIdOf = (trialId: string, classId: string, paperId: string): string =>
  `trial-${digest([trialId, classId, paperId].join(' ')).slice(0, 22)}`;

async function findCourse(db: Db, { classIds, paperIds }: TrialBody): Promise<string> {
  const classes = await Promise.all(classIds.map((id) => findById(db, 'classes', id)));
  const [{ courseId, name }] = classes as [Row<'classes'>];
  const stray = classes.find((each) => each.courseId !== courseId);
  if (stray) throw invalid(`${stray.name} and ${name} belong to different courses`).about('classIds');
  for (const id of paperIds) {
    const paper = await findById(db, 'papers', id);
    if (paper.courseId !== courseId) throw invalid(`${paper.title} belongs to another course`).about('paperIds');
  }
  return courseId;
}

async function assertFree({ db, now }: Write, trialId: string, paperId: string): Promise<void> {
  const { title, kind } = await findById(db, 'papers', paperId);
  if (kind === 'challenge') throw invalid(`${title} is a weekly challenge`).about('paperIds');
  const other = await findSealingTrial(db, paperId);
  if (other && other.id !== trialId) {
    throw conflict('paper_in_trial', `${title} is in ${other.title}, which is not yet released`).about('paperIds');
  }
  const homework = await db
    .selectFrom('assignments')
    .innerJoin('classes', 'classes.id', 'assignments.classId')
    .select(['dueDate', 'opensAt', 'closesAt', 'name'])
    .where('paperId', '=', paperId)
    .where('trialId', 'is', null)
    // A retired class has no children, and past work is not given to any who are put back in it.
    .where((eb) => eb('retiredAt', 'is', null).or('dueDate', '>=', sydneyDay(now)))
    .execute();
  const open = homework.find((work) => !hasClosed(assignmentTimes({ ...work, kind }), now));
  if (open) {
    const reason = `${title} is homework for ${open.name}, due ${open.dueDate}, and has not closed. Close or remove that first`;
    throw conflict('paper_is_homework', reason).about('paperIds');
  }
}

/** What has been sat, or released, rests on these. */
async function assertChangeable(
  db: Db,
  stored: Trial,
  columns: Columns,
  leaving: string[],
  joining: string[],
): Promise<void> {
  const fixed = (code: string, field: string, when: string): Error =>
    conflict(code, `cannot change ${when}`).about(field);
  if (stored.closedAt !== null) {
    const times = ['paperIds', 'opensAt', 'closesAt', 'releaseAt'] as const;
    const field =
      leaving.length + joining.length > 0 ? 'classIds' : times.find((name) => stored[name] !== columns[name]);
    if (field) throw fixed('trial_released', field, 'once the results are released');
  }
  const started = await db
    .selectFrom('attempts')
    .innerJoin('assignments', 'assignments.id', 'attempts.assignmentId')
    .select('classId')
    .distinct()
    .where('attempts.trialId', '=', stored.id)
    .execute();
  const field = (['paperIds', 'opensAt'] as const).find((name) => stored[name] !== columns[name]);
  if (field && started.length > 0) throw fixed('trial_started', field, 'once a child has started');
  if (started.some(({ classId }) => leaving.includes(classId))) {
    throw conflict('trial_started', 'must keep every class in which a child has started').about('classIds');
  }
}

/** Stores a trial, with an assignment for each class and paper. `wasChanged` is false for a repeated sync. */
export async function storeTrial(
  write: Write,
  id: string,
  body: TrialBody,
): Promise<TrialReply & { wasChanged: boolean }> {
  const { db, now } = write;
  const { title, classIds, paperIds } = body;
  const [opensAt, closesAt] = [Date.parse(body.opensAt), Date.parse(body.closesAt)];
  const stored = await db.selectFrom('trials').selectAll().where('id', '=', id).executeTakeFirst();
  // After the release its papers and classes may move to another course, and a repeated sync must still succeed.
  const courseId = stored?.closedAt ? stored.courseId : await findCourse(db, body);
  const columns = {
    ...{ id, title, courseId, paperIds: JSON.stringify(paperIds), opensAt, closesAt },
    ...{ releaseAt: Date.parse(body.releaseAt ?? body.closesAt), reminders: toFlag(body.reminders) },
  };
  const assignments = classIds.flatMap((classId) =>
    paperIds.map((paperId, slot) => ({
      ...{ id: assignmentIdOf(id, classId, paperId), classId, paperId, trialId: id, trialPosition: slot + 1 },
      ...{ dueDate: sydneyDay(closesAt), type: 'new' as const, opensAt, closesAt, createdAt: now },
    })),
  );

  const before = await listTrialClassIds(db, id);
  const leaving = before.filter((classId) => !classIds.includes(classId));
  const joining = classIds.filter((classId) => !before.includes(classId));
  if (isUnchanged(stored, columns) && leaving.length + joining.length === 0) return { assignments, wasChanged: false };
  if (stored) await assertChangeable(db, stored, columns, leaving, joining);
  if (!stored?.closedAt) for (const paperId of paperIds) await assertFree(write, id, paperId);

  await restampWork(write, 'trialId', id);
  const unreleased = { closedAt: null, unsealedAt: null, releasedAt: null, toldAt: null };
  await upsert(db, 'trials', [{ ...unreleased, ...stored, ...columns }]);
  await db
    .deleteFrom('assignments')
    .where('trialId', '=', id)
    .where((eb) => eb('classId', 'not in', classIds).or('paperId', 'not in', paperIds))
    .execute();
  await upsert(db, 'assignments', assignments, { updated: ['trialPosition', 'dueDate', 'opensAt', 'closesAt'] });
  await restampWork(write, 'trialId', id);
  return { assignments, wasChanged: true };
}
