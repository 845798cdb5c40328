import type { CodeReply } from '@tracker/core/contract/student';

/** A child at a college computer, signed in with a code for one trial. All of it lives in this tab. */
export type Seat = Pick<CodeReply, 'childId' | 'trialId'>;

const SEAT = 'sit.seat';

export const currentSeat = (): Seat | null => JSON.parse(sessionStorage.getItem(SEAT) ?? 'null');

export const keepSeat = ({ childId, trialId }: Seat): void =>
  sessionStorage.setItem(SEAT, JSON.stringify({ childId, trialId }));
