import { z } from 'zod';
import { attemptState, instant, subject } from './common';

export const pace = z.enum(['ahead', 'on_pace', 'behind']);

const livePaper = z.object({ title: z.string(), subject, questionCount: z.number(), allowedSeconds: z.number() });

const liveQuestion = z.object({
  index: z.number(),
  status: z.enum(['current', 'flagged', 'answered', 'skipped', 'unseen']),
  answered: z.boolean(),
  flagged: z.boolean(),
  seconds: z.number(),
  visits: z.number(),
});

const stretch = z.object({ kind: z.enum(['working', 'idle']), from: z.number(), to: z.number() });

const liveReminder = z.object({
  id: z.string(),
  text: z.string().nullable().describe('Null when the other parent sent it.'),
  sentAt: instant,
  atSecond: z.number().describe("Its place on the paper's clock."),
  status: z.enum(['sent', 'shown', 'not_shown']),
});

export const liveQuery = z.object({ after: z.coerce.number().int().optional() });

export const liveReply = z.object({
  revision: z.number().describe('Rises with every change to the attempt.'),
  serverNow: instant,
  childId: z.string(),
  state: attemptState,
  paper: livePaper,
  startedAt: instant,
  lastEventAt: instant,
  lastWorkAt: instant.describe('The last sign of work.'),
  clockZeroAt: instant.describe("When the paper's clock read zero: the start, moved on by any gap of an hour or more."),
  idleFrom: instant.describe('When idle time began, or will begin unless the child does something.'),
  elapsedSeconds: z.number(),
  activeSeconds: z.number(),
  idleSeconds: z.number(),
  answered: z.number(),
  wordCount: z.number(),
  expectedSeconds: z.number(),
  pace,
  currentIndex: z.number().describe('0 until the first question is opened.'),
  questions: z.array(liveQuestion),
  stretches: z.array(stretch),
  reminders: z.array(liveReminder),
  nextReminderAt: instant.nullable().describe('The end of the wait after the latest reminder.'),
});

const sitting = liveReply
  .pick({
    childId: true,
    paper: true,
    startedAt: true,
    clockZeroAt: true,
    idleFrom: true,
    elapsedSeconds: true,
    answered: true,
    wordCount: true,
    pace: true,
    currentIndex: true,
  })
  .extend({ attemptId: z.string(), paperId: z.string(), assignmentId: z.string().nullable() });

export const sittingsReply = z.object({ serverNow: instant, sittings: z.array(sitting) });

export type Pace = z.infer<typeof pace>;
export type LivePaper = z.infer<typeof livePaper>;
export type LiveQuestion = z.infer<typeof liveQuestion>;
export type LiveReminder = z.infer<typeof liveReminder>;
export type Stretch = z.infer<typeof stretch>;
export type Live = z.infer<typeof liveReply>;
export type Sitting = z.infer<typeof sitting>;
export type SittingsReply = z.infer<typeof sittingsReply>;
