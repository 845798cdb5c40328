import { z } from 'zod';
import { day, id, subject } from './common';
import { attemptSummary } from './report';

export const leaderboardQuery = z.object({
  class: id.optional().describe("By default, the child's own class in that term."),
  term: id.optional().describe('By default the current term, or in the holidays the one just ended.'),
});

/** All that a parent may learn of another child. A reply is parsed by its schema, so nothing else can leave. */
const boardRow = z.object({
  rank: z.number().nullable().describe('Equal scores share a rank: 1, 2, 2, 4. Null with no marked work.'),
  nickname: z.string(),
  score: z.number(),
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

const scoredPaper = attemptSummary.extend({ status: z.enum(['counted', 'awaiting_marking', 'retake']) });

const breakdown = z.object({
  subjects: z.array(z.object({ subject, score: z.number(), maxScore: z.number(), paperCount: z.number() })),
  papers: z.array(scoredPaper).describe('Newest first.'),
});

export const leaderboardReply = z.object({
  classId: z.string().nullable().describe('Null, as is termId, while the child has no class or there is no term.'),
  termId: z.string().nullable(),
  classes: z.array(z.object({ id: z.string(), name: z.string(), courseName: z.string() })),
  terms: z.array(boardTerm).describe('Newest first.'),
  rows: z.array(boardRow),
  standing: standing.nullable().describe("The child's own; null with no rank."),
  breakdown: breakdown.describe("The child's own papers of this course and term."),
});

export type LeaderboardQuery = z.infer<typeof leaderboardQuery>;
export type BoardRow = z.infer<typeof boardRow>;
export type BoardTerm = z.infer<typeof boardTerm>;
export type Standing = z.infer<typeof standing>;
export type ScoredPaper = z.infer<typeof scoredPaper>;
export type Breakdown = z.infer<typeof breakdown>;
export type Leaderboard = z.infer<typeof leaderboardReply>;
