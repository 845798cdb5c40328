import { HOUR, MINUTE } from '@tracker/core/rules/time';
import { expect, it } from 'vitest';
import { openApp } from '../harness/browser';
import { cutOffApi, openMiasClass, outline, row, storedOnPhone } from '../harness/homework';

const SUNDAYS = [
  { sunday: '2027-04-04', monday: '2027-04-05', midnight: '2027-04-04T14:00:00Z', names: ['Sun 4 Apr', 'Mon 5 Apr'] },
  { sunday: '2027-10-03', monday: '2027-10-04', midnight: '2027-10-03T13:00:00Z', names: ['Sun 3 Oct', 'Mon 4 Oct'] },
];
const cases = ['Australia/Perth', 'America/Los_Angeles'].flatMap((timezoneId) =>
  SUNDAYS.map((clockChange) => ({ timezoneId, ...clockChange })),
);

it.each(cases)(
  'keeps Sydney’s days in $timezoneId, offline through the clock change of $sunday',
  async ({ timezoneId, sunday, monday, midnight, names: [sundayName, mondayName] }) => {
    const saturday = Date.parse(midnight) - 30 * HOUR;
    const { college, parent } = await openMiasClass({ at: new Date(saturday).toISOString() });
    await college.assign('sunday', 'fractions', sunday);
    await college.assign('monday', 'poems', monday, { opensAt: midnight });
    const page = await openApp(college, parent, '/homework', { timezoneId });
    await row(page, 'Poems').getByText('Opens Monday').waitFor();
    await page.getByRole('heading', { name: `Tomorrow · ${sundayName}` }).waitFor();
    await expect.poll(storedOnPhone(page)).toContain('Fractions');

    await cutOffApi(page);
    // The phone's clock is moved by as much as the server's would have to be.
    const moveTo = (instant) => page.clock.setFixedTime(instant - college.clock() + Date.now());
    const [fractions, poems] = ['Fractions (New work)', 'Poems (New work)'];

    await moveTo(Date.parse(midnight) - MINUTE);
    await page.reload();
    await expect.poll(outline(page)).toEqual([`Today · ${sundayName}`, fractions, `Tomorrow · ${mondayName}`, poems]);
    await row(page, 'Fractions').getByText('To do').waitFor();
    await row(page, 'Poems').getByText('Opens tomorrow').waitFor();
    await page.getByRole('tab', { name: 'Homework, 1 to do' }).waitFor();

    await moveTo(Date.parse(midnight) + MINUTE);
    await expect.poll(outline(page)).toEqual([`Overdue · ${sundayName}`, fractions, `Today · ${mondayName}`, poems]);
    await row(page, 'Fractions').getByText('Overdue').waitFor();
    expect(await row(page, 'Poems').innerText()).not.toContain('Opens');
    await page.getByRole('tab', { name: 'Homework, 2 to do' }).waitFor();
  },
);
