import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { Field, type FieldProps } from './Field';

interface FormFieldProps<Values extends FieldValues, Parsed> extends Omit<FieldProps, 'ref'> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
}

/** A `Field` bound to react-hook-form, with its error beside it. */
export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...rest
}: FormFieldProps<Values, Parsed>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return <Field ref={ref} value={value} onChangeText={onChange} onBlur={onBlur} error={error?.message} {...rest} />;
}
