import { hash, verify } from '@node-rs/argon2';

// One password can be typed as different code points on a phone and on a laptop.
const asTyped = (password: string): string => password.normalize('NFKC');

/** Argon2id, the library's default. */
export const hashPassword = (password: string): Promise<string> => hash(asTyped(password));

/** With no account it takes just as long, so that the time of a refusal does not show who is registered. */
export async function isRightPassword(passwordHash: string | undefined, password: string): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, asTyped(password));
  await hashPassword(password);
  return false;
}
