import type { LatLng } from '../geo';
import { Misread, tidy } from './Misread';

const EXAMPLE = 'such as 60.18, 24.93';
const LONGEST_PAIR = 120;

// A link's pin comes before the middle of its map.
const IN_LINKS = [
  '!3dN!4dN',
  'mlat=N&mlon=N',
  '[?&](?:q|ll|query|coordinate)=N(?:,|%2c)(?:\\+|%20)?N',
  '(?:^geo:|/@)N,N',
  '#map=\\d+/N/N',
].map(form => new RegExp(form.replace(/N/g, '(-?\\d+\\.\\d+)')));

const NUMBER = '(\\d+(?:[.,]\\d+)?)';
const ANGLE = new RegExp(
  `^([+-]?)${NUMBER} ?(?:° ?(?:${NUMBER} ?' ?(?:${NUMBER} ?")?)?)?$`,
);
const MARKED =
  /^(?:(lat|latitude|lng|lon|long|longitude)\b ?[:=]?)? ?([nsew]?) ?(.*?) ?([nsew]?)$/;

interface Coordinate {
  degrees: number;
  /** Known when the text names it or gives a hemisphere. */
  axis?: keyof LatLng;
}

function readCoordinate(text: string): Coordinate | null {
  const [, name, before, angle, after] = MARKED.exec(text) ?? [];
  const [, sign, ...parts] = ANGLE.exec(angle) ?? [];
  const side = before + after;
  const [degrees, minutes, seconds] = parts.map((part = '0') =>
    Number(part.replace(',', '.')),
  );
  if (
    !parts.length ||
    (side + sign).length > 1 ||
    minutes >= 60 ||
    seconds >= 60
  ) {
    return null;
  }
  const size = degrees + minutes / 60 + seconds / 3600;
  const mark = side || name;
  return {
    degrees: /[-sw]/.test(side + sign) ? -size : size,
    ...(mark && { axis: /^(n|s|lat)/.test(mark) ? 'lat' : 'lng' }),
  };
}

/** A comma may be a decimal mark or stand between the two, so every split is tried. */
function readingsOf(text: string): LatLng[] {
  return [...text.matchAll(/ ?[,;/] ?| /g)].flatMap(({ 0: gap, index }) => {
    const first = readCoordinate(text.slice(0, index));
    const second = readCoordinate(text.slice(index + gap.length));
    if (!first || !second || (first.axis && first.axis === second.axis)) {
      return [];
    }
    return first.axis === 'lng' || second.axis === 'lat'
      ? { lat: second.degrees, lng: first.degrees }
      : { lat: first.degrees, lng: second.degrees };
  });
}

function readPair(text: string): LatLng {
  if (text.length <= LONGEST_PAIR) {
    if (readCoordinate(text)) {
      throw new Misread(
        `has only one number: give latitude and longitude, ${EXAMPLE}`,
      );
    }
    const [reading, another] = readingsOf(text);
    if (another) {
      throw new Misread(
        `can be read in two ways: use decimal points, ${EXAMPLE}`,
      );
    }
    if (reading) {
      return reading;
    }
  }
  throw new Misread(`must be a latitude and a longitude, ${EXAMPLE}`);
}

function readMapLink(link: string): LatLng {
  const [, lat, lng] =
    IN_LINKS.map(form => form.exec(link)).find(Boolean) ?? [];
  if (!lat) {
    throw new Misread(
      `is a link with no coordinates in it: paste the numbers, ${EXAMPLE}`,
    );
  }
  return { lat: Number(lat), lng: Number(lng) };
}

/** Decimal degrees with points or commas, degrees with minutes and seconds, or a map's link. */
export function readPosition(typed: string): LatLng {
  const text = tidy(typed.replace(/[º˚]/g, '°'))
    .replace(/[′’‘]/g, "'")
    .replace(/''|[”“]/g, '"')
    .replace(/^[([] ?| ?[)\].,;]$/g, '');
  const place = /^(https?|geo):/.test(text)
    ? readMapLink(text)
    : readPair(text);
  if (Math.abs(place.lat) > 90) {
    throw new Misread('must start with a latitude between -90 and 90');
  }
  if (Math.abs(place.lng) > 180) {
    throw new Misread('must end with a longitude between -180 and 180');
  }
  return place;
}

/** To six decimals, about 10 cm. */
export const formatPosition = ({ lat, lng }: LatLng) =>
  [lat, lng].map(degrees => Number(degrees.toFixed(6))).join(', ');
