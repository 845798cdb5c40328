const CHILD = 'text not null references children (id) on delete cascade';
const PARENT = 'text not null references parents (id) on delete cascade';
const ATTEMPT = 'text not null references attempts (id) on delete cascade';

// SQLite keeps a `bytea` value as the blob it was given, so one text serves both engines.
export const initial = `
create table terms (id text primary key, label text not null, "startsOn" text not null, "endsOn" text not null);
create table courses (id text primary key, name text not null, track text not null);
create table classes (id text primary key, name text not null, "courseId" text not null references courses (id));

create table children (
  id text primary key, "firstName" text not null, nickname text not null, "yearLevel" integer not null,
  track text not null, "studentTokenHash" text unique, "marksStamp" text not null default '');

create table memberships (
  "childId" ${CHILD}, "classId" text not null references classes (id), "joinedAt" bigint not null, "leftAt" bigint,
  primary key ("childId", "classId", "joinedAt"));
create index memberships_by_class on memberships ("classId");

create table papers (
  id text primary key, "courseId" text not null references courses (id), title text not null, subject text not null,
  kind text not null, "allowedSeconds" integer not null, "passPercent" integer not null,
  "questionCount" integer not null, "maxScore" integer not null, "choiceKeys" text not null);

create table questions (
  id text primary key, "paperId" text not null references papers (id) on delete cascade, "index" integer not null,
  "correctKey" text, marks integer not null, "stemMd" text not null, choices text not null,
  "explanationMd" text not null, unique ("paperId", "index"));

create table images (id text primary key, "mediaType" text not null, bytes bytea not null);

create table assignments (
  id text primary key, "paperId" text not null references papers (id), "classId" text not null references classes (id),
  "dueDate" text not null, type text not null, "opensAt" bigint, "closesAt" bigint, "createdAt" bigint not null);
create index assignments_by_class on assignments ("classId", "dueDate");

create table attempts (
  id text primary key, "childId" ${CHILD}, "paperId" text not null references papers (id),
  "assignmentId" text references assignments (id), state text not null, "startedAt" bigint not null,
  "lastWorkAt" bigint not null, "submittedAt" bigint, score integer, "isFirst" integer not null,
  "hasStalled" integer not null, "lastReminderAt" bigint, revision integer not null, "eventCount" integer not null,
  "claimedStartAt" bigint, "activeSeconds" integer not null, "idleSeconds" integer not null, activity text not null);
create index attempts_by_child on attempts (
  "childId", "submittedAt", id, "isFirst", "paperId", score, "activeSeconds", "idleSeconds");
create index attempts_by_paper on attempts ("paperId", "childId");
create index attempts_by_assignment on attempts ("childId", "assignmentId", "submittedAt");
create index attempts_by_state on attempts (state, "hasStalled", "lastWorkAt");

create table events (
  "attemptId" ${ATTEMPT}, seq integer not null, at bigint not null, "claimedAt" bigint not null, type text not null,
  "questionIndex" integer, "chosenKey" text, flagged integer not null, words integer not null, "writtenText" text,
  primary key ("attemptId", seq));

create table "writingMarks" (
  "attemptId" ${ATTEMPT}, "questionIndex" integer not null, score integer not null, "feedbackMd" text not null,
  primary key ("attemptId", "questionIndex"));

create table parents (
  id text primary key, email text not null unique, "displayName" text not null, "passwordHash" text not null,
  "createdAt" bigint not null, "confirmedAt" bigint, "tourSeen" integer not null, "pushToken" text,
  "paperStarted" integer not null, stalled integer not null, "challengeDeadline" integer not null,
  "challengeReport" integer not null);

create table tokens (
  hash text primary key, purpose text not null, "parentId" ${PARENT}, "signInId" text, "expiresAt" bigint not null,
  "spentAt" bigint);
create index tokens_by_parent on tokens ("parentId", "signInId");
create index tokens_by_expiry on tokens ("expiresAt");

create table links (
  "parentId" ${PARENT}, "childId" ${CHILD}, "linkedAt" bigint not null, primary key ("parentId", "childId"));
create index links_by_child on links ("childId", "parentId");

create table "linkCodes" (hash text primary key, "childId" ${CHILD}, "expiresAt" bigint not null, "usedAt" bigint);
create index link_codes_by_child on "linkCodes" ("childId");

create table reminders (
  id text primary key, "attemptId" ${ATTEMPT}, "parentId" ${PARENT}, text text not null, "sentAt" bigint not null,
  "atSecond" integer not null, "deliveredAt" bigint);
create index reminders_by_attempt on reminders ("attemptId");

create table notices (
  id bigint primary key, "parentId" ${PARENT}, type text not null, topic text not null, "childId" ${CHILD},
  "paperId" text not null references papers (id), "attemptId" text, "assignmentId" text, "createdAt" bigint not null,
  unique ("parentId", type, topic));
create index notices_by_parent on notices ("parentId", id);

create table mails (
  id text primary key, "parentId" ${PARENT}, kind text not null, "createdAt" bigint not null,
  "dueAt" bigint not null, tries integer not null);

create table throttles (id text primary key, key text not null, "expiresAt" bigint not null);
create index throttles_by_key on throttles (key);

create table "deletionRequests" (
  id text primary key, "parentId" text unique references parents (id) on delete set null,
  "requestedAt" bigint not null)
`;
