import type { ColorName } from '@tracker/core/design/tokens';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { IconName } from '@/constants/icons';
import { usePalette } from '@/hooks/palette';

import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

const looks = {
  primary: { ground: 'bg-primary', color: 'on-fill' },
  tint: { ground: 'bg-accent-tint', color: 'accent' },
  neutral: { ground: 'bg-neutral-tint', color: 'ink' },
  danger: { ground: 'bg-danger-fill', color: 'on-fill' },
  link: { ground: 'bg-transparent', color: 'accent' },
  disabled: { ground: 'bg-neutral-tint', color: 'muted' },
} as const satisfies Record<string, { ground: string; color: ColorName }>;

interface ButtonProps extends Omit<TappableProps, 'children'> {
  label: string;
  variant?: Exclude<keyof typeof looks, 'disabled'>;
  icon?: IconName;
  compact?: boolean;
  busy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  compact,
  busy,
  disabled,
  className,
  ...rest
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const { ground, color } = looks[disabled ? 'disabled' : variant];
  return (
    <Tappable
      disabled={disabled || busy}
      aria-busy={busy}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-row',
        compact ? 'px-4 py-2' : 'px-5 py-3.5',
        ground,
        className,
      )}
      {...rest}
    >
      {busy ? <ActivityIndicator aria-hidden color={palette[color]} /> : icon && <Icon name={icon} color={color} />}
      <Text variant={compact ? 'body' : 'label'} weight="bold" color={color} className="shrink text-center">
        {label}
      </Text>
    </Tappable>
  );
}
