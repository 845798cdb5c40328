import type { AttemptSummary } from '@tracker/core/contract/report';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';

import { openReport } from '@/hooks/navigation';

import { PaperRow } from './PaperRow';
import { ScoreTag } from './ScoreTag';

/** A submitted paper in a list. It opens Report. Children take the place of its score. */
export function AttemptRow({ attempt, children }: { attempt: AttemptSummary; children?: ReactNode }): ReactNode {
  return (
    <PaperRow
      paper={attempt}
      when={dayjs(attempt.submittedOn).format('ddd D MMM')}
      onPress={() => openReport(attempt.attemptId)}
    >
      {children ?? <ScoreTag result={attempt} />}
    </PaperRow>
  );
}
