import fc from 'fast-check';
import { expect, it } from 'vitest';
import { percentInTenths, resultOf, scorePaper } from './marking';

it('rounds a percent half up, exactly', () => {
  expect(resultOf({ score: 2300, maxScore: 8000, passPercent: 50 })).toEqual({
    score: 23,
    maxScore: 80,
    percent: 28.8,
    passed: false,
  });
  const property = fc.property(fc.integer({ min: 1, max: 20_000_000 }), fc.nat(), (whole, any) => {
    const part = any % (whole + 1);
    const error = 2n * (BigInt(percentInTenths(part, whole)) * BigInt(whole) - 1000n * BigInt(part));
    expect(-BigInt(whole) < error && error <= BigInt(whole)).toBe(true);
  });
  fc.assert(property, { seed: 2027, numRuns: 1000 });
});

it('passes on the rounded percent', () => {
  expect(resultOf({ score: 4995, maxScore: 10_000, passPercent: 50 })).toMatchObject({ percent: 50, passed: true });
  expect(resultOf({ score: 4994, maxScore: 10_000, passPercent: 50 })).toMatchObject({ percent: 49.9, passed: false });
});

it('counts a blank as wrong, and waits for every piece of writing', () => {
  const questions = [
    { kind: 'choice', rightKeys: ['C', 'A'], marks: 200 },
    { kind: 'choice', rightKeys: ['B'], marks: 100 },
    { kind: 'writing', rightKeys: [], marks: 2000 },
    { kind: 'writing', rightKeys: [], marks: 500, voided: true },
  ];
  expect(scorePaper(questions, ['A', null, null], new Map())).toBeNull();
  expect(scorePaper(questions, ['A', null, null], new Map([[3, 1250]]))).toBe(1450);
});
