import { z } from 'zod';
import { attemptState, instant, subject } from './common';
import { childTrial, trialPlace } from './trials';

export const pace = z.enum(['ahead', 'on_pace', 'behind']);

export const contact = z
  .enum(['connected', 'lost', 'unknown'])
  .describe('Whether our student page is reachable. Unknown on another platform, and once the paper is in.');

const outlook = z.object({
  status: z.enum(['too_early', 'on_course', 'short_of_time']),
  finishSeconds: z
    .number()
    .nullable()
    .describe("The likely finish on the paper's clock, in whole minutes; null while too early."),
  questionsLeft: z.number().describe('How many are likely to be unanswered at time up; 0 unless short of time.'),
  isRushing: z.boolean().describe('The latest five answers each took under a quarter of the typical time.'),
});

const livePaper = z.object({
  title: z.string(),
  subject,
  questionCount: z.number(),
  allowedSeconds: z.number().describe("With the child's extra time."),
  writingIndexes: z.array(z.number()).describe('The questions that are writing.'),
  sections: z
    .array(z.object({ title: z.string().nullable(), from: z.number(), to: z.number() }))
    .describe('The runs of questions that share passages, and those between them; empty for a paper with no passage.'),
});

const liveQuestion = z.object({
  index: z.number(),
  status: z.enum(['current', 'flagged', 'answered', 'skipped', 'unseen']),
  answered: z.boolean(),
  flagged: z.boolean(),
  seconds: z.number(),
  visits: z.number(),
  typicalSeconds: z.number().nullable().describe('The mean of other children, once five have answered it.'),
});

const stretch = z.object({ kind: z.enum(['working', 'idle']), from: z.number(), to: z.number() });

const liveReminder = z.object({
  id: z.string(),
  text: z.string().nullable().describe('Null when the other parent sent it.'),
  sentAt: instant,
  atSecond: z.number().describe("Its place on the paper's clock."),
  status: z.enum(['sent', 'shown', 'not_shown']),
});

export const liveQuery = z.object({
  after: z.coerce.number().int().optional(),
  wholeAt: z.coerce
    .number()
    .int()
    .optional()
    .describe(
      "The last whole reply's `serverNow`, in milliseconds. For 20 s after it, a poll with no news gives only `revision` and `serverNow`.",
    ),
});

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
  cutOffAt: instant.nullable().describe('When a trial paper is handed in, at the latest.'),
  trial: trialPlace
    .extend({ reminders: z.boolean().describe('False where the college has switched them off.') })
    .nullable(),
  elapsedSeconds: z.number(),
  activeSeconds: z.number(),
  idleSeconds: z.number(),
  answered: z.number(),
  wordCount: z.number(),
  expectedSeconds: z.number(),
  pace,
  outlook: outlook.nullable().describe('Null for a paper that is all writing, and once the paper has ended.'),
  contact,
  heardAt: instant.nullable().describe("Our student page's last call."),
  currentIndex: z.number().describe('0 until the first question is opened.'),
  questions: z.array(liveQuestion),
  stretches: z.array(stretch),
  reminders: z.array(liveReminder),
  nextReminderAt: instant.nullable().describe('The end of the wait after the latest reminder.'),
  trialProgress: childTrial.nullable().describe('Once a trial paper is in: what comes next. The revision follows it.'),
});

/** The caller's figures stand, and have only to be ticked on to `serverNow`. */
export const unchangedReply = liveReply.pick({ revision: true, serverNow: true });

export const sitting = liveReply
  .omit({ revision: true, reminders: true, nextReminderAt: true, trialProgress: true })
  .extend({ attemptId: z.string(), paperId: z.string(), assignmentId: z.string().nullable() });

export const sittingsReply = z.object({ serverNow: instant, sittings: z.array(sitting) });

export type Pace = z.infer<typeof pace>;
export type Contact = z.infer<typeof contact>;
export type Outlook = z.infer<typeof outlook>;
export type LivePaper = z.infer<typeof livePaper>;
export type LiveQuestion = z.infer<typeof liveQuestion>;
export type LiveReminder = z.infer<typeof liveReminder>;
export type Stretch = z.infer<typeof stretch>;
export type Live = z.infer<typeof liveReply>;
export type Unchanged = z.infer<typeof unchangedReply>;
export type Sitting = z.infer<typeof sitting>;
export type SittingsReply = z.infer<typeof sittingsReply>;
