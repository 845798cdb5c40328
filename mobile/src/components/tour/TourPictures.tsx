import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { subjectLooks } from '@/constants/subjects';

function Figure({ children, color }: { children: ReactNode; color: 'on-fill' | 'on-warning-fill' | 'ink' }): ReactNode {
  return (
    <Text weight="bold" color={color} allowFontScaling={false}>
      {children}
    </Text>
  );
}

const answered = { look: 'bg-primary', color: 'on-fill' } as const;
const flagged = { look: 'bg-danger-fill', color: 'on-fill' } as const;
const current = { look: 'bg-warning-fill', color: 'on-warning-fill' } as const;
const unseen = { look: 'border border-control', color: 'ink' } as const;
const strip = [
  [answered, answered, flagged, answered, answered],
  [answered, current, unseen, unseen, unseen],
];

export function LivePicture(): ReactNode {
  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap justify-between gap-1 pb-1">
        <Badge icon="timer" label="8:12" />
        <Badge icon="check" tone="success" label="On pace" />
      </View>
      {strip.map((cells, row) => (
        <View key={row} className="flex-row gap-2">
          {cells.map(({ look, color }, column) => (
            <View key={column} className={`h-10 flex-1 items-center justify-center rounded-field ${look}`}>
              <Figure color={color}>{row * cells.length + column + 1}</Figure>
            </View>
          ))}
        </View>
      ))}
      <View className="mt-1 h-2 flex-row overflow-hidden rounded-full bg-neutral-tint">
        <View className="w-1/4 bg-accent-fill" />
        <View className="w-1/12 bg-warning-fill" />
        <View className="w-1/3 bg-accent-fill" />
      </View>
    </Card>
  );
}

const choices = [
  { letter: 'A', look: 'border-danger bg-danger-tint', mark: <Icon name="closeCircle" color="danger" /> },
  { letter: 'B', look: 'border-success bg-success-tint', mark: <Icon name="checkCircle" color="success" /> },
  { letter: 'C', look: 'border-outline', mark: null },
];

export function ReportsPicture(): ReactNode {
  return (
    <Card className="gap-2">
      <Skeleton className="h-2.5 rounded-bar" />
      <Skeleton className="mb-1 h-2.5 w-3/5 rounded-bar" />
      {choices.map(({ letter, look, mark }) => (
        <View key={letter} className={`h-10 flex-row items-center gap-3 rounded-tile border px-3 ${look}`}>
          <Figure color="ink">{letter}</Figure>
          <View className="flex-1">
            <View className="h-2 w-2/3 rounded-bar bg-control opacity-40" />
          </View>
          {mark}
        </View>
      ))}
    </Card>
  );
}

const tasks = [
  { subject: subjectLooks.reading, chip: <Badge icon="newWork" label="New work" />, done: true },
  { subject: subjectLooks.thinking, chip: <Badge icon="revision" tone="info" label="Revision" />, done: false },
];

export function HomeworkPicture(): ReactNode {
  return (
    <Card className="gap-4">
      <Figure color="ink">Due Friday</Figure>
      {tasks.map(({ subject, chip, done }) => (
        <View key={subject.label} className="flex-row items-center gap-3">
          <IconTile icon={subject.icon} tone={subject.tone} />
          <View className="flex-1 items-start gap-2">
            <Skeleton className="h-2.5 w-4/5 rounded-bar" />
            {chip}
          </View>
          <Icon name={done ? 'checkCircle' : 'circle'} size={24} color={done ? 'success' : 'control'} />
        </View>
      ))}
    </Card>
  );
}

const barHeights = [44, 60, 52, 78, 92, 112];

export function ProgressPicture(): ReactNode {
  return (
    <Card className="gap-1">
      <Badge icon="trendUp" tone="success" label="Trending up" className="self-start" />
      <View className="flex-row items-end gap-2">
        {barHeights.map((height, position) => (
          <View
            key={height}
            className={`flex-1 rounded-field ${position < 3 ? 'bg-accent-tint' : 'bg-accent-fill'}`}
            style={{ height }}
          />
        ))}
      </View>
    </Card>
  );
}
