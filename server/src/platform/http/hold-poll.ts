import { SECOND } from '@tracker/core/rules/time';
import type { FastifyReply } from 'fastify';
import type { Changes, Topic } from '../db/changes';
import { inNextTurn } from '../next-turn';
import type { App } from './routes';

export interface Poll<State> {
  seconds: number;
  read(): Promise<State>;
  topics(state: State): Topic[];
  /** `first` is the state as the poll found it on arrival. */
  hasNews(state: State, first: State): boolean;
}

declare module 'fastify' {
  interface FastifyReply {
    /** The state as soon as it has news, or as it stands when time runs out. Access is checked again after any change. */
    hold<State>(poll: Poll<State>): Promise<State>;
  }
}

const QUIET_REPLIES_PER_TURN = 8;
/** Of a long backlog, this share goes in each turn, so that none outlasts its caller's patience. */
const BACKLOG_SHARE = 1 / 16;

// Polls that run out together would fill one long turn of the event loop, and a click needs several turns to get
// through. They have no news, so they are answered a few to a turn.
const expired: (() => void)[] = [];

function releaseExpired(): void {
  for (const end of expired.splice(0, Math.max(QUIET_REPLIES_PER_TURN, expired.length * BACKLOG_SHARE))) end();
  if (expired.length > 0) inNextTurn(releaseExpired);
}

function expire(end: () => void): void {
  if (expired.push(end) === 1) inNextTurn(releaseExpired);
}

/** Gives every later route `reply.hold`. */
export function holdPolls(app: App, changes: Changes): void {
  const held = new Set<() => void>();
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
    for (const end of held) end();
  });

  app.decorateReply('hold', async function <State>(this: FastifyReply, poll: Poll<State>): Promise<State> {
    let isOver = isClosing || poll.seconds === 0;
    let hasChanged = false;
    let wake = (): void => {};
    const end = (): void => {
      isOver = true;
      wake();
    };
    const noteChange = (): void => {
      hasChanged = true;
      wake();
    };
    const timer = setTimeout(expire, poll.seconds * SECOND, end);
    held.add(end);
    this.raw.once('close', end);
    try {
      let since = changes.tick;
      const first = await poll.read();
      let state = first;
      while (!isOver && !poll.hasNews(state, first)) {
        const woken = new Promise<void>((resolve) => (wake = resolve));
        await woken.finally(changes.watch(poll.topics(state), noteChange, since));
        if (!hasChanged) break;
        hasChanged = false;
        since = changes.tick;
        const [checked, read] = [this.request.checkCaller(), poll.read()];
        // They run side by side, but a caller who is no longer known must be told that, whatever the read found.
        await Promise.allSettled([checked, read]);
        await checked;
        state = await read;
      }
      return state;
    } finally {
      clearTimeout(timer);
      held.delete(end);
    }
  });
}
