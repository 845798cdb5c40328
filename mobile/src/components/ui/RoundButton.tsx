import { clsx } from 'clsx';
import type { ReactNode } from 'react';

import type { IconName } from '@/constants/icons';

import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface RoundButtonProps extends Omit<TappableProps, 'children'> {
  icon: IconName;
  label: string;
}

export function RoundButton({ icon, label, className, ...rest }: RoundButtonProps): ReactNode {
  return (
    <Tappable
      aria-label={label}
      className={clsx('h-11 w-11 items-center justify-center rounded-full border border-outline bg-card', className)}
      {...rest}
    >
      <Icon name={icon} size={22} color={rest.disabled ? 'control' : 'ink'} />
    </Tappable>
  );
}
