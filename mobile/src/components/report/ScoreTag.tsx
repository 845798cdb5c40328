import type { AttemptSummary } from '@tracker/core/contract/report';
import type { Result } from '@tracker/core/rules/marking';
import type { ReactNode } from 'react';

import { AWAITING_RESULTS } from '@/components/trialDay/wording';
import { Text } from '@/components/ui/Text';
import { useServerMinute } from '@/hooks/clock';
import { timeOfDay } from '@/services/timeOfDay';

interface ScoreTagProps {
  result: Result & Partial<Pick<AttemptSummary, 'resultsDueAt'>>;
  /** For a row that knows of its trial's release, but not of the time. */
  awaitsRelease?: boolean;
}

function AwaitingResults({ dueAt }: { dueAt: string | null }): ReactNode {
  const now = useServerMinute();
  return (
    <>
      <Text variant="caption" weight="semibold" color="info" className="max-w-16 text-right">
        {AWAITING_RESULTS}
      </Text>
      {dueAt !== null && now < Date.parse(dueAt) && (
        <Text variant="caption" color="secondary" className="text-right">
          {`Expected ${timeOfDay(Date.parse(dueAt), now)}`}
        </Text>
      )}
    </>
  );
}

/** A row's percent, with the marks and the verdict under it. */
export function ScoreTag({ result, awaitsRelease }: ScoreTagProps): ReactNode {
  const { score, maxScore, percent, passed, resultsDueAt = null } = result;
  if (awaitsRelease || resultsDueAt !== null) return <AwaitingResults dueAt={resultsDueAt} />;
  if (score === null) {
    return (
      <Text variant="caption" weight="semibold" color="warning" className="max-w-20 text-right">
        Awaiting marking
      </Text>
    );
  }
  return (
    <>
      <Text variant="label" weight="extrabold" tabular>
        {percent}%
      </Text>
      <Text variant="caption" weight="semibold" color={passed ? 'success' : 'danger'} tabular className="text-right">
        {score}/{maxScore} · {passed ? 'Pass' : 'Fail'}
      </Text>
    </>
  );
}
