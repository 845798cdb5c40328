import type { AttemptState } from '../contract/common';
import type { Contact } from '../contract/live';
import { isFinished } from './activity';
import { SECOND } from './time';

/** An open student page calls at least every 25 s, when its held pulse runs out. */
export const LOST_AFTER = 40 * SECOND;

/** `heardAt` is our student page's last call, and null for a paper sat on another platform. */
export function contactAt({ state, heardAt }: { state: AttemptState; heardAt: number | null }, now: number): Contact {
  if (heardAt === null || isFinished(state)) return 'unknown';
  return now - heardAt >= LOST_AFTER ? 'lost' : 'connected';
}

export const noWordText = (name: string, time: string): string => `No word from ${name}’s device since ${time}`;
