import type { Tone } from '@tracker/core/design/tokens';
import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Tappable, type TappableProps } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';

interface SettingRowProps extends Omit<TappableProps, 'children'> {
  icon: IconName;
  tone?: Tone;
  label: string;
  detail?: string;
  trailing?: ReactNode;
}

export function SettingRow({ icon, tone, label, detail, trailing, ...rest }: SettingRowProps): ReactNode {
  return (
    <Tappable className="flex-row items-center gap-3 px-4 py-3" {...rest}>
      <IconTile icon={icon} tone={tone} size={40} />
      <View className="flex-1">
        <Text variant="label" color={tone === 'danger' ? 'danger' : 'ink'}>
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color="secondary">
            {detail}
          </Text>
        )}
      </View>
      {trailing}
    </Tappable>
  );
}

export function SettingGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card flush>
      {Children.toArray(children).map((row, position) => (
        <View key={position} className={position > 0 ? 'border-t border-outline' : undefined}>
          {row}
        </View>
      ))}
    </Card>
  );
}
