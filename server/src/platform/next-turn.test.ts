import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { expect, it, onTestFinished } from 'vitest';
import { inNextTurn } from './next-turn';

it('lets waiting connections in before the work', async () => {
  const accepted = [];
  const server = createServer((socket) => accepted.push(socket)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const callers = Array.from({ length: 150 }, () => connect(server.address().port, '127.0.0.1'));
  onTestFinished(() => [...callers, ...accepted].forEach((socket) => socket.destroy()) ?? server.close());
  await once(server, 'connection');
  const acceptedFirst = await new Promise((resolve) => inNextTurn(() => resolve(accepted.length)));
  expect(acceptedFirst).toBeGreaterThan(90);
  await expect.poll(() => accepted.length).toBe(150);
});
