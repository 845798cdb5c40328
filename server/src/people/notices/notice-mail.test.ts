import { HOUR, MINUTE, SECOND } from '@tracker/core/rules/time';
import { expect, it } from 'vitest';
import { openFamily } from '../../testing/college';
import { freePort } from '../../testing/process';
import { listenForMail } from '../../testing/smtp';

async function openMailedFamily(options?) {
  const { college, parent, trial } = await openFamily('ABCD', options);
  await parent.put('/prefs', { byEmail: true });
  const after = async (milliseconds) => {
    college.clock.advance(milliseconds);
    await college.server.sweep();
    // The server's own loop may have claimed the mail first.
    const due = college.server.services.store.db
      .selectFrom('notices')
      .select('id')
      .where('mailTries', '>', 0)
      .where('mailDueAt', 'is not', null);
    await expect.poll(() => due.execute(), { interval: 5 }).toEqual([]);
    return college
      .mailTo(parent.email)
      .filter((text) => text.includes('List-Unsubscribe'))
      .sort();
  };
  return { college, parent, trial, after };
}

it('is off until the parent says so, and leaves the other choices alone', async () => {
  const { college, parent, trial } = await openFamily();
  expect(await parent.get('/me')).toMatchObject({ emailChosen: false, prefs: { byEmail: false, resultReady: true } });
  await college.begin('before', trial);
  for (const change of [{ stalled: false }, { byEmail: true }, {}]) await parent.put('/prefs', change);
  expect(await parent.get('/me')).toMatchObject({
    emailChosen: true,
    prefs: { byEmail: true, stalled: false, paperStarted: true },
  });
  college.clock.advance(MINUTE);
  await college.server.sweep();
  expect(college.mailTo(parent.email).join()).not.toContain('started');
});

it('mails an unfetched notice once, after ten seconds, with a link to its screen and no score', async () => {
  const { college, parent, trial, after } = await openMailedFamily();
  await college.begin('sat', trial);
  expect(await after(10 * SECOND - 1)).toEqual([]);
  expect(await after(1)).toEqual([expect.stringMatching(/Subject: Sample has started a paper\n.*\/app\/live\/sat\n/s)]);
  await college.server.restart();
  expect(await after(3 * MINUTE)).toHaveLength(1);

  await college.writingPaper('story');
  await college.write('essay', { ...trial, paperId: 'story' }, 'Words.');
  await college.mark('essay', 17.25);
  const mails = await after(10 * SECOND);
  expect(mails).toEqual([expect.anything(), expect.stringContaining('/app/report/essay')]);
  expect(mails[1]).not.toMatch(/17\.25|86\.3|%/);
  expect((await parent.get('/notifications')).notifications).toHaveLength(3);
});

it("links Saturday's reminder to that child's challenge, whichever child the app is showing", async () => {
  const { college, after } = await openMailedFamily({ at: '2027-03-13T05:59:00Z' });
  await college.paper('weekly', 'AB', { kind: 'challenge' });
  await college.assign('week', 'weekly', '2027-03-14');
  await after(MINUTE);
  expect(await after(10 * SECOND)).toEqual([expect.stringContaining('/app/challenge?child=kid\n')]);
});

it('counts only a visible app as having fetched, and ours only once it has asked again', async () => {
  const { college, parent, trial, after } = await openMailedFamily();
  const fetchedBy = async (id, fetch) => {
    const { cursor } = await parent.get('/notifications?visible=false');
    await college.begin(id, trial);
    await fetch(cursor);
    return (await after(10 * SECOND)).some((text) => text.includes(`/live/${id}\n`)) ? 'mailed' : 'fetched';
  };
  const twice = (visible) => async (after) => {
    const { cursor } = await parent.get(`/notifications?after=${after}&visible=${visible}`);
    await parent.get(`/notifications?after=${cursor}&visible=${visible}`);
  };
  expect(await fetchedBy('plain', (after) => parent.get(`/notifications?after=${after}`))).toBe('fetched');
  expect(await fetchedBy('visible', twice(true))).toBe('fetched');
  expect(await fetchedBy('hidden', twice(false))).toBe('mailed');
  expect(await fetchedBy('pocketed', (after) => parent.get(`/notifications?after=${after}&visible=true`))).toBe(
    'mailed',
  );
});

it('sends twenty an hour, and sign-in mail besides', async () => {
  const { college, parent, trial, after } = await openMailedFamily();
  await parent.put('/prefs', { stalled: false });
  for (let paper = 0; paper < 22; paper += 1) await college.begin(`sat-${paper}`, trial);
  expect(await after(10 * SECOND)).toHaveLength(20);
  await college.nextMail(parent.email, () => college.anyone.post('/auth/email-link', { email: parent.email }));
  college.clock.advance(HOUR - 10 * SECOND);
  await college.begin('later', trial);
  expect(await after(10 * SECOND)).toHaveLength(21);
});

it('goes out once the mail server is back, with a one-click unsubscribe that opening does not trigger', async () => {
  const { college, parent, trial } = await openMailedFamily();
  const port = await freePort();
  college.server.config.smtpUrl = `smtp://127.0.0.1:${port}`;
  await college.child('kid', { firstName: 'Zoë\r\nBcc: x' });
  await college.begin('sat', trial);
  college.clock.advance(10 * SECOND);
  await expect.poll(() => college.server.log.join()).toContain('noticeMail');
  const received = await listenForMail(port);
  college.clock.advance(5 * SECOND);
  await expect.poll(() => received).toHaveLength(1);
  const [head] = received[0].split('\r\n\r\n');
  expect(head).toMatch(/^List-Unsubscribe-Post: List-Unsubscribe=One-Click/m);
  expect(head).not.toMatch(/^Bcc/m);

  const [, address] = /^List-Unsubscribe: <(\S+)>/m.exec(head);
  const isOn = async () => (await parent.get('/me')).prefs.byEmail;
  expect([(await fetch(address)).status, await isOn()]).toEqual([200, true]);
  for (const body of [new URLSearchParams(), new FormData()]) {
    await parent.put('/prefs', { byEmail: true });
    body.set('List-Unsubscribe', 'One-Click');
    expect([(await fetch(address, { method: 'POST', body })).status, await isOn()]).toEqual([200, false]);
  }
  expect((await fetch(`${address}x`, { method: 'POST' })).status).toBe(401);
});
