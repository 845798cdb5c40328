import { onlineManager, useQuery } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { Text } from '@/components/ui/Text';
import { ApiError } from '@/services/apiError';
import { queryClient } from '@/services/queryClient';
import { renderPart } from '@/testing/render';

import { QueryState } from './QueryState';

const pass = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

function Sample({ queryFn }) {
  return <QueryState query={useQuery({ queryKey: ['sample'], queryFn })}>{(data) => <Text>{data}</Text>}</QueryState>;
}

async function show(queryFn, cachedAt?) {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 18, 0) });
  if (cachedAt) queryClient.setQueryData(['sample'], 'Cached tasks', { updatedAt: cachedAt.getTime() });
  renderPart(<Sample queryFn={queryFn} />);
  await pass(10);
}

it('shows a skeleton only after a second', async () => {
  await show(() => new Promise(() => {}));
  expect(screen.queryByLabelText('Loading')).toBeNull();
  await pass(1000);
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('offers Retry after a time-out', async () => {
  await show(jest.fn().mockRejectedValueOnce(new ApiError('timeout', 'Too slow')).mockResolvedValue('Fresh tasks'));
  fireEvent.press(screen.getByText('Retry'));
  await pass(10);
  expect(screen.getByText('Fresh tasks')).toBeOnTheScreen();
});

it.each([
  [new Date(2027, 2, 10, 16, 42), 'Offline – last updated 4:42 pm'],
  [new Date(2027, 2, 9, 16, 42), 'Offline – last updated Tue 9 Mar, 4:42 pm'],
])('shows a cached reply offline, with its age', async (cachedAt, line) => {
  onlineManager.setOnline(false);
  await show(jest.fn(), cachedAt);
  expect(screen.getByText('Cached tasks')).toBeOnTheScreen();
  expect(screen.getByText(line)).toBeOnTheScreen();
});

it('hides a cached reply that the server no longer gives', async () => {
  await show(() => Promise.reject(new ApiError('not_found', 'Gone', 404)), new Date(2027, 2, 9));
  expect(screen.queryByText('Cached tasks')).toBeNull();
  expect(screen.getByText('Go to Today')).toBeOnTheScreen();
});

it.each([
  [new ApiError('network', 'It failed')],
  [new ApiError('timeout', 'It failed')],
  [new ApiError('unexpected', 'It failed', 503)],
])('repeats a first request after %j, and shows the failure until it succeeds', async (error) => {
  const slowly = () => new Promise((resolve) => setTimeout(resolve, 3000, 'Fresh tasks'));
  const queryFn = jest.fn().mockRejectedValueOnce(error).mockImplementation(slowly);
  await show(queryFn);
  expect(screen.getByText('It failed')).toBeOnTheScreen();
  await pass(2000);
  expect(queryFn).toHaveBeenCalledTimes(2);
  expect(screen.getByText('It failed')).toBeOnTheScreen();
  await pass(3000);
  expect(screen.getByText('Fresh tasks')).toBeOnTheScreen();
});

it('repeats neither a refusal nor what has left the screen', async () => {
  const queryFn = jest.fn().mockRejectedValueOnce(new ApiError('retake', 'Hidden', 409));
  await show(queryFn.mockRejectedValue(new ApiError('network', 'It failed')));
  await pass(30_000);
  expect(queryFn).toHaveBeenCalledTimes(1);
  fireEvent.press(screen.getByText('Retry'));
  await pass(10);
  screen.unmount();
  await pass(30_000);
  expect(queryFn).toHaveBeenCalledTimes(2);
});
