import type { Row } from '../../platform/db/tables';
import { groupBy } from '../../platform/group-by';
import type { RosterChange } from './plan-roster';

/** A class that a roster leaves some children in while it puts them in another course. */
export interface CourseMove {
  from: Row<'classes'>;
  children: RosterChange[];
}

/** Only the office knows whether such a child has moved up, or takes both courses. */
export function classesLeftBehind({ before, after, listed }: RosterChange): Row<'classes'>[] {
  const joinsCourse = listed.some(({ courseId }) => before?.classes.every((each) => each.courseId !== courseId));
  return joinsCourse ? after.classes.filter((each) => !listed.includes(each)) : [];
}

export function courseMovesIn(changes: readonly RosterChange[]): CourseMove[] {
  const pairs = changes.flatMap((change) => classesLeftBehind(change).map((from) => ({ from, change })));
  return [...groupBy(pairs, ({ from }) => from.id).values()].flatMap((group) =>
    group.slice(0, 1).map(({ from }) => ({ from, children: group.map(({ change }) => change) })),
  );
}
