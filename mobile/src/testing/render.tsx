import { QueryClientProvider } from '@tanstack/react-query';
import { configure, render } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { ToastHost } from '@/components/ui/ToastHost';
import { transport } from '@/services/http';
import { queryClient } from '@/services/queryClient';
import { writeTokens } from '@/services/tokens';

configure({ asyncUtilTimeout: 20_000 });

export const sampleTokens = { parentId: 'parent-1', sessionToken: 'session-1', refreshToken: 'refresh-1' };
export const sampleMe = {
  id: 'parent-1',
  email: 'parent@example.com',
  displayName: 'Sample Parent',
  tourSeen: false,
  prefs: { paperStarted: true, stalled: true, challengeDeadline: true, challengeReport: true },
  deletionRequestedAt: null,
};
export const sampleChild = {
  id: 'mia',
  firstName: 'Mia',
  nickname: 'Swift Wombat',
  yearLevel: 6,
  track: 'selective',
  outstanding: 0,
};

export function Providers({ children }) {
  return (
    <QueryClientProvider client={queryClient}>
      {children}
      <ToastHost />
    </QueryClientProvider>
  );
}

/** Renders a part as a signed-in parent sees it. */
export function renderPart(part) {
  writeTokens(sampleTokens);
  return render(part, { wrapper: Providers });
}

/** Throw this from a reply to refuse the call as the server would. */
export const refusal = (status, code = 'refused', message = code, headers = {}) =>
  new AxiosError(message, undefined, undefined, undefined, { status, headers, data: { error: { code, message } } });

/**
 * Answers the app's calls from a table, such as `{ 'GET /children': body }`; a function is given the request.
 * Any other call fails as a network fault. Returns the calls made.
 */
export function answerCalls(replies) {
  const calls = [];
  transport.defaults.adapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const request = { ...config, route, body: config.data && JSON.parse(config.data) };
    calls.push(request);
    if (!(route in replies)) throw new AxiosError('Network Error', 'ERR_NETWORK');
    const data = typeof replies[route] === 'function' ? await replies[route](request) : replies[route];
    return { status: 200, statusText: 'OK', headers: {}, config, data };
  };
  return calls;
}
