export * from './account';
export * from './choices';
export * from './input';
export * from './markers';
export * from './mediaLimits';
export * from './park';
export * from './resources';
