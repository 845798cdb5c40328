import type { ReactNode } from 'react';

import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { ScreenScroll } from '@/components/ui/Screen';
import { goHome } from '@/hooks/navigation';

const NOT_FOUND: EmptyStateProps = {
  icon: 'search',
  title: 'We couldn’t find that',
  message: 'The link may be old, or it may belong to a child who isn’t linked to your account.',
  action: { label: 'Go to Today', onPress: goHome },
};

/** A voided start is erased, so the server answers for it as for any other missing attempt. */
export const ATTEMPT_NOT_FOUND: EmptyStateProps = {
  ...NOT_FOUND,
  message:
    'The college may have voided a false start at a trial, or the paper may belong to a child who isn’t linked to your account.',
};

export function NotFound(): ReactNode {
  return (
    <ScreenScroll>
      <EmptyState {...NOT_FOUND} />
    </ScreenScroll>
  );
}
