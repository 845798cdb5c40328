import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { iso } from '@tracker/core/rules/time';
import { AxiosError } from 'axios';
import { router } from 'expo-router';

import { queryClient, queryKeys } from '@/services/queryClient';
import { timeOfDay } from '@/services/timeOfDay';
import { answer, liveReply, START, view } from '@/testing/live';
import { answerCalls, refusal, renderPart, sampleChild } from '@/testing/render';
import { childTrial, trialPlace } from '@/testing/trials';

import { LiveView } from './LiveView';
import * as wording from './wording';

const LIVE = 'GET /attempts/a1/live';
const pass = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** Opens Live `second` seconds into the paper, on a server that holds polls as the real one does. */
async function watch(second, reply, otherReplies = {}) {
  jest.useFakeTimers({ now: START + second * 1000 });
  const server = { reply };
  const calls = answerCalls({
    'GET /children': { children: [sampleChild] },
    [LIVE]: async ({ params }) => {
      if (params) await new Promise((resolve) => setTimeout(resolve, 2000));
      return server.reply();
    },
    ...otherReplies,
  });
  renderPart(<LiveView attemptId="a1" />);
  await pass(10);
  const strip = screen.queryByTestId('question-strip');
  if (strip) fireEvent(strip, 'layout', { nativeEvent: { layout: { width: 334 } } });
  return Object.assign(server, { calls, polls: () => calls.filter(({ route }) => route === LIVE).length });
}

afterEach(() => act(() => focusManager.setFocused(undefined)));

it('explains the pace in words', async () => {
  const answers = Array.from({ length: 10 }, (_, slot) => answer(96 * (slot + 1), slot + 1));
  await watch(960, () => liveReply(answers));
  expect(screen.getByTestId('pace')).toHaveTextContent('Behind');
  expect(screen.getByText('10 of 30 answered, 2:40 behind')).toBeOnTheScreen();
  expect(screen.getByText('24:00 left')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^Question \d+:/)).toHaveLength(30);
});

it('ticks between polls, and redraws only the current cell', async () => {
  await watch(30, () => liveReply([view(0, 1), answer(10, 1), view(10, 2)]));
  const described = jest.spyOn(wording, 'questionFacts');
  await pass(1200);
  expect(screen.getByLabelText('Question 2: 0:21, current, not answered, 1 visit')).toBeOnTheScreen();
  await pass(4000);
  expect(new Set(described.mock.calls.map(([question]) => question.index))).toEqual(new Set([2]));
});

it('stays live on replies that say only that nothing has changed', async () => {
  const server = await watch(30, () => liveReply([view(0, 1)]));
  const { revision, serverNow } = queryClient.getQueryData(queryKeys.attempt('a1', 'live'));
  server.reply = () => ({ revision, serverNow: iso(Date.now()) });
  await pass(15_200);
  expect(screen.getByLabelText('Question 1: 0:45, current, not answered, 1 visit')).toBeOnTheScreen();
  expect(screen.queryByText(/Reconnecting/)).toBeNull();
  expect(server.calls.at(-1).params).toEqual({ after: revision, wholeAt: Date.parse(serverNow) });
});

it('turns from working to idle a minute after the last sign of work', async () => {
  await watch(58, () => liveReply([view(0, 1)]));
  expect(screen.getByTestId('presence')).toHaveTextContent('Working');
  await pass(3200);
  expect(screen.getByTestId('presence')).toHaveTextContent('Idle for 0:01');
});

it('backs off to ten seconds while polls fail, and never calls that idle', async () => {
  const server = await watch(55, () => liveReply([view(0, 1)]));
  const random = jest.spyOn(Math, 'random').mockReturnValue(0);
  const failedAt = [];
  server.reply = () => {
    failedAt.push(Date.now());
    throw refusal(503);
  };
  await pass(45_000);
  random.mockRestore();
  const waits = failedAt.slice(1).map((at, slot) => Math.round((at - failedAt[slot]) / 1000));
  expect(waits).toEqual([2, 4, 8, 10, 10]);
  expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
  expect(screen.getByTestId('elapsed')).toHaveTextContent('0:55 of 40:00');
  expect(screen.getByTestId('presence')).toHaveTextContent(/^As of /);
});

it('never lets an older reply replace a newer one', async () => {
  const server = await watch(30, () => liveReply([view(0, 1), view(10, 2)]));
  server.reply = () => liveReply([view(0, 1)]);
  await pass(2500);
  expect(screen.getByLabelText(/^Question 2: .*current/)).toBeOnTheScreen();
});

it('stops polling in the background, and catches up without a held poll', async () => {
  const server = await watch(30, () => liveReply([view(0, 1)]));
  act(() => focusManager.setFocused(false));
  const before = server.polls();
  await pass(60_000);
  expect(server.polls()).toBe(before);

  act(() => focusManager.setFocused(true));
  await pass(10);
  expect(screen.getByTestId('presence')).toHaveTextContent('Idle for 0:30');
});

it('needs a connection when opened offline', async () => {
  onlineManager.setOnline(false);
  await watch(30, () => liveReply([]));
  expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
});

it('leads to the report once the paper is in, and polls no more', async () => {
  const server = await watch(30, () => liveReply([view(0, 1)]));
  server.reply = () => liveReply([view(0, 1), { second: 31, type: 'submit' }], { state: 'marked' });
  await pass(2500);
  expect(screen.getByText('Mia has finished')).toBeOnTheScreen();
  const polls = server.polls();
  await pass(5000);
  expect(router.replace).toHaveBeenCalledWith({ pathname: '/report/[attemptId]', params: { attemptId: 'a1' } });
  expect(server.polls()).toBe(polls);
});

describe('a reminder', () => {
  const SEND = 'POST /attempts/a1/reminders';
  async function send(text) {
    if (!screen.queryByLabelText('Your message')) fireEvent.press(screen.getByText('Send reminder'));
    fireEvent.changeText(screen.getByLabelText('Your message'), text);
    fireEvent.press(screen.getByText('Send'));
    await pass(50);
  }

  it('takes 1 to 80 characters, an emoji counting as one', async () => {
    const server = await watch(30, () => liveReply([]), { [SEND]: {} });
    await send('   ');
    expect(screen.getByText('Write a message first')).toBeOnTheScreen();
    await send('👍🏽'.repeat(81));
    expect(screen.getByText('81 / 80')).toBeOnTheScreen();
    await send('👍🏽'.repeat(80));
    await pass(400);
    expect(screen.getByText('Reminder sent')).toBeOnTheScreen();
    expect(server.calls.filter(({ route }) => route === SEND).map(({ body }) => body.text)).toEqual(['👍🏽'.repeat(80)]);
  });

  const sent = (server) => server.calls.filter(({ route }) => route === SEND).map(({ body }) => body);
  const lost = () => Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK'));

  it('is sent once by a very fast double tap', async () => {
    const server = await watch(30, () => liveReply([]), { [SEND]: {} });
    fireEvent.press(screen.getByText('Send reminder'));
    fireEvent.press(screen.getByText('Keep going!'));
    const button = screen.getByText('Send');
    act(() => [1, 2].forEach(() => fireEvent.press(button)));
    await pass(500);
    expect(sent(server)).toHaveLength(1);
    expect(screen.getByText('Reminder sent')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Your message')).toBeNull();
  });

  it('admits that it cannot tell when no reply comes, and keeps one id until one does', async () => {
    const reply = jest.fn(lost);
    const server = await watch(30, () => liveReply([]), { [SEND]: reply });
    await send('Nearly there');
    await pass(2500);
    expect(screen.getByText(/can’t tell if it was sent/)).toBeOnTheScreen();
    reply.mockResolvedValue({});
    await send('Nearly there');
    await pass(500);
    await send('Nearly there');
    const ids = sent(server).map(({ requestId }) => requestId);
    expect(ids.map((id) => id === ids[0])).toEqual([true, true, true, true, false]);
  });

  it('counts as sent when every reply is lost but the log shows it', async () => {
    const server = await watch(30, () => liveReply([]), { [SEND]: lost });
    await pass(1000);
    await send('Nearly there');
    server.reply = () =>
      liveReply([], { reminders: [{ id: 'r', text: 'Nearly there', atSecond: 31, status: 'shown' }] });
    await pass(2500);
    expect(screen.getByText('Reminder sent')).toBeOnTheScreen();
  });

  it('keeps the message when it is refused, and says how long to wait', async () => {
    await watch(30, () => liveReply([], { nextReminderAt: iso(START + 132_000) }), {
      [SEND]: () => Promise.reject(refusal(429, 'too_soon', 'Too soon', { 'retry-after': '102' })),
    });
    await send('Nearly there');
    expect(screen.getByText('Please wait 1:42 before sending another reminder.')).toBeOnTheScreen();
    expect(screen.getByText('You can send another in 1:42')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your message')).toHaveDisplayValue('Nearly there');
  });
});

it('groups the cells by passage', async () => {
  const sections = [
    { title: 'The lighthouse', from: 1, to: 8 },
    { title: null, from: 9, to: 30 },
  ];
  await watch(30, () => liveReply([view(0, 1)], { paper: { sections } }));
  expect(screen.getByTestId('question-strip')).toHaveTextContent(/^The lighthouse1–81.*8–Questions 9–309–/);
  expect(screen.getAllByLabelText(/^Question \d+:/)).toHaveLength(30);
});

describe('a trial’s paper', () => {
  const CUT_OFF = START + 2_400_000;
  const HANDED_IN = START + 31_000;
  const inTrial = (fields?) => ({ cutOffAt: CUT_OFF, trial: trialPlace(1, { reminders: true }), ...fields });
  const handedIn = (handIns, trialFields?, fields?) => () =>
    liveReply(
      [view(0, 1), { second: 31, type: 'submit' }],
      inTrial({ state: 'marking', trialProgress: childTrial(START, handIns, trialFields), ...fields }),
    );
  const liveOf = (attemptId) => [{ pathname: '/live/[attemptId]', params: { attemptId } }];

  it('says which it is and that reminders are off, and stops at time up', async () => {
    const silent = { contact: 'lost', heardAt: iso(START), trial: trialPlace(2, { reminders: false }) };
    await watch(2398, () => liveReply([view(0, 1)], inTrial(silent)));
    expect(screen.getByText('Paper 2 of 4')).toBeOnTheScreen();
    expect(screen.getByText('The college has switched reminders off for this trial.')).toBeOnTheScreen();
    await pass(5000);
    expect(screen.getByTestId('outlook')).toHaveTextContent(/^Time is up/);
    expect(screen.getByText('0:00 left')).toBeOnTheScreen();
    expect(screen.queryByText(/Send reminder| over$|may still be working/)).toBeNull();
  });

  it('says what comes next once it is in, and moves on to that paper by itself', async () => {
    const server = await watch(30, () => liveReply([view(0, 1)], inTrial()));
    server.reply = handedIn([HANDED_IN]);
    await pass(8000);
    expect(screen.getByText('Paper 1 of 4 is in')).toBeOnTheScreen();
    const startBy = timeOfDay(HANDED_IN + 1_800_000, START);
    expect(screen.getByText(`Paper 2 must be started by ${startBy}.`)).toBeOnTheScreen();
    expect(router.replace).not.toHaveBeenCalled();
    server.reply = handedIn([HANDED_IN, null]);
    await pass(2500);
    expect(router.replace.mock.calls).toEqual([liveOf('a2')]);
  });

  it('goes to the latest paper when it is opened late', async () => {
    await watch(90, handedIn([HANDED_IN, HANDED_IN, HANDED_IN]));
    expect(router.replace.mock.calls).toEqual([liveOf('a3')]);
  });

  it('stops polling when no paper is to come, says when results are, and then leads to them', async () => {
    const server = await watch(3600, handedIn([HANDED_IN]));
    await pass(5000);
    expect(screen.getByText(/^Results are expected from /)).toBeOnTheScreen();
    expect(screen.queryByText(/marking|finished$/)).toBeNull();
    expect(server.polls()).toBe(1);
    server.reply = handedIn([HANDED_IN], { releasedAt: iso(Date.now()) }, { state: 'marked' });
    void queryClient.invalidateQueries({ queryKey: queryKeys.attempt('a1') });
    await pass(2500);
    fireEvent.press(screen.getByText('See trial results'));
    expect(router.navigate).toHaveBeenCalledWith({
      pathname: '/trial/[trialId]',
      params: { trialId: 'sat', child: 'mia' },
    });
  });

  it('says that a start was voided, and follows the next', async () => {
    const sittings = [];
    const server = await watch(30, () => liveReply([], inTrial()), {
      'GET /sittings': () => ({ sittings: [...sittings] }),
    });
    server.reply = () => Promise.reject(refusal(404));
    await pass(2500);
    expect(screen.getByText('The college voided this start')).toBeOnTheScreen();
    sittings.push({ ...liveReply([], inTrial()), attemptId: 'again' });
    void queryClient.invalidateQueries({ queryKey: queryKeys.sittings });
    await pass(100);
    expect(router.replace.mock.calls).toEqual([liveOf('again')]);
  });

  it('does not claim to know why an attempt that it never saw is missing', async () => {
    await watch(30, () => Promise.reject(refusal(404)));
    expect(screen.getByText(/may have voided a false start/)).toBeOnTheScreen();
  });
});
