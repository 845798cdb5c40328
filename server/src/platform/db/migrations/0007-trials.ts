import type { Migration } from '../migration';

const TRIAL = 'text references trials (id)';

/** Nothing that is stored belongs to a trial, so every assignment and attempt behaves as before. */
export const trials: Migration = ({ run }) =>
  run(
    `create table trials (
      id text primary key, title text not null, "courseId" text not null references courses (id), "paperIds" text not null,
      "opensAt" bigint not null, "closesAt" bigint not null, "releaseAt" bigint not null, reminders integer not null,
      "closedAt" bigint, "unsealedAt" bigint, "releasedAt" bigint, "toldAt" bigint)`,
    `create table "trialSeats" (
      "trialId" ${TRIAL} on delete cascade not null, "childId" text not null references children (id) on delete cascade,
      "extraMinutes" integer not null default 0, "startBy" bigint, "codeHash" text, "passHash" text,
      primary key ("trialId", "childId"))`,
    'create index trial_seats_by_child on "trialSeats" ("childId")',
    'create index trial_seats_by_code on "trialSeats" ("codeHash")',
    'create index trial_seats_by_pass on "trialSeats" ("passHash")',
    `alter table assignments add "trialId" ${TRIAL}`,
    'alter table assignments add "trialPosition" integer',
    'create index assignments_by_trial on assignments ("trialId") where "trialId" is not null',
    'create index assignments_by_trial_paper on assignments ("paperId") where "trialId" is not null',
    `alter table attempts add "trialId" ${TRIAL}`,
    ...['"trialPosition"', '"ownSeconds"'].map((column) => `alter table attempts add ${column} integer`),
    ...['"cutOffAt"', '"handedInAt"'].map((column) => `alter table attempts add ${column} bigint`),
    'alter table attempts add "handedInBy" text',
    ...['"takesLateAnswers"', '"lateAnswers"', '"isFrozen"', '"uncountedAnswers"'].map(
      (column) => `alter table attempts add ${column} integer not null default 0`,
    ),
    `create unique index attempts_by_trial on attempts ("trialId", "childId", "trialPosition") where "trialId" is not null`,
    'alter table notices add "trialId" text',
  );
