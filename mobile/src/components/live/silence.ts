import type { Sitting } from '@tracker/core/contract/live';
import type { Tone } from '@tracker/core/design/tokens';
import { STALLED_AFTER } from '@tracker/core/rules/activity';
import { noWordText } from '@tracker/core/rules/contact';
import { secondOnClock } from '@tracker/core/rules/paper-clock';
import { MINUTE, SECOND } from '@tracker/core/rules/time';

import type { IconName } from '@/constants/icons';
import type { Connection } from '@/hooks/live';
import { timeOfDay } from '@/services/timeOfDay';

/** What Live and Today's banner both know of a paper. */
export type Figures = Omit<Sitting, 'attemptId' | 'paperId' | 'assignmentId'>;

interface Look {
  tone: Tone;
  icon: IconName;
}

/** Whose silence it is shows in both colour and icon, the same wherever it is told. */
export const silenceLooks = {
  phone: { tone: 'info', icon: 'offline' },
  device: { tone: 'neutral', icon: 'deviceOff' },
  idle: { tone: 'warning', icon: 'hourglass' },
  stalled: { tone: 'warning', icon: 'pause' },
} as const satisfies Record<string, Look>;

export const connectionWords: Record<Exclude<Connection, 'live'>, { title: string; message: string }> = {
  offline: { title: 'Needs a connection', message: 'This phone is offline. The test isn’t affected.' },
  reconnecting: { title: 'Reconnecting…', message: 'This phone can’t reach the server just now.' },
};

export const isLost = ({ contact }: Figures): boolean => contact === 'lost';

export function lostText({ heardAt, serverNow }: Figures, name: string): string {
  return noWordText(name, timeOfDay(Date.parse(heardAt ?? serverNow), Date.parse(serverNow)));
}

/** The time on the paper's clock, up to now, of which nothing is known because the child's device is out of reach. */
export function unheardSeconds({ contact, heardAt, clockZeroAt, elapsedSeconds }: Figures): number {
  if (contact !== 'lost' || heardAt === null) return 0;
  return Math.max(0, elapsedSeconds - secondOnClock(Date.parse(clockZeroAt), Date.parse(heardAt)));
}

/** The server gives unheard time to idling and to the current question. This takes it back from both. */
export function withoutUnheardTime<Whole extends Figures>(live: Whole): Whole {
  const unheard = unheardSeconds(live);
  if (unheard === 0) return live;
  const heard = live.elapsedSeconds - unheard;
  const stretches = live.stretches
    .filter(({ from }) => from < heard)
    .map((stretch) => ({ ...stretch, to: Math.min(stretch.to, heard) }));
  const idleSeconds = stretches.reduce((sum, { kind, from, to }) => sum + (kind === 'idle' ? to - from : 0), 0);
  const questions = live.questions.map((question) =>
    question.status === 'current' ? { ...question, seconds: Math.max(0, question.seconds - unheard) } : question,
  );
  return { ...live, stretches, idleSeconds, activeSeconds: heard - idleSeconds, questions };
}

/** How long the present idle stretch has run; null while the child is working. */
export function idleSecondsNow({ idleFrom, serverNow, clockZeroAt, elapsedSeconds }: Figures): number | null {
  if (Date.parse(serverNow) < Date.parse(idleFrom)) return null;
  return elapsedSeconds - secondOnClock(Date.parse(clockZeroAt), Date.parse(idleFrom));
}

export function secondsSinceWork({ serverNow, lastWorkAt }: Figures): number {
  return secondOnClock(Date.parse(lastWorkAt), Date.parse(serverNow));
}

/** What the screens call the child's own silence, if there is one. */
export function quietOf(live: Figures): 'idle' | 'stalled' | null {
  if (isLost(live) || idleSecondsNow(live) === null) return null;
  return stalledMinutes(live) === null ? 'idle' : 'stalled';
}

/** Whole minutes since the last sign of work once that is a stall; otherwise null. */
export function stalledMinutes(live: Figures): number | null {
  const silence = secondsSinceWork(live) * SECOND;
  return silence >= STALLED_AFTER && !isLost(live) ? Math.floor(silence / MINUTE) : null;
}
