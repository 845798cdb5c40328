import { createApi, Refused, type Api } from './api';
import { button, element, showMessage } from './dom';
import { showHandedIn } from './handed-in-screen';
import { addressPart, forgetToken, hasToken, signOutWhenUnattended, takeToken } from './link';
import { showPaper } from './paper/paper-screen';
import { retryNow } from './retry';
import { Heartbeat } from './saving/heartbeat';
import { attemptsOnShelves, openShelf } from './saving/shelf';
import { Sitting } from './saving/sitting';
import { showWork } from './work-screen';

/** Kept after their screens close, so that they go on sending. */
const sittings = new Map<string, Sitting>();
/** Of the papers that this page has shown. */
const heartbeats = new Map<Sitting, Heartbeat>();
let screen = new AbortController();
let childId: string | undefined;

function nextScreen(): AbortSignal {
  screen.abort();
  screen = new AbortController();
  return screen.signal;
}

async function openSitting(api: Api, owner: string, attemptId: string): Promise<Sitting> {
  const sheet = sittings.get(attemptId)?.sheet ?? (await api.sheet(attemptId));
  const sitting = sittings.get(attemptId) ?? new Sitting(attemptId, sheet, api, openShelf(owner, attemptId));
  sittings.set(attemptId, sitting);
  return sitting;
}

function showSitting(sitting: Sitting, api: Api, signal: AbortSignal): void {
  if (sitting.isHandedIn) return showHandedIn(sitting, signal);
  sitting.addEventListener('change', () => sitting.isHandedIn && showHandedIn(sitting, nextScreen()), { signal });
  const heartbeat = heartbeats.get(sitting) ?? new Heartbeat(sitting, api);
  heartbeats.set(sitting, heartbeat);
  showPaper(sitting, heartbeat, api, signal);
}

async function showAddress(api: Api, signal: AbortSignal): Promise<void> {
  const attemptId = addressPart('paper');
  const owner = (childId ??= (await api.work()).child.id);
  if (attemptId) {
    const sitting = await openSitting(api, owner, attemptId);
    if (!signal.aborted) showSitting(sitting, api, signal);
    return;
  }
  // What a closed tab left unsent goes first, so that a paper submitted offline is not listed as unfinished.
  await Promise.allSettled(attemptsOnShelves(owner).map(async (id) => (await openSitting(api, owner, id)).send()));
  const work = await api.work();
  if (!signal.aborted) showWork(work, api);
}

async function navigate(api: Api): Promise<void> {
  const signal = nextScreen();
  try {
    await showAddress(api, signal);
  } catch (error) {
    if (signal.aborted) return;
    const back = element('a', { className: 'button', href: '#' }, 'Back to your papers');
    const retry = button('Try again', '', () => void navigate(api));
    if (error instanceof Refused) showMessage('Paper not found', 'This is not one of your papers.', back);
    else showMessage('No connection', 'Your answers so far are safe. Check the internet, then try again.', retry);
  }
}

function refuseLink(): void {
  if (!hasToken()) return;
  forgetToken();
  nextScreen();
  showMessage('This link no longer works', 'Ask your teacher for a new link. Your answers so far are safe.');
}

const token = takeToken();
const api = token ? createApi(location.origin, token, refuseLink) : undefined;

addEventListener('hashchange', () => {
  // Another child's link, opened in this tab, starts afresh with nothing of the last child's in memory.
  if (addressPart('token')) location.reload();
  else if (api && hasToken()) void navigate(api);
});
addEventListener('online', () => {
  retryNow();
  for (const sitting of sittings.values()) void sitting.send();
  for (const heartbeat of heartbeats.values()) heartbeat.callNow();
});
// A page that Back restores from memory may belong to a child who has since signed out.
addEventListener('pageshow', ({ persisted }) => persisted && location.reload());

if (api) {
  signOutWhenUnattended();
  void navigate(api);
} else {
  showMessage('Open your own link', 'To see your papers, open the link or scan the code that your teacher gave you.');
}
