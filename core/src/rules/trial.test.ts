import fc from 'fast-check';
import { expect, it } from 'vitest';
import { endAtCutOff, foldEvents, startActivity, stateAt } from './activity';
import { HOUR, MINUTE, SECOND } from './time';
import { canStart, turnsAt } from './trial';

const TRIAL = { opensAt: 9 * HOUR, closesAt: 10 * HOUR, closedAt: null };
const sitting = { submittedAt: null, cutOffAt: 10 * HOUR, handedInBy: null };
const done = { ...sitting, submittedAt: 9.5 * HOUR };
const statuses = (sat, now, extendedTo = null, trial = TRIAL) =>
  turnsAt(trial, sat, extendedTo, now)
    .map(({ status }) => status)
    .join(' ');

it('opens the first paper from the start to the closing second, and each later one for half an hour', () => {
  const none = [undefined, undefined];
  const opens = (now) => canStart(TRIAL, turnsAt(TRIAL, none, null, now)[0], now);
  expect([9 * HOUR - 1, 9 * HOUR, 10 * HOUR + 999, 10 * HOUR + SECOND].map(opens)).toEqual([false, true, true, false]);
  expect(statuses(none, 11 * HOUR)).toBe('missed missed');
  expect(statuses([sitting, undefined], 20 * HOUR)).toBe('sitting later');
  expect(statuses([done, undefined, undefined], 10 * HOUR)).toBe('done next later');
  expect(statuses([done, undefined, undefined], 10 * HOUR + SECOND)).toBe('done missed missed');
  expect(statuses([done, undefined], 11 * HOUR, 11 * HOUR)).toBe('done next');
  expect(statuses([done, undefined], 9.6 * HOUR, 11 * HOUR, { ...TRIAL, closedAt: 9.6 * HOUR })).toBe('done missed');
});

it("keeps the break that began at a cut-off, when the page's earlier submit arrives late", () => {
  expect(statuses([{ ...done, handedInBy: 'server' }, undefined], 10.5 * HOUR)).toBe('done next');
});

it('never abandons a trial paper, and keeps a long silence on its clock', () => {
  expect(stateAt({ state: 'in_progress', lastWorkAt: 0, cutOffAt: 3 * HOUR }, 2 * HOUR)).toBe('in_progress');
  const view = { seq: 1, at: 2 * HOUR, type: 'question_view', questionIndex: 1 };
  expect(foldEvents(startActivity(0, 1), [view], 3 * HOUR).clock.elapsedSeconds).toBe(7200);
});

it('counts exactly the answers that come before any stamped after the cut-off, however they are batched', () => {
  const cutOffAt = 40 * MINUTE;
  const answer = fc.record({
    at: fc.integer({ min: 0, max: 50 * MINUTE }),
    questionIndex: fc.integer({ min: 1, max: 3 }),
    chosenKey: fc.constantFrom('A', 'B'),
  });
  fc.assert(
    fc.property(fc.array(answer, { maxLength: 12 }), fc.nat(12), (answers, split) => {
      const events = answers.map((each, slot) => ({ ...each, seq: slot + 1, type: 'answer', words: 0, flagged: 0 }));
      const whole = endAtCutOff(foldEvents(startActivity(0, 3), events, cutOffAt), cutOffAt);
      const firstPart = foldEvents(startActivity(0, 3), events.slice(0, split), cutOffAt);
      expect(endAtCutOff(foldEvents(firstPart, events, cutOffAt), cutOffAt)).toEqual(whole);

      const firstLate = events.findIndex(({ at }) => at > cutOffAt);
      const counted = firstLate === -1 ? events : events.slice(0, firstLate);
      expect(whole.picks).toEqual(
        [1, 2, 3].map((index) => counted.findLast((each) => each.questionIndex === index)?.chosenKey ?? null),
      );
      expect([whole.submittedAt, whole.clock.elapsedSeconds]).toEqual([cutOffAt, 2400]);
    }),
    { seed: 14 },
  );
});
