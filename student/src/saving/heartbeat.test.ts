import { MINUTE } from '@tracker/core/rules/time';
import { afterEach, expect, it, vi } from 'vitest';
import { openPaper } from '../testing/open-paper';
import { Heartbeat } from './heartbeat';

afterEach(() => vi.useRealTimers());

async function openWatchedPaper(show = () => true) {
  const paper = await openPaper();
  const screen = await paper.openScreen('sat');
  const pulse = vi.spyOn(screen.api, 'pulse');
  const heartbeat = new Heartbeat(screen.sitting, screen.api);
  heartbeat.watch(show);
  const untilHeld = () => expect.poll(() => pulse.mock.lastCall[1].wait).toBe(25);
  await untilHeld();
  pulse.mockClear();
  const remind = (text) => paper.parent.post('/attempts/sat/reminders', { text });
  return { ...paper, screen, pulse, heartbeat, remind };
}

it("holds one call through the page's own answers, and hears at once of another screen's", async () => {
  const { screen, pulse, openScreen } = await openWatchedPaper();
  for (const key of 'ABC') await screen.pick(1, key);
  expect(pulse).not.toHaveBeenCalled();
  await (await openScreen('sat')).submit();
  await expect.poll(() => screen.sitting.isOver, { timeout: 10_000 }).toBe(true);
});

it('shows a held-back reminder once it can, but not after the end', async () => {
  const show = vi.fn(() => false);
  const { college, parent, screen, heartbeat, remind, openScreen } = await openWatchedPaper(show);
  await remind('Keep going!');
  await expect.poll(() => show.mock.calls).toEqual([['Keep going!']]);
  show.mockReturnValue(true);
  heartbeat.callNow();
  await expect.poll(async () => (await parent.get('/attempts/sat/live')).reminders[0].status).toBe('shown');

  heartbeat.watch(undefined);
  college.clock.advance(2 * MINUTE);
  await remind('Too late');
  await (await openScreen('sat')).submit();
  heartbeat.watch(show);
  await expect.poll(() => screen.sitting.isOver).toBe(true);
  expect(show.mock.calls).toEqual([['Keep going!'], ['Keep going!']]);
});

it('stops for good when the link is replaced', async () => {
  const { college, screen, pulse } = await openWatchedPaper();
  await college.student('kid');
  await expect.poll(() => screen.sitting.isOver).toBe(true);
  await screen.pick(1, 'A');
  expect([pulse.mock.calls, screen.network.sent]).toEqual([[], []]);
  expect(screen.shelved.events).toHaveLength(1);
});

it.each([
  ['out of sight', undefined, (reply) => Promise.resolve(reply), 6, 7],
  ['with no network', () => true, () => Promise.reject(new TypeError('No network')), 12, 19],
  ['when the server holds nothing', () => true, (reply) => Promise.resolve(reply), 12, 20],
])('keeps calling, slowly, %s', async (_name, show, answer, fewest, most) => {
  const { api, pulse, heartbeat } = await openWatchedPaper();
  const reply = await api.pulse('sat', { wait: 0 });
  pulse.mockImplementation(() => answer(reply));
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'performance'] });
  heartbeat.watch(show);
  await vi.waitFor(() => expect(pulse).toHaveBeenCalled());
  await vi.advanceTimersByTimeAsync(2 * MINUTE);
  expect(pulse.mock.calls.length).toBeGreaterThanOrEqual(fewest);
  expect(pulse.mock.calls.length).toBeLessThanOrEqual(most);
});
