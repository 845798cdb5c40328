import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';

import type { Headline } from './headline';
import type { Figures } from './silence';
import { isOver } from './wording';

export function HeadlineText({ title, note }: Headline): ReactNode {
  return (
    <View testID="outlook" className="gap-0.5">
      <Text variant="lead" color="on-fill" tabular maxFontSizeMultiplier={1.5}>
        {title}
      </Text>
      {note !== undefined && <Text color="on-fill-soft">{note}</Text>}
    </View>
  );
}

export function TimeUsedBar({ live }: { live: Figures }): ReactNode {
  return (
    <ProgressBar
      label="Time used"
      value={live.elapsedSeconds / live.paper.allowedSeconds}
      color={isOver(live) ? 'warning-fill' : 'on-fill'}
      track="glass"
    />
  );
}
