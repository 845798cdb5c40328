import type { HomeworkReply } from '@tracker/core/contract/homework';
import type { ReactNode } from 'react';

import { QueryState } from '@/components/query/QueryState';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScroll } from '@/components/ui/Screen';
import { Skeleton, SkeletonRows } from '@/components/ui/Skeleton';
import type { LinkedChild } from '@/hooks/children';
import { useAgenda, useHomework } from '@/hooks/homework';
import { usePullToRefresh, type PullToRefresh } from '@/hooks/refresh';

import { HomeworkList } from './HomeworkList';
import { NO_HOMEWORK } from './wording';

const skeleton = (
  <>
    <Skeleton className="h-32 rounded-panel" />
    <SkeletonRows />
  </>
);

export function HomeworkView({ child }: { child: LinkedChild }): ReactNode {
  const query = useHomework(child.id);
  const refresh = usePullToRefresh(query.refetch);
  return (
    <QueryState query={query} skeleton={skeleton}>
      {(reply) => <LoadedHomework child={child} reply={reply} refresh={refresh} />}
    </QueryState>
  );
}

interface LoadedHomeworkProps {
  child: LinkedChild;
  reply: HomeworkReply;
  refresh: PullToRefresh;
}

function LoadedHomework({ child, reply, refresh }: LoadedHomeworkProps): ReactNode {
  const agenda = useAgenda(child.id, reply);
  if (agenda.days.length > 0 || agenda.earlier) return <HomeworkList agenda={agenda} refresh={refresh} />;
  return (
    <ScreenScroll refresh={refresh}>
      <EmptyState
        icon="homework"
        title={NO_HOMEWORK}
        message={`Work that the course sets for ${child.firstName} will appear here under the day it’s due.`}
      />
    </ScreenScroll>
  );
}
