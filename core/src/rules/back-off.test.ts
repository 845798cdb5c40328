import { expect, it } from 'vitest';
import { backOff } from './back-off';

it('doubles from two seconds to ten, each wait cut by up to a quarter', () => {
  expect([1, 2, 3, 4, 5000].map((failures) => backOff(failures, () => 0))).toEqual([2000, 4000, 8000, 10_000, 10_000]);
  expect(backOff(4, () => 1)).toBe(7500);
});
