import type { Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { layout } from '../../styles/layout';
import { radius, TARGET, typeScale } from '../../styles/theme';
import { themed, usePalette } from '../../styles/themed';
import { Txt } from './Txt';

interface InputProps extends TextInputProps {
  label: string;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({ label, invalid, style, ...rest }: InputProps) {
  const styles = useStyles();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={usePalette().quiet}
      style={[
        styles.input,
        rest.multiline && styles.multiline,
        invalid && styles.invalid,
        style,
      ]}
      {...rest}
    />
  );
}

interface NoteProps {
  hint?: string;
  error?: string;
}

/** What stands under a field: its error, or else its hint. */
export function FieldNote({ hint, error }: NoteProps) {
  return error || hint ? (
    <Txt
      variant="small"
      tone={error ? 'danger' : 'quiet'}
      role={error ? 'alert' : undefined}
    >
      {error || hint}
    </Txt>
  ) : null;
}

export function TextField({ hint, error, ...input }: InputProps & NoteProps) {
  return (
    <View style={layout.tightStack}>
      <Txt variant="label">{input.label}</Txt>
      <Input
        invalid={Boolean(error)}
        accessibilityHint={error || hint}
        {...input}
      />
      <FieldNote hint={hint} error={error} />
    </View>
  );
}

const useStyles = themed(palette => ({
  input: {
    minHeight: TARGET,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: palette.fieldBorder,
    backgroundColor: palette.card,
    color: palette.text,
    fontSize: typeScale.body.fontSize,
  },
  multiline: { minHeight: 88, lineHeight: 22, textAlignVertical: 'top' },
  invalid: { borderColor: palette.danger },
}));
