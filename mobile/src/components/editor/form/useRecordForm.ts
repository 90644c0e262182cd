import { resources, type Resource } from '@park-guide/core';
import { useRef, useState } from 'react';
import {
  set,
  useForm,
  type FieldErrors,
  type FieldValues,
} from 'react-hook-form';
import { nouns } from '../../../config/nouns';
import { wasRefused } from '../../../lib/failures';
import { ApiError } from '../../../lib/http';
import {
  Clash,
  createSaver,
  type Saved,
  type Values,
} from '../../../lib/saver';
import { useDrafts } from '../../../lib/writes';
import {
  atControl,
  fieldsThatDiffer,
  readForm,
  showRecord,
  type Calendar,
  type Field,
} from './field';

interface Options {
  resource: Resource;
  fields: Field[];
  calendar: Calendar;
  record?: Saved;
  preset?: Values;
  onSaved(record: Saved): void;
}

export interface Dispute {
  fields: Field[];
  mine: FieldValues;
  theirs: FieldValues;
  settle(keep: 'mine' | 'theirs'): void;
}

/** A record's form, from what is typed to what is saved. Nothing here ever clears what was typed. */
export function useRecordForm({
  resource,
  fields,
  calendar,
  record,
  preset,
  onSaved,
}: Options) {
  const show = (values: Values) => showRecord(fields, values, calendar);
  const read = (typed: FieldValues) =>
    readForm(resource, fields, typed, calendar);

  const { rows } = useDrafts(resource);
  const [saver] = useState(() => createSaver(resource));
  const [origin, setOrigin] = useState(() => ({
    base: record,
    shown: show(record ?? { ...resources[resource].defaults, ...preset }),
  }));
  const [saving, setSaving] = useState(false);
  const [failure, setFailure] = useState('');
  const [dispute, setDispute] = useState<Dispute | null>(null);
  const inFlight = useRef(false);

  const form = useForm({
    defaultValues: origin.shown,
    resolver(typed) {
      const errors: FieldErrors = {};
      const mistakes = read(typed).errors;
      mistakes
        .reverse()
        .forEach(({ field, message }) =>
          set(errors, field, { type: 'invalid', message }),
        );
      return mistakes.length > 0
        ? { values: {}, errors }
        : { values: typed, errors: {} };
    },
  });
  // The form goes on changing the object that it hands out.
  const typedNow = (): FieldValues =>
    JSON.parse(JSON.stringify(form.getValues()));

  /** Shows a newer version of the record, under the fields in `keeping`. */
  function rebase(base: Saved, keeping: Field[]) {
    const typed = typedNow();
    const next = { base, shown: show(base) };
    setOrigin(next);
    form.reset(next.shown);
    form.reset(
      {
        ...next.shown,
        ...Object.fromEntries(keeping.map(({ name }) => [name, typed[name]])),
      },
      { keepDefaultValues: true },
    );
    return next;
  }

  function explain(error: Error, from: typeof origin) {
    if (error instanceof Clash) {
      const contested = fields.filter(({ keys }) =>
        keys.some(key => error.keys.includes(key)),
      );
      const changed = fieldsThatDiffer(fields, from.shown, typedNow());
      const uncontested = changed.filter(field => !contested.includes(field));
      setDispute({
        fields: contested,
        mine: typedNow(),
        theirs: show(error.theirs),
        settle: keep =>
          save(
            rebase(
              error.theirs,
              keep === 'mine' ? [...contested, ...changed] : uncontested,
            ),
          ),
      });
    } else if (resource !== 'media' && wasRefused(error, 404)) {
      setOrigin({ ...from, base: undefined });
      setFailure(
        `Another editor has deleted this ${nouns[resource].one}. Save again to create it anew.`,
      );
    } else {
      const placed =
        error instanceof ApiError
          ? error.errors.flatMap(each => atControl(fields, each))
          : [];
      placed.forEach(({ field, message }) =>
        form.setError(field, { message }, { shouldFocus: true }),
      );
      setFailure(placed.length > 0 ? '' : `Not saved. ${error.message}`);
    }
  }

  async function save(from: typeof origin) {
    if (inFlight.current) {
      return;
    }
    const { base, shown } = from;
    const typed = typedNow();
    inFlight.current = true;
    setSaving(true);
    setFailure('');
    setDispute(null);
    try {
      const saved = await saver(
        read(typed).values,
        base && {
          base,
          latest:
            rows.find(
              row => row.id === base.id && row.updatedAt > base.updatedAt,
            ) ?? base,
          changedKeys: fieldsThatDiffer(fields, shown, typed).flatMap(
            ({ keys }) => keys,
          ),
        },
      );
      rebase(saved, fieldsThatDiffer(fields, typed, typedNow()));
      onSaved(saved);
    } catch (error) {
      explain(error as Error, from);
    }
    inFlight.current = false;
    setSaving(false);
  }

  return {
    form,
    id: origin.base?.id,
    saving,
    failure,
    dispute,
    dropDispute: () => setDispute(null),
    submit: () => form.handleSubmit(() => save(origin))(),
  };
}
