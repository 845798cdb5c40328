import formbody from '@fastify/formbody';
import { emailBody, registerBody, setPasswordBody } from '@tracker/core/contract/accounts';
import type { FastifyError } from 'fastify';
import { register } from '../../people/accounts/register';
import { requestMail } from '../../people/accounts/request-mail';
import { setPassword } from '../../people/accounts/set-password';
import type { Field } from '../../platform/html/fields';
import { html } from '../../platform/html/html';
import { asRefusal } from '../../platform/http/errors';
import { protectPages } from '../../platform/http/page-headers';
import type { Routes } from '../../platform/http/routes';
import { addPublicForm, PUBLIC_FRAME, refusalCard } from './form-page';
import { STYLESHEET } from './stylesheet';
import { unsubscribePage } from './unsubscribe';

const EMAIL: Field = { name: 'email', label: 'E-mail', type: 'email', autocomplete: 'email' };
const PASSWORD: Field = {
  name: 'password',
  label: 'Password',
  type: 'password',
  autocomplete: 'new-password',
  hint: 'At least 10 characters.',
};

const SIGN_IN = html`<p class="lead">Go back to the app on your phone and sign in, or use it here in the browser.</p>
  <a class="button" href="/app">Sign in</a>`;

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

  app.register(async (scope) => unsubscribePage(scope.withTypeProvider(), services));

  addPublicForm(app, {
    url: '/register',
    title: 'Create your account',
    lead: "Follow your child's Opportunity Class or selective-test practice.",
    fields: [{ name: 'displayName', label: 'Your name', autocomplete: 'name' }, EMAIL, PASSWORD],
    button: 'Create account',
    footer: html`<p>Already registered? <a href="/app">Sign in</a></p>`,
    schema: registerBody,
    submit: (body) => register(store, body),
    done: ({ email }) => ({
      title: 'Check your e-mail',
      content: html`<p>We have sent a message to <strong>${email}</strong>. Open its link to finish.</p>`,
    }),
  });

  addPublicForm(app, {
    url: '/confirm',
    title: 'Confirm your e-mail',
    lead: 'Enter your password once more. This is the one you will sign in with.',
    fields: [PASSWORD],
    button: 'Confirm',
    schema: setPasswordBody,
    submit: (body) => setPassword(store, 'confirm', body),
    done: () => ({ title: 'Your e-mail is confirmed', content: SIGN_IN }),
  });

  addPublicForm(app, {
    url: '/forgot-password',
    title: 'Reset your password',
    lead: 'We will e-mail you a link to choose a new one.',
    fields: [EMAIL],
    button: 'Send the link',
    footer: html`<p>Remembered it? <a href="/app">Sign in</a></p>`,
    schema: emailBody,
    submit: ({ email }) => store.write((write) => requestMail(write, email, 'reset')),
    done: ({ email }) => ({
      title: 'Check your e-mail',
      content: html`<p>If <strong>${email}</strong> has an account, a link is on its way.</p>`,
    }),
  });

  addPublicForm(app, {
    url: '/reset-password',
    title: 'Choose a new password',
    lead: 'This signs you out on every phone.',
    fields: [PASSWORD],
    button: 'Save password',
    schema: setPasswordBody,
    submit: (body) => setPassword(store, 'reset', body),
    done: () => ({ title: 'Your password is changed', content: SIGN_IN }),
  });
};
