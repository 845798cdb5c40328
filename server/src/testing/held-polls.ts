import { vi } from 'vitest';

/** Sends a poll, and resolves with `{ reply }` once the server has read, found no news and is holding it. */
export async function holding(server, poll) {
  const watch = vi.spyOn(server.services.store.changes, 'watch');
  const reply = poll();
  let isAnswered = false;
  reply.then(
    () => (isAnswered = true),
    () => {},
  );
  await vi.waitUntil(() => isAnswered || watch.mock.calls.length > 0, { timeout: 20_000, interval: 2 });
  watch.mockRestore();
  if (isAnswered) throw new Error('The poll was not held');
  return { reply };
}
