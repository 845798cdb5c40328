import { clsx } from 'clsx';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { usePalette } from '@/hooks/palette';

import { Text } from './Text';

export interface FieldProps extends TextInputProps {
  label: string;
  error?: string;
  hint?: string;
  /** Sits at the end of the label's line, such as a counter. */
  aside?: ReactNode;
  /** Sits inside the box, after the text. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  error,
  hint,
  aside,
  trailing,
  onFocus,
  onBlur,
  className,
  ...rest
}: FieldProps): ReactNode {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const border = error ? 'border-danger' : focused ? 'border-accent' : 'border-control';
  return (
    <View className="gap-2">
      <View className="flex-row items-center justify-between gap-2">
        <Text weight="semibold" className="shrink">
          {label}
        </Text>
        {aside}
      </View>
      <View
        className={clsx('flex-row items-center rounded-field bg-card', border, focused ? 'border-2' : 'border p-px')}
      >
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={palette.muted}
          maxFontSizeMultiplier={2}
          className={clsx(
            'min-h-12 min-w-0 flex-1 px-3.5 py-3 font-regular text-[16px] text-ink web:outline-none',
            className,
          )}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...rest}
        />
        {trailing}
      </View>
      {error ? (
        <Text role="alert" color="danger">
          {error}
        </Text>
      ) : (
        hint !== undefined && <Text color="muted">{hint}</Text>
      )}
    </View>
  );
}
