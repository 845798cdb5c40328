import { randomBytes } from 'node:crypto';
import type { LinkCodeReply } from '@tracker/core/contract/course';
import { DAY, iso } from '@tracker/core/rules/time';
import { findById } from '../../platform/db/find';
import type { Store, Write } from '../../platform/db/store';
import type { Row } from '../../platform/db/tables';
import { conflict, Refusal, tooSoon } from '../../platform/http/refusal';
import { digest } from '../../platform/secrets';
import { GUESSES_PER_WINDOW, takeTurn, waitBeforeTurn } from '../accounts/throttle';
import { CODE_LENGTH, codeFrom } from './codes';

const LIFETIME = 7 * DAY;

export function newLinkCode(childId: string, now: number): { row: Row<'linkCodes'>; reply: LinkCodeReply } {
  const code = codeFrom(randomBytes(CODE_LENGTH));
  const expiresAt = now + LIFETIME;
  return { row: { hash: digest(code), childId, expiresAt, usedAt: null }, reply: { code, expiresAt: iso(expiresAt) } };
}

export async function issueLinkCode({ db, now }: Write, childId: string): Promise<LinkCodeReply> {
  await findById(db, 'children', childId);
  const { row, reply } = newLinkCode(childId, now);
  await db.insertInto('linkCodes').values(row).execute();
  return reply;
}

export async function revokeLinkCodes({ db }: Write, ...childIds: string[]): Promise<void> {
  await db.deleteFrom('linkCodes').where('childId', 'in', childIds).where('usedAt', 'is', null).execute();
}

async function tryCode(write: Write, parentId: string, code: string): Promise<string | undefined> {
  const { db, now } = write;
  const guesses = `link code ${parentId}`;
  const wait = await waitBeforeTurn(write, guesses, GUESSES_PER_WINDOW);
  if (wait > 0) throw tooSoon('Too many wrong codes', wait);
  const found = await db.selectFrom('linkCodes').selectAll().where('hash', '=', digest(code)).executeTakeFirst();
  if (!found) {
    await takeTurn(write, guesses, GUESSES_PER_WINDOW);
    return undefined;
  }
  if (found.usedAt !== null) throw conflict('code_used', 'Code already used');
  if (found.expiresAt <= now)
    throw new Refusal(410, 'code_expired', 'This code has expired. Ask the course for a new one.');
  const link = await db
    .insertInto('links')
    .values({ parentId, childId: found.childId, linkedAt: now })
    .onConflict((clash) => clash.doNothing())
    .returning('childId')
    .executeTakeFirst();
  if (!link)
    throw conflict('already_linked', 'You are already linked to this child. Another guardian can still use this code.');
  await db.updateTable('linkCodes').set({ usedAt: now }).where('hash', '=', found.hash).execute();
  write.changed.add(`parent/${parentId}`);
  return found.childId;
}

/** Links the parent to the code's child, whose id it returns. */
export async function redeemLinkCode(store: Store, parentId: string, code: string): Promise<string> {
  // The refusal is thrown after the commit, which would otherwise undo the counting of a wrong guess.
  const childId = await store.write((write) => tryCode(write, parentId, code));
  if (!childId) throw new Refusal(404, 'not_found', 'That code is not one of ours. Check it and try again.');
  return childId;
}
