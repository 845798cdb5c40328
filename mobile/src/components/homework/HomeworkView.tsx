import type { ReactNode } from 'react';
import { View } from 'react-native';

import { QueryState } from '@/components/query/QueryState';
import { EmptyState } from '@/components/ui/EmptyState';
import { Pill, PillRow } from '@/components/ui/Pill';
import { ScreenScroll } from '@/components/ui/Screen';
import { Skeleton, SkeletonRows } from '@/components/ui/Skeleton';
import { showTogether } from '@/hooks/activeChild';
import { useChildren, useHomeworkChildren, type LinkedChild } from '@/hooks/children';
import { hasWork, useAgenda, useHomework, type ChildPage } from '@/hooks/homework';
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
  const hasSiblings = (useChildren().data?.length ?? 0) > 1;
  const owners = useHomeworkChildren();
  const together = owners.length > 1;
  return (
    <>
      {hasSiblings && (
        <View className="pb-2">
          <PillRow label="Whose homework">
            <Pill label={`Only ${child.firstName}`} selected={!together} onPress={() => showTogether(false)} />
            <Pill label="All children" icon="group" selected={together} onPress={() => showTogether(true)} />
          </PillRow>
        </View>
      )}
      <HomeworkOf key={owners.map(({ id }) => id).join()} owners={owners} />
    </>
  );
}

function HomeworkOf({ owners }: { owners: LinkedChild[] }): ReactNode {
  const { query, pages, refetch } = useHomework(owners);
  const refresh = usePullToRefresh(refetch);
  return (
    query && (
      <QueryState query={query} skeleton={skeleton}>
        {() => pages && <LoadedHomework owners={owners} pages={pages} refresh={refresh} />}
      </QueryState>
    )
  );
}

interface LoadedHomeworkProps {
  owners: LinkedChild[];
  pages: ChildPage[];
  refresh: PullToRefresh;
}

function LoadedHomework({ owners, pages, refresh }: LoadedHomeworkProps): ReactNode {
  const agenda = useAgenda(pages);
  if (pages.some(hasWork)) return <HomeworkList agenda={agenda} owners={owners} refresh={refresh} />;
  const whom = owners.length > 1 ? 'your children' : owners[0]?.firstName;
  return (
    <ScreenScroll refresh={refresh}>
      <EmptyState
        icon="homework"
        title={NO_HOMEWORK}
        message={`Work that the course sets for ${whom} will appear here under the day it’s due.`}
      />
    </ScreenScroll>
  );
}
