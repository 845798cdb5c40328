import { MINUTE } from '@tracker/core/rules/time';
import type { FastifyBaseLogger, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { ZodError } from 'zod';
import { outageOf } from '../db/outage';
import { invalid, Refusal, tooLarge } from './refusal';

const ISSUES_SHOWN = 5;
const RETRY_SECONDS = 2;

/** Every request fails in an outage, and one line says all that thousands would. */
const OUTAGE_LOGGED_EVERY = MINUTE;
const outageLoggedAt = new WeakMap<FastifyBaseLogger, number>();

export function refusalOfIssues({ issues }: ZodError, part: string): Refusal {
  const message = issues
    .slice(0, ISSUES_SHOWN)
    .map((issue) => `${issue.path.map(String).join('.') || part}: ${issue.message}`)
    .join('; ');
  const isTooLarge = issues.some((issue) => issue.code === 'custom' && issue.params?.tooLarge);
  return isTooLarge ? tooLarge(message) : invalid(message);
}

/** A database error's other fields can quote a row, and so a child's name; they stay out of the log. */
export function logFault(log: FastifyBaseLogger, error: unknown, during: string): void {
  const { code, message, stack } = error as NodeJS.ErrnoException;
  if (!outageOf(error)) return log.error({ code, stack }, `${during} failed`);
  if (performance.now() - (outageLoggedAt.get(log) ?? -Infinity) < OUTAGE_LOGGED_EVERY) return;
  outageLoggedAt.set(log, performance.now());
  log.error({ code }, `${during} failed: ${message}`);
}

const sizeText = (bytes: number): string => (bytes < 2 ** 20 ? `${bytes / 2 ** 10} KB` : `${bytes / 2 ** 20} MB`);

export function asRefusal(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return tooLarge(`A body may hold at most ${sizeText(request.routeOptions.bodyLimit)}`);
  if (error.statusCode && error.statusCode < 500) return invalid(error.message);

  // Its caller has gone, and the server stopped without waiting for it.
  if (!request.server.server.listening) return new Refusal(503, 'stopping', 'The server is stopping', RETRY_SECONDS);

  logFault(request.server.log, error, `${request.method} ${request.routeOptions.url}`);
  if (outageOf(error) === 'full') {
    return new Refusal(503, 'storage_full', "The server's disk is full, so nothing was saved", RETRY_SECONDS);
  }
  if (outageOf(error)) {
    return new Refusal(503, 'storage_unavailable', 'The database cannot be reached just now', RETRY_SECONDS);
  }
  return new Refusal(500, 'server_error', 'The server met an unexpected fault');
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, retryAfterSeconds } = asRefusal(error, request);
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  reply.code(status).send({ error: { code, message } });
}
