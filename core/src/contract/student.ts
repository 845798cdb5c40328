import { z } from 'zod';
import { attemptReply } from './attempts';
import { linkBody } from './children';
import { assignmentType, choiceKey, day, id, instant, instantInput, paperKind, subject, waitSeconds } from './common';
import { passage, shownQuestion } from './question';
import { waitingRemindersReply } from './reminders';
import { childTrial } from './trials';

// Nothing here holds a key, an explanation or a mark, and a reply keeps only the fields that its schema names.

const studentPaper = z.object({
  title: z.string(),
  subject,
  kind: paperKind,
  questionCount: z.number(),
  allowedSeconds: z.number(),
});

const workItem = z.object({
  paper: studentPaper,
  assignmentId: z.string().nullable(),
  type: assignmentType.nullable(),
  dueDate: day.nullable(),
  trialId: z.string().nullable(),
  attemptId: z.string().nullable().describe('An unfinished attempt to carry on with.'),
  done: z.boolean().describe('Whether the assignment has been submitted before.'),
});

export const workQuery = z.object({ trial: id.optional().describe('Leaves out all but this trial.') });

export const workReply = z.object({
  child: z.object({ id: z.string(), firstName: z.string() }),
  today: day,
  serverNow: instant,
  work: z.array(workItem).describe('Of a trial, only the paper that can be started or carried on with now.'),
  trials: z.array(childTrial).describe("Those not yet released, by start; or with a code, that code's."),
});

export const codeBody = linkBody;
export const codeReply = z.object({
  token: z.string().describe("A student's token for that trial alone."),
  expiresAt: instant,
  trialId: z.string(),
  childId: z.string(),
});

const sheetAnswer = z.object({
  chosenKey: choiceKey.nullable(),
  writtenText: z.string(),
  flagged: z.boolean(),
  answeredAt: instant.nullable().describe('The time that the standing answer was sent with.'),
  draftTimes: z
    .array(instant)
    .describe('Those of every stored draft, so that a page can tell which of its own arrived.'),
});

const sheetProgress = z.object({
  serverNow: instant,
  clockZeroAt: instant.describe("When the paper's clock read zero, if the child works now."),
  lastWorkAt: instant,
  ...attemptReply.shape,
  cutOffAt: instant.nullable().describe("A trial paper's time up, or a tutor's hand-in. Nothing stamped later counts."),
  handedInBy: z.enum(['server', 'tutor']).nullable().describe('Null unless it was handed in for the child.'),
});

export const sheetReply = sheetProgress.extend({
  paper: studentPaper,
  trialId: z.string().nullable(),
  lastSentAt: instant.nullable().describe('The time that event `lastSeq` was sent with.'),
  idleFrom: instant.describe('When the child counts as idle, without more work.'),
  currentIndex: z.number().describe('0 until the first question is opened.'),
  answers: z.array(sheetAnswer),
});

export const startBody = z.object({ assignmentId: id });
export const startReply = z.object({ attemptId: z.string(), sheet: sheetReply });

export const pulseQuery = z.object({
  wait: waitSeconds.describe(
    'Seconds to hold the poll until there is a reminder, or the sitting changes from elsewhere.',
  ),
  page: id.optional().describe('As sent with events.'),
  after: z.coerce.number().int().min(0).optional().describe('The last event that the page knows of.'),
  reminder: id.optional().describe('The latest reminder that the page already holds.'),
  cutOffAt: instantInput.optional().describe('As the page knows it.'),
});
export const pulseReply = sheetProgress.extend(waitingRemindersReply.shape);

export const wholePaperReply = z.object({
  passages: z.array(passage),
  questions: z
    .array(shownQuestion.extend({ passageIds: z.array(z.string()) }))
    .describe("An image's `src` is an address on this server, to be fetched with the student's token."),
});

export type WholePaper = z.infer<typeof wholePaperReply>;
export type StudentPaper = z.infer<typeof studentPaper>;
export type WorkItem = z.infer<typeof workItem>;
export type WorkReply = z.infer<typeof workReply>;
export type CodeReply = z.infer<typeof codeReply>;
export type StartReply = z.infer<typeof startReply>;
export type SheetAnswer = z.infer<typeof sheetAnswer>;
export type Sheet = z.infer<typeof sheetReply>;
export type PulseQuery = z.infer<typeof pulseQuery>;
export type Pulse = z.infer<typeof pulseReply>;
