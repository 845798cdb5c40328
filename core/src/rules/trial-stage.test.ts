import fc from 'fast-check';
import { expect, it } from 'vitest';
import { iso, isoOrNull, MINUTE } from './time';
import { turnsAt } from './trial';
import { stageAt } from './trial-stage';

const TIMES = { opensAt: 60 * MINUTE, closesAt: 90 * MINUTE, closedAt: null };

/** The server's reply at `now` about three papers. `handIns` has the minute of each one begun, or null while it is sat. */
function replyAt(handIns, now) {
  const sat = [0, 1, 2].map((slot) =>
    slot < handIns.length ? { submittedAt: handIns[slot] && handIns[slot] * MINUTE } : undefined,
  );
  const papers = turnsAt(TIMES, sat, null, now).map(({ status, startBy }, slot) => ({
    ...{ status, startBy: isoOrNull(startBy), attemptId: sat[slot] ? `a${slot}` : null },
  }));
  return { opensAt: iso(TIMES.opensAt), releasedAt: null, papers };
}

it.each([
  [[], 59, { name: 'coming' }],
  [[], 60, { name: 'open', position: 1 }],
  [[], 90, { name: 'open' }],
  [[], 91, { name: 'missed' }],
  [[100, null], 200, { name: 'sitting', position: 2 }],
  [[100], 130, { name: 'between', position: 2 }],
  [[100], 131, { name: 'awaiting_results' }],
  [[100, 110, 120], 121, { name: 'awaiting_results' }],
])('after hand-ins at %j, is at minute %i %j', (handIns, minute, stage) => {
  expect(stageAt(replyAt(handIns, minute * MINUTE), minute * MINUTE)).toMatchObject(stage);
});

it('gives from an old reply the stage that the server would, if the child has done nothing since', () => {
  const instant = fc.integer({ min: 0, max: 200 * MINUTE });
  const property = fc.property(
    fc.constantFrom([], [null], [100], [100, 140]),
    instant,
    instant,
    (handIns, then, wait) => {
      const now = then + wait;
      expect(stageAt(replyAt(handIns, then), now).name).toBe(stageAt(replyAt(handIns, now), now).name);
    },
  );
  fc.assert(property, { seed: 2027, numRuns: 200 });
});
