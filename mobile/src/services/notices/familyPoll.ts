import { focusManager, onlineManager } from '@tanstack/react-query';
import type { NoticesQuery, NoticesReply } from '@tracker/core/contract/notices';
import { SECOND } from '@tracker/core/rules/time';
import { create } from 'zustand';

import { retryDelay, toApiError } from '../apiError';
import { api } from '../http';
import { pause } from '../pause';
import { readCursor } from './ledger';
import { systemNotices } from './systemNotices';

const WAIT_SECONDS = 25;
/** A reply that is this much later than the server would hold it is lost. */
const LATE_BY = 5 * SECOND;
/** Lets a burst of changes share a reply. */
const BETWEEN_POLLS = 200;

/** `after` is the cursor that the reply answers; undefined on a phone's very first poll. */
type Listener = (reply: NoticesReply, after: number | undefined) => Promise<void> | void;

/** Only while `current` would a change on the server have reached this phone. */
export const useFamilyPoll = create<{ status: 'catching_up' | 'current' | 'failing' }>(() => ({
  status: 'catching_up',
}));

export function askForNotices(params: Partial<NoticesQuery>, signal?: AbortSignal): Promise<NoticesReply> {
  const held = params.wait ? { timeout: params.wait * SECOND + LATE_BY } : {};
  return api.get<NoticesReply>('/notifications', { params, signal, ...held });
}

const listeners = new Set<Listener>();
let stopPolling: (() => void) | undefined;
let sittingFollowers = 0;
/** Set while the latest poll would sleep through a child's answers. */
let catchUpOnSittings: (() => void) | undefined;

/** Only while something shows an open paper does each answer in it end the poll. Returns a function that stops this. */
export function followSittings(): () => void {
  sittingFollowers += 1;
  catchUpOnSittings?.();
  return () => void (sittingFollowers -= 1);
}

function startPolling(): () => void {
  let after: number | undefined;
  let run = new AbortController();

  /** Polls for as long as the app's visibility and network stay as they are. */
  async function poll(signal: AbortSignal): Promise<void> {
    const visible = focusManager.isFocused();
    // A hidden app polls only if it can raise a notice that will be seen.
    if (!onlineManager.isOnline() || (!visible && (await systemNotices.permission()) !== 'granted')) return;
    after ??= await readCursor();
    let seen: string | undefined;
    let failures = 0;
    while (!signal.aborted) {
      try {
        // Catching up is never held, so that it shows at once whether the server can be reached.
        const holding = seen ? { seen, wait: WAIT_SECONDS, sittings: sittingFollowers > 0 } : undefined;
        catchUpOnSittings = holding?.sittings === false ? restart : undefined;
        const reply = await askForNotices({ after, visible, ...holding }, signal);
        if (signal.aborted) return;
        const answered = after;
        [after, seen, failures] = [reply.cursor, reply.stamp, 0];
        await Promise.allSettled([...listeners].map(async (listener) => listener(reply, answered)));
        if (!signal.aborted) useFamilyPoll.setState({ status: 'current' });
        await pause(BETWEEN_POLLS);
      } catch (error) {
        if (signal.aborted) return;
        [seen, failures] = [undefined, failures + 1];
        useFamilyPoll.setState({ status: 'failing' });
        await pause(retryDelay(failures, toApiError(error)));
      }
    }
  }

  const halt = (): void => {
    run.abort();
    catchUpOnSittings = undefined;
    useFamilyPoll.setState({ status: 'catching_up' });
  };
  const restart = (): void => {
    halt();
    run = new AbortController();
    void poll(run.signal);
  };
  const stops = [focusManager.subscribe(restart), onlineManager.subscribe(restart), halt];
  restart();
  return () => stops.forEach((stop) => stop());
}

/** One held poll serves every listener, and runs while there is one. Returns a function that stops listening. */
export function onFamilyNews(listener: Listener): () => void {
  if (listeners.add(listener).size === 1) stopPolling = startPolling();
  return () => {
    if (listeners.delete(listener) && listeners.size === 0) stopPolling?.();
  };
}
