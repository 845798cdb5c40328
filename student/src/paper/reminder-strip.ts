import { SECOND } from '@tracker/core/rules/time';
import { element } from '../dom';
import { isModalOpen, MODAL_CLOSED } from '../modal';
import type { Heartbeat } from '../saving/heartbeat';
import { FOLLOWED } from '../words';

const SHOWN_FOR = 15 * SECOND;
const SMALLEST_TYPE = 10;

function shrinkToFit(message: HTMLElement): void {
  let size = parseFloat(getComputedStyle(message).fontSize);
  while (message.scrollHeight > message.clientHeight && size > SMALLEST_TYPE) {
    message.style.fontSize = `${(size -= 1)}px`;
  }
}

/** A row of one height that is always in sight, so a reminder or a warning neither covers the question nor moves it. */
export function reminderStrip(heartbeat: Heartbeat, timeNotice: HTMLElement, signal: AbortSignal): HTMLElement {
  const slot = element('div', { role: 'status', ariaLabel: 'Reminder' });

  function show(text: string): boolean {
    if (slot.hasChildNodes() || isModalOpen()) return false;
    const message = element('p', { className: 'reminder' }, element('span', {}, element('b', {}, 'From home: '), text));
    slot.append(message);
    shrinkToFit(message);
    const fade = message.animate({ opacity: [0, 1, 1, 0], offset: [0, 0.02, 0.95, 1] }, SHOWN_FOR);
    fade.onfinish = () => {
      message.remove();
      heartbeat.callNow();
    };
    return true;
  }

  const watch = (): void => heartbeat.watch(document.hidden || signal.aborted ? undefined : show);
  document.addEventListener('visibilitychange', watch, { signal });
  document.addEventListener(MODAL_CLOSED, watch, { signal });
  signal.addEventListener('abort', watch);
  watch();
  return element('div', { className: 'strip' }, element('p', {}, FOLLOWED), timeNotice, slot);
}
