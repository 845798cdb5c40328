import type { SignInBody, Tokens } from '@tracker/core/contract/accounts';
import type { Store, Write } from '../../platform/db/store';
import type { Db } from '../../platform/db/tables';
import { Refusal, tooSoon } from '../../platform/http/refusal';
import { isRightPassword } from './passwords';
import { findParentByEmail } from './queries';
import { forgetTurns, GUESSES_PER_WINDOW, passwordGuesses, takeTurn } from './throttle';
import { issueSession } from './tokens';

const wrongCredentials = (): Refusal => new Refusal(401, 'wrong_credentials', 'That e-mail or password is not right');

/** One kind of account that has a password: parents, or staff. */
export interface Accounts<Account> {
  find(db: Db, email: string): Promise<Account | undefined>;
  /** The name under which an address's wrong passwords are counted. */
  guessesAt(email: string): string;
}

/** Checks a password, and calls `start` in the write that accepts it. */
export async function signInByPassword<Account extends { passwordHash: string | null }, Started>(
  store: Store,
  { find, guessesAt }: Accounts<Account>,
  { email, password }: SignInBody,
  start: (write: Write, account: Account) => Promise<Started>,
): Promise<Started> {
  // The guess is counted before it is tried, so that simultaneous guesses cannot pass the limit.
  const wait = await store.write((write) => takeTurn(write, guessesAt(email), GUESSES_PER_WINDOW));
  if (wait > 0) throw tooSoon('Too many wrong passwords', wait);
  const checked = await find(store.db, email);
  if (!(await isRightPassword(checked?.passwordHash ?? undefined, password))) throw wrongCredentials();

  return store.write(async (write) => {
    const account = await find(write.db, email);
    // The password may have been reset while it was being checked.
    if (!account || account.passwordHash !== checked?.passwordHash) throw wrongCredentials();
    await forgetTurns(write, guessesAt(email));
    return start(write, account);
  });
}

const PARENTS = { find: findParentByEmail, guessesAt: passwordGuesses };

export async function signIn(store: Store, body: SignInBody): Promise<Tokens> {
  const tokens = await signInByPassword(store, PARENTS, body, async (write, parent) =>
    parent.confirmedAt === null ? undefined : issueSession(write, parent.id),
  );
  // Thrown after the commit, since a right password is no guess.
  if (!tokens) throw new Refusal(403, 'email_unconfirmed', 'Confirm your e-mail first');
  return tokens;
}
