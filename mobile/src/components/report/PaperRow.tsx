import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Tappable } from '@/components/ui/Tappable';

import { PaperHeading, type PaperHeadingProps } from './PaperHeading';

interface PaperRowProps extends Omit<PaperHeadingProps, 'detail'> {
  when: string;
  /** Without it, the row is not a button. */
  onPress?: () => void;
}

export function PaperRow({ when, onPress, ...heading }: PaperRowProps): ReactNode {
  const row = (
    <Card>
      <PaperHeading detail={when} {...heading} />
    </Card>
  );
  return onPress ? <Tappable onPress={onPress}>{row}</Tappable> : <View accessible>{row}</View>;
}
