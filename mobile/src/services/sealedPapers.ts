import type { Query } from '@tanstack/react-query';
import type { Question } from '@tracker/core/contract/question';
import type { Report } from '@tracker/core/contract/report';
import type { TodayReply } from '@tracker/core/contract/today';
import { SECOND } from '@tracker/core/rules/time';

import { queryClient, queryKeys } from './queryClient';
import { serverNow } from './serverClock';

// From a trial's start, the server gives away nothing of its papers through an earlier sitting. The phone does the
// same to its own copies by the clock, since it may have no network then.

type Seal = Pick<Report, 'sealedFrom' | 'releaseAt'>;

const UNMARKED = { stamp: null, correct: null, score: null, feedback: null, feedbackHtml: null };

const hasMarks = ({ questions }: Report): boolean =>
  questions.some(({ stamp, score }) => stamp !== null || score !== null);

/** Whether a trial has closed this report's questions, at the server or on this phone. */
export const isSealed = (report: Report): boolean =>
  report.sealedFrom !== null && report.submittedAt !== null && !hasMarks(report);

function cached<Reply>(part: 'report' | 'question'): { query: Query; reply: Reply }[] {
  const queries = queryClient.getQueryCache().findAll({ queryKey: ['attempt'] });
  return queries.flatMap((query) =>
    query.queryKey[2] === part && query.state.data !== undefined ? { query, reply: query.state.data as Reply } : [],
  );
}

/** Empties a cached question in place. Resetting it would ask again, and be refused again, for ever. */
export function forgetQuestion(query: Query): void {
  if (query.state.data !== undefined) query.setState({ data: undefined, dataUpdatedAt: 0, status: 'pending' });
}

const reportOf = ({ queryKey }: Query): Report | undefined =>
  queryClient.getQueryData<Report>(queryKeys.report(String(queryKey[1])));

/** Old reports are not fetched again until they are opened, so each copy of the paper is told, a sibling's too. */
function noteSeal(paperId: string, { sealedFrom, releaseAt }: Seal): void {
  for (const { query, reply } of cached<Report>('report')) {
    if (reply.paperId !== paperId || reply.sealedFrom === sealedFrom) continue;
    query.setState({ data: { ...reply, sealedFrom, releaseAt } });
  }
  // With no report, nothing would remember when these must go.
  for (const { query, reply } of cached<Question>('question')) {
    if (reply.paperId === paperId && !reportOf(query)) forgetQuestion(query);
  }
}

function noteSealsIn({ queryKey: [scope, , part], state }: Query): void {
  if (scope === 'attempt' && part === 'report') {
    const report = state.data as Report;
    if (report.sealedFrom !== null) noteSeal(report.paperId, report);
  } else if (scope === 'child' && part === 'today') {
    for (const { papers, opensAt, releaseAt, releasedAt } of (state.data as TodayReply).trials) {
      if (releasedAt === null) for (const { paperId } of papers) noteSeal(paperId, { sealedFrom: opensAt, releaseAt });
    }
  }
}

/** Takes out what is due. Gives the time until more will be. */
function sealWhatIsDue(): number {
  let wait = Infinity;
  for (const { query, reply } of cached<Report>('report')) {
    if (reply.sealedFrom === null || !hasMarks(reply)) continue;
    const left = Date.parse(reply.sealedFrom) - serverNow();
    if (left > 0) wait = Math.min(wait, left);
    else query.setState({ data: { ...reply, questions: reply.questions.map((each) => ({ ...each, ...UNMARKED })) } });
  }
  for (const { query } of cached<Question>('question')) {
    const report = reportOf(query);
    if (report && isSealed(report)) forgetQuestion(query);
  }
  return wait;
}

/** Seals what is already due, and then each paper at its instant. Returns a function that stops. */
export function sealPapersOnTime(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const check = (): void => {
    clearTimeout(timer);
    const wait = sealWhatIsDue();
    // One long timer would stand still while the phone sleeps.
    if (wait < Infinity) timer = setTimeout(check, Math.min(wait, SECOND));
  };
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success' || !event.query.meta?.offline) return;
    noteSealsIn(event.query);
    check();
  });
  check();
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
