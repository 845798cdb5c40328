import { z } from 'zod';
import { countCharacters } from '../rules/reminders';
import { id, instant, storableText } from './common';
import { LIMITS } from './limits';

/** The longest emoji takes 15 code units; the bound keeps piles of combining marks out. */
const MAX_CODE_UNITS = LIMITS.reminderCharacters * 16;

export const reminderBody = z.object({
  text: storableText()
    .trim()
    .min(1, 'Write a message first')
    .refine(
      (text) => text.length <= MAX_CODE_UNITS && countCharacters(text) <= LIMITS.reminderCharacters,
      `Use at most ${LIMITS.reminderCharacters} characters`,
    ),
  requestId: id.optional().describe('Sent again with the same text, it answers as it did the first time.'),
});

export const reminderReply = z.object({ id: z.string(), sentAt: instant, nextReminderAt: instant });

export const waitingRemindersReply = z.object({
  reminders: z.array(z.object({ id: z.string(), text: z.string(), sentAt: instant })),
});

export type ReminderBody = z.infer<typeof reminderBody>;
export type ReminderReply = z.infer<typeof reminderReply>;
export type WaitingRemindersReply = z.infer<typeof waitingRemindersReply>;
