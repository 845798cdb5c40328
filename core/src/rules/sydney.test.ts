import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays, mondayOf } from './days';
import { endOfSydneyDay, sydneyDay, sydneyInstant } from './sydney';
import { clockText } from './time';

const calendar = new Intl.DateTimeFormat('en-CA', { timeZone: 'Australia/Sydney' });

it("names the day that Sydney's calendar shows, and its first and last instants", () => {
  const instant = fc.integer({ min: Date.parse('2026-01-01'), max: Date.parse('2030-01-01') });
  const property = fc.property(instant, (now) => {
    const day = sydneyDay(now);
    const edges = [now, sydneyInstant(day), endOfSydneyDay(day) - 1, endOfSydneyDay(day)];
    expect(edges.map((edge) => calendar.format(edge))).toEqual([day, day, day, addDays(day, 1)]);
  });
  const clockChanges = ['2027-04-03T16:00Z', '2027-04-04T13:59:59Z', '2027-10-02T16:00Z', '2027-10-03T13:00Z'];
  fc.assert(property, { seed: 2027, numRuns: 500, examples: clockChanges.map((text) => [Date.parse(text)]) });
});

it('starts a week on Monday', () => {
  expect(['2027-03-29', '2027-04-04', '2027-04-05'].map(mondayOf)).toEqual(['2027-03-29', '2027-03-29', '2027-04-05']);
});

it('writes a length of time as a clock shows it', () => {
  expect([0, 160, 3599, 3725].map(clockText)).toEqual(['0:00', '2:40', '59:59', '1:02:05']);
});
