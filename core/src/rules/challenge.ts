import type { ChallengeStatus } from '../contract/challenges';
import { hasClosed } from './opening-hours';

export interface ChallengeFacts {
  isSubmitted: boolean;
  /** Saturday 00:00 in Sydney. */
  dueFrom: number;
  closesAt: number;
}

/** The phone runs this too, so a cached challenge changes on time with no network. */
export function challengeStatusAt({ isSubmitted, dueFrom, closesAt }: ChallengeFacts, now: number): ChallengeStatus {
  if (isSubmitted) return 'done';
  if (hasClosed({ opensAt: null, closesAt }, now)) return 'missed';
  return now >= dueFrom ? 'due' : 'open';
}
