import type { TrialPaper } from '@tracker/core/contract/leaderboard';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PaperHeading } from '@/components/report/PaperHeading';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Decoration } from '@/components/ui/Decoration';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { subjectLooks } from '@/constants/subjects';
import { openReport } from '@/hooks/navigation';

import { BAND_NAMES, leadText } from './wording';

function Score({ paper: { attemptId, percent, band } }: { paper: TrialPaper }): ReactNode {
  if (percent === null) {
    return (
      <Text variant="caption" weight="semibold" color={attemptId ? 'warning' : 'muted'} className="max-w-20 text-right">
        {attemptId ? 'Awaiting marking' : 'Not sat'}
      </Text>
    );
  }
  return (
    <>
      <Text variant="section" weight="extrabold" tabular>
        {percent}%
      </Text>
      {/* The median's line below says as much of the lower band, without a label on every paper. */}
      {band && band !== 'lower_50' && <Badge label={BAND_NAMES[band]} />}
    </>
  );
}

/** The child's percent as a bar, with a tick at the median. */
function AgainstMedian({ paper, percent }: { paper: TrialPaper; percent: number }): ReactNode {
  const { median, subject, title } = paper;
  return (
    <Decoration className="py-1">
      <ProgressBar label={title} value={percent / 100} color={`${subjectLooks[subject].tone}-fill`} />
      {median !== null && (
        <View
          className="absolute -ml-[3px] h-4 w-1.5 rounded-full border border-card bg-ink"
          style={{ left: `${median}%`, top: 0 }}
        />
      )}
    </Decoration>
  );
}

function comparisonOf(paper: TrialPaper): string {
  if (paper.satBefore) return 'Sat before, so not compared';
  const lead = leadText(paper);
  return lead ? `${lead} of ${paper.median}%` : 'See the report';
}

/** One paper of the trial. Once sat, it opens its Report. */
export function PaperResult({ paper, position }: { paper: TrialPaper; position: number }): ReactNode {
  const { attemptId, percent } = paper;
  const card = (
    <Card className="gap-2">
      <PaperHeading paper={paper} detail={`Paper ${position}`}>
        <Score paper={paper} />
      </PaperHeading>
      {percent !== null && <AgainstMedian paper={paper} percent={percent} />}
      {attemptId !== null && (
        <View className="flex-row items-center gap-2">
          <Text color="secondary" tabular className="flex-1">
            {comparisonOf(paper)}
          </Text>
          <Icon name="chevronRight" color="accent" />
        </View>
      )}
    </Card>
  );
  return attemptId ? <Tappable onPress={() => openReport(attemptId)}>{card}</Tappable> : <View accessible>{card}</View>;
}
