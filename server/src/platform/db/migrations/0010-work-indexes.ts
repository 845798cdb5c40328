import type { Migration } from '../migration';

/** A child's attempts lie a page apart in the table, so their work and their progress are read from an index alone. */
export const workIndexes: Migration = ({ run }) =>
  run(
    'drop index attempts_by_assignment',
    `create index attempts_by_assignment on attempts (
      "childId", "assignmentId", "submittedAt", id, state, "startedAt", "lastWorkAt", score, "outOf", "cutOffAt")`,
    'drop index attempts_by_child',
    `create index attempts_by_child on attempts (
      "childId", "submittedAt", id, "isFirst", "paperId", score, "outOf", "activeSeconds", "idleSeconds", "ownSeconds")`,
    'create index notices_by_link on notices ("parentId", "childId", id)',
    'drop index assignments_by_trial',
    'create index assignments_by_trial on assignments ("trialId", "classId") where "trialId" is not null',
  );
