import { counted } from '@tracker/core/rules/counted';
import { MINUTE, SECOND } from '@tracker/core/rules/time';
import type { Sitting } from '../saving/sitting';

const CHANGE_SHOWN_FOR = 30 * SECOND;

export interface TimeNotice {
  tone: '' | 'news' | 'soon' | 'last';
  text: string;
}

/** A warning stays until the next, so that a child who reloads or wakes the laptop still gets it. */
export function timeNotice({ cutOff: { timeLeft, change }, clock }: Sitting): TimeNotice {
  if (timeLeft < MINUTE)
    return { tone: 'last', text: 'Less than 1 minute left. Then your paper is handed in for you.' };
  if (change && clock.now() - change.heardAt < CHANGE_SHOWN_FOR) {
    const minutes = Math.max(1, Math.round(Math.abs(change.by) / MINUTE));
    const given = `Your tutor has given you ${counted(minutes, 'more minute')}.`;
    return {
      tone: 'news',
      text: change.by > 0 ? given : `Your tutor has taken ${counted(minutes, 'minute')} off your time.`,
    };
  }
  return timeLeft < 5 * MINUTE ? { tone: 'soon', text: 'Less than 5 minutes left.' } : { tone: '', text: '' };
}
