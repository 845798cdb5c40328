import { openFamily } from '@tracker/server/testing/college';
import { expect, it } from 'vitest';
import { axeFaults } from '../harness/axe';
import { csvFile, fillIn, follow, heading, LAPTOP, openDeskPage, press } from '../harness/desk';

const PATHS = `. terms terms/t1 classes classes/6a add-course children children/kid children/kid/edit children/kid/erase
  papers papers/trial papers/trial/questions/1 papers/trial/placing homework set-homework
  results results/children/kid results/attempts/wrote results/papers/essay
  move-homework?day=2027-03-12 repeat-homework slips marking marking/wrote deletions missing`;

async function openBusyDesk() {
  const { college, parent } = await openFamily('AB');
  await college.child('long', { firstName: 'Sample'.repeat(12) });
  await college.writingPaper('essay');
  await college.assign('set', 'essay', '2027-03-12');
  await college.write('wrote', { childId: 'kid', paperId: 'essay' }, 'Sample writing.');
  await parent.post('/deletion-requests');
  const page = await openDeskPage(college);
  return { college, page, open: (path) => page.goto(`${college.url}/desk/${path}`) };
}

async function expectSound(page) {
  expect(await axeFaults(page), page.url()).toEqual([]);
  await page.setViewportSize({ width: 320, height: 640 });
  expect(await page.evaluate(() => document.documentElement.scrollWidth), page.url()).toBe(320);
  await page.setViewportSize(LAPTOP.viewport);
}

it('has no serious access fault on any page, and fits a small phone', { timeout: 300_000 }, async () => {
  const { page, open } = await openBusyDesk();
  for (const path of PATHS.split(/\s+/)) {
    await open(path);
    await expectSound(page);
  }
  await press(page, 'Sign out');
  await heading(page, 'Course desk');
  await expectSound(page);
  await open('children');
  await heading(page, 'Course desk');
});

it('shows faults and previews as soundly, and puts the cursor in the first faulty field', async () => {
  const { page, open } = await openBusyDesk();
  const roster = (row) => csvFile('roster.csv', 'Student ID,First name,Year,Class', row, '2,Sample,6,6A');
  await open('roster');
  await fillIn(page, { Roster: roster('kid,Sample,7,6A') });
  await press(page, 'Preview');
  await page.getByText('Year must be').waitFor();
  await expectSound(page);
  await fillIn(page, { Roster: roster('kid,Other,6,6A') });
  await press(page, 'Preview');
  await heading(page, 'Check the roster');
  await expectSound(page);

  await open('add-paper');
  await fillIn(page, { Title: 'Sample paper' });
  await press(page, 'Preview');
  await page.getByText('Subject must be chosen').waitFor();
  await expect.poll(() => page.evaluate(() => document.activeElement.id)).toBe('subject');
  expect(await page.getByLabel('Title').inputValue()).toBe('Sample paper');
  await expectSound(page);
});

it('prints only the slips, black on white, whatever the theme', async () => {
  const { page, open } = await openBusyDesk();
  await open('slips/6a');
  await expectSound(page);
  await press(page, 'Make slips');
  await heading(page, '2 slips for 6A');
  await expectSound(page);
  await page.emulateMedia({ media: 'print', colorScheme: 'dark' });
  const printed = await page.locator('body').innerText();
  expect(printed.match(/#token=/g)).toHaveLength(2);
  expect(printed).not.toMatch(/Sign out|Print|2 slips/);
  expect(
    await page
      .locator('.slip')
      .first()
      .evaluate((slip) => getComputedStyle(slip).color),
  ).toBe('rgb(17, 24, 39)');
});

it('keeps an edit through Cancel, and asks before a reworded question takes its key to earlier attempts', async () => {
  const { college, page, open } = await openBusyDesk();
  await college.sit('sat', { childId: 'kid', paperId: 'trial' }, 'AB');
  const choices = [...'ABCDE'].map((letter) => `Sample choice ${letter}`).join();
  const Questions = csvFile(
    'paper.csv',
    'Question,A,B,C,D,E,Answer',
    `New words,${choices},C`,
    `Sample question 2,${choices},B`,
  );
  await open('papers/trial/edit');
  await fillIn(page, { Title: 'Renamed', Questions });
  await press(page, 'Preview');
  await press(page, 'Cancel');
  await heading(page, 'Edit Paper trial');
  expect(await page.getByLabel('Title').inputValue()).toBe('Renamed');

  await fillIn(page, { Questions });
  await press(page, 'Preview');
  await press(page, 'Save paper');
  await page.getByText('Choose Yes or No.').waitFor();
  await expectSound(page);
  await page.getByLabel('No. It is a different question').check();
  await press(page, 'Save with these answers');
  await follow(page, 'Version 1');
  await follow(page, 'Correct the key');
  await page.getByText('Sample question 1').waitFor();
  await expectSound(page);
});
