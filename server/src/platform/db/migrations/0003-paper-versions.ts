import type { Migration } from '../migration';

const PAPER = 'text not null references papers (id) on delete cascade';

/** Every stored paper becomes its own first version, which is the one that its attempts were sat on. */
export const paperVersions: Migration = async ({ run, rebuild, rewrite }) => {
  await run(
    `create table "paperVersions" (
      "paperId" ${PAPER}, version integer not null, stamp text not null, "choiceKeys" text not null, layout text not null,
      passages text not null, primary key ("paperId", version))`,
    `insert into "paperVersions" select id, 1, '', "choiceKeys", '', '[]' from papers`,
    'alter table papers drop column "choiceKeys"',
    'alter table papers add version integer not null default 1',
    'alter table attempts add version integer not null default 1',
    'alter table attempts add "outOf" integer',
    'drop index attempts_by_child',
    `create index attempts_by_child on attempts (
      "childId", "submittedAt", id, "isFirst", "paperId", score, "outOf", "activeSeconds", "idleSeconds")`,
    `create table "topicMarks" (
      "attemptId" text primary key references attempts (id) on delete cascade, "childId" text not null, topics text not null)`,
    'create index topic_marks_by_child on "topicMarks" ("childId")',
    `alter table images add stamp text not null default ''`,
    'alter table images add "unusedSince" bigint',
  );
  await rewrite<{ paperId: string; version: number; choiceKeys: string }>(
    'paperVersions',
    ['paperId', 'version'],
    ({ choiceKeys }) => {
      const writingIndexes = choiceKeys.split(',').flatMap((keys, slot) => (keys ? [] : slot + 1));
      return { layout: JSON.stringify({ writingIndexes, sections: [] }) };
    },
  );
  await rebuild(
    'questions',
    `id text not null, "paperId" ${PAPER}, version integer not null, "index" integer not null, line integer not null,
      kind text not null, "correctKey" text, "alsoCorrect" text not null, voided integer not null, marks integer not null,
      topic text, "passageIds" text not null, "stemMd" text not null, choices text not null, "explanationMd" text not null,
      primary key ("paperId", version, "index")`,
    `id, "paperId", 1, "index", 1, case when "correctKey" is null then 'writing' else 'choice' end, "correctKey", '', 0, marks,
      null, '[]', "stemMd", choices, "explanationMd"`,
  );
};
