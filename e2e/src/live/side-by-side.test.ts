import { expect, it } from 'vitest';
import { openApp } from '../harness/browser';
import { button, cells, dismissBanner, openMiasFamily, secondsIn, textOf } from '../harness/sitting';
import {
  choose,
  flagQuestion,
  openQuestion,
  openStudentPage,
  pickWork,
  reminderOn,
  submitPaper,
} from '../harness/student';

/** The parent is on Today when Mia starts the paper on her own page. */
async function startSideBySide() {
  const { college, parent } = await openMiasFamily();
  await college.assign('task', 'trial', '2027-03-12');
  const [app, student] = await Promise.all([openApp(college, parent), openStudentPage(college, 'mia')]);
  const started = pickWork(student, 'Sample maths trial');
  return { college, app, student, started };
}

it('check 3: a started paper raises a notice that opens Live, which follows the child to the report', async () => {
  const { app, student, started } = await startSideBySide();
  await app.getByText('Mia has started a paper').click();
  const attemptId = await started;
  await expect.poll(() => cells(app).count()).toBe(30);
  await button(app, /^Question 1: .*current/).waitFor();

  await choose(student, 'A');
  await openQuestion(student, 2);
  await flagQuestion(student);
  await openQuestion(student, 5);
  await button(app, /^Question 5: \d:\d\d, current/).waitFor({ timeout: 3000 });
  await button(app, /^Question 1: \S+, answered/).waitFor();
  await button(app, /^Question 2: .*flagged/).waitFor();
  const seconds = await secondsIn(app, 'question-detail');
  await expect.poll(() => secondsIn(app, 'question-detail'), { timeout: 3000 }).toBeGreaterThan(seconds);

  await submitPaper(student);
  await app.waitForURL(`**/app/report/${attemptId}`);
});

it('check 6: a reminder shows on the student’s screen, and a second within two minutes is refused', async () => {
  const { app, student, started } = await startSideBySide();
  await dismissBanner(app);
  await started;
  await button(app, /Watch live/).click();
  const send = async () => {
    await button(app, 'Send reminder').click();
    await app.getByRole('radio', { name: 'Keep going!' }).click();
    await button(app, 'Send').click();
  };

  await Promise.all([
    app.getByText('Reminder sent').waitFor(),
    reminderOn(student).getByText('Keep going!').waitFor(),
    send(),
  ]);
  await expect.poll(textOf(app, 'reminder-log')).toContain('Shown');

  await Promise.all([app.getByText(/^Please wait \d:\d\d before sending another reminder/).waitFor(), send()]);
  expect(await app.getByTestId('reminder-marker').count()).toBe(1);
});

it('shows a banner for each child who is sitting a paper, and opens a sibling’s without switching the tabs', async () => {
  const { college, parent } = await openMiasFamily();
  await college.child('leo', { firstName: 'Leo' });
  await college.link(parent, 'leo');
  await parent.put('/prefs', { paperStarted: false });
  const app = await openApp(college, parent);
  for (const childId of ['mia', 'leo']) await college.begin(childId, { childId, paperId: 'trial' });

  await app.getByText('Mia is sitting a paper').waitFor();
  await app.getByText('Leo is sitting a paper').click();
  await app.getByText('Leo · Maths').waitFor();

  await college.record('mia', { type: 'submit' });
  await button(app, 'Back').click();
  await app.getByText('Mia is sitting a paper').waitFor({ state: 'detached' });
  await button(app, /Choose a child: Mia/).waitFor();
  expect(await app.getByText('Leo is sitting a paper').count()).toBe(1);
});
