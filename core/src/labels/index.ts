export * from './projection';
export * from './ring';
export * from './scene';
export * from './sightings';
export * from './sights';
