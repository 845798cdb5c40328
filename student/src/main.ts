import './older-safari';

import { createApi, Refused, type Api } from './api';
import { Copies } from './copies';
import { element, showMessage } from './dom';
import { showHandedIn } from './handed-in-screen';
import { addressPart, forgetToken, hasToken, signOutWhenUnattended, takeToken, tokenHomes } from './link';
import { showPaper } from './paper/paper-screen';
import { Papers, type OpenPaper } from './papers';
import { loadScreen } from './waiting-screen';
import { showWork } from './work-screen';

let screen = new AbortController();

function nextScreen(): AbortSignal {
  screen.abort();
  screen = new AbortController();
  return screen.signal;
}

function showSitting(paper: OpenPaper, signal: AbortSignal): void {
  const { sitting } = paper;
  if (sitting.isHandedIn) return showHandedIn(sitting, signal);
  sitting.addEventListener('change', () => sitting.isHandedIn && showHandedIn(sitting, nextScreen()), { signal });
  showPaper(paper, signal);
}

async function navigate(papers: Papers, api: Api): Promise<void> {
  const signal = nextScreen();
  const attemptId = addressPart('paper');
  try {
    if (attemptId) showSitting(await loadScreen(() => papers.open(attemptId), papers, signal), signal);
    else showWork(await loadScreen(() => papers.listWork(), papers, signal), api, signal);
  } catch (error) {
    if (signal.aborted) return;
    if (!(error instanceof Refused)) throw error;
    const back = element('a', { className: 'button', href: '#' }, 'Back to your papers');
    showMessage('Paper not found', 'This is not one of your papers.', back);
  }
}

function refuseLink(): void {
  if (!hasToken()) return;
  void forgetToken();
  nextScreen();
  showMessage('This link no longer works', 'Ask your teacher for a new link. Your answers so far are safe.');
}

function begin(token: string): void {
  const api = createApi(location.origin, token, refuseLink);
  const papers = new Papers(api, new Copies(token, tokenHomes));
  addEventListener('hashchange', () => hasToken() && !addressPart('token') && void navigate(papers, api));
  addEventListener('online', () => papers.noteNetworkBack());
  signOutWhenUnattended();
  void navigate(papers, api);
}

// Another child's link, opened in this tab, starts afresh with nothing of the last child's in memory.
addEventListener('hashchange', () => addressPart('token') && location.reload());
// A page that Back restores from memory may belong to a child who has since signed out.
addEventListener('pageshow', ({ persisted }) => persisted && location.reload());

const token = takeToken();
if (token) begin(token);
else
  showMessage('Open your own link', 'To see your papers, open the link or scan the code that your teacher gave you.');
