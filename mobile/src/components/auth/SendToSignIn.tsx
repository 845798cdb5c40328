import { Redirect, usePathname, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { rememberPlace } from '@/hooks/session';

/** Neither is a place to come back to, and neither may erase one that is already remembered. */
const PASSED_THROUGH = ['/', '/tour'];

/** Leaves for Sign in, remembering the parent's place. */
export function SendToSignIn(): ReactNode {
  const [place] = useState(useUnstableGlobalHref());
  // In a browser the whole address starts with /app, and the path does not.
  const [isPassing] = useState(PASSED_THROUGH.includes(usePathname()));
  useEffect(() => {
    if (!isPassing) rememberPlace(place);
  }, [isPassing, place]);
  return <Redirect href="/sign-in" />;
}
