import { counted } from './counted';

/** Of the mail that anyone may ask to have sent to an address. */
export const MAIL_LIMIT = { mails: 5, minutes: 15 };

export const mailLimitText = (waitSeconds: number): string =>
  `An address gets at most ${MAIL_LIMIT.mails} e-mails in ${MAIL_LIMIT.minutes} minutes. ` +
  `Use the latest, or ask again in ${counted(Math.ceil(waitSeconds / 60), 'minute')}.`;
