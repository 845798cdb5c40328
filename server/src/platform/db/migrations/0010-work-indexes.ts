import type { Migration } from '../migration';

/**
 * A child's attempts lie a page apart in the table, so their work and their progress are read from an index alone. No
 * index holds a column that an open paper's events change, so those rewrite only the row.
 */
export const workIndexes: Migration = ({ run }) =>
  run(
    'drop index attempts_by_assignment',
    `create index attempts_by_assignment on attempts (
      "childId", "assignmentId", "submittedAt", id, state, "startedAt", score, "outOf")`,
    `create index attempts_open on attempts ("childId", "submittedAt", state, "assignmentId") where "submittedAt" is null`,
    'drop index attempts_by_state',
    'create index attempts_by_state on attempts (state)',
    'drop index attempts_by_child',
    `create index attempts_by_child on attempts (
      "childId", "submittedAt", id, "isFirst", "paperId", score, "outOf", "activeSeconds", "idleSeconds", "ownSeconds")`,
    'create index attempts_at_assignment on attempts ("assignmentId")',
    'create index notices_by_link on notices ("childId", "parentId", id)',
    'create index notices_by_paper on notices ("paperId")',
    'drop index assignments_by_trial',
    'create index assignments_by_trial on assignments ("trialId", "classId") where "trialId" is not null',
  );
