import type { ReactNode } from 'react';

import { NotFound } from '@/components/query/NotFound';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export default function TrialRoute(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Trial results" />
      <NotFound />
    </Screen>
  );
}
