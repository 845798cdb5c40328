import type { FastifyReply } from 'fastify';
import { html, type Content } from './html';

export function sendPage(reply: FastifyReply, title: string, body: Content, head?: Content): FastifyReply {
  const page = html`<!doctype html>
    <html lang="en-AU">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} – Test Tracker</title>
        <link rel="icon" href="/app/favicon.ico" />
        <link rel="stylesheet" href="/site.css" />
        ${head}
        <script src="/site.js" defer></script>
      </head>
      <body>
        ${body}
      </body>
    </html>`;
  return reply.type('text/html; charset=utf-8').send(page.markup);
}

/** One card in the middle of the page. */
export const sendCard = (reply: FastifyReply, title: string, content: Content): FastifyReply =>
  sendPage(
    reply,
    title,
    html`<main class="narrow">
      <p class="brand">Test Tracker</p>
      <div class="card">
        <h1>${title}</h1>
        ${content}
      </div>
    </main>`,
  );
