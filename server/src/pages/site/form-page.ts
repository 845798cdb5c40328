import type { FastifyReply } from 'fastify';
import type { ZodType } from 'zod';
import { PER_NETWORK } from '../../people/accounts/throttle';
import type { App } from '../../platform/http/routes';
import { field, formState, type Field, type FormState } from '../../platform/html/fields';
import { html, type Content } from '../../platform/html/html';
import { sendCard } from '../../platform/html/page';

export interface FormPage<Body> {
  url: string;
  title: string;
  lead: string;
  fields: Field[];
  button: string;
  footer?: Content;
  schema: ZodType<Body>;
  submit(body: Body): Promise<void>;
  done(body: Body): { title: string; content: Content };
}

/** Serves a public form and takes it back. Showing it spends nothing, since mail scanners open links. */
export function addFormPage<Body>(app: App, page: FormPage<Body>): void {
  const show = (reply: FastifyReply, form: FormState): FastifyReply =>
    sendCard(
      reply,
      page.title,
      html`<p class="lead">${page.lead}</p>
        <form method="post" action="${page.url}" novalidate>
          ${typeof form.values.token === 'string' && html`<input type="hidden" name="token" value="${form.values.token}" />`}
          ${page.fields.map((each) => field(each, form))}
          ${form.errors.token && html`<p class="error">This link is incomplete. Open it again from the e-mail.</p>`}
          <button>${page.button}</button>
        </form>
        ${page.footer}`,
    );

  app.get(page.url, { config: { caller: 'anyone' } }, (request, reply) => show(reply, formState(request.query)));

  app.post(page.url, { config: { caller: 'anyone', rateLimit: PER_NETWORK } }, async (request, reply) => {
    const parsed = page.schema.safeParse(request.body);
    if (!parsed.success) return show(reply.code(400), formState(request.body, parsed.error));
    await page.submit(parsed.data);
    const { title, content } = page.done(parsed.data);
    return sendCard(reply, title, content);
  });
}
