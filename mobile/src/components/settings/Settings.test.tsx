import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import Settings from '@/app/(parent)/settings';
import { readTokens } from '@/services/tokens';
import { scheduler } from '@/testing/backgroundTasks';
import { system } from '@/testing/notifications';
import { answerCalls, renderPart, sampleMe } from '@/testing/render';

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));

it('saves quick changes in turn, keeping one made on another phone', async () => {
  let prefs = { ...sampleMe.prefs, resultReady: true, byEmail: false };
  answerCalls({
    'GET /me': () => ({ ...sampleMe, prefs }),
    'PUT /prefs': ({ body }) => (prefs = { ...prefs, ...body }),
  });
  renderPart(<Settings />);
  await screen.findByText(/every 15 minutes at best/);
  prefs = { ...prefs, challengeReport: false };
  await press(/Paper started/, 'switch');
  await press(/Paper stalled/, 'switch');
  await press(/Result ready/, 'switch');
  await press(/Also by e-mail/, 'switch');
  await waitFor(() => expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(3));
  await waitFor(() =>
    expect(prefs).toEqual({
      paperStarted: false,
      stalled: false,
      challengeDeadline: true,
      challengeReport: false,
      resultReady: false,
      byEmail: true,
    }),
  );
});

it('opens system settings when notifications are refused', async () => {
  system.status = 'denied';
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  answerCalls({ 'GET /me': sampleMe });
  renderPart(<Settings />);
  await screen.findByText('Notifications are off in system settings');
  await press('Open system settings');
  expect(openSettings).toHaveBeenCalled();
});

it('offers to ask on a fresh install, and promises no background check where there is none', async () => {
  system.status = 'undetermined';
  scheduler.restricted = true;
  answerCalls({ 'GET /me': sampleMe, 'PUT /me/push-token': {} });
  renderPart(<Settings />);
  await screen.findByText(/can’t check for notifications while it is closed/);
  await press('Allow notifications');
  await waitFor(() => expect(screen.queryByText('Allow notifications')).not.toBeOnTheScreen());
  expect(system.status).toBe('granted');
});

it('keeps the confirmation open when a deletion request fails', async () => {
  answerCalls({ 'GET /me': sampleMe });
  renderPart(<Settings />);
  await press('Request data deletion');
  await press('Request deletion');
  await screen.findByText(/Couldn’t reach the server/);
  expect(screen.queryByText('Data deletion requested')).toBeNull();
});

it('signs out even when the server cannot be reached', async () => {
  // It goes on trying, which must end with the test.
  jest.useFakeTimers();
  answerCalls({});
  renderPart(<Settings />);
  await press('Sign out');
  expect(readTokens()).toBeNull();
});

it('makes a calendar address, opens it, and ends it', async () => {
  const url = 'https://tests.example.edu.au/calendar.ics?token=sample';
  const calls = answerCalls({
    'GET /me': { ...sampleMe, hasCalendar: false },
    'POST /me/calendar': { url },
    'DELETE /me/calendar': {},
  });
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  renderPart(<Settings />);
  await press(/Homework in your calendar/);
  await press('Get my address');
  await screen.findByText(url);
  await press('Open in my calendar app');
  expect(openURL).toHaveBeenCalledWith('webcal://tests.example.edu.au/calendar.ics?token=sample');
  await press('End the calendar');
  await screen.findByRole('button', { name: 'Get my address' });
  expect([screen.queryByText(url), calls.at(-1).method]).toEqual([null, 'delete']);
});

it('offers to replace a calendar address whose reply was lost', async () => {
  let hasCalendar = false;
  answerCalls({ 'GET /me': () => ({ ...sampleMe, hasCalendar }) });
  renderPart(<Settings />);
  await press(/Homework in your calendar/);
  hasCalendar = true;
  await press('Get my address');
  await screen.findByRole('button', { name: 'Replace the address' });
  expect(screen.getByText(/Couldn’t reach the server/)).toBeOnTheScreen();
});
