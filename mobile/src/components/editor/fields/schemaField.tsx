import {
  readLink,
  readWhole,
  type InputOf,
  type Resource,
} from '@park-guide/core';
import * as z from 'zod';
import { required, shapeOf, type Field } from '../form/field';
import { ChoiceField, type Choice } from './ChoiceField';
import { TypedField, VERBATIM, type TypedFieldProps } from './TypedField';

interface Options extends Partial<TypedFieldProps> {
  /** What to call each of an enum's values. */
  choices?: Record<string, Choice>;
}

const readList = (typed: string) =>
  typed
    .split(/[,;\n，、]/)
    .map(entry => entry.trim())
    .filter(Boolean);

function readerFor(schema: unknown, { inputMode }: Options) {
  if (schema instanceof z.ZodNumber) {
    return { read: readWhole, input: { inputMode: 'numeric' } as const };
  }
  if (schema instanceof z.ZodArray) {
    return { read: readList, input: VERBATIM };
  }
  return inputMode === 'url'
    ? { read: readLink, input: VERBATIM }
    : { read: String };
}

/** Makes a resource's plain fields. The schema decides the control, how it is read, and whether it may be empty. */
export const schemaFields =
  <R extends Resource>(resource: R) =>
  (
    name: keyof InputOf<R> & string,
    label: string,
    { choices = {}, ...options }: Options = {},
  ): Field => {
    const whole = shapeOf(resource)[name];
    const schema = whole instanceof z.ZodNullable ? whole.unwrap() : whole;
    const empty = [null, ''].find(value => whole.safeParse(value).success);
    const optional = empty !== undefined;
    const { read, input } = readerFor(schema, options);
    const choiceOf = (value: string) =>
      choices[value] ?? { label: 'Not known' };
    const values = schema instanceof z.ZodEnum && [
      ...schema.options.map(String),
      ...(optional ? [''] : []),
    ];

    return {
      name,
      label,
      keys: [name],
      show: record => [record[name] ?? ''].flat().join(', '),
      read: typed => ({
        [name]:
          optional && !typed[name].trim() ? empty : read(required(typed[name])),
      }),
      say: typed => (values ? choiceOf(typed[name]).label : typed[name]),
      control: values ? (
        <ChoiceField
          name={name}
          label={label}
          hint={options.hint}
          choices={values.map(value => [value, choiceOf(value)])}
        />
      ) : (
        <TypedField
          name={name}
          label={label}
          placeholder={optional ? 'Optional' : undefined}
          {...input}
          {...options}
        />
      ),
    };
  };
