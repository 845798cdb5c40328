import { openRunningCollege } from './browser';

export const miaOn = (assignmentId, paperId) => ({ childId: 'mia', paperId, assignmentId });

/** Mia, her parent, and three five-question papers to set: `fractions`, `poems` and `puzzles`. */
export async function openMiasClass(options?) {
  const college = await openRunningCollege(options);
  await college.child('mia', { firstName: 'Mia' });
  for (const [id, title, subject] of [
    ['fractions', 'Fractions', 'maths'],
    ['poems', 'Poems', 'reading'],
    ['puzzles', 'Puzzles', 'thinking'],
  ]) {
    await college.paper(id, 'AAAAA', { title, subject, kind: 'homework', allowedSeconds: 1200 });
  }
  return { college, parent: await college.parent('parent@example.com', 'mia') };
}

export const row = (page, title) => page.getByTestId('task').filter({ hasText: title });

/** The list from top to bottom: each head's title or child's name, and each row's title and chip. Recycling shuffles the DOM's order. */
export const outline = (page) => () =>
  page.locator('[data-testid=head], [data-testid=child-head], [data-testid=task]').evaluateAll((cells) =>
    cells
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((cell) => {
        const title = cell.innerText.split('\n').find((line) => /[A-Z]./.test(line));
        const chip = /New work|Revision/.exec(cell.innerText);
        return chip ? `${title} (${chip})` : title;
      }),
  );

export const storedOnPhone = (page) => () => page.evaluate(() => JSON.stringify({ ...localStorage }));

/** From now on the page's own files load but the API is out of reach, as for an installed app with no signal. */
export const cutOffApi = (page) =>
  page.route(
    (url) => !url.pathname.startsWith('/app'),
    (route) => route.abort('internetdisconnected'),
  );
