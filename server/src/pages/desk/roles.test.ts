import { expect, it } from 'vitest';
import { crawl, openDesk, openMarkerDesk, openTutorDesk } from '../../testing/desk';
import { openFullCollege } from '../../testing/full-college';
import { fillPath, withRouteTable } from '../../testing/route-table';
import { dumpTables } from '../../testing/tables';
import { setTrial } from '../../testing/trials';

// Judged from the address alone, so opening a route to a role means adding it here. Any other is the office's.
const PUBLIC = /^\/desk\/(sign-in|forgot-password|password)\b/;
const EVERY_ROLE = /^\/desk\/(desk\.(css|js)|\*|sign-out|images\/:id|mark-next|marking\b.*)$/;
const TUTORS_TOO = [
  /^\/desk\/((set|move|repeat)-homework$|homework\b|results\b)/,
  /^\/desk\/trials($|\/:id$|\/:id\/(codes|children)\b)/,
];
const MAY_USE = {
  marker: ({ url }) => EVERY_ROLE.test(url),
  tutor: ({ url }) => [EVERY_ROLE, ...TUTORS_TOO].some((pattern) => pattern.test(url)),
};

/** Class 6a's records, by the word before them in an address. */
const IDS = {
  classes: '6a',
  children: 'kid',
  papers: 'trial',
  versions: '1',
  homework: 'set',
  attempts: 'done',
  marking: 'waiting',
  trials: 'sat',
};
const NAMES = /Wilhelmina|Hidden Class|Hidden Trial|private story/;

/** Class 6a has something of every kind, and 6b has a child and homework. */
async function openTwoClasses() {
  const { college, routes } = await withRouteTable(openFullCollege);
  await college.course.put('/course/classes/6a', { name: 'Hidden Class', courseId: 'selective' });
  await college.course.put('/course/classes/6b', { name: '6B', courseId: 'selective' });
  await college.child('kid', { firstName: 'Wilhelmina' });
  await college.child('other', { classIds: ['6b'] });
  await college.write('waiting', { childId: 'kid', paperId: 'writing' }, 'A private story');
  for (const id of ['exam', 'work']) await college.paper(id, 'AB', { kind: id === 'exam' ? 'trial' : 'homework' });
  await college.assign('theirs', 'work', '2027-03-15');
  await college.assign('ours', 'work', '2027-03-15', { classId: '6b' });
  await setTrial(college, ['exam'], { title: 'Hidden Trial' });
  return { college, routes: routes.filter(({ url }) => url.startsWith('/desk') && !PUBLIC.test(url)) };
}

const ask = (desk, { method }, path, fields = {}) =>
  method === 'GET' ? desk.get(`${path}?${new URLSearchParams(fields)}`) : desk.post(path, fields);

it('opens each route of the desk to its roles, and to no other', async () => {
  const { college, routes } = await openTwoClasses();
  const desks = { tutor: await openTutorDesk(college, '6a'), marker: await openMarkerDesk(college) };
  const asked = routes.filter(({ url }) => !['/desk', '/desk/sign-out'].includes(url));
  expect(asked.length).toBeGreaterThan(80);

  const wrong = [];
  for (const [role, desk] of Object.entries(desks)) {
    for (const route of asked) {
      const path = fillPath(route.url, () => 'missing');
      const { status } = await ask(desk, route, path);
      if ((status !== 403) !== MAY_USE[role](route)) wrong.push(`${route.name} as ${role}: ${status}`);
    }
  }
  expect(wrong).toEqual([]);
});

it("answers a tutor about another tutor's class exactly as if it were missing, and changes nothing", async () => {
  const { college, routes } = await openTwoClasses();
  const [own, stranger] = [await openTutorDesk(college, '6a'), await openTutorDesk(college, '6b')];
  const tried = routes.filter((route) => MAY_USE.tutor(route) && !/sign-out|images|\*/.test(route.url));
  const records = async () => ({ ...(await dumpTables(college.server.services.store.db)), mails: [] });
  const before = await records();
  const inForm = { class: '6a', classId: '6a', child: 'kid', paperId: 'work', type: 'new', dueDate: '2027-03-23' };
  const fields = { ...inForm, day: '2027-03-15', week: '2027-03-15', show: 'marked', minutes: '5' };

  for (const route of tried) {
    const path = fillPath(route.url, (word) => IDS[word] ?? expect.fail(`No stored id is known for ${route.name}`));
    const pages = [await ask(stranger, route, path), await ask(stranger, route, path, fields)];
    for (const { text } of pages) expect(text, route.name).not.toMatch(NAMES);
    if (!route.url.includes(':')) continue;
    const withoutIds = ({ status, text }) => ({ status, text: text.replace(/"[^"]*"/g, '""') });
    const missing = await ask(
      stranger,
      route,
      fillPath(route.url, () => 'missing'),
    );
    expect(withoutIds(pages[0]), route.name).toEqual({ ...withoutIds(missing), status: 404 });
  }
  expect(await records()).toEqual(before);

  // The same ids are real to the class's own tutor. A trial's attempts are not among them.
  for (const { url } of tried.filter((route) => route.method === 'GET' && !route.url.includes(':attemptId')))
    expect((await own.get(fillPath(url, (word) => IDS[word]))).status, url).not.toBe(404);
});

it('leads each role only to pages that it may open, and shows a marker no name', async () => {
  const { college } = await openTwoClasses();
  const sectionsOf = ({ markup }) =>
    [...markup.matchAll(/aria-current="(?:page|false)">(\w+)/g)].map(([, name]) => name);
  const walk = async (desk) => {
    const pages = await crawl(desk, (await desk.get('/desk')).location);
    pages.delete('/desk');
    expect([...pages].filter(([, { status }]) => ![200, 409].includes(status)).map(([path]) => path)).toEqual([]);
    return {
      sections: sectionsOf(pages.get('/desk/marking')),
      text: [...pages.values()].map(({ text }) => text).join(),
    };
  };

  const marker = await walk(await openMarkerDesk(college));
  expect(marker).toEqual({ sections: ['Marking'], text: expect.stringContaining('A private story') });
  expect(marker.text).not.toMatch(/Wilhelmina|\bkid\b/);
  const tutor = await walk(await openTutorDesk(college, '6a'));
  expect(tutor.sections.sort()).toEqual(['Homework', 'Marking', 'Results', 'Trials']);
  expect(tutor.text).toContain('Wilhelmina');
  for (const classIds of [['6b'], []])
    expect((await walk(await openTutorDesk(college, ...classIds))).text).not.toMatch(NAMES);
  expect(sectionsOf(await (await openDesk(college)).get('/desk/marking'))).toContain('Staff');
});
