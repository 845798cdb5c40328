import { Fragment, type ReactNode } from 'react';

import { SendToSignIn } from '@/components/auth/SendToSignIn';
import { PlainStack } from '@/components/shell/PlainStack';
import { useSession } from '@/hooks/session';

export default function SignedInLayout(): ReactNode {
  const parentId = useSession((state) => state.parentId);
  if (parentId === null) return <SendToSignIn />;
  return (
    <Fragment key={parentId}>
      <PlainStack />
    </Fragment>
  );
}
