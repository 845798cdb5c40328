import { freePort } from '@tracker/server/testing/process';
import { startTestServer } from '@tracker/server/testing/server';
import { listenForMail } from '@tracker/server/testing/smtp';
import QRCode from 'qrcode';
import { expect, it } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { openPage } from '../harness/browser';
import { csvFile, fillIn, follow, heading, openDeskPage, press } from '../harness/desk';
import { joinAsParent } from '../harness/join';
import { button, cells } from '../harness/sitting';
import { choose, openQuestion, pickWork, submitPaper } from '../harness/student';

const TITLE = 'Sample maths trial';

const ROSTER = [
  ['Sample roster, Term 1'],
  ['Surname', 'First name', 'Student ID', 'Year', 'Class', 'Nickname'],
  ['Zzsurname', 'Zoë', { value: 42, format: '00000' }, 'Year 6', '6A', 'Blue Wren'],
  ['Zzsurname', 'Zzclassmate', { value: 43, format: '00000' }, 'Year 6', '6A', 'Red Fox'],
];

const PAPER = csvFile(
  'paper.csv',
  'Question,Image,A,B,C,Answer,Explanation',
  'How many corner squares does this pattern have?,pattern.png,2,3,4,B,One corner has none.',
  'What is half of $5?,,$2.50,$2,$3,A,',
  'What is 2*3*4?,,9,14,24,C,',
);

/** Takes each step that the desk's first page offers, and returns what is on Zoë's slip. */
async function setUpCollege(desk) {
  const step = async (name) => {
    await follow(desk, 'Start');
    await follow(desk, name);
  };
  await step('Add terms');
  await press(desk, 'Add these terms');
  await desk.getByText('The terms are added.').waitFor();

  await step('Add a course');
  await fillIn(desk, { Name: 'Selective', Test: 'Selective (Years 5 and 6)' });
  await press(desk, 'Save course');
  await heading(desk, 'Add a class');
  await fillIn(desk, { Name: '6A' });
  await press(desk, 'Save class');
  await desk.getByText('6A is saved.').waitFor();

  await step('Upload a roster');
  const buffer = await writeWorkbook(ROSTER).toBuffer();
  await fillIn(desk, { Roster: { name: 'roster.xlsx', mimeType: 'application/octet-stream', buffer } });
  await press(desk, 'Preview');
  await press(desk, 'Save 2 children');
  await desk.getByText('The roster is saved').waitFor();

  await step('Upload a paper');
  const picture = { name: 'pattern.png', mimeType: 'image/png', buffer: await QRCode.toBuffer('pattern') };
  await fillIn(desk, {
    Title: TITLE,
    Subject: 'Mathematical reasoning',
    Kind: 'Trial test',
    Questions: PAPER,
    Images: picture,
  });
  await press(desk, 'Preview');
  await press(desk, 'Save paper');
  await heading(desk, TITLE);

  await step('Set homework');
  await fillIn(desk, { 'Due day': '2027-03-12' });
  await desk.getByLabel('Set as ordinary homework').check();
  await press(desk, 'Set homework');
  await desk.getByText('The work is set').waitFor();

  await step('Print slips');
  await follow(desk, '6A');
  await press(desk, 'Make slips');
  await heading(desk, '2 slips for 6A');
  await desk.emulateMedia({ media: 'print' });
  const slip = desk.locator('.slip', { hasText: 'Student ID 00042' });
  const printed = await slip.innerText();
  return {
    studentLink: /\S+#token=\S+/.exec(printed)[0],
    registerAt: /\S+\/register/.exec(printed)[0],
    code: await slip.locator('code').first().innerText(),
  };
}

it(
  'goes the whole way from an empty server to a watched paper, its report and the leaderboard',
  { timeout: 300_000 },
  async () => {
    const smtpPort = await freePort();
    const mail = await listenForMail(smtpPort);
    const server = await startTestServer({ running: true, env: { SMTP_URL: `smtp://127.0.0.1:${smtpPort}` } });
    const slip = await setUpCollege(await openDeskPage(server));
    const app = await openPage();
    await joinAsParent(app, slip, mail);
    await button(app, /Choose a child: Zoë/).waitFor();

    const student = await openPage();
    await student.goto(slip.studentLink);
    const attemptId = await pickWork(student, TITLE);
    await expect.poll(() => student.locator('.stem img').evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
    await button(app, /Watch live/).click();
    await expect.poll(() => cells(app).count()).toBe(3);
    for (const [slot, key] of [...'BAA'].entries()) {
      await openQuestion(student, slot + 1);
      await button(app, new RegExp(`^Question ${slot + 1}: .*current`)).waitFor();
      await choose(student, key);
    }
    await button(app, /^Question 2: \S+, answered/).waitFor();
    await submitPaper(student);

    await app.waitForURL(`**/app/report/${attemptId}`);
    await app.getByText('Score 2 of 3').waitFor();
    await press(app, 'Back');
    await app.getByRole('tab', { name: 'Leaderboard' }).click();
    const ownRow = button(app, /Your child.*See how this score is made/);
    await expect.poll(() => ownRow.innerText()).toMatch(/^1\s+Blue Wren\s+Your child\s[^]*2$/);
    await app.getByText('Red Fox').last().waitFor();
    expect(await app.content()).not.toMatch(/Zzclassmate|Zzsurname/);
    expect(server.log).toEqual([]);
  },
);
