import { HOUR, iso, MINUTE, SECOND } from '@tracker/core/rules/time';
import { expect, it } from 'vitest';
import { client } from '../../testing/client';
import { openTrial, pick, SUBMIT } from '../../testing/trials';
import { allowStart, handInFor, voidStart } from './tutor-actions';

const startStatus = async (student, trial, paperId) =>
  (await student.send('POST', '/student/attempts', { assignmentId: trial.assignmentOf(paperId) })).status;
const noticesOf = async (ask) =>
  (await ask('/notifications')).body.notifications.map(({ type, trial }) => [type, trial?.id]);

it('starts each paper once, in order and in its window, and tells the parent once', async () => {
  const opensAt = '2027-03-10T05:10:00Z';
  const { trial, student, ask, send, pass } = await openTrial({ opensAt });
  const listed = async () => {
    const { work, trials } = await student.get('/student/work');
    return [work.map(({ paper }) => paper.title), trials[0].papers.map(({ status }) => status)];
  };
  expect(await listed()).toEqual([[], ['next', 'later']]);
  expect(await startStatus(student, trial, 'one')).toBe(404);

  await pass(10 * MINUTE);
  expect(await listed()).toEqual([['Paper one'], ['next', 'later']]);
  expect(await startStatus(student, trial, 'two')).toBe(404);
  const [first, again] = await Promise.all([trial.start(student, 'one'), trial.start(student, 'one')]);
  expect(again).toBe(first);
  expect(await startStatus(student, trial, 'two')).toBe(404);
  await send(first, SUBMIT);
  expect(await startStatus(student, trial, 'one')).toBe(404);

  const between = (await ask(`/attempts/${first}/live`)).body;
  expect(between).toMatchObject({ state: 'marking', trial: { position: 1, paperCount: 2 } });
  expect(between.trialProgress.papers[1]).toMatchObject({ status: 'next', startBy: '2027-03-10T05:40:00.000Z' });
  const held = ask(`/attempts/${first}/live?after=${between.revision}`);
  const second = await trial.start(student, 'two');
  expect((await held).body.trialProgress.papers[1]).toMatchObject({ status: 'sitting', attemptId: second });
  expect(await noticesOf(ask)).toEqual([['paper_started', 'sat']]);
});

it('calls a paper missed after its half hour, until a tutor allows it', async () => {
  const { trial, student, ask, send, pass } = await openTrial({ releaseAt: '2027-03-11T05:00:00Z' });
  await send(await trial.start(student, 'one'), SUBMIT);
  await pass(30 * MINUTE + SECOND);
  const missed = async () => (await ask('/children/kid/homework')).body.days[0].items.map((item) => item.missed);
  expect([await startStatus(student, trial, 'two'), await missed()]).toEqual([404, [false, true]]);
  await trial.asTutor(allowStart, 'kid');
  expect([await missed(), await startStatus(student, trial, 'two')]).toEqual([[false, false], 200]);
});

it.each([false, true])("hands in at the child's own time, and counts nothing later (restart: %s)", async (restarts) => {
  const { college, trial, student, ask, send, pass } = await openTrial();
  const id = await trial.start(student, 'one');
  const pulse = student.get(`/student/attempts/${id}/pulse?wait=20&cutOffAt=2027-03-10T05:40:00Z`);
  await trial.giveTime('kid', 30);
  expect((await pulse).cutOffAt).toBe('2027-03-10T06:10:00.000Z');
  await send(id, pick(1, 'A'));

  await pass(69 * MINUTE);
  expect((await ask(`/attempts/${id}/live`)).body).toMatchObject({
    state: 'in_progress',
    paper: { allowedSeconds: 4200 },
  });
  await send(id, pick(2, 'B'));
  if (restarts) await college.server.stop();
  college.clock.advance(restarts ? 10 * MINUTE : MINUTE + 2 * SECOND);
  if (restarts) await college.server.start();
  await pass(0);
  await trial.giveTime('kid', 60);
  expect((await send(id, pick(3, 'C'))).body).toEqual({ lastSeq: 3, submitted: true, takesLateAnswers: true });

  await trial.release();
  expect((await ask(`/attempts/${id}/report`)).body).toMatchObject({
    ...{
      score: 2,
      activeSeconds: 120,
      idleSeconds: 4080,
      allowedSeconds: 4200,
      submittedAt: '2027-03-10T06:10:00.000Z',
    },
  });
});

it("counts answers that a dropped connection held back, until the page's own submit", async () => {
  const { college, trial, student, ask, send, pass } = await openTrial();
  const id = await trial.start(student, 'one');
  const inTime = college.clock() + 39 * MINUTE;
  await pass(45 * MINUTE);
  await send(id, pick(1, 'A', inTime), pick(2, 'B', inTime));
  expect((await send(id, { ...SUBMIT, at: inTime + MINUTE })).body.takesLateAnswers).toBe(false);
  expect((await send(id, pick(3, 'C', inTime))).status).toBe(409);
  await trial.release();
  expect((await ask(`/attempts/${id}/report`)).body.score).toBe(2);
});

it("ends a paper at the tutor's hand-in, once, and gives a voided start a fresh paper and notice", async () => {
  const { college, trial, student, ask, send, pass } = await openTrial({ reminders: false });
  const blank = await trial.start(student, 'one');
  expect((await ask(`/attempts/${blank}/reminders`, 'POST', { text: 'Hello' })).body.error.code).toBe('reminders_off');
  await send(blank, SUBMIT);
  await trial.asTutor(voidStart, 'kid', blank);
  expect([(await ask(`/attempts/${blank}/live`)).status, await noticesOf(ask)]).toEqual([404, []]);

  const id = await trial.start(student, 'one');
  expect(await noticesOf(ask)).toEqual([['paper_started', 'sat']]);
  await send(id, pick(1, 'A'));
  await pass(MINUTE);
  const pulse = student.get(`/student/attempts/${id}/pulse?wait=20&cutOffAt=2027-03-10T05:40:00Z`);
  await trial.asTutor(handInFor, 'kid', id);
  expect(await pulse).toMatchObject({ submitted: true, cutOffAt: iso(college.clock()) });
  await pass(MINUTE);
  await send(id, pick(2, 'B'));
  const next = await trial.start(student, 'two');
  await trial.asTutor(handInFor, 'kid', id);
  await expect(trial.asTutor(voidStart, 'kid', id)).rejects.toThrow('later paper');
  expect((await ask(`/attempts/${next}/live`)).body.state).toBe('in_progress');

  await send(next, SUBMIT);
  await trial.release();
  expect((await ask(`/attempts/${id}/report`)).body).toMatchObject({ score: 1, activeSeconds: 60 });
  const { rows } = (await ask('/children/kid/leaderboard')).body;
  expect(rows[0].score).toBe(1);
});

it("lets a roll's code open that day's trial and nothing else, and throttles guessing", async () => {
  const { college, trial, student, pass } = await openTrial({
    opensAt: '2027-03-11T00:00:00Z',
    closesAt: '2027-03-11T01:00:00Z',
  });
  await college.paper('home', 'A');
  await college.assign('home', 'home', '2027-03-20');
  const homework = (await student.post('/student/attempts', { assignmentId: 'home' })).attemptId;
  const code = await trial.code('kid');
  const signIn = (typed) => college.anyone.send('POST', '/student/sign-in', { code: typed });
  expect((await signIn(code)).body.error.code).toBe('code_early');

  await pass(19 * HOUR);
  const atCollege = client(
    college.url,
    (await signIn(`${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase())).body.token,
  );
  expect((await atCollege.get('/student/work')).work.map(({ paper }) => paper.title)).toEqual(['Paper one']);
  expect((await atCollege.send('POST', '/student/attempts', { assignmentId: 'home' })).status).toBe(404);
  for (const part of ['', '/questions', '/pulse', '/reminders']) {
    expect((await atCollege.send('GET', `/student/attempts/${homework}${part}`)).status).toBe(404);
  }
  const id = await trial.start(atCollege, 'one');
  expect((await atCollege.get(`/student/attempts/${id}/questions`)).questions).toHaveLength(4);
  expect(await trial.start(student, 'one')).toBe(id);
  expect((await client(college.url, code).send('GET', '/student/work')).status).toBe(401);

  const guesses = await Promise.all(Array.from({ length: 62 }, () => signIn('AAAAAAAA')));
  expect(guesses.filter(({ status }) => status === 429)).toHaveLength(2);
  expect((await signIn(code)).status).toBe(429);
  await pass(13 * HOUR);
  expect([(await signIn(code)).status, (await atCollege.send('GET', '/student/work')).status]).toEqual([410, 401]);
});

it('calls no paper overdue while it can still be sat after midnight', async () => {
  const times = { opensAt: '2027-03-10T12:00:00Z', closesAt: '2027-03-10T12:55:00Z' };
  const { trial, student, ask, pass } = await openTrial(times, { at: '2027-03-10T12:50:00Z' });
  await trial.start(student, 'one');
  await pass(12 * MINUTE);
  expect((await ask('/children/kid/homework')).body.days[0].items.map(({ status }) => status)).toEqual([
    'in_progress',
    'to_do',
  ]);
});
