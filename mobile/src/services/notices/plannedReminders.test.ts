import { sydneyOffsets } from '@tracker/core/rules/sydney';
import { iso, MINUTE } from '@tracker/core/rules/time';

import { deliverDue, system } from '@/testing/notifications';
import { answerCalls, sampleChild, sampleTokens } from '@/testing/render';

import { writeTokens } from '../tokens';
import { planReminders } from './plannedReminders';
import { collectNotices, withdrawNotices } from './pushGateway';

const WEDNESDAY = Date.parse('2027-03-31T05:00:00Z');
const SATURDAY = Date.parse('2027-04-03T06:00:00Z');
const PHONE_IS_FAST_BY = 10 * MINUTE;

let server;
const serverNow = () => iso(Date.now() - PHONE_IS_FAST_BY);
const scheduledTimes = () => [...system.scheduled.values()].map(({ trigger }) => trigger.date);

async function reachSaturday() {
  jest.setSystemTime(SATURDAY + PHONE_IS_FAST_BY + 1000);
  await planReminders();
  await collectNotices();
}

beforeEach(() => {
  jest.useFakeTimers({ now: WEDNESDAY });
  Object.assign(system, { status: 'granted', shown: [], scheduled: new Map() });
  writeTokens(sampleTokens);
  server = { status: 'open', challengeDeadline: true, paperStarted: true, trials: [] };
  const notice = {
    id: '1',
    type: 'challenge_deadline',
    childId: 'mia',
    assignmentId: 'week',
    isCurrent: true,
    createdAt: iso(SATURDAY),
  };
  answerCalls({
    'GET /me': () => ({ prefs: server }),
    'GET /children': () => ({ children: server.children ?? [sampleChild] }),
    'GET /children/leo/today': () => ({
      challenge: null,
      trials: server.trials,
      sydneyOffsets: sydneyOffsets([SATURDAY]),
    }),
    'GET /children/mia/today': () => ({
      serverNow: serverNow(),
      trials: server.trials,
      sydneyOffsets: sydneyOffsets([SATURDAY]),
      challenge: { assignmentId: 'week', title: 'Sample challenge', status: server.status, remindAt: iso(SATURDAY) },
    }),
    'GET /notifications': () => ({ serverNow: serverNow(), cursor: 1, notifications: [notice] }),
  });
});

it('schedules nothing from a plan that was replaced on the way', async () => {
  const replaced = new AbortController();
  const planning = planReminders({ prefs: server, children: [sampleChild] }, replaced.signal);
  replaced.abort();
  await planning;
  expect(scheduledTimes()).toEqual([]);
  await planReminders({ prefs: server, children: [sampleChild] });
  expect(scheduledTimes()).toHaveLength(1);
});

it('schedules one reminder for Saturday by the server’s clock, and leaves out the server’s copy', async () => {
  await planReminders();
  await planReminders();
  expect(scheduledTimes()).toEqual([SATURDAY + PHONE_IS_FAST_BY]);
  await reachSaturday();
  expect(system.shown).toEqual([]);
});

it('raises the server’s copy when the app was not opened in time to schedule one', async () => {
  await reachSaturday();
  expect(scheduledTimes()).toEqual([]);
  expect(system.shown).toHaveLength(1);
});

it.each([
  ['the paper is in', { status: 'done' }],
  ['the parent turns it off', { challengeDeadline: false }],
])('cancels it when %s', async (_, change) => {
  await planReminders();
  Object.assign(server, change);
  await planReminders();
  expect(scheduledTimes()).toEqual([]);
});

it('keeps it when the server cannot be reached, and withdraws it at sign-out', async () => {
  await planReminders();
  answerCalls({});
  await expect(planReminders()).rejects.toThrow();
  expect(scheduledTimes()).toHaveLength(1);
  await withdrawNotices(sampleTokens.parentId);
  expect(scheduledTimes()).toEqual([]);
});

it('does not raise the server’s copy after a reminder that was shown before a sign-out', async () => {
  await planReminders();
  jest.setSystemTime(SATURDAY + PHONE_IS_FAST_BY + 1000);
  await withdrawNotices(sampleTokens.parentId);
  await reachSaturday();
  expect(system.shown).toEqual([]);
});

describe('a trial', () => {
  const startingAt = (instant) => [{ id: 'sat', title: 'Sample trial', opensAt: iso(instant), releasedAt: null }];
  const dueFor = (instant) => instant - 15 * MINUTE + PHONE_IS_FAST_BY;
  beforeEach(() => Object.assign(server, { status: 'done', trials: startingAt(SATURDAY) }));

  it('is told of for each child, by its Sydney start', async () => {
    server.children = [sampleChild, { id: 'leo', firstName: 'Leo' }];
    await planReminders();
    await planReminders();
    const body = 'Sample trial, set for Sat 3 Apr, 5:00 pm (Sydney). Tap for the latest.';
    expect([...system.scheduled.values()]).toMatchObject(
      ['Mia', 'Leo'].map((name) => ({
        content: { title: `Reminder: ${name}’s trial`, body },
        trigger: { date: dueFor(SATURDAY) },
      })),
    );
  });

  it.each([
    ['is moved', { trials: startingAt(SATURDAY + 90 * MINUTE) }, [dueFor(SATURDAY + 90 * MINUTE)]],
    ['is removed', { trials: [] }, []],
    ['is no longer wanted', { paperStarted: false }, []],
  ])('takes its reminder along when it %s, before or after that has fired', async (_, change, times) => {
    for (const hasFired of [false, true]) {
      Object.assign(server, { trials: startingAt(SATURDAY), paperStarted: true });
      await planReminders();
      if (hasFired) jest.setSystemTime(dueFor(SATURDAY) + 1000);
      await deliverDue();
      await planReminders();
      expect(system.shown).toHaveLength(Number(hasFired));
      Object.assign(server, change);
      await planReminders();
      expect([scheduledTimes(), system.shown]).toEqual([times, []]);
    }
  });
});
