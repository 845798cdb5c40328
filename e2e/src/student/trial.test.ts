import { iso, MINUTE, SECOND } from '@tracker/core/rules/time';
import { voidStart } from '@tracker/server/sitting/trials/tutor-actions';
import { openTrial, setTrial } from '@tracker/server/testing/trials';
import { expect, it } from 'vitest';
import { axeFaults } from '../harness/axe';
import { choose, enterCode, nudge, openCollegeComputer, pickWork, submitPaper, timeNoticeOn } from '../harness/student';
import { heading, openClassroom } from './set-up';

const leftBehind = (page) =>
  page.evaluate(async () => [
    ...Object.keys({ ...localStorage, ...sessionStorage }),
    ...(await indexedDB.databases()).map(({ name }) => name),
  ]);

it('takes a child with a code through a trial, and leaves nothing on the computer', async () => {
  const { college, trial, student } = await openTrial({}, { running: true });
  const page = await openCollegeComputer(college);
  await enterCode(page, 'AAAA-AAAA');
  await page.getByText('That code is not one of ours').waitFor();
  await enterCode(page, (await trial.code('kid')).toLowerCase());
  await heading(page, 'Sample trial');
  expect(await page.getByLabel('Remember me').count()).toBe(0);
  expect(await axeFaults(page)).toEqual([]);

  await trial.asTutor(voidStart, 'kid', await pickWork(page, 'Paper one'));
  await heading(page, 'Your tutor cancelled that start');
  const id = await pickWork(page, 'Paper one');
  await page.route('**/events', (route) => route.abort());
  await choose(page, 'A');
  await page.getByRole('link', { name: 'Back to your papers' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Stay signed in' }).click();
  await page.unrouteAll();
  await nudge(page);
  await pickWork(page, 'Paper one');
  expect(await page.evaluate(() => localStorage.length)).toBe(0);

  college.clock.advance(36 * MINUTE);
  await nudge(page);
  await timeNoticeOn(page).getByText('Less than 5 minutes left.').waitFor();
  college.clock.advance(4 * MINUTE);
  await nudge(page);
  await page.getByText('Paper 2 of 2 is ready.').waitFor();
  await heading(page, 'Time is up');
  expect((await student.get(`/student/attempts/${id}`)).answers[0].chosenKey).toBe('A');

  await pickWork(page, 'Paper two');
  await submitPaper(page);
  await page.getByText('You are now signed out').waitFor();
  expect(await leftBehind(page)).toEqual([]);
});

it('counts down to a trial, which then seals an old attempt at its paper', async () => {
  const { college, page } = await openClassroom();
  await college.paper('old', 'ABCD');
  await college.begin('begun', { childId: 'kid', paperId: 'old' });
  await setTrial(college, ['old'], { opensAt: iso(college.clock() + 10 * MINUTE) });
  await page.reload();
  const carryOn = page.getByRole('button', { name: 'Carry on: Paper old' });
  await carryOn.click();
  await heading(page, 'Question 1 of 4');
  await page.goBack();
  await page.getByRole('timer').getByText('Starts in').waitFor();
  expect(await page.getByRole('button', { name: 'Start: Paper old' }).isDisabled()).toBe(true);

  college.clock.advance(10 * MINUTE - SECOND);
  await nudge(page);
  await page.getByRole('button', { name: 'Start: Paper old', disabled: false }).waitFor();
  await carryOn.click();
  await heading(page, 'This paper is in a trial');
  await page.route('**/questions', (route) => route.abort());
  await page.reload();
  await page.getByText('The paper will appear when the connection is back.').waitFor();
});
