import { tagged, type Tags } from '../features';

export const isLandmark = tagged(`
  tourism=museum,gallery,attraction,aquarium,zoo,theme_park
  amenity=theatre,arts_centre,concert_hall,library,archive,townhall,place_of_worship,marketplace
  building=cathedral,train_station,stadium,government leisure=stadium
  historic=castle,palace,monument shop=mall,department_store`);

export const isOutOfSight = tagged(`
  tunnel=yes,culvert,flooded location=underground indoor parking=underground`);

export const isBridge = tagged('bridge');

// The street beside them says it all, and they would bury the park's own paths.
const isPavement = tagged(`
  footway=sidewalk,crossing,traffic_island cycleway=sidewalk,crossing path=sidewalk,crossing
  is_sidepath service=parking_aisle,drive-through`);

function firstOf<Kind extends string>(table: Record<Kind, string>) {
  const rules = (Object.keys(table) as Kind[]).map(kind => ({
    kind,
    matches: tagged(table[kind]),
  }));
  return (tags: Tags) => rules.find(({ matches }) => matches(tags))?.kind;
}

const plainAreaKind = firstOf({
  building: 'building',
  water:
    'natural=water,bay waterway=riverbank,dock landuse=reservoir,basin leisure=swimming_pool',
  pier: 'man_made=pier',
  deck: 'man_made=bridge,breakwater railway=platform',
  wood: 'natural=wood,scrub landuse=forest,orchard',
  wetland: 'natural=wetland',
  sand: 'natural=sand,beach leisure=playground',
  pitch: 'leisure=pitch,track',
  rock: 'natural=bare_rock,scree',
  park: 'leisure=park,nature_reserve,golf_course,common landuse=cemetery,recreation_ground,village_green tourism=zoo',
  lawn: 'landuse=grass,meadow,allotments,flowerbed natural=grassland,heath leisure=garden,dog_park',
  plaza: 'highway=pedestrian,footway place=square amenity=marketplace',
  yard: 'amenity=parking landuse=railway',
  block: 'place=city_block landuse=residential,commercial,retail',
});

const plainLineKind = firstOf({
  road: 'highway=motorway,trunk,primary,secondary',
  street: `highway=tertiary,residential,unclassified,living_street,road
    highway=motorway_link,trunk_link,primary_link,secondary_link,tertiary_link`,
  lane: 'highway=service,pedestrian,busway',
  pier: 'man_made=pier',
  steps: 'highway=steps',
  path: 'highway=footway,path,cycleway,track,bridleway',
  rail: 'railway=rail,light_rail,narrow_gauge,subway,monorail,funicular',
  stream: 'waterway=river,canal,stream,ditch',
});

export type AreaKind =
  NonNullable<ReturnType<typeof plainAreaKind>> | 'landmark';
/** A `trail` is a path through a park, and is drawn more boldly than one in town. */
export type LineKind = NonNullable<ReturnType<typeof plainLineKind>> | 'trail';
export type NameKind =
  | 'water'
  | 'river'
  | 'park'
  | 'landmark'
  | 'square'
  | 'district'
  | 'road'
  | 'street';

export function areaKind(tags: Tags): AreaKind | undefined {
  const kind = plainAreaKind(tags);
  return kind === 'building' && isLandmark(tags) ? 'landmark' : kind;
}

export const lineKind = (tags: Tags): LineKind | undefined =>
  isPavement(tags) ? undefined : plainLineKind(tags);
