import type { Result } from '@tracker/core/rules/marking';
import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';

/** A row's percent, with the marks and the verdict under it. */
export function ScoreTag({ result: { score, maxScore, percent, passed } }: { result: Result }): ReactNode {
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
