import { DAY, iso } from '@tracker/core/rules/time';
import { openTrial } from '@tracker/server/testing/trials';
import { expect, it } from 'vitest';
import { redeemCode } from './api';
import { codeRefusal } from './code-refusal';

it('gives the cause of each refusal of a code', async () => {
  const opensAt = Date.parse('2027-03-12T22:00:00Z');
  const { college, trial } = await openTrial({ opensAt: iso(opensAt), closesAt: iso(opensAt + 60_000) });
  const code = await trial.code('kid');
  const causeFor = (typed) => redeemCode(college.url, typed).catch(codeRefusal);

  expect(await causeFor('ABC')).toMatch(/^A code has 8 letters and numbers/);
  expect(await causeFor(code)).toMatch(/only on the day/);
  college.clock.set(opensAt);
  expect(await causeFor(code)).toMatchObject({ childId: 'kid', trialId: trial.id });
  college.clock.advance(DAY);
  expect(await causeFor(code)).toMatch(/trial that is over/);
  const wrong = await Promise.all(Array.from({ length: 61 }, () => causeFor('AAAAAAAA')));
  expect([...new Set(wrong)].sort()).toEqual([
    expect.stringMatching(/not one of ours/),
    expect.stringMatching(/^Too many/),
  ]);
  expect(codeRefusal(new TypeError('No network'))).toMatch(/no connection/);
});
