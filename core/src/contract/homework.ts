import { z } from 'zod';
import { assignmentType, attemptState, day, dayInput, instant, paperKind, subject } from './common';
import { trialPlace } from './trials';

const homeworkStatus = z.enum(['to_do', 'in_progress', 'done', 'overdue']);

const homeworkItem = z.object({
  assignmentId: z.string(),
  title: z.string(),
  subject,
  kind: paperKind,
  type: assignmentType,
  questionCount: z.number(),
  allowedSeconds: z.number(),
  opensAt: instant.nullable(),
  closesAt: instant.nullable().describe('The last second that is still in time.'),
  trial: trialPlace.extend({ isReleased: z.boolean() }).nullable().describe('Its `opensAt` is the start of the trial.'),
  status: homeworkStatus,
  missed: z.boolean().describe('Unsat, and closed or from an earlier term. It is `overdue`, but not outstanding.'),
  late: z.boolean().describe('Done, but submitted after the due day had ended.'),
  attemptId: z.string().nullable().describe('The first finished attempt, or else the latest open one.'),
  attemptState: attemptState.nullable(),
  score: z.number().nullable(),
  maxScore: z.number(),
  percent: z.number().nullable(),
  passed: z.boolean().nullable(),
  previousPercent: z.number().nullable().describe('For revision: the latest earlier result on the same paper.'),
});

const homeworkDay = z.object({
  date: day,
  dueAt: instant.describe('The first instant after the day, in Sydney.'),
  lapsesAt: instant.nullable().describe('When the day becomes part of an earlier term.'),
  items: z.array(homeworkItem).describe("Each trial's papers in order, then new work, then revision."),
});

const utcOffset = z.object({ from: instant, minutes: z.number() });

export const homeworkQuery = z.object({ before: dayInput.optional() });

export const homeworkReply = z.object({
  serverNow: instant,
  sydneyOffsets: z.array(utcOffset).describe("Sydney's offset from UTC, for this reply's instants and the year ahead."),
  days: z
    .array(homeworkDay)
    .describe('Ascending. Without `before`, it has every day with outstanding or newly missed work.'),
  earlier: z
    .object({ before: day, termLabel: z.string().nullable() })
    .nullable()
    .describe('Send `before` to read further back; null when there is nothing earlier.'),
});

export type HomeworkStatus = z.infer<typeof homeworkStatus>;
export type HomeworkItem = z.infer<typeof homeworkItem>;
export type HomeworkDay = z.infer<typeof homeworkDay>;
export type UtcOffset = z.infer<typeof utcOffset>;
export type HomeworkReply = z.infer<typeof homeworkReply>;
