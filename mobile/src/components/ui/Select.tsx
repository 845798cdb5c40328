import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';

import { OptionRow } from './OptionRow';
import { Pill } from './Pill';
import { Sheet } from './Sheet';

export interface SelectOption<Value> {
  value: Value;
  label: string;
  detail?: string;
}

interface SelectProps<Value> {
  title: string;
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  icon?: IconName;
  /** Fills the pill, for a filter that is narrowing a list. */
  highlighted?: boolean;
}

/** A pill that shows the present choice and opens a sheet of the others. */
export function Select<Value>(props: SelectProps<Value>): ReactNode {
  const { title, options, value, onChange, icon, highlighted } = props;
  const [open, setOpen] = useState(false);
  const label = options.find((option) => option.value === value)?.label ?? title;
  return (
    <>
      <View className="max-w-full shrink">
        <Pill
          role="button"
          label={label}
          aria-label={`${title}: ${label}`}
          icon={icon}
          selected={highlighted}
          onPress={() => setOpen(true)}
        />
      </View>
      <Sheet title={title} visible={open} onClose={() => setOpen(false)}>
        <View role="radiogroup" aria-label={title} className="gap-2">
          {options.map((option) => (
            <OptionRow
              key={String(option.value)}
              label={option.label}
              detail={option.detail}
              selected={option.value === value}
              onPress={() => {
                setOpen(false);
                onChange(option.value);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
