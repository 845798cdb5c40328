import { randomUUID } from 'node:crypto';
import { MINUTE } from '@tracker/core/rules/time';
import type { Write } from '../../platform/db/store';
import { digest } from '../../platform/secrets';

const WINDOW = 15 * MINUTE;
export const GUESSES_PER_WINDOW = 10;

/** How long `name` must wait before it may act again, given `limit` turns in any one window; 0 if it need not. */
export async function waitBeforeTurn({ db, now }: Write, name: string, limit: number): Promise<number> {
  const oldestThatCounts = await db
    .selectFrom('throttles')
    .select('expiresAt')
    .where('key', '=', digest(name))
    .orderBy('expiresAt', 'desc')
    .limit(1)
    .offset(limit - 1)
    .executeTakeFirst();
  return Math.max(0, (oldestThatCounts?.expiresAt ?? now) - now);
}

/** Counts a turn and returns 0, or returns the wait. Names are stored hashed, since one may be an address. */
export async function takeTurn(write: Write, name: string, limit: number, window = WINDOW): Promise<number> {
  const wait = await waitBeforeTurn(write, name, limit);
  if (wait > 0) return wait;
  await write.db
    .insertInto('throttles')
    .values({ id: randomUUID(), key: digest(name), expiresAt: write.now + window })
    .execute();
  return 0;
}

export async function forgetTurns({ db }: Write, name: string): Promise<void> {
  await db.deleteFrom('throttles').where('key', '=', digest(name)).execute();
}

export const passwordGuesses = (email: string): string => `password ${email}`;

/** Per network, and generous: a whole college's parents may share one Wi-Fi. */
export const PER_NETWORK = { max: 600, timeWindow: MINUTE };
