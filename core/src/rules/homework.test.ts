import fc from 'fast-check';
import { expect, it } from 'vitest';
import { attemptState } from '../contract/common';
import { addDays } from './days';
import {
  attemptThatCounts,
  isLate,
  isMissed,
  isNewlyMissed,
  isOutstanding,
  lapseDayOf,
  lastLapsedDay,
  statusAt,
  wasSetDuring,
} from './homework';
import { endOfSydneyDay } from './sydney';
import { DAY } from './time';

const SEEDED = { seed: 2027 };
const moment = fc.integer({ min: 0, max: 20 }).map((step) => step * 500);
const facts = fc.record({
  attemptState: fc.constantFrom(null, ...attemptState.options),
  dueAt: moment,
  opensAt: fc.option(moment),
  closesAt: fc.option(moment),
  lapsesAt: fc.option(moment),
});
const unsat = (date) => ({
  attemptState: null,
  dueAt: endOfSydneyDay(date),
  opensAt: null,
  closesAt: null,
  lapsesAt: null,
});

it.each([
  ['2027-03-15', '2027-03-15T13:00:00Z'],
  ['2027-04-03', '2027-04-03T13:00:00Z'],
  ['2027-04-04', '2027-04-04T14:00:00Z'],
  ['2027-10-02', '2027-10-02T14:00:00Z'],
  ['2027-10-03', '2027-10-03T13:00:00Z'],
])('turns work due %s overdue at %s', (date, midnight) => {
  const statuses = [-1000, 0].map((shift) => statusAt(unsat(date), Date.parse(midnight) + shift));
  expect(statuses).toEqual(['to_do', 'overdue']);
});

it('gives each state of an attempt its status before and after the due day', () => {
  const statuses = (attemptState) => [0, 1].map((now) => statusAt({ attemptState, dueAt: 1 }, now));
  expect(Object.fromEntries(attemptState.options.map((state) => [state, statuses(state)]))).toEqual({
    in_progress: ['in_progress', 'overdue'],
    abandoned: ['to_do', 'overdue'],
    submitted: ['done', 'done'],
    marking: ['done', 'done'],
    marked: ['done', 'done'],
  });
});

it('lets time alone change a status only to overdue, and never back', () => {
  const property = fc.property(facts, moment, moment, (task, now, wait) => {
    const [before, after] = [statusAt(task, now), statusAt(task, now + wait)];
    if (before !== after) expect([before === 'done', after]).toEqual([false, 'overdue']);
  });
  fc.assert(property, SEEDED);
});

it('counts as outstanding what is being sat or could be, and never what is done', () => {
  const property = fc.property(facts, moment, (task, now) => {
    const { opensAt, closesAt, lapsesAt } = task;
    const couldSit = now >= (opensAt ?? 0) && now < (closesAt ?? Infinity) + 1000 && now < (lapsesAt ?? Infinity);
    const expected = task.attemptState === 'in_progress' || (couldSit && statusAt(task, now) !== 'done');
    expect(isOutstanding(task, now)).toBe(expected);
  });
  fc.assert(property, { ...SEEDED, numRuns: 500 });
});

it('calls missed only what is overdue and neither outstanding nor being sat', () => {
  const property = fc.property(facts, moment, (task, now) => {
    if (!isMissed(task, now)) return;
    expect([statusAt(task, now), isOutstanding(task, now)]).toEqual(['overdue', false]);
    expect([null, 'abandoned']).toContain(task.attemptState);
  });
  fc.assert(property, { ...SEEDED, numRuns: 500 });
});

it.each([{ closesAt: -1000 }, { lapsesAt: 0 }])('calls work newly missed for a week after %j', (edge) => {
  const moments = [-1, 0, 7 * DAY - 1, 7 * DAY];
  const task = { ...unsat('2027-03-15'), ...edge };
  expect(moments.map((now) => isNewlyMissed(task, now))).toEqual([false, true, true, false]);
});

it('calls work late from the first instant after its due day', () => {
  expect([null, 9, 10].map((submittedAt) => isLate({ dueAt: 10, attempt: { submittedAt } }))).toEqual([
    false,
    false,
    true,
  ]);
});

const attempts = fc
  .array(fc.record({ state: fc.constantFrom(...attemptState.options), startedAt: moment, length: moment }))
  .map((drawn) =>
    drawn.map(({ state, startedAt, length }, slot) => ({
      id: `a${slot}`,
      state,
      startedAt,
      submittedAt: state === 'in_progress' || state === 'abandoned' ? null : startedAt + length,
    })),
  );

it('counts the first finished attempt, in whatever order attempts come and whatever follows it', () => {
  const property = fc.property(attempts, (all) => {
    const counted = attemptThatCounts(all);
    expect(attemptThatCounts([...all].reverse())).toBe(counted);
    expect(attemptThatCounts(all.filter(({ state }) => state !== 'abandoned'))).toBe(counted);
    const submissions = all.flatMap(({ submittedAt }) => submittedAt ?? []);
    if (submissions.length > 0) expect(counted.submittedAt).toBe(Math.min(...submissions));
    else expect(counted?.state).toBe(all.find(({ state }) => state === 'in_progress')?.state);
  });
  fc.assert(property, SEEDED);
});

it('spares a present member only the work that was both set and past due before they joined', () => {
  const asked = (createdAt, dueAt) => wasSetDuring({ joinedAt: 10, leftAt: null }, { createdAt, dueAt });
  expect([asked(9, 10), asked(9, 11), asked(10, 5), asked(20, 5)]).toEqual([false, true, true, true]);
});

it('lapses work when the next term starts, and holiday work a term later', () => {
  const terms = [
    { startsOn: '2027-02-03', endsOn: '2027-04-09' },
    { startsOn: '2027-04-29', endsOn: '2027-07-02' },
    { startsOn: '2027-07-20', endsOn: '2027-09-24' },
  ];
  const dates = ['2027-01-30', '2027-04-09', '2027-04-10', '2027-07-20', '2027-12-25'];
  expect(dates.map((date) => lapseDayOf(terms, date))).toEqual(['2027-04-29', '2027-04-29', '2027-07-20', null, null]);
  expect(lapseDayOf([], '2027-03-10')).toBeNull();

  const day = fc.nat(365).map((offset) => addDays('2027-01-01', offset));
  const property = fc.property(day, day, (date, today) => {
    const lapseDay = lapseDayOf(terms, date) ?? '9999';
    expect(lapseDay > date).toBe(true);
    expect(date <= (lastLapsedDay(terms, today) ?? '')).toBe(today >= lapseDay);
  });
  fc.assert(property, { ...SEEDED, numRuns: 500, examples: [['2027-04-09', '2027-04-29']] });
});
