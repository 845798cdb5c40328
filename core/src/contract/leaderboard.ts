import { z } from 'zod';
import { day, id, subject } from './common';
import { attemptSummary } from './report';

export const leaderboardQuery = z
  .object({
    class: id.optional().describe("By default, the child's own class in that term or trial."),
    term: id.optional().describe('By default the current term, or in the holidays the one just ended.'),
    subject: subject.optional().describe("Counts only this subject's papers."),
    trial: id.optional().describe('A released trial, ranked by combined percent. It takes the place of `term`.'),
  })
  .refine((query) => !(query.subject && query.trial), { path: ['subject'], error: 'cannot be given with trial' });

/** All that a parent may learn of another child. A reply is parsed by its schema, so nothing else can leave. */
const boardRow = z.object({
  rank: z.number().nullable().describe('Equal scores share a rank: 1, 2, 2, 4. Null with no marked work.'),
  nickname: z.string(),
  score: z.number().describe("Marks, or on a trial's board the combined percent. 0 with no rank."),
  isOwnChild: z.boolean(),
});

const boardTerm = z.object({
  id: z.string(),
  label: z.string(),
  startsOn: day,
  endsOn: day,
  state: z.enum(['upcoming', 'running', 'final']),
  daysLeft: z.number().describe('Days after today: 0 on the last day, and from then on.'),
  classIds: z.array(z.string()).describe("The child's classes in this term."),
});

const standing = z.object({
  rank: z.number(),
  isShared: z.boolean(),
  rankedCount: z.number(),
  move: z.number().nullable().describe('Places gained since Monday; null if unranked then, or if the term is over.'),
  next: z.object({ rank: z.number(), marks: z.number() }).nullable().describe('What would draw level; null in first.'),
  weeks: z.array(z.object({ startsOn: day, rank: z.number().nullable() })).describe("The rank at each week's end."),
});

const scoredPaper = attemptSummary.extend({
  status: z.enum(['counted', 'awaiting_marking', 'awaiting_results', 'retake']),
});

const unsatPaper = z.object({
  assignmentId: z.string(),
  title: z.string(),
  subject,
  dueDate: day,
  maxScore: z.number(),
  status: z
    .enum(['open', 'in_progress', 'missed', 'sat_later'])
    .describe('The first two will count if they are submitted before the term ends.'),
  attemptId: z.string().nullable(),
});

const breakdown = z.object({
  subjects: z.array(z.object({ subject, score: z.number(), maxScore: z.number(), paperCount: z.number() })),
  papers: z.array(scoredPaper).describe('Newest first.'),
  unsat: z.array(unsatPaper).describe('Work that has opened and was not submitted in the term, by due day.'),
});

const boardTrial = z.object({
  id: z.string(),
  title: z.string(),
  heldOn: day,
  classIds: z.array(z.string()).describe("The child's classes that have a board for it; none if they have since left."),
});

const band = z.enum(['top_10', 'next_15', 'next_25', 'lower_50']);

/** The child's result among all who have one, in every class. */
const comparedResult = z.object({
  sat: z.number().describe('How many results are compared. A child who had sat a paper before is not among them.'),
  percent: z.number().nullable(),
  median: z.number().nullable().describe('Null under 20 results.'),
  band: band.nullable().describe('Null too with no percent, and for a child who had sat a paper before.'),
});

const trialPaper = comparedResult.extend({
  title: z.string(),
  subject,
  attemptId: z.string().nullable().describe('Null if it was not sat.'),
  satBefore: z.boolean(),
});

const trialResult = boardTrial.extend({
  ...comparedResult.shape,
  awaiting: z.number().describe('How many more combined results will follow once writing is marked.'),
  papers: z.array(trialPaper).describe('In the order that they were sat.'),
});

export const leaderboardReply = z.object({
  classId: z.string().nullable().describe('Null, as is termId, while the child has no class or there is no term.'),
  termId: z.string().nullable().describe('Null too for a trial in the holidays.'),
  classes: z.array(z.object({ id: z.string(), name: z.string(), courseName: z.string() })),
  terms: z.array(boardTerm).describe('Newest first.'),
  trials: z.array(boardTrial).describe('Those that are released, newest first.'),
  subject: subject.nullable(),
  trial: trialResult.nullable().describe("The child's own combined result, once every paper is marked."),
  rows: z.array(boardRow),
  standing: standing.nullable().describe("The child's own; null with no rank."),
  breakdown: breakdown.describe("The child's own papers of this course, term and subject; none for a trial."),
});

export type LeaderboardQuery = z.infer<typeof leaderboardQuery>;
export type BoardRow = z.infer<typeof boardRow>;
export type BoardTerm = z.infer<typeof boardTerm>;
export type Standing = z.infer<typeof standing>;
export type ScoredPaper = z.infer<typeof scoredPaper>;
export type UnsatPaper = z.infer<typeof unsatPaper>;
export type Band = z.infer<typeof band>;
export type BoardTrial = z.infer<typeof boardTrial>;
export type ComparedResult = z.infer<typeof comparedResult>;
export type TrialPaper = z.infer<typeof trialPaper>;
export type TrialResult = z.infer<typeof trialResult>;
export type Breakdown = z.infer<typeof breakdown>;
export type Leaderboard = z.infer<typeof leaderboardReply>;
