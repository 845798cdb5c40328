import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

export const WITH_WORKERS = { serviceWorkers: 'allow' };

export const untilInstalled = (page) => page.waitForFunction(() => navigator.serviceWorker.controller !== null);

/** Airplane mode, and a new tab with nothing in memory or in the browser's ordinary cache. */
export async function coldStartOffline(page, url) {
  const context = page.context();
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  await context.setOffline(true);
  const fresh = await context.newPage();
  await page.close();
  await fresh.goto(url);
  return fresh;
}

/** A proxy before the college. Set `answer(request, response)` to reply in its place, or `rewrite` to alter its text. */
export async function openGateway(college) {
  const gateway = { url: '', answer: undefined, rewrite: (text) => text };
  const server = createServer((asked, response) => {
    if (gateway.answer?.(asked, response)) return;
    const options = { method: asked.method, headers: { ...asked.headers, 'accept-encoding': 'identity' } };
    const onward = request(college.url + asked.url, options, async (reply) => {
      const body = await buffer(reply).catch(() => Buffer.alloc(0));
      response.writeHead(reply.statusCode, JSON.parse(gateway.rewrite(JSON.stringify(reply.headers))));
      response.end(/html/.test(reply.headers['content-type']) ? gateway.rewrite(body.toString()) : body);
    });
    asked.pipe(onward).on('error', () => response.destroy());
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  gateway.url = `http://127.0.0.1:${server.address().port}`;
  return gateway;
}
