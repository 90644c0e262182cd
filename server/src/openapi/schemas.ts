import {
  credentials,
  markerRequest,
  parkPatch,
  parkRecord,
  refreshRequest,
  RESOURCES,
  resources,
  signedIn,
  type Problem,
  type Resource,
} from '@park-guide/core';
import * as z from 'zod';

export const SCHEMA_NAMES: Record<Resource, string> = {
  posts: 'Post',
  media: 'Media',
  'ar-games': 'ArGame',
  facilities: 'Facility',
  buildings: 'Building',
  shops: 'Shop',
  exhibitions: 'Exhibition',
  performances: 'Performance',
  'smart-items': 'SmartItem',
};

const problem: z.ZodType<Problem> = z.object({
  title: z.string(),
  status: z.int(),
  detail: z.string(),
  errors: z
    .array(z.object({ field: z.string(), message: z.string() }))
    .optional(),
});

function toJsonSchema(schema: z.ZodType) {
  const described = z.toJSONSchema(schema, { io: 'input' });
  delete described.$schema;
  return described;
}

function schemasOf(resource: Resource): Record<string, z.ZodType> {
  const { record, defaults } = resources[resource];
  const fields: Record<string, z.ZodType> = resources[resource].input.shape;
  const withDefaults = Object.fromEntries(
    Object.entries(defaults).map(([field, value]) => [
      field,
      fields[field].default(value),
    ]),
  );
  const name = SCHEMA_NAMES[resource];
  return {
    [name]: record,
    [`New${name}`]: z.object({ ...fields, ...withDefaults }),
    [`${name}Patch`]: z
      .object({ ...fields, updatedAt: record.shape.updatedAt })
      .partial(),
  };
}

/** The schemas with which app and server check their input, as JSON Schema. */
export function describeSchemas() {
  const all: Record<string, z.ZodType> = {
    ...Object.assign({}, ...RESOURCES.map(schemasOf)),
    NewMedia: resources.media.record
      .pick({ postId: true, exhibitionId: true, altText: true })
      .partial()
      .extend({ file: z.file() }),
    Park: parkRecord,
    ParkPatch: parkPatch,
    Credentials: credentials,
    RefreshRequest: refreshRequest,
    SignedIn: signedIn,
    MarkerRequest: markerRequest,
    Marker: z.object({ markerCode: z.string() }),
    MarkedPost: z.object({ postId: z.guid() }),
    Etags: z.record(z.enum(['park', ...RESOURCES]), z.string()),
    Problem: problem,
  };
  return Object.fromEntries(
    Object.entries(all).map(([name, schema]) => [name, toJsonSchema(schema)]),
  );
}
