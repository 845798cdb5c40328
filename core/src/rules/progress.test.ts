import fc from 'fast-check';
import { expect, it } from 'vitest';
import { inRuns, progressFigures, runningAverage } from './progress';

const figuresOf = (percents) =>
  progressFigures(percents.map((percent) => ({ percent, passed: percent === null ? null : percent >= 50 })));
const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 10, numRuns: 300 });
const percent = fc.integer({ min: 0, max: 1000 }).map((tenths) => tenths / 10);
const percents = (minLength, maxLength = 200) => fc.array(percent, { minLength, maxLength });

it('averages 50, 55, 60, 70, 72 and 75 to 63.7, all passed and trending up', () => {
  expect(figuresOf([50, 55, 60, 70, 72, 75])).toMatchObject({ average: 63.7, passRate: 100, trend: 'up' });
});

it.each([
  [[50, 50, 50, 53, 53, 53], 'flat'],
  [[53, 53, 53, 50, 50, 50], 'flat'],
  [[61.4, 61.4, 61.4, 64.4, 64.4, 64.4], 'flat'],
  [[50, 50, 50, 53, 53, 53.1], 'up'],
  [[53, 53, 53.1, 50, 50, 50], 'down'],
  [[10, 20, 30, 80, 90], null],
  [[10, 20, 30, 80, 90, null], null],
])('gives %j the trend %s', (results, trend) => {
  expect(figuresOf(results).trend).toBe(trend);
});

it('rounds the average and the pass rate half up', () => {
  expect(figuresOf([28.7, 28.8]).average).toBe(28.8);
  expect(figuresOf([50, 50, 0]).passRate).toBe(66.7);
  expect(figuresOf([50, ...Array(15).fill(0)]).passRate).toBe(6.3);
});

it('keeps the average within half a tenth of the true mean, in any order', () => {
  holds(percents(1), (results) => {
    const mean = results.reduce((total, each) => total + each) / results.length;
    const { average } = figuresOf(results);
    expect(Math.abs(average - mean)).toBeLessThan(0.05 + 1e-9);
    expect(figuresOf(results.toReversed()).average).toBe(average);
  });
});

it('ignores unmarked work wherever it falls', () => {
  holds(fc.array(fc.option(percent)), (results) => {
    expect(figuresOf(results)).toEqual(figuresOf(results.filter((each) => each !== null)));
  });
});

it('takes the trend from the last six alone, and turns it over when they are reversed', () => {
  const opposite = { up: 'down', down: 'up', flat: 'flat' };
  holds(percents(0), percents(6, 6), (earlier, six) => {
    expect(figuresOf([...earlier, ...six]).trend).toBe(opposite[figuresOf(six.toReversed()).trend]);
  });
});

it('splits a list into even runs that lose nothing', () => {
  holds(percents(1), fc.integer({ min: 1, max: 30 }), (items, limit) => {
    const runs = inRuns(items, limit);
    const lengths = runs.map((run) => run.length);
    expect(runs.flat()).toEqual(items);
    expect(runs).toHaveLength(Math.min(limit, items.length));
    expect(Math.max(...lengths) - Math.min(...lengths)).toBeLessThanOrEqual(1);
  });
});

it('averages each value with those just before it', () => {
  expect(runningAverage([10, 20, 60, 100], 3)).toEqual([10, 15, 30, 60]);
});
