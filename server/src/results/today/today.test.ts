import { DAY } from '@tracker/core/rules/time';
import { expect, it } from 'vitest';
import { openFamily } from '../../testing/college';
import { openTrial, SUBMIT } from '../../testing/trials';

it('is empty at first, then holds the open paper and the latest three reports', async () => {
  const { college, parent, trial } = await openFamily('AB');
  expect(await parent.get('/children/kid/today')).toMatchObject({ live: [], challenge: null, reports: [] });

  for (const daysAgo of [2, 4, 1]) await college.sit(`ago-${daysAgo}`, trial, 'AA', college.clock() - daysAgo * DAY);
  await college.begin('left', trial, college.clock() - DAY / 2);
  await college.writingPaper('essay');
  await college.write('written', { childId: 'kid', paperId: 'essay' }, 'A sample story.');
  await college.begin('open', trial);
  expect(await parent.get('/children/kid/today')).toMatchObject({
    live: [{ attemptId: 'open' }],
    reports: [
      { attemptId: 'written', subject: 'writing', score: null },
      { attemptId: 'ago-1', title: 'Paper trial', submittedOn: '2027-03-09', score: 1, percent: 50, passed: true },
      { attemptId: 'ago-2' },
    ],
  });
});

it.each(['today', 'challenges'])('answers for another family’s %s as for a missing child’s', async (part) => {
  const { college } = await openFamily();
  const stranger = await college.parent('stranger@example.com');
  const theirs = await stranger.send('GET', `/children/kid/${part}`);
  expect([theirs.status, theirs.text]).toEqual([404, (await stranger.send('GET', `/children/none/${part}`)).text]);
});

it("says in each list when a trial paper's results are due, until the release", async () => {
  const { trial, student, ask, send } = await openTrial();
  await trial.giveTime('kid', 10);
  await send(await trial.start(student, 'one'), SUBMIT);
  const rows = async () => [
    ...(await ask('/children/kid/today')).body.reports,
    ...(await ask('/children/kid/progress')).body.attempts,
  ];
  const waiting = { score: null, resultsDueAt: trial.body.closesAt };
  expect(await rows()).toMatchObject([waiting, { ...waiting, allowedSeconds: 3000 }]);
  await trial.release();
  expect(await rows()).toMatchObject(Array(2).fill({ score: 0, resultsDueAt: null }));
});
