import { fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderPart } from '@/testing/render';
import { samplePaper, sampleUnsat } from '@/testing/sampleBoard';

import { ScoreBreakdown } from './ScoreBreakdown';

const subjects = [
  { subject: 'reading', score: 0, maxScore: 0, paperCount: 0 },
  { subject: 'maths', score: 20.1, maxScore: 30, paperCount: 1 },
  { subject: 'writing', score: 12.2, maxScore: 20, paperCount: 1 },
];
const papers = [
  samplePaper('again', 'retake', 30),
  samplePaper('story', 'awaiting_marking', null),
  samplePaper('held', 'awaiting_results', null),
  samplePaper('first', 'counted', 20.1),
];
const unsat = [sampleUnsat('gone', 'missed'), sampleUnsat('begun', 'in_progress', 'live')];

it('adds the subjects up, and sets apart what awaits marking and what did not count', () => {
  renderPart(<ScoreBreakdown breakdown={{ subjects, papers, unsat }} />);
  for (const text of ['32.3 marks from 2 papers', '20.1 of 30', 'No papers']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  const rowUnder = (title) => within(screen.getByLabelText(title)).getByRole('button');
  expect(rowUnder('Papers counted')).toHaveTextContent(/^Paper first.*\+20\.1of 30$/);
  expect(rowUnder('Still to come')).toHaveTextContent(/^Paper story.*Awaiting marking$/);
  expect(rowUnder('Retakes, not counted')).toHaveTextContent(/^Paper again[^+]*30of 30$/);
  expect(rowUnder('Waiting for the trial’s results')).toHaveTextContent(/^Paper held.*Awaiting results$/);
  expect(screen.getByLabelText('Not sat in time')).toHaveTextContent(/Paper gone.*Due 10 MayNot sat$/);
  fireEvent.press(rowUnder('Can still be sat'));
  expect(router.navigate).toHaveBeenCalledWith({ pathname: '/live/[attemptId]', params: { attemptId: 'live' } });
});

it.each(papers)('leads from a paper that is $status to its Report', ({ title, attemptId }) => {
  renderPart(<ScoreBreakdown breakdown={{ subjects, papers, unsat }} />);
  fireEvent.press(screen.getByText(title));
  expect(router.navigate).toHaveBeenCalledWith({ pathname: '/report/[attemptId]', params: { attemptId } });
});
