// The real layouts and router over the stand-in phone, with plain screens in place of the real ones.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { sydneyOffsets } from '@tracker/core/rules/sydney';
import { HOUR, iso, MINUTE } from '@tracker/core/rules/time';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';

import SignedInLayout from '@/app/(parent)/_layout';
import Tour from '@/app/(parent)/tour';
import RootLayout from '@/app/_layout';
import { selectChild, useActiveChildStore } from '@/hooks/activeChild';
import { useSession } from '@/hooks/session';
import { queryClient } from '@/services/queryClient';
import { writeTokens } from '@/services/tokens';
import { runBackgroundTasks } from '@/testing/backgroundTasks';
import { familyServer } from '@/testing/family';
import { deliverDue, system, tapNotice } from '@/testing/notifications';
import { answerCalls, sampleChild, sampleMe, sampleTokens } from '@/testing/render';
import { childTrial } from '@/testing/trials';

jest.unmock('expo-router');
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
// The router's test library swaps in Reanimated's mock, which lacks `useReducedMotion`.
jest.mock('@/components/ui/EasedView', () => ({ EasedView: () => null }));

const WEDNESDAY = Date.parse('2027-03-31T05:00:00Z');
const SATURDAY = Date.parse('2027-04-03T06:00:00Z');
const Blank = () => null;
const routes = {
  _layout: RootLayout,
  'sign-in': Blank,
  '(parent)/_layout': SignedInLayout,
  '(parent)/index': Blank,
  '(parent)/tour': Tour,
  '(parent)/challenge': Blank,
  '(parent)/live/[attemptId]': Blank,
};

let server;
let app;
const pass = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

async function launch(initialUrl = '/') {
  system.appInFront = true;
  useSession.setState({ ready: false, parentId: null });
  app = renderRouter(routes, { initialUrl });
  for (let step = 0; step < 4; step += 1) await pass(100);
}

function quit() {
  app.unmount();
  queryClient.clear();
  system.appInFront = false;
}

function startPaper() {
  const about = { childId: 'mia', childFirstName: 'Mia', paperTitle: 'Sample trial', attemptId: 'sitting' };
  server.family.notices.push({ id: '1', type: 'paper_started', isCurrent: true, createdAt: iso(Date.now()), ...about });
}

beforeEach(() => {
  jest.useFakeTimers({ now: WEDNESDAY });
  writeTokens(sampleTokens);
  server = { family: familyServer(), tourSeen: true, challenge: 'open', trials: [] };
  answerCalls({
    'GET /me': () => ({ ...sampleMe, tourSeen: server.tourSeen }),
    'PUT /me/tour-seen': () => void (server.tourSeen = true),
    'PUT /me/push-token': {},
    'GET /children': { children: [sampleChild] },
    'GET /children/mia/today': () => ({
      serverNow: iso(Date.now()),
      challenge: { assignmentId: 'week', title: 'Sample challenge', status: server.challenge, remindAt: iso(SATURDAY) },
      trials: server.trials,
      sydneyOffsets: sydneyOffsets([SATURDAY]),
    }),
    'GET /notifications': server.family.answer,
  });
});

it('tells of a paper from the background, and a tap opens it from a cold start, once, with Home behind', async () => {
  await launch();
  quit();
  startPaper();
  await runBackgroundTasks();
  expect(system.shown).toMatchObject([{ content: { title: 'Mia has started a paper' }, alerted: true }]);

  tapNotice(system.shown[0]);
  await launch();
  expect(app.getPathname()).toBe('/live/sitting');
  act(() => router.back());
  expect(app.getPathname()).toBe('/');
  quit();
  await launch();
  expect(app.getPathname()).toBe('/');
});

it('reminds on Saturday with the app closed since Wednesday, and a tap opens that child’s challenge', async () => {
  await launch();
  quit();
  jest.setSystemTime(SATURDAY - MINUTE);
  await deliverDue();
  expect(system.shown).toEqual([]);
  jest.setSystemTime(SATURDAY + MINUTE);
  await deliverDue();
  expect(system.shown).toHaveLength(1);

  tapNotice(system.shown[0]);
  await launch();
  expect(app.getPathnameWithParams()).toBe('/challenge?child=mia');
});

it('cancels Saturday’s reminder from the background once the paper is in', async () => {
  await launch();
  quit();
  expect(system.scheduled.size).toBe(1);
  server.challenge = 'done';
  await runBackgroundTasks();
  expect(system.scheduled.size).toBe(0);
});

describe('a trial’s reminder', () => {
  const dueTimes = () => [...system.scheduled.values()].map(({ trigger }) => trigger.date + 15 * MINUTE);
  const startAt = (...starts) => {
    server.trials = starts.map((start) => childTrial(start));
    server.family.stamps.mia.records += 1;
  };
  beforeEach(() => (server.challenge = 'done'));

  it('is scheduled, moved and cancelled while the app is open', async () => {
    await launch();
    for (const starts of [[SATURDAY], [SATURDAY + HOUR], []]) {
      startAt(...starts);
      for (let step = 0; step < 4; step += 1) await pass(1000);
      expect(dueTimes()).toEqual(starts);
    }
  });

  it('is scheduled, cancelled and moved from the background, and a tap opens that child’s Today', async () => {
    await launch();
    quit();
    for (const starts of [[SATURDAY], [], [SATURDAY], [SATURDAY + HOUR]]) {
      startAt(...starts);
      await runBackgroundTasks();
      expect(dueTimes()).toEqual(starts);
    }
    jest.setSystemTime(SATURDAY + 46 * MINUTE);
    await deliverDue();
    expect(system.shown).toMatchObject([{ content: { title: 'Reminder: Mia’s trial' } }]);

    selectChild('leo');
    tapNotice(system.shown[0]);
    await launch('/challenge');
    expect([app.getPathname(), useActiveChildStore.getState().childId]).toEqual(['/', 'mia']);
  });
});

it('returns to a tour that was left unfinished, until it is skipped', async () => {
  server.tourSeen = false;
  await launch();
  expect(app.getPathname()).toBe('/tour');
  fireEvent.press(screen.getByRole('button', { name: 'Skip' }));
  await pass(100);
  expect(app.getPathname()).toBe('/');
  quit();
  await launch();
  expect(app.getPathname()).toBe('/');
});

it('lets a tap on a notice come before an unfinished tour', async () => {
  await launch();
  quit();
  server.tourSeen = false;
  startPaper();
  await runBackgroundTasks();
  tapNotice(system.shown[0]);
  await launch();
  expect(app.getPathname()).toBe('/live/sitting');
});
