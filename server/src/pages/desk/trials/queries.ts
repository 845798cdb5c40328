import { hasClosed } from '@tracker/core/rules/opening-hours';
import { listTrialClassIds, paperIdsOf, type Trial } from '../../../catalogue/trials/queries';
import { findById, missing } from '../../../platform/db/find';
import type { Db, Row } from '../../../platform/db/tables';
import type { Html } from '../../../platform/html/html';
import { badge } from '../parts/pieces';
import { inOrder } from '../parts/words';
import { maySeeClass, type DeskAsked } from '../staff-access';

export const TRIALS = '/desk/trials';
export const SET_TRIAL = '/desk/set-trial';
export const rollUrl = (trialId: string): string => `${TRIALS}/${trialId}`;
export const seatUrl = (trialId: string, childId: string): string => `${rollUrl(trialId)}/children/${childId}`;

export interface AskedTrial {
  trial: Trial;
  /** Those that this member of staff may see. */
  classes: Pick<Row<'classes'>, 'id' | 'name'>[];
  papers: Row<'papers'>[];
}

/** A trial with none of a tutor's classes answers as a missing one does. */
export async function readAskedTrial(db: Db, { params: { id = '' }, staff }: DeskAsked): Promise<AskedTrial> {
  const trial = await findById(db, 'trials', id);
  const classIds = (await listTrialClassIds(db, id)).filter((classId) => maySeeClass(staff, classId));
  if (classIds.length === 0) throw missing('trials', id);
  const [classes, papers] = await Promise.all([
    db.selectFrom('classes').select(['id', 'name']).where('id', 'in', classIds).execute(),
    Promise.all(paperIdsOf(trial).map((paperId) => findById(db, 'papers', paperId))),
  ]);
  return { trial, papers, classes: classes.sort((a, b) => inOrder(a.name, b.name)) };
}

export function stageBadge(trial: Trial, now: number): Html {
  if (trial.releasedAt !== null) return badge('Released', 'success');
  if (trial.closedAt !== null) return badge('Releasing', 'info');
  if (now < trial.opensAt) return badge('To come', 'neutral');
  return hasClosed(trial, now) ? badge('Not yet released', 'info') : badge('Open', 'warning');
}
