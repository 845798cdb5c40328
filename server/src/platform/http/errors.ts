import type { FastifyBaseLogger, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { ZodError } from 'zod';
import { invalid, Refusal, tooLarge } from './refusal';

const ISSUES_SHOWN = 5;
const RETRY_SECONDS = 2;

/** Codes by which SQLite, PostgreSQL and the network say "not now". */
const OUT_OF_SPACE = /^(SQLITE_FULL|53100)$/;
const UNAVAILABLE = /^(SQLITE_(BUSY|IOERR|CANTOPEN)|ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|08|53|57P)/;
/** `pg` gives no code for these. */
const CONNECTION_LOST = /^Connection terminated|not queryable$|^timeout exceeded when trying to connect/;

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
  const { code, stack } = error as NodeJS.ErrnoException;
  log.error({ code, stack }, `${during} failed`);
}

const sizeText = (bytes: number): string => (bytes < 2 ** 20 ? `${bytes / 2 ** 10} KB` : `${bytes / 2 ** 20} MB`);

export function asRefusal(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return tooLarge(`A body may hold at most ${sizeText(request.routeOptions.bodyLimit)}`);
  if (error.statusCode && error.statusCode < 500) return invalid(error.message);

  logFault(request.log, error, `${request.method} ${request.routeOptions.url}`);
  if (OUT_OF_SPACE.test(error.code)) {
    return new Refusal(503, 'storage_full', "The server's disk is full, so nothing was saved", RETRY_SECONDS);
  }
  if (UNAVAILABLE.test(error.code) || CONNECTION_LOST.test(error.message)) {
    return new Refusal(503, 'storage_unavailable', 'The database cannot be reached just now', RETRY_SECONDS);
  }
  return new Refusal(500, 'server_error', 'The server met an unexpected fault');
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, retryAfterSeconds } = asRefusal(error, request);
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  reply.code(status).send({ error: { code, message } });
}
