import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QuestionView } from '@/components/question/QuestionView';
import { Screen } from '@/components/ui/Screen';

export default function QuestionRoute(): ReactNode {
  const { questionId, attempt = '' } = useLocalSearchParams<{ questionId: string; attempt?: string }>();
  return (
    <Screen white>
      <QuestionView attemptId={attempt} questionId={questionId} />
    </Screen>
  );
}
