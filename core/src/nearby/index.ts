export * from './fixes';
export * from './ranking';
export * from './viewpoint';
