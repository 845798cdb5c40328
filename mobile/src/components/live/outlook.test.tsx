import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { iso } from '@tracker/core/rules/time';

import { useFreshRecords } from '@/hooks/stamps';
import { timeOfDay } from '@/services/timeOfDay';
import { familyServer } from '@/testing/family';
import { answer, liveReply, START, view } from '@/testing/live';
import { answerCalls, renderPart, sampleChild } from '@/testing/render';

import { LiveBanners } from './LiveBanners';
import { LiveView } from './LiveView';

const pass = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));
const paceBadge = () => screen.queryByTestId('pace');

/** `count` questions answered at `each` seconds, and the next one opened. */
const worked = (count, each) =>
  Array.from({ length: count }, (_, slot) => [view(each * slot, slot + 1), answer(each * (slot + 1), slot + 1)])
    .flat()
    .concat(count < 30 ? view(each * count, count + 1) : []);
const draft = (second, words) => ({ second, type: 'answer', questionIndex: 1, words });
const WRITING = { paper: { subject: 'reading', questionCount: 2, writingIndexes: [1, 2], allowedSeconds: 1800 } };
const lostAt = (second) => ({ contact: 'lost', heardAt: iso(START + second * 1000) });
const noWordSince = (second) => `No word from Mia’s device since ${timeOfDay(START + second * 1000, START)}`;

/** Every word that is shown or spoken. */
const wordsOf = (node) =>
  typeof node === 'string'
    ? node
    : [node.props['aria-label'], node.props.accessibilityLabel, ...node.children.map(wordsOf)].join(' ');
const allWords = () => wordsOf(screen.UNSAFE_root);

function Today() {
  useFreshRecords();
  return <LiveBanners />;
}

const PLACES = { Live: <LiveView attemptId="a1" />, Today: <Today /> };

async function show(place, second, events, options = {}) {
  jest.useFakeTimers({ now: START + second * 1000 });
  const family = familyServer();
  answerCalls({
    'GET /children': { children: [sampleChild] },
    'GET /notifications': family.answer,
    'GET /sittings': () =>
      family.isDead ? new Promise(() => {}) : { sittings: [{ ...liveReply(events, options), attemptId: 'a1' }] },
    'GET /attempts/a1/live': async ({ params }) => {
      if (params) await new Promise((resolve) => setTimeout(resolve, 2000));
      return liveReply(events, options);
    },
  });
  renderPart(PLACES[place]);
  await pass(10);
  const strip = screen.queryByTestId('question-strip');
  if (strip) fireEvent(strip, 'layout', { nativeEvent: { layout: { width: 334 } } });
  return family;
}

describe.each(Object.keys(PLACES))('%s', (place) => {
  it.each([
    ['Early in the paper', 230, worked(1, 200), 'Behind'],
    ['Likely to finish with about 4 minutes to spare', 1050, worked(15, 70), 'Ahead'],
    ['Likely to need all of the time', 960, worked(10, 96), 'Behind'],
    ['May run short: about 8 questions left at time up', 1650, worked(15, 110), 'Behind'],
    ['Answering very quickly', 720, worked(12, 10).concat(view(715, 13)), 'Ahead'],
    ['Every question is answered', 1800, worked(30, 60), 'Ahead'],
  ])('leads with “%s”, above the pace', async (title, second, events, pace) => {
    await show(place, second, events);
    expect(within(screen.getByTestId('outlook')).getByText(title)).toBeOnTheScreen();
    expect(paceBadge()).toHaveTextContent(pace);
  });

  it.each([
    ['Time is up, with every question answered', worked(30, 86)],
    ['Time is up, with 2 questions unanswered', worked(28, 92)],
  ])('after time says “%s”, and nothing of pace', async (title, events) => {
    await show(place, 2582, events);
    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.getByText('3:02 over')).toBeOnTheScreen();
    expect(allWords()).not.toMatch(/pace|ahead|behind|keeping/i);
  });

  it.each([
    ['29:00 left, 1 word so far', 60, [draft(50, 1)]],
    ['1:00 over, 0 words so far', 1860, [view(1850, 1)]],
  ])('leads a paper that is all writing with “%s”', async (title, second, events) => {
    await show(place, second, events, WRITING);
    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(paceBadge()).toBeNull();
  });

  it('ticks into an outlook, into idling and into a stall though nothing changes on the server', async () => {
    await show(place, 598, worked(8, 70));
    expect(screen.getByText('Early in the paper')).toBeOnTheScreen();
    await pass(23_000);
    await pass(1000);
    expect(screen.getByText(/^Likely to finish/)).toBeOnTheScreen();
    expect(screen.getByTestId('presence')).toHaveTextContent(place === 'Live' ? /^Idle for 0:0[12]$/ : /^Idle$/);
    jest.setSystemTime(START + 861_000);
    await pass(2000);
    await pass(500);
    expect(screen.getByText('No activity from Mia for 5 minutes')).toBeOnTheScreen();
  });

  it('blames neither idling nor slowness for the silence of a lost device', async () => {
    await show(place, 1200, worked(4, 100), lostAt(430));
    await pass(1500);
    expect(screen.getByText(noWordSince(430))).toBeOnTheScreen();
    expect(allWords()).not.toMatch(/idle|behind|no activity|run short|likely|, slow/i);
  });
});

it('shows unheard time as unknown, and not as time on the question', async () => {
  await show('Live', 1200, worked(4, 100), lostAt(430));
  expect(screen.getByLabelText('Question 5: 0:30, current, not answered, 1 visit')).toBeOnTheScreen();
  const totals = ['working', 'idle', 'unheard'].map((name) => screen.getByTestId(`${name}-total`).props.children);
  expect(totals).toEqual(['4:30 working', '2:40 quiet', '12:50 unknown']);
});

it('does not say that nothing was done on an abandoned paper whose device was lost', async () => {
  await show('Live', 4100, worked(4, 100), { ...lostAt(430), state: 'abandoned' });
  expect(screen.getByText(noWordSince(430))).toBeOnTheScreen();
  expect(allWords()).not.toMatch(/idle|for an hour/i);
});

it('gives no credit for a lead that was made by rushing', async () => {
  await show('Live', 120, worked(12, 10));
  expect(screen.getByText('12 of 30 answered')).toBeOnTheScreen();
});

it('gives a tapped question’s typical time only once it has one, and calls it slow against that', async () => {
  await show('Live', 200, worked(2, 100), { typical: [40] });
  fireEvent.press(screen.getByLabelText(/^Question 1:/));
  expect(screen.getByText('Answered · 1 visit · slow · typical time 0:40')).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText(/^Question 2:/));
  expect(screen.getByText('Answered · 1 visit')).toBeOnTheScreen();
});

it('shows a dead connection on the banner as this phone’s, and recovers', async () => {
  const family = await show('Today', 10, [view(0, 1)]);
  family.isDead = true;
  await pass(31_000);
  expect(screen.getByText('This phone can’t reach the server just now.')).toBeOnTheScreen();
  await pass(60_000);
  expect(allWords()).not.toMatch(/idle|working/i);
  family.isDead = false;
  await pass(11_000);
  expect(screen.getByTestId('presence')).toHaveTextContent(/^Idle/);
});

it.each([
  [55, /^Working$/],
  [295, /^Idle for 3 minutes$/],
])('says no more on the banner than it heard, when the connection dies at %d s', async (second, presence) => {
  const family = await show('Today', second, [view(0, 1)]);
  family.isDead = true;
  await pass(20_000);
  expect(screen.getByTestId('presence')).toHaveTextContent(presence);
  expect(allWords()).not.toMatch(/no activity/i);
});

it('counts the banner’s idle minutes on by the replies of the held poll', async () => {
  await show('Today', 100, [view(0, 1)]);
  await pass(26_000);
  expect(screen.getByTestId('presence')).toHaveTextContent('Idle for 1 minute');
});
