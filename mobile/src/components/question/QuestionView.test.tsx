import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { iso } from '@tracker/core/rules/time';
import { router } from 'expo-router';

import { openOfflineCache, wipeOfflineCache } from '@/services/offlineCache';
import { queryClient, queryKeys } from '@/services/queryClient';
import { answerCalls, refusal, renderPart, sampleChild } from '@/testing/render';
import { sampleQuestion, sampleReport } from '@/testing/reports';

import { QuestionView } from './QuestionView';

jest.mock('./mathsFont', () => ({ mathsFontAsset: () => ({ downloadAsync: async () => ({ localUri: 'font' }) }) }));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ base64: async () => 'GLYPHS' })) }));

function show(question, firstName = 'Mia') {
  queryClient.setQueryData(queryKeys.children, [{ ...sampleChild, firstName }]);
  answerCalls({ 'GET /attempts/sat/report': sampleReport, 'GET /questions/trial.2': question });
  renderPart(<QuestionView attemptId="sat" questionId="trial.2" />);
}
const frame = async () => (await screen.findByLabelText('Question 2')).props;

it('tells the pick from the key in words, and steps between questions', async () => {
  show(sampleQuestion(2));
  expect((await frame()).source.html).toMatch(
    /Sample stem 2.*choice A.*Mia’s answer – wrong.*choice B.*Correct answer.*Sample explanation/,
  );
  await screen.findByText('Question 2 of 2');
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  fireEvent.press(screen.getByRole('button', { name: 'Previous' }));
  expect(router.setParams).toHaveBeenCalledWith({ questionId: 'trial.1' });
});

it('puts the pick in its gap, opens that extract, and names a further right answer', async () => {
  const passages = [
    { id: 'a', title: '<One>', html: '<p>First</p>' },
    { id: 'b', title: '', html: '<p>Before</p><p>It was <span class="gap" data-gap="2">2</span>.</p>' },
  ];
  show(sampleQuestion(2, { passages, stemHtml: '', chosenKey: 'B', alsoCorrect: ['A'] }));
  const [, body] = (await frame()).source.html.split('<main>');
  expect(body).toMatch(/It was <span class="gap right".*choice B.*gap 2.*Also accepted.*answer – correct/);
  expect(body).toMatch(/id="extract-1" checked.*&lt;One&gt;.*Extract 2.*Before/);
});

it('calls no answer to a voided question right or wrong', async () => {
  show(sampleQuestion(2, { voided: true, correct: null, score: null }));
  const [, body] = (await frame()).source.html.split('<main>');
  expect(body).toMatch(/left this question out.*Mia’s answer/);
  expect(body).not.toMatch(/correct|wrong/i);
});

it.each([
  ['<math><mn>2</mn></math>', true],
  ['<p>2</p>', false],
])('gives the page the maths font only when it needs it: %s', async (explanationHtml, hasFont) => {
  show(sampleQuestion(2, { explanationHtml }));
  expect((await frame()).source.html.includes('base64,GLYPHS')).toBe(hasFont);
});

it('runs no script, loads only its own page, and keeps a child’s name and writing as text', async () => {
  show(sampleQuestion(2, { isWriting: true, choices: [], writtenText: '<img src="x" alt="">' }), '<i>Mia');
  const { source, javaScriptEnabled, onShouldStartLoadWithRequest } = await frame();
  expect(javaScriptEnabled).toBe(false);
  expect(['about:blank', 'https://example.com'].map((url) => onShouldStartLoadWithRequest({ url }))).toEqual([
    true,
    false,
  ]);
  expect(source.html).toContain("default-src 'none'");
  expect(source.html).toMatch(/&lt;i&gt;Mia’s writing.*&lt;img src=&quot;x&quot;/);
});

it('zooms the image that was tapped', async () => {
  const stemHtml =
    '<img src="data:image/png;base64,AA" alt="First"><img src="data:image/png;base64,BB" alt="A &amp; B">';
  show(sampleQuestion(2, { stemHtml }));
  const { source, onShouldStartLoadWithRequest } = await frame();
  const url = /href="([^"]*)" aria-label="Zoom in on A &amp; B"/.exec(source.html)[1];
  act(() => expect(onShouldStartLoadWithRequest({ url })).toBe(false));
  expect(screen.getByRole('heading', { name: 'A & B' })).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(screen.queryByText('A & B')).toBeNull();
});

const page = () => screen.getByLabelText('Question 2');

it.each([
  ['iOS ends its process', 'contentProcessDidTerminate', {}],
  ['Android ends its process', 'renderProcessGone', { didCrash: false }],
  ['it fails to load', 'error', { url: 'about:blank' }],
])('mounts the page again when %s, and offers Try again if that goes on', async (_, event, nativeEvent) => {
  show(sampleQuestion(2));
  const { source } = await frame();
  const first = page();
  fireEvent(first, event, { nativeEvent });
  expect(page() === first).toBe(false);
  fireEvent(page(), event, { nativeEvent });
  fireEvent(page(), event, { nativeEvent });
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(page().props.source).toEqual(source);
});

it('mounts the page again each time that Android follows an image’s link without waiting', async () => {
  show(sampleQuestion(2));
  await frame();
  for (let tap = 0; tap < 4; tap += 1) {
    const before = page();
    fireEvent(before, 'error', { nativeEvent: { url: 'zoom:0', description: 'net::ERR_UNKNOWN_URL_SCHEME' } });
    expect(page() === before).toBe(false);
  }
});

it.each([
  ['retake', 'Hidden during a retake'],
  ['sealed', 'Hidden during a trial'],
])('forgets the whole paper when the server answers %s, and no other paper', async (code, words) => {
  const keys = [
    queryKeys.question('sat', 'trial.1'),
    queryKeys.question('sat', 'trial.2'),
    queryKeys.question('other', 'other.1'),
  ];
  for (const key of keys) queryClient.setQueryData(key, sampleQuestion(2));
  queryClient.setQueryData(queryKeys.report('sat'), sampleReport);
  queryClient.setQueryData(queryKeys.report('other'), { ...sampleReport, paperId: 'other' });
  show(() => Promise.reject(refusal(409, code)));
  await screen.findByText(words);
  expect(keys.map((key) => queryClient.getQueryData(key) !== undefined)).toEqual([false, false, true]);
});

it('closes an open question at its trial’s start with no network, and opens it after the release', async () => {
  jest.useFakeTimers();
  await openOfflineCache('parent-1');
  let report = { ...sampleReport, sealedFrom: iso(Date.now() + 10_000) };
  answerCalls({ 'GET /attempts/sat/report': () => report, 'GET /questions/trial.2': sampleQuestion(2) });
  renderPart(<QuestionView attemptId="sat" questionId="trial.2" />);
  await frame();
  act(() => onlineManager.setOnline(false));
  await act(() => jest.advanceTimersByTimeAsync(10_100));
  expect(screen.getByText('Hidden during a trial')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Question 2')).toBeNull();

  report = sampleReport;
  act(() => onlineManager.setOnline(true));
  expect((await frame()).source.html).toContain('Sample explanation');
  screen.unmount();
  await wipeOfflineCache();
});
