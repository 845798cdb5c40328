import type { ReportQuestion } from '@tracker/core/contract/report';
import { clockText } from '@tracker/core/rules/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';

import { verdictOf } from './verdict';

export interface AnswerProps {
  question: ReportQuestion;
  /** Absent while the paper's questions are closed: it was never submitted, or a trial has sealed it. */
  onOpen?: () => void;
}

export function AnswerRow({ question, onOpen }: AnswerProps): ReactNode {
  const { label, icon, tone } = verdictOf(question);
  const Row = onOpen ? Tappable : View;
  return (
    <Row accessible onPress={onOpen} className="flex-row items-center gap-3 rounded-row bg-card p-3">
      <IconTile icon={icon} tone={tone} size={40} />
      <View className="flex-1">
        <Text variant="label">Question {question.index}</Text>
        <Text variant="caption" weight="semibold" color={tone}>
          {label}
          <Text variant="caption" color="secondary">
            {[question.flagged && 'Flagged', question.topic].map((fact) => (fact ? ` · ${fact}` : '')).join('')}
          </Text>
        </Text>
      </View>
      <Text color="secondary" tabular>
        {clockText(question.secondsSpent)}
      </Text>
      {onOpen && <Icon name="chevronRight" size={18} color="control" />}
    </Row>
  );
}
