import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { iso } from '@tracker/core/rules/time';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';
import { restore } from '../../backup/restore';
import { client } from '../../testing/client';
import { collegeOf } from '../../testing/college';
import { emptyServerEnv, scratchDir, startTestServer } from '../../testing/server';
import { loadStorage } from '../config';
import { migrate, MIGRATIONS, storedFormat } from './migrate';
import { openEngine } from './open-engine';
import { openSqlite, sqliteFile } from './sqlite';
import { TABLE_KEYS } from './table-keys';

// A sample college as the first release stored it, with that release's replies about it. Neither file ever changes.
const RELEASED = join(import.meta.dirname, 'released/format-1.sqlite');
const recorded = JSON.parse(readFileSync(join(import.meta.dirname, 'released/format-1.json'), 'utf8'));

/** What later migrations change on purpose; all else must come through as it was. Format 2 counts words afresh, and 3 moves a column. */
function withLaterChanges(tables) {
  const recount = (attemptId, seq, words) => {
    const attempt = tables.attempts[attemptId];
    attempt.activity = JSON.stringify({ ...JSON.parse(attempt.activity), words: [words] });
    tables.events[`${attemptId} ${seq}`].words = words;
  };
  recount('drafting', 2, 5);
  recount('story', 1, 7);
  recount('dashes', 1, 0);
  for (const paper of Object.values(tables.papers)) delete paper.choiceKeys;
  return tables;
}
recorded.replies['/children/kid/today'].live.find(({ attemptId }) => attemptId === 'drafting').wordCount = 5;

async function dump(db) {
  const names = (await db.introspection.getTables()).map(({ name }) => name);
  const tables = {};
  for (const [table, key] of Object.entries(TABLE_KEYS).filter(([name]) => names.includes(name))) {
    const rows = await db.selectFrom(table).selectAll().execute();
    // Where a later format has added a version to a key, the first release's rows are version 1.
    tables[table] = Object.fromEntries(rows.map((row) => [key.map((column) => row[column] ?? 1).join(' '), row]));
  }
  return tables;
}

async function releasedTables() {
  const copy = join(scratchDir(), 'copy');
  copyFileSync(RELEASED, copy);
  const engine = openSqlite(copy);
  return dump(engine.db).finally(() => engine.close());
}

/** Leaves this project's engine as the first release would have. */
async function layInPlace(storage) {
  if (!storage.databaseUrl) return copyFileSync(RELEASED, sqliteFile(storage.dataDir));
  const engine = openEngine(storage);
  await migrate(engine, MIGRATIONS.slice(0, 1));
  for (const [table, rows] of Object.entries(await releasedTables())) {
    await engine.db.insertInto(table).values(Object.values(rows)).execute();
  }
  await engine.close();
}

function open(storage) {
  const engine = openEngine(storage);
  onTestFinished(() => engine.close());
  return engine;
}

it.each([
  ['in place', layInPlace],
  ['restored', (storage) => restore(storage, RELEASED)],
])('opens a format 1 college whole, %s, and lets its open papers be finished', async (_way, lay) => {
  const env = await emptyServerEnv();
  await lay(loadStorage(env));
  const engine = open(loadStorage(env));
  await migrate(engine);
  const [before, after] = [withLaterChanges(await releasedTables()), await dump(engine.db)];
  expect(Object.keys(before)).toHaveLength(21);
  for (const [table, rows] of Object.entries(before)) {
    expect(Object.keys(rows), table).not.toEqual([]);
    expect(Object.keys(after[table]).sort(), table).toEqual(Object.keys(rows).sort());
    expect(after[table], table).toMatchObject(rows);
  }

  expect(Object.keys(after.markedScripts)).toEqual(
    Object.values(before.writingMarks).map(({ attemptId }) => attemptId),
  );

  const server = await startTestServer({ at: recorded.at, env });
  const college = collegeOf(server);
  const parent = client(server.url, recorded.sessionToken);
  for (const [path, reply] of Object.entries(recorded.replies))
    expect(await parent.get(path), path).toMatchObject(reply);

  const { questions } = await parent.get('/attempts/open/live');
  expect(questions.map(({ typicalSeconds }) => typicalSeconds)).toEqual([60, 60, 60, null]);

  const student = client(server.url, recorded.studentToken);
  const finish = async (id, ...actions) => {
    const { lastSeq } = await student.get(`/student/attempts/${id}`);
    const events = [...actions, { type: 'submit' }].map((action, slot) => ({
      ...action,
      seq: lastSeq + slot + 1,
      at: iso(server.clock()),
    }));
    await student.post(`/student/attempts/${id}/events`, { events });
    return parent.get(`/attempts/${id}/report`);
  };
  server.clock.advance(30_000);
  expect(await finish('open', { type: 'answer', questionIndex: 3, chosenKey: 'C' })).toMatchObject({
    score: 3,
    activeSeconds: 30,
  });
  expect((await finish('drafting')).questions).toMatchObject([{ writtenText: 'We ran—very fast—home.' }]);

  await college.anyone.post('/auth/refresh', { refreshToken: recorded.refreshToken });
  await college.signIn('parent@example.com');
  const guardian = await college.parent('guardian@example.com');
  expect((await guardian.post('/children/link', { code: recorded.linkCode })).child.id).toBe('kid');
});

describe('a later migration', () => {
  async function openReleased() {
    const storage = loadStorage(await emptyServerEnv());
    await layInPlace(storage);
    const engine = open(storage);
    return { db: engine.db, upgrade: (...later) => migrate(engine, [MIGRATIONS[0], ...later]) };
  }
  const COLUMNS = 'id, "firstName", nickname, "yearLevel", track, "studentTokenHash"';
  const rebuildChildren =
    (select) =>
    ({ rebuild }) =>
      rebuild(
        'children',
        `id text primary key, "firstName" text, nickname text, "yearLevel" integer, track text,
      "studentTokenHash" text unique, initial text not null`,
        select,
      );
  const rebuildWithInitial = rebuildChildren(`${COLUMNS}, substr("firstName", 1, 1)`);
  const readChildren = ({ rewrite }) => rewrite('children', ['id'], () => undefined);
  const markSnapshots = ({ rewrite }) =>
    rewrite('attempts', ['id'], ({ activity }) => ({
      activity: JSON.stringify({ ...JSON.parse(activity), added: 1 }),
    }));

  it('rebuilds a table with no cascade, keeps its indexes and references, and rewrites snapshots', async () => {
    const { db, upgrade } = await openReleased();
    const before = await releasedTables();
    const index = ({ run }) => run('create unique index one_nickname on children (nickname)');
    await upgrade(index, readChildren, rebuildWithInitial, rebuildWithInitial, readChildren, markSnapshots);

    const { children, attempts, ...others } = await dump(db);
    expect(children.kid).toEqual({ ...before.children.kid, marksStamp: undefined, initial: 'S' });
    expect(Object.values(attempts).map(({ activity }) => JSON.parse(activity).added)).toEqual(
      Object.keys(before.attempts).map(() => 1),
    );
    expect(others).toEqual({ ...before, children: undefined, attempts: undefined });
    await expect(sql`update children set nickname = 'Same'`.execute(db)).rejects.toThrow(/unique/i);
    await sql`delete from children`.execute(db);
    expect((await dump(db)).events).toEqual({});
  });

  it.each([
    ['throws', () => Promise.reject(new Error('a foreign key of its own'))],
    ['orphans a row', rebuildChildren(`'x' || ${COLUMNS}, 'S'`)],
  ])('changes nothing at all when a step %s', async (_fault, faulty) => {
    const { db, upgrade } = await openReleased();
    const before = await dump(db);
    await expect(upgrade(markSnapshots, rebuildWithInitial, faulty)).rejects.toThrow('foreign key');
    expect([await dump(db), await storedFormat(db)]).toEqual([before, 1]);
  });
});
