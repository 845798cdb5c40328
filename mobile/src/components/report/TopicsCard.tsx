import type { TopicMarks } from '@tracker/core/contract/report';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SectionHead } from '@/components/ui/SectionHead';
import { Text } from '@/components/ui/Text';

interface TopicsCardProps {
  title: string;
  topics: (TopicMarks & { detail?: string })[];
  note?: string;
}

export function TopicsCard({ title, topics, note }: TopicsCardProps): ReactNode {
  if (topics.length === 0) return null;
  return (
    <Card testID="topics" className="gap-3">
      <SectionHead title={title} />
      {topics.map(({ topic, detail, score, maxScore }) => (
        <View key={`${topic} ${detail}`} className="gap-1.5">
          <View className="flex-row items-start justify-between gap-3">
            <Text weight="semibold" className="flex-1">
              {topic}
              {detail !== undefined && <Text color="secondary">{` · ${detail}`}</Text>}
            </Text>
            <Text color="secondary" tabular>
              {score} of {maxScore}
            </Text>
          </View>
          <ProgressBar label={topic} value={score / maxScore} />
        </View>
      ))}
      {note !== undefined && (
        <Text variant="caption" color="muted">
          {note}
        </Text>
      )}
    </Card>
  );
}
