export const sampleAnswer = (index, fields?) => ({
  ...{ id: `trial.${index}`, index, isWriting: false, chosenKey: 'A', writtenText: null, correct: true },
  ...{ score: 1, marks: 1, secondsSpent: 70, flagged: false, feedbackHtml: null, feedback: null },
  ...{ voided: false, topic: null, stamp: `stamp-${index}`, ...fields },
});

export const sampleReport = {
  ...{ attemptId: 'sat', childId: 'mia', paperId: 'trial', title: 'Sample trial', subject: 'maths', kind: 'trial' },
  ...{ state: 'marked', startedAt: '2027-03-10T04:57:40Z', submittedAt: '2027-03-10T05:00:00Z', endedOn: '2027-03-10' },
  ...{ score: 1, maxScore: 2, percent: 50, passed: true, passPercent: 50 },
  ...{ activeSeconds: 100, idleSeconds: 40, allowedSeconds: 120, topics: [] },
  ...{ trial: null, releaseAt: null, sealedFrom: null },
  questions: [sampleAnswer(1), sampleAnswer(2, { correct: false, score: 0, flagged: true })],
};

export const sampleQuestion = (index, fields?) => ({
  ...sampleReport.questions[index - 1],
  ...{ childId: 'mia', paperId: 'trial', stemHtml: `<p>Sample stem ${index}</p>`, correctKey: 'AB'[index - 1] },
  choices: [...'AB'].map((key) => ({ key, html: `Sample choice ${key}` })),
  ...{ kind: 'choice', fillsGap: false, passages: [], alsoCorrect: [] },
  explanationHtml: '<p>Sample explanation</p>',
  ...fields,
});

export const sampleChallenge = {
  ...{ assignmentId: 'week', title: 'Sample challenge', subject: 'thinking', questionCount: 10, allowedSeconds: 900 },
  ...{ status: 'open', weekOf: '2027-03-08', dueFrom: '2027-03-12T13:00:00Z', closesAt: '2027-03-14T12:59:59Z' },
  ...{ closesInSydney: { day: '2027-03-14', time: '23:59' }, late: false, attemptId: null },
  ...{ dueAt: '2027-03-14T13:00:00Z', lapsesAt: null, attemptState: null },
  ...{ score: null, maxScore: 10, percent: null, passed: null },
};
