import type { Breakdown } from '@tracker/core/contract/leaderboard';
import { counted } from '@tracker/core/rules/counted';
import { fromHundredths, toHundredths } from '@tracker/core/rules/marking';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { subjectLooks } from '@/constants/subjects';

import { figure, paperOf } from './wording';

export function SubjectTotals({ subjects }: Pick<Breakdown, 'subjects'>): ReactNode {
  const total = fromHundredths(subjects.reduce((sum, { score }) => sum + toHundredths(score), 0));
  const papers = subjects.reduce((sum, { paperCount }) => sum + paperCount, 0);
  const only = subjects.length === 1 ? (subjects[0]?.subject ?? null) : null;
  return (
    <Card className="gap-4">
      <View className="gap-1">
        <Text role="heading" aria-level={2} variant="lead">
          {papers === 0 ? 'No marks counted' : `${counted(total, 'mark')} from ${counted(papers, 'paper')}`}
        </Text>
        <Text color="secondary">
          The score adds up the marks from this course’s {paperOf(only)}s submitted during the term. Holiday work isn’t
          counted.
        </Text>
      </View>
      {subjects.map(({ subject, score, maxScore, paperCount }) => {
        const { label, tone } = subjectLooks[subject];
        return (
          <View key={subject} className="gap-1.5">
            <View className="flex-row flex-wrap justify-between gap-x-3">
              <Text weight="semibold">{label}</Text>
              <Text color="secondary" tabular>
                {paperCount === 0 ? 'No papers' : `${figure(score)} of ${figure(maxScore)}`}
              </Text>
            </View>
            <ProgressBar label={label} value={score / maxScore} color={`${tone}-fill`} />
          </View>
        );
      })}
    </Card>
  );
}
