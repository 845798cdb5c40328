import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { loadStorage } from '../platform/config';
import { openEngine } from '../platform/db/open-engine';
import { sqliteFile } from '../platform/db/sqlite';
import { openStore } from '../platform/db/store';
import { TABLE_KEYS } from '../platform/db/table-keys';
import { eraseChild } from '../sitting/attempts/erase-child';
import { runCommand } from '../testing/commands';
import { openDesk, openTutorDesk } from '../testing/desk';
import { openFullCollege } from '../testing/full-college';
import { emptyServerEnv, scratchDir } from '../testing/server';
import { dumpTables } from '../testing/tables';
import { setTrial } from '../testing/trials';

const envOf = ({ config }) => ({ DATA_DIR: config.dataDir, DATABASE_URL: config.databaseUrl });

async function tablesAt(env) {
  const store = await openStore(loadStorage(env), Date.now);
  return dumpTables(store.db).finally(() => store.close());
}

it('carries every table of a running server to SQLite, and from there to this engine', async () => {
  const { college, parent } = await openFullCollege();
  await college.record('open', ...Array(1000).fill({ type: 'active' }));
  await college.child('leaver');
  await (await openDesk(college)).submit('/desk/children/leaver/erase');
  await college.write('unmarked', { childId: 'kid', paperId: 'writing' }, 'A second story');
  await (await openTutorDesk(college, '6a')).get('/desk/marking/unmarked');
  await college.anyone.send('POST', '/auth/sign-in', { email: parent.email, password: 'a wrong guess' });
  await college.begin('drafted', { childId: 'kid', paperId: 'writing' });
  const drafts = ['A', 'A third'].map((writtenText) => ({ type: 'answer', questionIndex: 1, writtenText }));
  await college.record('drafted', ...drafts, { type: 'submit' });
  await college.writingPaper('exam');
  const trial = await setTrial(college, ['exam']);
  await trial.giveTime('kid', 5);
  await college.write('held', trial.attempt('kid', 'exam'), 'A sealed story');
  await college.server.sweep();
  const { store } = college.server.services;
  const waitingMail = { id: 'mail', parentId: parent.parentId, kind: 'reset', createdAt: 4e12, dueAt: 4e12, tries: 0 };
  await store.write(({ db }) => db.insertInto('mails').values(waitingMail).execute());
  await store.write(({ db }) => db.insertInto('erasedSignIns').values({ hash: 'hash', expiresAt: 4e12 }).execute());
  await expect.poll(async () => (await dumpTables(store.db)).mails).toHaveLength(1);
  const original = await dumpTables(store.db);
  // A running server leaves no work in these two for long.
  expect(Object.keys(original).filter((table) => original[table].length === 0)).toEqual([
    'enrolmentParts',
    'followUps',
  ]);
  const tables = (await store.db.introspection.getTables()).map(({ name }) => name);
  expect(tables.sort()).toEqual([...Object.keys(TABLE_KEYS), 'migrations'].sort());

  let source = envOf(college.server);
  for (const target of [{ DATA_DIR: join(scratchDir(), 'new') }, await emptyServerEnv()]) {
    const folder = scratchDir();
    const file = join(folder, 'college.backup');
    expect(await runCommand(source, 'backup', file)).toMatchObject({ code: 0 });
    expect([readdirSync(folder), statSync(file).mode & 0o777]).toEqual([['college.backup'], 0o600]);
    const restored = await runCommand({ ...target, COURSE_KEY: undefined }, 'restore', file);
    expect(restored).toEqual({ code: 0, output: expect.stringMatching(/no course key.*next start makes a new one/) });
    expect(await tablesAt(target)).toEqual(original);
    source = target;
  }
});

it('erases a child at once while a backup is reading', async () => {
  const { college } = await openFullCollege();
  const { store } = college.server.services;
  const reader = openEngine(loadStorage(envOf(college.server)));
  onTestFinished(reader.close);
  await reader.readSnapshot(async (db) => {
    const children = db.selectFrom('children').select('id');
    await children.execute();
    const start = performance.now();
    await store.erase((write) => eraseChild(write, 'kid'));
    // SQLite would wait five seconds for the reader.
    expect(performance.now() - start).toBeLessThan(4_900);
    expect(await children.execute()).toEqual([{ id: 'kid' }]);
  });
});

it('refuses whatever would lose data or pass off nothing as a backup', async () => {
  const { college } = await openFullCollege();
  const live = envOf(college.server);
  const empty = await emptyServerEnv();
  const folder = scratchDir();
  const [file, cut, text, blank] = ['whole', 'cut', 'text', 'blank'].map((name) => join(folder, name));
  await runCommand(live, 'backup', file);
  writeFileSync(cut, readFileSync(file).subarray(0, statSync(file).size / 2));
  writeFileSync(text, 'Not a backup. '.repeat(100));
  writeFileSync(blank, '');
  writeFileSync(sqliteFile(folder), readFileSync(text));

  const refusals = [
    [live, 'backup', file, 'already exists'],
    [{ DATA_DIR: scratchDir() }, 'backup', `${file}2`, 'no database in DATA_DIR'],
    [live, 'backup', join(text, 'inside'), 'cannot be written'],
    [{ DATA_DIR: folder }, 'backup', `${file}2`, 'DATA_DIR cannot be opened'],
    [{ DATA_DIR: text }, 'restore', file, 'DATA_DIR cannot be used'],
    [live, 'restore', file, 'not empty'],
    ...[cut, text, blank, `${file}3`].map((bad) => [empty, 'restore', bad, 'cannot be restored']),
  ];
  for (const [env, command, path, cause] of refusals) {
    const { code, output } = await runCommand(env, command, path);
    expect([code, output]).toEqual([1, expect.stringContaining(cause)]);
    expect(output).not.toMatch(/\n\s+at /);
  }
  expect(Object.values(await tablesAt(empty)).flat()).toEqual([]);
});

it('refuses a database from a newer release, and leaves it unchanged', async () => {
  const { college } = await openFullCollege();
  const { store } = college.server.services;
  await college.server.sweep();
  await store.write(({ db }) => sql`insert into migrations values (99)`.execute(db));
  const before = { ...(await dumpTables(store.db)), mails: undefined };
  expect(await runCommand(envOf(college.server), 'serve')).toEqual({
    code: 1,
    output: expect.stringContaining('newer release'),
  });
  expect({ ...(await dumpTables(store.db)), mails: undefined }).toEqual(before);
});
