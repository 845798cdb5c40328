import type { WorkItem, WorkReply } from '@tracker/core/contract/student';
import { counted } from '@tracker/core/rules/counted';
import { SUBJECT_NAMES } from '@tracker/core/rules/subject-names';
import { Refused, type Api } from './api';
import { assign, button, element, setText, showScreen } from './dom';
import { isRemembered, setRemembered, signOut } from './link';
import { keepTrying } from './retry';
import { dueText, FOLLOWED } from './words';

const unbroken = (text: string): string => text.replace(' ', '\u00a0');

type Start = (assignmentId: string, say: (text: string) => void) => Promise<void>;

/** A start whose reply was lost has set the clock running, so it is repeated until the child chooses something else. */
function starter(api: Api, screen: AbortSignal): Start {
  let latest = new AbortController();
  screen.addEventListener('abort', () => latest.abort());
  return async (assignmentId, say) => {
    latest.abort();
    const { signal } = (latest = new AbortController());
    signal.addEventListener('abort', () => say(''));
    const onFailure = (): void => say('No connection. This paper will start as soon as it is back.');
    try {
      const { attemptId } = await keepTrying(() => api.start(assignmentId), { signal, onFailure });
      if (!signal.aborted) location.hash = `paper=${attemptId}`;
    } catch (error) {
      if (error instanceof Refused) say('This paper is no longer open.');
    }
  };
}

function workRow(item: WorkItem, today: string, start: Start): HTMLElement {
  const { paper, dueDate, attemptId, assignmentId, done } = item;
  const verb = attemptId ? 'Carry on' : done ? 'Sit again' : 'Start';
  const fault = element('p', { className: 'error', role: 'alert' });
  const action = button(verb, done && !attemptId ? 'secondary' : '', () => {
    if (attemptId) location.hash = `paper=${attemptId}`;
    else void start(assignmentId ?? '', (text) => setText(fault, text));
  });
  assign(action, { ariaLabel: `${verb}: ${paper.title}` });

  const length = [counted(paper.questionCount, 'question'), counted(Math.ceil(paper.allowedSeconds / 60), 'minute')];
  const badge = (text: string, tone = ''): HTMLElement => element('span', { className: `badge ${tone}` }, text);
  const badges = element(
    'p',
    { className: 'badges' },
    dueDate !== null && !done && badge(dueText(dueDate, today), dueDate < today ? 'late' : ''),
    paper.kind === 'challenge' && badge('Weekly challenge', 'other'),
    item.type === 'revision' && badge('Revision', 'other'),
  );
  const facts = element(
    'p',
    { className: 'hint' },
    [SUBJECT_NAMES[paper.subject], ...length.map(unbroken)].join(' · '),
  );
  const about = element('div', {}, element('h3', {}, paper.title), facts, badges, fault);
  return element('li', { className: 'card' }, about, action);
}

function rememberBox(): HTMLElement {
  const box = element('input', { type: 'checkbox', checked: isRemembered() });
  box.addEventListener('change', () => setRemembered(box.checked));
  return element('label', { className: 'remember' }, box, 'This is my own computer. Remember me on it.');
}

export function showWork({ child, today, work }: WorkReply, api: Api, signal: AbortSignal): void {
  const start = starter(api, signal);
  const list = (items: WorkItem[]): HTMLElement =>
    element('ul', {}, ...items.map((item) => workRow(item, today, start)));
  const begun = work.filter(({ attemptId }) => attemptId);
  const toDo = work.filter(({ attemptId, done }) => !attemptId && !done);
  const finished = work.filter(({ attemptId, done }) => !attemptId && done).reverse();
  const section = (title: string, items: WorkItem[]): HTMLElement | false =>
    items.length > 0 && element('section', {}, element('h2', {}, title), list(items));

  const heading = element('h1', { tabIndex: -1 }, `Hello, ${child.firstName}`);
  const page = element(
    'main',
    { className: 'work' },
    element('header', {}, heading, button('Sign out', 'secondary', signOut)),
    element('p', { className: 'lead' }, `The timer starts when you press Start. ${FOLLOWED}`),
    section('Not finished', begun),
    section('To do', toDo),
    begun.length + toDo.length === 0 &&
      element('p', { className: 'card' }, 'There is nothing to do just now. New papers appear here when they open.'),
    finished.length > 0 &&
      element('details', {}, element('summary', {}, `Finished (${finished.length})`), list(finished)),
    rememberBox(),
    element('p', { className: 'hint' }, 'Sharing this computer? Sign out when you have finished.'),
  );
  showScreen('Your papers', page);
  heading.focus();
}
