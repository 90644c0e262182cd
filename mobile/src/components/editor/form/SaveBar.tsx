import { useController, useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { useAccount } from '../../../lib/account';
import { useGo } from '../../../navigation/useGo';
import { layout } from '../../../styles/layout';
import { space } from '../../../styles/theme';
import { themed } from '../../../styles/themed';
import { Button, FieldNote, Txt } from '../../common';
import { Toggle } from '../Toggle';
import type { Field } from './field';

export const publishedField: Field = {
  name: 'published',
  label: 'Published',
  keys: ['published'],
  control: null,
  show: record => record.published,
  read: ({ published }) => ({ published }),
  say: ({ published }) => (published ? 'Yes' : 'No'),
};

interface Props {
  fields: Field[];
  saving: boolean;
  failure: string;
  note: string;
  onSave(): void;
}

export function SaveBar({ fields, saving, failure, note, onSave }: Props) {
  const styles = useStyles();
  const go = useGo();
  const { profile } = useAccount();
  const { errors } = useFormState();
  const { field } = useController({ name: publishedField.name });
  const wrong = fields
    .filter(({ name }) => errors[name])
    .map(({ label }) => label);
  const error =
    wrong.length > 0 ? `Not saved. Check: ${wrong.join(', ')}.` : failure;

  return (
    <View style={styles.bar}>
      <FieldNote
        hint={note}
        error={
          profile
            ? error
            : 'Your sign-in has expired. What you typed is still here.'
        }
      />
      <View style={[layout.wrap, styles.controls]}>
        <Toggle
          label={publishedField.label}
          on={field.value}
          onChange={field.onChange}
        >
          <Txt variant="strong">{publishedField.label}</Txt>
        </Toggle>
        {profile ? (
          <Button
            label="Save"
            busy={saving}
            onPress={onSave}
            style={styles.save}
          />
        ) : (
          <Button label="Sign in again" onPress={() => go('SignIn')} />
        )}
      </View>
    </View>
  );
}

const useStyles = themed(palette => ({
  bar: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
  controls: { justifyContent: 'space-between' },
  save: { minWidth: 128 },
}));
