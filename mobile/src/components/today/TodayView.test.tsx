import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { answerCalls, renderPart } from '@/testing/render';
import { sampleChallenge, sampleReport } from '@/testing/reports';

import { TodayView } from './TodayView';

function show(fields) {
  const nothing = { serverNow: '2027-03-13T05:00:00Z', live: [], challenge: null, otherChallenges: 0, reports: [] };
  answerCalls({ 'GET /children/mia/today': { ...nothing, ...fields } });
  renderPart(<TodayView childId="mia" />);
}

it('says that there is nothing yet', async () => {
  show({});
  expect(await screen.findByText('Nothing yet – papers your child starts appear here.')).toBeOnTheScreen();
});

it('shows this week’s challenge, and how many more there are', async () => {
  show({ challenge: sampleChallenge, otherChallenges: 1 });
  fireEvent.press(await screen.findByText('1 more this week'));
  expect(screen.getByText('Due')).toBeOnTheScreen();
  expect(router.push).toHaveBeenCalledWith('/challenge');
});

it('lists the latest reports, and keeps past challenges within reach', async () => {
  const report = { ...sampleReport, submittedOn: '2027-03-10' };
  show({ reports: [report, { ...report, attemptId: 'essay', subject: 'writing', score: null }] });
  fireEvent.press(await screen.findByText('Awaiting marking'));
  expect(router.push).toHaveBeenCalledWith({ pathname: '/report/[attemptId]', params: { attemptId: 'essay' } });
  for (const text of ['Maths · Wed 10 Mar', '1/2 · Pass', 'No challenge this week'])
    expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.queryByText(/Nothing yet/)).toBeNull();
});
