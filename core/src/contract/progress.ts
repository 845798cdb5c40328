import { z } from 'zod';
import { day, id, subject } from './common';
import { attemptSummary, reportReply, topicMarks } from './report';

export const progressQuery = z.object({
  subject: subject.optional(),
  term: id.optional().describe('Without it, all time, holidays included.'),
});

const trend = z.enum(['up', 'down', 'flat']);

const progressAttempt = attemptSummary.extend({
  ...reportReply.pick({ activeSeconds: true, idleSeconds: true, allowedSeconds: true }).shape,
  termId: z.string().nullable().describe('Null for work that ended in the holidays.'),
});

const abandonedAttempt = reportReply
  .pick({ attemptId: true, title: true, subject: true, endedOn: true })
  .extend({ termId: progressAttempt.shape.termId });

export const progressReply = z.object({
  terms: z
    .array(z.object({ id: z.string(), label: z.string(), startsOn: day, endsOn: day }))
    .describe('Those that have begun, newest first.'),
  currentTermId: z.string().nullable().describe('In the holidays, the term just ended.'),
  markedCount: z.number(),
  passedCount: z.number(),
  average: z.number().nullable().describe('A percent; null with nothing marked.'),
  passRate: z.number().nullable().describe('A percent; null with nothing marked.'),
  trend: trend.nullable().describe('Null with fewer than six marked attempts.'),
  topics: z
    .array(topicMarks.extend({ subject, termId: z.string().nullable() }))
    .describe('Summed over the marked attempts of each subject and term.'),
  attempts: z.array(progressAttempt).describe('In order of submission, with those that await marking.'),
  abandoned: z.array(abandonedAttempt).describe('Never submitted, and counted in no figure. Oldest first.'),
});

export type ProgressQuery = z.infer<typeof progressQuery>;
export type Trend = z.infer<typeof trend>;
export type ProgressAttempt = z.infer<typeof progressAttempt>;
export type AbandonedAttempt = z.infer<typeof abandonedAttempt>;
export type Progress = z.infer<typeof progressReply>;
