import { SECOND } from '@tracker/core/rules/time';

/** A reading this far behind means that a clock was changed; anything less, that the reply was slow. */
const SLOW_REPLY = 2 * SECOND;

/** The server's time, however this computer's clock is set. */
export class ServerClock {
  private offset = -Infinity;

  now(): number {
    return Date.now() + this.offset;
  }

  note(serverNow: string): void {
    const ahead = Date.parse(serverNow) - this.now();
    if (ahead > 0 || ahead < -SLOW_REPLY) this.offset = Date.parse(serverNow) - Date.now();
  }
}
