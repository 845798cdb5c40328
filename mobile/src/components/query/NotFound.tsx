import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScroll } from '@/components/ui/Screen';
import { goHome } from '@/hooks/navigation';

export function NotFound(): ReactNode {
  return (
    <ScreenScroll>
      <EmptyState
        icon="search"
        title="We couldn’t find that"
        message="The link may be old, or it may belong to a child who isn’t linked to your account."
        action={{ label: 'Go to Today', onPress: goHome }}
      />
    </ScreenScroll>
  );
}
