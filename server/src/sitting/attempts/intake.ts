import type { AttemptReply, EventBody } from '@tracker/core/contract/attempts';
import { LIMITS } from '@tracker/core/contract/limits';
import { foldEvents } from '@tracker/core/rules/activity';
import { ownVersion } from '../../catalogue/papers/queries';
import { batched } from '../../platform/db/batched';
import { chunks } from '../../platform/db/chunks';
import { prepared } from '../../platform/db/prepared';
import type { Store, Write } from '../../platform/db/store';
import type { Db } from '../../platform/db/tables';
import { conflict, notFound, Refusal, tooLarge } from '../../platform/http/refusal';
import { foldAll, noteArrivals } from './cut-off';
import { checkAgainstPaper, toEventRow, withoutRepeats, type EventRow } from './event-rows';
import { activityOf, findEvents, listEvents, receiptOf } from './queries';
import { withdrawDisprovedStall } from './quiet-attempts';
import { saveActivity, type Folded } from './save-activity';

export interface Delivery {
  attemptId: string;
  events: EventBody[];
  /** Set when the events come from a student's own token. */
  studentId?: string;
  page?: string;
}

/** Resolves once the events are on disk and any marking is done. */
export type Intake = (delivery: Delivery) => Promise<AttemptReply>;

interface Target extends Folded {
  choiceKeys: string[];
  /** Accepted in this batch, and not yet inserted. */
  accepted: EventRow[];
}

const readTargets = prepared((db, { ids }: { ids: string[] }) =>
  db
    .selectFrom('attempts')
    .innerJoin('papers', 'papers.id', 'attempts.paperId')
    .innerJoin('paperVersions', ownVersion)
    .selectAll('attempts')
    .select(['kind', 'choiceKeys'])
    .where('attempts.id', 'in', ids),
);

async function loadTargets(db: Db, deliveries: readonly Delivery[]): Promise<Map<string, Target>> {
  const rows = await readTargets(db, { ids: deliveries.map(({ attemptId }) => attemptId) });
  return new Map(
    rows.map(({ kind, choiceKeys, ...attempt }) => [
      attempt.id,
      { attempt, paper: { kind }, activity: activityOf(attempt), choiceKeys: choiceKeys.split(','), accepted: [] },
    ]),
  );
}

async function findEarlier(db: Db, target: Target, sent: EventRow[]): Promise<EventRow[]> {
  const seqs = sent.map(({ seq }) => seq).filter((seq) => seq <= target.activity.lastSeq);
  if (seqs.length === 0) return [];
  return [...(await findEvents(db, target.attempt.id, seqs)), ...target.accepted];
}

/** Submitting reveals the key, so from a student no earlier event may be missing then, or arrive afterwards. */
async function checkStudentOrder(db: Db, target: Target, fresh: EventRow[]): Promise<void> {
  if (target.activity.submittedAt !== null && !target.attempt.takesLateAnswers) {
    throw conflict('attempt_ended', 'This paper has been submitted');
  }
  const submitSeq = Math.min(...fresh.filter(({ type }) => type === 'submit').map(({ seq }) => seq));
  if (submitSeq === Infinity) return;
  const earlier = [...target.accepted, ...fresh].filter(({ seq }) => seq < submitSeq).length;
  const stored = target.attempt.eventCount - target.accepted.length;
  // Only a submit that is not the last event needs the others read.
  const storedEarlier =
    submitSeq > target.activity.lastSeq
      ? stored
      : (await listEvents(db, target.attempt.id)).filter(({ seq }) => seq < submitSeq).length;
  if (storedEarlier + earlier < submitSeq - 1) {
    throw conflict('events_missing', `Events before the submit (${submitSeq}) have not all arrived`);
  }
}

function checkEventLimit({ attempt, activity }: Target, fresh: EventRow[]): void {
  const endsThePaper =
    (activity.submittedAt === null || attempt.takesLateAnswers) && fresh.some(({ type }) => type === 'submit');
  const counted = fresh.length - (endsThePaper ? 1 : 0);
  if (counted > 0 && attempt.eventCount + counted > LIMITS.eventsPerAttempt) {
    throw tooLarge(`An attempt may hold at most ${LIMITS.eventsPerAttempt} events, besides its submit`);
  }
}

async function fold(db: Db, target: Target, fresh: EventRow[]): Promise<void> {
  const { attempt, activity } = target;
  const seqs = fresh.map(({ seq }) => seq);
  if (attempt.isFrozen) {
    activity.lastSeq = Math.max(activity.lastSeq, ...seqs);
  } else if (!attempt.takesLateAnswers && Math.min(...seqs) > activity.lastSeq) {
    foldEvents(activity, fresh, attempt.cutOffAt);
  } else {
    const all = [...(await listEvents(db, attempt.id)), ...target.accepted];
    target.activity = foldAll(attempt, target.choiceKeys.length, all);
  }
}

/** Every check comes before the first change to `target`, so a refused delivery leaves no trace in its batch. */
async function accept({ db, now }: Write, target: Target | undefined, delivery: Delivery): Promise<Target> {
  const { attemptId, studentId } = delivery;
  if (!target || (studentId !== undefined && studentId !== target.attempt.childId)) throw notFound('such attempt');
  const sent = delivery.events.map((event) => toEventRow(attemptId, event, now));
  const fresh = withoutRepeats(sent, await findEarlier(db, target, sent));
  if (fresh.length === 0) return target;
  for (const event of fresh) checkAgainstPaper(event, target.choiceKeys);
  checkEventLimit(target, fresh);
  if (studentId !== undefined) await checkStudentOrder(db, target, fresh);

  target.accepted.push(...fresh);
  target.attempt.eventCount += fresh.length;
  target.attempt.lastPage = delivery.page ?? null;
  if (studentId !== undefined) Object.assign(target.attempt, { heardAt: now, isUnheard: 0 });
  const wasOpen = target.activity.submittedAt === null;
  await fold(db, target, fresh);
  noteArrivals(target.attempt, { wasOpen, activity: target.activity }, fresh, now);
  return target;
}

async function recordDeliveries(write: Write, deliveries: readonly Delivery[]): Promise<(AttemptReply | Error)[]> {
  const targets = await loadTargets(write.db, deliveries);
  const outcomes: (Target | Refusal)[] = [];
  for (const delivery of deliveries) {
    try {
      outcomes.push(await accept(write, targets.get(delivery.attemptId), delivery));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      outcomes.push(error);
    }
  }
  const changed = [...targets.values()].filter(({ accepted }) => accepted.length > 0);
  for (const events of chunks(changed.flatMap(({ accepted }) => accepted))) {
    await write.db.insertInto('events').values(events).execute();
  }
  for (const { attempt, accepted } of changed) await withdrawDisprovedStall(write, attempt, accepted);
  await saveActivity(write, changed);
  return outcomes.map((outcome) =>
    outcome instanceof Refusal ? outcome : receiptOf(outcome.attempt, outcome.activity),
  );
}

/** The server can do nothing else while SQLite syncs the disk. */
const CROWD_SPACING_MS = 15;
/** Marking costs much the same for one paper as for several, so a room's hand-ins are given time to gather. */
const HAND_IN_SPACING_MS = 60;

function spacingAfter(deliveries: readonly Delivery[]): number {
  if (deliveries.length === 1) return 0;
  return deliveries.some(({ events }) => events.at(-1)?.type === 'submit') ? HAND_IN_SPACING_MS : CROWD_SPACING_MS;
}

/** Deliveries that arrive together share one transaction, and so one sync of the disk. */
export const createIntake = (store: Store): Intake =>
  batched(
    (deliveries: readonly Delivery[]) => store.write((write) => recordDeliveries(write, deliveries)),
    spacingAfter,
  );
