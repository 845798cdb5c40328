import { readingSheetCsv } from '@tracker/server/testing/reading-sheet';
import { expect, it } from 'vitest';
import { openApp, openRunningCollege } from './harness/browser';
import { csvFile, fillIn, follow, heading, openDeskPage, press } from './harness/desk';
import { isInSight } from './harness/reading';
import { button, cells } from './harness/sitting';
import { choose, gap, openQuestion, openStudentPage, pickWork, submitPaper } from './harness/student';

const TITLE = 'Sample reading trial';
const SENTENCE = 'Inside every packet, something is alive and waiting.';

it('takes a Reading paper from a spreadsheet to a watched sitting on an iPad, and to the parent’s Question view', async () => {
  const college = await openRunningCollege();
  await college.child('mia', { firstName: 'Mia' });

  const desk = await openDeskPage(college);
  await desk.goto(`${college.url}/desk/add-paper`);
  const Questions = csvFile('reading.csv', readingSheetCsv());
  await fillIn(desk, { Title: TITLE, Subject: 'Reading', Kind: 'Trial test', Questions });
  await press(desk, 'Preview');
  await heading(desk, 'Question 38 · 1 mark');
  expect(await desk.getByText('The ferry left at six').count()).toBe(1);
  await press(desk, 'Save paper');
  await follow(desk, 'Set as a trial');
  await follow(desk, 'Set this paper as ordinary homework instead');
  await desk.getByLabel('Set as ordinary homework').check();
  await fillIn(desk, { 'Due day': '2027-03-12' });
  await press(desk, 'Set homework');
  await desk.getByText('The work is set').waitFor();

  const app = await openApp(college, await college.parent('parent@example.com', 'mia'));
  const ipad = await openStudentPage(college, 'mia', { viewport: { width: 1024, height: 768 } });
  const attemptId = await pickWork(ipad, TITLE);
  await button(app, /Watch live/).click();
  await expect.poll(() => cells(app).count()).toBe(38);
  const untilWatched = (index, state) => button(app, new RegExp(`^Question ${index}: .*${state}`)).waitFor();

  await ipad.locator('.tabs').getByText('The bridge').click();
  const lastLines = ipad.getByText('Planners have a name');
  await lastLines.scrollIntoViewIfNeeded();
  const place = await lastLines.boundingBox();
  await choose(ipad, 'B');
  await press(ipad, 'Next');
  await untilWatched(2, 'current');
  expect(await lastLines.boundingBox()).toEqual(place);
  expect((await ipad.locator('.stem').boundingBox()).x).toBeGreaterThan(place.x + place.width);
  expect(await isInSight(ipad.locator('.stem'))).toBe(true);

  const fill = async (index, words) => {
    await gap(ipad, index).click();
    await untilWatched(index, 'current');
    await ipad.locator('.gap-menu').getByText(words).click();
    await gap(ipad, index).getByText(words).waitFor();
  };
  await openQuestion(ipad, 15);
  await fill(17, 'lent');
  await openQuestion(ipad, 24);
  await fill(23, SENTENCE);
  await untilWatched(17, 'answered');
  await submitPaper(ipad);

  await app.waitForURL(`**/app/report/${attemptId}`);
  await app.getByText('Score 2 of 38').waitFor();
  const frame = app.frameLocator('iframe');
  await button(app, /^Question 17\b/).click();
  await frame.locator('.gap.wrong').first().getByText('lent').waitFor();
  await frame.getByRole('listitem').filter({ hasText: 'borrowed' }).getByText('Correct answer').waitFor();
  await press(app, 'Back');
  await button(app, /^Question 1\b/).click();
  await frame.getByText('Mia’s answer – correct').waitFor();
  await frame.getByText('The ferry left at six').waitFor();
  await frame.locator('.tabs').getByText('The bridge').click();
  await frame.getByText('Planners have a name').waitFor();
});
