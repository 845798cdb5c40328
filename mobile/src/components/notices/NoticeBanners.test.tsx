import { act, fireEvent, screen } from '@testing-library/react-native';
import { HOUR, iso } from '@tracker/core/rules/time';
import { router } from 'expo-router';

import { silenceLooks } from '@/components/live/silence';
import { IconTile } from '@/components/ui/IconTile';
import { useActiveChildStore } from '@/hooks/activeChild';
import { enableBackgroundTask } from '@/services/notices/backgroundTask';
import { timeOfDay } from '@/services/timeOfDay';
import { writeTokens } from '@/services/tokens';
import { runBackgroundTasks, scheduler } from '@/testing/backgroundTasks';
import { familyServer } from '@/testing/family';
import { START } from '@/testing/live';
import { system, tapNotice } from '@/testing/notifications';
import { answerCalls, renderPart, sampleChild, sampleTokens } from '@/testing/render';

import { NoticeBanners } from './NoticeBanners';

const pass = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));
const systemTitles = () => system.shown.map(({ content }) => content.title);

let family;
let notices;
let calls;

function raise(type, fields = {}) {
  const about = { childId: 'leo', childFirstName: 'Leo', paperTitle: 'Sample trial', assignmentId: 'week' };
  const attempt = { attemptId: 'a1', isCurrent: true, unheardSince: null };
  notices.push({ id: String(notices.length + 1), type, createdAt: iso(Date.now()), ...about, ...attempt, ...fields });
  return notices.at(-1);
}

async function openApp() {
  renderPart(<NoticeBanners />);
  await pass(10);
}

beforeEach(() => {
  jest.useFakeTimers({ now: START });
  useActiveChildStore.setState({ childId: 'mia' });
  family = familyServer();
  notices = family.notices;
  calls = answerCalls({
    'GET /children': { children: [sampleChild] },
    'PUT /me/push-token': {},
    'GET /notifications': family.answer,
  });
});

const sentTokens = () => calls.filter(({ route }) => route === 'PUT /me/push-token').map(({ body }) => body.token);

it.each([
  ['paper_started', {}, 'Leo has started a paper', '/live/a1'],
  ['stalled', {}, 'Leo’s paper has stalled', '/live/a1'],
  ['stalled', { unheardSince: iso(START) }, `No word from Leo’s device since ${timeOfDay(START, START)}`, '/live/a1'],
  ['challenge_deadline', { attemptId: null }, 'Leo’s weekly challenge closes on Sunday', '/challenge?child=leo'],
  ['challenge_report', {}, 'Leo’s challenge report is ready', '/report/a1'],
  ['result_ready', {}, 'Leo’s result is ready', '/report/a1'],
  ['paper_started', { trial: { id: 'sat', title: 'Sample' } }, 'Leo has started a trial', '/live/a1'],
  ['result_ready', { trial: { id: 'sat', title: 'Sample' } }, 'Leo’s trial results are out', '/trial/sat?child=leo'],
])('raises %s %j in the app and the tray, and opens its screen', async (type, fields, title, destination) => {
  await openApp();
  raise(type, fields);
  await pass(500);
  fireEvent.press(screen.getByText(title));
  expect(systemTitles()).toEqual([title]);
  expect(router.navigate).toHaveBeenCalledWith(destination);
  expect(useActiveChildStore.getState().childId).toBe('mia');
});

it('draws a lost device’s notice as Live does, and unlike the child’s own stall', async () => {
  await openApp();
  raise('stalled');
  raise('stalled', { unheardSince: iso(START) });
  await pass(500);
  const tiles = screen.UNSAFE_getAllByType(IconTile).map(({ props }) => props);
  expect(tiles).toEqual([silenceLooks.stalled, silenceLooks.device]);
});

it('tells the server at once that a notice has been seen, so that it is not mailed', async () => {
  await openApp();
  raise('paper_started');
  await pass(1000);
  expect(calls.at(-1).params).toMatchObject({ after: 1, visible: true });
});

it('takes a banner and its copy in the tray away once it is no longer true', async () => {
  await openApp();
  raise('paper_started');
  const stall = raise('stalled');
  await pass(1000);
  expect(screen.getByText('Leo’s paper has stalled')).toBeOnTheScreen();
  stall.isCurrent = false;
  family.stamps.mia.sittings += 1;
  await pass(1000);
  expect(screen.queryByText('Leo’s paper has stalled')).toBeNull();
  expect(screen.getByText('Leo has started a paper')).toBeOnTheScreen();
  expect(systemTitles()).toEqual(['Leo has started a paper']);
});

it('raises a notice once, between the background task and any number of starts', async () => {
  writeTokens(sampleTokens);
  raise('stalled');
  await enableBackgroundTask();
  await Promise.all([runBackgroundTasks(), runBackgroundTasks()]);
  expect(calls[0].params).toEqual({ visible: false });
  await openApp();
  await pass(5000);
  expect(systemTitles()).toEqual(['Leo’s paper has stalled']);
  expect(screen.queryByText('Leo’s paper has stalled')).toBeNull();
});

it('stays quiet about what is no longer true, and old results', async () => {
  raise('paper_started', { isCurrent: false });
  raise('stalled', { isCurrent: false });
  raise('challenge_deadline', { isCurrent: false });
  raise('challenge_report', { createdAt: iso(START - 40 * HOUR) });
  raise('paper_started');
  await openApp();
  expect(systemTitles()).toEqual(['Leo has started a paper']);
});

it('registers a token and the background task', async () => {
  await openApp();
  await pass(10);
  expect(sentTokens()).toEqual([expect.any(String)]);
  expect([...scheduler.registered.values()]).toEqual([{ minimumInterval: 15 }]);
});

it('still shows banners when permission is refused, and sends no token', async () => {
  system.status = 'denied';
  await openApp();
  raise('stalled');
  await pass(2500);
  expect(screen.getByText('Leo’s paper has stalled')).toBeOnTheScreen();
  expect(system.shown).toEqual([]);
  expect(new Set(sentTokens())).toEqual(new Set([null]));
});

it('opens the notice whose tap launched the app', async () => {
  writeTokens(sampleTokens);
  raise('challenge_report');
  await enableBackgroundTask();
  await runBackgroundTasks();
  tapNotice(system.shown[0]);
  await openApp();
  expect(router.navigate).toHaveBeenCalledWith('/report/a1');
});

it('opens Today on the child whose trial reminder was tapped', async () => {
  await openApp();
  const message = { id: 'trial/leo', type: 'trial_reminder', childId: 'leo', attemptId: null };
  act(() => tapNotice({ identifier: message.id, content: { data: { message } } }));
  expect(router.navigate).toHaveBeenCalledWith('/');
  expect(useActiveChildStore.getState().childId).toBe('leo');
});
