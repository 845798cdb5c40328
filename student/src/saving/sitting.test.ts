import { LIMITS } from '@tracker/core/contract/limits';
import { HOUR, iso, MINUTE, SECOND } from '@tracker/core/rules/time';
import fc from 'fast-check';
import { afterEach, expect, it, vi } from 'vitest';
import { openPaper } from '../testing/open-paper';

afterEach(() => vi.useRealTimers());

it('stores each event exactly once through any run of outages, lost replies and reloads', async () => {
  const { college, trial, api, openScreen, picks } = await openPaper();
  const step = fc.record({
    network: fc.constantFrom('up', 'down', 'deaf'),
    index: fc.integer({ min: 1, max: 3 }),
    key: fc.constantFrom('A', 'B', null),
    reloads: fc.boolean(),
    isOffline: fc.boolean(),
  });
  let runs = 0;
  const property = fc.asyncProperty(fc.array(step, { maxLength: 8 }), async (steps) => {
    const id = `run-${(runs += 1)}`;
    await college.begin(id, trial);
    let screen = await openScreen(id);
    const expected = [null, null, null];
    for (const { network, index, key, reloads, isOffline } of steps) {
      screen.network.state = network;
      await screen.pick(index, key);
      expected[index - 1] = key;
      if (reloads) screen = await screen.reload({ isOffline });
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
  await eachSecond(31, () => sitting.presence.noteInput(0));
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

it('sets aside only the answer that the server can never take, and says so', async () => {
  const { openScreen, picks } = await openPaper();
  const { sitting, network, pick, submit } = await openScreen('sat');
  network.state = 'down';
  for (const [slot, key] of [...'AHC'].entries()) await pick(slot + 1, key);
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

it('keeps a draft that holds no word', async () => {
  const { openScreen } = await openPaper();
  const screen = await openScreen('sat');
  await screen.write('“…');
  expect((await screen.reload()).sitting.answers[3].writtenText).toBe('“…');
});

it('runs the clock from its copy with no network, and leaves an abandoned gap off it', async () => {
  const { openScreen, pass } = await openPaper();
  const first = await openScreen('sat');
  pass(5 * MINUTE, first);
  await first.pick(1, 'B');
  const { sitting } = await first.reload({ isOffline: true });
  expect(sitting.answers[0].chosenKey).toBe('B');
  const minutes = () => Math.floor(sitting.elapsedSeconds / 60);
  pass(2 * MINUTE, { sitting });
  expect(minutes()).toBe(7);
  pass(3 * HOUR, { sitting });
  expect(minutes()).toBe(5);
  sitting.presence.arrive(1);
  pass(MINUTE, { sitting });
  expect(minutes()).toBe(6);
});
