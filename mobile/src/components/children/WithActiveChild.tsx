import { Fragment, type ReactNode } from 'react';

import { QueryState } from '@/components/query/QueryState';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScroll } from '@/components/ui/Screen';
import { openChildPicker, useActiveChild, useChildren, type LinkedChild } from '@/hooks/children';

interface WithActiveChildProps {
  children: (child: LinkedChild) => ReactNode;
  /** The tab's own empty line, shown while no child is linked. */
  emptyTitle: string;
}

/** A tab's body. It starts afresh for each child, so that nothing of one shows under the other. */
export function WithActiveChild({ children, emptyTitle }: WithActiveChildProps): ReactNode {
  const query = useChildren();
  const child = useActiveChild();
  return (
    <QueryState query={query} quiet={child !== undefined}>
      {() =>
        child ? (
          <Fragment key={child.id}>{children(child)}</Fragment>
        ) : (
          <ScreenScroll>
            <EmptyState
              icon="child"
              title={emptyTitle}
              message="Link your child with the code from their course to get started."
              action={{ label: 'Enter a link code', onPress: openChildPicker }}
            />
          </ScreenScroll>
        )
      }
    </QueryState>
  );
}
