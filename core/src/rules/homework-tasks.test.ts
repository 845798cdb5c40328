import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays, daysBetween } from './days';
import { tasksOf } from './homework-tasks';
import { endOfSydneyDay } from './sydney';

const dayOf = (offset) => addDays('2027-03-01', offset);
/** `a3` is set for class `a`, and due on day 3. */
const set = (id, fields = {}) => ({
  ...{ assignmentId: id, classId: id[0], paperId: 'paper', type: 'new', createdAt: 0, opensAt: null, closesAt: null },
  ...{ dueDate: dayOf(Number(id.slice(1))), dueAt: endOfSydneyDay(dayOf(Number(id.slice(1)))), ...fields },
});
const spell = (classId, leftAt = null) => ({ classId, joinedAt: 0, leftAt });
const sat = (...ids) =>
  new Map(ids.map((id, slot) => [id, [{ id, assignmentId: id, state: 'marked', startedAt: 0, submittedAt: slot }]]));
const IN_BOTH = [spell('a'), spell('b')];
const groupsOf = (...work) => tasksOf(IN_BOTH, work, sat()).map(({ assignmentIds }) => assignmentIds.join('+'));

it('makes one task of the same paper and type, due within a week in two classes', () => {
  expect(groupsOf(set('b7'), set('a0'))).toEqual(['a0+b7']);
  expect(groupsOf(set('a0'), set('b8'))).toEqual(['a0', 'b8']);
  expect(groupsOf(set('a0'), set('a1'))).toEqual(['a0', 'a1']);
  expect(groupsOf(set('a0'), set('b0', { type: 'revision' }))).toEqual(['a0', 'b0']);
  expect(groupsOf(set('a0'), set('b0', { paperId: 'other' }))).toEqual(['a0', 'b0']);
});

it('keeps a paper that both classes set weekly as one task a week', () => {
  expect(groupsOf(...['a0', 'a7', 'a14', 'b1', 'b8', 'b15'].map((id) => set(id)))).toEqual([
    'a0+b1',
    'a7+b8',
    'a14+b15',
  ]);
});

it('stands under the first due day until one is attempted, and is open while either is', () => {
  const work = () => [set('a0', { opensAt: 5, closesAt: 10 }), set('b3', { opensAt: 7, closesAt: 20 })];
  expect(tasksOf(IN_BOTH, work(), sat())).toMatchObject([{ assignmentId: 'a0', opensAt: 5, closesAt: 20 }]);
  expect(tasksOf(IN_BOTH, work(), sat('b3', 'a0'))).toMatchObject([{ assignmentId: 'b3', attempt: { id: 'b3' } }]);
});

it("lets a former class's unsat work take no twin from what was done", () => {
  const moved = [spell('a', 1), spell('b')];
  expect(tasksOf(moved, [set('a0'), set('b5'), set('a6')], sat('a0'))).toMatchObject([{ assignmentIds: ['a0', 'b5'] }]);
});

it('lists each assignment once, with twins only, in whatever order they come', () => {
  const id = fc.tuple(fc.constantFrom('a', 'b', 'c'), fc.nat(25)).map((parts) => parts.join(''));
  const property = fc.property(fc.uniqueArray(id, { maxLength: 12 }), (ids) => {
    const list = (order) =>
      tasksOf(
        [...IN_BOTH, spell('c')],
        order.map((each) => set(each)),
        sat(...ids.slice(0, 2)),
      );
    const tasks = list(ids);
    expect(list([...ids].reverse())).toEqual(tasks);
    expect(tasks.flatMap(({ assignmentIds }) => assignmentIds).sort()).toEqual([...ids].sort());
    for (const twins of tasks.map(({ assignmentIds }) => assignmentIds.map((each) => set(each)))) {
      expect(new Set(twins.map(({ classId }) => classId)).size).toBe(twins.length);
      expect(daysBetween(twins[0].dueDate, twins.at(-1).dueDate)).toBeLessThanOrEqual(7);
    }
  });
  fc.assert(property, { seed: 2027, numRuns: 300 });
});
