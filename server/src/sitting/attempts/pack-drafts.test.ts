import { iso, MINUTE, SECOND } from '@tracker/core/rules/time';
import { expect, it } from 'vitest';
import { openFamily } from '../../testing/college';
import { rowsOf } from '../../testing/desk';
import { setTrial } from '../../testing/trials';
import { countLateAnswers } from '../trials/tutor-actions';
import { packDrafts } from './pack-drafts';

const textAt = (seq) => Array.from({ length: seq }, (_, word) => `wörd${word}`).join(' ');

async function openEssay(count, { isTrial = false } = {}) {
  const { college, parent } = await openFamily();
  await college.writingPaper('essay');
  const trial = isTrial && (await setTrial(college, ['essay']));
  const start = college.clock();
  await college.begin('sat', trial ? trial.attempt('kid', 'essay') : { childId: 'kid', paperId: 'essay' });
  const event = (seq, fields) => ({ seq, at: iso(start + seq * SECOND), ...fields });
  const draft = (seq) => event(seq, { type: 'answer', questionIndex: 1, writtenText: textAt(seq) });
  const send = (...events) => college.course.send('POST', '/course/attempts/sat/events', { events });
  const drafts = Array.from({ length: count }, (_, slot) => draft(slot + 1));
  college.clock.advance(10 * MINUTE);
  return {
    ...{ college, trial, drafts, draft, send, submit: (seq) => event(seq, { type: 'submit' }) },
    script: async () =>
      (await (await college.signIn(parent.email)).get('/attempts/sat/report')).questions[0].writtenText,
    async looseAfterSweep() {
      await college.server.sweep();
      return (await rowsOf(college, 'events')).filter(({ writtenText }) => writtenText).length;
    },
  };
}

it('packs a handed-in essay small, and every draft is still known', async () => {
  const { college, drafts, send, submit, script, looseAfterSweep } = await openEssay(450);
  await send(...drafts);
  expect(await looseAfterSweep()).toBe(450);
  await send(submit(451));
  const student = await college.student('kid');
  const before = await student.get('/student/attempts/sat');

  await Promise.all([packDrafts(college.server.services), packDrafts(college.server.services)]);
  expect(await looseAfterSweep()).toBe(1);
  const packs = await rowsOf(college, 'packedDrafts');
  expect(packs.reduce((sum, { events, texts }) => sum + events.length + texts.length, 0)).toBeLessThan(15_000);
  expect(await rowsOf(college, 'draftsToPack')).toEqual([]);

  expect(await student.get('/student/attempts/sat')).toEqual(before);
  expect(await script()).toBe(textAt(450));
  expect((await send(...drafts)).status).toBe(200);
  expect(await rowsOf(college, 'attempts')).toMatchObject([{ eventCount: 451 }]);
  expect((await send({ ...drafts[300], writtenText: `${textAt(301)}.` })).status).toBe(409);
});

it('brings back a packed draft when an earlier submit arrives and makes it the standing one', async () => {
  const { drafts, send, submit, script, looseAfterSweep } = await openEssay(9);
  await send(...drafts.filter(({ seq }) => seq !== 5), submit(10));
  expect(await looseAfterSweep()).toBe(1);
  await send(submit(5));
  expect(await script()).toBe(textAt(4));
});

it("leaves a trial's drafts until its release, and still counts one that arrives after it", async () => {
  const { college, trial, drafts, draft, send, script, looseAfterSweep } = await openEssay(5, { isTrial: true });
  await send(...drafts);
  college.clock.advance(21 * MINUTE);
  await college.server.sweep();
  expect(await looseAfterSweep()).toBe(5);
  await trial.release();
  expect(await looseAfterSweep()).toBe(1);

  await send(draft(6));
  await college.server.sweep();
  expect(await script()).toBe(textAt(5));
  await trial.asTutor(countLateAnswers, 'kid', 'sat');
  expect(await script()).toBe(textAt(6));
});
