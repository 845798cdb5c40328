import { z } from 'zod';
import { challenge } from './challenges';
import { instant } from './common';
import { sittingsReply } from './live';
import { attemptSummary } from './report';

export const todayReply = z.object({
  serverNow: instant,
  live: sittingsReply.shape.sittings,
  challenge: challenge.nullable().describe("This week's, which is never `missed`. Of several, the next to be done."),
  otherChallenges: z.number().describe('How many more there are this week.'),
  reports: z.array(attemptSummary).describe('The latest three, newest first.'),
});

export type TodayReply = z.infer<typeof todayReply>;
