import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { IconName } from '@/constants/icons';

import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface PillProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  /** `radio` for one of a set, `checkbox` for an independent filter, `button` for one that opens a sheet. */
  role?: 'radio' | 'checkbox' | 'button';
  'aria-label'?: string;
}

export function Pill({ label, selected = false, icon, role = 'radio', ...rest }: PillProps): ReactNode {
  const color = selected ? 'on-fill' : 'secondary';
  const leading = role === 'checkbox' && selected ? 'check' : icon;
  return (
    <Tappable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      className="shrink justify-center"
      {...rest}
    >
      <View
        className={clsx(
          'flex-row items-center gap-1.5 rounded-full border px-3.5 py-2',
          selected ? 'border-primary bg-primary' : 'border-outline bg-card',
        )}
      >
        {leading && <Icon name={leading} size={16} color={color} />}
        <Text weight="semibold" color={color} numberOfLines={1} className="shrink">
          {label}
        </Text>
        {role === 'button' && <Icon name="chevronDown" size={16} color={color} />}
      </View>
    </Tappable>
  );
}

/** One line of pills that scrolls sideways, with the screen's gutter inside it. */
export function PillRow({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      className="shrink-0 grow-0"
      contentContainerClassName="items-center gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
