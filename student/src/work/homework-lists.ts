import type { WorkItem, WorkReply } from '@tracker/core/contract/student';
import { element } from '../dom';
import { dueText, paperFacts } from '../words';
import { startButton, type Start } from './start-button';

export interface Homework extends Pick<WorkReply, 'today' | 'work'> {
  hasTrial: boolean;
}

function workRow(item: WorkItem, today: string, start: Start): HTMLElement {
  const { paper, dueDate, done } = item;
  const fault = element('p', { className: 'error', role: 'alert' });
  const badge = (text: string, tone = ''): HTMLElement => element('span', { className: `badge ${tone}` }, text);
  const badges = element(
    'p',
    { className: 'badges' },
    dueDate !== null && !done && badge(dueText(dueDate, today), dueDate < today ? 'late' : ''),
    paper.kind === 'challenge' && badge('Weekly challenge', 'other'),
    item.type === 'revision' && badge('Revision', 'other'),
  );
  const facts = element('p', { className: 'hint' }, paperFacts(paper));
  const about = element('div', {}, element('h3', {}, paper.title), facts, badges, fault);
  return element('li', { className: 'card' }, about, startButton({ ...item, title: paper.title }, start, fault));
}

export function homeworkLists({ today, work, hasTrial }: Homework, start: Start): (HTMLElement | false)[] {
  const list = (items: WorkItem[]): HTMLElement =>
    element('ul', {}, ...items.map((item) => workRow(item, today, start)));
  const begun = work.filter(({ attemptId }) => attemptId);
  const toDo = work.filter(({ attemptId, done }) => !attemptId && !done);
  const finished = work.filter(({ attemptId, done }) => !attemptId && done).reverse();
  const section = (title: string, items: WorkItem[]): HTMLElement | false =>
    items.length > 0 && element('section', {}, element('h2', {}, title), list(items));
  return [
    section('Not finished', begun),
    section('To do', toDo),
    begun.length + toDo.length === 0 &&
      !hasTrial &&
      element('p', { className: 'card' }, 'There is nothing to do just now. New papers appear here when they open.'),
    finished.length > 0 &&
      element('details', {}, element('summary', {}, `Finished (${finished.length})`), list(finished)),
  ];
}
