import type { Tone } from '@tracker/core/design/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';

interface LinkCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
  onPress: () => void;
  /** Sits under the heading. */
  children?: ReactNode;
}

/** A white card on Today that leads to one screen. */
export function LinkCard({ icon, tone, title, detail, onPress, children }: LinkCardProps): ReactNode {
  return (
    <Tappable onPress={onPress}>
      <Card className="gap-3">
        <View className="flex-row items-center gap-3">
          <IconTile icon={icon} tone={tone} />
          <View className="flex-1 gap-0.5">
            <Text variant="label">{title}</Text>
            <Text variant="caption" color="secondary">
              {detail}
            </Text>
          </View>
          <Icon name="chevronRight" size={18} color="control" />
        </View>
        {children}
      </Card>
    </Tappable>
  );
}
