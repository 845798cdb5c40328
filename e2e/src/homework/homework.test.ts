import { addDays } from '@tracker/core/rules/days';
import { DAY, HOUR } from '@tracker/core/rules/time';
import { answerEvents } from '@tracker/server/testing/college';
import { expect, it } from 'vitest';
import { axeFaults } from '../harness/axe';
import { openApp } from '../harness/browser';
import { miaOn, openMiasClass, outline, row } from '../harness/homework';
import { button } from '../harness/sitting';

it('check 8: new work and revision due on one date sit under it, each with its own chip', async () => {
  const { college, parent } = await openMiasClass();
  await college.assign('again', 'fractions', '2027-03-12', { type: 'revision' });
  await college.assign('first', 'poems', '2027-03-12');
  const page = await openApp(college, parent);
  await page.getByRole('tab', { name: 'Homework, 2 to do' }).click();
  await expect
    .poll(outline(page))
    .toEqual(['Today · Wed 10 Mar', 'Friday 12 March', 'Poems (New work)', 'Fractions (Revision)']);
  await page.getByText('0 of 2 done, about 40 min left').waitFor();
});

it('changes a row and the badge by itself as the child starts and finishes, and follows the row', async () => {
  const { college, parent } = await openMiasClass();
  await college.sit('before', miaOn(undefined, 'fractions'), 'AAABB', college.clock() - DAY);
  await college.assign('again', 'fractions', '2027-03-10', { type: 'revision' });
  const page = await openApp(college, parent, '/homework');
  const says = (text) => row(page, 'Fractions').getByText(text, { exact: true }).waitFor();
  await says('Last time 60%');
  await row(page, 'Fractions').click();
  await page.getByText('5 questions, 5 marks').waitFor();
  await button(page, 'Close').click();

  const start = college.clock() - 40_000;
  await college.begin('sitting', miaOn('again', 'fractions'), start);
  await says('In progress');
  await college.record('sitting', ...answerEvents(start, 'AAAA'));
  await says('4 of 5 answered');
  await row(page, 'Fractions').click();
  await page.waitForURL('**/live/sitting');
  await page.goBack();

  await college.record('sitting', { type: 'submit' });
  await says('60% → 80%');
  await page.getByRole('tab', { name: 'Homework', exact: true }).waitFor();
  await row(page, 'Fractions').click();
  await page.waitForURL('**/report/sitting');
});

it('pins overdue work, folds the past, loads an earlier term, and passes axe', async () => {
  const { college, parent } = await openMiasClass();
  await college.course.put('/course/terms/t0', { label: 'Term 4 2026', startsOn: '2026-10-12', endsOn: '2026-12-17' });
  await college.assign('last-year', 'puzzles', '2026-12-01');
  await college.assign('late', 'poems', '2027-03-08');
  await college.assign('finished', 'fractions', '2027-03-09');
  await college.sit('a1', miaOn('finished', 'fractions'), 'AAAAB', college.clock() - HOUR);
  const page = await openApp(college, parent, '/homework', { viewport: { width: 390, height: 1200 } });
  const present = ['Overdue · Mon 8 Mar', 'Poems (New work)', 'Today · Wed 10 Mar', 'Past work'];
  await expect.poll(outline(page)).toEqual(present);

  await button(page, 'Show 1 past day').click();
  await row(page, 'Fractions').getByText('Late').waitFor();
  await button(page, 'More from Term 4 2026').click();
  await expect
    .poll(outline(page))
    .toEqual([
      ...present,
      'Yesterday · Tue 9 Mar',
      'Fractions (New work)',
      'Tuesday 1 December 2026',
      'Puzzles (New work)',
    ]);
  await page.getByRole('tab', { name: 'Homework, 1 to do' }).waitFor();
  expect(await axeFaults(page)).toEqual([]);
});

it.each([
  { width: 390, height: 844 },
  { width: 320, height: 568 },
])('jumps to a day from the week strip and holds its head at the top, at $width wide', async (viewport) => {
  const { college, parent } = await openMiasClass();
  for (let offset = 0; offset < 16; offset += 1) {
    for (const paper of ['fractions', 'poems', 'puzzles']) {
      await college.assign(`${paper}-${offset}`, paper, addDays('2027-03-10', offset));
    }
  }
  const page = await openApp(college, parent, '/homework', { viewport, reducedMotion: 'reduce' });
  const list = page.getByTestId('homework-list');
  const head = page.getByTestId('head').filter({ hasText: 'Saturday 20 March' });
  const depthOf = (cell) => async () => Math.round((await cell.boundingBox()).y - (await list.boundingBox()).y);

  await button(page, 'Next week').click();
  await button(page, 'Sat 20 March: to do').click();
  await expect.poll(depthOf(head)).toBeCloseTo(0, -1);

  await list.evaluate((element) => (element.scrollTop += 120));
  await expect.poll(depthOf(head)).toBeLessThan(-100);
  await expect.poll(depthOf(page.getByTestId('stuck-head').filter({ hasText: 'Saturday 20 March' }))).toBe(0);
});

it('shows each child’s outstanding count in the picker, their own work alone, or the family’s together', async () => {
  const { college, parent } = await openMiasClass();
  await college.course.put('/course/classes/4a', { name: '4A', courseId: 'selective' });
  await college.child('leo', { firstName: 'Leo', yearLevel: 4, track: 'oc', classIds: ['4a'] });
  await college.link(parent, 'leo');
  await college.assign('hers', 'poems', '2027-03-10');
  const page = await openApp(college, parent, '/homework');
  await row(page, 'Poems').waitFor();
  await button(page, /Choose a child/).click();
  await page.getByRole('radio', { name: /Mia.*1 to do/ }).waitFor();
  await page.getByRole('radio', { name: /Leo/ }).click();
  await page.getByText('No homework set.').waitFor();
  expect(await row(page, 'Poems').count()).toBe(0);

  await page.getByRole('radio', { name: 'All children' }).click();
  await button(page, 'Choose a child: All children').waitFor();
  await college.assign('his', 'puzzles', '2027-03-10', { classId: '4a' });
  await expect
    .poll(outline(page))
    .toEqual(['Today · Wed 10 Mar', 'Mia', 'Poems (New work)', 'Leo', 'Puzzles (New work)']);
  await page.getByRole('tab', { name: 'Homework, 2 to do' }).waitFor();
  expect(await axeFaults(page)).toEqual([]);
});

it('keeps a sibling’s banner from “Nothing yet”, and has Today’s card follow the work and lead to it', async () => {
  const { college, parent } = await openMiasClass();
  await college.child('leo', { firstName: 'Leo', classIds: [] });
  await college.link(parent, 'leo');
  const page = await openApp(college, parent);
  await page.getByText(/^Nothing yet/).waitFor();
  await college.begin('his', { childId: 'leo', paperId: 'poems' });
  await page.getByText('Leo is sitting a paper').waitFor();
  await page.getByText('No papers for Mia yet').waitFor();

  await college.assign('late', 'poems', '2027-03-09');
  await college.assign('next', 'puzzles', '2027-03-11');
  const card = button(page, /2\sto\sdo 1 Overdue 0 Today 1 Tomorrow/);
  await card.waitFor();
  expect(await axeFaults(page)).toEqual([]);
  await card.click();
  await row(page, 'Poems').getByText('Overdue').waitFor();
});
