import { addDays } from '@tracker/core/rules/days';
import { HOUR, MINUTE } from '@tracker/core/rules/time';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { openFamily } from '../../testing/college';
import { listTasks } from './list-tasks';

/** Wednesday 10 March 2027 at 4 pm in Sydney. The child is in 6A, and the college has a 6B. */
async function openTwoClasses() {
  const { college } = await openFamily('AB');
  await college.course.put('/course/classes/6b', { name: '6B', courseId: 'selective' });
  const student = await college.student('kid');
  const read = async (path) => (await college.signIn('parent@example.com')).get(path);
  return {
    college,
    read,
    start: (assignmentId) => student.send('POST', '/student/attempts', { assignmentId }),
    async enrol(...classIds) {
      college.clock.advance(MINUTE);
      await college.child('kid', { classIds });
    },
    /** What the parent's list, the count and the child's own page each say. */
    async views(query = '') {
      const { days } = await read(`/children/kid/homework${query}`);
      const { work } = await student.get('/student/work');
      return {
        parent: days.flatMap(({ items }) =>
          items.map((item) => `${item.assignmentId} ${item.missed ? 'missed' : item.status}`),
        ),
        count: (await read('/children')).children[0].outstanding,
        child: work.map((item) => `${item.assignmentId} ${item.attemptId ? 'begun' : item.done ? 'done' : 'to_do'}`),
      };
    },
  };
}

const on = (assignmentId, paperId = 'trial') => ({ childId: 'kid', paperId, assignmentId });

describe('work set for two of a child’s classes', () => {
  it('stays done through every move, and after its due day', async () => {
    const { college, enrol, views } = await openTwoClasses();
    for (const paper of ['1', '2', '3']) {
      await college.paper(paper, 'AB');
      await college.assign(`a${paper}`, paper, '2027-03-12');
      await college.assign(`b${paper}`, paper, '2027-03-12', { classId: '6b' });
      await college.sit(`sat${paper}`, on(`a${paper}`, paper), 'AB');
    }
    const done = ['a1 done', 'a2 done', 'a3 done'];
    for (const classIds of [['6b'], ['6a', '6b'], ['6a'], ['6b']]) {
      await enrol(...classIds);
      expect(await views()).toEqual({ parent: done, count: 0, child: done });
      college.clock.advance(24 * HOUR);
    }
  });

  it('is asked once, and an attempt begun in one class is carried on in the other', async () => {
    const { college, enrol, views, start } = await openTwoClasses();
    await college.assign('a', 'trial', '2027-03-11');
    await college.assign('b', 'trial', '2027-03-18', { classId: '6b' });
    await enrol('6a', '6b');
    expect(await views()).toEqual({ parent: ['a to_do'], count: 1, child: ['a to_do'] });

    const { attemptId } = (await start('b')).body;
    await enrol('6b');
    expect(await views()).toEqual({ parent: ['a in_progress'], count: 1, child: ['a begun'] });
    college.clock.advance(2 * HOUR);
    expect(await views()).toEqual({ parent: ['b to_do'], count: 1, child: ['b begun'] });
    expect((await start('b')).body.attemptId).toBe(attemptId);
    await college.record(attemptId, { type: 'submit' });
    expect(await views()).toEqual({ parent: ['a done'], count: 0, child: ['a done'] });
  });

  it('is the same task however the list is paged or narrowed', async () => {
    const { college, enrol, views } = await openTwoClasses();
    await college.assign('a', 'trial', '2027-04-09');
    await college.assign('b', 'trial', '2027-04-14', { classId: '6b' });
    await college.sit('sat', on('a'), 'AB');
    await enrol('6b');
    college.clock.set('2027-05-20T00:00:00Z');
    expect(await views()).toMatchObject({ parent: [], count: 0 });
    expect((await views('?before=2027-04-10')).parent).toEqual(['a done']);

    const ids = async (narrowing) =>
      (await listTasks(college.server.services.store.db, 'kid', college.clock(), narrowing)).map((t) => t.assignmentId);
    for (const day of [0, 1, 3, 5, 6].map((offset) => addDays('2027-04-09', offset))) {
      expect(await ids({ dueFrom: day })).toEqual(day === '2027-04-09' ? ['a'] : []);
      expect(await ids({ dueTo: day })).toEqual(['a']);
    }
    expect(await ids({ unfinished: true })).toEqual([]);
  });
});

it('asks a child who enrols late for nothing that was already past due, on either side', async () => {
  const { college, enrol, views, start } = await openTwoClasses();
  await college.assign('before', 'trial', '2027-03-09', { classId: '6b' });
  await college.assign('tonight', 'trial', '2027-03-10', { classId: '6b' });
  await enrol('6b');
  expect(await views()).toEqual({ parent: ['tonight to_do'], count: 1, child: ['tonight to_do'] });
  expect((await start('before')).status).toBe(404);
});

it('calls unsat work missed once it closes or its term is over, but never while it is being sat', async () => {
  const { college, views, start } = await openTwoClasses();
  await college.assign('closing', 'trial', '2027-03-15', { closesAt: '2027-03-15T12:59:59Z' });
  await college.assign('open', 'trial', '2027-03-16');
  college.clock.set('2027-03-15T13:00:00Z');
  expect(await views()).toEqual({ parent: ['closing missed', 'open to_do'], count: 1, child: ['open to_do'] });

  college.clock.set('2027-04-28T14:00:00Z');
  expect(await views()).toEqual({ parent: ['open missed'], count: 0, child: [] });
  await start('open');
  expect(await views()).toEqual({ parent: ['open overdue'], count: 1, child: ['open begun'] });
});

it('has a challenge due on its Sunday for parent and child, whichever day it was set for', async () => {
  const { college, read } = await openTwoClasses();
  await college.paper('weekly', 'AB', { kind: 'challenge' });
  await college.assign('week', 'weekly', '2027-03-09');
  expect((await read('/children/kid/homework')).days).toMatchObject([
    { date: '2027-03-14', items: [{ status: 'to_do' }] },
  ]);
  expect((await (await college.student('kid')).get('/student/work')).work).toMatchObject([{ dueDate: '2027-03-14' }]);
  const { db } = college.server.services.store;
  expect(await listTasks(db, 'kid', college.clock(), { dueFrom: '2027-03-14' })).toHaveLength(1);
  expect(await listTasks(db, 'kid', college.clock(), { dueTo: '2027-03-13' })).toEqual([]);
});

it('gives the same tasks narrowed as in full, however twins chain across the edge', async () => {
  const { college, enrol } = await openTwoClasses();
  const drawn = fc.record({
    classId: fc.constantFrom('6a', '6b'),
    paperId: fc.constantFrom('trial', 'weekly'),
    day: fc.nat(90),
    isSat: fc.boolean(),
  });
  await college.paper('weekly', 'AB', { kind: 'challenge' });
  for (const [slot, { classId, paperId, day, isSat }] of fc.sample(drawn, { seed: 2027, numRuns: 30 }).entries()) {
    await college.assign(`set-${slot}`, paperId, addDays('2027-03-11', day), { classId });
    if (isSat) await college.sit(`sat-${slot}`, on(`set-${slot}`, paperId), 'AB');
  }
  const list = (narrowing?) => listTasks(college.server.services.store.db, 'kid', college.clock(), narrowing);
  for (const classIds of [['6a', '6b'], ['6b']]) {
    await enrol(...classIds);
    const all = await list();
    expect(all.some(({ assignmentIds }) => assignmentIds.length > 1)).toBe(true);
    for (let day = 0; day < 98; day += 2) {
      const [dueFrom, dueTo] = [addDays('2027-03-11', day), addDays('2027-03-11', day + 2)];
      const within = all.filter(({ dueDate }) => dueDate >= dueFrom && dueDate <= dueTo);
      expect(await list({ dueFrom, dueTo })).toEqual(within);
      expect(await list({ dueFrom, dueTo, unfinished: true })).toEqual(within.filter(({ attempt }) => !attempt));
    }
  }
});
