import formbody from '@fastify/formbody';
import { registerBody } from '@tracker/core/contract/accounts';
import type { FastifyError } from 'fastify';
import { register } from '../../people/accounts/register';
import { FORM_SCRIPT } from '../../platform/html/form-script';
import { html } from '../../platform/html/html';
import { asRefusal } from '../../platform/http/errors';
import { protectPages } from '../../platform/http/page-headers';
import type { Routes } from '../../platform/http/routes';
import { addPublicForm, insistOnMail, PUBLIC_FRAME, refusalCard } from './form-page';
import { EMAIL, PASSWORD, passwordPages } from './password-pages';
import { STYLESHEET } from './stylesheet';
import { unsubscribePage } from './unsubscribe';

export const siteRoutes: Routes = async (app, services) => {
  const { store } = services;
  await protectPages(app);
  await app.register(formbody);
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const refusal = asRefusal(error, request);
    return PUBLIC_FRAME.send(reply.code(refusal.status), refusalCard(refusal));
  });

  app.get('/', { config: { caller: 'anyone' } }, (_request, reply) => reply.redirect('/app'));
  app.get('/site.css', { config: { caller: 'anyone' } }, (_request, reply) => reply.type('text/css').send(STYLESHEET));
  app.get('/site.js', { config: { caller: 'anyone' } }, (_request, reply) =>
    reply.type('text/javascript').send(FORM_SCRIPT),
  );

  app.register(async (scope) => unsubscribePage(scope.withTypeProvider(), services));
  await passwordPages(app, services);

  addPublicForm(app, {
    url: '/register',
    title: 'Create your account',
    lead: "Follow your child's Opportunity Class or selective-test practice.",
    fields: [{ name: 'displayName', label: 'Your name', autocomplete: 'name' }, EMAIL, PASSWORD],
    button: 'Create account',
    footer: html`<p>Already registered? <a href="/app">Sign in</a></p>`,
    schema: registerBody,
    submit: (body) => register(store, body).then(insistOnMail),
    done: ({ email }) => ({
      title: 'Check your e-mail',
      content: html`<p>We have sent a message to <strong>${email}</strong>. Open its link to finish.</p>`,
    }),
  });
};
