import { BUILD_TAG } from '@tracker/core/contract/build';
import type { AxiosError, AxiosResponse } from 'axios';

import { transport } from './http';

let reloading: Promise<never> | undefined;

const isTyping = (): boolean =>
  [...document.querySelectorAll<HTMLInputElement>('input:not([type=checkbox]), textarea')].some(({ value }) => value);

/** Without the old worker, which on a slow network would answer with the old page again. The new page brings its own. */
async function reload(): Promise<never> {
  const registration = await navigator.serviceWorker?.getRegistration();
  await registration?.unregister();
  location.reload();
  return new Promise(() => undefined);
}

/** Never settles for a reply from another build, so that this one neither shows nor stores it. */
function reloadIfOutdated(reply: AxiosResponse | undefined): Promise<never> | undefined {
  // What a write answers, such as a new pair of tokens, cannot be asked for again.
  if (reply?.config.method !== 'get') return undefined;
  const ours = document.querySelector<HTMLMetaElement>(`meta[name=${BUILD_TAG}]`)?.content;
  const theirs: unknown = reply.headers[BUILD_TAG];
  if (!ours || !theirs || ours === theirs) return undefined;
  // Once for each pair, or servers that are being upgraded in turn would reload the page without end.
  const tried = `tracker.reloaded.${ours}.${String(theirs)}`;
  if (!isTyping() && sessionStorage.getItem(tried) === null) {
    sessionStorage.setItem(tried, '');
    reloading ??= reload();
  }
  return reloading;
}

/** A tab left open across an upgrade, or a kept page shown on a slow network, becomes the new app at its first reply. */
export function followUpgrades(): void {
  transport.interceptors.response.use(
    (reply) => reloadIfOutdated(reply) ?? reply,
    (error: AxiosError) => reloadIfOutdated(error.response) ?? Promise.reject(error),
  );
}
