import { subscribe } from 'node:diagnostics_channel';

const MOST_TURNS_FOR_CONNECTIONS = 100;

let hasConnected = false;
subscribe('net.server.socket', () => (hasConnected = true));

const waiting: (() => void)[] = [];

function runWaiting(turnsLeft: number): void {
  if (hasConnected && turnsLeft > 0) setImmediate(runWaiting, turnsLeft - 1);
  else for (const work of waiting.splice(0)) work();
  hasConnected = false;
}

/**
 * Like `setImmediate`, but waiting connections go first. Node accepts only one in each turn of the event loop, so a busy
 * server would otherwise take many seconds to let a room in.
 */
export function inNextTurn(work: () => void): void {
  if (waiting.push(work) === 1) setImmediate(runWaiting, MOST_TURNS_FOR_CONNECTIONS);
}
