import { Device, routeOf } from '@tracker/bench/saturday/device';
import { ParentApp } from '@tracker/bench/saturday/parent-app';
import { StudentPage } from '@tracker/bench/saturday/student-page';
import { iso, MINUTE } from '@tracker/core/rules/time';
import { choiceQuestions } from '@tracker/server/testing/college';
import { uploadImage } from '@tracker/server/testing/images';
import { setTrial } from '@tracker/server/testing/trials';
import { expect, it, onTestFinished } from 'vitest';
import { openRunningCollege, openSignedInPage } from './harness/browser';
import { choose, nudge, openStudentPage, pickWork } from './harness/student';

/** How often these are sent depends on timing, so only their forms are compared. */
const POLLS = /pulse|live|notifications|sittings/;
/** The benchmark's phones have kept these from earlier days. */
const KEPT = /^GET \/questions/;

function recorder() {
  const [calls, polls] = [[], new Set()];
  return {
    calls,
    polls,
    called(method, path) {
      const call = `${method} ${routeOf(path)}?${[...new URLSearchParams(path.split('?')[1]).keys()].sort()}`;
      if (POLLS.test(call)) polls.add(call);
      else if (!KEPT.test(call)) calls.push(call);
    },
    failed: (path, error) => calls.push(`${path} ${error.message}`),
  };
}

it('makes, in the benchmark, the calls that the real app and student page make through a trial paper', async () => {
  const college = await openRunningCollege();
  for (const id of ['figure-0', 'figure-1']) await uploadImage(college, id);
  const questions = choiceQuestions('AB').map((each, slot) => ({ ...each, stemMd: `![A dot](figure-${slot})` }));
  await college.paper('old', 'A');
  for (const id of ['one', 'two']) await college.paper(id, '', { questions, allowedSeconds: 300 });
  for (const childId of ['kid-1', 'kid-2']) {
    await college.child(childId);
    await college.sit(`old-${childId}`, { childId, paperId: 'old' }, 'A');
  }
  const [real, played] = [recorder(), recorder()];
  const record = (page) =>
    page.on('request', (request) => {
      if (request.headers().authorization) real.called(request.method(), request.url().slice(college.url.length));
    });
  const sorted = (calls) => [...calls].sort();
  const kinds = (calls) => sorted(new Set(calls));
  async function expectSameCalls(last, summary) {
    const both = () => [real, played].map(({ calls }) => summary(calls));
    await expect.poll(both).toSatisfy(([made, copied]) => last.test(made) && String(made) === String(copied));
    real.calls.length = played.calls.length = 0;
  }

  const devices = [await college.student('kid-2'), await college.parent('two@example.com', 'kid-2')].map(
    ({ token }) => new Device(college.url, token, played, college.clock),
  );
  onTestFinished(() => devices.forEach((device) => (device.isOn = false)));
  let fetchImages;
  const imagesDue = new Promise((resolve) => (fetchImages = resolve));
  // All four put off reading ahead during the trial for as long as they can.
  const [playedPage, playedApp] = [
    new StudentPage(devices[0], () => imagesDue),
    new ParentApp(devices[1], 'kid-2', () => 0.99),
  ];
  const parent = await college.parent('one@example.com', 'kid-1');
  const app = record(await openSignedInPage(college, parent));
  const ledger = JSON.stringify({ parentId: parent.parentId, cursor: 0 });
  await app.addInitScript((stored) => localStorage.setItem('tracker.notices', stored), ledger);
  await app.addInitScript(() => (Math.random = () => 0.99));

  await playedApp.open(0);
  await setTrial(college, ['one', 'two'], { id: 'trial-1', opensAt: iso(college.clock() + 5 * MINUTE) });
  await Promise.all([app.waitForResponse(/\/questions\//), app.goto(`${college.url}/app`)]);
  await expectSameCalls(/report/, kinds);

  college.clock.advance(5 * MINUTE);
  const page = record(await openStudentPage(college, 'kid-1'));
  await page.evaluate(() => void (Math.random = () => 9));
  await playedPage.listWork('trial-1');
  played.calls.length = 0;
  await Promise.all([pickWork(page, 'Paper one'), playedPage.start()]);
  await expectSameCalls(/homework/, sorted);

  await Promise.all([
    app.waitForRequest(/live\?after/),
    app
      .getByRole('alert')
      .getByText(/has started/)
      .click(),
  ]);
  void playedApp.watch(await playedApp.told, () => {});
  await Promise.all([choose(page, 'A'), playedPage.record({ type: 'answer', questionIndex: 1, chosenKey: 'A' })]);
  await expectSameCalls(/events/, sorted);

  await Promise.all([nudge(page), fetchImages()]);
  await expectSameCalls(/images/, sorted);

  college.clock.advance(5 * MINUTE);
  await Promise.all([nudge(page), playedPage.handIn().then(() => playedPage.findNextPaper('trial-1'))]);
  await page.getByText('Paper 2 of 2 is ready.').waitFor();
  await expectSameCalls(/work\?trial/, kinds);
  // The app asks for one whole reply if its other poll tells of the hand-in after Live has.
  real.polls.delete('GET /attempts/:id/live?after');
  expect(sorted(played.polls)).toEqual(sorted(real.polls));
});
