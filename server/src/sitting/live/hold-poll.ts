import { SECOND } from '@tracker/core/rules/time';
import type { LinkedAttempt, ParentServices } from '../../people/access';

const HOLD = 2 * SECOND;
const QUIET_REPLIES_PER_TURN = 8;

// Polls that run out together would fill one long turn of the event loop, and a click needs several turns to get
// through. They have no news, so they are answered a few to a turn.
const expired: ((hasChanged: false) => void)[] = [];

function releaseExpired(): void {
  for (const settle of expired.splice(0, QUIET_REPLIES_PER_TURN)) settle(false);
  if (expired.length > 0) setImmediate(releaseExpired);
}

function expire(settle: (hasChanged: false) => void): void {
  if (expired.push(settle) === 1) setImmediate(releaseExpired);
}

/** The attempt as soon as it differs from revision `after`, or as it stands after two seconds. */
export async function holdPoll(
  { store, access }: ParentServices,
  parentId: string,
  attemptId: string,
  after: number,
): Promise<LinkedAttempt> {
  let settle: (hasChanged: boolean) => void = () => {};
  const change = new Promise<boolean>((resolve) => (settle = resolve));
  // Watching starts before the read, so that a change between the two is not missed.
  const stopWatching = store.watch(attemptId, () => settle(true));
  const timer = setTimeout(expire, HOLD, settle);
  try {
    const attempt = await access.attempt(parentId, attemptId);
    return attempt.revision === after && (await change) ? await access.attempt(parentId, attemptId) : attempt;
  } finally {
    clearTimeout(timer);
    stopWatching();
  }
}
