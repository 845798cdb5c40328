import { LIMITS } from '@tracker/core/contract/limits';
import { iso, SECOND } from '@tracker/core/rules/time';
import { choiceQuestions, openFamily, WRITING_TASK } from '@tracker/server/testing/college';
import fc from 'fast-check';
import { afterEach, expect, it, vi } from 'vitest';
import { createApi } from '../api';
import { Sitting } from './sitting';
import { joinDrafts } from './unsent';

afterEach(() => vi.useRealTimers());

/** A paper of three choices and a writing task, on the real server, and screens whose network can be broken. */
async function openPaper() {
  const { college, parent, trial } = await openFamily('ABC', { running: true });
  await college.paper('trial', '', { questions: [...choiceQuestions('ABC'), WRITING_TASK] });
  const api = createApi(college.url, (await college.student('kid')).token, () => {});

  async function openScreen(id, shelved = { events: [] }) {
    const network = { state: 'up', sent: [] };
    const sendEvents = async (attemptId, events) => {
      if (network.state === 'down') throw new TypeError('No network');
      network.sent.push(...events);
      const reply = await api.sendEvents(attemptId, events);
      if (network.state === 'deaf') throw new TypeError('The reply was lost');
      return reply;
    };
    const shelf = { take: () => shelved.events, keep: (events) => Boolean((shelved.events = structuredClone(events))) };
    const sitting = new Sitting(id, await api.sheet(id), { ...api, sendEvents }, shelf);
    const pick = (questionIndex, chosenKey) => {
      sitting.record({ type: 'answer', questionIndex, chosenKey });
      return sitting.send();
    };
    const write = (text) => {
      sitting.write(4, text);
      sitting.record({ type: 'idle' });
      return sitting.send();
    };
    const submit = () => {
      sitting.record({ type: 'submit' });
      return sitting.send();
    };
    const reload = () => {
      network.state = 'down';
      return openScreen(id, { ...shelved });
    };
    return { sitting, network, shelved, pick, write, submit, reload };
  }

  await college.begin('sat', trial);
  const picks = async (id = 'sat') => (await api.sheet(id)).answers.slice(0, 3).map(({ chosenKey }) => chosenKey);
  const writing = async () => (await api.sheet('sat')).answers[3].writtenText;
  return { college, parent, trial, api, openScreen, picks, writing };
}

it('stores each event exactly once through any run of outages, lost replies and reloads', async () => {
  const { college, trial, api, openScreen, picks } = await openPaper();
  const step = fc.record({
    network: fc.constantFrom('up', 'down', 'deaf'),
    index: fc.integer({ min: 1, max: 3 }),
    key: fc.constantFrom('A', 'B', null),
    reloads: fc.boolean(),
  });
  let runs = 0;
  const property = fc.asyncProperty(fc.array(step, { maxLength: 8 }), async (steps) => {
    const id = `run-${(runs += 1)}`;
    await college.begin(id, trial);
    let screen = await openScreen(id);
    const expected = [null, null, null];
    for (const { network, index, key, reloads } of steps) {
      screen.network.state = network;
      await screen.pick(index, key);
      expected[index - 1] = key;
      if (reloads) screen = await screen.reload();
    }
    screen.network.state = 'up';
    await screen.submit();
    expect(await picks(id)).toEqual(expected);
    expect(await api.sheet(id)).toMatchObject({ submitted: true, lastSeq: steps.length + 1 });
    expect(screen.shelved.events).toEqual([]);
  });
  await fc.assert(property, { seed: 2, numRuns: 25 });
});

it('keeps the answers of two screens that took the same numbers, the later choice standing', async () => {
  const { college, api, openScreen, picks } = await openPaper();
  const [laptop, tablet] = [await openScreen('sat'), await openScreen('sat')];
  laptop.network.state = 'down';
  await laptop.pick(1, 'A');
  await laptop.pick(2, 'A');
  college.clock.advance(10 * SECOND);
  tablet.sitting.notePulse(await api.pulse('sat', { wait: 0 }));
  await tablet.pick(2, 'B');
  await tablet.pick(3, 'C');
  laptop.network.state = 'up';
  await laptop.submit();

  expect(await picks()).toEqual(['A', 'B', 'C']);
  expect(laptop.sitting.sheet.submitted).toBe(true);
});

it('joins writing done on two screens, rather than let a stale one overwrite the other', async () => {
  const { openScreen, writing } = await openPaper();
  const laptop = await openScreen('sat');
  await laptop.write('It began. ');
  const tablet = await openScreen('sat');
  await tablet.write('It began. Then it rained for a week.');
  await laptop.write('It began. The end.');
  expect(await writing()).toBe('It began. Then it rained for a week.\n\nThe end.');
});

it("does not take its own draft, whose reply was lost, for another screen's", async () => {
  const { openScreen, writing } = await openPaper();
  const screen = await openScreen('sat');
  screen.network.state = 'deaf';
  await screen.write('A frist try');
  screen.network.state = 'down';
  await screen.write('A first try');
  await screen.write('A first go');
  expect(screen.shelved.events.filter(({ writtenText }) => writtenText)).toHaveLength(1);
  screen.network.state = 'up';
  await screen.submit();
  expect(await writing()).toBe('A first go');
});

it('loses no word of either draft in a join', () => {
  const text = fc.array(fc.constantFrom('a', 'an', 'ant', 'sat', '🙂', '🙃')).map((words) => words.join(' '));
  const property = fc.property(text, text, text, (shared, theirs, mine) => {
    const joined = joinDrafts(`${shared} ${theirs}`, `${shared} ${mine}`);
    for (const word of `${shared} ${theirs} ${mine}`.split(' ')) expect(joined).toContain(word);
    expect(joined.isWellFormed()).toBe(true);
  });
  fc.assert(property, { seed: 2 });
});

it('sends a draft at most every 3 s and `active` every 15 s, and keeps every keystroke meanwhile', async () => {
  const { openScreen, writing } = await openPaper();
  const { sitting, network, shelved, submit } = await openScreen('sat');
  const timers = { toFake: ['setTimeout', 'clearTimeout', 'performance'] };
  const eachSecond = async (seconds, act) => {
    for (let second = 1; second <= seconds; second += 1) {
      act(second);
      vi.advanceTimersByTime(SECOND);
    }
  };
  network.state = 'down';
  vi.useFakeTimers(timers);
  await eachSecond(31, () => sitting.noteInput());
  expect(shelved.events.map(({ type }) => type)).toEqual(['active', 'active', 'active']);
  await eachSecond(8, (second) => sitting.write(4, `draft ${second}`));
  const [atZero, atThree, atSix, waiting] = shelved.events.slice(3);
  expect([atZero.type, atThree.type]).toEqual(['active', 'active']);
  expect([atSix.writtenText, waiting.writtenText]).toEqual(['draft 6', 'draft 8']);

  vi.useRealTimers();
  await sitting.send();
  network.state = 'up';
  await submit();
  expect(await writing()).toBe('draft 8');
});

it('saves the answers and submits even when the attempt is at its limit of events', async () => {
  const { college, openScreen, picks } = await openPaper();
  const used = LIMITS.eventsPerAttempt - 5;
  for (let first = 1; first <= used; first += LIMITS.eventsPerCall) {
    const length = Math.min(LIMITS.eventsPerCall, used - first + 1);
    const events = Array.from({ length }, (_, slot) => ({
      seq: first + slot,
      type: 'active',
      at: iso(college.clock()),
    }));
    await college.course.post('/course/attempts/sat/events', { events });
  }
  const { sitting, pick, submit } = await openScreen('sat');
  for (const key of 'EDC') for (const index of [1, 2, 3]) await pick(index, key);
  expect(sitting.saveState).toBe('full');
  await submit();
  expect(await picks()).toEqual(['C', 'C', 'C']);
  expect(sitting).toMatchObject({ answersRefused: 0, sheet: { submitted: true } });
});

it('sets aside only the answer that a changed paper refuses, and says so', async () => {
  const { college, openScreen, picks } = await openPaper();
  const { sitting, network, pick, submit } = await openScreen('sat');
  network.state = 'down';
  for (const [slot, key] of [...'AEC'].entries()) await pick(slot + 1, key);
  const fourChoices = choiceQuestions('ABC').map((one) => ({ ...one, choices: one.choices.slice(0, 4) }));
  await college.paper('trial', '', { questions: [...fourChoices, WRITING_TASK] });
  network.state = 'up';
  await submit();
  expect(await picks()).toEqual(['A', null, 'C']);
  expect(sitting).toMatchObject({ answersRefused: 1, sheet: { submitted: true } });
});

it('counts the changes that came after a submit on another screen', async () => {
  const { openScreen, picks } = await openPaper();
  const [laptop, tablet] = [await openScreen('sat'), await openScreen('sat')];
  await tablet.submit();
  await laptop.pick(1, 'A');
  expect(await picks()).toEqual([null, null, null]);
  expect(laptop.sitting).toMatchObject({ answersRefused: 1, isHandedIn: true });
  expect(laptop.shelved.events).toEqual([]);
});
