import type { Migration } from '../migration';

const ATTEMPT = 'text primary key references attempts (id) on delete cascade';
const STAFF = 'references staff (id) on delete cascade';

/** Staff have tables of their own, so that no row of theirs can ever be read as a parent's. */
export const staff: Migration = ({ run }) =>
  run(
    `create table staff (
      id text primary key, email text not null unique, name text not null, role text not null, "passwordHash" text,
      "linkHash" text, "linkExpiresAt" bigint, "mailAskedAt" bigint, "mailDueAt" bigint, "mailTries" integer not null default 0)`,
    `create table "staffClasses" (
      "staffId" text not null ${STAFF}, "classId" text not null references classes (id) on delete cascade,
      primary key ("staffId", "classId"))`,
    `create table "deskSignIns" (
      hash text primary key, "staffId" text ${STAFF}, "expiresAt" bigint not null, "keptUrl" text, "keptForm" text)`,
    `create table deeds (
      id bigint primary key, at bigint not null, doer text not null, kind text not null,
      "childId" text references children (id) on delete set null,
      "parentId" text references parents (id) on delete set null, what text not null)`,
    'create index deeds_by_kind on deeds (kind, id)',
    'create index deeds_by_child on deeds ("childId")',
    'create index deeds_by_parent on deeds ("parentId")',
    `create table "scriptClaims" (
      "attemptId" ${ATTEMPT}, "signInId" text not null references "deskSignIns" (hash) on delete cascade,
      "claimedAt" bigint not null)`,
    `create table "markedScripts" ("attemptId" ${ATTEMPT}, "childId" text not null, "markedAt" bigint not null, "staffId" text)`,
    `insert into "markedScripts" select id, "childId", "submittedAt", null from attempts
      where id in (select "attemptId" from "writingMarks")`,
    `create index attempts_to_mark on attempts ("childId", "submittedAt", id) where state = 'marking'`,
    'create index marked_scripts_by_time on "markedScripts" ("markedAt", "attemptId")',
    'create index marked_scripts_by_child on "markedScripts" ("childId", "markedAt", "attemptId")',
    'create index marked_scripts_by_staff on "markedScripts" ("staffId", "markedAt", "attemptId")',
  );
