declare module 'vt-pbf' {
  import type { LegacyTile } from 'geojson-vt';

  const vtPbf: {
    fromGeojsonVt(
      layers: Record<string, LegacyTile>,
      options: { version: number; extent: number },
    ): Uint8Array;
  };
  export default vtPbf;
}

declare module 'osmtogeojson' {
  import type { FeatureCollection, Geometry } from 'geojson';

  export default function osmToGeoJson(
    data: { elements: object[] },
    options: { flatProperties: false },
  ): FeatureCollection<
    Geometry,
    { type: string; id: number; tags: Record<string, string> }
  >;
}
