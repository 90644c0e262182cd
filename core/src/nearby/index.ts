export * from './fixes';
