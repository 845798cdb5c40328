import { wasSetDuring } from '@tracker/core/rules/homework';
import { rollStatusAt, type OpenPaper, type RollStatus } from '@tracker/core/rules/roll';
import { endOfSydneyDay } from '@tracker/core/rules/sydney';
import { turnsAt, type PaperTurn } from '@tracker/core/rules/trial';
import { sql } from 'kysely';
import { inSlots, type Trial } from '../../catalogue/trials/queries';
import type { Db, Row } from '../../platform/db/tables';
import { groupBy } from '../../platform/group-by';
import { activityOf } from '../attempts/queries';

const SAT_COLUMNS = [
  ...([
    'childId',
    'trialPosition',
    'assignmentId',
    'submittedAt',
    'cutOffAt',
    'handedInBy',
    'lastWorkAt',
    'heardAt',
  ] as const),
  ...(['takesLateAnswers', 'lateAnswers', 'uncountedAnswers'] as const),
] as const;

export type RollPaper = Pick<Row<'attempts'>, 'id' | (typeof SAT_COLUMNS)[number]>;

export interface RollEntry {
  childId: string;
  firstName: string;
  classId: string;
  extraMinutes: number;
  status: RollStatus;
  /** A slot for each paper, as `turns` has. */
  sat: (RollPaper | undefined)[];
  turns: PaperTurn[];
  open: (OpenPaper & { position: number; cutOffAt: number; answered: number; words: number }) | undefined;
}

export interface RollScope {
  /** By default, all of the trial's. */
  classIds?: readonly string[];
  childId?: string;
}

function describeOpen(paper: RollPaper & { activity: string }): RollEntry['open'] {
  const { clock, picks, words } = activityOf(paper);
  return {
    ...{ heardAt: paper.heardAt ?? null, lastWorkAt: paper.lastWorkAt, idleFrom: clock.idleFrom },
    ...{ position: paper.trialPosition ?? 1, cutOffAt: paper.cutOffAt ?? 0 },
    answered: picks.filter((pick) => pick !== null).length,
    words: words.reduce((total, count) => total + count, 0),
  };
}

/** Everyone of whom the trial was asked, and anyone who began it before leaving its class. In no order. */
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
  const classOf = new Map(inScope.map(({ id, classId }) => [id, classId]));
  const members = db
    .selectFrom('memberships')
    .where('classId', 'in', [...askedOf.keys()])
    .$if(childId !== undefined, (query) => query.where('memberships.childId', '=', childId ?? ''));

  const [spells, attempts] = await Promise.all([
    members
      .innerJoin('children', 'children.id', 'memberships.childId')
      .leftJoin('trialSeats', (join) =>
        join.on('trialId', '=', trial.id).onRef('trialSeats.childId', '=', 'children.id'),
      )
      .select(['memberships.childId', 'firstName', 'classId', 'joinedAt', 'leftAt', 'extraMinutes', 'startBy'])
      .execute(),
    db
      .selectFrom('attempts')
      .select(['id', ...SAT_COLUMNS])
      // Snapshots are most of a row, and only an open paper's is needed.
      .select(sql<string>`case when "submittedAt" is null then activity else '' end`.as('activity'))
      .where('trialId', '=', trial.id)
      .$if(classIds !== undefined || childId !== undefined, (query) =>
        query.where('childId', 'in', members.select('memberships.childId')),
      )
      .execute(),
  ]);

  const attemptsOf = groupBy(attempts, (attempt) => attempt.childId);
  return [...groupBy(spells, (spell) => spell.childId)].flatMap(([id, own]) => {
    const begun = attemptsOf.get(id) ?? [];
    const spell =
      own.find((each) => wasSetDuring(each, askedOf.get(each.classId) ?? { createdAt: 0, dueAt: 0 })) ??
      own.find(({ classId }) => begun.some(({ assignmentId }) => classOf.get(assignmentId ?? '') === classId));
    if (!spell) return [];
    const sat = inSlots(trial, begun);
    const turns = turnsAt(trial, sat, spell.startBy ?? null, now);
    const unfinished = begun.find(({ submittedAt }) => submittedAt === null);
    const open = unfinished && describeOpen(unfinished);
    const uncountedAnswers = begun.reduce((total, paper) => total + paper.uncountedAnswers, 0);
    const { firstName, classId } = spell;
    const status = rollStatusAt({ turns, open, uncountedAnswers }, now);
    return { childId: id, firstName, classId, extraMinutes: spell.extraMinutes ?? 0, status, sat, turns, open };
  });
}
