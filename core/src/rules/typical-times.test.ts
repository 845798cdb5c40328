import fc from 'fast-check';
import { expect, it } from 'vitest';
import { isSlow, tally, typicalTimes } from './typical-times';

/** A negative time stands for a question that was left blank. */
const sat = (times) => ({
  picks: times.map((time) => (time < 0 ? null : 'A')),
  clock: { seconds: times.map(Math.abs) },
});
const timingsOf = (sittings) =>
  sittings.reduce((timings, times) => tally(timings, sat(times), 1), { counts: [], seconds: [] });

it('is the mean of those who answered, once there are five', () => {
  expect(
    typicalTimes(
      timingsOf([
        [10, 10],
        [20, 10],
        [30, 10],
        [40, 10],
        [53, -10],
      ]),
    ),
  ).toEqual([31, null]);
});

it('is hardly moved by a page that was left open for an hour, but counts a long passage in full', () => {
  expect(
    typicalTimes(
      timingsOf(
        Array(4)
          .fill([60, 60, 60, 60])
          .concat([[50, 3500, 70, 60]]),
      ),
    ),
  ).toEqual([58, 60, 62, 60]);
  expect(typicalTimes(timingsOf(Array(5).fill([420, 30, 30])))).toEqual([420, 30, 30]);
});

it('keeps no trace of a sitting that is taken out again', () => {
  const times = fc.array(fc.integer({ min: -100, max: 4000 }), { minLength: 4, maxLength: 4 });
  const property = fc.property(fc.array(times, { minLength: 1 }), times, (others, own) => {
    expect(tally(timingsOf([own, ...others]), sat(own), -1)).toEqual(timingsOf(others));
  });
  fc.assert(property, { seed: 2027 });
});

it('calls a question slow past twice its typical time, or until there is one twice its share', () => {
  const slowAt = (typicalSeconds) => (seconds) =>
    isSlow({ questionCount: 30, allowedSeconds: 2400 }, { seconds, typicalSeconds });
  expect([160, 161].map(slowAt(null))).toEqual([false, true]);
  expect([600, 601].map(slowAt(300))).toEqual([false, true]);
});
