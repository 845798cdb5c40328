import { STALLED_AFTER } from './activity';
import { contactAt } from './contact';

/** In the order in which a tutor should get to them. A short idle spell may be thinking, so it comes after absence. */
export const ROLL_STATUSES = [
  'uncounted',
  'lost',
  'stalled',
  'not_started',
  'missed',
  'idle',
  'between',
  'working',
  'finished',
] as const;

export type RollStatus = (typeof ROLL_STATUSES)[number];

export interface OpenPaper {
  heardAt: number | null;
  lastWorkAt: number;
  idleFrom: number;
}

export interface Standing {
  open: OpenPaper | undefined;
  /** How many papers have been started, of how many. */
  begun: number;
  paperCount: number;
  hasNext: boolean;
  uncountedAnswers: number;
}

/** Where one child stands. With contact lost nothing is known of their work, so they are never called idle. */
export function rollStatusAt(
  { open, begun, paperCount, hasNext, uncountedAnswers }: Standing,
  now: number,
): RollStatus {
  if (uncountedAnswers > 0) return 'uncounted';
  if (open) {
    if (contactAt({ state: 'in_progress', heardAt: open.heardAt }, now) === 'lost') return 'lost';
    if (now - open.lastWorkAt >= STALLED_AFTER) return 'stalled';
    return now >= open.idleFrom ? 'idle' : 'working';
  }
  if (begun === 0) return 'not_started';
  if (hasNext) return 'between';
  return begun < paperCount ? 'missed' : 'finished';
}
