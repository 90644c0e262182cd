import { RESOURCES, type Park } from '@park-guide/core';
import { useState } from 'react';
import { Notice, RecordScreen, Screen } from '../components/common';
import { EditorGate } from '../components/editor/EditorGate';
import { RecordForm } from '../components/editor/form/RecordForm';
import { AddMedia } from '../components/editor/media/AddMedia';
import type { Saved } from '../lib/saver';
import { useDrafts } from '../lib/writes';
import type { Routes, ScreenProps } from '../navigation/routes';

function FormOf({
  park,
  resource,
  id,
  preset,
}: Routes['RecordForm'] & { park: Park }) {
  const list = useDrafts(resource);
  // Held from the first sight of it: the form outlives an expired sign-in, and the record's deletion.
  const [record, setRecord] = useState<Saved>();
  const found = !record && list.rows.find(row => row.id === id);
  if (found) {
    setRecord(found);
  }

  if (id && !record) {
    return (
      <RecordScreen list={list} id={id} titleOf={() => ''}>
        {() => null}
      </RecordScreen>
    );
  }
  return resource === 'media' && !id ? (
    <AddMedia park={park} />
  ) : (
    <RecordForm
      park={park}
      resource={resource}
      record={record}
      preset={preset}
    />
  );
}

export function RecordFormScreen({
  route: { params },
}: ScreenProps<'RecordForm'>) {
  return RESOURCES.includes(params.resource) ? (
    <EditorGate title="Edit">
      {park => (
        <FormOf
          key={`${params.resource}/${params.id}`}
          park={park}
          {...params}
        />
      )}
    </EditorGate>
  ) : (
    <Screen title="Edit" exit="close">
      <Notice
        icon="search-off"
        title="There is no such form"
        message="Check the address."
      />
    </Screen>
  );
}
