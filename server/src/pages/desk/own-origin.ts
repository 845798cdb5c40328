import type { FastifyRequest } from 'fastify';
import { Refusal } from '../../platform/http/refusal';

/** SameSite alone would let in a form on the college's other subdomains, or on another port of this machine. */
export function assertOwnOrigin({ method, headers, host }: FastifyRequest, publicUrl: string): void {
  if (method === 'GET' || method === 'HEAD') return;
  const { origin, 'sec-fetch-site': site = 'same-origin' } = headers;
  const isOwn = origin === undefined || origin === publicUrl || URL.parse(origin)?.host === host;
  if (!isOwn || site !== 'same-origin') {
    throw new Refusal(403, 'other_origin', 'This form was sent from another website, so nothing was done.');
  }
}
