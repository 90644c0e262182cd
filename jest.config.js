// Core and server are ES modules; the app has its own configuration in mobile/.
module.exports = {
  roots: ['<rootDir>/core/src', '<rootDir>/server/src'],
  extensionsToTreatAsEsm: ['.ts'],
  transform: {
    '\\.ts$': ['babel-jest', { presets: ['@babel/preset-typescript'] }],
  },
  testTimeout: 120_000,
};
