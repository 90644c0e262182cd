import * as z from 'zod';
import { instant } from './fields';
import {
  resources,
  type InputOf,
  type PatchOf,
  type Resource,
} from './resources';

/** `message` finishes a sentence that starts with the field's name. */
export interface FieldError {
  field: string;
  message: string;
}

/** The body of every refusal: `application/problem+json`. */
export interface Problem {
  title: string;
  status: number;
  detail: string;
  errors?: FieldError[];
}

export class InvalidInput extends Error {
  readonly errors: FieldError[];

  constructor(errors: FieldError[]) {
    super(errors.map(({ field, message }) => `${field} ${message}`).join('; '));
    this.errors = errors;
  }
}

function describe(issue: z.core.$ZodIssue): FieldError[] {
  if (issue.code === 'unrecognized_keys') {
    return issue.keys.map(key => ({
      field: [...issue.path, key].join('.'),
      message: 'is not a known field',
    }));
  }
  return [{ field: issue.path.join('.') || 'body', message: issue.message }];
}

/** The cleaned value. Throws `InvalidInput`, naming the fields at fault. */
export function readInput<T>(schema: z.ZodType<T>, value: unknown): T {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new InvalidInput(result.error.issues.flatMap(describe).slice(0, 20));
  }
  return result.data;
}

const jsonObject = z.record(z.string(), z.unknown(), 'must be a JSON object');
const basis = z.object({ updatedAt: instant.optional() });

// Read-only fields are dropped, so that a record can be sent back as it came.
const writable = (resource: Resource, body: unknown) =>
  Object.fromEntries(
    Object.entries(readInput(jsonObject, body)).filter(
      ([key]) => !resources[resource].readOnly.includes(key),
    ),
  );

export function readNew<R extends Resource>(
  resource: R,
  body: unknown,
): InputOf<R> {
  const { input, defaults } = resources[resource];
  return readInput<unknown>(input, {
    ...defaults,
    ...writable(resource, body),
  }) as InputOf<R>;
}

export function readPatch<R extends Resource>(
  resource: R,
  body: unknown,
): PatchOf<R> {
  const input: z.ZodObject = resources[resource].input;
  return {
    ...readInput(input.partial(), writable(resource, body)),
    ...readInput(basis, body),
  } as PatchOf<R>;
}
