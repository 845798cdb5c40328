import { act, fireEvent, screen } from '@testing-library/react-native';
import { HOUR, iso } from '@tracker/core/rules/time';
import { registerTaskAsync } from 'expo-background-task';
import { router } from 'expo-router';
import { defineTask } from 'expo-task-manager';

import { useActiveChildStore } from '@/hooks/activeChild';
import { toMessage } from '@/services/notices/message';
import { writeTokens } from '@/services/tokens';
import { START } from '@/testing/live';
import { system } from '@/testing/notifications';
import { answerCalls, renderPart, sampleChild, sampleTokens } from '@/testing/render';

import { NoticeBanners } from './NoticeBanners';

const [, backgroundTask] = defineTask.mock.calls[0];
const pass = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));
const systemTitles = () => system.shown.map(({ content }) => content.title);

let notices;
let calls;

function raise(type, fields = {}) {
  const about = { childId: 'leo', childFirstName: 'Leo', paperTitle: 'Sample trial', assignmentId: 'week' };
  const attempt = { attemptId: 'a1', attemptState: 'in_progress' };
  notices.push({ id: String(notices.length + 1), type, createdAt: iso(Date.now()), ...about, ...attempt, ...fields });
  return notices.at(-1);
}

async function openApp() {
  renderPart(<NoticeBanners />);
  await pass(10);
}

beforeEach(() => {
  jest.useFakeTimers({ now: START });
  Object.assign(system, { status: 'granted', shown: [] });
  notices = [];
  calls = answerCalls({
    'GET /children': { children: [sampleChild] },
    'PUT /me/push-token': {},
    'GET /notifications': ({ params }) => ({
      serverNow: iso(Date.now()),
      cursor: notices.length,
      notifications: notices.slice(params.after ?? 0),
    }),
  });
});

const sentTokens = () => calls.filter(({ route }) => route === 'PUT /me/push-token').map(({ body }) => body.token);
const attemptRoute = (screenName) => ({ pathname: `/${screenName}/[attemptId]`, params: { attemptId: 'a1' } });

it.each([
  ['paper_started', 'Leo has started a paper', attemptRoute('live')],
  ['stalled', 'Leo’s paper has stalled', attemptRoute('live')],
  ['challenge_deadline', 'Leo’s weekly challenge closes on Sunday', '/challenge'],
  ['challenge_report', 'Leo’s challenge report is ready', attemptRoute('report')],
])('raises %s in the app and the tray, and opens it for that child', async (type, title, destination) => {
  await openApp();
  raise(type);
  await pass(2500);
  fireEvent.press(screen.getByText(title));
  expect(systemTitles()).toEqual([title]);
  expect(router.navigate).toHaveBeenCalledWith(destination);
  expect(useActiveChildStore.getState().childId).toBe('leo');
});

it('raises a notice once, between the background task and any number of starts', async () => {
  writeTokens(sampleTokens);
  raise('stalled');
  await Promise.all([backgroundTask(), backgroundTask()]);
  await openApp();
  await pass(5000);
  expect(systemTitles()).toEqual(['Leo’s paper has stalled']);
  expect(screen.queryByText('Leo’s paper has stalled')).toBeNull();
});

it('stays quiet about ended papers and old history', async () => {
  raise('paper_started', { attemptState: 'marked' });
  raise('stalled', { attemptState: 'abandoned' });
  raise('challenge_deadline', { createdAt: iso(START - 40 * HOUR) });
  raise('challenge_report', { createdAt: iso(START - 40 * HOUR) });
  raise('paper_started');
  await openApp();
  expect(systemTitles()).toEqual(['Leo has started a paper']);
});

it('registers a token and the background task', async () => {
  await openApp();
  await pass(10);
  expect(sentTokens()).toEqual([expect.any(String)]);
  expect(registerTaskAsync).toHaveBeenCalled();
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
  const message = toMessage(raise('challenge_report'));
  system.launchResponse = { notification: { request: { content: { data: { message } } } } };
  await openApp();
  expect(router.navigate).toHaveBeenCalledWith(attemptRoute('report'));
});
