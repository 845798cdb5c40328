import { openBoard } from '@tracker/server/testing/board';
import { openClassOfFive, SECRET } from '@tracker/server/testing/classmates';
import { openTrialBoard } from '@tracker/server/testing/trial-board';
import { expect, it } from 'vitest';
import { axeFaults } from './harness/axe';
import { openApp } from './harness/browser';

const RUNNING = { running: true };

const ownRow = (page) => page.getByRole('button', { name: /Your child.*See how this score is made/ });
const pinnedRow = (page) => page.getByRole('button', { name: /Jump to this row/ });
const standing = (page, name) => page.getByRole('heading', { name, exact: true });
const groundOf = (row) => row.evaluate((element) => getComputedStyle(element.firstElementChild).backgroundColor);

it('check 11: a class of five shows only nicknames, with the child’s row highlighted', async () => {
  const { college, parent } = await openClassOfFive(RUNNING);
  const page = await openApp(college, parent, '/', { viewport: { width: 390, height: 1300 } });
  await page.getByRole('tab', { name: 'Leaderboard' }).click();
  await standing(page, 'Equal 2nd of 5').waitFor();

  const classmates = [
    '1st, Calm Koala, 38',
    'Equal 2nd, Bold Bilby, 30',
    '4th, Keen Kelpie, 25',
    '5th, Jolly Gecko, 19',
  ];
  const rows = classmates.map((name) => page.getByRole('group', { name }).last());
  const plain = await Promise.all(rows.map(groundOf));
  expect(new Set(plain).size).toBe(1);
  expect(await groundOf(ownRow(page))).not.toBe(plain[0]);
  expect(await ownRow(page).innerText()).toMatch(/^=2\s+Own Otter\s+Your child\s[^]*30$/);
  expect(await page.content()).not.toMatch(SECRET);
  expect(await axeFaults(page)).toEqual([]);
});

it('keeps no id or name of a classmate on the phone, and reads the saved board offline', async () => {
  const { college, parent } = await openClassOfFive(RUNNING);
  const page = await openApp(college, parent);
  for (const name of ['Homework', 'Progress', 'Leaderboard']) await page.getByRole('tab', { name }).click();
  const stored = () => page.evaluate(() => JSON.stringify([{ ...localStorage }, { ...sessionStorage }]));
  await expect.poll(stored).toContain('Calm Koala');
  expect(await stored()).not.toMatch(SECRET);
  expect(JSON.stringify(await page.context().storageState({ indexedDB: true }))).not.toMatch(SECRET);

  await page.route('**/children/kid/leaderboard*', (route) => route.abort());
  await page.reload();
  await page.getByText(/^Offline – last updated/).waitFor();
  await standing(page, 'Equal 2nd of 5').waitFor();
});

it('pins the child’s row on either side of a long board, and one tap jumps to it', async () => {
  const classmates = Array.from({ length: 80 }, (_, slot) => `Mate-${slot}`);
  const { college, parent, score } = await openBoard(classmates, RUNNING);
  for (const id of classmates.slice(0, 40)) await score(id, 'one', 20);
  await score('kid', 'one', 10);
  const page = await openApp(college, parent, '/leaderboard');
  await standing(page, '41st of 41').waitFor();

  const isMidScreen = async () => {
    const box = (await ownRow(page).count()) > 0 && (await ownRow(page).boundingBox());
    return box && box.y > 200 && box.y < 700;
  };
  const jump = async () => {
    await pinnedRow(page).click();
    await expect.poll(isMidScreen).toBe(true);
    await pinnedRow(page).waitFor({ state: 'detached' });
  };
  expect((await pinnedRow(page).boundingBox()).y).toBeGreaterThan(600);
  await jump();
  await expect
    .poll(async () => {
      await page.mouse.move(195, 400);
      await page.mouse.wheel(0, 1_500);
      return page.getByText('Mate-79', { exact: true }).isVisible();
    })
    .toBe(true);
  await expect.poll(async () => (await pinnedRow(page).boundingBox()).y).toBeLessThan(200);
  await jump();
});

it('leads from a past term’s score to its papers and their reports, and back', async () => {
  const board = await openBoard([], RUNNING);
  const first = await board.score('kid', 'one', 20, '2027-03-01T00:00:00Z');
  await board.score('kid', 'one', 30);
  await board.goTo('2027-05-05T00:00:00Z');
  const page = await openApp(board.college, board.parent, '/leaderboard');
  await page.getByText('Everyone starts level').waitFor();
  expect(await axeFaults(page)).toEqual([]);
  await page.getByRole('button', { name: 'Term: Term 2 2027' }).click();
  await page.getByRole('radio', { name: /Term 1 2027/ }).click();
  await page.getByText('Final', { exact: true }).waitFor();

  await page.getByRole('button', { name: 'How this score is made', exact: true }).click();
  await page.getByRole('heading', { name: '20 marks from 1 paper' }).waitFor();
  expect(await page.getByRole('group', { name: 'Retakes, not counted' }).innerText()).toContain('Paper one');
  await page.getByRole('group', { name: 'Papers counted' }).getByRole('button').click();
  await page.waitForURL(`**/report/${first}`);
  await page.goBack();
  await page.getByRole('button', { name: 'Back' }).click();
  await standing(page, 'Final standings').waitFor();
});

it('shows a classmate’s new mark when the parent comes back to the tab', async () => {
  const { college, parent, score } = await openBoard(['Rival'], RUNNING);
  await score('kid', 'one', 10);
  const page = await openApp(college, parent, '/leaderboard');
  await standing(page, '1st of 1').waitFor();
  await page.getByRole('tab', { name: 'Today' }).click();
  await score('Rival', 'one', 13);
  await page.getByRole('tab', { name: 'Leaderboard' }).click();
  await page.getByText('3 marks to reach 1st').waitFor();
  expect(await standing(page, '2nd of 2').isVisible()).toBe(true);
});

it('leads from a trial’s board to its page and a report, under a class name too long to fit', async () => {
  const { college, parent, trial, sitTrial, score } = await openTrialBoard(['Rival'], RUNNING);
  const longName = 'Saturday Morning Selective Extension, Parramatta';
  await college.course.put('/course/classes/6a', { name: longName, courseId: 'selective' });
  await score('kid', 'one', 10, '2027-03-01T00:00:00Z');
  await sitTrial('kid', [9, 6]);
  await sitTrial('Rival', [10, 10]);
  await trial.release();
  const page = await openApp(college, parent, '/leaderboard', { viewport: { width: 320, height: 900 } });
  await page
    .getByRole('img', { name: /^Rank week by week/ })
    .locator('svg circle')
    .nth(1)
    .waitFor();
  const isCut = (text) =>
    page.getByText(text, { exact: true }).evaluate((label) => label.scrollWidth > label.clientWidth);
  expect([await isCut(longName), await isCut('Term 1 2027')]).toEqual([true, false]);

  await page.getByRole('radio', { name: 'Trials' }).click();
  await standing(page, '2nd of 2').waitFor();
  await page.getByRole('button', { name: 'See the result of each paper' }).click();
  await standing(page, '75%').waitFor();
  await page.getByRole('button', { name: /^Paper maths/ }).click();
  await page.waitForURL('**/report/kid-maths');
});
