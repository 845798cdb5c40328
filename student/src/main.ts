import './older-safari';

import type { ChildTrial } from '@tracker/core/contract/trials';
import { createApi, Refused } from './api';
import { Copies } from './copies';
import { element, showMessage } from './dom';
import { NOT_FOUND, type Ending } from './endings';
import { backLink, showHandedIn, versionsLeftOut } from './handed-in-screen';
import { addressPart, forgetToken, hasToken, keepPass, signOutWhenUnattended, takeToken, tokenHomes } from './link';
import { showPaper } from './paper/paper-screen';
import { Papers, type OpenPaper } from './papers';
import { inDatabase, inTab } from './question-stores';
import { currentSeat } from './seat';
import { showSignIn } from './sign-in-screen';
import { askBeforeClosing } from './sign-out';
import { loadScreen } from './waiting-screen';
import { stageAt } from './work/trial-stage';
import { showWork } from './work/work-screen';

let screen = new AbortController();

function nextScreen(): AbortSignal {
  screen.abort();
  screen = new AbortController();
  return screen.signal;
}

/** Back then skips the paper that has ended. */
const leavePaper = (): void => location.replace('#');

const signInLink = (label: string): HTMLElement =>
  element('a', { className: 'button', href: location.pathname }, label);

function showSealed(): void {
  nextScreen();
  const text =
    'You can carry on with it when the trial’s results are out. If you are sitting the trial, start it from your papers.';
  showMessage('This paper is in a trial', text, backLink());
}

/** A trial paper goes on to the way to the next. It may also open again, if its time was not up after all. */
function showSitting(paper: OpenPaper): void {
  const { sitting } = paper;
  const signal = nextScreen();
  const { isHandedIn } = sitting;
  const hasLeftTrial = (): boolean => Boolean(sitting.sheet.trialId) && sitting.isOver;
  const follow = (): void => {
    if (sitting.isHandedIn !== isHandedIn) showSitting(paper);
    else if (hasLeftTrial()) leavePaper();
  };
  sitting.addEventListener('change', follow, { signal });
  if (isHandedIn) showHandedIn(sitting, signal);
  else showPaper(paper, signal, () => signal.aborted || showSealed());
  if (hasLeftTrial()) leavePaper();
}

function finishSeat(trial: ChildTrial, ending: Ending | undefined, now: number): void {
  nextScreen();
  void forgetToken();
  const { headline, detail } = stageAt(trial, now);
  const lastPaper = ending
    ? [element('h2', {}, ending.title), element('p', {}, ending.text), ...versionsLeftOut(ending)]
    : [];
  showMessage(headline, `${detail} You are now signed out of this computer.`, ...lastPaper, signInLink('Done'));
}

async function navigate(papers: Papers): Promise<void> {
  const signal = nextScreen();
  const attemptId = addressPart('paper');
  const onSeatFinished = (trial: ChildTrial, ending?: Ending): void => finishSeat(trial, ending, papers.clock.now());
  try {
    if (attemptId) showSitting(await loadScreen(() => papers.open(attemptId), papers, signal));
    else showWork(await loadScreen(() => papers.listWork(), papers, signal), { papers, signal, onSeatFinished });
  } catch (error) {
    if (signal.aborted) return;
    if (!(error instanceof Refused)) throw error;
    if (attemptId && papers.hasEnding) leavePaper();
    else showMessage(...NOT_FOUND, backLink());
  }
}

/** The link may have been replaced or the child erased, so nothing is promised about their answers. */
function refuseToken({ hasUnsentAnswers }: Papers): void {
  if (!hasToken()) return;
  const isCode = currentSeat() !== null;
  nextScreen();
  void forgetToken();
  const unsent = hasUnsentAnswers ? 'Some of your answers were not sent, and are still on this computer. ' : '';
  if (isCode)
    showMessage('This code no longer works', `${unsent}Please tell your tutor.`, signInLink('Use another code'));
  else showMessage('This link no longer works', `${unsent}Ask your teacher for a new link.`);
}

function begin(token: string): void {
  const seat = currentSeat();
  const api = createApi(location.origin, token, () => refuseToken(papers));
  const papers: Papers = new Papers(api, new Copies(token, tokenHomes, seat ? inTab : inDatabase), seat);
  addEventListener('hashchange', () => hasToken() && !addressPart('token') && void navigate(papers));
  addEventListener('online', () => papers.noteNetworkBack());
  signOutWhenUnattended();
  if (seat) askBeforeClosing();
  void navigate(papers);
}

// Another child's link, opened in this tab, starts afresh with nothing of the last child's in memory.
addEventListener('hashchange', () => addressPart('token') && location.reload());
// A page that Back restores from memory may belong to a child who has since signed out.
addEventListener('pageshow', ({ persisted }) => persisted && location.reload());

const token = takeToken();
if (token) begin(token);
else
  showSignIn((pass) => {
    keepPass(pass);
    // The address may still name the last child's paper.
    history.replaceState(null, '', location.pathname);
    begin(pass.token);
  });
