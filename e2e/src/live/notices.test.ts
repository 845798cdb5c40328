import { SECOND } from '@tracker/core/rules/time';
import { expect, it } from 'vitest';
import { openApp, openPage, signIn } from '../harness/browser';
import { beginSitting, button, MIA, openMiasFamily } from '../harness/sitting';

it('mails a start only when no app is open, with a link that opens Live after sign-in', async () => {
  const { college, parent } = await openMiasFamily();
  await parent.put('/prefs', { byEmail: true });
  const open = await openApp(college, parent);
  await Promise.all([open.waitForRequest(/notifications\?after=[1-9].*visible=true/), college.begin('watched', MIA)]);
  await open.getByText('Mia has started a paper').waitFor();
  await open.close();

  const { text } = await college.nextMail(parent.email, async () => {
    await beginSitting(college, 2);
    college.clock.advance(10 * SECOND);
  });
  const page = await openPage();
  await page.goto(/\S+\/app\/live\/\S+/.exec(text)[0]);
  await signIn(page, parent.email);
  await button(page, /^Question 3: .*current/).waitFor();
  expect(page.url()).toMatch(/\/app\/live\/sitting$/);
});

it.each([
  ['/live/sitting', 'Back'],
  ['/tour', 'Skip'],
])('shows a notice on %s clear of its %s button', async (path, name) => {
  const { college, parent } = await openMiasFamily();
  await beginSitting(college);
  const page = await openApp(college, parent, path);
  await button(page, name).waitFor();
  const notice = await page.getByRole('alert').boundingBox();
  expect((await button(page, name).boundingBox()).y).toBeGreaterThanOrEqual(notice.y + notice.height);
});
