import { HOUR, MINUTE, SECOND } from '@tracker/core/rules/time';
import { eraseChild } from '@tracker/server/sitting/attempts/erase-child';
import { handInFor, voidStart } from '@tracker/server/sitting/trials/tutor-actions';
import { expect, it, vi } from 'vitest';
import { endingOf } from '../endings';
import { timeNotice } from '../paper/time-notice';
import { openPaper } from '../testing/open-paper';
import { Heartbeat } from './heartbeat';

const ALLOWED = 40 * MINUTE;

async function openTrialPaper() {
  const paper = await openPaper({ isInTrial: true });
  return {
    ...paper,
    screen: await paper.openScreen('sat'),
    sheet: () => paper.api.sheet('sat'),
    async passAndSweep(...args) {
      paper.pass(...args);
      await paper.college.server.sweep();
    },
  };
}

const listen = ({ sitting, api }) => new Heartbeat(sitting, api).watch(() => true);
const untilOver = ({ sitting }) => expect.poll(() => sitting.isOver).toBe(true);

it('warns at five minutes and one, hands in by itself with the last keystrokes, and then records nothing', async () => {
  const { screen, pass, sheet, writing } = await openTrialPaper();
  const { sitting } = screen;
  const tones = [34 * MINUTE, MINUTE, 4 * MINUTE].map((wait) => (pass(wait, screen), timeNotice(sitting).tone));
  expect(tones).toEqual(['', 'soon', 'last']);
  await screen.write('The');
  sitting.write(4, 'The end');
  // As on waking from sleep: the clock has jumped, and no timer has run.
  pass(MINUTE, screen);
  sitting.write(4, 'The end, and more');
  sitting.record({ type: 'answer', questionIndex: 1, chosenKey: 'A' });

  await untilOver(screen);
  expect(await writing()).toBe('The end');
  expect(screen.network.sent.map(({ type }) => type)).toEqual(['answer', 'answer', 'submit']);
  expect(await sheet()).toMatchObject({ submitted: true, takesLateAnswers: false });
  expect(endingOf(sitting)).toMatchObject({ title: 'Time is up', text: '“Paper trial” has been handed in.' });
});

it.each([
  ['when its network returns', async (screen) => (await screen.reconnect(), screen)],
  [
    'after a reload with no network',
    async (screen) => {
      const again = await screen.reload({ isOffline: true });
      expect(again.sitting.isHandedIn).toBe(true);
      return (await again.reconnect(), again);
    },
  ],
  ['from a later tab', ({ shelved }, openScreen) => openScreen('sat', { events: shelved.events, versions: [] })],
])("sends what was held back past the server's hand-in, and then submits, %s", async (_name, comeBack) => {
  const { screen, openScreen, passAndSweep, sheet, picks } = await openTrialPaper();
  await screen.pick(1, 'A');
  screen.network.state = 'down';
  await screen.pick(2, 'B');
  await passAndSweep(ALLOWED + 5 * SECOND, screen);
  await screen.pick(3, 'C');
  expect(endingOf(screen.sitting).text).toContain('your last answers will be sent');
  expect(await sheet()).toMatchObject({ handedInBy: 'server', takesLateAnswers: true });

  const back = await comeBack(screen, openScreen);
  expect(await picks()).toEqual(['A', 'B', null]);
  expect(await sheet()).toMatchObject({ takesLateAnswers: false });
  expect(back.sitting).toMatchObject({ isOver: true, answersRefused: 0 });
  expect(back.shelved.events).toEqual([]);
});

it.each([
  ['only showed the paper', (other) => other.act(() => other.sitting.presence.arrive(1))],
  ['the child has left', (other) => other.pick(3, 'C')],
])('does not let a second page that %s shut out held-back answers', async (_name, useOther) => {
  const { screen, openScreen, pass, passAndSweep, sheet, picks } = await openTrialPaper();
  const other = await openScreen('sat');
  listen(other);
  await useOther(other);
  pass(MINUTE, screen, other);
  await screen.act(() => screen.sitting.presence.noteInput(2));
  screen.network.state = 'down';
  await screen.pick(2, 'B');
  await passAndSweep(ALLOWED, screen, other);
  await other.sitting.send();
  await untilOver(other);

  await screen.reconnect();
  expect((await picks())[1]).toBe('B');
  expect(await sheet()).toMatchObject({ takesLateAnswers: false });
});

it('hears of extra time at once, and opens again for time that was given while it was offline', async () => {
  const { screen, exam, pass, sheet } = await openTrialPaper();
  const { sitting } = screen;
  listen(screen);
  await screen.pick(1, 'A');
  await exam.giveTime('kid', 5);
  await expect
    .poll(() => timeNotice(sitting).text, { timeout: 10_000 })
    .toBe('Your tutor has given you 5 more minutes.');

  const away = await screen.reload({ isOffline: true });
  sitting.noteGone();
  await exam.giveTime('kid', 60);
  pass(ALLOWED + 30 * MINUTE, away);
  await away.sitting.send();
  expect(away.sitting.isHandedIn).toBe(true);
  await away.reconnect();
  expect(timeNotice(away.sitting).text).toBe('Your tutor has given you 55 more minutes.');
  // Over an hour with no work, none of which comes off the clock.
  expect(away.sitting).toMatchObject({ isHandedIn: false, isAbandoned: false });
  expect(Math.round(away.sitting.secondsLeft / 60)).toBe(30);
  expect(away.sitting.elapsedSeconds * SECOND).toBeGreaterThan(HOUR);
  expect((await sheet()).submitted).toBe(false);
});

it("counts what an offline page took before a tutor's hand-in, and says what came after", async () => {
  const { screen, exam, pass, picks, writing, sheet } = await openTrialPaper();
  screen.network.state = 'down';
  await screen.pick(1, 'A');
  await screen.write('In time');
  pass(MINUTE, screen);
  await exam.asTutor(handInFor, 'kid', 'sat');
  pass(MINUTE, screen);
  await screen.pick(1, 'B');
  await screen.write('In time, and not');
  await screen.reconnect();

  expect([await picks(), await writing()]).toEqual([['A', null, null], 'In time']);
  expect(await sheet()).toMatchObject({ takesLateAnswers: false });
  expect(endingOf(screen.sitting)).toMatchObject({
    title: 'Your tutor handed in your paper',
    text: expect.stringMatching(/^2 changes made on this screen could not be counted/),
    otherVersions: [{ text: 'In time, and not' }],
  });
});

it.each([
  ['hand-in', handInFor, 'Your tutor handed in your paper'],
  ['void', voidStart, 'Your tutor cancelled that start'],
])("hears of a tutor's %s through the pulse, and keeps nothing", async (_name, action, title) => {
  const { screen, exam } = await openTrialPaper();
  listen(screen);
  await screen.pick(1, 'A');
  await screen.write('A');
  screen.sitting.write(4, 'A draft');
  await exam.asTutor(action, 'kid', 'sat');
  await expect.poll(() => screen.sitting.isOver, { timeout: 10_000 }).toBe(true);
  expect([endingOf(screen.sitting).title, screen.shelved.events]).toEqual([title, []]);
});

it('stops calling once the child is erased', async () => {
  const { college, screen, pass } = await openTrialPaper();
  listen(screen);
  await screen.pick(1, 'A');
  await college.server.services.store.write((write) => eraseChild(write, 'kid'));
  await screen.pick(2, 'B');
  const calls = ['sendEvents', 'sheet', 'pulse'].map((name) => vi.spyOn(screen.api, name));
  pass(ALLOWED, screen);
  await screen.sitting.send();
  expect(screen.sitting.isOver).toBe(true);
  for (const call of calls) expect(call).not.toHaveBeenCalled();
});
