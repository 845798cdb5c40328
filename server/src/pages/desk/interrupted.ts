import { stringify, type ParsedUrlQueryInput } from 'node:querystring';
import type { FastifyReply, FastifyRequest } from 'fastify';

export const SIGN_IN = '/desk/sign-in';
/** Takes a form that was sent with no sign-in, and asks for one. */
export const SIGN_IN_AGAIN = `${SIGN_IN}/again`;

/** Anyone may post there, so it takes less than the desk's own forms do. */
export const KEPT_BYTES = 2 ** 20;

const thenTo = (url: string, next: string | undefined): string =>
  next && next !== '/desk' ? `${url}?${new URLSearchParams({ next })}` : url;

/** Sends someone with no sign-in to make one. A 307 has the browser bring their form along, which is still unread. */
export function askToSignIn(request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const { method, url, headers, routeOptions, server } = request;
  if (method !== 'POST') return reply.redirect(thenTo(SIGN_IN, url), 303);
  // A button with an address of its own has no page there to return to.
  if (!server.rolesByPage.has(routeOptions.url ?? '')) {
    return reply.redirect(thenTo(SIGN_IN, URL.parse(headers.referer ?? '')?.pathname), 303);
  }
  const hasFiles = headers['content-type']?.startsWith('multipart/');
  const canBeKept = hasFiles || Number(headers['content-length']) <= KEPT_BYTES;
  return canBeKept ? reply.redirect(thenTo(SIGN_IN_AGAIN, url), 307) : reply.redirect(thenTo(SIGN_IN, url), 303);
}

/** The form's fields as a query string. Files are read past, and not kept. */
export async function readInterrupted(request: FastifyRequest): Promise<string> {
  if (!request.isMultipart()) return stringify({ ...(request.body as ParsedUrlQueryInput) });
  const fields = new URLSearchParams();
  for await (const part of request.parts({ limits: { fields: 100, fieldSize: KEPT_BYTES / 1_000 } })) {
    if (part.type === 'field') fields.append(part.fieldname, String(part.value));
    else part.file.resume();
  }
  return fields.toString();
}
