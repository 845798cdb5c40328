import { endedOn, type ListedAttempt } from '@tracker/core/rules/progress';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';

import { PaperRow } from '@/components/report/PaperRow';
import { ScoreTag } from '@/components/report/ScoreTag';
import { Text } from '@/components/ui/Text';
import { openReport } from '@/hooks/navigation';

export function HistoryRow({ attempt, withYear }: { attempt: ListedAttempt; withYear: boolean }): ReactNode {
  return (
    <PaperRow
      paper={attempt}
      when={dayjs(endedOn(attempt)).format(withYear ? 'D MMM YYYY' : 'ddd D MMM')}
      onPress={() => openReport(attempt.attemptId)}
    >
      {'submittedOn' in attempt ? (
        <ScoreTag result={attempt} />
      ) : (
        <Text variant="caption" weight="semibold" color="secondary" className="text-right">
          Not finished
        </Text>
      )}
    </PaperRow>
  );
}
