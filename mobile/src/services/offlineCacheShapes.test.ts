import { sampleChallenge, sampleQuestion, sampleReport } from '@/testing/reports';

import { makeFit } from './offlineCacheShapes';

const stored = (queryKey, data) => ({
  queryKey,
  queryHash: JSON.stringify(queryKey),
  state: { data, dataUpdatedAt: 1 },
});
const LATER = /^(stamp|dueAt|lapsesAt|attemptState|trial|releaseAt|sealedFrom)$/;
const asReleased = (reply) =>
  JSON.parse(JSON.stringify(reply, (name, value) => (LATER.test(name) ? undefined : value)));

const AT = '2027-03-10T05:00:00Z';
const PAPER = { title: 'Sample', subject: 'maths', questionCount: 5, allowedSeconds: 600 };
const challenge = asReleased({ ...sampleChallenge, remindAt: AT });
const sitting = {
  ...{ attemptId: 'open', childId: 'mia', paperId: 'trial', assignmentId: null, paper: PAPER, pace: 'on_pace' },
  ...{ startedAt: AT, clockZeroAt: AT, idleFrom: AT, elapsedSeconds: 9, answered: 0, wordCount: 0, currentIndex: 0 },
};
const summary = asReleased({ ...sampleReport, submittedOn: '2027-03-10' });
const task = {
  ...{ ...PAPER, assignmentId: 'tonight', kind: 'homework', type: 'new', opensAt: null, closesAt: null },
  ...{ status: 'to_do', late: false, attemptId: null, attemptState: null, previousPercent: null },
  ...{ score: null, maxScore: 5, percent: null, passed: null },
};

it.each(
  Object.entries({
    me: {
      ...{ id: 'p', email: 'parent@example.com', displayName: 'Sample', tourSeen: true, deletionRequestedAt: null },
      prefs: { paperStarted: true, stalled: true, challengeDeadline: true, challengeReport: true },
    },
    today: { serverNow: AT, live: [sitting], challenge, otherChallenges: 0, reports: [summary] },
    challenges: { serverNow: AT, current: [challenge], past: [] },
    homework: {
      ...{ serverNow: AT, sydneyOffsets: [], earlier: null },
      days: [{ date: '2027-03-10', dueAt: AT, lapsesAt: null, items: [task] }],
    },
    progress: {
      ...{ terms: [], currentTermId: null, markedCount: 0, passedCount: 0 },
      ...{ average: null, passRate: null, trend: null, attempts: [] },
    },
    leaderboard: {
      classId: null,
      termId: null,
      classes: [],
      terms: [],
      rows: [],
      standing: null,
      breakdown: { subjects: [], papers: [] },
    },
    report: asReleased(sampleReport),
    question: asReleased(sampleQuestion(1)),
  }),
)('keeps the first release’s %s', (part, reply) => {
  expect(makeFit(stored(['child', 'mia', part], reply))).toBe(true);
});

it('refuses a reply of the wrong shape or an unknown kind, and what is no reply at all', () => {
  const misfits = [
    stored(['attempt', 'sat', 'report'], { ...sampleReport, questions: 'lost' }),
    stored(['attempt', 'sat', 'report'], { ...sampleReport, subject: 'art' }),
    stored(['attempt', 'sat', 'retired'], sampleReport),
    stored(['me'], undefined),
    null,
  ];
  expect(misfits.filter(makeFit)).toEqual([]);
});
