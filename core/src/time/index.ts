export * from './calendar';
export * from './parkTime';
export * from './performances';
