/** `send` returns the reply whatever its status; `get`, `put` and `post` insist on success and return the body. */
export function client(url, token?) {
  const send = async (method, path, body?, headers = {}) => {
    const isRaw = typeof body === 'string' || body instanceof Uint8Array;
    const reply = await fetch(url + path, {
      method,
      redirect: 'manual',
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isRaw ? body : JSON.stringify(body),
    });
    const text = await reply.text();
    const isJson = text && reply.headers.get('content-type')?.includes('json');
    return { status: reply.status, headers: reply.headers, text, body: isJson ? JSON.parse(text) : undefined };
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
