import { expect, it } from 'vitest';
import { axeFaults } from './harness/axe';
import { openApp, openRunningCollege } from './harness/browser';

it('check 9: an unsubmitted challenge is reminded of at 17:00 on Saturday, and its report opens with feedback', async () => {
  const college = await openRunningCollege({ at: '2027-03-13T16:50:00+11:00' });
  await college.child('kid', { firstName: 'Mia' });
  await college.writingPaper('essay', { kind: 'challenge' });
  await college.assign('week', 'essay', '2027-03-14');
  await college.assign('last-week', 'essay', '2027-03-07');
  const parent = await college.parent('parent@example.com', 'kid');
  const page = await openApp(college, parent, '/', { timezoneId: 'America/Los_Angeles' });
  await page.getByRole('button', { name: /Due.*Paper essay.*1 day 7 hours left/ }).waitFor();
  expect(await axeFaults(page)).toEqual([]);
  expect((await parent.get('/notifications')).notifications).toEqual([]);

  college.clock.set('2027-03-13T17:00:00+11:00');
  await page.getByText('Mia’s weekly challenge closes on Sunday').click();
  await page.waitForURL(/\/challenge\?child=kid$/);
  await page.getByText('Closes Sun 14 Mar, 11:59 pm (Sydney)').last().waitFor();
  await page.getByText('Missed', { exact: true }).waitFor();
  expect(await axeFaults(page)).toEqual([]);

  await college.write('sat', { childId: 'kid', paperId: 'essay', assignmentId: 'week' }, 'A sample story.');
  await college.mark('sat', 15, 'A **vivid** opening.');
  await page.getByText('Mia’s challenge report is ready').click();
  await page.waitForURL('**/report/sat');
  for (const text of ['A vivid opening.', 'A sample story.', '15 of 20 marks']) await page.getByText(text).waitFor();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'View report' }).waitFor();
});
