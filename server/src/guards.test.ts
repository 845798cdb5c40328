import { expect, it } from 'vitest';
import { client } from './testing/client';
import { openFullCollege } from './testing/full-college';
import { fillPath, storedIds, withRouteTable } from './testing/route-table';

/** Opening a route to anyone means adding it here. */
const PUBLIC = [
  /^GET \/(health|calendar\.ics|openapi\.json|site\.(css|js))?$/,
  /^GET \/(app|sit)(\/|$)/,
  /^(GET|POST) \/(register|confirm|forgot-password|reset-password|unsubscribe)$/,
  /^(GET|POST) \/desk\/(sign-in(\/again)?|forgot-password|password)$/,
  /^POST \/student\/sign-in$/,
  /^GET \/desk\/desk\.(css|js)$/,
  /^POST \/auth\/(register|confirm|resend-confirmation|sign-in|email-link|email-link\/(check|redeem)|refresh|revoke)$/,
];

/** Judged from the address alone, so that a route that declares the wrong caller fails. */
const ownerOf = ({ name, url }) =>
  PUBLIC.some((pattern) => pattern.test(name)) ? 'anyone' : (/^\/(course|student|desk)\b/.exec(url)?.[1] ?? 'parent');

it('refuses every route to all but its own kind of caller', async () => {
  const { college, parent, reminder, routes } = await withRouteTable(openFullCollege);
  const callers = {
    nobody: college.anyone,
    guesser: client(college.url, 'a-made-up-token-of-a-likely-length'),
    parent,
    student: await college.student('kid'),
    course: college.course,
  };
  const ids = storedIds(reminder);
  const guarded = routes.filter((route) => ownerOf(route) !== 'anyone');
  expect(guarded.length).toBeGreaterThan(30);

  const leftOpen = [];
  for (const route of guarded) {
    for (const [kind, caller] of Object.entries(callers)) {
      if (kind === ownerOf(route)) continue;
      const path = fillPath(route.url, (word) => ids[word] ?? 'any');
      const { status, headers } = await caller.send(route.method, path, route.method === 'GET' ? undefined : {});
      const isRefused = status === 401 || headers.get('location')?.startsWith('/desk/sign-in');
      if (!isRefused) leftOpen.push(`${route.name} as ${kind}: ${status}`);
    }
  }
  expect(leftOpen).toEqual([]);
});

it('answers another family, or another student, exactly as if the record were missing', async () => {
  const { college, reminder, routes } = await withRouteTable(openFullCollege);
  await college.child('classmate');
  const strangers = {
    parent: await college.parent('other@example.com', 'classmate'),
    student: await college.student('classmate'),
  };
  const ids = storedIds(reminder);
  const body = { text: 'Hello', events: [{ seq: 1, at: '2027-03-10T05:00:00Z', type: 'submit' }] };
  const named = routes.filter((route) => route.url.includes(':') && ownerOf(route) in strangers);
  expect(named.length).toBeGreaterThan(8);

  for (const route of named) {
    const ask = async (idAfter, attempt) => {
      const path = `${fillPath(route.url, idAfter)}?attempt=${attempt}`;
      const { status, text } = await strangers[ownerOf(route)].send(
        route.method,
        path,
        route.method === 'GET' ? undefined : body,
      );
      return { route: route.name, status, text };
    };
    const theirs = await ask((word) => ids[word] ?? expect.fail(`No stored id is known for ${route.name}`), 'done');
    expect(theirs).toEqual({ ...(await ask(() => 'missing', 'missing')), status: 404 });
  }
});

it('publishes each call with its caller and schemas', async () => {
  const { college } = await openFullCollege();
  const { paths } = await college.anyone.get('/openapi.json');
  const events = paths['/course/attempts/{id}/events'].post;
  expect(events.security).toEqual([{ course: [] }]);
  expect(events.requestBody.content['application/json'].schema.properties.events.items.required).toEqual([
    'seq',
    'at',
    'type',
  ]);
  expect(
    paths['/attempts/{id}/live'].get.responses[200].content['application/json'].schema.anyOf[0].required,
  ).toContain('pace');
});
