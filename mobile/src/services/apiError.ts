import type { ErrorReply } from '@tracker/core/contract/common';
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
