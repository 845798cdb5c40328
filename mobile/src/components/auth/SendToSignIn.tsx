import { Redirect, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { useSession } from '@/hooks/session';

/** Leaves for Sign in, remembering the parent's place unless they chose to sign out. */
export function SendToSignIn(): ReactNode {
  const [place] = useState(useUnstableGlobalHref());
  useEffect(() => {
    // Opening the app plainly must not erase a place that is already remembered.
    if (useSession.getState().ended !== 'signed_out' && place !== '/') useSession.setState({ returnTo: place });
  }, [place]);
  return <Redirect href="/sign-in" />;
}
