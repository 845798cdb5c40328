import { COURSE_KEY } from '@tracker/server/testing/server';
import { openPage } from './browser';

export const LAPTOP = { viewport: { width: 1280, height: 800 } };

export const press = (page, name) => page.getByRole('button', { name, exact: true }).click();
export const follow = (page, name) => page.getByRole('link', { name, exact: true }).first().click();
export const heading = (page, name) => page.getByRole('heading', { name, exact: true }).waitFor();

export const csvFile = (name, ...lines) => ({ name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) });

export async function openDeskPage({ url }, options = LAPTOP) {
  const page = await openPage(options);
  await page.goto(`${url}/desk`);
  await page.getByLabel('Course key').fill(COURSE_KEY);
  await press(page, 'Sign in');
  await page.getByRole('navigation').waitFor();
  return page;
}

/** Fills in a form by its labels: text is typed, a list's option is chosen, and files are attached. */
export async function fillIn(page, fields) {
  for (const [label, value] of Object.entries(fields)) {
    const control = page.getByLabel(label, { exact: true });
    if (typeof value !== 'string') await control.setInputFiles(value);
    else if (await control.evaluate(({ tagName }) => tagName === 'SELECT'))
      await control.selectOption({ label: value });
    else await control.fill(value);
  }
}
