import type { ReactElement } from 'react';
import { Field, useErrorOfValue, type FieldProps } from './field';
import { Input, type InputProps } from './input';

export interface TextFieldProps
  extends FieldProps, Omit<InputProps, 'invalid'> {
  value: string;
  onChangeText: (text: string) => void;
}

export function TextField({
  label,
  hint,
  error: given,
  optional,
  grow,
  ...input
}: TextFieldProps): ReactElement {
  const error = useErrorOfValue(given, input.value);
  return (
    <Field
      label={label}
      hint={hint}
      error={error}
      optional={optional}
      grow={grow}
    >
      <Input aria-label={label} invalid={Boolean(error)} {...input} />
    </Field>
  );
}
