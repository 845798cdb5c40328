import { randomUUID } from 'node:crypto';
import type { Tokens } from '@tracker/core/contract/accounts';
import { DAY, HOUR, MINUTE } from '@tracker/core/rules/time';
import type { Write } from '../../platform/db/store';
import type { Row, TokenPurpose } from '../../platform/db/tables';
import { Refusal } from '../../platform/http/refusal';
import { digest, newSecret } from '../../platform/secrets';

const LIFETIME: Record<TokenPurpose, number> = {
  session: 15 * MINUTE,
  refresh: 90 * DAY,
  confirm: DAY,
  sign_in: 15 * MINUTE,
  reset: HOUR,
  unsubscribe: 90 * DAY,
  calendar: 100 * 365 * DAY,
};

export async function issueToken(
  { db, now }: Write,
  purpose: TokenPurpose,
  parentId: string,
  signInId: string | null = null,
): Promise<string> {
  const token = newSecret();
  const row = { hash: digest(token), purpose, parentId, signInId, expiresAt: now + LIFETIME[purpose], spentAt: null };
  await db.insertInto('tokens').values(row).execute();
  return token;
}

/** Starts a sign-in, or continues the one that is named. */
export async function issueSession(write: Write, parentId: string, signInId: string = randomUUID()): Promise<Tokens> {
  return {
    sessionToken: await issueToken(write, 'session', parentId, signInId),
    refreshToken: await issueToken(write, 'refresh', parentId, signInId),
    parentId,
  };
}

export function findToken(
  { db, now }: Pick<Write, 'db' | 'now'>,
  purpose: TokenPurpose,
  token: string,
): Promise<Row<'tokens'> | undefined> {
  return db
    .selectFrom('tokens')
    .selectAll()
    .where('hash', '=', digest(token))
    .where('purpose', '=', purpose)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
}

export async function revokeTokens({ db }: Write, purpose: TokenPurpose, parentId: string): Promise<void> {
  await db.deleteFrom('tokens').where('parentId', '=', parentId).where('purpose', '=', purpose).execute();
}

/** Spends a mailed token, and the parent's others of its kind, and returns whose it was. */
export async function spendMailedToken(write: Write, purpose: TokenPurpose, token: string): Promise<string> {
  const found = await findToken(write, purpose, token);
  if (!found) throw new Refusal(401, 'link_invalid', 'This link has expired or has already been used');
  await revokeTokens(write, purpose, found.parentId);
  return found.parentId;
}

export async function endSignIn({ db, changed }: Write, parentId: string, signInId: string | null): Promise<void> {
  changed.add(`parent/${parentId}`);
  await db.deleteFrom('tokens').where('parentId', '=', parentId).where('signInId', '=', signInId).execute();
}
