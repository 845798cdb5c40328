import { iso } from '@tracker/core/rules/time';
import { AxiosError, CanceledError } from 'axios';

/** A stand-in for `GET /notifications`, which holds a poll as the server does. Tests change `notices` and `stamps`. */
export function familyServer() {
  const server = { notices: [], stamps: { mia: { sittings: 1, records: 1 } }, isDead: false, answer };
  const stamp = () => JSON.stringify(server.stamps);

  async function answer({ params: { after = 0, wait = 0, seen = stamp(), sittings = true }, signal, timeout }) {
    const askedAt = Date.now();
    const followed = (text) => (sittings ? text : text.replace(/"sittings":\d+/g, ''));
    const isHeld = () =>
      Date.now() - askedAt < wait * 1000 && server.notices.length <= after && followed(seen) === followed(stamp());
    while (server.isDead || isHeld()) {
      await new Promise((resolve) => setTimeout(resolve, 100));
      if (signal?.aborted) throw new CanceledError();
      if (Date.now() - askedAt >= timeout) throw new AxiosError('timeout', 'ECONNABORTED');
    }
    return structuredClone({
      serverNow: iso(Date.now()),
      cursor: server.notices.length,
      notifications: server.notices.slice(after),
      stamp: stamp(),
      children: Object.entries(server.stamps).map(([childId, stamps]) => ({ childId, ...stamps })),
    });
  }
  return server;
}
