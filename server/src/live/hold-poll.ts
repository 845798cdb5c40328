import { SECOND } from '@tracker/core/rules/time';
import type { LinkedAttempt } from '../http/access';
import type { Services } from '../services';

const HOLD = 2 * SECOND;

/** The attempt as soon as it differs from revision `after`, or as it stands after two seconds. */
export async function holdPoll(
  { store, access }: Services,
  parentId: string,
  attemptId: string,
  after: number,
): Promise<LinkedAttempt> {
  let settle: (hasChanged: boolean) => void = () => {};
  const change = new Promise<boolean>((resolve) => (settle = resolve));
  // Watching starts before the read, so that a change between the two is not missed.
  const stopWatching = store.watch(attemptId, () => settle(true));
  const timer = setTimeout(settle, HOLD, false);
  try {
    const attempt = await access.attempt(parentId, attemptId);
    return attempt.revision === after && (await change) ? await access.attempt(parentId, attemptId) : attempt;
  } finally {
    clearTimeout(timer);
    stopWatching();
  }
}
