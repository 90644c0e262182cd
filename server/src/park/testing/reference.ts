/** The extracts under `$REFERENCE_DATA/osm`, with their public car parks, chargers and toilets. */
export const EXTRACTS = [
  {
    file: 'helsinki-toolonlahti.osm.pbf',
    name: 'Töölönlahti',
    city: 'Helsinki',
    timeZone: 'Europe/Helsinki',
    counts: [142, 13, 51],
  },
  {
    file: 'curitiba-passeio-publico.osm.gz',
    name: 'Passeio Público',
    city: 'Curitiba',
    timeZone: 'America/Sao_Paulo',
    counts: [181, 2, 4],
  },
];

/** 350 m across Töölönlahti. */
export const LAKE_WALK = {
  from: { lat: 60.180895, lng: 24.930914 },
  to: { lat: 60.181286, lng: 24.937191 },
  metres: 1056,
};
