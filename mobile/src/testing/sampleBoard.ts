const term = (id, label, startsOn, endsOn, state, daysLeft, classIds) => ({
  id,
  label,
  startsOn,
  endsOn,
  state,
  daysLeft,
  classIds,
});

export const sampleTerms = [
  term('t2', 'Term 2 2027', '2027-04-29', '2027-07-02', 'running', 30, ['6b', 'club']),
  term('t1', 'Term 1 2027', '2027-02-03', '2027-04-09', 'final', 0, ['6a']),
];

/** Rows from `[rank, nickname, score]`. The sample child is Swift Wombat. */
export const sampleRows = (...rows) =>
  rows.map(([rank, nickname, score]) => ({ rank, nickname, score, isOwnChild: nickname === 'Swift Wombat' }));

export const samplePaper = (attemptId, status, score) => ({
  ...{ attemptId, status, score, title: `Paper ${attemptId}`, subject: 'maths', submittedOn: '2027-05-04' },
  ...{ maxScore: 30, percent: null, passed: null },
});

export const sampleUnsat = (assignmentId, status, attemptId = null) => ({
  ...{ assignmentId, status, attemptId, title: `Paper ${assignmentId}` },
  ...{ subject: 'reading', dueDate: '2027-05-10', maxScore: 30 },
});

export const sampleBoard = {
  classId: '6b',
  termId: 't2',
  classes: [
    { id: '6a', name: '6A', courseName: 'Selective' },
    { id: '6b', name: '6B', courseName: 'Selective' },
    { id: 'club', name: 'Writing Club', courseName: 'Writers' },
  ],
  terms: sampleTerms,
  trials: [],
  subject: null,
  trial: null,
  rows: sampleRows(
    [1, 'Calm Koala', 90],
    [2, 'Bold Bilby', 80],
    [3, 'Keen Kelpie', 64.5],
    [4, 'Jolly Gecko', 62],
    [4, 'Swift Wombat', 62],
    [null, 'Cosy Quoll', 0],
  ),
  standing: {
    ...{ rank: 4, isShared: true, rankedCount: 5, move: 1, next: { rank: 3, marks: 2.5 } },
    weeks: [
      { startsOn: '2027-04-29', rank: null },
      { startsOn: '2027-05-03', rank: 5 },
      { startsOn: '2027-05-10', rank: 4 },
    ],
  },
  breakdown: { subjects: [], papers: [], unsat: [] },
};

const trialPaper = (subject, percent, median, band) => ({
  ...{ subject, percent, median, band, title: `Sample ${subject}` },
  ...{ attemptId: `sat-${subject}`, sat: 142, satBefore: false },
});

export const sampleTrial = {
  ...{ id: 'may', title: 'May trial', heldOn: '2027-05-08', classIds: ['6b'] },
  ...{ sat: 140, percent: 74.2, median: 62, band: 'next_15', awaiting: 0 },
  papers: [
    trialPaper('reading', 90, 63.3, 'top_10'),
    trialPaper('maths', 60, 60, 'next_25'),
    trialPaper('writing', 72.5, 75, 'lower_50'),
  ],
};

export const sampleTrialBoard = {
  ...sampleBoard,
  trials: [sampleTrial],
  trial: sampleTrial,
  rows: sampleRows([1, 'Calm Koala', 91], [2, 'Swift Wombat', 74.2], [null, 'Cosy Quoll', 0]),
  standing: { rank: 2, isShared: false, rankedCount: 2, move: null, next: { rank: 1, marks: 16.8 }, weeks: [] },
};
