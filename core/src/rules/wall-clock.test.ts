import fc from 'fast-check';
import { expect, it } from 'vitest';
import { sydneyOffsets } from './sydney';
import { DAY } from './time';
import { wallClock } from './wall-clock';

const sydney = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'Australia/Sydney',
  dateStyle: 'short',
  timeStyle: 'short',
});

it("shows Sydney's day and time from offsets sent up to a year before", () => {
  const instant = fc.integer({ min: Date.parse('2026-01-01'), max: Date.parse('2030-01-01') });
  const property = fc.property(instant, fc.nat(365), (now, age) => {
    const sentAt = now - age * DAY;
    const { day, time } = wallClock(sydneyOffsets([sentAt, sentAt + 365 * DAY]), now);
    expect(`${day} ${time}`).toBe(sydney.format(now));
  });
  const edges = [
    '2027-04-03T16:00Z',
    '2027-04-04T14:00Z',
    '2027-10-02T16:00Z',
    '2027-10-03T13:00Z',
    '2027-12-31T13:00Z',
  ];
  const examples = edges.flatMap((edge) => [-1, 0].map((shift) => [Date.parse(edge) + shift, 30]));
  fc.assert(property, { seed: 2027, numRuns: 500, examples });
});
