import type { TrialPaper, TrialPaperStatus } from '@tracker/core/contract/trials';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { allowedText, dotted } from '@/components/homework/wording';
import { Badge } from '@/components/ui/Badge';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { subjectLooks } from '@/constants/subjects';

const looks: Record<TrialPaperStatus, ComponentProps<typeof Badge> | null> = {
  later: null,
  next: { label: 'Next', tone: 'glass' },
  sitting: { label: 'Now', icon: 'live', tone: 'warning' },
  done: { label: 'In', icon: 'check', tone: 'success' },
  missed: { label: 'Missed', tone: 'glass' },
};

interface TrialPapersProps {
  papers: TrialPaper[];
  /** Without it only a hand-in is marked, which is the one status that time cannot change. */
  withTurns: boolean;
}

/** A trial's papers in order, on the dark card. */
export function TrialPapers({ papers, withTurns }: TrialPapersProps): ReactNode {
  return (
    <View testID="trial-papers" className="gap-2.5">
      {papers.map((paper, slot) => {
        const subject = subjectLooks[paper.subject];
        const look = (withTurns || paper.status === 'done') && looks[paper.status];
        return (
          <View key={paper.assignmentId} accessible className="flex-row items-center gap-3">
            <IconTile icon={subject.icon} tone="glass" size={36} />
            <View className="flex-1">
              <Text weight="semibold" color="on-fill" numberOfLines={2}>
                {paper.title}
              </Text>
              <Text variant="caption" color="on-fill-soft">
                {dotted([`Paper ${slot + 1}`, subject.shortLabel, allowedText(paper)])}
              </Text>
            </View>
            {look && <Badge {...look} />}
          </View>
        );
      })}
    </View>
  );
}
