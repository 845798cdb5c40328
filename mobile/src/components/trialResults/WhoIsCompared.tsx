import type { TrialResult } from '@tracker/core/contract/leaderboard';
import { FEWEST_COMPARED } from '@tracker/core/rules/bands';
import { counted } from '@tracker/core/rules/counted';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { SectionHead } from '@/components/ui/SectionHead';
import { Text } from '@/components/ui/Text';

export function WhoIsCompared({ trial: { papers, sat, awaiting } }: { trial: TrialResult }): ReactNode {
  const lacksMedian = sat < FEWEST_COMPARED;
  return (
    <Card className="gap-2">
      <SectionHead title="Who is compared" />
      <Text color="secondary">
        Only this college’s own children, from every class that sat the trial: {counted(sat, 'has', 'have')} a combined
        result.{awaiting > 0 && ` With ${awaiting} still awaiting a mark, the figures may yet move.`}
        {lacksMedian && ` Bands and medians take ${FEWEST_COMPARED} results.`}
      </Text>
      <Text color="secondary">
        {papers.length > 1 && 'Each paper counts equally, as in the real test. '}
        The median is the middle result. The bands are the four that the Department of Education reports, but here they
        predict no placement.
      </Text>
    </Card>
  );
}
