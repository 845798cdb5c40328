import {
  emailBody,
  mailReply,
  redeemBody,
  refreshBody,
  registerBody,
  revokeBody,
  setPasswordBody,
  signInBody,
  tokensReply,
} from '@tracker/core/contract/accounts';
import { empty } from '@tracker/core/contract/common';
import type { Routes } from '../../platform/http/routes';
import { refresh } from './refresh';
import { register } from './register';
import { requestMail } from './request-mail';
import { setPassword } from './set-password';
import { signIn } from './sign-in';
import { PER_NETWORK } from './throttle';
import { checkMailedToken, endSignIn, issueSession, revokeSignIn, spendMailedToken } from './tokens';

const MAIL_REQUESTS = [
  { url: '/auth/resend-confirmation', kind: 'confirm', summary: 'Mail the confirmation link again' },
  { url: '/auth/email-link', kind: 'sign_in', summary: 'Mail a one-time sign-in link' },
] as const;

export const accountRoutes: Routes = (app, { store, clock }) => {
  const config = { caller: 'anyone', rateLimit: PER_NETWORK } as const;

  app.post(
    '/auth/register',
    { config, schema: { summary: 'Register, and be mailed a link', body: registerBody, response: { 202: mailReply } } },
    async ({ body }, reply) => reply.code(202).send(await register(store, body)),
  );

  app.post(
    '/auth/confirm',
    {
      config,
      schema: { summary: 'Confirm an address and set its password', body: setPasswordBody, response: { 200: empty } },
    },
    async ({ body }) => {
      await setPassword(store, 'confirm', body);
      return {};
    },
  );

  for (const { url, kind, summary } of MAIL_REQUESTS) {
    app.post(
      url,
      { config, schema: { summary, body: emailBody, response: { 202: mailReply } } },
      async ({ body }, reply) =>
        reply.code(202).send(await store.write((write) => requestMail(write, body.email, kind))),
    );
  }

  const response = { 200: tokensReply };
  app.post(
    '/auth/sign-in',
    { config, schema: { summary: 'Sign in with a password', body: signInBody, response } },
    ({ body }) => signIn(store, body),
  );

  app.post(
    '/auth/email-link/check',
    {
      config,
      schema: {
        summary: 'Ask whether a mailed token still works, spending nothing',
        body: redeemBody,
        response: { 200: empty },
      },
    },
    async ({ body }) => {
      await checkMailedToken({ db: store.db, now: clock() }, 'sign_in', body.token);
      return {};
    },
  );

  app.post(
    '/auth/email-link/redeem',
    { config, schema: { summary: 'Sign in with a mailed token', body: redeemBody, response } },
    ({ body }) =>
      store.write(async (write) => issueSession(write, await spendMailedToken(write, 'sign_in', body.token))),
  );

  // No limit per network: the token cannot be guessed, and a cohort's phones refresh together.
  app.post(
    '/auth/refresh',
    {
      config: { caller: 'anyone' },
      schema: { summary: 'Exchange a refresh token for a new pair', body: refreshBody, response },
    },
    ({ body }) => refresh(store, body.refreshToken),
  );

  app.post(
    '/auth/sign-out',
    { config: { caller: 'parent' }, schema: { summary: 'End this sign-in', response: { 200: empty } } },
    async ({ parentId, signInId }) => {
      await store.write((write) => endSignIn(write, parentId, signInId));
      return {};
    },
  );

  app.post(
    '/auth/revoke',
    {
      config,
      schema: { summary: 'End a sign-in that the phone has already left', body: revokeBody, response: { 200: empty } },
    },
    async ({ body }) => {
      await store.write((write) => revokeSignIn(write, body.token));
      return {};
    },
  );
};
