import { setTimeout as sleep } from 'node:timers/promises';
import { iso, MINUTE } from '@tracker/core/rules/time';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { loadStorage } from '../platform/config';
import { openStore } from '../platform/db/store';
import { quickServeCommand, spawnCollege } from '../testing/commands';
import { ENGINE_SEED } from '../testing/database';
import { emptyServerEnv } from '../testing/server';
import { dumpTables } from '../testing/tables';

const KILLS = 25;
const SITTERS = 6;
const EVENTS_PER_SITTING = 8;

/** Sits paper after paper, repeating a call that got no reply, as a test platform must. */
function sitter(name, acknowledged) {
  let step = 0;
  let startedAt = Date.now() - 6 * MINUTE;
  return async function sitUntilCutOff(college) {
    for (; ; step += 1) {
      const id = `${name}-${Math.floor(step / (EVENTS_PER_SITTING + 1))}`;
      const seq = step % (EVENTS_PER_SITTING + 1);
      const event = {
        seq,
        at: iso(startedAt + seq),
        type: seq === EVENTS_PER_SITTING ? 'submit' : 'answer',
        questionIndex: 1,
        chosenKey: 'A',
      };
      if (seq === 0) await college.begin(id, { childId: 'kid', paperId: 'trial' }, startedAt);
      else await college.course.post(`/course/attempts/${id}/events`, { events: [event] });
      if (seq > 0) acknowledged.push(`${id} ${seq}`);
      if (seq === EVENTS_PER_SITTING) startedAt += 1;
    }
  };
}

it(`loses no acknowledged event and repeats no notice over ${KILLS} kills`, { timeout: 600_000 }, async () => {
  const env = await emptyServerEnv();
  const command = await quickServeCommand();
  const first = await spawnCollege(env, command);
  await first.college.setUp();
  await first.college.child('kid');
  await first.college.paper('trial', 'AB', { kind: 'challenge' });
  await first.college.parent('parent@example.com', 'kid');
  await first.running.stop('SIGKILL');

  const acknowledged = [];
  const sitters = Array.from({ length: SITTERS }, (_, n) => sitter(`sitter${n}`, acknowledged));
  for (const lifetime of fc.sample(fc.integer({ min: 0, max: 60 }), { seed: ENGINE_SEED, numRuns: KILLS })) {
    const { running, college } = await spawnCollege(env, command);
    const before = acknowledged.length;
    const sitting = Promise.allSettled(sitters.map((sit) => sit(college)));
    await expect.poll(() => acknowledged.length, { interval: 5 }).toBeGreaterThan(before);
    await sleep(lifetime);
    await running.stop('SIGKILL');
    for (const { reason } of await sitting) expect(reason.message).not.toContain('answered');
  }

  const store = await openStore(loadStorage(env), Date.now);
  const { events, attempts, notices } = await dumpTables(store.db).finally(() => store.close());
  const stored = new Set(events.map(({ attemptId, seq }) => `${attemptId} ${seq}`));
  expect(acknowledged.filter((event) => !stored.has(event))).toEqual([]);
  for (const { id, state, score, eventCount, hasStalled, activity } of attempts) {
    expect([eventCount, JSON.parse(activity).lastSeq]).toEqual(
      Array(2).fill(events.filter((e) => e.attemptId === id).length),
    );
    const isDone = eventCount === EVENTS_PER_SITTING;
    expect([state, score]).toEqual(isDone ? ['marked', 100] : ['in_progress', null]);
    expect(
      notices
        .filter(({ attemptId }) => attemptId === id)
        .map(({ type }) => type)
        .sort(),
    ).toEqual([isDone && 'challenge_report', 'paper_started', hasStalled && 'stalled'].filter(Boolean));
  }
});
