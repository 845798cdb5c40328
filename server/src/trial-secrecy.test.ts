import { DAY, iso, MINUTE, SECOND } from '@tracker/core/rules/time';
import { expect, it } from 'vitest';
import { choiceQuestions, openCollege, WRITING_TASK } from './testing/college';
import { fillPath, withRouteTable } from './testing/route-table';
import { pick, setTrial, SUBMIT } from './testing/trials';

const ATTEMPTS = ['earlier', 'unfinished', 'choices', 'essay', 'unnamed'];
const QUERIES = ['', 'trial=sat', 'subject=maths', 'term=t1'];

/** Everything that a family is sent about a finished, unreleased trial, by every route that it can read. */
async function overhear({ key, explanationMd, score, feedbackMd }) {
  const { college, routes } = await withRouteTable(async () => ({ college: await openCollege() }));
  await college.child('kid', { nickname: 'Brave Owl' });
  const questions = choiceQuestions(key).map((question) => ({ ...question, explanationMd, topic: 'Sample topic' }));
  await college.paper('choices', '', { questions });
  await college.writingPaper('essay', { questions: [{ ...WRITING_TASK, explanationMd }] });
  const own = { childId: 'kid', paperId: 'choices' };
  // Both keys give this one mark, from different questions.
  await college.sit('earlier', own, 'AC--', college.clock() - DAY);
  await college.begin('unfinished', own, college.clock() - DAY);
  const parent = await college.parent('parent@example.com', 'kid');
  await parent.put('/prefs', {
    paperStarted: true,
    stalled: true,
    challengeDeadline: true,
    challengeReport: true,
    byEmail: true,
  });
  const student = await college.student('kid');
  const trial = await setTrial(college, ['choices', 'essay'], { releaseAt: iso(college.clock() + DAY) });

  await college.begin('choices', trial.attempt('kid', 'choices'));
  await college.record('choices', pick(1, 'A'), pick(2, 'B'), pick(3, 'C'), SUBMIT);
  college.clock.advance(2 * MINUTE);
  await college.write('essay', trial.attempt('kid', 'essay'), 'Sample words');
  await college.mark('essay', score, feedbackMd);
  await college.sit('unnamed', own, 'ABCD');
  college.clock.advance(11 * SECOND);
  await college.server.sweep();
  const { url } = await parent.post('/me/calendar');

  async function listen() {
    const heard = { calendar: await (await fetch(url)).text(), mail: college.mailTo(parent.email).length };
    for (const route of routes.filter(
      ({ method, url: path }) => method === 'GET' && !/^\/(course|desk|app|sit|openapi)/.test(path),
    )) {
      const caller = route.url.startsWith('/student') ? student : parent;
      for (const attempt of /attempts|questions/.test(route.url) ? ATTEMPTS : ['']) {
        const ids = { children: 'kid', attempts: attempt, questions: `${attempt === 'essay' ? 'essay' : 'choices'}.1` };
        for (const query of route.url.startsWith('/children/') ? QUERIES : [`attempt=${attempt}`]) {
          const path = `${fillPath(route.url, (word) => ids[word] ?? 'any')}?${query}`;
          const { status, headers, text } = await caller.send('GET', path);
          if (headers.get('content-type')?.includes('json')) heard[path] = `${status} ${text}`;
        }
      }
    }
    // Ids, and the family poll's stamps, are random in any college.
    heard['/notifications?attempt='] = JSON.stringify((await parent.get('/notifications')).notifications);
    return JSON.stringify(heard, undefined, 1).replace(/[\da-f-]{36}|UID:[\w-]+/g, '');
  }
  return { sealed: await listen(), released: await trial.release().then(listen) };
}

it("tells a family nothing that depends on an unreleased trial's key, explanations or marks", async () => {
  const one = await overhear({ key: 'ABCD', explanationMd: 'First secret', score: 17, feedbackMd: 'First secret' });
  const other = await overhear({ key: 'ECAB', explanationMd: 'Other secret', score: 4, feedbackMd: 'Other secret' });
  expect(one.sealed.split('\n')).toEqual(other.sealed.split('\n'));
  expect(one.sealed).not.toContain('secret');
  expect(one.sealed.match(/409 [^\n]*sealed/g)).toHaveLength(ATTEMPTS.length + 1);
  expect(one.released).toContain('First secret');
  expect(one.released.split('\n').length).toBeGreaterThan(50);
});
