import { Redirect, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { useSession } from '@/hooks/session';

/** Neither is a place to come back to, and neither may erase one that is already remembered. */
const PASSED_THROUGH = ['/', '/tour'];

/** Leaves for Sign in, remembering the parent's place unless they chose to sign out. */
export function SendToSignIn(): ReactNode {
  const [place] = useState(useUnstableGlobalHref());
  useEffect(() => {
    if (useSession.getState().ended !== 'signed_out' && !PASSED_THROUGH.includes(place))
      useSession.setState({ returnTo: place });
  }, [place]);
  return <Redirect href="/sign-in" />;
}
