import { MINUTE } from '@tracker/core/rules/time';
import { describe, expect, it, vi } from 'vitest';
import { client } from '../testing/client';
import { collegeOf } from '../testing/college';
import { onPostgres } from '../testing/database';
import { emptyServerEnv, startTestServer } from '../testing/server';

/** Both start, and so migrate, at once on one empty database. */
async function openPair() {
  const { DATABASE_URL, DATA_DIR } = await emptyServerEnv();
  const servers = await Promise.all([1, 2].map(() => startTestServer({ env: { DATABASE_URL, DATA_DIR } })));
  const colleges = servers.map(collegeOf);
  await colleges[0].setUp();
  await colleges[1].child('kid');
  await colleges[0].paper('trial', 'ABCD');
  const parent = await colleges[0].registerParent('parent@example.com');
  await colleges[0].link(parent, 'kid');
  await colleges[1].begin('sat', { childId: 'kid', paperId: 'trial' });
  return { servers, colleges, parents: servers.map(({ url }) => client(url, parent.token)) };
}

const statusesOf = async (calls) => (await Promise.all(calls)).map(({ status }) => status).sort();

describe.runIf(onPostgres)('two servers on one PostgreSQL', () => {
  it("wake each other's held polls", async () => {
    const { servers, colleges, parents } = await openPair();
    const { revision } = await parents[0].get('/attempts/sat/live');
    const reads = vi.spyOn(servers[0].services.access, 'attempt');
    const held = parents[0].get(`/attempts/sat/live?after=${revision}`);
    await expect.poll(() => reads.mock.settledResults[0]?.type, { interval: 5 }).toBe('fulfilled');
    await colleges[1].record('sat', { type: 'question_view', questionIndex: 2 });
    // A poll that had merely run out would repeat the old revision.
    expect((await held).currentIndex).toBe(2);
  });

  it('keep notices, mail, link codes and the reminder limit exact', async () => {
    const { servers, colleges, parents } = await openPair();
    const fromBoth = (path, body) => [...parents, ...parents].map((parent) => parent.send('POST', path, body));
    expect(await statusesOf(fromBoth('/attempts/sat/reminders', { text: 'Keep going!' }))).toEqual([
      200, 429, 429, 429,
    ]);
    await colleges[0].child('sibling');
    const code = await colleges[0].linkCode('sibling');
    expect(await statusesOf(fromBoth('/children/link', { code }))).toEqual([200, 409, 409, 409]);

    for (const { clock } of servers) clock.advance(5 * MINUTE);
    await Promise.all([...servers, ...servers].map((server) => server.sweep()));
    expect((await parents[1].get('/notifications')).notifications.map(({ type }) => type)).toEqual([
      'paper_started',
      'stalled',
    ]);
    expect(colleges[0].mailTo('parent@example.com')).toHaveLength(1);
  });
});
