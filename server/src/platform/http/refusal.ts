import { SECOND } from '@tracker/core/rules/time';

/** A request that cannot be granted. Thrown inside a write, it undoes the write. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly reason: string,
    readonly retryAfterSeconds?: number,
    /** The field of the request or form that is at fault. */
    readonly field?: string,
  ) {
    super(field ? `${field}: ${reason}` : reason);
  }

  about(field: string): Refusal {
    return new Refusal(this.status, this.code, this.reason, this.retryAfterSeconds, field);
  }
}

export const invalid = (message: string): Refusal => new Refusal(400, 'invalid_request', message);
export const unauthorised = (message: string): Refusal => new Refusal(401, 'unauthorised', message);
export const notFound = (what: string): Refusal => new Refusal(404, 'not_found', `There is no ${what}`);
export const conflict = (code: string, message: string): Refusal => new Refusal(409, code, message);
export const tooLarge = (message: string): Refusal => new Refusal(413, 'too_large', message);

export function tooSoon(what: string, waitMs: number): Refusal {
  const seconds = Math.max(1, Math.ceil(waitMs / SECOND));
  const wait = seconds > 120 ? `${Math.ceil(seconds / 60)} minutes` : `${seconds} s`;
  return new Refusal(429, 'too_soon', `${what}. Try again in ${wait}.`, seconds);
}
