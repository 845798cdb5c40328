import { KEY_HOLDER } from '../../../people/staff/staff-member';
import type { Write } from '../../../platform/db/store';
import type { Db } from '../../../platform/db/tables';
import { upsert } from '../../../platform/db/upsert';
import type { DeskAsked } from '../staff-access';
import { selectWaiting } from './queries';

export type Claimant = Pick<DeskAsked, 'staff' | 'signInId'>;

/** Opening a script claims it, until it is marked, put back or taken over, or that sign-in ends. */
export interface Claim {
  name: string;
  claimedAt: number;
  isMine: boolean;
}

/** By attempt. A person's claim is theirs on every device; several people may hold the key, so each such sign-in is one. */
export async function readClaims(db: Db, now: number, { staff, signInId }: Claimant): Promise<Map<string, Claim>> {
  const rows = await db
    .selectFrom('scriptClaims')
    .innerJoin('deskSignIns', 'deskSignIns.hash', 'scriptClaims.signInId')
    .leftJoin('staff', 'staff.id', 'deskSignIns.staffId')
    .select(['attemptId', 'claimedAt', 'signInId', 'staffId', 'name'])
    .where('deskSignIns.expiresAt', '>', now)
    .execute();
  return new Map(
    rows.map(({ attemptId, claimedAt, name, ...holder }) => [
      attemptId,
      {
        name: name ?? KEY_HOLDER.name,
        claimedAt,
        isMine: (holder.staffId ?? holder.signInId) === (staff.id ?? signInId),
      },
    ]),
  );
}

export const takeScript = ({ db, now }: Write, { signInId }: Claimant, attemptId: string): Promise<void> =>
  upsert(db, 'scriptClaims', [{ attemptId, signInId, claimedAt: now }]);

/** Claims a script, or returns the claim of whoever else has it. */
export async function claimScript(write: Write, claimant: Claimant, attemptId: string): Promise<Claim | undefined> {
  const claim = (await readClaims(write.db, write.now, claimant)).get(attemptId);
  if (claim && !claim.isMine) return claim;
  await takeScript(write, claimant, attemptId);
  return undefined;
}

/** Claims the oldest waiting script that nobody else has, and returns its id. */
export async function claimNextScript(write: Write, claimant: Claimant): Promise<string | undefined> {
  const claims = await readClaims(write.db, write.now, claimant);
  const oldest = await selectWaiting(write.db, claimant.staff)
    .limit(claims.size + 1)
    .execute();
  const next = oldest.find(({ id }) => claims.get(id)?.isMine !== false);
  if (next) await takeScript(write, claimant, next.id);
  return next?.id;
}

export async function putScriptBack({ db, now }: Write, claimant: Claimant, attemptId: string): Promise<void> {
  if (!(await readClaims(db, now, claimant)).get(attemptId)?.isMine) return;
  await db.deleteFrom('scriptClaims').where('attemptId', '=', attemptId).execute();
}
