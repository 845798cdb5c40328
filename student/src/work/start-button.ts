import { Refused } from '../api';
import { assign, button, setText } from '../dom';
import type { Papers } from '../papers';
import { keepTrying, retryNow } from '../retry';

export type Start = (assignmentId: string, say: (text: string) => void) => Promise<void>;

/** A start whose reply was lost has set the clock running, so it is repeated until the child chooses something else. */
export function starter(papers: Papers, screen: AbortSignal): Start {
  let latest = new AbortController();
  screen.addEventListener('abort', () => latest.abort());
  return async (assignmentId, say) => {
    latest.abort();
    const { signal } = (latest = new AbortController());
    signal.addEventListener('abort', () => say(''));
    const onFailure = (): void => say('No connection. This page keeps trying to start the paper.');
    try {
      const attemptId = await keepTrying(() => papers.start(assignmentId), { signal, onFailure });
      if (!signal.aborted) location.hash = `paper=${attemptId}`;
    } catch (error) {
      if (!(error instanceof Refused)) return;
      say('This paper is not open now.');
      // The list is out of date.
      retryNow();
    }
  };
}

interface Startable {
  title: string;
  assignmentId: string | null;
  /** Of an unfinished attempt. */
  attemptId: string | null;
  done?: boolean;
}

export function startButton(
  { title, assignmentId, attemptId, done }: Startable,
  start: Start,
  fault: Node,
): HTMLButtonElement {
  const verb = attemptId ? 'Carry on' : done ? 'Sit again' : 'Start';
  const action = button(verb, done && !attemptId ? 'secondary' : '', () => {
    if (attemptId) location.hash = `paper=${attemptId}`;
    else void start(assignmentId ?? '', (text) => setText(fault, text));
  });
  return assign(action, { ariaLabel: `${verb}: ${title}` });
}
