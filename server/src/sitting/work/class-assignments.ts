import { assignmentTimes, type AssignmentTimes } from '@tracker/core/rules/assignment-window';
import { LRUCache } from 'lru-cache';
import { selectInChunks } from '../../platform/db/chunks';
import { perEngine } from '../../platform/db/per-engine';
import type { Db } from '../../platform/db/tables';
import { readAssignments, type WorkFilter } from './task-rows';

type Stored = Awaited<ReturnType<typeof readAssignments>>[number];
export type Assignment = Stored & AssignmentTimes;

export const withTimes = <Found extends Stored>(row: Found): Found & AssignmentTimes =>
  Object.assign(row, assignmentTimes(row));

/** About 20 MB. */
const REMEMBERED_ROWS = 40_000;

const rememberedIn = perEngine(
  () => new LRUCache<string, Assignment[]>({ maxSize: REMEMBERED_ROWS, sizeCalculation: ({ length }) => length + 1 }),
);

/**
 * Classmates ask for the same rows, so these are remembered beside the class's `workStamp`, which the caller has just
 * read. They are shared, and must be copied before any change.
 */
export async function listClassAssignments(
  db: Db,
  stampOfClass: ReadonlyMap<string, string | undefined>,
  filter: WorkFilter,
): Promise<Readonly<Assignment>[]> {
  const read = async (classIds: string[]): Promise<Assignment[]> =>
    (await readAssignments(db, { classIds, ...filter })).map(withTimes);
  const dependsOnMore = filter.currentFrom ?? filter.unfinishedBy ?? filter.unreleasedAt;
  if (dependsOnMore) return selectInChunks(stampOfClass.keys(), read);

  const remembered = rememberedIn(db);
  const asked = JSON.stringify({ ...filter, childIds: undefined });
  let found: Assignment[] = [];
  for (const [classId, stamp] of stampOfClass) {
    const key = `${classId} ${stamp} ${asked}`;
    const rows = remembered.get(key) ?? (await read([classId]));
    remembered.set(key, rows);
    found = found.concat(rows);
  }
  return found;
}
