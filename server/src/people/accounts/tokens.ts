import { randomUUID } from 'node:crypto';
import type { Tokens } from '@tracker/core/contract/accounts';
import { DAY, HOUR, MINUTE } from '@tracker/core/rules/time';
import type { Write } from '../../platform/db/store';
import type { Row, TokenPurpose } from '../../platform/db/tables';
import { Refusal } from '../../platform/http/refusal';
import { digest, newSecret } from '../../platform/secrets';

export const LIFETIME: Record<TokenPurpose, number> = {
  session: 15 * MINUTE,
  refresh: 90 * DAY,
  confirm: DAY,
  sign_in: 15 * MINUTE,
  reset: HOUR,
  unsubscribe: 90 * DAY,
  calendar: 100 * 365 * DAY,
};

type Descent = Pick<Row<'tokens'>, 'signInId' | 'issuedFor' | 'pairId'>;
type Reading = Pick<Write, 'db' | 'now'>;

export async function issueToken(
  { db, now }: Write,
  purpose: TokenPurpose,
  parentId: string,
  descent?: Descent,
): Promise<string> {
  const token = newSecret();
  const row = {
    hash: digest(token),
    purpose,
    parentId,
    signInId: null,
    expiresAt: now + LIFETIME[purpose],
    spentAt: null,
  };
  await db
    .insertInto('tokens')
    .values({ ...row, ...descent })
    .execute();
  return token;
}

/** Starts a sign-in, or continues that of a spent refresh token. */
export async function issueSession(write: Write, parentId: string, spent?: Row<'tokens'>): Promise<Tokens> {
  const signInId = spent?.signInId ?? randomUUID();
  const descent = { signInId, ...(spent && { issuedFor: spent.hash, pairId: randomUUID() }) };
  return {
    sessionToken: await issueToken(write, 'session', parentId, descent),
    refreshToken: await issueToken(write, 'refresh', parentId, descent),
    signOutToken: signInId,
    parentId,
  };
}

export function findToken(
  { db, now }: Reading,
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

export const deadLink = (): Refusal =>
  new Refusal(401, 'link_invalid', 'This link has expired or has already been used');

/** Whose a mailed token is, without spending it. A dead one is refused. */
export async function checkMailedToken(reading: Reading, purpose: TokenPurpose, token: string): Promise<string> {
  const found = await findToken(reading, purpose, token);
  if (!found) throw deadLink();
  return found.parentId;
}

/** Spends a mailed token, and the parent's others of its kind, and returns whose it was. */
export async function spendMailedToken(write: Write, purpose: TokenPurpose, token: string): Promise<string> {
  const parentId = await checkMailedToken(write, purpose, token);
  await revokeTokens(write, purpose, parentId);
  return parentId;
}

export async function endSignIn({ db, changed }: Write, parentId: string, signInId: string | null): Promise<void> {
  changed.add(`parent/${parentId}`);
  await db.deleteFrom('tokens').where('parentId', '=', parentId).where('signInId', '=', signInId).execute();
}

/** Ends the sign-in of a sign-out token or a refresh token, if it has not ended already. */
export async function revokeSignIn(write: Write, token: string): Promise<void> {
  const found =
    (await findToken(write, 'refresh', token)) ??
    (await write.db.selectFrom('tokens').selectAll().where('signInId', '=', token).limit(1).executeTakeFirst());
  if (found) await endSignIn(write, found.parentId, found.signInId);
}
