import { turnsAt, type PaperTurn } from '@tracker/core/rules/trial';
import { inSlots, type Trial } from '../../catalogue/trials/queries';
import { selectInChunks } from '../../platform/db/chunks';
import type { Db, Row } from '../../platform/db/tables';
import { activityOf } from '../attempts/queries';
import type { RollEntry } from './read-roll';

export type SatPaper = Row<'attempts'>;

export interface DescribedSeat extends RollEntry {
  /** A slot for each paper, as `turns` has. */
  sat: (SatPaper | undefined)[];
  turns: PaperTurn[];
  open: (SatPaper & { answered: number; words: number }) | undefined;
}

function describeOpen(paper: SatPaper): DescribedSeat['open'] {
  const { picks, words } = activityOf(paper);
  const answered = picks.filter((pick) => pick !== null).length;
  return { ...paper, answered, words: words.reduce((total, count) => total + count, 0) };
}

/** Adds each of these children's papers to their line of the roll. */
export async function describeSeats(
  db: Db,
  trial: Trial,
  entries: readonly RollEntry[],
  now: number,
): Promise<DescribedSeat[]> {
  const attempts = await selectInChunks(
    entries.map(({ childId }) => childId),
    (ids) =>
      db.selectFrom('attempts').selectAll().where('trialId', '=', trial.id).where('childId', 'in', ids).execute(),
  );
  return entries.map((entry) => {
    const own = attempts.filter(({ childId }) => childId === entry.childId);
    const sat = inSlots(trial, own);
    const open = own.findLast(({ submittedAt }) => submittedAt === null);
    return { ...entry, sat, turns: turnsAt(trial, sat, entry.extendedTo, now), open: open && describeOpen(open) };
  });
}
