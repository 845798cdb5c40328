import type { Migration } from '../migration';
import { pagesOf } from '../pages-of';

// The rules here are copies, as they stood at format 2, so that this step never changes when the rules do.

interface Snapshot {
  clock: { seconds: number[] };
  picks: (string | null)[];
  words: number[];
  draftSeqs: number[];
}

const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*(?:['’\u2010\u2011-][\p{L}\p{N}][\p{L}\p{N}\p{M}]*)*/gu;

/** Only a standing draft's count is ever read, so those that it superseded are left alone. */
const recountWords: Migration = ({ db, rewrite }) =>
  rewrite<{ id: string; activity: string }>('attempts', ['id'], async ({ id, activity }) => {
    const snapshot: Snapshot = JSON.parse(activity);
    const before = snapshot.words.join();
    for (const [slot, seq] of snapshot.draftSeqs.entries()) {
      if (seq === 0) continue;
      const draft = db.selectFrom('events').select('writtenText').where('attemptId', '=', id).where('seq', '=', seq);
      const words = String((await draft.executeTakeFirst())?.writtenText ?? '').match(WORD)?.length ?? 0;
      if (words === snapshot.words[slot]) continue;
      snapshot.words[slot] = words;
      await db.updateTable('events').set({ words }).where('attemptId', '=', id).where('seq', '=', seq).execute();
    }
    return snapshot.words.join() === before ? undefined : { activity: JSON.stringify(snapshot) };
  });

const sumTimings: Migration = async ({ db }) => {
  const byPaper = new Map<unknown, { counts: number[]; seconds: number[] }>();
  for await (const attempts of pagesOf(db, 'attempts', ['id'])) {
    for (const { paperId, activity } of attempts.filter(({ isFirst }) => isFirst)) {
      const { clock, picks }: Snapshot = JSON.parse(String(activity));
      const { counts = [], seconds = [] } = byPaper.get(paperId) ?? {};
      const ascending = clock.seconds.filter((_, slot) => picks[slot]).sort((a, b) => a - b);
      const median = ascending[(ascending.length - 1) >> 1] ?? 0;
      const counted = clock.seconds.map((spent) => (spent > Math.max(600, 5 * median) ? median : spent));
      byPaper.set(paperId, {
        counts: picks.map((pick, slot) => (counts[slot] ?? 0) + (pick ? 1 : 0)),
        seconds: counted.map((spent, slot) => (seconds[slot] ?? 0) + (picks[slot] ? spent : 0)),
      });
    }
  }
  for (const [paperId, timings] of byPaper) {
    await db
      .updateTable('papers')
      .set({ timings: JSON.stringify(timings) })
      .where('id', '=', paperId)
      .execute();
  }
};

export const liveOutlook: Migration = async (changes) => {
  await changes.run(
    `alter table papers add timings text not null default '{"counts":[],"seconds":[]}'`,
    `alter table classes add "workStamp" text not null default ''`,
    'alter table attempts add "stalledAt" bigint',
    'alter table attempts add "heardAt" bigint',
    'alter table attempts add "isUnheard" integer not null default 0',
    'alter table attempts add "lastPage" text',
    'alter table parents add "resultReady" integer not null default 1',
    'alter table parents add "byEmail" integer',
    'alter table notices add "isWithdrawn" integer not null default 0',
    'alter table notices add "mailDueAt" bigint',
    'alter table notices add "mailTries" integer not null default 0',
    'create index notices_to_mail on notices ("mailDueAt") where "mailDueAt" is not null',
    `update attempts set "stalledAt" = stalls.at
      from (select "attemptId", min("createdAt") as at from notices where type = 'stalled' group by "attemptId") as stalls
      where stalls."attemptId" = attempts.id`,
  );
  await recountWords(changes);
  await sumTimings(changes);
};
