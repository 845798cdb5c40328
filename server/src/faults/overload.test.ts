import { expect, it, onTestFinished, vi } from 'vitest';
import { LONGEST_WAIT, READS_AT_ONCE } from '../platform/http/shed-load';
import { openFamily } from '../testing/college';

it('turns parents’ polls away past its capacity, while pulses and events still go in and wake those it holds', async () => {
  const { college, parent, trial } = await openFamily('ABCD', { env: { MAX_POLLS: '20' } });
  await college.begin('sat', trial);
  const { revision } = await parent.get('/attempts/sat/live');

  // The reads are kept waiting, as a slow database would keep them.
  const { access } = college.server.services;
  const read = access.attempt;
  let resume;
  const paused = new Promise((resolve) => (resume = resolve));
  const reads = vi.spyOn(access, 'attempt').mockImplementation((...ids) => paused.then(() => read(...ids)));
  const poll = () => parent.send('GET', `/attempts/sat/live?after=${revision}`);
  const held = Array.from({ length: 20 }, poll);
  await expect.poll(() => reads.mock.calls).toHaveLength(20);

  for (const { status, headers } of await Promise.all([poll(), poll(), parent.send('GET', '/notifications')])) {
    expect([status, headers.get('retry-after')]).toEqual([503, '5']);
  }
  await (await college.student('kid')).get('/student/attempts/sat/pulse');
  await college.record('sat', { type: 'question_view', questionIndex: 3 });
  resume();
  expect((await Promise.all(held)).map(({ body }) => body.currentIndex)).toEqual(Array(20).fill(3));
  expect((await poll()).status).toBe(200);
});

it('serves answers and Live ahead of parents’ other reads, and refuses those that wait too long', async () => {
  const { college, parent, trial } = await openFamily();
  await college.begin('sat', trial);
  const { app, services } = college.server;
  const read = services.access.children;
  let resume;
  const paused = new Promise((resolve) => (resume = resolve));
  const reads = vi.spyOn(services.access, 'children').mockImplementation((id) => paused.then(() => read(id)));
  let arrived = 0;
  app.server.on('request', () => (arrived += 1));
  const replies = Array.from({ length: READS_AT_ONCE + 2 }, () => parent.send('GET', '/children'));
  await expect.poll(() => [arrived, reads.mock.calls.length]).toEqual([replies.length, READS_AT_ONCE]);

  await college.record('sat', { type: 'answer', questionIndex: 1, chosenKey: 'A' });
  expect((await parent.get('/attempts/sat/live')).answered).toBe(1);
  const now = performance.now.bind(performance);
  const late = vi.spyOn(performance, 'now').mockImplementation(() => now() + LONGEST_WAIT);
  onTestFinished(() => late.mockRestore());
  resume();
  const statuses = (await Promise.all(replies)).map(({ status }) => status).sort();
  expect(statuses).toEqual([...Array(READS_AT_ONCE).fill(200), 503, 503]);
  expect((await parent.send('GET', '/children')).status).toBe(200);
});
