import type { Tokens } from '@tracker/core/contract/accounts';
import { MINUTE } from '@tracker/core/rules/time';
import type { Store, Write } from '../../platform/db/store';
import { Refusal } from '../../platform/http/refusal';
import { endSignIn, findToken, issueSession } from './tokens';

/** A reply can be lost on the way to a phone. Later reuse means that the token was copied. */
const RETRY_GRACE = MINUTE;

async function rotate(write: Write, refreshToken: string): Promise<Tokens | undefined> {
  const token = await findToken(write, 'refresh', refreshToken);
  if (!token?.signInId) return undefined;
  const { parentId, signInId, spentAt } = token;
  if (spentAt !== null && write.now - spentAt > RETRY_GRACE) {
    await endSignIn(write, parentId, signInId);
    return undefined;
  }
  if (spentAt === null) {
    // The siblings that retries made are spent with it, so a sign-in cannot fork for good.
    await write.db
      .updateTable('tokens')
      .set({ spentAt: write.now })
      .where('parentId', '=', parentId)
      .where('signInId', '=', signInId)
      .where('purpose', '=', 'refresh')
      .where('spentAt', 'is', null)
      .execute();
  }
  return issueSession(write, parentId, signInId);
}

export async function refresh(store: Store, refreshToken: string): Promise<Tokens> {
  // The refusal is thrown after the commit, which would otherwise undo the ending of a reused sign-in.
  const tokens = await store.write((write) => rotate(write, refreshToken));
  if (!tokens) throw new Refusal(401, 'sign_in_ended', 'This sign-in has ended');
  return tokens;
}
