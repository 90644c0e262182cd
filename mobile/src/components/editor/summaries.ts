import {
  clockOf,
  countOf,
  dateOf,
  formatDate,
  toParkTime,
  type Media,
  type RecordOf,
  type Resource,
  type ZoneOffset,
} from '@park-guide/core';
import {
  exhibitionKinds,
  facilityKinds,
  sectionKinds,
  smartKinds,
  venueKinds,
  type Kind,
} from '../../config/kinds';
import type { indexMedia } from '../../lib/media';
import type { IconName } from '../common';

export const resourceKinds: Record<Resource, Kind> = {
  posts: { label: 'Posts', icon: 'place' },
  exhibitions: { label: 'Exhibitions', icon: 'museum' },
  performances: { label: 'Performances', icon: 'theater-comedy' },
  buildings: { label: 'Buildings', icon: 'apartment' },
  shops: { label: 'Shops', icon: 'storefront' },
  facilities: { label: 'Facilities', icon: 'local-parking' },
  'smart-items': { label: 'Smart services', icon: 'lightbulb' },
  'ar-games': { label: 'AR games', icon: 'sports-esports' },
  media: { label: 'Media', icon: 'photo-library' },
};

export interface Parent {
  name: string;
  published: boolean;
}

export interface Surroundings {
  parents: ReadonlyMap<string | null, Parent>;
  media: ReturnType<typeof indexMedia>;
  offsets?: readonly ZoneOffset[];
}

interface Description {
  title: string;
  details: (string | false | null | undefined)[];
  icon?: IconName;
  color?: string;
  thumb?: Media;
  parent?: Parent;
  /** What to sort by, if not the title. */
  order?: string;
}

/** One record as the editor's lists show it. */
export interface Summary extends Omit<Description, 'details'> {
  resource: Resource;
  id: string;
  published: boolean;
  detail: string;
  icon: IconName;
  order: string;
}

export const describeFile = ({ kind, width, height, durationSec }: Media) =>
  ({
    image: `Picture, ${width} × ${height}`,
    video: `Video, ${durationSec} s`,
    model: '3D model',
  })[kind];

const descriptions: {
  [R in Resource]: (record: RecordOf<R>, around: Surroundings) => Description;
} = {
  posts: (post, { media }) => ({
    ...sectionKinds[post.section],
    title: post.title,
    details: [sectionKinds[post.section].label, post.markerCode],
    thumb: media.coverOf(post),
  }),
  exhibitions: (venue, { media }) => ({
    ...(venue.kind && exhibitionKinds[venue.kind]),
    title: venue.name,
    details: [venue.kind && exhibitionKinds[venue.kind].label],
    thumb: media.coverOf(venue),
  }),
  performances({ title, venue, startsAt, status }, { offsets }) {
    const start = offsets && toParkTime(Date.parse(startsAt), offsets);
    return {
      ...venueKinds[venue],
      title,
      details: [
        status === 'cancelled' && 'Cancelled',
        start && `${formatDate(dateOf(start))}, ${clockOf(start)}`,
      ],
      // Latest first, or past seasons would bury the coming one.
      order: String(
        Math.round((Date.UTC(3000, 0) - Date.parse(startsAt)) / 1000),
      ),
    };
  },
  buildings: ({ name, floors }) => ({
    title: name,
    details: [countOf(floors.length, 'floor')],
  }),
  shops({ name, buildingId, floor }, { parents }) {
    const parent = parents.get(buildingId);
    return { title: name, details: [parent?.name, floor], parent };
  },
  facilities: ({ name, kind, source }) => ({
    ...facilityKinds[kind],
    title: name,
    details: [facilityKinds[kind].label, source === 'osm' && 'OpenStreetMap'],
  }),
  'smart-items': ({ title, category }) => ({
    ...smartKinds[category],
    title,
    details: [smartKinds[category].label],
  }),
  'ar-games'(game, { parents, media }) {
    const parent = parents.get(game.postId);
    return {
      title: parent ? `Game at ${parent.name}` : 'Game',
      details: [countOf(game.targetCount, 'target'), `${game.timeLimitSec} s`],
      thumb: media.byId(game.modelMediaId),
      parent,
    };
  },
  media(file, { parents }) {
    const parent = parents.get(file.postId ?? file.exhibitionId);
    return {
      title: file.altText || describeFile(file),
      details: [parent?.name],
      thumb: file,
      parent,
      order: `${parent?.name} ${file.sortOrder}`,
    };
  },
};

export function summarise<R extends Resource>(
  resource: R,
  record: RecordOf<R>,
  around: Surroundings,
): Summary {
  const { details, ...description } = descriptions[resource](record, around);
  return {
    icon: resourceKinds[resource].icon,
    order: description.title,
    ...description,
    resource,
    id: record.id,
    published: record.published,
    detail: details.filter(Boolean).join(' · '),
  };
}
