import type { ComponentProps } from 'react';
import { useController } from 'react-hook-form';
import { TextField } from '../../common';

export type TypedFieldProps = ComponentProps<typeof TextField> & {
  name: string;
};

/** For text that a keyboard must not improve on. */
export const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

/** A control's value, and its error as a sentence. */
export function useControl(name: string, label: string) {
  const { field, fieldState } = useController({ name });
  return {
    ...field,
    error: fieldState.error && `${label} ${fieldState.error.message}`,
  };
}

export function TypedField({ name, ...input }: TypedFieldProps) {
  const { ref, value, onChange, onBlur, error } = useControl(name, input.label);
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error}
      {...input}
    />
  );
}
