import { expect, it } from 'vitest';
import { openApp } from './harness/browser';
import { button, MIA, openMiasFamily } from './harness/sitting';

it('shows one plain page, with a way home, for a link that is missing, mangled or another family’s', async () => {
  const { college, parent } = await openMiasFamily(4);
  await college.sit('mias', MIA, 'AAAA');
  const [question] = (await parent.get('/attempts/mias/report')).questions;
  const page = await openApp(college, await college.parent('stranger@example.com'));

  const foreign = ['/report/mias', '/live/mias', `/question/${question.id}?attempt=mias`];
  for (const path of [...foreign, '/report/none', '/report/a%20b', '/question/none', '/no/such/page']) {
    await page.goto(`${college.url}/app${path}`);
    await page.getByRole('heading', { name: 'We couldn’t find that' }).waitFor();
    expect(await page.locator('body').innerText()).not.toContain('Sample');
    await button(page, 'Go to Today').click();
    await page.getByRole('tab', { name: 'Today', selected: true }).waitFor();
  }
});
