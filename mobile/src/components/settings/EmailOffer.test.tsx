import { act, fireEvent, screen } from '@testing-library/react-native';

import { answerCalls, renderPart, sampleChild, sampleMe } from '@/testing/render';

import { EmailOffer } from './EmailOffer';

const offer = () => screen.queryByText('Get notices by e-mail?');
const settle = () => act(() => jest.advanceTimersByTimeAsync(50));

async function show(replies) {
  jest.useFakeTimers();
  const me = { ...sampleMe, emailChosen: false };
  const calls = answerCalls({ 'GET /me': me, 'GET /children': { children: [sampleChild] }, ...replies });
  renderPart(<EmailOffer />);
  await settle();
  return calls;
}

it.each([
  ['Turn on e-mail', true],
  ['No thanks', false],
])('saves “%s” once for two taps, and goes', async (label, byEmail) => {
  const calls = await show({ 'PUT /prefs': {} });
  fireEvent.press(screen.getByText(label));
  fireEvent.press(screen.getByText(label));
  await act(() => jest.advanceTimersByTimeAsync(450));
  expect(calls.filter(({ method }) => method === 'put').map(({ body }) => body)).toEqual([{ byEmail }]);
  expect(offer()).toBeNull();
});

it('stays when the answer cannot be saved', async () => {
  await show({});
  fireEvent.press(screen.getByText('Turn on e-mail'));
  await settle();
  expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
  expect(offer()).toBeOnTheScreen();
});

it.each([
  ['before a child is linked', { 'GET /children': { children: [] } }],
  ['once it has been answered', { 'GET /me': { ...sampleMe, emailChosen: true } }],
])('is not made %s', async (_, replies) => {
  await show(replies);
  expect(offer()).toBeNull();
});
