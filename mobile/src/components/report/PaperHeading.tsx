import type { Subject } from '@tracker/core/contract/common';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { subjectLooks } from '@/constants/subjects';

export interface PaperHeadingProps {
  paper: { title: string; subject: Subject };
  /** Follows the subject's name. */
  detail: string;
  /** Sits at the right: the score or the status. */
  children: ReactNode;
}

/** A paper's tile, title and subject, as every list of papers shows them. */
export function PaperHeading({ paper, detail, children }: PaperHeadingProps): ReactNode {
  const { icon, tone, shortLabel } = subjectLooks[paper.subject];
  return (
    <View className="flex-row items-center gap-3">
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1 gap-0.5">
        <Text variant="label" numberOfLines={2}>
          {paper.title}
        </Text>
        <Text variant="caption" color="secondary">
          {shortLabel} · {detail}
        </Text>
      </View>
      <View className="max-w-[35%] items-end gap-0.5">{children}</View>
    </View>
  );
}
