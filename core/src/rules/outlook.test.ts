import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { outlookOf } from './outlook';

const PAPER = { questionCount: 30, allowedSeconds: 2400, writingIndexes: [] };

/** The first questions were answered in these times, and the next has been open for `current` seconds. */
function outlookAfter(times, current = 0, { typical = [], paper = PAPER } = {}) {
  const currentIndex = Math.min(times.length + 1, paper.questionCount);
  const questions = Array.from({ length: paper.questionCount }, (_, slot) => ({
    index: slot + 1,
    answered: slot < times.length,
    seconds: (times[slot] ?? 0) + (slot + 1 === currentIndex ? current : 0),
    visits: slot < currentIndex ? 1 : 0,
    typicalSeconds: typical[slot] ?? null,
  }));
  const elapsedSeconds = times.reduce((total, seconds) => total + seconds, current);
  return outlookOf({ paper, questions, currentIndex, elapsedSeconds });
}
const each = (count, seconds) => Array(count).fill(seconds);

it('foretells nothing in the first quarter, however slow the start', () => {
  expect(outlookAfter([300], 299)).toMatchObject({ status: 'too_early', finishSeconds: null });
  expect(outlookAfter([300], 300).status).toBe('short_of_time');
});

it('gives the likely finish in whole minutes', () => {
  expect(outlookAfter(each(15, 72), 0, { typical: each(30, 72) })).toEqual({
    status: 'on_course',
    finishSeconds: 2160,
    questionsLeft: 0,
    isRushing: false,
  });
});

it('says how many questions a slow sitting will leave', () => {
  expect(outlookAfter(each(16, 100), 0, { typical: each(30, 100) })).toMatchObject({
    status: 'short_of_time',
    finishSeconds: 3000,
    questionsLeft: 6,
  });
});

it('does not warn of a long first passage that is long for everyone', () => {
  const times = [420, 400, 40];
  expect(outlookAfter(times).status).toBe('short_of_time');
  expect(outlookAfter(times, 0, { typical: [420, 400, ...each(28, 45)] }).status).toBe('on_course');
});

it('keeps a warning until the child is really back in time', () => {
  const slowStart = [...each(8, 138), ...each(10, 48)];
  const evenly = each(18, 88);
  expect(outlookAfter(slowStart).finishSeconds).toBe(outlookAfter(evenly).finishSeconds);
  expect([slowStart, evenly].map((times) => outlookAfter(times).status)).toEqual(['short_of_time', 'on_course']);
  expect(outlookAfter([...slowStart, ...each(4, 40)]).status).toBe('on_course');
});

it('is short of time once time is up, with everything answered or not', () => {
  expect(outlookAfter(each(30, 80)).status).toBe('on_course');
  expect(outlookAfter(each(30, 80), 1)).toMatchObject({ status: 'short_of_time', questionsLeft: 0 });
});

describe('very quick answers', () => {
  it('are named after five in a row, until one is given thought', () => {
    const runs = [each(4, 19), each(5, 19), each(5, 20), [...each(5, 19), 60], [80, ...each(29, 5)]];
    expect(runs.map((times) => outlookAfter(times).isRushing)).toEqual([false, true, false, false, true]);
  });

  it('earn no credit for speed', () => {
    expect(outlookAfter([...each(10, 80), ...each(10, 6)]).finishSeconds).toBe(28 * 60);
  });
});

it('takes no draft for a finished answer, and has nothing to say of a paper that is all writing', () => {
  const paper = (writingIndexes) => ({ paper: { questionCount: 2, allowedSeconds: 1200, writingIndexes } });
  expect(outlookAfter([200, 100], 0, paper([])).finishSeconds).toBe(300);
  expect(outlookAfter([200, 100], 0, paper([2])).finishSeconds).toBeGreaterThan(700);
  expect(outlookAfter([200, 100], 0, paper([1, 2]))).toBeNull();
});

it('never finishes in the past, and never grows brighter while nothing is answered', () => {
  const times = fc.array(fc.integer({ min: 0, max: 200 }), { maxLength: 30, size: 'max' });
  const typical = fc.array(fc.option(fc.integer({ min: 0, max: 200 })), { maxLength: 30, size: 'max' });
  const property = fc.property(times, typical, fc.nat(400), fc.nat(400), (done, typical, current, more) => {
    fc.pre(done.length < 30);
    const [before, after] = [current, current + more].map((seconds) => outlookAfter(done, seconds, { typical }));
    fc.pre(before.status !== 'too_early');
    expect(before.finishSeconds).toBeGreaterThanOrEqual(done.reduce((total, seconds) => total + seconds, current));
    expect(after.finishSeconds).toBeGreaterThanOrEqual(before.finishSeconds);
    expect(after.questionsLeft).toBeLessThanOrEqual(30 - done.length);
    if (before.status === 'short_of_time') expect(after.status).toBe('short_of_time');
  });
  fc.assert(property, { seed: 2027, numRuns: 300 });
});
