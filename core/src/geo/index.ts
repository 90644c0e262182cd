export * from './angles';
export * from './distance';
