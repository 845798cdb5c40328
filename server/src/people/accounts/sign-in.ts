import type { SignInBody, Tokens } from '@tracker/core/contract/accounts';
import type { Store } from '../../platform/db/store';
import { Refusal, tooSoon } from '../../platform/http/refusal';
import { isRightPassword } from './passwords';
import { findParentByEmail } from './queries';
import { forgetTurns, GUESSES_PER_WINDOW, passwordGuesses, takeTurn } from './throttle';
import { issueSession } from './tokens';

const wrongCredentials = (): Refusal => new Refusal(401, 'wrong_credentials', 'That e-mail or password is not right');

export async function signIn(store: Store, { email, password }: SignInBody): Promise<Tokens> {
  // The guess is counted before it is tried, so that simultaneous guesses cannot pass the limit.
  const wait = await store.write((write) => takeTurn(write, passwordGuesses(email), GUESSES_PER_WINDOW));
  if (wait > 0) throw tooSoon('Too many wrong passwords', wait);
  const checked = await findParentByEmail(store.db, email);
  if (!(await isRightPassword(checked?.passwordHash, password))) throw wrongCredentials();

  const tokens = await store.write(async (write) => {
    const parent = await findParentByEmail(write.db, email);
    // The password may have been reset while it was being checked.
    if (!parent || parent.passwordHash !== checked?.passwordHash) throw wrongCredentials();
    await forgetTurns(write, passwordGuesses(email));
    return parent.confirmedAt === null ? undefined : issueSession(write, parent.id);
  });
  // Thrown after the commit, since a right password is no guess.
  if (!tokens) throw new Refusal(403, 'email_unconfirmed', 'Confirm your e-mail first');
  return tokens;
}
