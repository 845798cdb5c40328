import { clockText } from '@tracker/core/rules/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { QueryState } from '@/components/query/QueryState';
import { sealWords } from '@/components/report/sealing';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { ScreenFooter, ScreenScroll } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useQuestion, useReport } from '@/hooks/reports';
import { useRetakeWatch } from '@/hooks/sittings';
import { isWithdrawn, type ApiError } from '@/services/apiError';
import { isSealed } from '@/services/sealedPapers';

import { QuestionBody } from './QuestionBody';

const CLOSED: Partial<Record<string, EmptyStateProps>> = {
  retake: {
    icon: 'lock',
    title: 'Hidden during a retake',
    message: 'Your child is sitting this paper again. Its answers come back when they finish.',
  },
  not_submitted: { icon: 'lock', title: 'Not submitted yet', message: 'Questions open once the paper is submitted.' },
};

export function QuestionView({ attemptId, questionId }: { attemptId: string; questionId: string }): ReactNode {
  const reportQuery = useReport(attemptId);
  // So that a retake is seen while an answer is on the screen.
  useRetakeWatch();

  const report = isWithdrawn(reportQuery.error) ? undefined : reportQuery.data;
  const sealed = report !== undefined && isSealed(report);
  const query = useQuestion(attemptId, questionId, sealed);
  const questions = report?.questions ?? [];
  const slot = questions.findIndex(({ id }) => id === questionId);
  const shown = questions[slot];
  const stepTo = (id: string | undefined): { disabled: boolean; onPress: () => void } => ({
    disabled: id === undefined,
    onPress: () => router.setParams({ questionId: id }),
  });
  const tryAgain = { label: 'Check again', onPress: () => void (sealed ? reportQuery : query).refetch() };
  const explain = ({ code }: ApiError): EmptyStateProps | undefined => {
    const words = code === 'sealed' ? sealWords(report) : CLOSED[code];
    return words && { ...words, action: tryAgain };
  };

  return (
    <>
      <ScreenHeader
        title={shown ? `Question ${shown.index} of ${questions.length}` : 'Question'}
        subtitle={report?.title}
        trailing={shown && <Badge icon="timer" label={clockText(shown.secondsSpent)} />}
      />
      <View className="flex-1">
        {sealed ? (
          <ScreenScroll>
            <EmptyState {...sealWords(report)} action={tryAgain} />
          </ScreenScroll>
        ) : (
          <QueryState query={query} explain={explain}>
            {(question) => <QuestionBody key={question.id} question={question} />}
          </QueryState>
        )}
      </View>
      {shown && questions.length > 1 && (
        <ScreenFooter className="flex-row">
          <Button variant="tint" label="Previous" className="flex-1" {...stepTo(questions[slot - 1]?.id)} />
          <Button label="Next" className="flex-1" {...stepTo(questions[slot + 1]?.id)} />
        </ScreenFooter>
      )}
    </>
  );
}
