import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export default function QuestionRoute(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Question" />
    </Screen>
  );
}
