import { request } from 'node:http';
import { gunzipSync } from 'node:zlib';

/** Not `fetch`, which costs as much as the server's own work on a small call. */
const call = (address, options, body) =>
  new Promise((resolve, reject) => request(address, options, resolve).on('error', reject).end(body));

async function textOf(reply) {
  const bytes = Buffer.concat(await reply.toArray());
  return String(reply.headers['content-encoding'] === 'gzip' && bytes.length > 0 ? gunzipSync(bytes) : bytes);
}

/** `send` returns the reply whatever its status; `get`, `put` and `post` insist on success and return the body. */
export function client(url, token?) {
  const send = async (method, path, body?, otherHeaders = {}) => {
    const sent = typeof body === 'string' || body instanceof Uint8Array ? body : JSON.stringify(body);
    const headers = {
      'accept-encoding': 'gzip',
      ...(token && { authorization: `Bearer ${token}` }),
      ...(sent !== undefined && { 'content-type': 'application/json', 'content-length': Buffer.byteLength(sent) }),
      ...otherHeaders,
    };
    const reply = await call(url + path, { method, headers }, sent);
    const text = await textOf(reply);
    const isJson = text && reply.headers['content-type']?.includes('json');
    return {
      status: reply.statusCode,
      headers: new Headers(reply.headers),
      text,
      body: isJson ? JSON.parse(text) : undefined,
    };
  };
  const insist =
    (method, fallback?) =>
    async (path, body = fallback, headers?) => {
      const reply = await send(method, path, body, headers);
      if (reply.status >= 300)
        throw new Error(`${method} ${path} answered ${reply.status} ${reply.text.slice(0, 300)}`);
      return reply.body;
    };
  return { token, send, get: insist('GET'), put: insist('PUT', {}), post: insist('POST', {}) };
}
