import { noteServerTime, serverNow } from './serverClock';

const NOW = Date.parse('2027-03-10T05:00:00Z');

it('follows the server through a slow reply and a changed phone clock, and remembers it for a cold start', async () => {
  jest.useFakeTimers({ now: NOW + 600_000 });
  noteServerTime(NOW);
  noteServerTime(NOW - 900);
  expect(serverNow()).toBe(NOW);

  jest.setSystemTime(NOW + 3_600_000);
  noteServerTime(NOW);
  expect(serverNow()).toBe(NOW);

  const storage = jest.requireMock('@react-native-async-storage/async-storage');
  await jest.isolateModulesAsync(async () => {
    jest.doMock('@react-native-async-storage/async-storage', () => storage);
    const restarted = jest.requireActual('./serverClock');
    await restarted.restoreServerClock();
    expect(restarted.serverNow()).toBe(NOW);
  });
});
