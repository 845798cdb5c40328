import { SECOND } from './time';

/** A reading this far behind means that a clock was changed; anything less, that the reply was slow. */
const SLOW_REPLY = 2 * SECOND;

/** The server's time, however this device's clock is set. */
export class ServerClock {
  /** How far the server is ahead. A remembered value may be set here, and stands until the first reading. */
  offset = 0;
  isMeasured = false;

  now(): number {
    return Date.now() + this.offset;
  }

  /** Replies are late, never early, so the furthest-ahead reading is the best. Returns whether this one was taken. */
  note(serverNow: number): boolean {
    const ahead = serverNow - this.now();
    if (this.isMeasured && ahead <= 0 && ahead > -SLOW_REPLY) return false;
    this.isMeasured = true;
    this.offset += ahead;
    return true;
  }
}
