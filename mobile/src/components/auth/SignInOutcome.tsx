import { mailLimitText } from '@tracker/core/rules/mail-limit';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import type { useMailRequest } from '@/hooks/mailedLinks';
import type { useSignIn } from '@/hooks/session';

interface SignInOutcomeProps {
  signIn: ReturnType<typeof useSignIn>;
  mail: ReturnType<typeof useMailRequest>;
}

// The server never says whether an address has an account, so neither can the first of these.
const sentMessages = {
  'email-link': (email: string) => `If ${email} has an account, a link is on its way. It works once, for 15 minutes.`,
  'resend-confirmation': (email: string) => `Open the link sent to ${email}, then sign in here.`,
};

/** What came of the last thing that the parent asked for. */
export function SignInOutcome({ signIn, mail }: SignInOutcomeProps): ReactNode {
  const unconfirmed = signIn.error?.code === 'email_unconfirmed' ? signIn.variables?.email : undefined;
  const failure = mail.error ?? (unconfirmed ? null : signIn.error);
  const wait = mail.data?.waitSeconds;
  return (
    <>
      {unconfirmed && (
        <Callout
          role="alert"
          icon="mail"
          tone="warning"
          title="Confirm your e-mail first"
          trailing={
            <Button
              label="Resend"
              variant="link"
              compact
              className="-mr-4"
              busy={mail.isPending}
              onPress={() => mail.mutate({ kind: 'resend-confirmation', email: unconfirmed })}
            />
          }
        />
      )}
      {wait !== undefined && (
        <Callout
          role="alert"
          icon="timer"
          tone="warning"
          title="No new e-mail was sent"
          message={mailLimitText(wait)}
        />
      )}
      {mail.isSuccess && wait === undefined && (
        <Callout
          icon="checkCircle"
          tone="success"
          title="Check your e-mail"
          message={sentMessages[mail.variables.kind](mail.variables.email)}
        />
      )}
      {failure && <Callout role="alert" icon="error" tone="danger" title={failure.message} />}
    </>
  );
}
