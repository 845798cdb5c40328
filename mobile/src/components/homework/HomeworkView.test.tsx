import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { MINUTE } from '@tracker/core/rules/time';
import { router } from 'expo-router';
import { RefreshControl } from 'react-native';

import Homework from '@/app/(parent)/(tabs)/homework';
import { TabBar } from '@/components/shell/TabBar';
import { selectChild } from '@/hooks/activeChild';
import { queryClient, queryKeys } from '@/services/queryClient';
import { done, homeworkReply as reply, task } from '@/testing/homework';
import { answerCalls, refusal, renderPart, sampleChild } from '@/testing/render';
import { trialPlace } from '@/testing/trials';

// Nothing is laid out in a test, so the list is told that it is tall enough to draw every row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(5000),
    measureFirstChildLayout: box(5000),
    measureItemLayout: box(100),
  };
});

/** Wednesday 10 March, 4 pm in Sydney. */
const NOW = '2027-03-10T05:00:00Z';
const HOMEWORK = 'GET /children/mia/homework';

const pass = (milliseconds = 100) => act(() => jest.advanceTimersByTimeAsync(milliseconds));
const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join('|'));
const rows = () =>
  screen.queryAllByTestId('task').map((row) => textOf(row).replace(/\|+/g, '|').replaceAll('\u00A0', ' '));
const titles = () =>
  rows()
    .map((row) => row.split('|').find(Boolean))
    .sort();
const rowOf = (title) => rows().find((row) => row.includes(title));

async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await pass();
}

async function show(homework, { at = NOW, ...otherReplies } = {}) {
  jest.useFakeTimers({ now: new Date(at) });
  selectChild('mia');
  const calls = answerCalls({
    'GET /children': { children: [sampleChild, { ...sampleChild, id: 'leo', firstName: 'Leo' }] },
    [HOMEWORK]: typeof homework === 'function' ? homework : () => reply(homework),
    ...otherReplies,
  });
  renderPart(
    <>
      <Homework />
      <TabBar state={{ routes: [], index: 0 }} insets={{ bottom: 0 }} />
    </>,
  );
  for (let step = 0; step < 3; step += 1) await pass();
  return calls;
}

it('says when no homework is set, and shows new work on a pull', async () => {
  const days = {};
  await show(days);
  expect(screen.getByText('No homework set.')).toBeOnTheScreen();
  for (const [title, date] of [
    ['Sums', '2027-03-11'],
    ['Poems', '2027-03-12'],
  ]) {
    days[date] = [task(title)];
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await pass();
    await pass();
    expect(titles()).toContain(title);
  }
});

it('heads each day with its name and load, under a line that sums up', async () => {
  await show({
    '2027-03-08': [task('Late sums')],
    '2027-03-10': [done('One'), done('Two'), task('Three')],
    '2027-03-11': [task('Four'), task('Five')],
    '2028-01-31': [task('Six')],
  });
  expect(screen.getAllByTestId('head').map((head) => textOf(head).replaceAll('|', ''))).toEqual([
    'Overdue · Mon 8 Mar0 of 1 done, about 40 min left',
    'Today · Wed 10 Mar2 of 3 done, about 40 min left',
    'Tomorrow · Thu 11 Mar0 of 2 done, about 1 h 20 min left',
    'Monday 31 January 20280 of 1 done, about 40 min left',
  ]);
  expect(screen.getByText('1 overdue · 1 due today')).toBeOnTheScreen();
});

it('says on each row what applies to it', async () => {
  await show({
    '2027-03-10': [
      done('Redone', { type: 'revision', previousPercent: 60, late: true }),
      done('Essay', { attemptState: 'marking', score: null, percent: null, passed: null }),
      task('Again', { type: 'revision', previousPercent: 60 }),
      task('Shut', { closesAt: '2027-03-10T04:00:00Z' }),
    ],
    '2027-03-20': [
      task('Soon', { opensAt: '2027-03-10T06:30:00Z' }),
      task('Next', { opensAt: '2027-03-10T13:00:00Z' }),
      task('Later', { opensAt: '2027-03-14T13:00:00Z', kind: 'challenge' }),
      task('Distant', { opensAt: '2027-03-16T13:00:00Z' }),
    ],
  });
  expect(rowOf('Redone')).toMatch(/Maths\| · \|20 questions · 40 min\|80\|%.*Revision\|60% → 80%\|Late\|Done/);
  expect(rowOf('Essay')).toMatch(/Awaiting marking\|New work\|Done/);
  expect(rowOf('Again')).toMatch(/Revision\|Last time 60%\|To do/);
  expect(rowOf('Shut')).toMatch(/New work\|Missed/);
  expect(rowOf('Soon')).toContain('Not open yet');
  expect(['Soon', 'Next', 'Later', 'Distant'].map((title) => rowOf(title).split('|').at(-3))).toEqual([
    'Opens at 5:30 pm',
    'Opens tomorrow',
    'Weekly challenge\nOpens Monday',
    'Opens Wed 17 Mar',
  ]);
});

it('leads to Report, to Live even when overdue, or to the details', async () => {
  await show({
    '2027-03-09': [task('Begun', { attemptId: 'open', attemptState: 'in_progress' })],
    '2027-03-10': [done('Finished'), task('Unsat', { closesAt: '2027-03-14T12:59:59Z' })],
  });
  const paper = { subject: 'maths', questionCount: 20, writingIndexes: [] };
  queryClient.setQueryData(queryKeys.sittings, [{ attemptId: 'open', paper, answered: 7, elapsedSeconds: 600 }]);
  await pass();
  expect(rowOf('Begun')).toMatch(/7 of 20 answered.*Overdue/);
  expect(screen.getByText('0 of 1 done, about 30 min left')).toBeOnTheScreen();

  await press(/Finished/);
  await press(/Begun/);
  expect(router.navigate.mock.calls.flat()).toEqual([
    { pathname: '/report/[attemptId]', params: { attemptId: 'sat' } },
    { pathname: '/live/[attemptId]', params: { attemptId: 'open' } },
  ]);
  await press(/Unsat/);
  expect(screen.getByText('Sun 14 Mar, 11:59 pm')).toBeOnTheScreen();
});

it('filters by type, subject and what is not done, without changing a day’s load', async () => {
  await show({
    '2027-03-10': [done('A'), task('B', { subject: 'reading' }), task('C', { type: 'revision' })],
  });
  await press('Not done', 'checkbox');
  expect(titles()).toEqual(['B', 'C']);
  await press('Revision', 'checkbox');
  expect(titles()).toEqual(['C']);
  await press('New work', 'checkbox');
  expect(titles()).toEqual(['B']);
  await press('Subject: All subjects');
  await press('Maths', 'radio');
  expect(titles()).toEqual([]);
  expect(screen.getByText(/^1 of 3 done/)).toBeOnTheScreen();
  await press('Clear filters');
  expect(titles()).toEqual(['A', 'B', 'C']);
});

it('names missed work for a week, by the one word', async () => {
  await show({ '2027-03-08': [task('Shut', { closesAt: '2027-03-08T12:59:59Z' })] }, { at: '2027-03-09T00:00:00Z' });
  for (const text of ['1 missed', 'Missed · Mon 8 Mar']) expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.getByLabelText('Mon 8 March: missed')).toBeOnTheScreen();
  await press(/Shut/);
  expect(screen.queryByText(/Overdue|Up to date/)).toBeNull();
});

it('folds finished and long-missed work away until it is asked for, here from the week strip', async () => {
  await show({
    '2027-03-01': [task('Shut', { closesAt: '2027-03-02T00:00:00Z' })],
    '2027-03-09': [done('Finished')],
  });
  expect(titles()).toEqual([]);
  expect(screen.getByText('Up to date')).toBeOnTheScreen();
  await press('Tue 9 March: done');
  expect(titles()).toEqual(['Finished', 'Shut']);
  await press('Hide 2 past days');
  expect(titles()).toEqual([]);
});

it('loads earlier terms one at a time, and can try again after a failure', async () => {
  let failing = true;
  await show(({ params: { before } }) => {
    if (!before) return reply({}, { before: '2026-12-02', termLabel: 'Term 4 2026' });
    if (failing) throw refusal(503);
    return before === '2026-12-02'
      ? reply({ '2026-12-01': [done('Summer')] }, { before: '2026-09-02', termLabel: 'Term 3 2026' })
      : reply({ '2026-09-01': [done('Spring')] });
  });
  await press('More from Term 4 2026');
  await pass();
  expect(screen.getByText(/Couldn’t load earlier work/)).toBeOnTheScreen();
  failing = false;
  await press('More from Term 4 2026');
  expect(titles()).toEqual(['Summer']);
  await press('More from Term 3 2026');
  expect(titles()).toEqual(['Spring', 'Summer']);
  expect(screen.queryByText(/More from/)).toBeNull();
});

it('turns a task overdue, and the week over, at Sydney’s midnight with no network', async () => {
  await show({ '2027-04-04': [task('Sunday’s')], '2027-04-05': [task('Monday’s')] }, { at: '2027-04-04T13:59:00Z' });
  act(() => onlineManager.setOnline(false));
  await pass(MINUTE - 2000);
  expect(rowOf('Sunday’s')).toContain('To do');
  expect(screen.getByText('This week, 29 Mar – 4 Apr')).toBeOnTheScreen();
  await pass(3000);
  expect(rowOf('Sunday’s')).toContain('Overdue');
  expect(screen.getByLabelText('Today 5 April: to do')).toBeOnTheScreen();
  expect(screen.getByText(/^Offline – last updated/)).toBeOnTheScreen();
});

it('never shows one child’s slow reply under the other', async () => {
  const slowly = () =>
    new Promise((resolve) => setTimeout(() => resolve(reply({ '2027-03-10': [task('Mia’s')] })), 5000));
  await show(slowly, { 'GET /children/leo/homework': () => reply({ '2027-03-10': [task('Leo’s')] }) });
  act(() => selectChild('leo'));
  await pass();
  await pass(10_000);
  expect(titles()).toEqual(['Leo’s']);
});

it('counts the badge from the list, offline across midnight too', async () => {
  await show({ '2027-03-14': [task('Closing', { closesAt: '2027-03-14T12:59:59Z' })] }, { at: '2027-03-14T12:59:00Z' });
  act(() => onlineManager.setOnline(false));
  expect(screen.getByRole('tab', { name: 'Homework, 1 to do' })).toBeOnTheScreen();
  await pass(MINUTE + 1000);
  expect(screen.getByRole('tab', { name: 'Homework' })).toBeOnTheScreen();
  expect(screen.getByText('1 missed')).toBeOnTheScreen();
});

it('shows the children together, each row under a name, until one is picked', async () => {
  const leos = ({ params: { before } }) =>
    before
      ? reply({ '2026-12-01': [done('Summer')] })
      : reply(
          { '2027-03-10': [task('Shared')], '2027-03-11': [task('His')] },
          { before: '2026-12-02', termLabel: null },
        );
  await show({ '2027-03-10': [task('Shared')] }, { 'GET /children/leo/homework': leos });
  expect(titles()).toEqual(['Shared']);
  await press('All children', 'radio');
  await pass();
  expect(titles()).toEqual(['His', 'Shared', 'Shared']);
  expect(
    screen
      .getAllByRole('heading', { name: /^(Mia|Leo)$/ })
      .map(textOf)
      .sort(),
  ).toEqual(['Leo', 'Leo', 'Mia']);
  expect(screen.getByText('2 due today')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Homework, 3 to do' })).toBeOnTheScreen();
  await press('Load earlier work');
  await pass();
  expect(titles()).toContain('Summer');

  act(() => selectChild('leo'));
  await pass();
  expect(titles()).toEqual(['His', 'Shared']);
});

it('shows no part of the family’s work while one child’s cannot be read', async () => {
  await show({ '2027-03-10': [done('Hers')] });
  await press('All children', 'radio');
  await pass();
  expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
  expect(screen.queryByText('Up to date')).toBeNull();
});

it('lists a trial’s papers as one group, each by the child’s own way through it', async () => {
  const paper = (position, fields) =>
    task(`Part ${position}`, {
      trial: trialPlace(position, { isReleased: false }),
      opensAt: '2027-03-10T04:00:00Z',
      ...fields,
    });
  const waiting = { closesAt: '2027-03-10T05:10:00Z' };
  await show({
    '2027-03-10': [
      paper(1, { status: 'done', attemptId: 'a1', attemptState: 'marking' }),
      ...[2, 3, 4].map((place) => paper(place, waiting)),
      task('Poems'),
    ],
  });
  expect(screen.getByTestId('trial-group')).toHaveTextContent(
    /Sample trialOpened Wed 10 Mar, 3:00 pm \(Sydney\)Part 1.*Part 2.*Part 3.*Part 4/,
  );
  expect(rowOf('Part 1')).toMatch(/Awaiting results.*Paper 1 of 4.*Done/);
  expect(rowOf('Part 2')).toMatch(/Start by 4:10 pm.*To do/);
  expect(rowOf('Part 3')).toMatch(/After paper 2.*To do/);
  await press(/Part 3/);
  expect(screen.getByText(/for 30 minutes after the paper before it/)).toBeOnTheScreen();
  expect(screen.queryByText(/midnight|^Closes$|^Start by$/)).toBeNull();

  jest.setSystemTime(Date.parse(NOW) + 11 * MINUTE);
  await pass(1100);
  expect(rows().filter((row) => row.includes('Missed'))).toHaveLength(3);
});
