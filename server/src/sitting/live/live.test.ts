import { liveReply } from '@tracker/core/contract/live';
import { MINUTE } from '@tracker/core/rules/time';
import { expect, it, vi } from 'vitest';
import { answerEvents, openFamily } from '../../testing/college';
import { holdSecondsAmong, WHOLE_EVERY } from './routes';

it('shows 10 answered at 16 minutes as behind, and holds no pick, key or score', async () => {
  const { college, parent, trial } = await openFamily('E'.repeat(30));
  const start = college.clock() - 16 * MINUTE;
  await college.begin('sat', trial, start);
  await college.record('sat', ...answerEvents(start, 'DDDDDDDDDD-', 95));
  const { body, text } = await parent.send('GET', '/attempts/sat/live');
  expect(body).toMatchObject({
    pace: 'behind',
    answered: 10,
    expectedSeconds: 800,
    elapsedSeconds: 960,
    currentIndex: 11,
  });
  expect(body.questions).toHaveLength(30);
  expect(liveReply.parse(body)).toEqual(body);
  expect(text).not.toMatch(/"[DE]"|key|pick|correct|score/i);
});

it('wakes a held poll with the change, and otherwise answers it unchanged', async () => {
  const { college, parent, trial } = await openFamily();
  await college.begin('error', trial);
  const { revision } = await parent.get('/attempts/error/live');
  expect((await parent.get(`/attempts/error/live?after=${revision}`)).revision).toBe(revision);

  const reads = vi.spyOn(college.server.services.access, 'attempt');
  const held = parent.get(`/attempts/error/live?after=${revision}`);
  await vi.waitUntil(() => reads.mock.settledResults[0]?.type === 'fulfilled', { timeout: 20_000, interval: 5 });
  await college.record('error', { type: 'question_view', questionIndex: 3 });
  expect(await held).toMatchObject({ revision: revision + 1, currentIndex: 3 });
});

it('says only that nothing has changed to a watcher whose whole reply is recent', async () => {
  const { college, parent, trial } = await openFamily();
  await college.begin('sat', trial);
  const { revision, serverNow } = await parent.get('/attempts/sat/live');
  const path = (after, age) => `/attempts/sat/live?after=${after}&wholeAt=${Date.parse(serverNow) - age}`;
  await college.child('other');
  const stranger = await college.parent('stranger@example.com', 'other');
  const [recent, old, behind, foreign] = await Promise.all([
    parent.get(path(revision, 0)),
    parent.get(path(revision, WHOLE_EVERY)),
    parent.get(path(revision - 1, 0)),
    stranger.send('GET', path(revision, 0)),
  ]);
  expect(recent).toEqual({ revision, serverNow });
  expect([old.state, behind.state, foreign.status]).toEqual(['in_progress', 'in_progress', 404]);

  const reads = vi.spyOn(college.server.services.access, 'revision');
  const held = parent.get(path(revision, 0));
  await vi.waitUntil(() => reads.mock.settledResults[0]?.type === 'fulfilled', { timeout: 20_000, interval: 5 });
  await college.record('sat', { type: 'question_view', questionIndex: 3 });
  expect(await held).toMatchObject({ revision: revision + 1, currentIndex: 3 });
});

it('holds a quiet poll longer only in a crowd, and never as long as the app waits', () => {
  expect([1, 500, 625, 750, 20_000].map(holdSecondsAmong)).toEqual([2, 2, 2.5, 3, 3]);
});

it('counts the words of a draft without sending them', async () => {
  const { college, parent } = await openFamily();
  await college.writingPaper('story');
  await college.begin('sat', { childId: 'kid', paperId: 'story' });
  await college.record('sat', { type: 'answer', questionIndex: 1, writtenText: ' The sky\nwent  green. ' });
  const { body, text } = await parent.send('GET', '/attempts/sat/live');
  expect(body).toMatchObject({ wordCount: 4, pace: 'on_pace' });
  expect(text).not.toContain('green');
});

it("lists each linked child's open papers, and no one else's", async () => {
  const { college, parent, trial } = await openFamily();
  await college.child('sibling');
  await college.child('stranger');
  await college.link(parent, 'sibling');
  await college.begin('first', trial, college.clock() - MINUTE);
  await college.begin('second', { ...trial, childId: 'sibling' });
  await college.begin('foreign', { ...trial, childId: 'stranger' });
  await college.begin('abandoned', trial, college.clock() - 60 * MINUTE);
  await college.sit('done', trial, 'ABCD');
  expect((await parent.get('/sittings')).sittings.map(({ attemptId }) => attemptId)).toEqual(['second', 'first']);
});

it('keeps a draft that holds no word', async () => {
  const { college, parent } = await openFamily();
  await college.writingPaper('story');
  await college.write('sat', { childId: 'kid', paperId: 'story' }, '— ?! …');
  expect((await parent.get('/attempts/sat/live')).wordCount).toBe(0);
  expect((await parent.get('/attempts/sat/report')).questions[0].writtenText).toBe('— ?! …');
});
