import { Fragment, type ReactNode } from 'react';

import { SendToSignIn } from '@/components/auth/SendToSignIn';
import { NoticeBanners } from '@/components/notices/NoticeBanners';
import { PlainStack } from '@/components/shell/PlainStack';
import { useSession } from '@/hooks/session';

export default function SignedInLayout(): ReactNode {
  const parentId = useSession((state) => state.parentId);
  if (parentId === null) return <SendToSignIn />;
  return (
    <Fragment key={parentId}>
      <PlainStack />
      <NoticeBanners />
    </Fragment>
  );
}
