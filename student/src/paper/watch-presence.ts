import type { Presence } from '../saving/presence';

/** Notices when the child is at the paper and when it is out of sight. Nothing here runs on a timer. */
export function watchPresence(presence: Presence, currentIndex: () => number, signal: AbortSignal): void {
  const options = { signal, passive: true, capture: true };
  const listen = (type: string): void => addEventListener(type, noteInput, options);
  const listenAfter = (press: string, type: string): void => addEventListener(press, () => listen(type), options);
  const arrive = (): void => presence.arrive(currentIndex());
  const leave = (): void => presence.leave();

  function noteInput({ isTrusted, target }: Event): void {
    const isLeaving = document.hidden || (target instanceof Element && target.closest('.back'));
    // After the answer that the input causes, which then needs no `active` before it.
    if (isTrusted && !isLeaving) setTimeout(() => signal.aborted || presence.noteInput(currentIndex()));
  }

  for (const type of ['click', 'wheel', 'touchmove']) listen(type);
  // The key that opened the paper comes up on it, and the page scrolls itself, so each needs a press here first.
  listenAfter('keydown', 'keyup');
  listenAfter('keydown', 'scroll');
  listenAfter('pointerdown', 'scroll');

  document.addEventListener('visibilitychange', () => (document.hidden ? leave() : arrive()), { signal });
  signal.addEventListener('abort', leave);
  arrive();
}
