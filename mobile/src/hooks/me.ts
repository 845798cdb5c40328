import {
  mutationOptions,
  queryOptions,
  useMutation,
  useMutationState,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { CalendarReply, Me, Prefs } from '@tracker/core/contract/accounts';

import type { ApiError } from '@/services/apiError';
import { api } from '@/services/http';
import { keptOffline, queryClient } from '@/services/queryClient';

import { useAction } from './action';
import { showToast } from './toast';

export const meQuery = queryOptions({
  queryKey: ['me'],
  queryFn: ({ signal }) => api.get<Me>('/me', { signal }),
  ...keptOffline,
});

type PrefChange = Partial<Prefs>;
const PREF_CHANGES = 'pref-changes';

async function noteSaved(change: PrefChange): Promise<void> {
  await queryClient.cancelQueries(meQuery);
  queryClient.setQueryData(
    meQuery.queryKey,
    (me) => me && { ...me, prefs: { ...me.prefs, ...change }, emailChosen: me.emailChosen || 'byEmail' in change },
  );
}

/** Saves only what has changed, after any change before it. */
const savingPrefs = mutationOptions({
  mutationKey: [PREF_CHANGES],
  scope: { id: PREF_CHANGES },
  mutationFn: (change: PrefChange) => api.put('/prefs', change),
  onSuccess: (_reply, change) => noteSaved(change),
  onError: (error) => showToast(`Not saved. ${error.message}`, 'danger'),
});

export const useSavePrefs = (): UseMutationResult<unknown, ApiError, PrefChange> => useAction(savingPrefs);

/** A change shows at once, and is taken back if it cannot be saved. */
export function usePrefs(saved: Prefs): [Prefs, (change: PrefChange) => void] {
  // A second tap on a switch is meant.
  const { mutate } = useMutation(savingPrefs);
  const unsaved = useMutationState({
    filters: { mutationKey: [PREF_CHANGES], status: 'pending' },
    select: ({ state }) => state.variables as PrefChange,
  });
  return [Object.assign({}, saved, ...unsaved), mutate];
}

/** Makes a new address, which it gives, or ends the calendar. Changes take turns, so the last address is the one in use. */
export function useCalendarChange(): UseMutationResult<string | undefined, ApiError, 'make' | 'end'> {
  return useAction({
    scope: { id: 'calendar' },
    mutationFn: async (change) =>
      change === 'make' ? (await api.post<CalendarReply>('/me/calendar')).url : void (await api.delete('/me/calendar')),
    onSuccess: (url) =>
      queryClient.setQueryData(meQuery.queryKey, (me) => me && { ...me, hasCalendar: url !== undefined }),
    // The change may have been made though its reply was lost.
    onError: () => void queryClient.invalidateQueries(meQuery),
  });
}

export function useRequestDeletion(): UseMutationResult<unknown, ApiError, void> {
  return useAction({
    mutationFn: () => api.post('/deletion-requests'),
    // The request may have been recorded though its reply was lost.
    onSettled: () => void queryClient.invalidateQueries(meQuery),
  });
}
