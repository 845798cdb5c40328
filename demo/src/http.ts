import { request, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';

export interface Client {
  get<Reply>(path: string): Promise<Reply>;
  put<Reply>(path: string, body: object): Promise<Reply>;
  post<Reply>(path: string, body?: object): Promise<Reply>;
}

/** Loading makes thousands of calls from the server's own thread, and `fetch` would slow it by about a fifth. */
export function createClient(origin: string, token?: string): Client {
  async function send<Reply>(method: string, path: string, body?: object): Promise<Reply> {
    const isBytes = body instanceof Uint8Array;
    const headers = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && { 'content-type': isBytes ? 'application/octet-stream' : 'application/json' }),
    };
    const reply = await new Promise<IncomingMessage>((resolve, reject) => {
      request(origin + path, { method, headers }, resolve)
        .on('error', reject)
        .end(isBytes ? body : JSON.stringify(body));
    });
    const { statusCode = 0 } = reply;
    const said = await text(reply);
    if (statusCode >= 300) throw new Error(`${method} ${path} answered ${statusCode}: ${said}`);
    return JSON.parse(said);
  }
  return {
    get: (path) => send('GET', path),
    put: (path, body) => send('PUT', path, body),
    post: (path, body = {}) => send('POST', path, body),
  };
}
