import type { MailKind } from '../../platform/db/tables';

export interface Message {
  subject: string;
  text: string;
  headers?: Record<string, string>;
}

export const IGNORE = 'If you did not ask for this, you can ignore it.';

// Nothing that a registrant typed goes into mail: anyone can register anyone's address.
export const MESSAGES: Record<MailKind, (publicUrl: string, token: string) => Message> = {
  confirm: (publicUrl, token) => ({
    subject: 'Confirm your e-mail for Test Tracker',
    text: `Open this link within 24 hours to finish creating your account:\n\n${publicUrl}/confirm?token=${token}\n\n${IGNORE}\n`,
  }),
  sign_in: (publicUrl, token) => ({
    subject: 'Your Test Tracker sign-in link',
    text: `This link signs you in once, within 15 minutes:\n\n${publicUrl}/app/email-link?token=${token}\n\n${IGNORE}\n`,
  }),
  reset: (publicUrl, token) => ({
    subject: 'Reset your Test Tracker password',
    text: `Open this link within an hour to choose a new password:\n\n${publicUrl}/reset-password?token=${token}\n\n${IGNORE}\n`,
  }),
  already_registered: (publicUrl) => ({
    subject: 'You already have a Test Tracker account',
    text:
      'Someone tried to register this address, which already has an account. Nothing has changed.\n\n' +
      `Sign in: ${publicUrl}/app\nForgotten your password? ${publicUrl}/forgot-password\n`,
  }),
};
