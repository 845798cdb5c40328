import type { ReactNode } from 'react';

import { NotFound } from '@/components/query/NotFound';
import { Screen } from '@/components/ui/Screen';

export default function NotFoundRoute(): ReactNode {
  return (
    <Screen>
      <NotFound />
    </Screen>
  );
}
