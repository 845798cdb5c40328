import type { DehydratedState } from '@tanstack/react-query';
import { meReply } from '@tracker/core/contract/accounts';
import { challengesReply } from '@tracker/core/contract/challenges';
import { childrenReply } from '@tracker/core/contract/children';
import { homeworkReply } from '@tracker/core/contract/homework';
import { leaderboardReply } from '@tracker/core/contract/leaderboard';
import { progressReply } from '@tracker/core/contract/progress';
import { questionReply } from '@tracker/core/contract/question';
import { reportReply } from '@tracker/core/contract/report';
import { todayReply } from '@tracker/core/contract/today';
import { iso, SECOND } from '@tracker/core/rules/time';
import { z } from 'zod';

export type StoredQuery = DehydratedState['queries'][number];

/** What has been read ahead for a child: the stamp of their records, and those of questions too large to keep. */
const readAheadMark = z.object({ records: z.string(), oversized: z.array(z.string()) });
export type ReadAheadMark = z.infer<typeof readAheadMark>;

/** By the part of a query's key that names its reply. A reply that is not listed is not restored. */
const SHAPES: Partial<Record<string, z.ZodType>> = {
  me: meReply,
  children: childrenReply.shape.children,
  today: todayReply,
  homework: homeworkReply,
  challenges: challengesReply,
  progress: progressReply,
  leaderboard: leaderboardReply,
  report: reportReply,
  question: questionReply,
  readAhead: readAheadMark,
};

type Fields = Record<string, unknown>;

function challengeAttemptState({ attemptId, status, score }: Fields): string | null {
  if (attemptId === null) return null;
  return status !== 'done' ? 'in_progress' : score === null ? 'marking' : 'marked';
}

/** Fields that an older version did not store, each with what stands in for it until the next fetch. */
const LATER_FIELDS: Partial<Record<string, (owner: Fields) => unknown>> = {
  resultReady: () => true,
  byEmail: () => false,
  emailChosen: () => true,
  hasCalendar: () => false,
  writingIndexes: () => [],
  outlook: () => null,
  contact: () => 'unknown',
  missed: () => false,
  dueAt: ({ closesAt }) => iso(Date.parse(String(closesAt)) + SECOND),
  changesAt: ({ serverNow }) => serverNow,
  lapsesAt: () => null,
  attemptState: challengeAttemptState,
  abandoned: () => [],
  subject: () => null,
  unsat: () => [],
  stamp: () => null,
  sections: () => [],
  topics: () => [],
  topic: () => null,
  voided: () => false,
  kind: ({ isWriting }) => (isWriting ? 'writing' : 'choice'),
  fillsGap: () => false,
  passages: () => [],
  alsoCorrect: () => [],
  trial: () => null,
  trials: () => [],
  sydneyOffsets: () => [],
  cutOffAt: () => null,
  releaseAt: () => null,
  sealedFrom: () => null,
  resultsDueAt: () => null,
};

const storedQuery = z.object({
  queryKey: z.array(z.unknown()),
  queryHash: z.string(),
  state: z.object({ data: z.unknown(), dataUpdatedAt: z.number() }),
});

function addLaterField(reply: unknown, path: PropertyKey[]): void {
  const name = String(path.at(-1));
  const owner = path.slice(0, -1).reduce((part, key) => (part as Fields)[String(key)], reply) as Fields;
  const standIn = LATER_FIELDS[name];
  if (standIn && !(name in owner)) owner[name] = standIn(owner);
}

/** Whether this version can show a stored reply, once the fields that it lacks have been added to it in place. */
export function makeFit(stored: unknown): stored is StoredQuery {
  try {
    const { queryKey, state } = storedQuery.parse(stored);
    const shape = SHAPES[String(queryKey[2] ?? queryKey[0])];
    if (!shape) return false;
    const issues = shape.safeParse(state.data).error?.issues ?? [];
    for (const { path } of issues) addLaterField(state.data, path);
    return issues.length === 0 || shape.safeParse(state.data).success;
  } catch {
    return false;
  }
}
