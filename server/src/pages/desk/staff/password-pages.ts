import { checkStaffLink, requestStaffMail, setStaffPassword } from '../../../people/staff/staff-accounts';
import { html } from '../../../platform/html/html';
import type { Routes } from '../../../platform/http/routes';
import type { Entrance } from '../../site/form-page';
import { addPasswordReset } from '../../site/password-pages';
import { SIGN_IN } from '../interrupted';

export const STAFF_RESET: Entrance = { signInUrl: SIGN_IN, askUrl: '/desk/forgot-password' };

/** An invitation and a reset both lead to the one page that sets a password. */
export const staffPasswordPages: Routes = (app, { store, clock }) =>
  addPasswordReset(app, STAFF_RESET, {
    requestMail: (email) => store.write((write) => requestStaffMail(write, email)),
    account: 'a course desk account',
    url: '/desk/password',
    title: 'Choose your password',
    lead: "It is for the course desk alone: a parent's account keeps its own. Any sign-in that you have at the desk ends.",
    checkToken: (token) => checkStaffLink({ db: store.db, now: clock() }, token),
    submit: (body) => setStaffPassword(store, body),
    done: () => ({
      title: 'Your password is saved',
      content: html`<p class="lead">Sign in with it and your e-mail address.</p>
        <a class="button" href="${SIGN_IN}">Sign in</a>`,
    }),
  });
