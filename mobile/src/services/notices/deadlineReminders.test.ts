import { iso, MINUTE } from '@tracker/core/rules/time';

import { system } from '@/testing/notifications';
import { answerCalls, sampleChild, sampleTokens } from '@/testing/render';

import { writeTokens } from '../tokens';
import { scheduleDeadlineReminders } from './deadlineReminders';
import { collectNotices, withdrawNotices } from './pushGateway';

const WEDNESDAY = Date.parse('2027-03-31T05:00:00Z');
const SATURDAY = Date.parse('2027-04-03T06:00:00Z');
const PHONE_IS_FAST_BY = 10 * MINUTE;

let server;
const serverNow = () => iso(Date.now() - PHONE_IS_FAST_BY);
const scheduledTimes = () => [...system.scheduled.values()].map(({ trigger }) => trigger.date);

async function reachSaturday() {
  jest.setSystemTime(SATURDAY + PHONE_IS_FAST_BY + 1000);
  await scheduleDeadlineReminders();
  await collectNotices();
}

beforeEach(() => {
  jest.useFakeTimers({ now: WEDNESDAY });
  Object.assign(system, { status: 'granted', shown: [], scheduled: new Map() });
  writeTokens(sampleTokens);
  server = { status: 'open', challengeDeadline: true };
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
    'GET /children': { children: [sampleChild] },
    'GET /children/mia/today': () => ({
      serverNow: serverNow(),
      challenge: { assignmentId: 'week', title: 'Sample challenge', status: server.status, remindAt: iso(SATURDAY) },
    }),
    'GET /notifications': () => ({ serverNow: serverNow(), cursor: 1, notifications: [notice] }),
  });
});

it('schedules one reminder for Saturday by the server’s clock, and leaves out the server’s copy', async () => {
  await scheduleDeadlineReminders();
  await scheduleDeadlineReminders();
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
  await scheduleDeadlineReminders();
  Object.assign(server, change);
  await scheduleDeadlineReminders();
  expect(scheduledTimes()).toEqual([]);
});

it('keeps it when the server cannot be reached, and withdraws it at sign-out', async () => {
  await scheduleDeadlineReminders();
  answerCalls({});
  await expect(scheduleDeadlineReminders()).rejects.toThrow();
  expect(scheduledTimes()).toHaveLength(1);
  await withdrawNotices(sampleTokens.parentId);
  expect(scheduledTimes()).toEqual([]);
});

it('does not raise the server’s copy after a reminder that was shown before a sign-out', async () => {
  await scheduleDeadlineReminders();
  jest.setSystemTime(SATURDAY + PHONE_IS_FAST_BY + 1000);
  await withdrawNotices(sampleTokens.parentId);
  await reachSaturday();
  expect(system.shown).toEqual([]);
});
