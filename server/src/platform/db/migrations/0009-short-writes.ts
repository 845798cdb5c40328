import type { Migration } from '../migration';

const ATTEMPT = 'text not null references attempts (id) on delete cascade';

/** No event moves here. The essays that are already handed in wait for the sweep that packs new ones. */
export const shortWrites: Migration = ({ run }) =>
  run(
    `create table "followUps" (
      "paperId" text not null references papers (id) on delete cascade, kind text not null, "afterChildId" text not null,
      primary key ("paperId", kind))`,
    'create table "enrolmentParts" (position integer primary key, changes text not null)',
    `create table "packedDrafts" (
      "attemptId" ${ATTEMPT}, "firstSeq" integer not null, "lastSeq" integer not null, events bytea not null,
      texts bytea not null, primary key ("attemptId", "firstSeq"))`,
    `create table "draftsToPack" ("attemptId" ${ATTEMPT} primary key)`,
    `insert into "draftsToPack" select id from attempts
      where "submittedAt" is not null and id in (select "attemptId" from events where "writtenText" is not null)`,
  );
