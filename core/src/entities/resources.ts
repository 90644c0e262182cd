import * as z from 'zod';
import * as choices from './choices';
import {
  date,
  flag,
  instant,
  listOf,
  oneOf,
  position,
  requiredText,
  text,
  uuid,
  webLink,
  wholeBetween,
} from './fields';

export { WEB_LINK } from './fields';

/** Other hours on the dates `from` to `to`, both included. No hours means closed. */
const hoursException = z
  .strictObject({
    from: date,
    to: date,
    hours: text(200).nullable().default(null),
    reason: text(80).default(''),
  })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: 'must not be before the first day',
  });

/**
 * `fields` are what editors write, `defaults` what a new record has for those
 * left out, and `served` what only the server sets.
 */
function entity<Fields extends z.ZodRawShape, Served extends z.ZodRawShape>(
  fields: Fields,
  defaults: Partial<z.output<z.ZodObject<Fields>> & { published: boolean }>,
  served: Served,
) {
  const input = z.strictObject({ ...fields, published: flag });
  const readOnly = { ...served, id: z.string(), updatedAt: instant };
  return {
    input,
    defaults: { published: false, ...defaults },
    readOnly: Object.keys(readOnly),
    record: z.object({ ...input.shape, ...readOnly }),
  };
}

/** Every kind of content, under the name of its API path. */
export const resources = {
  posts: entity(
    {
      title: requiredText(60),
      body: text(4000),
      section: oneOf(choices.SECTIONS),
      ...position,
      coverMediaId: uuid.nullable(),
      photoFrameMediaId: uuid.nullable(),
    },
    { body: '', coverMediaId: null, photoFrameMediaId: null },
    { markerCode: z.string(), markerDesign: oneOf(choices.MARKER_DESIGNS) },
  ),
  media: entity(
    { altText: text(300).nullable(), sortOrder: wholeBetween(0, 1_000_000) },
    { altText: null, published: true },
    {
      postId: uuid.nullable(),
      exhibitionId: uuid.nullable(),
      kind: oneOf(choices.MEDIA_KINDS),
      url: z.string(),
      thumbUrl: z.string(),
      width: z.int(),
      height: z.int(),
      durationSec: z.int().nullable(),
    },
  ),
  'ar-games': entity(
    {
      postId: uuid,
      modelMediaId: uuid,
      targetCount: wholeBetween(1, 20),
      timeLimitSec: wholeBetween(1, 3600),
    },
    { timeLimitSec: 60 },
    {},
  ),
  facilities: entity(
    {
      kind: oneOf(choices.FACILITY_KINDS),
      name: requiredText(200),
      ...position,
      capacity: wholeBetween(0, 1_000_000).nullable(),
    },
    { capacity: null },
    { source: z.enum(['osm', 'manual']) },
  ),
  buildings: entity(
    {
      name: requiredText(200),
      ...position,
      floors: listOf(requiredText(20), 200)
        .min(1, 'must name at least one floor')
        .refine(
          floors => new Set(floors).size === floors.length,
          'must not repeat a floor',
        ),
    },
    {},
    {},
  ),
  shops: entity(
    {
      buildingId: uuid,
      floor: requiredText(20),
      unit: text(40),
      name: requiredText(200),
      category: text(80),
      hours: text(1000),
    },
    { unit: '', category: '', hours: '' },
    {},
  ),
  exhibitions: entity(
    {
      name: requiredText(200),
      description: text(4000),
      hours: text(1000),
      closedDays: text(1000),
      admission: text(300),
      ...position,
      exceptions: listOf(hoursException, 100),
      lastEntryMin: wholeBetween(0, 600).nullable(),
      kind: oneOf(choices.EXHIBITION_KINDS).nullable(),
      wheelchair: oneOf(choices.WHEELCHAIR_ACCESS).nullable(),
      website: webLink.nullable(),
      // A number copied from an address book carries invisible direction marks.
      phone: text(40)
        .overwrite(value => value.replace(/[\u200b-\u200f\u202a-\u202e]/g, ''))
        .regex(/^\(?\+?[\d\s()./\u2010-\u2015-]*\d[\s)]*$/, 'must be a phone number')
        .nullable(),
    },
    {
      description: '',
      hours: '',
      closedDays: '',
      admission: '',
      exceptions: [],
      lastEntryMin: null,
      kind: null,
      wheelchair: null,
      website: null,
      phone: null,
    },
    {},
  ),
  performances: entity(
    {
      venue: oneOf(choices.VENUES),
      title: requiredText(200),
      startsAt: instant,
      endsAt: instant,
      description: text(4000),
      status: oneOf(choices.PERFORMANCE_STATUSES),
    },
    { description: '', status: 'scheduled' },
    {},
  ),
  'smart-items': entity(
    {
      category: oneOf(choices.SMART_CATEGORIES),
      title: requiredText(200),
      body: text(4000),
      linkLabel: text(80).nullable(),
      linkUrl: webLink.nullable(),
    },
    { body: '', linkLabel: null, linkUrl: null },
    {},
  ),
};

export type Resource = keyof typeof resources;
export const RESOURCES = Object.keys(resources) as Resource[];

export type RecordOf<R extends Resource> = z.output<
  (typeof resources)[R]['record']
>;
export type InputOf<R extends Resource> = z.output<
  (typeof resources)[R]['input']
>;
/** `updatedAt` is that of the record on which the change was based. */
export type PatchOf<R extends Resource> = Partial<InputOf<R>> & {
  updatedAt?: string;
};

export type Post = RecordOf<'posts'>;
export type Media = RecordOf<'media'>;
export type ArGame = RecordOf<'ar-games'>;
export type Facility = RecordOf<'facilities'>;
export type Building = RecordOf<'buildings'>;
export type Shop = RecordOf<'shops'>;
export type Exhibition = RecordOf<'exhibitions'>;
export type Performance = RecordOf<'performances'>;
export type SmartItem = RecordOf<'smart-items'>;
export type HoursException = z.output<typeof hoursException>;
