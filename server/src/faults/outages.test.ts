import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { MINUTE } from '@tracker/core/rules/time';
import { sql } from 'kysely';
import { expect, it, onTestFinished, vi } from 'vitest';
import { openCollege, openFamily, PASSWORD } from '../testing/college';
import { onPostgres, runOnPostgres } from '../testing/database';
import { freePort } from '../testing/process';
import { emptyServerEnv } from '../testing/server';
import { listenForMail } from '../testing/smtp';

const eventsCall = (college, events) => college.course.send('POST', '/course/attempts/sat/events', { events });

it('keeps mail while the mail server is down, and sends it once when it returns', async () => {
  const port = await freePort();
  const college = await openCollege({ env: { SMTP_URL: `smtp://127.0.0.1:${port}` } });
  const email = 'parent@example.com';
  await college.anyone.post('/auth/register', { email, password: PASSWORD, displayName: 'Sample Parent' });
  await expect.poll(() => college.server.log.join()).toContain('check SMTP_URL');
  expect(college.server.log.join()).not.toContain(email);

  const received = await listenForMail(port);
  await college.server.restart();
  college.clock.advance(10 * MINUTE);
  await expect.poll(() => received).toHaveLength(1);
  await college.anyone.post('/auth/confirm', { token: /token=([\w-]+)/.exec(received[0])[1], password: PASSWORD });
  college.clock.advance(10 * MINUTE);
  await college.server.sweep();
  expect(received).toHaveLength(1);
});

/** Makes the engine itself report that it has no room, and returns how to give the room back. */
async function fillStorage(store) {
  const run = (statement) => store.write(({ db }) => sql.raw(statement).execute(db));
  if (!onPostgres) {
    await run('pragma max_page_count = 1');
    return () => run('pragma max_page_count = 1000000');
  }
  await run(`create function no_room() returns trigger language plpgsql as $$ begin raise disk_full; end $$`);
  await run('create trigger no_room before update on attempts execute function no_room()');
  return () => run('drop function no_room cascade');
}

it('says that the disk is full, stores nothing by halves, and carries on when there is room', async () => {
  const { college, parent } = await openFamily();
  await college.child('kid', { firstName: 'Zebediah' });
  await college.writingPaper('story');
  await college.begin('sat', { childId: 'kid', paperId: 'story' });
  const draft = {
    seq: 1,
    at: '2027-03-10T05:00:00Z',
    type: 'answer',
    questionIndex: 1,
    writtenText: 'Zebediah '.repeat(5_000),
  };
  const makeRoom = await fillStorage(college.server.services.store);

  const { status, headers, body } = await eventsCall(college, [draft]);
  expect([status, body.error.code, headers.has('retry-after')]).toEqual([503, 'storage_full', true]);
  expect((await parent.get('/attempts/sat/live')).wordCount).toBe(0);
  expect(college.server.log).not.toEqual([]);
  expect(college.server.log.join()).not.toMatch(/Zebediah|Bearer|course-key/);

  await makeRoom();
  expect((await eventsCall(college, [draft])).status).toBe(200);
  expect((await parent.get('/attempts/sat/live')).wordCount).toBe(5_000);
});

/** The tests share one cluster, so this one's server reaches it through a relay that can go away. */
async function relayTo(databaseUrl) {
  const { hostname, port, pathname } = new URL(databaseUrl);
  const sockets = [];
  let isFrozen = false;
  const relay = createServer((socket) => {
    pipeline(socket, connect(Number(port), hostname), socket, () => {});
    sockets.push(socket);
    if (isFrozen) socket.pause();
  });
  /** As a paused process is: connections are accepted and kept, and nothing is read from them. */
  const freeze = (isOn) => {
    isFrozen = isOn;
    for (const socket of sockets) socket[isOn ? 'pause' : 'resume']();
  };
  const url = new URL(databaseUrl);
  url.port = String(await freePort());
  const start = () => once(relay.listen(Number(url.port), '127.0.0.1'), 'listening');
  await start();
  onTestFinished(() => void relay.close());
  const stop = async () => {
    relay.close();
    const sessions = `from pg_stat_activity where datname = '${pathname.slice(1)}' and pid <> pg_backend_pid()`;
    await runOnPostgres(databaseUrl, `select pg_terminate_backend(pid, 5000) ${sessions}`);
  };
  return { url: url.href, start, stop, freeze };
}

it.runIf(onPostgres)('answers 503 while PostgreSQL restarts, then recovers, held polls included', async () => {
  const { DATABASE_URL } = await emptyServerEnv();
  const postgres = await relayTo(DATABASE_URL);
  const { college, parent, trial } = await openFamily('ABCD', { env: { DATABASE_URL: postgres.url } });
  await college.begin('sat', trial);
  const view = [{ seq: 1, at: '2027-03-10T05:00:00Z', type: 'question_view', questionIndex: 2 }];

  await postgres.stop();
  for (const reply of [
    await eventsCall(college, view),
    await parent.send('GET', '/attempts/sat/live'),
    await parent.send('GET', '/health'),
  ]) {
    expect([reply.status, reply.body.error.code]).toEqual([503, 'storage_unavailable']);
  }

  await postgres.start();
  expect((await eventsCall(college, view)).status).toBe(200);
  expect((await parent.get('/attempts/sat/live')).currentIndex).toBe(2);
  const woken = vi.fn();
  college.server.services.store.changes.watch(['child/kid'], woken);
  const announce = () => runOnPostgres(DATABASE_URL, `notify changed, 'another-server child/kid'`);
  await expect.poll(() => announce().then(() => woken.mock.calls.length)).toBeGreaterThan(0);
});

it.runIf(onPostgres)(
  'answers every waiting call with 503 while PostgreSQL is paused, and stores none by halves',
  async () => {
    const postgres = await relayTo((await emptyServerEnv()).DATABASE_URL);
    const { college, parent } = await openFamily('ABCD', { env: { DATABASE_URL: postgres.url } });
    const { store } = college.server.services;
    const cutShort = store.write(async ({ db }) => {
      await db.updateTable('children').set({ firstName: 'Half' }).execute();
      postgres.freeze(true);
      await db.updateTable('children').set({ yearLevel: 5 }).execute();
    });
    const rename = (name) => college.course.send('PUT', '/course/courses/selective', { name, track: 'selective' });
    const calls = [...'abcdef'].map(rename);
    await expect(cutShort).rejects.toThrow();
    for (const { status, headers } of await Promise.all(calls))
      expect([status, headers.has('retry-after')]).toEqual([503, true]);
    expect(college.server.log).toEqual([expect.not.stringContaining('stack')]);

    postgres.freeze(false);
    await expect.poll(async () => (await rename('Back')).status).toBe(200);
    expect((await parent.get('/children')).children).toMatchObject([{ firstName: 'Sample', yearLevel: 6 }]);
  },
);

it('stops though a connection has sent nothing, and logs no fault for a poll that outlives it', async () => {
  const { college, parent } = await openFamily();
  const { app, services, config } = college.server;
  const read = services.access.attempt;
  const closed = once(app.server, 'close').then(() => college.server.stop());
  const reads = vi.spyOn(services.access, 'attempt').mockImplementation((...ids) => closed.then(() => read(...ids)));
  const poll = parent.send('GET', '/attempts/any/live').catch(() => 'cut off');
  await once(
    connect(config.port, '127.0.0.1').on('error', () => {}),
    'connect',
  );
  await expect.poll(() => reads.mock.calls).toHaveLength(1);

  await app.close();
  await expect(reads.mock.results[0].value).rejects.toThrow();
  expect([await poll, college.server.log]).toEqual(['cut off', []]);
});
