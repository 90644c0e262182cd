import {
  InvalidInput,
  Misread,
  readInput,
  resources,
  type FieldError,
  type Resource,
  type ZoneOffset,
} from '@park-guide/core';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type * as z from 'zod';
import { isSame, type Values } from '../../../lib/saver';

export interface Calendar {
  today: string;
  offsets: readonly ZoneOffset[];
}

/** One control of a form, and the way between what it holds and the record. */
export interface Field {
  name: string;
  label: string;
  /** The record's fields that it stands for. */
  keys: string[];
  control: ReactNode;
  /** What the control holds for a record, which lacks its required fields while it is new. */
  show(record: Values, calendar: Calendar): unknown;
  /** Throws `Misread`, or `InvalidInput` if it has controls inside it. */
  read(typed: FieldValues, calendar: Calendar): Values;
  /** What the control holds, in words, when that is not plain text already. */
  say?(typed: FieldValues): string | null;
}

export const shapeOf = (resource: Resource): Record<string, z.ZodType> =>
  resources[resource].input.shape;

export const showRecord = (
  fields: Field[],
  record: Values,
  calendar: Calendar,
): FieldValues =>
  Object.fromEntries(
    fields.map(field => [field.name, field.show(record, calendar)]),
  );

/** Renames an error about a record's field to the control that shows it. */
export function atControl(
  fields: Field[],
  { field: path, message }: FieldError,
): FieldError[] {
  const [key, , inEntry] = path.split('.');
  const control = fields.filter(({ keys }) => keys.includes(key)).pop();
  return control ? [{ field: inEntry ? path : control.name, message }] : [];
}

/** Reads every control, and checks each value against the schema that the server uses. */
export function readForm(
  resource: Resource,
  fields: Field[],
  typed: FieldValues,
  calendar: Calendar,
) {
  const schema: z.ZodObject = resources[resource].input;
  const anyPart = schema.partial();
  const values: Values = {};
  const errors: FieldError[] = [];
  for (const field of fields) {
    try {
      Object.assign(values, readInput(anyPart, field.read(typed, calendar)));
    } catch (error) {
      if (error instanceof InvalidInput) {
        errors.push(...error.errors.flatMap(each => atControl([field], each)));
      } else if (error instanceof Misread) {
        errors.push({ field: field.name, message: error.message });
      } else {
        throw error;
      }
    }
  }
  return { values, errors };
}

export const fieldsThatDiffer = (
  fields: Field[],
  a: FieldValues,
  b: FieldValues,
) => fields.filter(({ name }) => !isSame(a[name], b[name]));

export function required(typed: string): string {
  if (!typed.trim()) {
    throw new Misread('is required');
  }
  return typed;
}

/** For previews, which show nothing for text that is still being typed. */
export function ifReadable<T>(read: () => T): T | undefined {
  try {
    return read();
  } catch (error) {
    if (error instanceof InvalidInput || error instanceof Misread) {
      return undefined;
    }
    throw error;
  }
}
