import { clockText, SECOND } from '@tracker/core/rules/time';
import { element, every, setText } from '../dom';
import type { Sitting } from '../saving/sitting';
import { timeNotice } from './time-notice';

const TICK_EVERY = SECOND / 4;

/** The time left, and a trial's warnings about it. */
export function timer(sitting: Sitting, signal: AbortSignal): { pill: HTMLElement; notice: HTMLElement } {
  const pill = element('span', { role: 'timer' });
  const words = element('p', {});

  function showTime(): void {
    const left = sitting.secondsLeft;
    setText(pill, `${clockText(Math.abs(left))} ${left < 0 ? 'over' : 'left'}`);
    pill.className = `timer ${left < 0 ? 'over' : timeNotice(sitting).tone}`;
  }

  showTime();
  // A screen reader says only what changes in a status that is already on the page.
  every(TICK_EVERY, signal, () => {
    const { tone, text } = timeNotice(sitting);
    showTime();
    setText(words, text);
    words.className = `time-notice ${tone}`;
  });
  return { pill, notice: element('div', { role: 'status', ariaLabel: 'Time' }, words) };
}
