import { z } from 'zod';
import { instant, storableText, text } from './common';

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'That e-mail address is too long')
  .pipe(z.email('Enter an e-mail address like name@example.com'));

const password = z.string().max(200, 'Use at most 200 characters');
const newPassword = password.min(10, 'Use at least 10 characters');
const token = z.string().min(1).max(200);

export const registerBody = z.object({
  email,
  password: newPassword,
  displayName: storableText().trim().min(1, 'Enter your name').max(80, 'Use at most 80 characters'),
});
/** Confirming an address and resetting a password both set the password with a mailed token. */
export const setPasswordBody = z.object({ token, password: newPassword });
export const emailBody = z.object({ email });
export const signInBody = z.object({ email, password: password.min(1, 'Enter your password') });
export const redeemBody = z.object({ token });
export const refreshBody = z.object({ refreshToken: token });
export const revokeBody = z.object({
  token: storableText().min(1).max(200).describe('A sign-out token, or a refresh token.'),
});

export const tokensReply = z.object({
  sessionToken: z.string(),
  refreshToken: z.string(),
  signOutToken: z.string().optional().describe('Can only end this sign-in, so it is safe to keep after signing out.'),
  parentId: z.string(),
});
export const mailReply = z.object({
  waitSeconds: z.number().optional().describe('Present if no mail was sent, since the address has reached its limit.'),
});

export const prefs = z.object({
  paperStarted: z.boolean(),
  stalled: z.boolean(),
  challengeDeadline: z.boolean(),
  challengeReport: z.boolean(),
  resultReady: z.boolean(),
  byEmail: z.boolean().describe('Mail the notices that no visible app fetches.'),
});
export const prefsBody = prefs.partial().describe('One that is left out is unchanged.');

export const meReply = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  tourSeen: z.boolean(),
  prefs,
  emailChosen: z.boolean().describe('Whether `byEmail` has ever been set, on or off. Until then the app offers it.'),
  hasCalendar: z.boolean().describe('Whether a calendar address is in use.'),
  deletionRequestedAt: instant.nullable(),
});
export const calendarReply = z.object({ url: z.string().describe('Secret, and given only this once.') });
export const pushTokenBody = z.object({ token: text(4096).nullable() });

export type RegisterBody = z.infer<typeof registerBody>;
export type SetPasswordBody = z.infer<typeof setPasswordBody>;
export type SignInBody = z.infer<typeof signInBody>;
export type Tokens = z.infer<typeof tokensReply>;
export type MailReply = z.infer<typeof mailReply>;
export type Prefs = z.infer<typeof prefs>;
export type CalendarReply = z.infer<typeof calendarReply>;
export type Me = z.infer<typeof meReply>;
