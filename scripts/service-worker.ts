// Bundled once for the app and once for the student page. It answers for a page and its files, and never for the API.
import { BUILD_TAG } from '@tracker/core/contract/build';
import { NavigationRoute, NetworkOnly, Serwist, type PrecacheEntry } from 'serwist';

declare const FILES: PrecacheEntry[];
/** The address under which `FILES` keeps the page. Nobody navigates to it, so no visit is answered from the cache first. */
declare const KEPT_PAGE: string;
declare const SCOPE: string;
/** TypeScript's own types for a worker cannot share a program with the DOM's. */
declare const self: {
  clients: {
    matchAll(options: { type: 'window' }): Promise<{ postMessage(data: unknown): void; focus(): Promise<unknown> }[]>;
    openWindow(url: string): Promise<unknown>;
  };
  addEventListener(
    type: 'notificationclick',
    listener: (event: { notification: Notification; waitUntil(work: Promise<unknown>): void }) => void,
  ): void;
};

const SLOW_AFTER_SECONDS = 4;

const worker = new Serwist({
  precacheEntries: FILES,
  precacheOptions: { concurrency: 2 },
  // Taking over reloads nothing, so a paper that is being sat carries on.
  skipWaiting: true,
  clientsClaim: true,
});

/** A proxy's error page, or the sign-in page of a Wi-Fi network. */
async function isInTheWay(response: Response): Promise<boolean> {
  const isPage = response.ok && response.headers.get('content-type')?.includes('html') === true;
  return response.status >= 500 || (isPage && !(await response.clone().text()).includes(BUILD_TAG));
}

const networkThenKeptPage = new NetworkOnly({
  networkTimeoutSeconds: SLOW_AFTER_SECONDS,
  plugins: [
    {
      async fetchDidSucceed({ response }) {
        if (await isInTheWay(response)) throw new Error('The server did not answer.');
        return response;
      },
      handlerDidError: async ({ request }) => (await worker.matchPrecache(KEPT_PAGE)) ?? fetch(request),
    },
  ],
});

// A scope is only a prefix, and /sit's would take in /site.css.
const allowlist = [new RegExp(`^${SCOPE}([/?]|$)`)];
worker.registerRoute(new NavigationRoute(networkThenKeptPage, { allowlist }));
worker.addEventListeners();

/** An open page goes to the notice's screen without loading again. The one that was last in use comes first. */
async function openNotice({ message, path }: { message: unknown; path: string }): Promise<unknown> {
  const [page] = await self.clients.matchAll({ type: 'window' });
  page?.postMessage({ tapped: message });
  return page ? page.focus() : self.clients.openWindow(SCOPE + path);
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openNotice(event.notification.data));
});
