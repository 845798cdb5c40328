import fc from 'fast-check';
import { expect, it } from 'vitest';
import { assignmentType, subject } from '../contract/common';
import { addDays } from './days';
import { agendaAt, arrange, dayStateOf, duesOf, loadOf, matches, NO_FILTER } from './homework-agenda';
import { endOfSydneyDay, sydneyDay } from './sydney';
import { HOUR, iso } from './time';

const NOW = Date.parse('2027-03-10T05:00:00Z');
const DONE = { attemptState: 'marked' };
const OPEN = { attemptState: 'in_progress' };
const CLOSED = { closesAt: '2027-03-01T00:00:00Z' };

const day = (date, ...items) => ({
  date,
  dueAt: iso(endOfSydneyDay(date)),
  lapsesAt: null,
  items: items.map((fields, slot) => ({
    ...{ assignmentId: `${date}/${slot}`, subject: 'maths', type: 'new', allowedSeconds: 2400, status: 'to_do' },
    ...{ opensAt: null, closesAt: null, attemptState: null, percent: null, ...fields },
  })),
});
const agendaOf = (days, now) => agendaAt([{ childId: 'kid', days }], now);
const tasksOf = (date, ...items) => agendaOf([day(date, ...items)], NOW)[0].tasks;
const idsOf = (days) => days.flatMap(({ tasks }) => tasks.map(({ assignmentId }) => assignmentId));

it('pins overdue days, then lists today onward, and folds finished and missed work, latest first', () => {
  const days = [
    day('2027-03-12', {}),
    day('2027-03-10', DONE),
    day('2027-03-09', DONE),
    day('2027-03-08', {}, DONE, CLOSED),
    day('2027-03-05', { ...OPEN, ...CLOSED }),
    { ...day('2026-12-01', {}), lapsesAt: '2027-02-02T13:00:00Z' },
  ];
  const { overdue, upcoming, past } = arrange(agendaOf(days, NOW), '2027-03-10', NO_FILTER);
  expect([overdue, upcoming, past].map(idsOf)).toEqual([
    ['2027-03-05/0', '2027-03-08/0', '2027-03-08/1'],
    ['2027-03-10/0', '2027-03-12/0'],
    ['2027-03-09/0', '2027-03-08/2', '2026-12-01/0'],
  ]);
});

it('leads a past day with its late work, and pins newly missed work under the overdue days', () => {
  const justClosed = { closesAt: '2027-03-08T12:59:59Z' };
  const days = [day('2027-03-08', DONE, justClosed), day('2027-03-09', DONE, justClosed, DONE, {})];
  const { overdue, missed, past } = arrange(agendaOf(days, NOW), '2027-03-10', NO_FILTER);
  expect([overdue, missed, past].map(idsOf)).toEqual([
    ['2027-03-09/3', '2027-03-09/1', '2027-03-09/0', '2027-03-09/2'],
    ['2027-03-08/1', '2027-03-08/0'],
    [],
  ]);
});

it("keeps a trial's papers together and in order, wherever its day is put", () => {
  const paper = (position, fields) => ({ trial: { id: 'sat', position }, ...fields });
  const place = (closed) => {
    const days = [day('2027-03-09', paper(1, DONE), paper(2, closed), DONE, {})];
    const { overdue, past } = arrange(agendaOf(days, NOW), '2027-03-10', NO_FILTER);
    return [overdue, past].map((part) =>
      idsOf(part)
        .map((id) => id.at(-1))
        .join(''),
    );
  };
  expect([place({ closesAt: iso(NOW - HOUR) }), place(CLOSED)]).toEqual([
    ['3012', ''],
    ['32', '01'],
  ]);
});

it("puts siblings' work under one day, even where they share an assignment", () => {
  const pages = ['mia', 'leo', 'mia'].map((childId) => ({ childId, days: [day('2027-03-12', {})] }));
  expect(agendaAt(pages, NOW)).toMatchObject([{ tasks: [{ childId: 'mia' }, { childId: 'leo' }] }]);
});

it('keeps a place for a day that is asked for, and the first copy of a repeated one', () => {
  const agenda = agendaOf([day('2027-03-12', DONE), day('2027-03-12', {}, {})], NOW);
  expect(arrange(agenda, '2027-03-10', NO_FILTER, ['2027-03-10']).upcoming).toMatchObject([
    { date: '2027-03-10', tasks: [] },
    { date: '2027-03-12', tasks: [{ status: 'done' }] },
  ]);
});

it('shows each matching task once, under its own day, and never folds outstanding work away', () => {
  const edge = fc.option(fc.integer({ min: -200, max: 200 }).map((hours) => iso(NOW + hours * HOUR)));
  const kinds = { type: fc.constantFrom(...assignmentType.options), subject: fc.constantFrom(...subject.options) };
  const item = fc.record({
    ...kinds,
    attemptState: fc.constantFrom(null, null, 'in_progress', 'marking', 'marked'),
    opensAt: edge,
    closesAt: edge,
  });
  const week = fc.array(fc.array(item, { maxLength: 4 }), { minLength: 7, maxLength: 7 });
  const filters = fc.record({
    type: fc.option(kinds.type, { freq: 2 }),
    subject: fc.option(kinds.subject, { freq: 2 }),
    notDone: fc.boolean(),
  });
  const property = fc.property(week, filters, fc.integer({ min: -100, max: 100 }), (items, filter, hours) => {
    const now = NOW + hours * HOUR;
    const agenda = agendaOf(
      items.map((due, slot) => day(addDays('2027-03-07', slot), ...due)),
      now,
    );
    const { overdue, missed, upcoming, past } = arrange(agenda, sydneyDay(now), filter);
    const shown = [...overdue, ...missed, ...upcoming, ...past];
    const wanted = agenda.map(({ tasks }) => ({ tasks: tasks.filter((task) => matches(task, filter)) }));
    expect(idsOf(shown).sort()).toEqual(idsOf(wanted).sort());
    expect(shown.every(({ date, tasks }) => tasks.length > 0 && tasks.every((task) => task.date === date))).toBe(true);
    expect(past.every(({ tasks }) => tasks.every((task) => !task.outstanding && !task.newlyMissed))).toBe(true);
    const dues = duesOf(agenda, sydneyDay(now));
    expect([...dues.overdue, ...dues.today, ...dues.tomorrow, ...dues.later]).toEqual(dues.outstanding);
    expect(overdue.every(({ tasks }) => tasks[0].standing === 'overdue')).toBe(true);
    expect(upcoming.every(({ tasks }) => tasks.every((task) => task.status !== 'overdue' || task.missed))).toBe(true);
  });
  fc.assert(property, { seed: 2027, numRuns: 300 });
});

it("gives a day's load: what is done, the time for what can still be, and the average", () => {
  const tasks = tasksOf('2027-03-10', { ...DONE, percent: 28.8 }, { ...DONE, percent: 50.1 }, {});
  expect(loadOf(tasks)).toEqual({ done: 2, total: 3, minutesLeft: 40, average: 39.5 });
  expect(loadOf(tasksOf('2027-03-10', CLOSED, { opensAt: iso(NOW + HOUR) })).minutesLeft).toBe(40);
  const minutesAfter = (seconds) => loadOf(tasksOf('2027-03-10', OPEN), () => seconds).minutesLeft;
  expect([0, 61, 3000].map(minutesAfter)).toEqual([40, 39, 0]);
});

it('marks a day by the most pressing of its tasks', () => {
  const days = [
    ['2027-03-10'],
    ['2027-03-10', DONE],
    ['2027-03-10', DONE, {}],
    ['2027-03-10', DONE, { opensAt: iso(NOW + HOUR) }],
    ['2027-03-10', {}, OPEN],
    ['2027-03-09', DONE, CLOSED],
    ['2027-03-09', CLOSED, OPEN],
  ];
  const states = days.map((due) => dayStateOf(tasksOf(...due)));
  expect(states).toEqual(['free', 'done', 'to_do', 'unopened', 'in_progress', 'missed', 'overdue']);
});
