import type { Live, LiveReminder } from '@tracker/core/contract/live';
import type { ReminderBody } from '@tracker/core/contract/reminders';
import { REMINDER_WAIT } from '@tracker/core/rules/reminders';
import { SECOND } from '@tracker/core/rules/time';
import { useRef } from 'react';

import { isPassing, type ApiError } from '@/services/apiError';
import { api, path } from '@/services/http';
import { queryClient, queryKeys } from '@/services/queryClient';

import { useAction } from './action';

const REPLY_WITHIN = 4 * SECOND;
const RETRIES = 2;

/** The server may have taken the reminder, though no reply says so. */
export const isInDoubt = (error: ApiError): boolean => isPassing(error) && error.status !== 429;

const logOf = (attemptId: string): LiveReminder[] =>
  queryClient.getQueryData<Live>(queryKeys.attempt(attemptId, 'live'))?.reminders ?? [];

/** One reminder, however many calls it takes. */
interface Sending {
  requestId: string;
  startedAt: number;
  loggedBefore: number;
}

async function post(attemptId: string, text: string, { requestId, loggedBefore }: Sending): Promise<void> {
  const body: ReminderBody = { text, requestId };
  await api.post(path`/attempts/${attemptId}/reminders`, body, { timeout: REPLY_WITHIN }).catch((error: ApiError) => {
    const isLogged = logOf(attemptId)
      .slice(loggedBefore)
      .some((reminder) => reminder.text === text);
    if (!(isInDoubt(error) && isLogged)) throw error;
  });
}

/** Sends a reminder. Calls after one that failed carry its id, so that the child never gets it twice. */
export function useSendReminder(attemptId: string): (text: string) => Promise<void> {
  const unconfirmed = useRef<Sending>(undefined);
  const { mutateAsync } = useAction({
    mutationFn: ({ text, sending }: { text: string; sending: Sending }) => post(attemptId, text, sending),
    retry: (failures, error) => failures < RETRIES && isInDoubt(error),
    retryDelay: SECOND,
  });
  return async (text) => {
    const startedAt = Date.now();
    // Once the wait between reminders is over, the same words are a new reminder.
    if (!unconfirmed.current || startedAt - unconfirmed.current.startedAt >= REMINDER_WAIT) {
      const requestId = `${startedAt}-${Math.random().toString(36).slice(2)}`;
      unconfirmed.current = { requestId, startedAt, loggedBefore: logOf(attemptId).length };
    }
    await mutateAsync({ text, sending: unconfirmed.current });
    unconfirmed.current = undefined;
  };
}
