import type { Pulse } from '@tracker/core/contract/student';
import { SECOND } from '@tracker/core/rules/time';
import type { Api } from '../api';
import { element } from '../dom';
import { FOLLOWED } from '../words';

const SHOWN_FOR = 15 * SECOND;

export interface ReminderStrip {
  node: HTMLElement;
  show(waiting: Pulse['reminders']): Promise<void>;
}

/** A row of its own that is always there, so a reminder neither covers the question nor moves it. */
export function reminderStrip(api: Api): ReminderStrip {
  const slot = element('div', { role: 'status', ariaLabel: 'Reminder' });
  const shown = new Set<string>();

  // On a short screen the row scrolls away, and a parent must not be told "shown" then.
  const isInSight = (): boolean => !document.hidden && slot.isConnected && slot.getBoundingClientRect().top >= 0;

  function display(text: string): void {
    const message = element('p', { className: 'reminder' }, element('span', {}, element('b', {}, 'From home: '), text));
    slot.append(message);
    const fade = message.animate({ opacity: [0, 1, 1, 0], offset: [0, 0.02, 0.95, 1] }, SHOWN_FOR);
    fade.onfinish = () => message.remove();
  }

  return {
    node: element('div', { className: 'strip' }, element('p', {}, FOLLOWED), slot),
    async show([reminder]) {
      if (!reminder) return;
      if (!shown.has(reminder.id)) {
        if (!isInSight() || slot.hasChildNodes()) return;
        display(reminder.text);
        shown.add(reminder.id);
      }
      await api.reminderShown(reminder.id);
    },
  };
}
