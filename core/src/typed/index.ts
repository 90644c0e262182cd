export * from './dates';
export * from './links';
export { Misread } from './Misread';
export * from './numbers';
export * from './positions';
export * from './times';
