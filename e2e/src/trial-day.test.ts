import { MINUTE } from '@tracker/core/rules/time';
import { expect, it } from 'vitest';
import { axeFaults } from './harness/axe';
import { openApp, openRunningCollege } from './harness/browser';
import { fillIn, follow, heading, openDeskPage, press } from './harness/desk';
import { button } from './harness/sitting';
import {
  choose,
  enterCode,
  nudge,
  openCollegeComputer,
  pickWork,
  submitPaper,
  untilSaved,
  writingBox,
} from './harness/student';

const see = (page, text) => page.getByText(text).filter({ visible: true }).first().waitFor();

it('runs a four-paper trial from the form to the release, with a parent watching and a restart across time up', async () => {
  const college = await openRunningCollege({ at: '2027-03-12T21:58:00Z' });
  await college.child('mia', { firstName: 'Mia' });
  await college.child('absent');
  // Short, so that the parent's sign-in and the clock's jumps fit in one session token.
  for (const [id, subject] of Object.entries({ Reading: 'reading', Maths: 'maths', Thinking: 'thinking' })) {
    await college.paper(id, 'AB', { title: id, subject, allowedSeconds: 240 });
  }
  await college.writingPaper('Writing', { title: 'Writing', allowedSeconds: 240 });
  const app = await openApp(college, await college.parent('parent@example.com', 'mia'));

  const desk = await openDeskPage(college);
  await desk.goto(`${college.url}/desk/papers/Reading`);
  await follow(desk, 'Set as a trial');
  await fillIn(desk, { Name: 'Saturday trial', Start: '2027-03-13T09:00', 'Closing time': '2027-03-13T09:30' });
  for (const [slot, id] of ['Maths', 'Thinking', 'Writing'].entries())
    await desk.getByLabel(`Then paper ${slot + 2}`).selectOption(id);
  await desk.getByLabel('6A · Selective').check();
  await press(desk, 'Set the trial');
  await see(app, /Starts 9:00.am \(Sydney\)/);

  await follow(desk, 'Mia');
  const computer = await openCollegeComputer(college);
  await enterCode(computer, await desk.locator('.pass').innerText());
  await computer.getByRole('timer').getByText('Starts in').waitFor();
  await follow(desk, 'Back to the roll');
  college.clock.advance(2 * MINUTE);
  await nudge(computer);

  await pickWork(computer, 'Reading');
  await choose(computer, 'A');
  await desk.getByRole('row', { name: /Mia.*Paper 1: 1 of 2 answered/ }).waitFor();
  expect(await desk.getByRole('row').nth(1).innerText()).toContain('Not started');
  expect(await axeFaults(desk)).toEqual([]);
  await see(app, 'Mia has started a trial');
  await button(app, /Watch live/)
    .first()
    .click();
  await see(app, /Paper 1 of 4/);
  await submitPaper(computer);
  await see(app, 'Mia is between papers');

  // This answer is given while the server is down, and time runs out before it returns.
  await pickWork(computer, 'Maths');
  await see(app, /Paper 2 of 4/);
  await college.server.stop();
  await choose(computer, 'A');
  await see(desk, 'The server cannot be reached');
  await computer.context().setOffline(true);
  college.clock.advance(5 * MINUTE);
  await college.server.start();
  await see(desk, 'handed in at time up, with no word from the page');
  await computer.context().setOffline(false);
  await see(desk, 'Paper 2: 1 late answer counted');

  await pickWork(computer, 'Thinking');
  await see(app, /Paper 3 of 4/);
  await follow(desk, 'Mia');
  await follow(desk, 'Hand in');
  await press(desk, 'Hand in');
  await heading(computer, 'Your tutor handed in your paper');

  const essay = await pickWork(computer, 'Writing');
  await see(app, /Paper 4 of 4/);
  await writingBox(computer).fill('A sample story.');
  await untilSaved(computer);
  await submitPaper(computer);
  await see(computer, 'You are now signed out');
  await see(app, 'Every paper is in');
  await college.mark(essay, 16);

  await follow(desk, 'Back to the roll');
  await follow(desk, 'Release results');
  await press(desk, 'Release results');
  await see(desk, 'Results were released');
  await see(app, 'Mia’s trial results are out');
  await button(app, 'See trial results').click();
  // 50%, 50%, 0% and 80%.
  await see(app, '45%');
  const { notifications } = await (await college.signIn('parent@example.com')).get('/notifications');
  expect(notifications.map(({ type }) => type).filter((type) => type !== 'stalled')).toEqual([
    'paper_started',
    'result_ready',
  ]);
});
