import { z } from 'zod';
import { capped, id, instant, instantInput, label, subject } from './common';
import { LIMITS } from './limits';

const hasNoRepeat = (ids: readonly string[]): boolean => new Set(ids).size === ids.length;
const isBefore = (a: string, b: string): boolean => Date.parse(a) < Date.parse(b);

export const trialBody = z
  .object({
    title: label(200),
    classIds: capped(
      z.array(id).min(1, 'must name at least one class').refine(hasNoRepeat, 'must not repeat a class'),
      LIMITS.classesPerTrial,
      'classes',
    ),
    paperIds: z
      .array(id)
      .min(1, 'must name at least one paper')
      .max(LIMITS.papersPerTrial, `must name at most ${LIMITS.papersPerTrial} papers`)
      .refine(hasNoRepeat, 'must not repeat a paper')
      .describe('In the order that they are sat.'),
    opensAt: instantInput,
    closesAt: instantInput.describe('The last second in which the first paper can be started.'),
    releaseAt: instantInput.nullish().describe('By default `closesAt`.'),
    reminders: z.boolean().default(true).describe('Whether parents may send reminders.'),
  })
  .refine(({ opensAt, closesAt }) => !opensAt || !closesAt || isBefore(opensAt, closesAt), {
    path: ['closesAt'],
    error: 'must be after the start',
  })
  .refine(({ closesAt, releaseAt }) => !releaseAt || !isBefore(releaseAt, closesAt), {
    path: ['releaseAt'],
    error: 'must not be before the closing time',
  });

export const trialReply = z.object({
  assignments: z.array(z.object({ id: z.string(), classId: z.string(), paperId: z.string() })),
});

export const extraTimeParams = z.object({ id, childId: id });
export const extraTimeBody = z.object({
  minutes: z.int().min(0).max(LIMITS.extraMinutes).describe('Added to each paper, in place of any given before.'),
});

export const releaseReply = z.object({
  released: z.boolean().describe('False while anyone is sitting. The release then follows the last hand-in.'),
  sitting: z.number(),
});

export const trialPaperStatus = z
  .enum(['later', 'next', 'sitting', 'done', 'missed'])
  .describe("The `next` one can be started from the trial's `opensAt` until its `startBy`.");

/** Which paper of which trial. */
export const trialPlace = z.object({
  id: z.string(),
  title: z.string(),
  position: z.number().describe('From 1.'),
  paperCount: z.number(),
});

const trialPaper = z.object({
  assignmentId: z.string(),
  paperId: z.string(),
  title: z.string(),
  subject,
  questionCount: z.number(),
  allowedSeconds: z.number().describe("With the child's extra time."),
  attemptId: z.string().nullable(),
  status: trialPaperStatus,
  startBy: instant
    .nullable()
    .describe('It is `missed` after this second. Null once begun, and while one is being sat.'),
});

/** One child's way through a trial. It never holds a mark. */
export const childTrial = z.object({
  id: z.string(),
  title: z.string(),
  opensAt: instant,
  closesAt: instant,
  releaseAt: instant.describe('It may pass, since a release waits for everyone to finish.'),
  releasedAt: instant.nullable(),
  extraMinutes: z.number(),
  papers: z.array(trialPaper).describe('In order.'),
});

export type TrialBody = z.infer<typeof trialBody>;
export type TrialReply = z.infer<typeof trialReply>;
export type ReleaseReply = z.infer<typeof releaseReply>;
export type TrialPaperStatus = z.infer<typeof trialPaperStatus>;
export type TrialPlace = z.infer<typeof trialPlace>;
export type TrialPaper = z.infer<typeof trialPaper>;
export type ChildTrial = z.infer<typeof childTrial>;
