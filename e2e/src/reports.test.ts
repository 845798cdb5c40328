import { choiceQuestions } from '@tracker/server/testing/college';
import { uploadImage } from '@tracker/server/testing/images';
import { expect, it } from 'vitest';
import { axeFaults } from './harness/axe';
import { openApp, openRunningCollege } from './harness/browser';

const trial = { childId: 'kid', paperId: 'trial' };
const button = (page, name) => page.getByRole('button', { name });
const frameOf = (page) => page.frameLocator('iframe');
const cacheOf = (page) => page.evaluate(() => localStorage.getItem('tracker.offlineCache') ?? '');

/** Mia's marked paper of six questions, with the fifth wrong and an image in the first. */
async function openReport(path = '/report/sat') {
  const college = await openRunningCollege();
  await college.child('kid', { firstName: 'Mia' });
  await uploadImage(college, 'dot');
  const [first, ...rest] = choiceQuestions('ABCDEA');
  const stemMd = '![A sample dot](dot) \\(\\frac{1}{2}\\)\n\nA | B\n-|-\n1 | 2';
  await college.paper('trial', '', { questions: [{ ...first, stemMd }, ...rest] });
  await college.sit('sat', trial, 'ABCDBA');
  const parent = await college.parent('parent@example.com', 'kid');
  return { college, page: await openApp(college, parent, path) };
}

it('check 7: question 5 shows its stem, every choice, the wrong pick, the key and the explanation', async () => {
  const { page } = await openReport('/');
  await button(page, /Paper trial.*83\.3%/).click();
  await button(page, /Question 5.*Wrong.*0:10/).click();
  const frame = frameOf(page);
  await frame.getByText('Sample question 5').waitFor();
  await frame.getByText('Sample explanation 5').waitFor();
  expect(await frame.getByRole('listitem').allTextContents()).toEqual([
    'ASample choice A',
    'BSample choice BMia’s answer – wrong',
    'CSample choice C',
    'DSample choice D',
    'ESample choice ECorrect answer',
  ]);

  await button(page, 'Next').click();
  await frame.getByText('Sample question 6').waitFor();
  expect(await button(page, 'Next').isDisabled()).toBe(true);
  await page.reload();
  await button(page, 'Previous').click();
  await frame.getByText('Sample question 5').waitFor();
});

it('zooms an image from a frame that allows no script, with no serious access fault once zoomed', async () => {
  const { page } = await openReport();
  await button(page, /Question 1/).click();
  await frameOf(page).locator('mfrac').waitFor();
  expect(await page.locator('iframe').getAttribute('sandbox')).toBe('allow-same-origin');

  await page.reload();
  await frameOf(page).getByRole('link', { name: 'Zoom in on A sample dot' }).click();
  const image = page.getByRole('dialog').locator('img');
  const { width } = await image.boundingBox();
  await button(page, 'Zoom in').click();
  await expect.poll(async () => (await image.boundingBox()).width).toBeGreaterThan(2 * width);
  expect(await axeFaults(page)).toEqual([]);
});

it('reads the questions of an opened report after a restart with no server, until a retake is seen', async () => {
  const { college, page } = await openReport();
  await expect.poll(() => cacheOf(page)).toContain('Sample explanation 6');
  const isApi = (url) => !url.pathname.startsWith('/app');
  await page.route(isApi, (route) => route.abort());
  await page.reload();
  await button(page, /Question 2/).click();
  await frameOf(page).getByText('Sample explanation 2').waitFor();
  await page
    .getByText(/^Offline – last updated/)
    .last()
    .waitFor();

  await college.begin('again', trial);
  await page.unroute(isApi);
  await page.getByText('Hidden during a retake').waitFor();
  await expect.poll(() => cacheOf(page)).not.toContain('Sample explanation');

  await college.record('again', { type: 'submit' });
  await frameOf(page).getByText('Sample explanation 2').waitFor();
});

it('follows a corrected key, and never shows the old one offline where the child was wrong either way', async () => {
  const { college, page } = await openReport();
  await expect.poll(() => cacheOf(page)).toContain('Sample explanation 6');
  await college.paper('trial', 'BBCDCA');
  await page.getByText('66.7%').waitFor();
  await expect.poll(() => cacheOf(page)).not.toContain('"correctKey":"E"');
  await expect.poll(() => cacheOf(page)).toContain('Sample explanation 5');

  await page.context().setOffline(true);
  await button(page, /Question 5/).click();
  await frameOf(page).getByRole('listitem').filter({ hasText: 'Sample choice CCorrect answer' }).waitFor();
});

it('shows a way home from a link to a missing report or question', async () => {
  const { college, page } = await openReport();
  for (const path of ['report/none', 'question/trial.9?attempt=sat', 'question/trial.1']) {
    await page.goto(`${college.url}/app/${path}`);
    await button(page, 'Go to Today').click();
    await page.getByText('Latest reports').waitFor();
  }
});
