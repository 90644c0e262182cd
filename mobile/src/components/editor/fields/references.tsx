import { useFormContext, useWatch } from 'react-hook-form';
import { useDrafts } from '../../../lib/writes';
import { FieldNote } from '../../common';
import { required, type Field } from '../form/field';
import { Uploader } from '../media/Uploader';
import { ChoiceField } from './ChoiceField';
import { RecordChooser, type ChooserProps } from './RecordChooser';
import { schemaFields } from './schemaField';
import { useControl } from './TypedField';

type Source = Pick<ChooserProps, 'resource' | 'only'>;

function ReferenceControl({
  name,
  label,
  ...source
}: Source & { name: string; label: string }) {
  const { value, onChange, error } = useControl(name, label);
  return (
    <RecordChooser
      label={label}
      value={value}
      onChange={onChange}
      error={error}
      {...source}
    />
  );
}

export const reference = (
  name: string,
  label: string,
  source: Source,
): Field => ({
  name,
  label,
  keys: [name],
  control: <ReferenceControl name={name} label={label} {...source} />,
  show: record => String(record[name] ?? ''),
  read: typed => ({ [name]: required(typed[name]) }),
  say: () => null,
});

function FloorControl() {
  const buildingId = useWatch({ name: 'buildingId' });
  const floors = useDrafts('buildings').rows.find(
    ({ id }) => id === buildingId,
  )?.floors;
  return (
    <ChoiceField
      name="floor"
      label="Floor"
      hint={floors ? undefined : 'Choose the building first.'}
      choices={floors?.map(label => [label, { label }]) ?? []}
    />
  );
}

export const shopFloor: Field = {
  ...schemaFields('shops')('floor', 'Floor'),
  control: <FloorControl />,
};

/** Uploads a model to the game's post, and chooses it. */
export function ModelUploader() {
  const { setValue } = useFormContext();
  const postId: string = useWatch({ name: 'postId' });
  return postId ? (
    <Uploader
      kind="model"
      slot="model"
      label="Upload a model"
      owner={{ postId }}
      onUploaded={({ id }) =>
        setValue('modelMediaId', id, {
          shouldDirty: true,
          shouldValidate: true,
        })
      }
    />
  ) : (
    <FieldNote hint="To upload a model, choose the post first." />
  );
}
