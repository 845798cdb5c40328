import type { Sitting } from '../saving/sitting';

/** `click` and `keyup` come after the answer that they cause, which then needs no `active` before it. */
const INPUT = ['click', 'keyup', 'wheel', 'touchmove', 'scroll'];

/** Tells the server when the child is at the paper and when it is out of sight. Nothing here runs on a timer. */
export function watchPresence(sitting: Sitting, currentIndex: () => number, signal: AbortSignal): void {
  const leave = (): void => sitting.record({ type: 'idle' });
  const comeBack = (): void => sitting.record({ type: 'question_view', questionIndex: currentIndex() });

  for (const type of INPUT) {
    const options = { signal, passive: true, capture: type === 'scroll' };
    addEventListener(type, ({ isTrusted }) => isTrusted && !document.hidden && setTimeout(noteInput), options);
  }
  function noteInput(): void {
    if (!signal.aborted) sitting.noteInput();
  }
  document.addEventListener('visibilitychange', () => (document.hidden ? leave() : comeBack()), { signal });
  signal.addEventListener('abort', leave);
}
