import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { queryClient, queryKeys } from '@/services/queryClient';
import { answerCalls, refusal, renderPart } from '@/testing/render';
import { sampleAnswer, sampleQuestion, sampleReport } from '@/testing/reports';
import { trialPlace } from '@/testing/trials';

import { ReportView } from './ReportView';

const UNSCORED = { score: null, percent: null, passed: null };

beforeEach(() => jest.useFakeTimers());

function show(report) {
  const calls = answerCalls({
    'GET /attempts/sat/report': report,
    'GET /questions/trial.1': sampleQuestion(1),
    'GET /questions/trial.2': sampleQuestion(2),
  });
  renderPart(<ReportView attemptId="sat" />);
  return calls;
}

it('shows the result, the times and each question, and opens one', async () => {
  show(sampleReport);
  fireEvent.press(await screen.findByRole('button', { name: /Question 2/ }));
  for (const text of [
    '50%',
    'Pass',
    'Score 1 of 2',
    '1:40',
    '0:40',
    '2:00',
    '0:20 over',
    'Correct',
    'Wrong · Flagged',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(router.navigate).toHaveBeenCalledWith(
    expect.objectContaining({ params: { questionId: 'trial.2', attempt: 'sat' } }),
  );
  await waitFor(() => expect(queryClient.getQueryData(queryKeys.question('sat', 'trial.2'))).toBeDefined());
});

it('shows writing while it awaits marking, and then its mark and feedback', async () => {
  const writing = sampleAnswer(1, {
    isWriting: true,
    correct: null,
    score: null,
    marks: 20,
    writtenText: 'A sample story.',
  });
  let report = { ...sampleReport, ...UNSCORED, state: 'marking', questions: [writing] };
  show(() => report);
  await screen.findByText('A sample story.');
  expect(screen.getAllByText('Awaiting marking')).toHaveLength(2);

  const feedback = [{ marker: '•', runs: [{ text: 'Vivid', emphasised: true }] }];
  report = { ...sampleReport, questions: [{ ...writing, score: 14.5, feedback }] };
  await queryClient.invalidateQueries({ queryKey: queryKeys.report('sat') });
  await screen.findByText('14.5 of 20 marks');
  expect(screen.getByText('Vivid')).toBeOnTheScreen();
});

it('shows an abandoned paper’s picks, and neither opens nor fetches its questions', async () => {
  const questions = [sampleAnswer(1, { correct: null, score: null, stamp: null })];
  const calls = show({ ...sampleReport, ...UNSCORED, state: 'abandoned', submittedAt: null, questions });
  await screen.findByText('Chose A');
  expect(screen.getByText('Not finished')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Question 1/ })).toBeNull();
  expect(calls.filter(({ url }) => url.startsWith('/questions'))).toEqual([]);
});

it('leads to Live while the paper is being sat', async () => {
  show(() => Promise.reject(refusal(409, 'in_progress')));
  fireEvent.press(await screen.findByRole('button', { name: 'Watch live' }));
  expect(router.replace).toHaveBeenCalledWith({ pathname: '/live/[attemptId]', params: { attemptId: 'sat' } });
});

it('shows marks by topic and a voided question, and narrows to the wrong answers', async () => {
  const questions = [
    ...sampleReport.questions,
    sampleAnswer(3, { voided: true, correct: null, score: null, stamp: null }),
  ];
  show({ ...sampleReport, questions, topics: [{ topic: 'Fractions', score: 1, maxScore: 2, questionCount: 2 }] });
  await screen.findByText('Not counted');
  expect(screen.getByTestId('topics')).toHaveTextContent('Marks by topicFractions1 of 2');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Wrong only (1)' }));
  await waitFor(() => expect(screen.getAllByRole('button', { name: /Question \d/ })).toHaveLength(1));
  expect(screen.getByRole('button', { name: /Question 2/ })).toBeOnTheScreen();
});

it('shows a trial paper’s times and no mark until the release, and then leads to the trial', async () => {
  jest.setSystemTime(Date.parse(sampleReport.submittedAt));
  const sealed = { correct: null, score: null, stamp: null };
  let report = {
    ...{ ...sampleReport, ...UNSCORED, state: 'marking', trial: trialPlace(2, { isReleased: false }) },
    ...{ sealedFrom: sampleReport.startedAt, releaseAt: '2027-03-10T05:02:00Z' },
    questions: [sampleAnswer(1, { ...sealed, chosenKey: null }), sampleAnswer(2, { ...sealed, isWriting: true })],
  };
  show(() => report);
  await screen.findByText(/Results are expected from/);
  for (const text of ['Awaiting results', 'Paper 2 of 4', '1:40', 'Questions open with the results'])
    expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.queryByText(/Awaiting marking|wrong|blank|%/i)).toBeNull();
  expect(screen.queryByRole('button', { name: /Question 1|See the task/ })).toBeNull();
  jest.setSystemTime(Date.parse(report.releaseAt));
  await screen.findByText(/Results follow once everyone has finished/);

  report = { ...sampleReport, trial: trialPlace(2, { isReleased: true }) };
  await queryClient.invalidateQueries({ queryKey: queryKeys.report('sat') });
  fireEvent.press(await screen.findByText('See the whole trial'));
  expect(router.navigate).toHaveBeenCalledWith({
    pathname: '/trial/[trialId]',
    params: { trialId: 'sat', child: 'mia' },
  });
});
