import { iso } from '@tracker/core/rules/time';
import { Platform } from 'react-native';

import { BackgroundTaskResult, runBackgroundTasks } from '@/testing/backgroundTasks';
import { deliverDue, system, tapNotice } from '@/testing/notifications';
import { answerCalls, sampleMe, sampleTokens } from '@/testing/render';

import { writeTokens } from '../tokens';
import { enableBackgroundTask } from './backgroundTask';
import { pushGateway } from './pushGateway';
import { systemNotices } from './systemNotices';

const message = { id: '1', type: 'stalled', childId: 'mia', attemptId: 'sitting', title: 'Title', body: 'Body' };

describe('permission', () => {
  it('is asked for on a fresh install, and notices then arrive, on Android in the app’s own channel', async () => {
    system.status = 'undetermined';
    expect(await systemNotices.permission()).toBe('undetermined');
    expect(await pushGateway.register()).not.toBeNull();
    await systemNotices.show(message);
    expect(system.timesAsked).toBe(1);
    expect(system.shown.map(({ channel }) => channel)).toEqual([Platform.select({ android: 'papers' })]);
  });

  it('is not asked for again after a refusal, and follows the system’s settings', async () => {
    Object.assign(system, { status: 'undetermined', answer: 'denied' });
    expect([await pushGateway.register(), await pushGateway.register()]).toEqual([null, null]);
    expect(system.timesAsked).toBe(1);
    expect(await systemNotices.permission()).toBe('denied');
    system.status = 'granted';
    expect(await systemNotices.permission()).toBe('granted');
  });
});

it('alerts an open app to a scheduled notice, but not to one that has its own banner', async () => {
  jest.useFakeTimers();
  await systemNotices.show(message);
  await systemNotices.schedule({ ...message, id: '2' }, Date.now() + 5000);
  jest.advanceTimersByTime(5000);
  await deliverDue();
  expect(system.shown).toMatchObject([
    { identifier: '1', alerted: false, sounded: false },
    { identifier: '2', alerted: true, sounded: true },
  ]);
});

it('hears a tap on a running app once', async () => {
  const opened = jest.fn();
  const stop = systemNotices.onOpen(opened);
  await systemNotices.show(message);
  tapNotice(system.shown[0]);
  stop();
  systemNotices.onOpen(opened)();
  expect(opened.mock.calls).toEqual([[message]]);
});

describe('the background task', () => {
  beforeEach(enableBackgroundTask);

  it('calls nobody after a sign-out', async () => {
    writeTokens(null);
    const calls = answerCalls({});
    expect(await runBackgroundTasks()).toEqual([BackgroundTaskResult.Success]);
    expect(calls).toEqual([]);
  });

  it('reports a failure with no network, and catches up at its next run', async () => {
    writeTokens(sampleTokens);
    answerCalls({});
    expect(await runBackgroundTasks()).toEqual([BackgroundTaskResult.Failed]);
    const notice = { ...message, childFirstName: 'Mia', isCurrent: true, unheardSince: null };
    answerCalls({
      'GET /me': sampleMe,
      'GET /children': { children: [] },
      'GET /notifications': { serverNow: iso(Date.now()), cursor: 1, notifications: [notice] },
    });
    expect(await runBackgroundTasks()).toEqual([BackgroundTaskResult.Success]);
    expect(system.shown).toMatchObject([{ content: { title: 'Mia’s paper has stalled' } }]);
  });
});
