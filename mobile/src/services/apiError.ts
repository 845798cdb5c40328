import type { ErrorReply } from '@tracker/core/contract/common';
import { backOff } from '@tracker/core/rules/back-off';
import { SECOND } from '@tracker/core/rules/time';
import { isAxiosError } from 'axios';

/** Every failed call. `message` is fit to show to a parent. */
export class ApiError extends Error {
  constructor(
    /** The server's code, or `timeout`, `network` or `unexpected`. */
    readonly code: string,
    message: string,
    /** Null when no reply came. */
    readonly status: number | null = null,
    readonly retryAfterSeconds: number | null = null,
  ) {
    super(message);
  }
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const unexpected = 'Something went wrong on our side. Please try again.';
  if (!isAxiosError<Partial<ErrorReply> | null>(error)) return new ApiError('unexpected', unexpected);
  if (error.response) {
    const { status, data, headers } = error.response;
    const stated = status < 500 ? data?.error : undefined;
    const retryAfter = Number(headers['retry-after']) || null;
    return new ApiError(stated?.code ?? 'unexpected', stated?.message ?? unexpected, status, retryAfter);
  }
  return error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT'
    ? new ApiError('timeout', 'The server took too long to answer. Please try again.')
    : new ApiError('network', 'Couldn’t reach the server. Check your connection and try again.');
}

/** The server no longer lets this parent see it, so a cached copy must not show either. */
export const isWithdrawn = (error: ApiError | null): boolean => error?.status === 404 || error?.status === 409;

/** The same call may well succeed later: no reply came, or the server was in trouble or busy. */
export const isPassing = ({ code, status }: ApiError): boolean =>
  code === 'network' || code === 'timeout' || status === 429 || (status ?? 0) >= 500;

/** How long to wait after this many failures in a row, or longer if the server asked. */
export const retryDelay = (failures: number, { retryAfterSeconds }: ApiError): number =>
  Math.max(backOff(failures), (retryAfterSeconds ?? 0) * SECOND);
