import { createHmac } from 'node:crypto';
import type { CodeReply } from '@tracker/core/contract/student';
import { endOfSydneyDay, sydneyDay, sydneyInstant } from '@tracker/core/rules/sydney';
import { HOUR, iso, MINUTE } from '@tracker/core/rules/time';
import type { Trial } from '../../catalogue/trials/queries';
import type { Write } from '../../platform/db/store';
import { upsert } from '../../platform/db/upsert';
import { Refusal, tooSoon } from '../../platform/http/refusal';
import { digest } from '../../platform/secrets';
import type { Services } from '../../platform/services';
import { takeTurn, waitBeforeTurn } from '../accounts/throttle';
import { codeFrom } from './codes';

/** A whole room shares one address and mistypes together. At this rate a day's guessing at 3,000 codes has 1 chance in 4,000. */
const WRONG_CODES_PER_MINUTE = 60;
/** Longer than four papers and their breaks. */
const LONGEST_SITTING = 6 * HOUR;

type TrialDays = Pick<Trial, 'opensAt' | 'closesAt'>;

/** The end of the trial's closing day, or later where a last start could run past midnight. */
export const passEndsAt = ({ closesAt }: TrialDays): number =>
  Math.max(endOfSydneyDay(sydneyDay(closesAt)), closesAt + LONGEST_SITTING);

// Codes and tokens are derived from the course key, so the roll can show a code again though only its hash is stored.
const derive = (courseKey: string, ...parts: string[]): Buffer =>
  createHmac('sha256', courseKey).update(parts.join(' ')).digest();

const passOf = (courseKey: string, trialId: string, childId: string): string =>
  derive(courseKey, 'trial pass', trialId, childId).toString('base64url');

/** By child. Asking again gives the same codes. */
export async function issueTrialCodes(
  { db }: Write,
  courseKey: string,
  trialId: string,
  childIds: readonly string[],
): Promise<Map<string, string>> {
  const codes = new Map(childIds.map((id) => [id, codeFrom(derive(courseKey, 'trial code', trialId, id))]));
  const seats = [...codes].map(([childId, code]) => ({
    ...{ trialId, childId, codeHash: digest(code), passHash: digest(passOf(courseKey, trialId, childId)) },
  }));
  await upsert(db, 'trialSeats', seats);
  return codes;
}

export async function redeemTrialCode(
  { store, config, clock }: Services,
  code: string,
  address: string,
): Promise<CodeReply> {
  const guesses = `trial code ${address}`;
  // The check and the count are one turn, so that guesses sent together cannot pass the limit.
  const seat = await store.write(async (write) => {
    const wait = await waitBeforeTurn(write, guesses, WRONG_CODES_PER_MINUTE);
    if (wait > 0) throw tooSoon('Too many wrong codes have been tried from this network', wait);
    const found = await write.db
      .selectFrom('trialSeats')
      .innerJoin('trials', 'trials.id', 'trialSeats.trialId')
      .select(['trialId', 'childId', 'passHash', 'opensAt', 'closesAt'])
      .where('codeHash', '=', digest(code))
      .orderBy('opensAt', 'desc')
      .executeTakeFirst();
    // One that was made under another course key is as good as unknown.
    if (found?.passHash === digest(found ? passOf(config.courseKey, found.trialId, found.childId) : '')) return found;
    await takeTurn(write, guesses, WRONG_CODES_PER_MINUTE, MINUTE);
  });
  if (!seat) throw new Refusal(404, 'not_found', 'That code is not one of ours. Check it and try again.');
  const now = clock();
  if (now >= passEndsAt(seat)) throw new Refusal(410, 'code_expired', 'That code was for a trial that is over.');
  if (now < sydneyInstant(sydneyDay(seat.opensAt))) {
    throw new Refusal(409, 'code_early', 'That code works only on the day of its trial.');
  }
  const { trialId, childId } = seat;
  return { token: passOf(config.courseKey, trialId, childId), expiresAt: iso(passEndsAt(seat)), trialId, childId };
}
