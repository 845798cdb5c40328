import { router, type Href } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { PlainStack } from '@/components/shell/PlainStack';
import { useSession } from '@/hooks/session';

export default function SignedOutLayout(): ReactNode {
  const signedIn = useSession((state) => state.parentId !== null);

  useEffect(() => {
    if (!signedIn) return;
    router.replace((useSession.getState().returnTo ?? '/') as Href);
    useSession.setState({ returnTo: null });
  }, [signedIn]);

  return <PlainStack />;
}
