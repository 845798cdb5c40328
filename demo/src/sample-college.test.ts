import { addDays } from '@tracker/core/rules/days';
import { sydneyDay } from '@tracker/core/rules/sydney';
import { MINUTE } from '@tracker/core/rules/time';
import { weakestTopics } from '@tracker/core/rules/topics';
import { readMailedToken } from '@tracker/server/cli/demo';
import { client } from '@tracker/server/testing/client';
import { collegeOf } from '@tracker/server/testing/college';
import { COURSE_KEY, startTestServer } from '@tracker/server/testing/server';
import { expect, it } from 'vitest';
import { YEAR_4, YEAR_6 } from './people';
import { loadSampleCollege } from './sample-college';

async function openSample(at) {
  const server = await startTestServer({ at });
  const sample = await loadSampleCollege({
    origin: server.url,
    courseKey: COURSE_KEY,
    clock: server.clock,
    readMailedToken: () => readMailedToken(server.config.dataDir),
  });
  const signIn = () => collegeOf(server).signIn(sample.parent.email, sample.parent.password);
  return { server, sample, signIn, parent: await signIn(), today: sydneyDay(server.clock()) };
}

async function expectHomework(read, today, child) {
  const items = (await read('homework')).days.flatMap(({ date, items }) => items.map((item) => ({ ...item, date })));
  const expected = [
    { status: 'overdue', date: addDays(today, -2) },
    { status: 'to_do', type: 'revision', date: today },
    { status: 'to_do', type: 'new', date: addDays(today, 1) },
    { status: 'to_do', opensAt: expect.any(String), date: addDays(today, 9) },
    { status: 'done', late: true },
    ...(child.yearLevel === 6 ? [{ status: 'in_progress', date: addDays(today, 1) }, { attemptState: 'marking' }] : []),
  ];
  for (const item of expected) expect(items).toContainEqual(expect.objectContaining(item));
  expect(items.filter(({ status }) => status === 'overdue').length).toBeLessThanOrEqual(2);
  const revised = items.find(({ type, status }) => type === 'revision' && status === 'done');
  expect(revised.percent).toBeGreaterThan(revised.previousPercent);
}

async function expectBoards(read) {
  const { terms } = await read('leaderboard');
  expect(terms.map(({ state }) => state)).toEqual(['running', 'final']);
  for (const { id } of terms) {
    const { rows } = await read(`leaderboard?term=${id}`);
    const ranks = rows.flatMap(({ rank }) => rank ?? []);
    expect(ranks).toHaveLength(20);
    expect(new Set(ranks).size).toBeLessThan(ranks.length);
  }
}

async function expectWeakTopics(read, child) {
  const { leanings } = (child.yearLevel === 6 ? YEAR_6 : YEAR_4).child;
  const weakest = weakestTopics((await read('progress')).topics).map(({ topic }) => topic);
  expect(weakest.sort()).toEqual(leanings.weak.toSorted());
}

async function expectReadingTrialReport(parent, read) {
  const items = (await read('homework')).days.flatMap(({ items }) => items);
  const trial = items.find(({ title, status }) => title.startsWith('Reading Trial') && status === 'done');
  expect((await parent.get(`/attempts/${trial.attemptId}/report`)).topics.length).toBeGreaterThan(4);
}

function expectTypicalTimes({ questions }) {
  expect(questions.filter(({ typicalSeconds }) => typicalSeconds > 10).length).toBeGreaterThan(questions.length * 0.9);
}

async function expectAlive({ server, sample, parent, today }) {
  const { children } = await parent.get('/children');
  expect(children.map(({ yearLevel }) => yearLevel).sort()).toEqual([4, 6]);
  expect((await parent.get('/notifications')).notifications.map(({ type }) => type)).toContain('paper_started');

  for (const child of children) {
    const read = (path) => parent.get(`/children/${child.id}/${path}`);
    await expectHomework(read, today, child);
    await expectBoards(read);
    await expectWeakTopics(read, child);
    await expectReadingTrialReport(parent, read);
    const { live, challenge, reports, trials } = await read('today');
    expect(trials.map(({ releasedAt, papers }) => [releasedAt !== null, papers[0].status])).toEqual([
      [true, 'done'],
      [false, child.yearLevel === 6 ? 'sitting' : 'next'],
    ]);
    expect([live.length, reports.length]).toEqual([child.yearLevel === 6 ? 1 : 0, 3]);
    expect(['open', 'due']).toContain(challenge.status);
    const { currentTermId } = await read('progress');
    for (const subject of ['maths', 'thinking', 'reading', 'writing']) {
      const { trend } = await read(`progress?subject=${subject}&term=${currentTermId}`);
      expect(trend === null).toBe(subject === 'writing' && child.yearLevel === 4);
    }
  }

  const [{ attemptId }] = (await parent.get('/sittings')).sittings;
  const { questions, idleSeconds, elapsedSeconds, outlook } = await parent.get(`/attempts/${attemptId}/live`);
  expect(new Set(questions.map(({ status }) => status)).size).toBe(5);
  expect(questions.some(({ visits }) => visits > 1)).toBe(true);
  expect(idleSeconds).toBeGreaterThan(0);
  expect(elapsedSeconds).toBeLessThan(2400);
  expect(outlook.status).toBe('on_course');
  expect(outlook.finishSeconds).toBeLessThanOrEqual(2400);
  expectTypicalTimes({ questions });

  const student = client(server.url, sample.free.studentLink.split('token=')[1]);
  const toDo = (await student.get('/student/work')).work.filter(({ done }) => !done);
  expect(toDo.length).toBeGreaterThan(3);
  expect(toDo.map(({ paper }) => paper.title)).toContainEqual(expect.stringMatching(/^Reading Trial/));
}

async function expectScriptedStudent({ server, sample, signIn, parent }) {
  const live = (number) => `/attempts/${YEAR_6.child.id}-live-${number}`;
  await parent.post(`${live(1)}/reminders`, { text: 'Keep going!' });
  await sample.scripted.student.tick();
  expect((await parent.get(`${live(1)}/live`)).reminders).toMatchObject([{ status: 'shown' }]);

  const subjects = new Set();
  let watcher = parent;
  for (let minutes = 1; subjects.size < 4; minutes += 1) {
    expect(minutes).toBeLessThan(60);
    server.clock.advance(MINUTE);
    await sample.scripted.student.tick();
    if (minutes % 12 === 0) watcher = await signIn();
    const { sittings } = await watcher.get('/sittings');
    expect(sittings).toHaveLength(1);
    const [{ attemptId, paper }] = sittings;
    subjects.add(paper.subject);
    if (paper.subject === 'writing') continue;
    const view = await watcher.get(`/attempts/${attemptId}/live`);
    expect(view.outlook.isRushing).toBe(false);
    expectTypicalTimes(view);
  }
  expect([...subjects]).toEqual(['maths', 'thinking', 'reading', 'writing']);

  server.clock.advance(40 * MINUTE);
  for (const student of [sample.scripted.student, ...sample.scripted.classmates]) await student.tick();
  watcher = await signIn();
  expect((await watcher.get(`${live(4)}/report`)).state).toBe('marking');
  expect((await watcher.get('/sittings')).sittings).toMatchObject([{ trial: null }]);
  await collegeOf(server).course.post('/course/trials/sample-selective-open/release');
  server.clock.advance(41 * MINUTE);
  await server.sweep();
  watcher = await signIn();
  for (const number of [1, 2, 3, 4]) expect((await watcher.get(`${live(number)}/report`)).state).toBe('marked');
}

it.each([
  ['in the first minute of a Monday, after the clocks go back', '2027-04-04T14:00:30Z'],
  ['late on the Sunday that the clocks go forward', '2027-10-03T12:59:00Z'],
  ['on a leap day', '2028-02-29T01:00:00Z'],
])('is alive %s', async (_name, at) => expectAlive(await openSample(at)));

it('is alive in the summer holidays, with a student who reads reminders and goes from paper to paper', async () => {
  const opened = await openSample('2027-01-06T07:00:00Z');
  await expectAlive(opened);
  await expectScriptedStudent(opened);
});
