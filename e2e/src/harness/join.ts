import { PASSWORD } from '@tracker/server/testing/college';
import { expect } from 'vitest';
import { signIn } from './browser';
import { fillIn, follow, press } from './desk';

const EMAIL = 'parent@example.com';

/** A new parent's way from a slip to their child's Today. `mail` is an empty list from `listenForMail`. */
export async function joinAsParent(app, { registerAt, code }, mail) {
  await app.goto(registerAt);
  await fillIn(app, { 'Your name': 'Sample Parent', 'E-mail': EMAIL, Password: PASSWORD });
  await press(app, 'Create account');
  await expect.poll(() => mail.length).toBe(1);
  expect(mail[0]).toContain(`To: ${EMAIL}`);
  await app.goto(/http\S+token=[\w-]+/.exec(mail[0])[0]);
  await fillIn(app, { Password: PASSWORD });
  await press(app, 'Confirm');
  await follow(app, 'Sign in');
  await signIn(app, EMAIL);
  await press(app, 'Skip');
  await press(app, 'Enter a link code');
  await fillIn(app, { 'Link code': code });
  await press(app, 'Link child');
  await app.getByRole('radio', { checked: true }).click();
}
