import { choiceQuestions } from '@tracker/server/testing/college';
import { uploadImage } from '@tracker/server/testing/images';
import { setTrial } from '@tracker/server/testing/trials';
import { expect, it } from 'vitest';
import { pickWork } from '../harness/student';
import { openClassroom } from './set-up';

it('fetches a trial’s image as soon as the child turns to it, however long the others wait', async () => {
  const { college, page } = await openClassroom();
  for (const id of ['figure-0', 'figure-1', 'figure-2']) await uploadImage(college, id);
  const questions = choiceQuestions('ABC').map((each, slot) => ({ ...each, stemMd: `![Dot ${slot}](figure-${slot})` }));
  await college.paper('dots', '', { questions });
  await setTrial(college, ['dots']);
  await page.addInitScript(() => (Math.random = () => 9));
  await page.reload();
  const fetched = [];
  page.on('request', (request) => fetched.push(...(request.url().match(/figure-\d/) ?? [])));

  await pickWork(page, 'Paper dots');
  await page.getByAltText('Dot 0').waitFor();
  await page.getByRole('button', { name: 'Next' }).click();
  await page.getByAltText('Dot 1').waitFor();
  expect(fetched).toEqual(['figure-0', 'figure-1']);
});
