import type { Tokens } from '@tracker/core/contract/accounts';
import { MINUTE } from '@tracker/core/rules/time';
import type { Store, Write } from '../../platform/db/store';
import type { Row } from '../../platform/db/tables';
import { Refusal } from '../../platform/http/refusal';
import { wasErased } from './erased-sign-ins';
import { endSignIn, findToken, issueSession } from './tokens';

type Token = Row<'tokens'>;

/** Two tabs may refresh at once, and one may be using its new pair before the other's call arrives. */
const RETRY_GRACE = MINUTE;
const LONG_AGO = 0;

export const isFirstUse = ({ pairId, presentedAt }: Pick<Token, 'pairId' | 'presentedAt'>): boolean =>
  Boolean(pairId) && presentedAt === null;

/** Makes this token's pair the one that continues its sign-in, which therefore cannot fork. */
async function settleOn({ db, now }: Write, token: Token): Promise<void> {
  if (!isFirstUse(token)) return;
  const { signInId, issuedFor = null, pairId = null } = token;
  await db
    .updateTable('tokens')
    .set({ presentedAt: now })
    .where('signInId', '=', signInId)
    .where('pairId', '=', pairId)
    .execute();
  await db
    .deleteFrom('tokens')
    .where('signInId', '=', signInId)
    .where('purpose', '=', 'session')
    .where('pairId', '!=', pairId)
    .where((is) => is.or([is('issuedFor', '=', issuedFor), is('presentedAt', 'is', null)]))
    .execute();
  // The other refresh tokens are kept, past their grace, so that whoever presents one is found out.
  await db
    .updateTable('tokens')
    .set({ spentAt: LONG_AGO })
    .where('signInId', '=', signInId)
    .where('purpose', '=', 'refresh')
    .where('pairId', '!=', pairId)
    .where('spentAt', 'is', null)
    .execute();
}

/** Records a session token's first use. False if a sibling got there first. */
export async function acceptSession(write: Write, sessionToken: string): Promise<boolean> {
  const token = await findToken(write, 'session', sessionToken);
  if (token) await settleOn(write, token);
  return token !== undefined;
}

/** Whether it has been answered, and nothing shows that any answer reached the phone. */
async function wasReplyLost({ db }: Write, { signInId, hash }: Token): Promise<boolean> {
  const issued = await db
    .selectFrom('tokens')
    .select('presentedAt')
    .where('signInId', '=', signInId)
    .where('issuedFor', '=', hash)
    .execute();
  return issued.length > 0 && issued.every(({ presentedAt }) => presentedAt === null);
}

async function rotate(write: Write, refreshToken: string): Promise<Tokens | undefined> {
  const token = await findToken(write, 'refresh', refreshToken);
  if (!token) return undefined;
  if (token.spentAt === null) {
    await settleOn(write, token);
    await write.db.updateTable('tokens').set({ spentAt: write.now }).where('hash', '=', token.hash).execute();
  } else if (write.now - token.spentAt > RETRY_GRACE && !(await wasReplyLost(write, token))) {
    // It was copied, and there is no telling which holder is the parent.
    await endSignIn(write, token.parentId, token.signInId);
    return undefined;
  }
  return issueSession(write, token.parentId, token);
}

export async function refresh(store: Store, refreshToken: string): Promise<Tokens> {
  // The refusal is thrown after the commit, which would otherwise undo the ending of a reused sign-in.
  const tokens = await store.write((write) => rotate(write, refreshToken));
  if (tokens) return tokens;
  if (await wasErased(store.db, refreshToken))
    throw new Refusal(401, 'account_erased', 'This account has been deleted');
  throw new Refusal(401, 'sign_in_ended', 'This sign-in has ended');
}
