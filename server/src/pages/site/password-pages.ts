import { emailBody, setPasswordBody, type MailReply, type SetPasswordBody } from '@tracker/core/contract/accounts';
import { z } from 'zod';
import { isRightPassword } from '../../people/accounts/passwords';
import { requestMail } from '../../people/accounts/request-mail';
import { setPassword } from '../../people/accounts/set-password';
import { checkMailedToken } from '../../people/accounts/tokens';
import type { Field } from '../../platform/html/fields';
import { html } from '../../platform/html/html';
import { invalid } from '../../platform/http/refusal';
import type { App, Routes } from '../../platform/http/routes';
import { addPublicForm, insistOnMail, PARENTS, type Entrance, type PublicForm } from './form-page';

export const EMAIL: Field = { name: 'email', label: 'E-mail', type: 'email', autocomplete: 'email' };
export const PASSWORD: Field = {
  name: 'password',
  label: 'Password',
  type: 'password',
  autocomplete: 'new-password',
  hint: 'At least 10 characters.',
};
const REPEATED: Field = { name: 'repeated', label: 'Type it again', type: 'password', autocomplete: 'new-password' };

const DIFFERENT = { path: ['repeated'], error: 'The two differ. Type the same password in both boxes.' };
const typedBody = setPasswordBody.extend({ repeated: z.string().optional() });
const typedTwice = typedBody.refine(({ password, repeated }) => repeated === password, DIFFERENT);
const typedOnceOrTwice = typedBody.refine(({ password, repeated }) => !repeated || repeated === password, DIFFERENT);

const NOT_AS_REGISTERED =
  'That is not the password that this address was registered with. Type the one that you want in both boxes.';

const SIGN_IN = html`<p class="lead">Go back to the app on your phone and sign in, or use it here in the browser.</p>
  <a class="button" href="/app">Sign in</a>`;

interface PasswordReset extends Omit<PublicForm<SetPasswordBody>, 'fields' | 'button' | 'schema'> {
  requestMail(email: string): Promise<MailReply>;
  /** As in "If this address has an account". */
  account: string;
}

/** The page that asks for a link, and the page that the link opens. */
export function addPasswordReset(app: App, entrance: Entrance, reset: PasswordReset): void {
  addPublicForm(app, {
    url: entrance.askUrl,
    title: 'Reset your password',
    lead: 'We will e-mail you a link to choose a new one.',
    fields: [EMAIL],
    button: 'Send the link',
    footer: html`<p>Remembered it? <a href="${entrance.signInUrl}">Sign in</a></p>`,
    schema: emailBody,
    submit: ({ email }) => reset.requestMail(email).then(insistOnMail),
    done: ({ email }) => ({
      title: 'Check your e-mail',
      content: html`<p>If <strong>${email}</strong> has ${reset.account}, a link is on its way.</p>`,
    }),
  });
  addPublicForm(app, { ...reset, fields: [PASSWORD, REPEATED], button: 'Save password', schema: typedTwice }, entrance);
}

/** The pages that a mailed link opens. A password is stored only once it has been typed twice alike. */
export const passwordPages: Routes = (app, { store, clock }) => {
  const ownerOf = (purpose: 'confirm' | 'reset', token: string): Promise<string> =>
    checkMailedToken({ db: store.db, now: clock() }, purpose, token);

  async function isAsRegistered(token: string, password: string): Promise<boolean> {
    const parentId = await ownerOf('confirm', token);
    const parent = await store.db
      .selectFrom('parents')
      .select('passwordHash')
      .where('id', '=', parentId)
      .executeTakeFirst();
    return isRightPassword(parent?.passwordHash, password);
  }

  addPublicForm(app, {
    url: '/confirm',
    title: 'Confirm your e-mail',
    lead: 'Enter your password once more. This is the one you will sign in with.',
    // Registering was the first typing, unless it was mistyped there or a stranger did it.
    fields: ({ errors }) => (errors.password || errors.repeated ? [PASSWORD, REPEATED] : [PASSWORD]),
    button: 'Confirm',
    checkToken: (token) => ownerOf('confirm', token),
    schema: typedOnceOrTwice,
    async submit({ token, password, repeated }) {
      if (!repeated && !(await isAsRegistered(token, password))) throw invalid(NOT_AS_REGISTERED).about('password');
      await setPassword(store, 'confirm', { token, password });
    },
    done: () => ({ title: 'Your e-mail is confirmed', content: SIGN_IN }),
  });

  addPasswordReset(app, PARENTS, {
    requestMail: (email) => store.write((write) => requestMail(write, email, 'reset')),
    account: 'an account',
    url: '/reset-password',
    title: 'Choose a new password',
    lead: 'This signs you out on every phone.',
    checkToken: (token) => ownerOf('reset', token),
    submit: (body) => setPassword(store, 'reset', body),
    done: () => ({ title: 'Your password is changed', content: SIGN_IN }),
  });
};
