import { MINUTE } from '@tracker/core/rules/time';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { useServerNow } from '@/hooks/clock';
import { toServerTime } from '@/services/serverClock';
import { timeOfDay } from '@/services/timeOfDay';

interface StaleNoticeProps {
  offline: boolean;
  /** By the phone's clock, as react-query stamps it. */
  updatedAt: number;
  retry: EmptyStateProps['action'];
}

export function StaleNotice({ offline, updatedAt, retry }: StaleNoticeProps): ReactNode {
  const when = timeOfDay(toServerTime(updatedAt), useServerNow(MINUTE));
  return (
    <Callout
      icon={offline ? 'offline' : 'warning'}
      title={`${offline ? 'Offline' : 'Couldn’t refresh'} – last updated ${when}`}
      trailing={retry && <Button variant="link" compact className="-mr-4" {...retry} />}
      className="mx-4 mb-2"
    />
  );
}
