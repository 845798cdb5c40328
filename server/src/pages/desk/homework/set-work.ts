import { randomUUID } from 'node:crypto';
import { assignmentTimes, isOpen } from '@tracker/core/rules/assignment-window';
import { addDays, daysBetween, mondayOf } from '@tracker/core/rules/days';
import { sydneyDay } from '@tracker/core/rules/sydney';
import { isoOrNull } from '@tracker/core/rules/time';
import { saveAssignment } from '../../../catalogue/college/save-assignment';
import type { Write } from '../../../platform/db/store';
import type { Db } from '../../../platform/db/tables';
import type { Typed } from '../../../platform/html/form';
import { conflict, invalid, Refusal } from '../../../platform/http/refusal';
import { assertAccepted, type Consequences } from '../parts/consequences';
import { dayText, number } from '../parts/words';
import { allWork, type Work } from './queries';

// These checks catch a slip of the hand. The course API, which loads history, has none of them.

/** Other writes wait meanwhile, a sitting's among them. */
const MOST_AT_ONCE = 1_000;
/** Further ahead than this, the year or the month is more likely mistyped than meant. */
const FAR_AHEAD_DAYS = 182;

const alreadySet = ({ className, title, dueDate }: Work): Refusal =>
  conflict('already_set', `${className} already has ${title} due on ${dayText(dueDate)}.`).about('dueDate');

/** What else the class has in that week. */
function listSameWeek(
  db: Db,
  { id, classId, dueDate }: Work,
): Promise<Pick<Work, 'paperId' | 'dueDate' | 'kind' | 'title'>[]> {
  return allWork(db)
    .select(['paperId', 'dueDate', 'kind', 'title'])
    .where('classId', '=', classId)
    .where('assignments.id', '!=', id)
    .where('dueDate', '>=', mondayOf(dueDate))
    .where('dueDate', '<=', addDays(mondayOf(dueDate), 6))
    .execute();
}

const hasTwin = async (db: Db, work: Work): Promise<boolean> =>
  (await listSameWeek(db, work)).some(
    ({ paperId, dueDate, kind }) => paperId === work.paperId && (dueDate === work.dueDate || kind === 'challenge'),
  );

/** A class has one challenge a week. `field` is where the form shows the refusal. */
export async function assertOnlyChallenge(db: Db, work: Work, field: string): Promise<void> {
  if (work.kind !== 'challenge') return;
  // The same paper counts too, for when it is about to become a challenge.
  const other = (await listSameWeek(db, work)).find(
    ({ kind, paperId }) => kind === 'challenge' || paperId === work.paperId,
  );
  if (!other) return;
  const week = `the week of ${dayText(mondayOf(work.dueDate))}`;
  throw conflict(
    'already_set',
    `${work.className} would have two challenges in ${week}. The other is ${other.title}.`,
  ).about(field);
}

async function assertDueDayFits({ db, now }: Write, work: Work): Promise<void> {
  if (work.dueDate < sydneyDay(now)) throw invalid(`${dayText(work.dueDate)} has passed.`).about('dueDate');
  await assertOnlyChallenge(db, work, 'dueDate');
}

async function store(write: Write, { id, title, opensAt, closesAt, ...work }: Work): Promise<void> {
  const { paperId, classId, dueDate, type } = work;
  const body = { paperId, classId, dueDate, type, opensAt: isoOrNull(opensAt), closesAt: isoOrNull(closesAt) };
  await saveAssignment(write, id, body).catch((error: unknown) => {
    // A form here has several papers, or no field for one.
    throw error instanceof Refusal && error.field === 'paperId'
      ? conflict(error.code, `${title} ${error.reason}.`)
      : error;
  });
}

function farAhead(work: readonly Work[], now: number): Consequences {
  return [...new Set(work.map(({ dueDate }) => dueDate))].sort().map((day) => {
    const days = daysBetween(sydneyDay(now), day);
    return (
      days > FAR_AHEAD_DAYS &&
      `Parents would see this as due on ${dayText(day)}, ${Math.floor(days / 7)} weeks from now.`
    );
  });
}

function shutOut(before: Work, after: Work, now: number): Consequences[number] {
  const times = assignmentTimes(after);
  if (!isOpen(assignmentTimes(before), now) || isOpen(times, now)) return undefined;
  const opensAt = times.opensAt ?? now;
  const outcome =
    opensAt > now
      ? `could not be started until ${dayText(sydneyDay(opensAt))}`
      : 'would show as missed for those who have not done it';
  return `${after.title} is open to ${after.className} now, and ${outcome}.`;
}

function assertFewEnough({ length }: readonly unknown[]): void {
  if (length > MOST_AT_ONCE) {
    throw invalid(`That is ${number(length)} pieces of homework. Save at most ${number(MOST_AT_ONCE)} at once.`);
  }
}

/** Sets all of this or none, and returns what was new. A class that already has a paper that day is passed over. */
export async function setWork(write: Write, typed: Typed, wanted: readonly Omit<Work, 'id'>[]): Promise<Work[]> {
  assertFewEnough(wanted);
  const all = wanted.map((each) => ({ ...each, id: randomUUID() }));
  const added: Work[] = [];
  for (const work of all) {
    if (await hasTwin(write.db, work)) continue;
    await assertDueDayFits(write, work);
    await store(write, work);
    added.push(work);
  }
  if (all[0] && added.length === 0) throw alreadySet(all[0]);
  assertAccepted(typed, farAhead(added, write.now));
  return added;
}

/** Changes all of this or none. Work whose due day has passed may keep it, but none may be given such a day. */
export async function changeWork(
  write: Write,
  typed: Typed,
  changes: readonly { before: Work; after: Work }[],
): Promise<void> {
  assertFewEnough(changes);
  const moved: Work[] = [];
  for (const { before, after } of changes) {
    if (after.dueDate !== before.dueDate) {
      if (await hasTwin(write.db, after)) throw alreadySet(after);
      await assertDueDayFits(write, after);
      moved.push(after);
    }
    await store(write, after);
  }
  assertAccepted(typed, [
    ...farAhead(moved, write.now),
    ...changes.map(({ before, after }) => shutOut(before, after, write.now)),
  ]);
}
