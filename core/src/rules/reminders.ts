import { countGraphemes } from 'unicode-segmenter/grapheme';
import type { LiveReminder } from '../contract/live';
import { MINUTE } from './time';

export const REMINDER_WAIT = 2 * MINUTE;

/** Characters as a person counts them: an emoji is one. Hermes has no `Intl.Segmenter`. */
export const countCharacters = (text: string): number => countGraphemes(text);

/** A reminder waits only while the sitting that it was sent in lasts; reopening a paper does not revive it. */
export function reminderStatus(
  reminder: { sentAt: number; deliveredAt: number | null },
  attempt: { inProgress: boolean; openedAt: number },
): LiveReminder['status'] {
  if (reminder.deliveredAt !== null) return 'shown';
  return attempt.inProgress && reminder.sentAt >= attempt.openedAt ? 'sent' : 'not_shown';
}
