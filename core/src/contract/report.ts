import { z } from 'zod';
import { attemptState, choiceKey, day, instant, paperKind, subject } from './common';
import { trialPlace } from './trials';

const paragraph = z.object({
  marker: z.string().nullable().describe("A list item's bullet or number."),
  runs: z.array(z.object({ text: z.string(), emphasised: z.boolean() })),
});

export const reportQuestion = z.object({
  id: z.string(),
  index: z.number(),
  isWriting: z.boolean(),
  voided: z.boolean().describe('Left out of the score and of the maximum.'),
  topic: z.string().nullable(),
  chosenKey: choiceKey.nullable(),
  writtenText: z.string().nullable(),
  correct: z
    .boolean()
    .nullable()
    .describe('Null for writing, for a voided question, on a paper that was never submitted, and from `sealedFrom`.'),
  score: z.number().nullable(),
  marks: z.number(),
  secondsSpent: z.number(),
  flagged: z.boolean(),
  feedbackHtml: z.string().nullable(),
  feedback: z.array(paragraph).nullable().describe('The same feedback, for drawing without HTML.'),
  stamp: z
    .string()
    .nullable()
    .describe('Changes with the words, key, explanation or mark. Null while the question cannot be opened.'),
});

export const topicMarks = z.object({
  topic: z.string(),
  score: z.number(),
  maxScore: z.number(),
  questionCount: z.number(),
});

export const reportReply = z.object({
  attemptId: z.string(),
  childId: z.string(),
  paperId: z.string(),
  title: z.string(),
  subject,
  kind: paperKind,
  state: attemptState,
  startedAt: instant,
  submittedAt: instant.nullable(),
  endedOn: day.describe('The Sydney day of the submission, or of the last work on an abandoned paper.'),
  score: z.number().nullable(),
  maxScore: z.number(),
  percent: z.number().nullable(),
  passed: z.boolean().nullable(),
  passPercent: z.number(),
  activeSeconds: z.number(),
  idleSeconds: z.number(),
  allowedSeconds: z.number(),
  trial: trialPlace.extend({ isReleased: z.boolean() }).nullable(),
  releaseAt: instant
    .nullable()
    .describe('Of the unreleased trial that has this paper. It may pass while others finish.'),
  sealedFrom: instant
    .nullable()
    .describe("That trial's start. From then no question opens, or says how it was marked."),
  questions: z.array(reportQuestion),
  topics: z.array(topicMarks).describe("In the paper's order; empty until it is marked."),
});

/** A submitted attempt, as a row of a list. */
export const attemptSummary = reportReply
  .pick({ attemptId: true, title: true, subject: true, score: true, maxScore: true, percent: true, passed: true })
  .extend({
    submittedOn: day.describe('In Sydney.'),
    resultsDueAt: instant.nullable().describe("Its trial's `releaseAt`, for as long as it waits for that release."),
  });

export type Paragraph = z.infer<typeof paragraph>;
export type AttemptSummary = z.infer<typeof attemptSummary>;
export type ReportQuestion = z.infer<typeof reportQuestion>;
export type TopicMarks = z.infer<typeof topicMarks>;
export type Report = z.infer<typeof reportReply>;
