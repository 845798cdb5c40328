import { z } from 'zod';
import { challenge, challengesReply } from './challenges';
import { instant } from './common';
import { homeworkReply } from './homework';
import { sitting } from './live';
import { attemptSummary } from './report';
import { childTrial } from './trials';

/** Without its questions and times of activity, since a phone keeps this reply offline. */
const openPaper = sitting.pick({
  attemptId: true,
  childId: true,
  paperId: true,
  assignmentId: true,
  paper: true,
  startedAt: true,
  clockZeroAt: true,
  idleFrom: true,
  cutOffAt: true,
  trial: true,
  elapsedSeconds: true,
  answered: true,
  wordCount: true,
  pace: true,
  outlook: true,
  contact: true,
  currentIndex: true,
});

export const todayReply = z.object({
  serverNow: instant,
  changesAt: challengesReply.shape.changesAt,
  live: z.array(openPaper),
  challenge: challenge.nullable().describe("This week's, which is never `missed`. Of several, the next to be done."),
  otherChallenges: z.number().describe('How many more there are this week.'),
  trials: z
    .array(childTrial)
    .describe('By start: those not yet released, and those sat and released in the past week.'),
  sydneyOffsets: homeworkReply.shape.sydneyOffsets,
  reports: z.array(attemptSummary).describe('The latest three, newest first.'),
});

export type TodayReply = z.infer<typeof todayReply>;
