import type { Live, LivePaper, LiveQuestion } from '@tracker/core/contract/live';
import { clockText } from '@tracker/core/rules/time';
import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SectionHead } from '@/components/ui/SectionHead';
import { Text } from '@/components/ui/Text';

import { QuestionGrid } from './QuestionGrid';
import { StripLegend } from './StripLegend';
import { questionFacts, withoutCurrent } from './wording';

export function QuestionStrip({ live }: { live: Live }): ReactNode {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const toggle = useCallback((index: number) => setSelectedIndex((before) => (before === index ? null : index)), []);
  const questions = live.state === 'in_progress' ? live.questions : live.questions.map(withoutCurrent);
  const described = questions[(selectedIndex ?? live.currentIndex) - 1];

  return (
    <Card flush className="gap-2 px-3 py-4">
      <View testID="question-detail" className="px-1">
        <SectionHead
          title={described ? `Question ${described.index}` : 'Questions'}
          trailing={
            described && (
              <Text variant="label" color="secondary" tabular>
                {clockText(described.seconds)}
              </Text>
            )
          }
        />
        <Text color="secondary" tabular>
          {described ? detailText(described, live.paper) : 'None opened yet'}
        </Text>
      </View>
      <QuestionGrid
        questions={questions}
        paper={live.paper}
        selectedIndex={selectedIndex}
        focusIndex={live.currentIndex}
        onPress={toggle}
      />
      <StripLegend paper={live.paper} questions={questions} />
    </Card>
  );
}

function detailText(question: LiveQuestion, paper: LivePaper): string {
  const typical = question.typicalSeconds === null ? [] : [`typical time ${clockText(question.typicalSeconds)}`];
  const text = [...questionFacts(question, paper), ...typical].join(' · ');
  return text.charAt(0).toUpperCase() + text.slice(1);
}
