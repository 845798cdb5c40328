import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ChallengeList } from '@/components/challenge/ChallengeList';
import { NotFound } from '@/components/query/NotFound';
import { QueryState } from '@/components/query/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useActiveChild, useChild, useChildren } from '@/hooks/children';
import { useRetakeWatch } from '@/hooks/sittings';

export default function ChallengeRoute(): ReactNode {
  const children = useChildren();
  const { child: namedId } = useLocalSearchParams<{ child?: string }>();
  const active = useActiveChild();
  const child = useChild(namedId ?? active?.id);
  useRetakeWatch();
  return (
    <Screen>
      <ScreenHeader title="Weekly challenge" subtitle={child?.firstName} />
      <QueryState query={children} quiet>
        {() => (child ? <ChallengeList key={child.id} childId={child.id} /> : <NotFound />)}
      </QueryState>
    </Screen>
  );
}
