import type { Paragraph } from '@tracker/core/contract/report';
import { countWords } from '@tracker/core/rules/activity';
import { counted } from '@tracker/core/rules/counted';
import { clockText } from '@tracker/core/rules/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

import type { AnswerProps } from './AnswerRow';
import { verdictOf } from './verdict';

export function WritingCard({ question, onOpen }: AnswerProps): ReactNode {
  const { index, writtenText, feedback, secondsSpent } = question;
  return (
    <Card className="gap-4">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View>
          <Text variant="label">Question {index}</Text>
          <Text variant="caption" color="secondary" tabular>
            {counted(countWords(writtenText ?? ''), 'word')} · {clockText(secondsSpent)}
          </Text>
        </View>
        {onOpen && <Badge large {...verdictOf(question)} />}
      </View>
      {feedback && feedback.length > 0 && <Feedback paragraphs={feedback} />}
      <Text variant="label" weight="regular" color={writtenText ? 'ink' : 'muted'}>
        {writtenText ?? 'Nothing was written.'}
      </Text>
      {onOpen && <Button variant="tint" label="See the task" onPress={onOpen} />}
    </Card>
  );
}

/** Drawn natively: with scripts off, a frame cannot tell a list how tall it is. */
function Feedback({ paragraphs }: { paragraphs: Paragraph[] }): ReactNode {
  return (
    <View className="gap-2 rounded-row bg-accent-tint p-4">
      <View className="flex-row items-center gap-2">
        <Icon name="feedback" size={18} color="accent" />
        <Text role="heading" aria-level={3} weight="bold" color="accent" className="shrink">
          Marker’s feedback
        </Text>
      </View>
      {paragraphs.map(({ marker, runs }, position) => (
        <View key={position} className="flex-row gap-2">
          {marker !== null && <Text tabular>{marker}</Text>}
          <Text className="flex-1">
            {runs.map(({ text, emphasised }, place) => (
              <Text key={place} weight={emphasised ? 'semibold' : 'regular'}>
                {text}
              </Text>
            ))}
          </Text>
        </View>
      ))}
    </View>
  );
}
