import * as z from 'zod';

// Each message finishes a sentence that starts with the field's name.
const expecting = (what: string) => ({
  error: ({ input }: { input?: unknown }) =>
    input === undefined || input === null ? 'is required' : `must be ${what}`,
});

export const text = (maxLength: number) =>
  z
    .string(expecting('text'))
    .overwrite(value => value.replace(/\r\n?/g, '\n').normalize().trim())
    .refine(value => !value.includes('\0'), 'must not contain a NUL character')
    .refine(
      value => !/[\ud800-\udfff]/u.test(value),
      'must be well-formed Unicode',
    )
    .refine(
      value => value.length <= maxLength || [...value].length <= maxLength,
      `must be at most ${maxLength} characters`,
    )
    .meta({ maxLength });

export const requiredText = (maxLength: number) =>
  text(maxLength).min(1, 'is required');

const numberBetween = (least: number, most: number) => {
  const range = `must be between ${least} and ${most}`;
  return z.number(expecting('a number')).min(least, range).max(most, range);
};

export const wholeBetween = (least: number, most: number) =>
  numberBetween(least, most).int('must be a whole number');

export const oneOf = <const T extends readonly [string, ...string[]]>(
  choices: T,
) => z.enum(choices, expecting(`one of ${choices.join(', ')}`));

export const listOf = <T extends z.ZodType>(item: T, most: number) =>
  z
    .array(item, expecting('a list'))
    .max(most, `must have at most ${most} entries`);

export const flag = z.boolean(expecting('true or false'));
export const uuid = z.guid(expecting('a UUID')).toLowerCase();
export const position = {
  lat: numberBetween(-90, 90),
  lng: numberBetween(-180, 180),
};

const YEARS = [/^(19|2\d)\d\d-/, 'must be in the years 1900 to 2999'] as const;
export const date = z.iso
  .date(expecting('a date such as 2027-06-25'))
  .regex(...YEARS);
export const instant = z.iso
  .datetime({
    offset: true,
    ...expecting('a time with its zone, such as 2027-06-25T19:00:00+03:00'),
  })
  .regex(...YEARS);

/** The only kind of link that the guide stores or opens. */
export const WEB_LINK = /^https?:\/\/[^\s/?#]+\S*$/i;
export const webLink = text(2000).regex(
  WEB_LINK,
  'must be an address that starts with http:// or https://',
);
