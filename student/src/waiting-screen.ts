import { SECOND } from '@tracker/core/rules/time';
import { button, showMessage } from './dom';
import type { Papers } from './papers';
import { keepTrying, retryNow } from './retry';
import { signOutButton } from './sign-out';

const SLOW = SECOND;

/** Tries until a screen's data is here, and meanwhile offers the papers that need no network. */
export async function loadScreen<Data>(load: () => Promise<Data>, papers: Papers, signal: AbortSignal): Promise<Data> {
  let shown = '';
  function show(title: string, text: string, ...actions: HTMLElement[]): void {
    if (signal.aborted || shown === title) return;
    shown = title;
    const waysBack = papers.loaded
      .map(({ attemptId, title: name }) => ({ name, href: `#paper=${attemptId}` }))
      .filter(({ href }) => href !== location.hash)
      .map(({ name, href }) => button(`Carry on: ${name}`, '', () => location.assign(href)));
    showMessage(title, text, ...waysBack, ...actions);
  }

  const slow = setTimeout(() => shown || show('Loading…', 'This should only take a moment.'), SLOW);
  const onFailure = (): void =>
    show(
      'No connection',
      'Keep this page open. It keeps trying by itself.',
      button('Try again', 'secondary', retryNow),
      signOutButton(),
    );
  const data = await keepTrying(load, { signal, onFailure }).finally(() => clearTimeout(slow));
  signal.throwIfAborted();
  return data;
}
