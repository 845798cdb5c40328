import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { router, useLocalSearchParams } from 'expo-router';

import EmailLink from '@/app/(auth)/email-link';
import SignIn from '@/app/(auth)/sign-in';
import NotFoundRoute from '@/app/+not-found';
import { useSession } from '@/hooks/session';
import { readTokens, writeTokens } from '@/services/tokens';
import { answerCalls, Providers, refusal, sampleMe, sampleTokens } from '@/testing/render';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

const show = (route) => render(route, { wrapper: Providers });
const press = (name, role = 'button') => fireEvent.press(screen.getByRole(role, { name }));
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const refuse =
  (...how) =>
  () =>
    Promise.reject(refusal(...how));

beforeEach(() => {
  writeTokens(null);
  useSession.setState({ parentId: null, returnTo: null });
});

describe('Sign in', () => {
  it('names each fault beside its field, and asks for no password for a link', async () => {
    const calls = answerCalls({ 'POST /auth/email-link': {} });
    show(<SignIn />);
    type('E-mail', 'parent@');
    press('Sign in');
    await screen.findByText(/Enter an e-mail address like/);
    await screen.findByText('Enter your password');
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('parent@');

    type('E-mail', ' Parent@Example.com ');
    press('Send me a sign-in link');
    await screen.findByText(/If parent@example.com has an account/);
    expect(screen.queryByText('Enter your password')).toBeNull();
    expect(calls.map(({ body }) => body)).toEqual([{ email: 'parent@example.com' }]);
  });

  it('resends to the address that was refused, whatever is typed since', async () => {
    const calls = answerCalls({
      'POST /auth/sign-in': refuse(403, 'email_unconfirmed'),
      'POST /auth/resend-confirmation': {},
    });
    show(<SignIn />);
    type('E-mail', 'parent@example.com');
    type('Password', 'a sample password');
    press('Sign in');
    await screen.findByText('Confirm your e-mail first');
    type('E-mail', 'other');
    press('Resend');
    await screen.findByText('Check your e-mail');
    expect(calls.at(-1).body).toEqual({ email: 'parent@example.com' });
  });

  it('promises no mail once the address has reached its limit', async () => {
    answerCalls({ 'POST /auth/email-link': { waitSeconds: 130 } });
    show(<SignIn />);
    type('E-mail', 'parent@example.com');
    press('Send me a sign-in link');
    await screen.findByText(/at most 5 e-mails in 15 minutes.*again in 3 minutes/);
    expect(screen.queryByText('Check your e-mail')).toBeNull();
  });

  it('opens registration on the website', () => {
    show(<SignIn />);
    press('Create account', 'link');
    expect(openURL).toHaveBeenCalledWith(expect.stringMatching(/^http.*\/register$/));
  });

  it.each([
    ['the tour on a first run', { 'GET /me': sampleMe }, '/tour'],
    ['the remembered place afterwards', { 'GET /me': { ...sampleMe, tourSeen: true } }, '/homework'],
    ['the remembered place when the server cannot say', {}, '/homework'],
  ])('leads to %s', async (_, replies, place) => {
    answerCalls(replies);
    show(<SignIn />);
    writeTokens(sampleTokens);
    act(() => void useSession.setState({ parentId: sampleMe.id, returnTo: '/homework' }));
    await waitFor(() => expect(router.replace.mock.calls).toEqual([[place]]));
  });

  it('skips a tour that this phone has shown, and tells the server at last', async () => {
    const calls = answerCalls({ 'GET /me': sampleMe, 'PUT /me/tour-seen': {} });
    await AsyncStorage.setItem('tracker.tourSeen', sampleMe.id);
    writeTokens(sampleTokens);
    useSession.setState({ parentId: sampleMe.id });
    show(<SignIn />);
    await waitFor(() => expect(calls.at(-1).route).toBe('PUT /me/tour-seen'));
    expect(router.replace.mock.calls).toEqual([['/']]);
  });
});

describe('a mailed link', () => {
  it('is spent only by a tap, and can be tried again after a network fault', async () => {
    useLocalSearchParams.mockReturnValue({ token: 'mailed' });
    const calls = answerCalls({});
    show(<EmailLink />);
    await screen.findByText('Finish signing in');
    expect(calls.map(({ route }) => route)).not.toContain('POST /auth/email-link/redeem');
    press('Continue');
    await screen.findByText(/Couldn’t reach the server/);

    answerCalls({ 'POST /auth/email-link/redeem': sampleTokens, 'GET /me': sampleMe });
    press('Continue');
    await waitFor(() => expect(router.replace).toHaveBeenCalledWith('/tour'));
    expect(readTokens()).toEqual(sampleTokens);
  });

  it('says that it is dead before any tap', async () => {
    useLocalSearchParams.mockReturnValue({ token: 'spent' });
    answerCalls({ 'POST /auth/email-link/check': refuse(401, 'link_invalid') });
    show(<EmailLink />);
    await screen.findByText('This link no longer works');
    expect(screen.queryByText('Continue')).toBeNull();
  });

  it('leads to Sign in when it has no token', () => {
    useLocalSearchParams.mockReturnValue({});
    show(<EmailLink />);
    press('Go to Sign in');
    expect(router.dismissTo).toHaveBeenCalledWith('/sign-in');
  });
});

it('gives an unknown link a way home', () => {
  show(<NotFoundRoute />);
  press('Go to Today');
  expect(router.dismissTo).toHaveBeenCalledWith('/');
});
