import { choiceQuestions } from '@tracker/server/testing/college';
import { uploadImage } from '@tracker/server/testing/images';
import { expect, it } from 'vitest';
import { axeFaults } from '../harness/axe';
import { untilInstalled, WITH_WORKERS } from '../harness/offline';
import { isInSight, SHORT_READING } from '../harness/reading';
import { gap, openQuestion, pickWork, submitPaper, untilSaved } from '../harness/student';
import { heading, openClassroom } from './set-up';

async function openReading(width, height) {
  const room = await openClassroom({ viewport: { width, height } });
  await room.college.paper('trial', '', SHORT_READING);
  return { ...room, id: await pickWork(room.page, 'Paper trial') };
}
const next = (page) => page.getByRole('button', { name: 'Next' }).click();
const scrollOf = (page) => page.locator('.passage:visible').evaluate(({ scrollTop }) => scrollTop);

it('changes no answer at an arrow key, and fills gaps by keyboard', async () => {
  const { page, id, events, picks } = await openReading(1024, 768);
  const type = async (...keys) => {
    for (const key of keys) await page.keyboard.press(key);
  };
  await page.getByText('Sample choice B').click();
  await type('ArrowDown', 'ArrowDown', 'ArrowRight');
  expect(await scrollOf(page)).toBe(80);
  await page.getByText('Extract B').click();
  await type('ArrowDown');
  expect(await scrollOf(page)).toBe(40);
  await type('ArrowLeft');
  expect(await scrollOf(page)).toBe(80);

  await openQuestion(page, 3);
  await gap(page, 3).focus();
  await type('Enter', 'ArrowDown', 'ArrowDown', 'Space');
  await page.locator('.gap-menu').waitFor({ state: 'detached' });
  await type('ArrowDown', 'Tab');
  await heading(page, 'Question 4 of 4');
  await type('Space', 'ArrowDown', 'Escape', 'ArrowUp');
  expect(await gap(page, 3).getAttribute('aria-label')).toBe('Gap 3: C, Sample choice C');

  await openQuestion(page, 2);
  expect(await scrollOf(page)).toBe(80);
  await page.getByRole('button', { name: 'Questions' }).click();
  await page.getByRole('button', { name: 'Submit paper' }).click();
  await type('Tab', 'Tab', 'Enter');
  expect(await page.locator(':focus').innerText()).toBe('Questions');
  await submitPaper(page);
  expect(await picks(id)).toEqual(['B', null, 'C', null]);
  expect((await events(id)).filter((event) => event.type === 'answer')).toHaveLength(2);
});

it.each([
  ['a small phone', 320, 568],
  ['a phone on its side', 844, 390],
])('keeps the question and its gap in sight on %s, and passes the access checks', async (_name, width, height) => {
  const { page } = await openReading(width, height);
  expect(await axeFaults(page)).toEqual([]);
  for (let index = 2; index <= 4; index += 1) {
    await next(page);
    expect(await isInSight(page.locator('.stem'))).toBe(true);
  }
  expect(await isInSight(gap(page, 4))).toBe(true);
  await gap(page, 4).click();
  expect(await axeFaults(page)).toEqual([]);
  await page.getByRole('button', { name: 'Questions' }).click();
  expect(await axeFaults(page)).toEqual([]);
});

it('fetches each image once with the token, the shown one first, and keeps them and the maths font offline', async () => {
  const { college, page } = await openClassroom(WITH_WORKERS);
  const questions = choiceQuestions('AAAAA');
  for (const [slot, question] of questions.entries()) {
    await uploadImage(college, `figure${slot + 1}`);
    question.stemMd = `\\(\\sqrt2\\) ![Figure](figure${slot + 1}) ![Again](figure${slot + 1})`;
  }
  await college.paper('trial', '', { questions });
  await college.begin('sat', { childId: 'kid', paperId: 'trial', assignmentId: 'trial' });
  await college.record('sat', { type: 'question_view', questionIndex: 5 });
  await untilInstalled(page);
  await page.reload();

  const asked = [];
  await page.context().route('**/student/images/*', (route) => {
    const request = route.request();
    asked.push(request.headers().authorization && /figure(\d)/.exec(request.url())[1]);
    return asked.length === 2 ? route.abort() : route.continue();
  });
  const drawn = () => page.locator('.stem img').evaluateAll((all) => all.map(({ naturalWidth }) => naturalWidth));
  await pickWork(page, 'Paper trial');
  await openQuestion(page, 1);
  await expect.poll(drawn).toEqual([1, 1]);
  await untilSaved(page);
  expect(asked.join('')).toBe('512341');

  await page.context().unrouteAll();
  await page.context().setOffline(true);
  await page.reload();
  await openQuestion(page, 3);
  await expect.poll(drawn).toEqual([1, 1]);
  expect(await page.evaluate(async () => (await document.fonts.load('1em Maths')).length)).toBe(1);
});
