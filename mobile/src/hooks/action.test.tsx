import { act, renderHook, waitFor } from '@testing-library/react-native';

import { Providers } from '@/testing/render';

import { useAction } from './action';

const renderAction = (mutationFn) => renderHook(() => useAction({ mutationFn }), { wrapper: Providers }).result;
const wait = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

it('acts once for two taps, however quick the reply, and again for a later one', async () => {
  jest.useFakeTimers();
  const work = jest.fn(async () => 'done');
  const action = renderAction(work);
  const onSuccess = jest.fn();
  const tap = () => act(() => action.current.mutate('same', { onSuccess }));
  tap();
  tap();
  await wait(300);
  tap();
  expect(action.current.isPending).toBe(true);
  await wait(101);
  expect([work.mock.calls.length, onSuccess.mock.calls.length, action.current.data]).toEqual([1, 1, 'done']);

  tap();
  await wait(401);
  expect(work).toHaveBeenCalledTimes(2);
});

it('can be tried again at once after a failure', async () => {
  const work = jest.fn().mockRejectedValueOnce(new Error('No reply')).mockResolvedValue('done');
  const action = renderAction(work);
  act(() => action.current.mutate());
  await waitFor(() => expect(action.current.isError).toBe(true));
  act(() => action.current.mutate());
  await waitFor(() => expect(action.current.data).toBe('done'));
});
