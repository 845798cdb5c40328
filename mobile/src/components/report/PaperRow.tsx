import type { Subject } from '@tracker/core/contract/common';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { subjectLooks } from '@/constants/subjects';

interface PaperRowProps {
  paper: { title: string; subject: Subject };
  when: string;
  /** Without it, the row is not a button. */
  onPress?: () => void;
  /** Sits at the right: the score or the status. */
  children: ReactNode;
}

export function PaperRow({ paper, when, onPress, children }: PaperRowProps): ReactNode {
  const { icon, tone, shortLabel } = subjectLooks[paper.subject];
  const row = (
    <Card className="flex-row items-center gap-3">
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1 gap-0.5">
        <Text variant="label" numberOfLines={2}>
          {paper.title}
        </Text>
        <Text variant="caption" color="secondary">
          {shortLabel} · {when}
        </Text>
      </View>
      <View className="max-w-[35%] items-end gap-0.5">{children}</View>
    </Card>
  );
  return onPress ? <Tappable onPress={onPress}>{row}</Tappable> : <View accessible>{row}</View>;
}
