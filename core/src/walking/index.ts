export * from './atlasManifest';
export { encodePaths, type PathsFile } from './pathsFile';
export { runToEnd, type Sliced } from './sliced';
export * from './walker';
