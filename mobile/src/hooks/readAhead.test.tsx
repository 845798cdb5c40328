import { act, screen } from '@testing-library/react-native';

import { MAX_CACHE_CHARACTERS } from '@/services/offlineCache';
import { queryClient, queryKeys } from '@/services/queryClient';
import { familyServer } from '@/testing/family';
import { answerCalls, renderPart } from '@/testing/render';
import { sampleQuestion, sampleReport } from '@/testing/reports';

import { useReadAhead } from './readAhead';
import { useFreshRecords } from './stamps';

const pass = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));
const screensOf = (childId) =>
  ['today', 'homework', 'progress', 'challenges'].map((part) => `/children/${childId}/${part}`);
const MIAS = [...screensOf('mia'), '/attempts/sat/report'];
const QUESTIONS = ['/questions/trial.1', '/questions/trial.2'];

let family, replies, calls;

function App() {
  useFreshRecords();
  useReadAhead();
  return null;
}

/** What is read in this time, in order. */
async function readIn(milliseconds = 10_000) {
  await pass(milliseconds);
  return calls
    .splice(0)
    .map(({ url }) => url)
    .filter((url) => !/notifications|sittings/.test(url));
}

function change(childId) {
  family.stamps[childId] = { sittings: 1, records: family.stamps[childId].records + 1 };
}

beforeEach(() => {
  jest.useFakeTimers();
  family = familyServer();
  family.stamps.leo = { sittings: 1, records: 1 };
  replies = {
    ...Object.fromEntries([...screensOf('mia'), ...screensOf('leo')].map((url) => [`GET ${url}`, { reports: [] }])),
    'GET /children/mia/today': { reports: [{ attemptId: 'sat' }] },
    'GET /attempts/sat/report': sampleReport,
    'GET /questions/trial.1': sampleQuestion(1),
    'GET /questions/trial.2': sampleQuestion(2),
    'GET /sittings': { sittings: [] },
    'GET /notifications': family.answer,
  };
  calls = answerCalls(replies);
  renderPart(<App />);
});

it('reads every child’s screens and then the questions, slowly, and not again until something changes', async () => {
  expect(await readIn(2000)).toEqual([]);
  expect(await readIn(500)).toEqual(MIAS.slice(0, 1));
  expect(await readIn()).toEqual([...MIAS.slice(1), ...screensOf('leo'), ...QUESTIONS]);

  screen.unmount();
  renderPart(<App />);
  expect(await readIn(60_000)).toEqual([]);
  change('mia');
  expect(await readIn()).toEqual(MIAS);
});

it('drops a corrected question at once, and reads it again when it can', async () => {
  await readIn();
  const corrected = sampleQuestion(2, { correctKey: 'C', stamp: 'corrected' });
  replies['GET /attempts/sat/report'] = { ...sampleReport, questions: [sampleReport.questions[0], corrected] };
  delete replies['GET /questions/trial.2'];
  change('mia');
  await readIn();
  expect(queryClient.getQueryData(queryKeys.question('sat', 'trial.2'))).toBeUndefined();

  replies['GET /questions/trial.2'] = corrected;
  expect(await readIn(30_000)).toEqual(['/questions/trial.2']);
  expect(queryClient.getQueryData(queryKeys.question('sat', 'trial.2')).correctKey).toBe('C');
});

it('passes over a question too large to keep, and never fetches it again', async () => {
  replies['GET /questions/trial.1'] = sampleQuestion(1, { stemHtml: 'x'.repeat(MAX_CACHE_CHARACTERS) });
  expect((await readIn()).slice(-2)).toEqual(QUESTIONS);
  queryClient.removeQueries({ queryKey: queryKeys.question('sat', 'trial.1') });
  change('mia');
  expect(await readIn()).toEqual(MIAS);
});

it('stops when the child’s share of the cache is full', async () => {
  const questions = Array.from({ length: 10 }, (_, slot) => ({ id: `q${slot}`, stamp: `s${slot}` }));
  replies['GET /attempts/sat/report'] = { ...sampleReport, questions };
  for (const question of questions) {
    replies[`GET /questions/${question.id}`] = { ...question, stemHtml: 'x'.repeat(MAX_CACHE_CHARACTERS / 8) };
  }
  expect((await readIn()).filter((url) => url.startsWith('/questions'))).toHaveLength(4);
});

it('waits out the rush of a trial’s start, but not for a first reading', async () => {
  replies['GET /children/mia/today'].trials = [{ opensAt: new Date(0).toISOString(), releasedAt: null, papers: [] }];
  expect(await readIn()).toEqual(expect.arrayContaining(MIAS));
  change('mia');
  expect(await readIn(29_000)).toEqual([]);
  expect(await readIn(130_000)).toEqual(MIAS);
});

it('reads nothing while a trial’s paper is being sat', async () => {
  await readIn();
  replies['GET /sittings'] = { sittings: [{ attemptId: 'open', trial: { id: 'saturday' } }] };
  change('mia');
  expect(await readIn(60_000)).toEqual([]);
  replies['GET /sittings'] = { sittings: [] };
  change('mia');
  expect(await readIn()).toEqual(MIAS);
});
