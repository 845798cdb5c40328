import { Busy, Refused } from './api';

const CODE_SHAPE = 'A code has 8 letters and numbers, with no 0 or 1. Check it and try again.';

/** Why a code did not sign the child in. */
export function codeRefusal(error: unknown): string {
  if (error instanceof Refused && error.code === 'invalid_request') return CODE_SHAPE;
  if (error instanceof Refused || error instanceof Busy) return error.message;
  return 'There is no connection. Try again, or tell your tutor.';
}
