import { z } from 'zod';
import { attemptState, choiceKey, id, instant } from './common';

export const RESULTS_PER_PAGE = 1_000;

export const resultsQuery = z.object({
  class: id.optional().describe("Its children's attempts at its work, and at its course's papers until they left it."),
  paper: id.optional(),
  after: z
    .string()
    .regex(/^[\w.-]{1,64}~\d{1,15}~[\w.-]{1,64}$/, 'must be the "next" of an earlier reply')
    .optional(),
});

const result = z.object({
  attemptId: z.string(),
  childId: z.string(),
  paperId: z.string(),
  assignmentId: z.string().nullable(),
  isFirst: z.boolean().describe("The child's first submission of this paper."),
  state: attemptState,
  score: z.number().nullable().describe('Null until the state is `marked`.'),
  maxScore: z.number(),
  percent: z.number().nullable(),
  submittedAt: instant,
});

export const resultsReply = z.object({
  results: z.array(result).describe(`Up to ${RESULTS_PER_PAGE}, child by child, each in order of submission.`),
  next: z.string().nullable().describe('Send it as `after` for the following page; null on the last.'),
});

const questionAnalysis = z.object({
  index: z.number(),
  sat: z.number().describe('Leaves out those who sat a version in which this question has a key of its own.'),
  correctPercent: z
    .number()
    .nullable()
    .describe('A blank is wrong. Null for writing, if voided, and if nobody sat it.'),
  picks: z.partialRecord(choiceKey, z.number()).describe('How many chose each letter.'),
  blank: z.number(),
  typicalSeconds: z.number().nullable().describe('Null for writing, and until five children have answered it.'),
  doubtfulKey: z.boolean().describe('Of 20 or more, the top quarter chose one other letter more often than the key.'),
  rivalKey: choiceKey.nullable().describe('That letter.'),
});

export const analysisReply = z.object({
  sat: z.number().describe('Finished first sittings, marked or not.'),
  questions: z.array(questionAnalysis),
});

export type ResultsQuery = z.infer<typeof resultsQuery>;
export type ResultsReply = z.infer<typeof resultsReply>;
export type QuestionAnalysis = z.infer<typeof questionAnalysis>;
export type Analysis = z.infer<typeof analysisReply>;
