import type { Tone } from '@tracker/core/design/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';

import { Icon } from './Icon';

interface IconTileProps {
  icon: IconName;
  /** `glass` is for a hero or a feature card. */
  tone?: Tone | 'glass';
  size?: number;
}

export function IconTile({ icon, tone = 'accent', size = 44 }: IconTileProps): ReactNode {
  const ground = tone === 'glass' ? 'bg-glass' : `bg-${tone}-tint`;
  return (
    <View
      className={`items-center justify-center ${size > 48 ? 'rounded-panel' : 'rounded-tile'} ${ground}`}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} size={Math.round(size / 2)} color={tone === 'glass' ? 'on-fill' : tone} />
    </View>
  );
}
