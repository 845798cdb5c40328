import { DAY } from '@tracker/core/rules/time';
import { expect, it } from 'vitest';
import { openFamily } from '../../../testing/college';
import { openDesk, PAPER_DETAILS, rowsOf, tickOn } from '../../../testing/desk';

const roster = (...rows) => new File([['Student ID,First name,Year,Class', ...rows].join('\n')], 'roster.csv');
const CSV = { 'content-type': 'text/csv' };

/** `kid` has 4 marks on 6A's board, from work that was set, and `idle` has none. */
async function openBoard() {
  const { college, parent, trial } = await openFamily();
  await college.course.put('/course/courses/next', { name: 'Next', track: 'selective' });
  await college.course.put('/course/classes/n1', { name: 'N1', courseId: 'next' });
  await college.child('idle');
  await college.assign('set', 'trial', '2027-03-12');
  await college.sit('sat', { ...trial, assignmentId: 'set' }, 'ABCD');
  const scores = async (reader = parent) =>
    (await reader.get('/children/kid/leaderboard?class=6a&term=t1')).rows.map(({ score }) => score);
  return { college, parent, scores, desk: await openDesk(college) };
}

const presentClasses = async (college) =>
  (await rowsOf(college, 'memberships')).flatMap((row) => (row.leftAt ? [] : `${row.childId} ${row.classId}`)).sort();

it.each([
  ['/desk/classes/6a', { name: '6A', courseId: 'next' }, "no longer count its children's 1 result in Selective"],
  ['/desk/papers/trial/placing', { ...PAPER_DETAILS, courseId: 'next' }, '1 result would leave the leaderboards'],
  [
    '/desk/terms/t1',
    { label: 'Term 1 2027', startsOn: '2027-03-11', endsOn: '2027-04-09' },
    '1 result from Wed 3 Feb 2027 to Wed 10 Mar 2027 would leave',
  ],
])('%s empties a board only once that has been told and ticked', async (path, fields, warning) => {
  const { scores, desk } = await openBoard();
  const asked = await desk.post(path, { ...fields, accepted: 'yes' });
  expect([asked.status, asked.text]).toEqual([409, expect.stringContaining(warning)]);
  expect(await scores()).toEqual([4, 0]);
  await desk.submit(path, { ...fields, accepted: tickOn(asked) });
  expect(await scores()).toEqual([0, 0]);
});

it("asks before a set paper's kind changes, never gives a class two challenges, and lets no edit do either", async () => {
  const { college, desk } = await openBoard();
  const challenge = { ...PAPER_DETAILS, kind: 'challenge' };
  expect((await desk.post('/desk/papers/trial/placing', challenge)).text).toContain('a weekly challenge for 6A');
  await college.paper('weekly', 'A', { kind: 'challenge' });
  await college.assign('weekly', 'weekly', '2027-03-08');
  const second = await desk.post('/desk/papers/trial/placing', challenge);
  expect(second.faultBeside('kind')).toContain('6A would have two challenges');
  const edit = await desk.post('/desk/papers/trial/edit', challenge);
  expect([edit.status, edit.hidden.kind]).toEqual([409, 'trial']);

  await college.paper('unused', 'A');
  await desk.submit('/desk/papers/unused/placing', { ...challenge, courseId: 'next' });
  const papers = (await rowsOf(college, 'papers')).map(({ id, kind, courseId }) => `${id} ${kind} ${courseId}`);
  expect(papers.sort()).toEqual(['trial trial selective', 'unused challenge next', 'weekly challenge selective']);
});

it("retires a class before its term ends, and keeps that term's board and the results", async () => {
  const { college, parent, scores, desk } = await openBoard();
  await college.assign('ahead', 'trial', '2027-03-19');
  expect((await desk.get('/desk/classes/6a/retire')).text).toContain('Its 2 children will leave it');
  await desk.submit('/desk/classes/6a/retire');
  await college.course.put('/course/classes/6a', { name: '6A', courseId: 'selective' });
  expect(await presentClasses(college)).toEqual([]);
  expect((await parent.get('/children/kid/homework')).days).toMatchObject([
    { items: [{ assignmentId: 'set', score: 4 }] },
  ]);
  for (const page of ['/desk/set-homework', '/desk/slips']) expect((await desk.get(page)).text).not.toContain('6A');
  expect((await desk.post('/desk/roster', { file: roster('kid,Sample,6,6A') })).text).toContain('"6A" is retired');
  const child = { firstName: 'Sample', yearLevel: 6, track: 'selective', classIds: ['6a'] };
  expect((await college.course.send('PUT', '/course/children/kid', child)).body.error.code).toBe('class_retired');

  await desk.submit('/desk/add-class', { name: '6A', courseId: 'selective' });
  await desk.previewAndSave('/desk/roster', { file: roster('new,Sample,6,6a') });
  expect((await desk.post('/desk/classes/6a/reopen')).text).toContain('Another class has this name');

  await college.course.put('/course/terms/t1', { label: 'Term 1 2027', startsOn: '2027-02-03', endsOn: '2027-04-16' });
  expect(await scores()).toEqual([4, 0]);
  college.clock.advance(60 * DAY);
  const later = await college.signIn(parent.email);
  expect(await scores(later)).toEqual([4, 0]);
  expect(await later.get('/children/kid/leaderboard')).toMatchObject({ classId: '6a', termId: 't1' });
});

it('takes children back into a class that was retired by mistake, as if they had never left', async () => {
  const { college, desk } = await openBoard();
  const before = await rowsOf(college, 'memberships');
  await desk.submit('/desk/classes/6a/retire');
  college.clock.advance(60_000);
  await desk.submit('/desk/classes/6a/reopen');
  await college.course.post(
    '/course/roster',
    'Student ID,First name,Year,Class\nkid,Sample,6,6A\nidle,Sample,6,6A',
    CSV,
  );
  expect(new Set(await rowsOf(college, 'memberships'))).toEqual(new Set(before));
});

it('offers to end the old class of a child who joins another course, and keeps their place on its board', async () => {
  const { college, scores, desk } = await openBoard();
  const preview = await desk.post('/desk/roster', { file: roster('kid,Sample,6,N1') });
  expect(preview.text).toMatch(/End 6A for 1 child.*Joins N1\. Stays in 6A, unless ended above/);
  expect(preview.markup).not.toContain('checked');
  await desk.submit('/desk/roster', { ...preview.hidden, ending: '6a' });
  expect(await scores()).toEqual([4, 0]);
  await desk.previewAndSave('/desk/roster', { file: roster('idle,Sample,6,N1') });
  expect(await presentClasses(college)).toEqual(['idle 6a', 'idle n1', 'kid n1']);
});

it('suggests ending an Opportunity Class, and keeps no place in a term without work', async () => {
  const { college, desk } = await openBoard();
  await college.child('young', { yearLevel: 4, track: 'oc', classIds: ['n1'] });
  const preview = await desk.post('/desk/roster', { file: roster('young,Sample,5,6A') });
  expect(preview.markup).toMatch(/value="n1"\s+checked/);
  await desk.submit('/desk/roster', { ...preview.hidden, ending: 'n1' });
  const left = (await rowsOf(college, 'memberships')).filter(({ classId }) => classId === 'n1');
  expect(left).toMatchObject([{ leftAt: college.clock() }]);
});
