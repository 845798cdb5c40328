import { DAY, iso, MINUTE } from '@tracker/core/rules/time';
import { readBuiltPages } from '@tracker/server/pages/web-app/built-pages';
import { answerEvents, choiceQuestions } from '@tracker/server/testing/college';
import { uploadImage } from '@tracker/server/testing/images';
import { DIST_DIR } from '@tracker/server/testing/process';
import { setTrial } from '@tracker/server/testing/trials';
import { expect, it } from 'vitest';
import { axeFaults } from './harness/axe';
import { openPage, openRunningCollege, openSignedInPage } from './harness/browser';
import { SHORT_READING } from './harness/reading';
import { beginSitting, button, MIA } from './harness/sitting';

/** Small, so that whatever can scroll does. */
const PHONE = { viewport: { width: 360, height: 640 } };

/** A term's worth of every kind of work, in every state. */
async function openBusyFamily() {
  const college = await openRunningCollege({ at: '2027-02-10T05:00:00Z' });
  await college.child('mia', { firstName: 'Mia' });
  for (const id of ['b', 'c', 'd', 'e']) await college.child(id);
  college.clock.set('2027-03-10T05:00:00Z');
  const daysAgo = (days) => college.clock() - days * DAY;

  await uploadImage(college, 'figure');
  const questions = choiceQuestions('AAAAAAAA');
  questions[0].stemMd =
    'Find \\(\\frac12\\) of this.\n\n![Sample figure](figure)\n\n| Side | Length |\n|-|-|\n|Base|12|';
  await college.paper('trial', '', { title: 'Sample trial', questions });
  await college.paper('weekly', 'AAAA', { title: 'Sample challenge', kind: 'challenge', subject: 'thinking' });
  await college.writingPaper('essay', { title: 'Sample essay', kind: 'challenge' });
  await college.assign('missed', 'weekly', '2027-02-28');
  await college.assign('written', 'essay', '2027-03-07');
  await college.assign('revise', 'trial', '2027-03-11', { type: 'revision' });
  await college.assign('this-week', 'weekly', '2027-03-14');

  for (const days of [3, 5, 8, 13, 21]) await college.sit(`sat-${days}`, MIA, 'BAAAAA-A', daysAgo(days));
  for (const [childId, picks] of Object.entries({ b: 'AAAAAAAA', c: 'AAABBBBB', d: 'AAABBBBB' })) {
    await college.sit(`sat-${childId}`, { ...MIA, childId }, picks, daysAgo(9));
  }
  await college.write('marked', { ...MIA, paperId: 'essay', assignmentId: 'written' }, 'Sample writing', daysAgo(4));
  await college.mark('marked', 8);
  await college.write('waiting', { ...MIA, paperId: 'essay' }, 'Sample writing', daysAgo(2));
  await college.begin('left', MIA, daysAgo(1));
  await college.record('left', ...answerEvents(daysAgo(1), 'AB'));
  return { college, parent: await college.parent('parent@example.com', 'mia') };
}

async function setComingTrial(college) {
  await college.paper('coming', 'AAAA');
  const inMinutes = (minutes) => iso(college.clock() + minutes * MINUTE);
  await setTrial(college, ['coming'], { title: 'Sample exam', opensAt: inMinutes(60), closesAt: inMinutes(90) });
}

/** The steps of a walk through the app. Each waits for `text`, and then checks the page in both themes. */
function walkerOf(college, page) {
  const see = async (text) => {
    await page.getByText(text).filter({ visible: true }).first().waitFor();
    expect.soft(await axeFaults(page), `${page.url()} with “${text}”`).toEqual([]);
  };
  const tap = async (name, text) => {
    await button(page, name).first().click();
    await see(text);
  };
  const open = async (path, text) => {
    await page.goto(`${college.url}/app${path}`);
    await see(text);
  };
  const sheet = async (name) => {
    await button(page, name).first().click();
    await button(page, 'Close').waitFor();
    expect.soft(await axeFaults(page), `${page.url()} under “${name}”`).toEqual([]);
    await button(page, 'Close').click();
  };
  return { college, page, see, tap, open, sheet };
}

/** No script runs in a question's frame, so its page is checked on its own, as each theme writes it. */
async function checkFrame(page) {
  const alone = await openPage(PHONE);
  const source = () => page.locator('iframe').getAttribute('srcdoc');
  for (const colorScheme of ['dark', 'light']) {
    const before = await source();
    await page.emulateMedia({ colorScheme });
    await expect.poll(source).not.toBe(before);
    await alone.setContent(await source());
    expect.soft(await axeFaults(alone), `the ${colorScheme} frame`).toEqual([]);
  }
}

const SIGNED_OUT = {
  async '/sign-in'({ college, page, open, tap }) {
    await open('/sign-in', 'Welcome');
    await tap('Sign in', 'Enter your password');
    await college.register('new@example.com', 'an unconfirmed password');
    await page.getByLabel('E-mail', { exact: true }).fill('new@example.com');
    await page.getByLabel('Password', { exact: true }).fill('an unconfirmed password');
    await tap('Sign in', 'Confirm your e-mail first');
    await tap('Resend', 'Check your e-mail');
  },
  async '/email-link'({ college, open }) {
    const { email } = await college.parent('linked@example.com');
    const { token } = await college.nextMail(email, () => college.anyone.post('/auth/email-link', { email }));
    await open(`/email-link?token=${token}`, 'Finish signing in');
    await open('/email-link?token=spent', 'This link no longer works');
  },
  '/*': ({ open }) => open('/no/such/page', 'We couldn’t find that'),
};

const SIGNED_IN = {
  async '/tour'({ open, tap }) {
    await open('/tour', '1 of 4');
    for (const card of [2, 3, 4]) await tap('Next', `${card} of 4`);
  },
  async ''({ college, page, open, see, sheet }) {
    await setComingTrial(college);
    await open('/', 'Latest reports');
    await sheet(/Choose a child/);
    await beginSitting(college, 2);
    await see('Mia has started a paper');
    await see('Mia is sitting a paper');
    await page.context().setOffline(true);
    await see('Offline – last updated');
  },
  async '/homework'({ college, page, open, see, sheet }) {
    await setComingTrial(college);
    await college.assign('shut', 'weekly', '2027-03-05');
    await college.assign('locked', 'trial', '2027-03-10', { opensAt: '2027-03-10T09:00:00Z' });
    await college.link(await college.signIn('parent@example.com'), 'b');
    await open('/homework', 'Missed · Sun 7 Mar');
    await page.getByRole('radio', { name: 'All children' }).click();
    await page.getByTestId('child-head').first().waitFor();
    await see('Missed · Sun 7 Mar');
    await page.getByRole('radio', { name: 'Only Mia' }).click();
    await sheet(/^Subject:/);
    await sheet(/Sample trial/);
  },
  async '/progress'({ page, open, see, sheet }) {
    await open('/progress', 'Trend');
    await sheet(/^Term:/);
    await page.getByRole('radio', { name: 'Reading' }).click();
    await see('No attempts to show');
  },
  async '/leaderboard'({ open, sheet }) {
    await open('/leaderboard', 'Standings');
    await sheet(/^Class:/);
    await sheet(/^Term:/);
  },
  '/score': ({ open }) => open('/score?child=mia', 'Sample essay'),
  async '/trial/:trialId'({ college, open, tap }) {
    await college.paper('sealed', 'AAAA');
    const trial = await setTrial(college, ['sealed'], { opensAt: iso(college.clock() - MINUTE) });
    await college.sit('sealed', trial.attempt('mia', 'sealed'), 'AAAB');
    await open('/live/sealed', 'Results are expected');
    await open('/report/sealed', 'Questions open with the results');
    await trial.release();
    await open('/trial/sat?child=mia', 'Paper by paper');
    await tap('Show the board for 6A', 'Standings');
  },
  '/challenge': ({ open }) => open('/challenge', 'Past weeks'),
  async '/live/:attemptId'({ college, page, open, see, sheet }) {
    await college.begin('writing', { ...MIA, paperId: 'essay' });
    await beginSitting(college, 3, 100);
    await college.record('sitting', { type: 'flag', questionIndex: 2, flagged: true });
    await open('/live/writing', 'Word count');
    await open('/live/left', 'This paper was abandoned');
    await open('/live/sitting', 'Activity');
    await sheet('Send reminder');
    await page.context().setOffline(true);
    await see('Needs a connection');
    await page.context().setOffline(false);
    await (await college.student('mia')).get('/student/attempts/writing/pulse');
    college.clock.advance(6 * MINUTE);
    await open('/live/writing', 'Device out of contact');
    await open('/', 'No activity from Mia');
  },
  async '/report/:attemptId'({ open }) {
    await open('/report/sat-3', 'Question 1');
    await open('/report/marked', 'Sample writing');
    await open('/report/waiting', 'Awaiting marking');
    await open('/report/left', 'Question 1');
  },
  async '/question/:questionId'({ college, page, open, sheet }) {
    await college.paper('reading', '', SHORT_READING);
    await college.sit('read', { ...MIA, paperId: 'reading' }, 'BABA', college.clock() - DAY);
    for (const index of [2, 3]) {
      await open(`/question/reading.${index}?attempt=read`, `Question ${index} of 4`);
      await checkFrame(page);
    }
    await open('/question/trial.1?attempt=sat-3', 'Zoom');
    await checkFrame(page);
    await sheet('Zoom');
    await open('/question/trial.2?attempt=sat-3', 'Question 2 of 8');
    await checkFrame(page);
    await open('/question/essay.1?attempt=marked', 'Question 1 of 1');
    await checkFrame(page);
  },
  async '/settings'({ page, open, tap }) {
    await open('/settings', 'Paper started');
    await page.addInitScript(() => Object.defineProperty(Notification, 'permission', { value: 'denied' }));
    await open('/settings', 'Notifications are off');
    await tap('Request data deletion', 'Delete your data?');
    await tap('Request deletion', 'Data deletion requested');
  },
};

it('has a walk for every screen of the app', () => {
  const screens = readBuiltPages(DIST_DIR).flatMap(({ url }) => (url.startsWith('/app') ? url.slice(4) : []));
  expect(Object.keys({ ...SIGNED_OUT, ...SIGNED_IN }).sort()).toEqual(screens.sort());
});

it.each(Object.keys(SIGNED_OUT))('finds no serious fault on /app%s', async (screen) => {
  await SIGNED_OUT[screen](walkerOf(await openRunningCollege(), await openPage(PHONE)));
});

it.each(Object.keys(SIGNED_IN))('finds no serious fault on /app%s', async (screen) => {
  const { college, parent } = await openBusyFamily();
  await SIGNED_IN[screen](walkerOf(college, await openSignedInPage(college, parent, PHONE)));
});
