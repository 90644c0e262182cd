import type { Park, Resource } from '@park-guide/core';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { nouns } from '../../../config/nouns';
import { toast } from '../../../lib/prompts';
import type { Saved, Values } from '../../../lib/saver';
import { Body, IconButton, Screen } from '../../common';
import { forms } from '../forms';
import { ownerOf, useUploadQueue } from '../media/useUploadQueue';
import { useDeletion } from '../useDeletion';
import { useLeaveGuard } from '../useLeaveGuard';
import { DisputeSheet } from './DisputeSheet';
import { EditingContext } from './EditingContext';
import { SaveBar } from './SaveBar';
import { useCalendar } from './useCalendar';
import { useRecordForm } from './useRecordForm';

interface Props {
  park: Park;
  resource: Resource;
  record?: Saved;
  preset?: Values;
}

/** The form of every kind of record. */
export function RecordForm({ park, resource, record, preset }: Props) {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const calendar = useCalendar(park);
  const askToDelete = useDeletion(resource);
  const { queue, unsent, failed } = useUploadQueue();
  const [outcome, setOutcome] = useState<'saved' | 'deleted' | null>(null);
  const { fields, body } = forms[resource];
  const noun = nouns[resource].one;

  const { form, id, saving, failure, dispute, dropDispute, submit } =
    useRecordForm({
      resource,
      fields,
      calendar,
      record,
      preset,
      onSaved(saved) {
        const owner = ownerOf(resource, saved.id);
        if (owner) {
          queue.start(owner);
        }
        toast(saved.published ? 'Saved and published' : 'Saved as a draft');
        setOutcome('saved');
      },
    });

  const edited = form.formState.isDirty;
  const loss =
    outcome === 'deleted'
      ? ''
      : [edited && 'Your changes are not saved.', unsent]
          .filter(Boolean)
          .join(' ');
  useLeaveGuard(loss);

  // A saved form closes once its files are through, unless one fails or the editor carries on.
  useEffect(() => {
    if (outcome === 'saved' && (edited || failed || !focused)) {
      setOutcome(null);
    } else if (outcome && !loss) {
      navigation.goBack();
    }
  }, [outcome, edited, failed, focused, loss, navigation]);

  return (
    <Screen
      title={`${id ? 'Edit' : 'New'} ${noun}`}
      exit="close"
      actions={
        id && (
          <IconButton
            icon="delete-outline"
            tone="danger"
            label={`Delete ${noun}`}
            onPress={async () =>
              (await askToDelete(id)) && setOutcome('deleted')
            }
          />
        )
      }
    >
      <EditingContext
        value={{ id, owner: ownerOf(resource, id), queue, calendar }}
      >
        <FormProvider {...form}>
          <Body>{body}</Body>
          <SaveBar
            fields={fields}
            saving={saving}
            failure={failure || failed}
            note={id ? unsent : ''}
            onSave={submit}
          />
        </FormProvider>
      </EditingContext>
      {dispute && <DisputeSheet dispute={dispute} onClose={dropDispute} />}
    </Screen>
  );
}
