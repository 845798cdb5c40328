import { wasSetDuring } from '@tracker/core/rules/homework';
import { rollStatusAt, type RollStatus } from '@tracker/core/rules/roll';
import { endOfSydneyDay } from '@tracker/core/rules/sydney';
import { turnsAt } from '@tracker/core/rules/trial';
import { sql } from 'kysely';
import { paperIdsOf, type Trial } from '../../catalogue/trials/queries';
import type { Db } from '../../platform/db/tables';

/** What is needed of every child to count and order the roll. `describeSeats` has the rest, for those on the page. */
export interface RollEntry {
  childId: string;
  firstName: string;
  classId: string;
  extraMinutes: number;
  extendedTo: number | null;
  status: RollStatus;
  isSitting: boolean;
  /** A paper can still be started, now or after the present one. */
  hasPapersAhead: boolean;
  takesLateAnswers: boolean;
}

export interface RollScope {
  /** By default, all of the trial's. */
  classIds?: readonly string[];
  childId?: string;
}

// Both engines read this spelling, and far faster than the whole snapshot could be sent and parsed.
const IDLE_FROM = sql<number | null>`case when "submittedAt" is null
  then cast(json(activity) -> 'clock' ->> 'idleFrom' as bigint) end`;

/** Everyone of whom the trial is asked, and anyone who began it before leaving its class, by name. */
export async function readRoll(
  db: Db,
  trial: Trial,
  now: number,
  { classIds, childId }: RollScope = {},
): Promise<RollEntry[]> {
  const set = await db
    .selectFrom('assignments')
    .select(['id', 'classId', 'createdAt', 'dueDate'])
    .where('trialId', '=', trial.id)
    .execute();
  const inScope = set.filter(({ classId }) => classIds?.includes(classId) ?? true);
  if (inScope.length === 0) return [];
  const askedOf = new Map(
    inScope.map(({ classId, createdAt, dueDate }) => [classId, { createdAt, dueAt: endOfSydneyDay(dueDate) }]),
  );
  const classOf = new Map<string | null | undefined, string>(inScope.map(({ id, classId }) => [id, classId]));
  const members = db
    .selectFrom('memberships')
    .where('classId', 'in', [...askedOf.keys()])
    .$if(childId !== undefined, (query) => query.where('memberships.childId', '=', childId ?? ''));
  const totals = db
    .selectFrom('attempts')
    .select(({ fn }) => [
      'childId',
      fn.countAll<number>().as('begun'),
      fn.max('trialPosition').as('position'),
      fn.sum<number>('uncountedAnswers').as('uncounted'),
      fn.max('takesLateAnswers').as('takesLate'),
    ])
    .where('trialId', '=', trial.id)
    .$if(classIds !== undefined || childId !== undefined, (query) =>
      query.where('childId', 'in', members.select('memberships.childId')),
    )
    .groupBy('childId');

  const [spells, latest] = await Promise.all([
    members
      .innerJoin('children', 'children.id', 'memberships.childId')
      .leftJoin('trialSeats', (join) =>
        join.on('trialId', '=', trial.id).onRef('trialSeats.childId', '=', 'children.id'),
      )
      .select(['memberships.childId', 'firstName', 'classId', 'joinedAt', 'leftAt', 'extraMinutes', 'startBy'])
      .orderBy(sql`lower("firstName")`)
      .orderBy('memberships.childId')
      .execute(),
    db
      .selectFrom(totals.as('totals'))
      .innerJoin('attempts', (join) =>
        join
          .on('trialId', '=', trial.id)
          .onRef('attempts.childId', '=', 'totals.childId')
          .onRef('trialPosition', '=', 'position'),
      )
      .selectAll('totals')
      .select([
        'assignmentId',
        'submittedAt',
        'cutOffAt',
        'handedInBy',
        'lastWorkAt',
        'heardAt',
        IDLE_FROM.as('idleFrom'),
      ])
      .execute(),
  ]);

  const latestOf = new Map(latest.map((paper) => [paper.childId, paper]));
  const slots = paperIdsOf(trial);
  const entries = new Map<string, RollEntry>();
  for (const spell of spells) {
    const [paper, asked] = [latestOf.get(spell.childId), askedOf.get(spell.classId)];
    // A class's work stops with the child's place in it, even where `leftAt` is put off for the term's board.
    const isAsked = spell.leftAt === null && asked && wasSetDuring(spell, asked);
    if (!(isAsked || classOf.get(paper?.assignmentId) === spell.classId) || entries.has(spell.childId)) continue;
    const extendedTo = spell.startBy ?? null;
    // What is still to come follows from the latest paper alone.
    const turns = turnsAt(
      trial,
      slots.map((_id, slot) => (slot + 1 === paper?.position ? paper : undefined)),
      extendedTo,
      now,
    );
    const open = paper?.idleFrom
      ? { heardAt: paper.heardAt ?? null, lastWorkAt: paper.lastWorkAt, idleFrom: paper.idleFrom }
      : undefined;
    const hasNext = turns.some(({ status }) => status === 'next');
    const standing = {
      open,
      hasNext,
      begun: paper?.begun ?? 0,
      paperCount: slots.length,
      uncountedAnswers: paper?.uncounted ?? 0,
    };
    entries.set(spell.childId, {
      childId: spell.childId,
      firstName: spell.firstName,
      classId: spell.classId,
      extraMinutes: spell.extraMinutes ?? 0,
      extendedTo,
      status: rollStatusAt(standing, now),
      isSitting: open !== undefined,
      hasPapersAhead: hasNext || turns.some(({ status }) => status === 'later'),
      takesLateAnswers: paper?.takesLate === 1,
    });
  }
  return [...entries.values()];
}
