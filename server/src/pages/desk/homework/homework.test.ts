import { expect, it } from 'vitest';
import { openFamily } from '../../../testing/college';
import { openDesk, openTutorDesk, rowsOf, tickOn } from '../../../testing/desk';

// The clock starts on Wednesday 10 March 2027.
const SET = '/desk/set-homework';
const WORK = { classId: '6a', paperId: 'maths', dueDate: '2027-03-12', type: 'revision', opensAt: '', closesAt: '' };
const EVERYTHING = { classId: ['6a', '6b', '4a'], paperId: ['maths', 'weekly', 'junior'] };

/** 6A and 6B take `maths` and the challenge `weekly`, and 4A of another course takes `junior`. */
async function openWeek() {
  const { college, parent } = await openFamily();
  await college.course.put('/course/courses/oc', { name: 'OC', track: 'oc' });
  await college.course.put('/course/classes/6b', { name: '6B', courseId: 'selective' });
  await college.course.put('/course/classes/4a', { name: '4A', courseId: 'oc' });
  await college.paper('maths', 'A', { kind: 'homework' });
  await college.paper('weekly', 'A', { kind: 'challenge' });
  await college.paper('junior', 'A', { kind: 'homework', courseId: 'oc' });
  const stored = async () =>
    (await rowsOf(college, 'assignments')).map((row) => `${row.dueDate} ${row.paperId} ${row.classId}`).sort();
  return { college, parent, stored, desk: await openDesk(college) };
}

it('sets homework and the weekly challenge, each once', async () => {
  const { college, parent, desk } = await openWeek();
  await college.paper('second', 'A', { kind: 'challenge' });
  await desk.submit(SET, WORK);
  await desk.submit(SET, { ...WORK, paperId: 'weekly', type: 'new', dueDate: '2027-03-08' });
  expect((await parent.get('/children/kid/homework')).days).toMatchObject([
    { date: '2027-03-12', items: [{ title: 'Paper maths', type: 'revision' }] },
    { date: '2027-03-14', items: [{ title: 'Paper weekly', type: 'new' }] },
  ]);
  expect((await parent.get('/children/kid/today')).challenge.status).toBe('open');

  const faults = [
    [{}, 'dueDate', '6A already has Paper maths due on Fri 12 Mar 2027'],
    [{ classId: ['6b', '6a'], paperId: 'second' }, 'dueDate', '6A would have two challenges in the week of Mon 8 Mar'],
    [{ dueDate: '2027-03-09' }, 'dueDate', 'Tue 9 Mar 2027 has passed'],
    [{ opensAt: '2027-03-13' }, 'opensAt', 'Opening day must not be after'],
    [{ closesAt: '2027-03-11' }, 'closesAt', 'Closing day must not be before'],
    [{ paperId: [] }, 'paperId', 'Papers must be chosen'],
    [{ paperId: ['maths', 'junior'] }, 'paperId', 'Paper junior belongs to OC'],
    [{ classId: ['6b', '4a'] }, 'classId', '4A is in OC'],
  ];
  for (const [fields, name, fault] of faults) {
    expect((await desk.post(SET, { ...WORK, ...fields })).faultBeside(name)).toContain(fault);
  }
  expect(await rowsOf(college, 'assignments')).toHaveLength(2);
});

it("sets several papers for their own course's classes, moves a day, and repeats the week", async () => {
  const { stored, desk } = await openWeek();
  await desk.submit(SET, WORK);
  await desk.submit(SET, { ...WORK, ...EVERYTHING });
  const week = (friday, sunday) => [
    ...['junior 4a', 'maths 6a', 'maths 6b'].map((work) => `${friday} ${work}`),
    ...['weekly 6a', 'weekly 6b'].map((work) => `${sunday} ${work}`),
  ];
  expect(await stored()).toEqual(week('2027-03-12', '2027-03-14'));

  const move = ['/desk/move-homework?day=2027-03-12', { ...EVERYTHING, dueDate: '2027-03-13' }];
  await desk.submit(...move);
  expect((await desk.post(...move)).text).toContain('It may just have been moved');
  expect(await stored()).toEqual(week('2027-03-13', '2027-03-14'));

  const repeat = ['/desk/repeat-homework', { ...EVERYTHING, type: 'same', dueDate: '2027-03-24' }];
  await desk.submit(...repeat);
  expect((await desk.post(...repeat)).status).toBe(409);
  const both = [...week('2027-03-13', '2027-03-14'), ...week('2027-03-27', '2027-03-28')];
  expect(await stored()).toEqual(both);

  const clash = await desk.post('/desk/move-homework?day=2027-03-28', { ...EVERYTHING, dueDate: '2027-03-11' });
  expect(clash.faultBeside('dueDate')).toContain('already has Paper weekly due on Sun 14 Mar');
  await desk.submit('/desk/move-homework?day=2027-03-27', { classId: '6b', paperId: 'maths', dueDate: '2027-03-30' });
  expect(await stored()).toEqual([...both.filter((work) => work !== '2027-03-27 maths 6b'), '2027-03-30 maths 6b']);
});

it("keeps Sydney's times of day when work is moved or repeated across a change of the clocks", async () => {
  const { college, desk } = await openWeek();
  const [opensAt, closesAt] = ['2027-03-10T09:30:00+11:00', '2027-03-13T23:59:59+11:00'];
  await college.assign('set', 'maths', '2027-03-12', { opensAt, closesAt });
  await desk.submit('/desk/repeat-homework', { ...WORK, dueDate: '2027-04-05' });
  await desk.submit('/desk/move-homework?day=2027-03-12', { ...WORK, dueDate: '2027-04-06' });
  const times = (from, to) => ({ opensAt: Date.parse(from), closesAt: Date.parse(to) });
  expect((await rowsOf(college, 'assignments')).sort((a, b) => a.opensAt - b.opensAt)).toMatchObject([
    { dueDate: '2027-04-06', type: 'new', ...times(opensAt, '2027-04-07T23:59:59+10:00') },
    { dueDate: '2027-04-09', type: 'revision', ...times('2027-04-07T09:30:00+10:00', '2027-04-10T23:59:59+10:00') },
  ]);
});

it("edits work by Sydney's days, keeps a platform's time of day, and removes only unstarted work", async () => {
  const { college, trial } = await openFamily();
  await college.assign('set', 'trial', '2027-03-12', { opensAt: '2027-03-10T09:30:00+11:00' });
  await college.assign('mistake', 'trial', '2027-03-19');
  await college.begin('sitting', { ...trial, assignmentId: 'set' });
  const desk = await openDesk(college);
  const { hidden } = await desk.get('/desk/homework/set');
  await desk.submit('/desk/homework/set', { ...WORK, opensAt: '2027-03-10', closesAt: '2027-04-04' });
  expect((await desk.post('/desk/homework/set', { ...WORK, ...hidden })).text).toContain(
    'closing day is now Sun 4 Apr',
  );
  await desk.submit('/desk/homework/mistake/remove');
  expect((await desk.post('/desk/homework/set/remove')).status).toBe(409);
  expect(await rowsOf(college, 'assignments')).toMatchObject([
    { opensAt: Date.parse('2027-03-10T09:30:00+11:00'), closesAt: Date.parse('2027-04-04T13:59:59Z') },
  ]);
});

it('gives no work a day that has passed, and asks before one far ahead or one that shuts children out', async () => {
  const { college, stored, desk } = await openWeek();
  await college.assign('set', 'maths', '2027-03-12');
  await college.assign('old', 'maths', '2027-03-01');
  for (const path of ['/desk/homework/set', '/desk/move-homework?day=2027-03-12', '/desk/repeat-homework']) {
    expect((await desk.post(path, { ...WORK, dueDate: '2026-03-12' })).faultBeside('dueDate')).toContain('has passed');
    expect((await desk.post(path, { ...WORK, dueDate: '2028-03-10' })).text).toContain('52 weeks from now');
  }
  expect(await stored()).toEqual(['2027-03-01 maths 6a', '2027-03-12 maths 6a']);

  const old = { ...WORK, dueDate: '2027-03-01' };
  await desk.submit('/desk/homework/old', old);
  const closing = await desk.post('/desk/homework/old', { ...old, closesAt: '2027-03-02' });
  expect(closing.text).toContain('is open to 6A now, and would show as missed');
  const accepted = tickOn(closing);
  const other = await desk.post('/desk/homework/set', { ...WORK, opensAt: '2027-03-11', accepted });
  expect([other.status, other.text]).toEqual([409, expect.stringContaining('until Thu 11 Mar')]);
  await desk.submit('/desk/homework/old', { ...old, closesAt: '2027-03-02', accepted });
});

it('leads a trial test to exam conditions unless it is asked for as homework', async () => {
  const { college, stored, desk } = await openWeek();
  expect(await desk.submit(SET, { paperId: 'trial' })).toBe('/desk/set-trial?paper=trial');
  await college.paper('second', 'A');
  const { markup } = await desk.get(await desk.submit(SET, { paperId: ['trial', 'second'] }));
  expect(markup.match(/value="(trial|second)"\s+selected/g)).toHaveLength(2);
  const mixed = await desk.post(SET, { ...WORK, paperId: ['maths', 'trial'] });
  expect(mixed.faultBeside('paperId')).toContain('Paper trial is a trial test');
  expect(await stored()).toEqual([]);
  await desk.submit(SET, { ...WORK, paperId: 'trial', asHomework: 'yes' });
  expect(await stored()).toEqual(['2027-03-12 trial 6a']);
});

it("leaves a trial's papers out of the list, of moving and of repeating", async () => {
  const { college, stored, desk } = await openWeek();
  const times = { opensAt: '2027-03-12T09:00:00+11:00', closesAt: '2027-03-12T10:00:00+11:00' };
  const { assignments } = await college.course.put('/course/trials/one', {
    title: 'Trial 1',
    classIds: ['6a'],
    paperIds: ['trial'],
    ...times,
  });
  await desk.submit(SET, WORK);
  expect((await desk.get('/desk/homework')).text).not.toContain('Paper trial');
  expect((await desk.post(`/desk/homework/${assignments[0].id}`, WORK)).status).toBe(404);
  const both = { ...WORK, paperId: ['maths', 'trial'], asHomework: 'yes', dueDate: '2027-03-19' };
  expect((await desk.post(SET, both)).text).toContain('Paper trial is in Trial 1');
  await desk.submit('/desk/repeat-homework', both);
  await desk.submit('/desk/move-homework?day=2027-03-12', { ...both, dueDate: '2027-03-13' });
  expect(await stored()).toEqual(['2027-03-12 trial 6a', '2027-03-13 maths 6a', '2027-03-19 maths 6a']);
});

it("holds a tutor to their own classes' homework", async () => {
  const { college, stored } = await openWeek();
  await college.assign('other', 'maths', '2027-03-12', { classId: '6b' });
  const tutor = await openTutorDesk(college, '6a');
  const theirs = await tutor.post(SET, { ...WORK, classId: ['6a', '6b'] });
  expect([theirs.status, theirs.text]).toEqual([404, expect.stringContaining('There is no class "6b"')]);
  expect((await tutor.post(SET, { ...WORK, paperId: 'trial' })).faultBeside('paperId')).toContain('is a trial test');
  await tutor.submit(SET, WORK);
  for (const path of ['/desk/homework', SET, '/desk/move-homework?day=2027-03-12', '/desk/repeat-homework']) {
    expect((await tutor.get(path)).text, path).toMatch(/^(?!.*(6B|4A|junior)).*6A/);
  }
  for (const path of ['/desk/homework/other', '/desk/homework/other/remove']) {
    expect([(await tutor.get(path)).status, (await tutor.post(path, WORK)).status]).toEqual([404, 404]);
  }
  await tutor.submit('/desk/repeat-homework', { ...WORK, ...EVERYTHING, dueDate: '2027-03-19' });
  await tutor.submit('/desk/move-homework?day=2027-03-12', { ...EVERYTHING, dueDate: '2027-03-13' });
  expect(await stored()).toEqual(['2027-03-12 maths 6b', '2027-03-13 maths 6a', '2027-03-19 maths 6a']);
});
