import { z } from 'zod';
import { attemptState, day, instant } from './common';
import { reportReply } from './report';

const challengeStatus = z.enum(['open', 'due', 'done', 'missed']);

export const challenge = reportReply
  .pick({ title: true, subject: true, allowedSeconds: true, score: true, maxScore: true, percent: true, passed: true })
  .extend({
    assignmentId: z.string(),
    questionCount: z.number(),
    status: challengeStatus.describe('It stays `due` past `dueAt` while it is being sat or is kept open.'),
    weekOf: day.describe("The week's Monday."),
    dueFrom: instant.describe('Saturday 00:00 in Sydney.'),
    remindAt: instant.describe('Saturday 17:00 in Sydney.'),
    dueAt: instant.describe("The first instant after the week's Sunday."),
    lapsesAt: instant.nullable().describe('When it becomes part of an earlier term.'),
    closesAt: instant.describe('The last second that is still in time.'),
    closesInSydney: z.object({ day, time: z.string() }).describe("`closesAt` on Sydney's clocks."),
    late: z.boolean().describe('Submitted after its Sunday had ended.'),
    attemptId: z.string().nullable().describe('The first finished attempt, or else the latest open one.'),
    attemptState: attemptState.nullable(),
  });

const pastChallenge = challenge.omit({
  questionCount: true,
  allowedSeconds: true,
  dueFrom: true,
  remindAt: true,
  dueAt: true,
  lapsesAt: true,
  attemptState: true,
  closesAt: true,
  closesInSydney: true,
});

export const challengesReply = z.object({
  serverNow: instant,
  changesAt: instant.describe('When time alone next changes which challenges are current: ask again then.'),
  current: z.array(challenge).describe("This week's: those still to do, soonest first, and then those done."),
  past: z.array(pastChallenge).describe('Latest first.'),
});

export type ChallengeStatus = z.infer<typeof challengeStatus>;
export type Challenge = z.infer<typeof challenge>;
export type PastChallenge = z.infer<typeof pastChallenge>;
export type ChallengesReply = z.infer<typeof challengesReply>;
