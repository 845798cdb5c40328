import type { Tone } from '@tracker/core/design/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';

import { Button } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void; busy?: boolean };
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-10">
      <IconTile icon={icon} tone={tone} size={64} />
      <Text role="heading" aria-level={2} variant="section" className="mt-2 text-center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="secondary" className="max-w-xs text-center">
          {message}
        </Text>
      )}
      {action && <Button variant="tint" className="mt-3" {...action} />}
    </View>
  );
}
