export interface Client {
  get<Reply>(path: string): Promise<Reply>;
  put(path: string, body: object): Promise<unknown>;
  post<Reply>(path: string, body?: object): Promise<Reply>;
}

export function createClient(origin: string, token?: string): Client {
  async function send<Reply>(method: string, path: string, body?: object): Promise<Reply> {
    const isBytes = body instanceof Uint8Array;
    const reply = await fetch(origin + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': isBytes ? 'application/octet-stream' : 'application/json' }),
      },
      body: isBytes ? new Uint8Array(body) : JSON.stringify(body),
    });
    if (!reply.ok) throw new Error(`${method} ${path} answered ${reply.status}: ${await reply.text()}`);
    return reply.json();
  }
  return {
    get: (path) => send('GET', path),
    put: (path, body) => send('PUT', path, body),
    post: (path, body = {}) => send('POST', path, body),
  };
}
