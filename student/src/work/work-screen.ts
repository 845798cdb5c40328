import type { WorkReply } from '@tracker/core/contract/student';
import type { ChildTrial } from '@tracker/core/contract/trials';
import { SECOND } from '@tracker/core/rules/time';
import { Refused } from '../api';
import { element, every, redrawn, showScreen } from '../dom';
import { stillTrue, type Ending } from '../endings';
import { versionsLeftOut } from '../handed-in-screen';
import { isRemembered, setRemembered } from '../link';
import type { Papers } from '../papers';
import { pause, retryNow } from '../retry';
import { currentSeat } from '../seat';
import { signOutButton } from '../sign-out';
import { FOLLOWED } from '../words';
import { askAgainAfter } from './ask-again';
import { homeworkLists, type Homework } from './homework-lists';
import { starter } from './start-button';
import { trialCard, type TrialCard } from './trial-card';
import { stageAt } from './trial-stage';

const TICK_EVERY = SECOND / 4;

interface WorkScreen {
  papers: Papers;
  signal: AbortSignal;
  /** A child at a college computer has nothing left to sit or to send. */
  onSeatFinished(trial: ChildTrial, ending: Ending | undefined): void;
}

function rememberBox(): HTMLElement {
  const box = element('input', { type: 'checkbox', checked: isRemembered() });
  box.addEventListener('change', () => setRemembered(box.checked));
  return element('label', { className: 'remember' }, box, 'This is my own computer. Remember me on it.');
}

function endingCard(ending: Ending): HTMLElement {
  const heading = element('h2', { tabIndex: -1 }, ending.title);
  return element(
    'div',
    { className: 'card ending' },
    heading,
    element('p', {}, ending.text),
    ...versionsLeftOut(ending),
  );
}

async function keepFresh(
  first: WorkReply,
  { papers, signal }: WorkScreen,
  show: (reply: WorkReply) => void,
): Promise<void> {
  document.addEventListener('visibilitychange', () => document.hidden || retryNow(), { signal });
  for (let reply = first; ;) {
    await pause(askAgainAfter(reply, papers.clock.now()), signal);
    if (signal.aborted) return;
    if (document.hidden) continue;
    try {
      reply = await papers.listWork();
    } catch (error) {
      if (error instanceof Refused) return;
      continue;
    }
    if (!signal.aborted) show(reply);
  }
}

/** Runs until `signal` aborts. */
export function showWork(first: WorkReply, screen: WorkScreen): void {
  const { papers, signal } = screen;
  const isAtCollege = currentSeat() !== null;
  const start = starter(papers, signal);
  const cards = new Map<string, TrialCard>();
  let trials: ChildTrial[] = [];
  let ending: Ending | undefined;

  const [news, trialList, lists] = [element('div', { ariaLive: 'polite' }), element('div', {}), element('div', {})];
  const showEnding = redrawn<Ending | undefined>(news, (latest) => (latest ? [endingCard(latest)] : []));
  const showHomework = redrawn<Homework>(lists, (homework) => homeworkLists(homework, start));
  const placeCards = redrawn<string[]>(trialList, (ids) =>
    ids.map((id) => {
      const card = cards.get(id) ?? trialCard(start);
      cards.set(id, card);
      return card.node;
    }),
  );

  function tick(): void {
    const now = papers.clock.now();
    for (const trial of trials) cards.get(trial.id)?.show(trial, now);
    const [own] = trials;
    const isFinished = isAtCollege && own && stageAt(own, now).kind === 'done';
    if (isFinished && !papers.isSending) screen.onSeatFinished(own, papers.takeEnding() ?? ending);
  }

  function show(reply: WorkReply): void {
    trials = reply.trials;
    ending = stillTrue(papers.takeEnding() ?? ending, trials);
    const ids = trials.map(({ id }) => id);
    const work = reply.work.filter(({ trialId }) => !ids.includes(trialId ?? ''));
    showEnding(ending);
    placeCards(ids);
    showHomework({ today: reply.today, work, hasTrial: ids.length > 0 });
    tick();
  }

  const heading = element('h1', { tabIndex: -1 }, `Hello, ${first.child.firstName}`);
  const leaving = isAtCollege
    ? 'This computer signs you out when you finish the trial. If you leave before then, press Sign out.'
    : 'Sharing this computer? Sign out when you have finished.';
  const page = element(
    'main',
    { className: 'work' },
    element('header', {}, heading, signOutButton()),
    element('p', { className: 'lead' }, `The timer starts when you press Start. ${FOLLOWED}`),
    news,
    trialList,
    lists,
    !isAtCollege && rememberBox(),
    element('p', { className: 'hint' }, leaving),
  );
  show(first);
  if (signal.aborted) return;
  showScreen('Your papers', page);
  (news.querySelector('h2') ?? heading).focus();
  every(TICK_EVERY, signal, tick);
  void keepFresh(first, screen, show);
}
