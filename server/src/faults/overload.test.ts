import { expect, it, vi } from 'vitest';
import { openFamily } from '../testing/college';

it('turns polls away past its capacity, while events still go in and wake those it holds', async () => {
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
  await college.record('sat', { type: 'question_view', questionIndex: 3 });
  resume();
  expect((await Promise.all(held)).map(({ body }) => body.currentIndex)).toEqual(Array(20).fill(3));
  expect((await poll()).status).toBe(200);
});
