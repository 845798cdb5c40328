import type { ChallengeStatus } from '../contract/challenges';
import { isMissed, statusAt, type TaskFacts } from './homework';

export interface ChallengeFacts extends TaskFacts {
  /** Saturday 00:00 in Sydney. */
  dueFrom: number;
}

/** A challenge is a task, so homework's rules say when it is done or missed. The phone runs this too. */
export function challengeStatusAt(challenge: ChallengeFacts, now: number): ChallengeStatus {
  if (statusAt(challenge, now) === 'done') return 'done';
  if (isMissed(challenge, now)) return 'missed';
  return now >= challenge.dueFrom ? 'due' : 'open';
}
